import { waitFor } from '@testing-library/react-native';

import { createAccountStore } from '@/store/accountStore';
import { draftsSlice, getUnsentText, moveUnsentText } from '@/store/draftsSlice';

test('text typed while the first question is answered moves to the new thread', () => {
  const state = { byKey: { 'question:new': { id: 'sent', text: 'pipeline by broker' } } };
  const move = { from: 'question:new', to: 'question:thread-1', sentText: 'pipeline', id: 'next' };

  expect(draftsSlice.reducer(state, moveUnsentText(move)).byKey).toEqual({
    'question:thread-1': { id: 'next', text: 'by broker' },
  });
});

test.each([
  [' Approved. ', ' Approved. ', ''],
  ['Approved. Call me', 'Approved.', 'Call me'],
  ['Declined.', 'Approved.', 'Declined.'],
])('the draft %j after sending %j is %j', (draftText, sentText, expectedText) => {
  expect(getUnsentText(draftText, sentText)).toBe(expectedText);
});

test('a stored state without offer drafts loads', async () => {
  const byKey = { 'comment:deal-1': { id: 'draft-1', text: 'Waiting on stips' } };
  const storedState = JSON.stringify({ byKey: JSON.stringify(byKey) });
  const privateFiles = { getItem: async () => storedState, setItem: async () => undefined };

  const { store, persistor } = createAccountStore('account-1', undefined, privateFiles);

  await waitFor(() => expect(store.getState().drafts).toMatchObject({ byKey, offers: {} }));
  await persistor.flush();
});

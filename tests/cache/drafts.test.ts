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

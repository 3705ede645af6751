import { fireEvent, screen } from '@testing-library/react-native';

import { openTab } from './actions';
import { renderSignedInApp } from './app';
import { buildPage } from './records';

const SENT_AT = '2027-01-05T15:00:00Z';
export const THREAD = {
  id: 'thread-1',
  subject: 'Stips',
  senderName: 'Priya Nair',
  senderAddress: 'priya@summit.example',
  preview: 'Preview',
  dealId: null,
  unread: true,
  lastAt: SENT_AT,
  reply: {
    inReplyToId: 'message-1',
    to: ['priya@summit.example'],
    cc: ['tom@summit.example'],
    quotedText: 'Priya wrote:\n> Can we close?',
  },
};

function buildMessage(fields) {
  return {
    id: 'message-1',
    threadId: 'thread-1',
    direction: 'in',
    kind: 'regular',
    from: 'priya@summit.example',
    fromName: 'Priya Nair',
    to: [],
    cc: [],
    newText: 'Can we close?',
    attachments: [],
    inlineImages: [],
    sentAt: SENT_AT,
    ...fields,
  };
}

export async function openThread(messageFields = {}, routes = {}, session = undefined) {
  const app = await renderSignedInApp(
    {
      'GET /inbox/threads': buildPage([THREAD]),
      'GET /inbox/threads/thread-1': THREAD,
      'PATCH /inbox/threads/thread-1': { ...THREAD, unread: false },
      'GET /inbox/threads/thread-1/messages': buildPage([buildMessage(messageFields)]),
      ...routes,
    },
    session,
  );
  await openTab('Inbox');
  fireEvent.press(await screen.findByText('Stips'));
  await screen.findByTestId('message-list');
  return app;
}

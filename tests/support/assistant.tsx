import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

import { openTab, pressButton } from './actions';
import { startRuntime, startServer } from './app';
import { acceptSockets } from './fakeSockets';
import { buildPage, buildSession } from './records';

const THREAD = { id: 'chat-1', title: 'Pipeline', updatedAt: '2027-01-08T15:00:00Z' };
export const LIST_ROUTE = 'GET /ai/threads/chat-1/messages';

export function buildExchange(questionId, fields = {}) {
  const answer = {
    id: `answer-to-${questionId}`,
    threadId: THREAD.id,
    role: 'assistant',
    questionId,
    content: 'You have 3 deals.',
    outcome: 'answered',
    suggestions: ['By broker'],
    ...fields,
  };
  return [answer, { id: questionId, role: 'user', content: 'Pipeline', questionId: null }];
}

export async function openChat(messages = buildExchange('question-1'), routes = {}) {
  const server = await startServer({
    'GET /ai/suggestions': buildPage([]),
    'GET /ai/threads': buildPage([THREAD]),
    [LIST_ROUTE]: buildPage(messages),
    ...routes,
  });
  const sockets = acceptSockets(server);
  const { runtime } = await startRuntime(server);
  await runtime.accountManager.addAccount(buildSession(), 'code');
  render(<App runtime={runtime} />);
  await sockets.waitForConnection();
  await openTab('AI');
  await pressButton('History');
  fireEvent.press(await screen.findByText(THREAD.title));
  await screen.findByLabelText('Ask a follow-up');
  return { runtime, server, sockets };
}

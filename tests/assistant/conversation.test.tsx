import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildExchange, LIST_ROUTE, openChat } from '@/tests/support/assistant';
import { Reply, withholdResponse } from '@/tests/support/fakeServer';
import { buildPage } from '@/tests/support/records';

const ASK_ROUTE = 'POST /ai/threads/chat-1/messages';
const IDS = { threadId: 'chat-1', messageId: 'answer-2' };

/** Asks a question whose HTTP response never arrives. */
async function askWithoutResponse() {
  const { server, sockets } = await openChat(undefined, {
    [ASK_ROUTE]: withholdResponse,
  });
  fireEvent.press(await screen.findByText('By broker'));
  await waitFor(() => expect(server.getRequests(ASK_ROUTE)).toHaveLength(1));
  return { server, sockets };
}

function buildResult(displayType, rows) {
  const columns = [
    { label: 'Month', type: 'month' },
    { label: 'Funded', type: 'money' },
  ];
  return { displayType, columns, rows: rows.map((cells) => ({ cells, dealId: null })) };
}

const MONTHS = [
  ['2020-01-01', '50000'],
  ['2020-02-01', '90000'],
  ['2020-03-01', '70000'],
];

test('tokens show as they arrive, without those of another thread', async () => {
  const { sockets } = await askWithoutResponse();

  sockets.emit('ai:token', { ...IDS, index: 0, text: 'Summit ' });
  sockets.emit('ai:token', { threadId: 'chat-2', messageId: 'other', index: 0, text: 'Atlas ' });
  sockets.emit('ai:token', { ...IDS, index: 1, text: 'leads' });

  expect(await screen.findByText('Summit leads')).toBeVisible();
});

test('ai:done loads the answer when its response is lost', async () => {
  const { server, sockets } = await askWithoutResponse();
  const questionId = server.getRequests(ASK_ROUTE)[0].body.id;
  server.routes[LIST_ROUTE] = buildPage(buildExchange(questionId, { content: 'Summit leads.' }));

  sockets.emit('ai:done', IDS);

  expect(await screen.findByText('Summit leads.')).toBeVisible();
});

test('a failed follow-up is sent again with the same id', async () => {
  const { server } = await openChat(undefined, { [ASK_ROUTE]: new Reply(500) });
  fireEvent.press(await screen.findByText('By broker'));

  fireEvent.press(await screen.findByText('Try again'));

  await waitFor(() => expect(server.getRequests(ASK_ROUTE)).toHaveLength(2));
  const [first, second] = server.getRequests(ASK_ROUTE);
  expect(second.body).toEqual(first.body);
  await screen.findByText('Try again');
});

test('a tap confirms the reading of the language model', async () => {
  const messages = buildExchange('question-1', { needsConfirmation: true });
  const { server } = await openChat(messages, { [ASK_ROUTE]: new Reply(500) });

  fireEvent.press(await screen.findByText('Yes, show me'));

  await screen.findByText('Try again');
  expect(server.getRequests(ASK_ROUTE)[0].body.confirmedAnswerId).toBe(messages[0].id);
});

test('a line chart has a text summary', async () => {
  await openChat(buildExchange('question-1', { result: buildResult('line_chart', MONTHS) }));

  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Line chart of Funded, from $50,000 (Jan 2020) to $70,000 (Mar 2020). ' +
      'Highest $90,000 (Feb 2020), lowest $50,000 (Jan 2020).',
  );
});

test('a touch on a line chart shows the exact value of the nearest point', async () => {
  await openChat(buildExchange('question-1', { result: buildResult('line_chart', MONTHS) }));
  const plot = await screen.findByTestId('line-chart-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 140 } });

  expect(screen.getByText('$90,000')).toBeVisible();
});

test('a chart can be read as a table', async () => {
  await openChat(buildExchange('question-1', { result: buildResult('line_chart', MONTHS) }));

  fireEvent.press(await screen.findByLabelText('Show table'));

  expect(screen.getByLabelText('Month Feb 2020, Funded $90,000')).toBeVisible();
});

test('a long result shows its last rows after a tap', async () => {
  const rows = Array.from({ length: 10 }, (_, index) => ['2020-01-01', String(index + 1)]);
  await openChat(buildExchange('question-1', { result: buildResult('bar_chart', rows) }));
  const showMoreButton = await screen.findByText('Show 2 more');
  expect(screen.queryByText('$10')).toBeNull();

  fireEvent.press(showMoreButton);

  expect(screen.getByText('$10')).toBeVisible();
});

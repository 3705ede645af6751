import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '@/tests/support/app';
import { withholdResponse } from '@/tests/support/fakeServer';
import { acceptSockets } from '@/tests/support/fakeSockets';
import { buildDeal, buildPage } from '@/tests/support/records';

async function renderConnectedApp(routes = {}) {
  const { server } = await renderSignedInApp(routes);
  const sockets = acceptSockets(server);
  await sockets.waitForConnection();
  const renameDeal = (merchantName) =>
    (server.routes['GET /deals'] = buildPage([buildDeal({ merchantName })]));
  return { server, sockets, renameDeal };
}

test('a burst of 500 changes causes a few refetches', async () => {
  const { server, sockets, renameDeal } = await renderConnectedApp();
  const initialCount = server.getRequests('GET /deals').length;

  for (let index = 0; index < 500; index++) {
    renameDeal(`Version ${index}`);
    sockets.emit('record:changed', { type: 'deal', id: `deal-${index}` });
  }

  await screen.findByText('Version 499');
  expect(server.getRequests('GET /deals').length - initialCount).toBeLessThanOrEqual(4);
});

test('a reconnect shows what changed while the socket was down', async () => {
  const { sockets, renameDeal } = await renderConnectedApp();

  sockets.disconnectAll();
  renameDeal('Missed Diner');

  expect(await screen.findByText('Missed Diner')).toBeOnTheScreen();
});

test('a new notification raises the badge', async () => {
  const { server, sockets } = await renderConnectedApp();

  server.routes['GET /notifications/summary'] = { unreadCount: 4 };
  sockets.emit('notification:new', { id: 'n', type: 'mention' });

  expect(await screen.findByRole('tab', { name: 'Notifications, 4 unread' })).toBeOnTheScreen();
});

test('a change shows while another request is in flight', async () => {
  const { sockets, renameDeal } = await renderConnectedApp({
    'GET /inbox/summary': withholdResponse,
  });
  await screen.findByText('Marlowe Street Bakery');

  renameDeal('Renamed Diner');
  sockets.emit('record:changed', { type: 'deal', id: 'deal-1' });

  expect(await screen.findByText('Renamed Diner')).toBeOnTheScreen();
});

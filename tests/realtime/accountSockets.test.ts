import { waitFor } from '@testing-library/react-native';

import { getRetryDelay } from '@/lib/api/accountSocket';
import { selectAccounts } from '@/store/accountsSlice';
import { HARBORLINE_ID } from '@/tests/support/accounts';
import { startRuntime, startServer } from '@/tests/support/app';
import { DISCONNECT, Reply } from '@/tests/support/fakeServer';
import { acceptSockets } from '@/tests/support/fakeSockets';
import { buildSession } from '@/tests/support/records';

const FIRST_TOKEN = 'access-workspace-1';

async function startConnectedRuntime(getRefusal) {
  const server = await startServer();
  const sockets = acceptSockets(server, getRefusal);
  const { runtime } = await startRuntime(server);
  await runtime.accountManager.addAccount(buildSession(), 'code');
  await sockets.waitForConnection();
  return { server, sockets, runtime };
}

test('each saved account has its own socket', async () => {
  const { sockets, runtime } = await startConnectedRuntime();
  const receivedIds = [];
  runtime.sockets.get(HARBORLINE_ID).on('record:changed', ({ id }) => receivedIds.push(id));
  await runtime.accountManager.addAccount(buildSession({ workspaceId: 'workspace-2' }), 'code');
  await sockets.waitForConnection(2);

  sockets.emit('record:changed', { type: 'deal', id: 'other' }, 'access-workspace-2');
  sockets.emit('record:changed', { type: 'deal', id: 'own' }, FIRST_TOKEN);

  await waitFor(() => expect(receivedIds).toEqual(['own']));
});

test('signing out closes the socket', async () => {
  const { sockets, runtime } = await startConnectedRuntime();

  await runtime.accountManager.signOut(HARBORLINE_ID);

  await waitFor(() => expect(sockets.getConnectedTokens()).toEqual([]));
});

test('an expired token is refreshed, and the socket reconnects with the new one', async () => {
  const refusals = {};
  const { server, sockets } = await startConnectedRuntime((token) => refusals[token]);
  server.routes['POST /auth/refresh'] = { ...buildSession(), accessToken: 'renewed' };

  refusals[FIRST_TOKEN] = 'invalid_token';
  sockets.disconnectAll();

  await waitFor(() => expect(sockets.getConnectedTokens()).toEqual(['renewed']));
});

test('a refusal that is not about the token causes no refresh', async () => {
  const refusals = [undefined, 'service_unavailable'];
  const { server, sockets } = await startConnectedRuntime(() => refusals.shift());

  sockets.disconnectAll();
  await sockets.waitForConnection();

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(0);
});

test('a deactivated user’s account is removed when the server drops its socket', async () => {
  const refusals = [undefined, 'account_deactivated'];
  const { server, sockets, runtime } = await startConnectedRuntime(() => refusals.shift());
  server.routes['POST /auth/refresh'] = new Reply(401, { code: 'account_deactivated' });

  sockets.disconnectAll();

  await waitFor(() => expect(selectAccounts(runtime.deviceStore.getState())).toEqual([]));
});

test('a lost connection shows the app offline, and returns with the server', async () => {
  const { server, sockets, runtime } = await startConnectedRuntime();
  server.routes['GET /health'] = DISCONNECT;

  sockets.terminateAll();
  await waitFor(() => expect(runtime.reachability.isOffline()).toBe(true));
  server.routes['GET /health'] = { database: 'ok' };

  await waitFor(() => expect(runtime.reachability.isOffline()).toBe(false));
  await sockets.waitForConnection();
});

test('the retry delay doubles up to 30 seconds', () => {
  const delays = [0, 1, 2, 6, 2000].map((attemptCount) => getRetryDelay(attemptCount, 1));

  expect(delays).toEqual([500, 1000, 2000, 30_000, 30_000]);
});

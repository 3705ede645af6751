import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api';
import { selectAccounts, selectCurrentAccount } from '@/store/accountsSlice';
import { getAccountId } from '@/store/savedAccounts';

import { startRuntime, startServer } from './app';
import { Reply } from './fakeServer';
import { buildSession } from './records';

export const HARBORLINE = buildSession();
export const CEDAR_ROCK = buildSession({ workspaceId: 'workspace-2', workspaceName: 'Cedar Rock' });
export const HARBORLINE_ID = getAccountId(HARBORLINE);
export const CEDAR_ROCK_ID = getAccountId(CEDAR_ROCK);

export const buildRefusal = (code) => new Reply(401, { code, detail: '' });

/** Starts a phone on which `sessions` are saved. The last one is the current account. */
export async function startPhone(sessions = [HARBORLINE], routes = {}) {
  const server = await startServer({
    'POST /auth/refresh': ({ body }) =>
      sessions.find(({ refreshToken }) => refreshToken === body.refreshToken),
    'POST /auth/sign-out': new Reply(204),
    'GET /me': ({ token }) => {
      const { user, workspace, permissions } =
        sessions.find(({ accessToken }) => accessToken === token) ?? HARBORLINE;
      return { user, workspace, permissions };
    },
    ...routes,
  });
  const phone = await startRuntime(server);
  phone.device.biometrics.configure({ promptDurationMs: 0 });
  for (const session of sessions) await phone.runtime.accountManager.addAccount(session, 'code');
  return { server, ...phone };
}

export const restartPhone = async ({ server, storage }) => ({
  server,
  ...(await startRuntime(server, storage)),
});

export const getAccounts = ({ runtime }) => selectAccounts(runtime.deviceStore.getState());
export const getCurrentAccountId = ({ runtime }) =>
  selectCurrentAccount(runtime.deviceStore.getState())?.id;
export const getResources = ({ runtime }, accountId = HARBORLINE_ID) =>
  runtime.accountManager.getResources(accountId);

/** Resolves when no query is in flight and every result is rendered. */
export async function waitForQueries(phone) {
  const { dispatch } = getResources(phone).store;
  await waitFor(() => expect(dispatch(api.util.getRunningQueriesThunk())).toEqual([]));
  // Redux Toolkit defers its notifications to the next frame, or to the next plain action.
  act(() => void dispatch({ type: 'flushNotifications' }));
}

export const getRevokedTokens = ({ server }) =>
  server.getRequests('POST /auth/sign-out').map(({ body }) => body.refreshToken);

/** Everything in the phone's keychain and private files, as one text. */
export const dumpSecureData = ({ storage }) => JSON.stringify([...storage.values]);

export async function dumpAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

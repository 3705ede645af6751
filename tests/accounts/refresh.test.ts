import { waitFor } from '@testing-library/react-native';

import {
  buildRefusal,
  CEDAR_ROCK,
  dumpSecureData,
  getAccounts,
  getCurrentAccountId,
  getResources,
  HARBORLINE,
  HARBORLINE_ID,
  restartPhone,
  startPhone,
} from '@/tests/support/accounts';
import { createDeferred, DISCONNECT, Reply } from '@/tests/support/fakeServer';

const REFRESH = 'POST /auth/refresh';
const ROTATED = { ...HARBORLINE, accessToken: 'rotated-access', refreshToken: 'rotated-refresh' };
const SECOND_SIGN_IN = { ...HARBORLINE, accessToken: 'new-access', refreshToken: 'new-refresh' };

/** Starts a phone whose access token the server no longer accepts. */
function startWithExpiredToken(refreshRoute, sessions = [HARBORLINE]) {
  return startPhone(sessions, {
    [REFRESH]: refreshRoute,
    'GET /brokers': ({ token }) =>
      token === HARBORLINE.accessToken ? buildRefusal('invalid_token') : { token },
  });
}

const sendRequest = (phone) => getResources(phone).client.http.get('/brokers');
const getRefreshBodies = ({ server }) => server.getRequests(REFRESH).map(({ body }) => body);

/** Sends a request, and returns once its refresh has reached the server. */
async function startPendingRefresh() {
  const refresh = createDeferred();
  const phone = await startWithExpiredToken(() => refresh.promise);
  const result = sendRequest(phone).catch((error) => error);
  await waitFor(() => expect(getRefreshBodies(phone)).toHaveLength(1));
  return { phone, refresh, result };
}

test('ten parallel 401s cause one refresh', async () => {
  const phone = await startWithExpiredToken(ROTATED);

  const responses = await Promise.all(Array.from({ length: 10 }, () => sendRequest(phone)));

  expect(responses.map(({ data }) => data.token)).toEqual(Array(10).fill('rotated-access'));
  expect(getRefreshBodies(phone)).toHaveLength(1);
});

test('a lost refresh response signs nobody out', async () => {
  const phone = await startWithExpiredToken(DISCONNECT);
  await expect(sendRequest(phone)).rejects.toMatchObject({ code: 'offline' });
  phone.server.routes[REFRESH] = ROTATED;

  await sendRequest(phone);

  expect(getRefreshBodies(phone).at(-1).refreshToken).toBe(HARBORLINE.refreshToken);
  expect(getCurrentAccountId(phone)).toBe(HARBORLINE_ID);
});

test('a server error during a refresh signs nobody out', async () => {
  const phone = await startWithExpiredToken(new Reply(500));

  await expect(sendRequest(phone)).rejects.toMatchObject({ status: 500 });

  expect(getCurrentAccountId(phone)).toBe(HARBORLINE_ID);
});

test('a keychain that cannot be read signs nobody out', async () => {
  const phone = await startWithExpiredToken(ROTATED);
  jest.spyOn(phone.device.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));

  await expect(sendRequest(phone)).rejects.toMatchObject({ code: 'unexpected' });

  expect(getCurrentAccountId(phone)).toBe(HARBORLINE_ID);
});

test('a request succeeds although the keychain cannot store the rotated token', async () => {
  const phone = await startWithExpiredToken(ROTATED);
  jest.spyOn(phone.device.secureStorage, 'setItem').mockRejectedValue(new Error('locked'));

  expect((await sendRequest(phone)).data.token).toBe('rotated-access');
});

test('the next start refreshes with the rotated token', async () => {
  const phone = await startWithExpiredToken(ROTATED);
  await sendRequest(phone);

  await sendRequest(await restartPhone(phone));

  expect(getRefreshBodies(phone).at(-1).refreshToken).toBe('rotated-refresh');
});

test('a missing refresh token asks for a new sign-in without calling the server', async () => {
  const phone = await startWithExpiredToken(ROTATED);
  await phone.device.secureStorage.removeItem(getAccounts(phone)[0].refreshTokenRef);

  await expect(sendRequest(phone)).rejects.toMatchObject({ code: 'session_expired' });

  expect(getAccounts(phone)).toMatchObject([{ isExpired: true }]);
  expect(getRefreshBodies(phone)).toEqual([]);
});

test('a refresh that finishes after a sign-out stores nothing', async () => {
  const { phone, refresh, result } = await startPendingRefresh();
  await phone.runtime.accountManager.signOut(HARBORLINE_ID);

  refresh.resolve(ROTATED);

  expect(await result).toMatchObject({ code: 'session_expired' });
  expect(dumpSecureData(phone)).not.toContain('rotated-refresh');
});

test('a refresh of a replaced sign-in does not overwrite the new token', async () => {
  const { phone, refresh, result } = await startPendingRefresh();
  await phone.runtime.accountManager.addAccount(SECOND_SIGN_IN, 'password');

  refresh.resolve(ROTATED);

  expect((await result).data.token).toBe('new-access');
  expect(dumpSecureData(phone)).not.toContain('rotated-refresh');
});

test('a refusal of a replaced sign-in does not end the new one', async () => {
  const { phone, refresh, result } = await startPendingRefresh();
  await phone.runtime.accountManager.addAccount(SECOND_SIGN_IN, 'password');

  refresh.resolve(buildRefusal('session_expired'));
  await result;

  expect(getCurrentAccountId(phone)).toBe(HARBORLINE_ID);
});

test('a refresh of an account that is not on screen does not count as use', async () => {
  const phone = await startWithExpiredToken(ROTATED, [HARBORLINE, CEDAR_ROCK]);

  await sendRequest(phone);

  expect(getRefreshBodies(phone)).toMatchObject([{ isBackground: true }]);
});

test('opening the app after a background refresh counts as use', async () => {
  const phone = await startWithExpiredToken(ROTATED);
  phone.device.appState.setStatus('background');
  await sendRequest(phone);

  phone.device.appState.setStatus('active');
  await sendRequest(phone);

  expect(getRefreshBodies(phone)).toMatchObject([{ isBackground: true }, { isBackground: false }]);
});

import { waitFor } from '@testing-library/react-native';

import { dealsApi } from '@/services/dealsApi';
import { profileApi } from '@/services/profileApi';
import { selectNotices } from '@/store/accountsSlice';
import { saveDraft } from '@/store/draftsSlice';
import {
  buildRefusal,
  CEDAR_ROCK,
  CEDAR_ROCK_ID,
  dumpAsyncStorage,
  dumpSecureData,
  getAccounts,
  getCurrentAccountId,
  getResources,
  getRevokedTokens,
  HARBORLINE,
  HARBORLINE_ID,
  restartPhone,
  startPhone,
} from '@/tests/support/accounts';
import { DISCONNECT, Reply } from '@/tests/support/fakeServer';
import { buildSession } from '@/tests/support/records';

const DAY_MS = 24 * 60 * 60_000;
const MERCHANT_NAME = 'Marlowe Street Bakery';
const DRAFT_TEXT = 'Waiting on December statements';
const SECOND_SIGN_IN = { ...HARBORLINE, refreshToken: 'new-refresh' };
const FIVE_SESSIONS = [1, 2, 3, 4, 5].map((index) =>
  buildSession({ workspaceId: `workspace-${index}` }),
);

async function startWithCacheAndDraft() {
  const phone = await startPhone();
  const { persistor, store } = getResources(phone);
  await store.dispatch(dealsApi.endpoints.getDeal.initiate({ dealId: 'deal-1' }));
  store.dispatch(saveDraft({ key: 'comment:deal-1', draft: { id: 'draft-1', text: DRAFT_TEXT } }));
  await persistor.flush();
  expect(await dumpAsyncStorage()).toContain(MERCHANT_NAME);
  expect(dumpSecureData(phone)).toContain(DRAFT_TEXT);
  return phone;
}

async function endSession(phone, reason) {
  phone.server.routes['POST /auth/refresh'] = buildRefusal(reason);
  await getResources(phone)
    .client.renewAccessToken(HARBORLINE.accessToken)
    .catch(() => undefined);
}

async function receiveProfile(phone, { user, workspace, permissions }) {
  phone.server.routes['GET /me'] = { user, workspace, permissions };
  await getResources(phone).store.dispatch(
    profileApi.endpoints.getProfile.initiate(undefined, { forceRefetch: true }),
  );
}

test('AsyncStorage holds no token', async () => {
  await startWithCacheAndDraft();

  const storedText = await dumpAsyncStorage();

  expect(storedText).not.toContain(HARBORLINE.accessToken);
  expect(storedText).not.toContain(HARBORLINE.refreshToken);
});

test('a cold start opens the account that was used last', async () => {
  const phone = await startPhone([HARBORLINE, CEDAR_ROCK]);
  phone.device.clock.advanceTime(1000);
  await phone.runtime.accountManager.switchAccount(HARBORLINE_ID);

  expect(getCurrentAccountId(await restartPhone(phone))).toBe(HARBORLINE_ID);
});

test('each account has its own drafts', async () => {
  const phone = await startWithCacheAndDraft();

  await phone.runtime.accountManager.addAccount(CEDAR_ROCK, 'code');

  expect(getResources(phone, CEDAR_ROCK_ID).store.getState().drafts.byKey).toEqual({});
});

describe('adding an account', () => {
  test('the same user twice is one account', async () => {
    const phone = await startPhone();

    await phone.runtime.accountManager.addAccount(SECOND_SIGN_IN, 'password');

    expect(getAccounts(phone)).toMatchObject([{ id: HARBORLINE_ID, authMethod: 'password' }]);
  });

  test('a second sign-in revokes the first', async () => {
    const phone = await startPhone();

    await phone.runtime.accountManager.addAccount(SECOND_SIGN_IN, 'password');

    await waitFor(() => expect(getRevokedTokens(phone)).toEqual([HARBORLINE.refreshToken]));
  });

  test('a sixth account is refused, and its sign-in is revoked', async () => {
    const phone = await startPhone(FIVE_SESSIONS);
    const sixth = buildSession({ workspaceId: 'workspace-6' });

    const result = phone.runtime.accountManager.addAccount(sixth, 'google');

    await expect(result).rejects.toEqual({ code: 'account_limit' });
    await waitFor(() => expect(getRevokedTokens(phone)).toEqual([sixth.refreshToken]));
  });

  test('one of five accounts can sign in again', async () => {
    const phone = await startPhone(FIVE_SESSIONS);

    await phone.runtime.accountManager.addAccount(SECOND_SIGN_IN, 'code');

    expect(getCurrentAccountId(phone)).toBe(HARBORLINE_ID);
  });

  test('a keychain error changes nothing', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.device.secureStorage, 'setItem').mockRejectedValue(new Error('locked'));

    await expect(phone.runtime.accountManager.addAccount(CEDAR_ROCK, 'code')).rejects.toThrow();

    expect(getAccounts(phone)).toMatchObject([{ id: HARBORLINE_ID }]);
  });
});

describe('signing out', () => {
  test('deletes the cache and the drafts', async () => {
    const phone = await startWithCacheAndDraft();

    await phone.runtime.accountManager.signOut(HARBORLINE_ID);

    expect(await dumpAsyncStorage()).not.toContain(HARBORLINE_ID);
    expect(dumpSecureData(phone)).not.toContain(DRAFT_TEXT);
  });

  test('revokes the token, and then forgets it', async () => {
    const phone = await startPhone();

    await phone.runtime.accountManager.signOut(HARBORLINE_ID);

    await waitFor(() => expect(dumpSecureData(phone)).not.toContain(HARBORLINE.refreshToken));
    expect(getRevokedTokens(phone)).toEqual([HARBORLINE.refreshToken]);
  });

  test('while offline revokes the token at the next start', async () => {
    const phone = await startPhone([HARBORLINE], {
      'POST /auth/sign-out': DISCONNECT,
      'GET /health': DISCONNECT,
    });
    await phone.runtime.accountManager.signOut(HARBORLINE_ID);
    await waitFor(() => expect(phone.runtime.reachability.isOffline()).toBe(true));
    phone.server.routes['POST /auth/sign-out'] = new Reply(204);

    await restartPhone(phone);

    await waitFor(() => expect(getRevokedTokens(phone)).toHaveLength(2));
  });
});

describe('a session that ends', () => {
  test('deactivation removes the account with its drafts', async () => {
    const phone = await startWithCacheAndDraft();

    await endSession(phone, 'account_deactivated');

    expect(getAccounts(phone)).toEqual([]);
    expect(dumpSecureData(phone)).not.toContain(DRAFT_TEXT);
  });

  test('expiry keeps the account and its drafts, and deletes its cache', async () => {
    const phone = await startWithCacheAndDraft();

    await endSession(phone, 'session_expired');

    expect(getAccounts(phone)).toMatchObject([{ isExpired: true }]);
    expect(dumpSecureData(phone)).toContain(DRAFT_TEXT);
    expect(await dumpAsyncStorage()).not.toContain(MERCHANT_NAME);
  });

  test('an expired account cannot be opened', async () => {
    const phone = await startPhone();
    await endSession(phone, 'session_expired');

    await phone.runtime.accountManager.switchAccount(HARBORLINE_ID);

    expect(getCurrentAccountId(phone)).toBeUndefined();
  });

  test('the notice is still there after a restart', async () => {
    const phone = await startPhone();
    await endSession(phone, 'account_deactivated');

    const { runtime } = await restartPhone(phone);

    expect(selectNotices(runtime.deviceStore.getState())).toEqual([
      { reason: 'account_deactivated', email: HARBORLINE.user.email },
    ]);
  });

  test.each([
    [29, false],
    [31, true],
  ])('after %i days without use, isExpired is %s even offline', async (dayCount, isExpired) => {
    const phone = await startPhone([HARBORLINE], { 'POST /auth/refresh': DISCONNECT });
    phone.device.clock.advanceTime(dayCount * DAY_MS);

    await phone.runtime.accountManager.handleForeground();

    expect(getAccounts(phone)).toMatchObject([{ isExpired }]);
  });
});

describe('a profile that changes', () => {
  test('a new name reaches the saved account', async () => {
    const phone = await startPhone();

    await receiveProfile(phone, buildSession({ workspaceName: 'Harborline Funding' }));

    await waitFor(() => expect(getAccounts(phone)[0].workspaceName).toBe('Harborline Funding'));
  });

  test('a new role deletes what the old one had cached', async () => {
    const phone = await startWithCacheAndDraft();

    await receiveProfile(phone, buildSession({ role: 'viewer', permissions: [] }));

    await waitFor(async () => expect(await dumpAsyncStorage()).toContain('viewer'));
    expect(await dumpAsyncStorage()).not.toContain(MERCHANT_NAME);
  });

  test('a 403 reloads the profile', async () => {
    const phone = await startPhone([HARBORLINE], { 'GET /brokers': new Reply(403) });
    await receiveProfile(phone, HARBORLINE);

    await expect(getResources(phone).client.http.get('/brokers')).rejects.toThrow();

    await waitFor(() => expect(phone.server.getRequests('GET /me')).toHaveLength(2));
  });
});

test('a reinstall signs out the accounts that the keychain kept', async () => {
  const phone = await startPhone();
  const { values } = phone.storage;
  [...values.keys()].filter((key) => key.startsWith('files:')).forEach((key) => values.delete(key));

  expect(getAccounts(await restartPhone(phone))).toEqual([]);
});

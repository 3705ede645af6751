import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';

import { App } from '@/app/App';
import { saveDraft } from '@/store/draftsSlice';
import {
  buildRefusal,
  CEDAR_ROCK,
  dumpAsyncStorage,
  getAccounts,
  getResources,
  HARBORLINE,
  restartPhone,
  startPhone,
} from '@/tests/support/accounts';
import { pressButton, selectMenuItem } from '@/tests/support/actions';
import { createDeferred, DISCONNECT, withholdResponse } from '@/tests/support/fakeServer';
import { buildDeal, buildPage, buildSession } from '@/tests/support/records';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: crypto.randomBytes,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm.replace('-', '')).update(text).digest(encoding),
  };
});

const REDIRECT_URL = 'tranche://auth/google';
const HARBORLINE_DEALS = buildPage([buildDeal({ merchantName: 'Harborline Merchant' })]);
const CEDAR_ROCK_DEALS = buildPage([buildDeal({ merchantName: 'Cedar Rock Merchant' })]);

async function renderPhone(sessions, routes) {
  const phone = await startPhone(sessions, routes);
  render(<App runtime={phone.runtime} />);
  return phone;
}

function renderTwoAccounts(getHarborlineDeals = () => HARBORLINE_DEALS) {
  return renderPhone([CEDAR_ROCK, HARBORLINE], {
    'GET /deals': ({ token }) =>
      token === HARBORLINE.accessToken ? getHarborlineDeals() : CEDAR_ROCK_DEALS,
  });
}

describe('switching accounts', () => {
  test('a slow response for account A that arrives after a switch never shows under B', async () => {
    const slowDeals = createDeferred();
    await renderTwoAccounts(() => slowDeals.promise);
    await selectMenuItem(/Cedar Rock/);
    await screen.findByText('Cedar Rock Merchant');

    slowDeals.resolve(HARBORLINE_DEALS);
    await waitFor(async () => expect(await dumpAsyncStorage()).toContain('Harborline Merchant'));

    expect(screen.queryByText('Harborline Merchant', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Cedar Rock Merchant')).toBeVisible();
  });

  test('switching back shows the cached cases before the server answers', async () => {
    const { server } = await renderTwoAccounts();
    await screen.findByText('Harborline Merchant');
    await selectMenuItem(/Cedar Rock/);
    await screen.findByText('Cedar Rock Merchant');
    server.routes['GET /deals'] = withholdResponse;

    await selectMenuItem(/Harborline Capital/);

    expect(await screen.findByText('Harborline Merchant')).toBeVisible();
  });
});

test('leaving "Add account" returns to the tabs', async () => {
  await renderPhone();
  await selectMenuItem('Add account');
  await screen.findByRole('heading', { name: 'Add account' });

  if (Platform.OS === 'ios') await pressButton('Cancel');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByRole('heading', { name: 'Cases' })).toBeVisible();
});

test('a sixth email gets an explanation, and no code', async () => {
  const sessions = [1, 2, 3, 4, 5].map((index) => buildSession({ workspaceId: `w${index}` }));
  const { server } = await renderPhone(sessions);
  await selectMenuItem('Add account');

  fireEvent.changeText(await screen.findByLabelText('Work email'), 'dana@sixth.example');
  await pressButton('Email me a code');

  expect(screen.getAllByText(/holds up to 5 accounts/)).toHaveLength(2);
  expect(server.getRequests('POST /auth/code/request')).toEqual([]);
});

test('signing out asks first when a draft would be lost', async () => {
  const phone = await renderPhone();
  const draft = { id: 'draft-1', text: 'Unsent' };
  act(() => void getResources(phone).store.dispatch(saveDraft({ key: 'comment:deal-1', draft })));

  await selectMenuItem('Sign out');

  expect(await screen.findByText(/deletes 1 unsent draft from/)).toBeVisible();
  expect(getAccounts(phone)).toHaveLength(1);
});

test('the deactivation of another account is reported without leaving the tabs', async () => {
  const phone = await renderPhone([HARBORLINE, CEDAR_ROCK], {
    'POST /auth/refresh': buildRefusal('account_deactivated'),
  });
  await screen.findByText('Marlowe Street Bakery');

  await act(() =>
    getResources(phone)
      .client.renewAccessToken(HARBORLINE.accessToken)
      .catch(() => undefined),
  );

  expect(await screen.findByText(/dana@workspace-1.example was deactivated/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Cases' })).toBeVisible();
});

describe('an unreadable keychain', () => {
  async function renderUnreadableKeychain() {
    const phone = await startPhone();
    const accountsText = phone.storage.getItem('keychain:accounts');
    phone.storage.setItem('keychain:accounts', '{');
    render(<App runtime={(await restartPhone(phone)).runtime} />);
    return () => phone.storage.setItem('keychain:accounts', accountsText);
  }

  test('keeps the accounts for another try', async () => {
    const repairKeychain = await renderUnreadableKeychain();
    repairKeychain();

    await pressButton('Try again');

    expect(await screen.findByText('Marlowe Street Bakery')).toBeVisible();
  });

  test('can be replaced by starting over', async () => {
    await renderUnreadableKeychain();

    await pressButton('Start over');
    await pressButton('Sign out of all accounts');

    expect(await screen.findByLabelText('Work email')).toBeVisible();
  });
});

describe('Google sign-in', () => {
  async function continueWithGoogle(resultUrl, routes = {}) {
    const { device, server } = await renderPhone([], {
      'POST /auth/google': HARBORLINE,
      ...routes,
    });
    jest.spyOn(device.authBrowser, 'getRedirectUrl').mockReturnValue(REDIRECT_URL);
    const openBrowser = jest.spyOn(device.authBrowser, 'open').mockResolvedValue(resultUrl);
    await pressButton('Continue with Google');
    return { openBrowser, server };
  }

  test('the browser gets only the challenge of the verifier that redeems the code', async () => {
    const { openBrowser, server } = await continueWithGoogle(`${REDIRECT_URL}?code=single-use`);
    await screen.findByText('Marlowe Street Bakery');

    const { code, codeVerifier } = server.getRequests('POST /auth/google')[0].body;

    expect(code).toBe('single-use');
    expect(Object.fromEntries(new URL(openBrowser.mock.lastCall[0]).searchParams)).toEqual({
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      redirectUrl: REDIRECT_URL,
    });
  });

  test.each([
    [null, /was canceled/],
    [`${REDIRECT_URL}?error=google_wrong_domain`, /isn’t your company’s Google account/],
    [`${REDIRECT_URL}?error=google_unknown_user`, /No workspace account uses that Google address/],
    [`${REDIRECT_URL}?error=google_not_configured`, /isn’t set up for your company/],
  ])('the result %s gets its own message', async (resultUrl, expectedMessage) => {
    await continueWithGoogle(resultUrl);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('the browser does not open while offline', async () => {
    const { openBrowser } = await continueWithGoogle(null, { 'GET /health': DISCONNECT });

    expect(await screen.findByText(/You’re offline/)).toBeVisible();
    expect(openBrowser).not.toHaveBeenCalled();
  });
});

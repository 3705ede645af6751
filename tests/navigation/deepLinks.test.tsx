import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import { getNotificationRoute, parseDeepLink } from '@/lib/deepLinks';
import { setLocked, setLockEnabled } from '@/store/lockSlice';
import { HARBORLINE_ID } from '@/tests/support/accounts';
import { renderSignedInApp, startRuntime, startServer } from '@/tests/support/app';
import { buildNotification } from '@/tests/support/notifications';
import { buildDeal, buildSession } from '@/tests/support/records';

const ID = '0b6f7c1e-52a4-4c57-9d0e-3f1a8e2b7c44';
const OTHER_ID = 'a1d2c3b4-0000-4000-8000-123456789abc';
const DEAL_ROUTES = { [`GET /deals/${ID}`]: buildDeal({ id: ID, merchantName: 'Linked Diner' }) };
const DEAL_TARGET = { type: 'route', route: { name: 'Deal', params: { dealId: ID } } };

const findLinkedDeal = () => screen.findByRole('heading', { name: 'Linked Diner' });
const tapAlert = (device, data) => act(async () => device.notificationDisplay.tap({ data }));

describe('parseDeepLink', () => {
  test.each([
    [`deals/${ID}`, 'Deal', { dealId: ID }],
    [`/deals/${ID.toUpperCase()}/`, 'Deal', { dealId: ID }],
    [`deals/${ID}?section=offers`, 'Deal', { dealId: ID, section: 'offers' }],
    [`deals/${ID}?section=unknown`, 'Deal', { dealId: ID }],
    [`threads/${ID}#top`, 'Thread', { threadId: ID }],
    [`funded-deals/${ID}?payment=${OTHER_ID}`, 'FundedDeal', { dealId: ID, paymentId: OTHER_ID }],
  ])('reads tranche://%s', (path, name, params) => {
    expect(parseDeepLink(`tranche://${path}`).target.route).toEqual({ name, params });
  });

  test.each(['deals/', 'deals/123', 'deals/../users', `threads/${ID}/messages`])(
    'marks tranche://%s as unavailable',
    (path) => {
      expect(parseDeepLink(`tranche://${path}`).target.type).toBe('unavailable');
    },
  );

  test.each(['tranche://auth/google?code=1', 'tranche://', `https://example.com/deals/${ID}`])(
    'ignores %s',
    (url) => {
      expect(parseDeepLink(url)).toBeUndefined();
    },
  );
});

test.each([
  [{ type: 'status_change' }, 'Deal', { dealId: 'deal-1' }],
  [{ type: 'mention' }, 'Deal', { dealId: 'deal-1', section: 'activity' }],
  [{ type: 'broker_reply', targetType: 'thread', targetId: 't' }, 'Thread', { threadId: 't' }],
  [
    { type: 'ach_return', targetType: 'payment', targetId: 'p', dealId: 'd' },
    'FundedDeal',
    { dealId: 'd', paymentId: 'p' },
  ],
])('the notification %j opens %s', (fields, name, params) => {
  expect(getNotificationRoute(buildNotification(fields))).toEqual({ name, params });
});

describe('the queue', () => {
  async function startQueue() {
    const { runtime } = await startRuntime(await startServer());
    await runtime.accountManager.addAccount(buildSession(), 'code');
    await runtime.accountManager.addAccount(buildSession({ workspaceId: 'workspace-2' }), 'code');
    const listener = jest.fn();
    runtime.deepLinks.subscribe(HARBORLINE_ID, listener);
    return { runtime, listener };
  }

  test('switches no account until the app is unlocked', async () => {
    const { runtime, listener } = await startQueue();
    const switchAccount = jest.spyOn(runtime.accountManager, 'switchAccount');
    runtime.deviceStore.dispatch(setLockEnabled(true));
    runtime.deviceStore.dispatch(setLocked(true));

    runtime.deepLinks.open({ accountId: HARBORLINE_ID, target: DEAL_TARGET });
    expect(switchAccount).not.toHaveBeenCalled();
    runtime.deviceStore.dispatch(setLocked(false));

    await waitFor(() => expect(listener).toHaveBeenCalledWith(DEAL_TARGET));
  });

  test('finds the saved account of a link that names a workspace', async () => {
    const { runtime, listener } = await startQueue();

    runtime.deepLinks.open({ workspaceId: 'workspace-1', target: DEAL_TARGET });

    await waitFor(() => expect(listener).toHaveBeenCalledWith(DEAL_TARGET));
    expect(runtime.deviceStore.getState().accounts.currentAccountId).toBe(HARBORLINE_ID);
  });

  test('delivers a link once', async () => {
    const { runtime, listener } = await startQueue();
    runtime.deepLinks.open({ accountId: HARBORLINE_ID, target: DEAL_TARGET });
    await waitFor(() => expect(listener).toHaveBeenCalled());

    runtime.deepLinks.subscribe(HARBORLINE_ID, listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('the link that launched the app waits for the sign-in, and has Cases behind it', async () => {
  const { device, runtime } = await startRuntime(await startServer(DEAL_ROUTES));
  device.links.setLaunchEvent(`tranche://deals/${ID}`);
  render(<App runtime={runtime} />);

  await act(() => runtime.accountManager.addAccount(buildSession(), 'code'));

  await findLinkedDeal();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('heading', { name: 'Cases' })).toBeOnTheScreen();
});

test('a tap on an alert opens the target and marks the notification read', async () => {
  const { device, server } = await renderSignedInApp({
    ...DEAL_ROUTES,
    'GET /notifications/n': buildNotification({ id: 'n', targetId: ID }),
    'POST /notifications/n/read': {},
  });

  await tapAlert(device, { accountId: HARBORLINE_ID, notificationId: 'n' });

  await findLinkedDeal();
  await waitFor(() => expect(server.getRequests('POST /notifications/n/read')).toHaveLength(1));
});

test.each([
  ['a notification that the user cannot see', HARBORLINE_ID],
  ['an account that is not saved', 'workspace-9_user-9'],
])('a tap for %s shows "Not available"', async (_, accountId) => {
  const { device } = await renderSignedInApp();

  await tapAlert(device, { accountId, notificationId: 'gone' });

  expect(await screen.findByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
});

test('a tap while nobody is signed in says "Not available"', async () => {
  const { device, runtime } = await startRuntime(await startServer());
  const alert = { data: { accountId: HARBORLINE_ID, notificationId: 'n' } };
  device.notificationDisplay.tap(alert, { isColdStart: true });

  render(<App runtime={runtime} />);

  expect(await screen.findByText(/^Not available/)).toBeOnTheScreen();
});

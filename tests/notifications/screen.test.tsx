import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { openTab, pressButton, selectMenuItem } from '@/tests/support/actions';
import { renderSignedInApp } from '@/tests/support/app';
import { Reply, withholdResponse } from '@/tests/support/fakeServer';
import { buildNotification, buildNotificationRoutes } from '@/tests/support/notifications';

const TITLE = /Marlowe Street Bakery moved to Approved/;

async function renderList(notifications, routes = {}) {
  const app = await renderSignedInApp({ ...buildNotificationRoutes(notifications), ...routes });
  await openTab('Notifications');
  await screen.findAllByRole('button', { name: TITLE });
  return app;
}

function clearRow() {
  fireEvent(screen.getByRole('button', { name: TITLE }), 'accessibilityAction', {
    nativeEvent: { actionName: 'clear' },
  });
}

test('each day has one heading', async () => {
  const buildDaysAgo = (dayCount, id) =>
    buildNotification({ id, createdAt: subDays(new Date(), dayCount).toISOString() });

  await renderList([buildDaysAgo(0, 'a'), buildDaysAgo(1, 'b'), buildDaysAgo(1, 'c')]);

  const headings = screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
});

test('a row tells a screen reader that it is unread, and its type', async () => {
  await renderList([buildNotification()]);

  expect(screen.getByRole('button', { name: /^Unread\..*Status change, / })).toBeOnTheScreen();
});

test('a cleared row is gone before the server answers', async () => {
  await renderList([buildNotification()], {
    'POST /notifications/notification-1/clear': withholdResponse,
  });

  clearRow();

  expect(screen.queryByRole('button', { name: TITLE })).toBeNull();
});

test('a row that the server refuses to clear returns, with a message', async () => {
  await renderList([buildNotification()], {
    'POST /notifications/notification-1/clear': new Reply(500, { code: 'internal_error' }),
  });

  clearRow();

  expect(await screen.findByText(/^Couldn’t clear/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: TITLE })).toBeOnTheScreen();
});

test('"Mark all read" reaches only up to the newest listed notification', async () => {
  const { server } = await renderList([buildNotification()], { 'POST /notifications/read': {} });

  fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));

  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')).toMatchObject([
      { body: { createdTo: '2027-01-05T15:00:00Z' } },
    ]),
  );
});

test('Settings says how to turn denied alerts on, until they are on', async () => {
  const { device } = await renderSignedInApp();
  device.notificationDisplay.configure({ permission: 'denied' });
  await selectMenuItem('Settings');
  expect(await screen.findByText(/^In your phone’s settings/)).toBeOnTheScreen();

  await pressButton('Open phone settings');

  await waitFor(() => expect(screen.queryByText('Alerts are off on this phone')).toBeNull());
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationDisplay } from '@/adapters/notificationDisplay';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = { accountId: 'account-1', notificationId: 'notification-1' };

const buildSystemNotification = (data, identifier = 'identifier') => ({
  request: { identifier, content: { data } },
});

beforeEach(() => jest.clearAllMocks());

test('an alert has the generic text and identifiers only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await notificationDisplay.show({ ...ALERT, title: 'Marlowe Street Bakery' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'account-1.notification-1',
    content: { title: 'New activity in your workspace', sound: true, data: ALERT },
    trigger: Platform.OS === 'android' ? { channelId: 'activity' } : null,
  });
});

test('nothing is shown without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await notificationDisplay.show(ALERT);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the status %j is %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notificationDisplay.getPermission()).toBe(expectedPermission);
});

test('Android has its channel before the permission prompt', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await notificationDisplay.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('only matching alerts are dismissed', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildSystemNotification(ALERT, 'matching'),
    buildSystemNotification({ ...ALERT, accountId: 'account-2' }),
    buildSystemNotification(null),
  ]);

  await notificationDisplay.dismiss(({ accountId }) => accountId === 'account-1');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['matching']]);
});

test('the tap that launched the app is reported and then cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildSystemNotification(ALERT),
  });

  notificationDisplay.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[ALERT]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  notificationDisplay.subscribeToTaps(listener);

  const [systemListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  systemListener({ notification: buildSystemNotification(ALERT) });

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

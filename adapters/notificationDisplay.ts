import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { ALERT_TEXT } from '@/constants/notificationTypes';
import type {
  AlertData,
  AlertPermission,
  NotificationDisplay,
} from '@/lib/adapters/notificationDisplay';

const CHANNEL_ID = 'activity';

// Without a handler, the system drops an alert while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows no permission prompt until a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Workspace activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function readAlertData({ request }: Notifications.Notification): AlertData | undefined {
  const { accountId, notificationId } = request.content.data ?? {};
  const isComplete = typeof accountId === 'string' && typeof notificationId === 'string';
  return isComplete ? { accountId, notificationId } : undefined;
}

const getPermission = async () => toPermission(await Notifications.getPermissionsAsync());

export const notificationDisplay: NotificationDisplay = {
  getPermission,

  async requestPermission() {
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async show({ accountId, notificationId }) {
    if ((await getPermission()) !== 'granted') return;
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: `${accountId}.${notificationId}`,
      content: { title: ALERT_TEXT, sound: true, data: { accountId, notificationId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  async dismiss(isMatch) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const alert = readAlertData(notification);
      if (!alert || !isMatch(alert)) continue;
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  },

  subscribeToTaps(listener) {
    function reportOnce(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const alert = readAlertData(response.notification);
      if (alert) listener(alert);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportOnce);
    reportOnce(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

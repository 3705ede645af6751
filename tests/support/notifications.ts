import { act } from '@testing-library/react-native';

import { HARBORLINE_ID } from './accounts';
import { buildPage } from './records';

export function buildNotification(fields = {}) {
  return {
    id: 'notification-1',
    userId: 'user-1',
    type: 'status_change',
    title: 'Marlowe Street Bakery moved to Approved',
    targetType: 'deal',
    targetId: 'deal-1',
    dealId: null,
    read: false,
    cleared: false,
    createdAt: '2027-01-05T15:00:00Z',
    ...fields,
  };
}

export function buildNotificationRoutes(notifications) {
  const unreadCount = notifications.filter(({ read }) => !read).length;
  return {
    'GET /notifications': buildPage(notifications),
    'GET /notifications/summary': { unreadCount },
  };
}

/** Resolves after the app has handled every event that `sockets` has emitted so far. */
export function flushSocket(runtime, sockets) {
  return act(
    () =>
      new Promise((resolve) => {
        const unsubscribe = runtime.sockets
          .get(HARBORLINE_ID)
          .on('marker', () => resolve(unsubscribe()));
        sockets.emit('marker', {});
      }),
  );
}

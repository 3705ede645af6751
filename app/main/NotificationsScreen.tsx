import { CommonActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { DayHeading } from '@/components/common/DayHeading';
import { DayListSkeleton } from '@/components/common/DayListSkeleton';
import { HeaderButton } from '@/components/common/HeaderButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { TabHeader } from '@/components/common/TabHeader';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNotifications } from '@/hooks/useNotifications';
import { getErrorMessage } from '@/lib/api/errors';
import { getNotificationRoute } from '@/lib/deepLinks';
import { isSameDay } from '@/lib/format/dates';
import type { ScreenProps } from '@/lib/navigation';
import { getId } from '@/lib/records';
import { showErrorToast } from '@/lib/toast';
import { type Notification, useMarkNotificationsReadMutation } from '@/services/notificationsApi';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { query, newestCreatedAt, clear } = useNotifications();
  const [markRead] = useMarkNotificationsReadMutation();
  const isOffline = useIsOffline();
  // Set when the confirmation opens, so that notifications that arrive later are not cleared.
  const [timeToClearUpTo, setTimeToClearUpTo] = useState<string>();

  const openNotification = useCallback(
    (notification: Notification) => {
      if (!notification.read) void markRead({ id: notification.id });
      const { name, params } = getNotificationRoute(notification);
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [markRead, navigation],
  );

  async function markAllRead(createdTo: string) {
    const { error } = await markRead({ createdTo });
    if (error) showErrorToast(getErrorMessage(error));
  }

  function renderRow(notification: Notification, index: number, notifications: Notification[]) {
    const isFirstOfDay = !isSameDay(notification.createdAt, notifications[index - 1]?.createdAt);
    const markAllReadButton = index === 0 && notifications.some(({ read }) => !read) && (
      <Button
        variant="text"
        label="Mark all read"
        disabled={isOffline}
        onPress={() => markAllRead(notification.createdAt)}
      />
    );
    return (
      <>
        {isFirstOfDay && <DayHeading time={notification.createdAt} action={markAllReadButton} />}
        <NotificationRow
          notification={notification}
          isFirstOfDay={isFirstOfDay}
          isLastOfDay={!isSameDay(notification.createdAt, notifications[index + 1]?.createdAt)}
          onOpen={openNotification}
          onClear={clear}
        />
      </>
    );
  }

  const clearAllButton = newestCreatedAt && (
    <HeaderButton
      label="Clear all"
      disabled={isOffline}
      onPress={() => setTimeToClearUpTo(newestCreatedAt)}
    />
  );
  return (
    <Screen
      savedAt={query.fulfilledTimeStamp}
      header={<TabHeader title="Notifications" actions={clearAllButton} />}
    >
      <PagedList
        testID="notification-list"
        query={query}
        subject="your notifications"
        getKey={getId}
        rowGap={0}
        renderRow={renderRow}
        skeleton={<DayListSkeleton />}
        emptyState={
          <StateMessage
            icon="notifications-outline"
            title="You’re all caught up"
            message="We’ll tell you here when a deal moves, a colleague mentions you or a broker replies."
          />
        }
      />
      <ConfirmSheet
        isOpen={timeToClearUpTo !== undefined}
        title="Clear all notifications?"
        message="They’ll be removed from this list on all your devices. Your deals and emails don’t change."
        confirmLabel="Clear all"
        onConfirm={() => timeToClearUpTo && clear({ createdTo: timeToClearUpTo })}
        onClose={() => setTimeToClearUpTo(undefined)}
      />
    </Screen>
  );
}

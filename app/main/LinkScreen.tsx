import { CommonActions } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/common/DetailHeader';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { PAGE_MARGIN } from '@/constants/layout';
import { getNotificationRoute } from '@/lib/deepLinks';
import type { ScreenProps } from '@/lib/navigation';
import {
  useGetNotificationQuery,
  useMarkNotificationsReadMutation,
} from '@/services/notificationsApi';

const UNAVAILABLE_MESSAGES = {
  account: 'This belongs to an account that isn’t signed in on this phone.',
  address: 'This link is incomplete. Ask for a new one.',
};

/** Resolves a link or an alert and replaces itself with the target, or shows why it cannot. */
export function LinkScreen({ navigation, route }: ScreenProps<'Link'>) {
  const { target } = route.params;
  const query = useGetNotificationQuery(
    target.type === 'notification' ? { notificationId: target.notificationId } : skipToken,
  );
  const [markRead] = useMarkNotificationsReadMutation();
  const notification = query.currentData;
  const targetRoute = useMemo(
    () =>
      target.type === 'route' ? target.route : notification && getNotificationRoute(notification),
    [notification, target],
  );

  useEffect(() => {
    if (!targetRoute) return;
    if (notification && !notification.read) void markRead({ id: notification.id });
    // The first route keeps its key, so the list keeps its position and filters.
    navigation.dispatch(({ routes, ...state }) =>
      CommonActions.reset({ ...state, index: 1, routes: [...routes.slice(0, 1), targetRoute] }),
    );
  }, [markRead, navigation, notification, targetRoute]);

  return (
    <Screen
      header={<DetailHeader title={target.type === 'notification' ? 'Notification' : 'Link'} />}
    >
      <View style={styles.content}>
        {target.type === 'notification' && (
          <QueryContent query={query} subject="this notification" onGoBack={navigation.goBack}>
            {() => null}
          </QueryContent>
        )}
        {target.type === 'unavailable' && (
          <StateMessage
            icon="lock-closed-outline"
            tone="gray"
            title="Not available"
            message={UNAVAILABLE_MESSAGES[target.reason]}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: PAGE_MARGIN },
});

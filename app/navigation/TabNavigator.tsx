import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AssistantScreen } from '@/app/main/AssistantScreen';
import { CasesScreen } from '@/app/main/CasesScreen';
import { InboxScreen } from '@/app/main/InboxScreen';
import { NotificationsScreen } from '@/app/main/NotificationsScreen';
import { useAutomaticRefetch } from '@/hooks/useAutomaticRefetch';
import { useLinkNavigation } from '@/hooks/useDeepLinks';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useUnreadNotificationCount } from '@/hooks/useNotifications';
import type { TabParamList } from '@/lib/navigation';
import { useGetInboxSummaryQuery } from '@/services/inboxApi';
import { useGetProfileQuery } from '@/services/profileApi';

import { TabBar } from './TabBar';
import { createTabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

const AssistantStack = createTabStack('Assistant', AssistantScreen);
const CasesStack = createTabStack('Cases', CasesScreen);
const InboxStack = createTabStack('Inbox', InboxScreen);
const NotificationsStack = createTabStack('Notifications', NotificationsScreen);

export function TabNavigator() {
  useGetProfileQuery();
  useAutomaticRefetch();
  useLiveUpdates();
  useLinkNavigation();
  const unreadNotificationCount = useUnreadNotificationCount();
  const unreadThreadCount = useGetInboxSummaryQuery().data?.unreadCount;
  return (
    <Tabs.Navigator
      initialRouteName="CasesTab"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="AssistantTab" component={AssistantStack} />
      <Tabs.Screen name="CasesTab" component={CasesStack} />
      <Tabs.Screen
        name="InboxTab"
        component={InboxStack}
        options={{ tabBarBadge: unreadThreadCount }}
      />
      <Tabs.Screen
        name="NotificationsTab"
        component={NotificationsStack}
        options={{ tabBarBadge: unreadNotificationCount }}
      />
    </Tabs.Navigator>
  );
}

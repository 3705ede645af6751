import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AssistantScreen } from '@/app/main/AssistantScreen';
import { CasesScreen } from '@/app/main/CasesScreen';
import { FundingScreen } from '@/app/main/FundingScreen';
import { InboxScreen } from '@/app/main/InboxScreen';
import { NotificationsScreen } from '@/app/main/NotificationsScreen';
import { useAutomaticRefetch } from '@/hooks/useAutomaticRefetch';
import { useLinkNavigation } from '@/hooks/useDeepLinks';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useUnreadNotificationCount } from '@/hooks/useNotifications';
import { usePermission } from '@/hooks/useProfile';
import { useTabPrefetch } from '@/hooks/useTabPrefetch';
import type { TabParamList } from '@/lib/navigation';
import { useGetInboxSummaryQuery } from '@/services/inboxApi';
import { useGetProfileQuery } from '@/services/profileApi';

import { TabBar } from './TabBar';
import { createTabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

const AssistantStack = createTabStack('Assistant', AssistantScreen);
const CasesStack = createTabStack('Cases', CasesScreen);
const FundingStack = createTabStack('Funding', FundingScreen);
const InboxStack = createTabStack('Inbox', InboxScreen);
const NotificationsStack = createTabStack('Notifications', NotificationsScreen);

export function TabNavigator() {
  useGetProfileQuery();
  useAutomaticRefetch();
  useLiveUpdates();
  useLinkNavigation();
  useTabPrefetch();
  const unreadNotificationCount = useUnreadNotificationCount();
  const unreadThreadCount = useGetInboxSummaryQuery().data?.unreadCount;
  const hasFundingAccess = usePermission('access_funding');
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
      {hasFundingAccess && <Tabs.Screen name="FundingTab" component={FundingStack} />}
      <Tabs.Screen
        name="NotificationsTab"
        component={NotificationsStack}
        options={{ tabBarBadge: unreadNotificationCount }}
      />
    </Tabs.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CasesScreen } from '@/app/main/CasesScreen';
import { useAutomaticRefetch } from '@/hooks/useAutomaticRefetch';
import type { TabParamList } from '@/lib/navigation';
import { useGetProfileQuery } from '@/services/profileApi';

import { TabBar } from './TabBar';
import { createTabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

const CasesStack = createTabStack('Cases', CasesScreen);

export function TabNavigator() {
  useGetProfileQuery();
  useAutomaticRefetch();
  return (
    <Tabs.Navigator
      initialRouteName="CasesTab"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="CasesTab" component={CasesStack} />
    </Tabs.Navigator>
  );
}

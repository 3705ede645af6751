import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { AssistantHistoryScreen } from '@/app/main/AssistantHistoryScreen';
import { DealScreen } from '@/app/main/DealScreen';
import { DocumentScreen } from '@/app/main/DocumentScreen';
import { FundedDealScreen } from '@/app/main/FundedDealScreen';
import { LinkScreen } from '@/app/main/LinkScreen';
import { SettingsScreen } from '@/app/main/SettingsScreen';
import { ThreadScreen } from '@/app/main/ThreadScreen';
import type { ScreenProps, StackParamList } from '@/lib/navigation';

import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<StackParamList>();

/** Each tab has the detail screens, so the tab bar stays and Back returns to the user's list. */
export function createTabStack<Name extends keyof StackParamList>(
  rootName: Name,
  RootScreen: ComponentType<ScreenProps<Name>>,
) {
  return function TabStack() {
    return (
      <Stack.Navigator initialRouteName={rootName} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={rootName} component={RootScreen as ComponentType} />
        <Stack.Screen name="AssistantHistory" component={AssistantHistoryScreen} />
        <Stack.Screen name="Deal" component={DealScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="FundedDeal" component={FundedDealScreen} />
        <Stack.Screen name="Link" component={LinkScreen} options={{ animation: 'none' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
      </Stack.Navigator>
    );
  };
}

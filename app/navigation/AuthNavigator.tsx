import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeScreen } from '@/app/auth/CodeScreen';
import { PasswordScreen } from '@/app/auth/PasswordScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import type { AuthParamList } from '@/lib/navigation';

import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
    </Stack.Navigator>
  );
}

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  gestureEnabled: true,
  // The back swipe starts at the left edge only, which leaves horizontal scrollers alone.
  fullScreenGestureEnabled: false,
};

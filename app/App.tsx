import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/components/common/ToastHost';
import type { Runtime } from '@/store/runtime';

import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { StartupGate } from './providers/StartupGate';

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="light" />
      <StartupGate>
        <RootNavigator />
      </StartupGate>
      <ToastHost />
    </AppProviders>
  );
}

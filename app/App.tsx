import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/components/common/ToastHost';
import { useIncomingLinks } from '@/hooks/useDeepLinks';
import type { Runtime } from '@/store/runtime';

import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { LockProvider } from './providers/LockProvider';
import { StartupGate } from './providers/StartupGate';

export function App({ runtime }: { runtime: Runtime }) {
  useIncomingLinks(runtime);
  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="light" />
      <StartupGate>
        <ErrorBoundary runtime={runtime}>
          <LockProvider>
            <RootNavigator />
            <ToastHost />
          </LockProvider>
        </ErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}

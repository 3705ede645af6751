import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RuntimeContext } from '@/hooks/useRuntime';
import { DeviceStoreContext } from '@/hooks/useStores';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Runtime } from '@/store/runtime';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <Provider store={runtime.deviceStore} context={DeviceStoreContext}>
              {children}
            </Provider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));

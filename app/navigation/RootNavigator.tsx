import { Provider } from 'react-redux';

import { StateMessage } from '@/components/common/StateMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { useDeviceSelector } from '@/hooks/useStores';

import { AuthNavigator } from './AuthNavigator';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function RootNavigator() {
  const { accountManager } = useRuntime();
  const loadStatus = useDeviceSelector((state) => state.accounts.loadStatus);
  const accountId = useDeviceSelector((state) => state.accounts.currentAccountId);

  if (loadStatus === 'failed') {
    return (
      <StateMessage
        icon="key-outline"
        tone="amber"
        title="Couldn’t open your accounts"
        message="This phone’s secure storage didn’t respond. You’re still signed in."
        action={{ label: 'Try again', onPress: () => accountManager.loadAccounts() }}
      />
    );
  }
  if (!accountId) {
    return (
      <ThemedNavigationContainer>
        <AuthNavigator />
      </ThemedNavigationContainer>
    );
  }
  return (
    <Provider key={accountId} store={accountManager.getResources(accountId).store}>
      <ThemedNavigationContainer>
        <TabNavigator />
      </ThemedNavigationContainer>
    </Provider>
  );
}

import { Provider } from 'react-redux';

import { KeychainErrorScreen } from '@/app/auth/KeychainErrorScreen';
import { Coverable } from '@/components/common/Coverable';
import { useAccountNoticeToast } from '@/hooks/useAccountNoticeToast';
import { useRuntime } from '@/hooks/useRuntime';
import { useDeviceSelector } from '@/hooks/useStores';

import { AuthNavigator } from './AuthNavigator';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function RootNavigator() {
  const { accountManager } = useRuntime();
  const loadStatus = useDeviceSelector((state) => state.accounts.loadStatus);
  const accountId = useDeviceSelector((state) => state.accounts.currentAccountId);
  const isSignInRequested = useDeviceSelector((state) => state.accounts.signInRequest !== null);
  useAccountNoticeToast();

  if (loadStatus === 'failed') return <KeychainErrorScreen />;

  // The tabs stay mounted under "Add account", so that cancelling it changes nothing.
  const signInScreens = (!accountId || isSignInRequested) && (
    <ThemedNavigationContainer>
      <AuthNavigator />
    </ThemedNavigationContainer>
  );
  return (
    <Coverable cover={signInScreens}>
      {accountId && (
        <Provider key={accountId} store={accountManager.getResources(accountId).store}>
          <ThemedNavigationContainer>
            <TabNavigator />
          </ThemedNavigationContainer>
        </Provider>
      )}
    </Coverable>
  );
}

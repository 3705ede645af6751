import { Component, type ReactNode } from 'react';

import { FailureScreen } from '@/components/common/FailureScreen';
import { selectCurrentAccount } from '@/store/accountsSlice';
import type { Runtime } from '@/store/runtime';

interface ErrorBoundaryProps {
  runtime: Runtime;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.runtime.adapters.crashReporter.reportError(error);
  }

  restartApp = () => {
    const { accountManager, deviceStore, reachability } = this.props.runtime;
    const account = selectCurrentAccount(deviceStore.getState());
    // A cached result may have caused the error. While offline, the cache cannot be replaced.
    if (account && !reachability.isOffline()) accountManager.getResources(account.id).resetCache();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        icon="warning-outline"
        title="Something went wrong"
        message="Tranche ran into a problem. Your accounts and drafts are safe."
        action={{ label: 'Restart Tranche', onPress: this.restartApp }}
      />
    );
  }
}

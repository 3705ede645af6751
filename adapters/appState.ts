import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateAdapter, AppStatus } from '@/lib/adapters/appState';

const toAppStatus = (status: AppStateStatus): AppStatus =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const appState: AppStateAdapter = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toAppStatus(status)),
    );
    return () => subscription.remove();
  },
};

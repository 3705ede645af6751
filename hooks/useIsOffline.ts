import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

export function useIsOffline(): boolean {
  const { reachability } = useRuntime();
  return useSyncExternalStore(reachability.subscribe, reachability.isOffline);
}

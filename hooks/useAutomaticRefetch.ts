import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useRuntime } from './useRuntime';
import { useAccountDispatch } from './useStores';

/** Refetches what is on screen when the app returns from the background or the server is back. */
export function useAutomaticRefetch() {
  const { adapters, reachability } = useRuntime();
  const dispatch = useAccountDispatch();

  useEffect(
    () =>
      setupListeners(dispatch, (_, { onFocus, onOffline, onOnline }) => {
        let wasInBackground = false;
        const removeAppStateListener = adapters.appState.subscribe((status) => {
          if (status === 'active' && wasInBackground) dispatch(onFocus());
          if (status !== 'inactive') wasInBackground = status === 'background';
        });
        const removeReachabilityListener = reachability.subscribe((isOffline) =>
          dispatch(isOffline ? onOffline() : onOnline()),
        );
        return () => {
          removeAppStateListener();
          removeReachabilityListener();
        };
      }),
    [adapters, dispatch, reachability],
  );
}

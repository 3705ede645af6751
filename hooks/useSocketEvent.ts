import { useEffect, useEffectEvent } from 'react';

import type { SocketEventName, SocketEvents } from '@/lib/api/socketEvents';

import { useRuntime } from './useRuntime';
import { useDeviceSelector } from './useStores';

/** Listens to one event of the current account's socket while the component is mounted. */
export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  listener: (payload: SocketEvents[Name]) => void,
) {
  const { sockets } = useRuntime();
  const accountId = useDeviceSelector((state) => state.accounts.currentAccountId);
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    if (accountId) return sockets.get(accountId).on(name, (payload) => handleEvent(payload));
  }, [accountId, name, sockets]);
}

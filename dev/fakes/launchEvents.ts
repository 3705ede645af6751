import { createEmitter } from '@/lib/emitter';

import type { StorageBackend } from './storage';

/** Events that can open the app. `setLaunchEvent` stores one for the next cold start. */
export function createLaunchEvents<Event>(storage: StorageBackend, storageKey: string) {
  const events = createEmitter<Event>();
  return {
    emit: events.emit,
    setLaunchEvent: (event: Event) => storage.setItem(storageKey, JSON.stringify(event)),
    subscribe(listener: (event: Event) => void) {
      const launchEvent = storage.getItem(storageKey);
      storage.removeItem(storageKey);
      if (launchEvent) listener(JSON.parse(launchEvent));
      return events.subscribe(listener);
    },
  };
}

import type { Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

/** Starts to persist `store`. `restored` resolves after the first read, also after a failed one. */
export function startPersistence(store: Store) {
  let markRestored: () => void;
  const restored = new Promise<void>((resolve) => (markRestored = resolve));
  const persistor = persistStore(store, null, () => markRestored());
  return { persistor, restored };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, type Middleware } from '@reduxjs/toolkit';
import { createTransform, persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '@/lib/adapters/storage';
import type { AccountClient } from '@/lib/api/accountClient';
import { api, CACHE_KEY_PREFIX } from '@/services/api';

import { isRetained, type QueryEntries, selectStoredEntries } from './cachePolicy';
import { draftsSlice } from './draftsSlice';
import { startPersistence } from './persistence';

const CACHE_WRITE_INTERVAL_MS = 300;

/** RTK Query drops a result that no screen shows; the offline cache must outlast that. */
const retainOfflineEntries: Middleware<object, { api: { queries: QueryEntries } }> =
  ({ getState }) =>
  (next) =>
  (action) => {
    const isRetainedRemoval =
      api.internalActions.removeQueryResult.match(action) &&
      isRetained(getState().api.queries, action.payload.queryCacheKey);
    return isRetainedRemoval ? action : next(action);
  };

/** One account's cache and drafts. A late response reaches only the store that requested it. */
export function createAccountStore(
  accountId: string,
  client: AccountClient,
  privateFiles: KeyValueStorage,
) {
  const cacheConfig = {
    key: `${CACHE_KEY_PREFIX}${accountId}`,
    storage: AsyncStorage,
    whitelist: ['queries'],
    transforms: [createTransform(selectStoredEntries, null)],
    stateReconciler: false as const,
    throttle: CACHE_WRITE_INTERVAL_MS,
    timeout: 0,
  };
  const draftsConfig = {
    key: accountId,
    keyPrefix: 'drafts.',
    storage: privateFiles,
    timeout: 0,
  };
  const store = configureStore({
    reducer: {
      api: persistReducer<ReturnType<typeof api.reducer>>(cacheConfig, api.reducer),
      drafts: persistReducer<ReturnType<typeof draftsSlice.reducer>>(
        draftsConfig,
        draftsSlice.reducer,
      ),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: client },
        // Both development checks walk every cached page on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainOfflineEntries, api.middleware),
  });

  return { store, ...startPersistence(store) };
}

export type AccountStore = ReturnType<typeof createAccountStore>['store'];
export type AccountState = ReturnType<AccountStore['getState']>;

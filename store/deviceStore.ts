import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { accountsSlice } from './accountsSlice';
import { lockSlice } from './lockSlice';
import { settingsSlice } from './settingsSlice';

/** State that belongs to the phone and not to one account. */
export function createDeviceStore() {
  const settingsConfig = { key: 'settings', storage: AsyncStorage, timeout: 0 };
  const settingsReducer = persistReducer(settingsConfig, settingsSlice.reducer);
  return configureStore({
    reducer: {
      accounts: accountsSlice.reducer,
      lock: lockSlice.reducer,
      settings: settingsReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        // Immer freezes the state already, and this check logs a warning whenever it is slow.
        immutableCheck: false,
        // redux-persist puts callbacks in its actions.
        serializableCheck: false,
      }),
  });
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
export type DeviceState = ReturnType<DeviceStore['getState']>;

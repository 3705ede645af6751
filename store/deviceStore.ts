import { configureStore } from '@reduxjs/toolkit';

import { accountsSlice } from './accountsSlice';

/** State that belongs to the phone and not to one account. */
export function createDeviceStore() {
  return configureStore({ reducer: { accounts: accountsSlice.reducer } });
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
export type DeviceState = ReturnType<DeviceStore['getState']>;

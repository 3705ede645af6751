import { createContext } from 'react';
import {
  createSelectorHook,
  type ReactReduxContextValue,
  useDispatch,
  useSelector,
} from 'react-redux';

import type { AccountState, AccountStore } from '@/store/accountStore';
import type { DeviceState } from '@/store/deviceStore';

/** The default Redux context holds the current account's store, which RTK Query's hooks use. */
export const useAccountDispatch = useDispatch.withTypes<AccountStore['dispatch']>();
export const useAccountSelector = useSelector.withTypes<AccountState>();

export const DeviceStoreContext = createContext<ReactReduxContextValue | null>(null);
export const useDeviceSelector = createSelectorHook(DeviceStoreContext).withTypes<DeviceState>();

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthenticationResult } from '@/lib/adapters/biometrics';

interface LockState {
  lockEnabled: boolean;
  isLocked: boolean;
  isAppActive: boolean;
  /** The outcome of the latest prompt of the lock screen, or null before it has one. */
  unlockResult: AuthenticationResult | null;
}

const initialState: LockState = {
  lockEnabled: false,
  isLocked: false,
  isAppActive: true,
  unlockResult: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    setLockEnabled(state, { payload }: PayloadAction<boolean>) {
      state.lockEnabled = payload;
      state.isLocked &&= payload;
    },
    setLocked(state, { payload }: PayloadAction<boolean>) {
      state.isLocked = state.lockEnabled && payload;
      state.unlockResult = null;
    },
    setAppActive(state, { payload }: PayloadAction<boolean>) {
      state.isAppActive = payload;
    },
    setUnlockResult(state, { payload }: PayloadAction<LockState['unlockResult']>) {
      state.unlockResult = payload;
    },
  },
  selectors: {
    selectLockEnabled: (state) => state.lockEnabled,
    selectIsLocked: (state) => state.isLocked,
    /** Content is covered whenever the app is not active, so none shows before the lock does. */
    selectIsCovered: (state) => state.isLocked || (state.lockEnabled && !state.isAppActive),
  },
});

export const { setAppActive, setLocked, setLockEnabled, setUnlockResult } = lockSlice.actions;
export const { selectIsCovered, selectIsLocked, selectLockEnabled } = lockSlice.selectors;

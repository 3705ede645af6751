import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = { lockEnabled: false, isLocked: false };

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
    },
  },
  selectors: {
    selectLockEnabled: (state) => state.lockEnabled,
    selectIsLocked: (state) => state.isLocked,
  },
});

export const { setLocked, setLockEnabled } = lockSlice.actions;
export const { selectIsLocked, selectLockEnabled } = lockSlice.selectors;

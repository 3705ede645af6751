import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationType } from '@/constants/notificationTypes';

interface SettingsState {
  /** Whether each type of notification raises an alert on this device. */
  notifPrefs: Record<NotificationType, boolean>;
}

const initialState: SettingsState = {
  notifPrefs: { status_change: true, mention: true, broker_reply: true, ach_return: true },
};

/** Stored in AsyncStorage. The lock setting is in the keychain: see appLock.ts. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setNotifPref(state, { payload }: PayloadAction<{ type: NotificationType; isOn: boolean }>) {
      state.notifPrefs[payload.type] = payload.isOn;
    },
  },
  selectors: {
    selectNotifPrefs: (state) => state.notifPrefs,
  },
});

export const { setNotifPref } = settingsSlice.actions;
export const { selectNotifPrefs } = settingsSlice.selectors;

import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AccountNotice } from '@/lib/accountNotices';

export type AuthMethod = 'code' | 'password' | 'google';

export interface Account {
  id: string;
  workspaceId: string;
  workspaceName: string;
  email: string;
  displayName: string;
  authMethod: AuthMethod;
  /** The secure store key of the refresh token. */
  refreshTokenRef: string;
  lastUsedAt: string;
  /** The account stays in the picker with its drafts, and needs a new sign-in. */
  isExpired: boolean;
}

interface AccountsState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  accounts: Account[];
  currentAccountId: string | null;
  notices: AccountNotice[];
  /** Set while the sign-in screens are open above the current account's tabs. */
  signInRequest: { email: string } | null;
}

const initialState: AccountsState = {
  loadStatus: 'loading',
  accounts: [],
  currentAccountId: null,
  notices: [],
  signInRequest: null,
};

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState,
  reducers: {
    setLoadStatus(state, { payload }: PayloadAction<AccountsState['loadStatus']>) {
      state.loadStatus = payload;
    },
    setAccounts(state, { payload }: PayloadAction<Account[]>) {
      state.accounts = payload;
    },
    setNotices(state, { payload }: PayloadAction<AccountNotice[]>) {
      state.notices = payload;
    },
    setSignInRequest(state, { payload }: PayloadAction<AccountsState['signInRequest']>) {
      state.signInRequest = payload;
    },
    enterAccount(state, { payload: accountId }: PayloadAction<string>) {
      if (!state.accounts.some(({ id, isExpired }) => id === accountId && !isExpired)) return;
      state.currentAccountId = accountId;
      state.signInRequest = null;
    },
    leaveAccount(state, { payload: accountId }: PayloadAction<string>) {
      if (state.currentAccountId === accountId) state.currentAccountId = null;
    },
  },
  selectors: {
    selectAccounts: (state) => state.accounts,
    /** The accounts that can call the server. */
    selectUsableAccounts: createSelector(
      (state: AccountsState) => state.accounts,
      (accounts) => accounts.filter(({ isExpired }) => !isExpired),
    ),
    selectCurrentAccount: (state) => state.accounts.find(({ id }) => id === state.currentAccountId),
    selectNotices: (state) => state.notices,
  },
});

export const {
  enterAccount,
  leaveAccount,
  setAccounts,
  setLoadStatus,
  setNotices,
  setSignInRequest,
} = accountsSlice.actions;
export const { selectAccounts, selectCurrentAccount, selectNotices, selectUsableAccounts } =
  accountsSlice.selectors;

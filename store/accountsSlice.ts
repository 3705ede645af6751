import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
}

const initialState: AccountsState = { loadStatus: 'loading', accounts: [], currentAccountId: null };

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
    setCurrentAccountId(state, { payload }: PayloadAction<string | null>) {
      state.currentAccountId = payload;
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
  },
});

export const { setAccounts, setCurrentAccountId, setLoadStatus } = accountsSlice.actions;
export const { selectAccounts, selectCurrentAccount, selectUsableAccounts } =
  accountsSlice.selectors;

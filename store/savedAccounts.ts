import { MAX_ACCOUNT_COUNT } from '@/constants/limits';
import type { AccountNotice } from '@/lib/accountNotices';
import type { ApiError } from '@/lib/api/errors';
import type { Profile } from '@/services/profileApi';

import {
  type Account,
  selectAccounts,
  selectNotices,
  setAccounts,
  setNotices,
} from './accountsSlice';
import type { DeviceStore } from './deviceStore';
import type { Keychain } from './keychain';
import type { TokenRevoker } from './tokenRevoker';

const ACCOUNT_LIMIT_ERROR: ApiError = { code: 'account_limit' };

export const getAccountId = ({ workspace, user }: Profile) => `${workspace.id}_${user.id}`;

export function getAccountNames({ workspace, user }: Profile) {
  return { workspaceName: workspace.name, email: user.email, displayName: user.name };
}

/**
 * The account list and its tokens. The device store changes only after the keychain has, so a
 * keychain error changes nothing. The caller runs one write at a time.
 */
export class SavedAccounts {
  constructor(
    private readonly keychain: Keychain,
    private readonly deviceStore: DeviceStore,
    private readonly tokenRevoker: TokenRevoker,
  ) {}

  async load() {
    this.deviceStore.dispatch(setAccounts(await this.keychain.accounts.read()));
    this.deviceStore.dispatch(setNotices(await this.keychain.notices.read()));
  }

  getAll() {
    return selectAccounts(this.deviceStore.getState());
  }

  find(accountId: string) {
    return this.getAll().find(({ id }) => id === accountId);
  }

  /** Saves a new sign-in. It revokes the sign-in that it replaces, or the new one if it fails. */
  async add(account: Account, refreshToken: string) {
    const tokenItem = this.keychain.getRefreshTokenItem(account.id);
    let replacedToken: string | null;
    try {
      const isNew = !this.find(account.id);
      if (isNew && this.getAll().length >= MAX_ACCOUNT_COUNT) throw ACCOUNT_LIMIT_ERROR;
      replacedToken = await tokenItem.read();
      await tokenItem.write(refreshToken);
      await (isNew ? this.saveAll([...this.getAll(), account]) : this.update(account.id, account));
    } catch (error) {
      await this.tokenRevoker.revokeToken(refreshToken);
      throw error;
    }
    if (replacedToken) await this.tokenRevoker.revokeToken(replacedToken);
  }

  async update(accountId: string, changes: Partial<Account>) {
    if (!this.find(accountId)) return;
    await this.saveAll(
      this.getAll().map((saved) => (saved.id === accountId ? { ...saved, ...changes } : saved)),
    );
  }

  async expire(accountId: string) {
    await this.update(accountId, { isExpired: true });
    await this.discardToken(accountId);
  }

  async remove(accountId: string) {
    await this.saveAll(this.getAll().filter(({ id }) => id !== accountId));
    await this.discardToken(accountId);
  }

  addNotice(notice: AccountNotice) {
    return this.saveNotices([...selectNotices(this.deviceStore.getState()), notice]);
  }

  async saveNotices(notices: AccountNotice[]) {
    this.deviceStore.dispatch(setNotices(notices));
    // A failed write only affects whether the notices show after a restart.
    await this.keychain.notices.write(notices).catch(() => undefined);
  }

  async saveAll(accounts: Account[]) {
    await this.keychain.accounts.write(accounts);
    this.deviceStore.dispatch(setAccounts(accounts));
  }

  /** Never rejects: no saved account uses this token, so the sign-out is complete. */
  private async discardToken(accountId: string) {
    const tokenItem = this.keychain.getRefreshTokenItem(accountId);
    const refreshToken = await tokenItem.read().catch(() => null);
    if (refreshToken) await this.tokenRevoker.revokeToken(refreshToken);
    await tokenItem.remove().catch(() => undefined);
  }
}

import type { AxiosInstance } from 'axios';
import { shallowEqual } from 'react-redux';

import { SESSION_IDLE_TIMEOUT_MS } from '@/constants/limits';
import type { SessionEndReason } from '@/lib/accountNotices';
import type { Adapters } from '@/lib/adapters';
import { createAccountClient, SESSION_EXPIRED_ERROR } from '@/lib/api/accountClient';
import { toApiError } from '@/lib/api/errors';
import { createEmitter } from '@/lib/emitter';
import { createSerialQueue } from '@/lib/serialQueue';
import type { AuthApi, Session } from '@/services/authApi';
import type { Profile } from '@/services/profileApi';

import { type AccountResources, createAccountResources } from './accountResources';
import {
  type Account,
  type AuthMethod,
  enterAccount,
  leaveAccount,
  selectCurrentAccount,
} from './accountsSlice';
import type { DeviceStore } from './deviceStore';
import { getRefreshTokenKey, type Keychain } from './keychain';
import { getAccountId, getAccountNames, type SavedAccounts } from './savedAccounts';

/** `added` is also reported when a saved account signs in again. */
interface AccountEvent {
  type: 'added' | 'expired' | 'removed';
  accountId: string;
}

interface Dependencies {
  adapters: Adapters;
  authApi: AuthApi;
  createHttp(): AxiosInstance;
  deviceStore: DeviceStore;
  keychain: Keychain;
  savedAccounts: SavedAccounts;
}

/** Adds, opens, refreshes and removes the device's accounts. */
export class AccountManager {
  private readonly resourcesById = new Map<string, AccountResources>();
  private readonly events = createEmitter<AccountEvent>();
  /** The accounts whose latest refresh did not restart the server's idle timeout. */
  private readonly backgroundRefreshedIds = new Set<string>();
  /** Every keychain write goes through this, so a late refresh cannot undo a sign-out. */
  private readonly enqueue = createSerialQueue();

  constructor(private readonly deps: Dependencies) {}

  subscribe = this.events.subscribe;

  getResources(accountId: string): AccountResources {
    const resources = this.resourcesById.get(accountId) ?? this.createResources(accountId);
    this.resourcesById.set(accountId, resources);
    return resources;
  }

  async openLastUsedAccount() {
    await this.expireIdleAccounts();
    const accounts = [...this.deps.savedAccounts.getAll()];
    const [latest] = accounts.sort((a, b) => b.lastUsedAt.localeCompare(a.lastUsedAt));
    if (latest) await this.switchAccount(latest.id);
  }

  async addAccount(session: Session, authMethod: AuthMethod) {
    const id = getAccountId(session);
    const account: Account = {
      ...getAccountNames(session),
      id,
      workspaceId: session.workspace.id,
      authMethod,
      refreshTokenRef: getRefreshTokenKey(id),
      lastUsedAt: this.getTimestamp(),
      isExpired: false,
    };
    await this.enqueue(async () => {
      await this.deps.savedAccounts.add(account, session.refreshToken);
      const { client, restored, setProfile } = this.getResources(id);
      client.setAccessToken(session.accessToken);
      this.backgroundRefreshedIds.delete(id);
      await restored;
      setProfile(session);
      await this.deps.savedAccounts.saveNotices([]);
      this.events.emit({ type: 'added', accountId: id });
    });
    await this.switchAccount(id);
  }

  /** Does nothing if the account is unknown or expired. */
  async switchAccount(accountId: string) {
    if (!this.isUsable(accountId)) return;
    await this.getResources(accountId).restored;
    this.deps.deviceStore.dispatch(enterAccount(accountId));
    await this.recordUse();
  }

  signOut(accountId: string) {
    return this.enqueue(() => this.removeAccount(accountId));
  }

  signOutAll() {
    return this.enqueue(async () => {
      const { savedAccounts } = this.deps;
      for (const { id } of savedAccounts.getAll()) await this.removeAccount(id);
      // This also replaces a list that could not be read.
      await savedAccounts.saveAll([]);
      await savedAccounts.saveNotices([]);
    });
  }

  clearNotices() {
    return this.enqueue(() => this.deps.savedAccounts.saveNotices([]));
  }

  async handleForeground() {
    await Promise.all([this.expireIdleAccounts(), this.recordUse()]);
  }

  private createResources(accountId: string) {
    const client = createAccountClient(this.deps.createHttp(), (signal) =>
      this.refreshSession(accountId, signal),
    );
    return createAccountResources(accountId, client, this.deps.adapters.privateFiles, (profile) =>
      this.updateNames(accountId, profile),
    );
  }

  private async refreshSession(accountId: string, signal: AbortSignal) {
    const tokenItem = this.deps.keychain.getRefreshTokenItem(accountId);
    const isBackground = this.getAccountInUse()?.id !== accountId;
    if (isBackground) this.backgroundRefreshedIds.add(accountId);
    else this.backgroundRefreshedIds.delete(accountId);
    const enqueueUnlessAborted = (task: () => Promise<void>) =>
      this.enqueue(async () => (signal.aborted ? undefined : task()));
    try {
      const refreshToken = this.isUsable(accountId) ? await tokenItem.read() : null;
      if (!refreshToken) throw SESSION_EXPIRED_ERROR;
      const session = await this.deps.authApi.refreshSession({ refreshToken, isBackground });
      await enqueueUnlessAborted(async () => {
        // The server still accepts the previous token, so a failed write signs nobody out.
        await tokenItem.write(session.refreshToken).catch(() => undefined);
        const { restored, setProfile } = this.getResources(accountId);
        await restored;
        setProfile(session);
      });
      return session.accessToken;
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'account_deactivated' || code === 'session_expired') {
        await enqueueUnlessAborted(() => this.endSession(accountId, code));
      }
      throw error;
    }
  }

  private async endSession(accountId: string, reason: SessionEndReason) {
    const { deviceStore, savedAccounts } = this.deps;
    const account = savedAccounts.find(accountId);
    if (!account || account.isExpired) return;
    deviceStore.dispatch(leaveAccount(accountId));
    await savedAccounts.addNotice({ reason, email: account.email });
    if (reason === 'account_deactivated') return this.removeAccount(accountId);

    await savedAccounts.expire(accountId);
    const { client, deleteCache } = this.getResources(accountId);
    client.setAccessToken(undefined);
    this.events.emit({ type: 'expired', accountId });
    await deleteCache();
  }

  private async removeAccount(accountId: string) {
    const { adapters, deviceStore, savedAccounts } = this.deps;
    await savedAccounts.remove(accountId);
    deviceStore.dispatch(leaveAccount(accountId));
    const { client, deleteCacheAndDrafts } = this.getResources(accountId);
    client.close();
    this.events.emit({ type: 'removed', accountId });
    await deleteCacheAndDrafts().catch(adapters.crashReporter.reportError);
    this.resourcesById.delete(accountId);
  }

  /** The server has the same rule. This one also deletes the cache of an offline phone. */
  private expireIdleAccounts() {
    const idleIds = this.deps.savedAccounts
      .getAll()
      .filter(this.isIdle)
      .map(({ id }) => id);
    return Promise.allSettled(
      idleIds.map((id) => this.enqueue(() => this.endSession(id, 'session_expired'))),
    );
  }

  /** Restarts the idle timeout of the account on screen, on the device and on the server. */
  private async recordUse() {
    const account = this.getAccountInUse();
    if (!account) return;
    if (this.backgroundRefreshedIds.delete(account.id)) {
      this.getResources(account.id).client.setAccessToken(undefined);
    }
    await this.updateAccount(account.id, { lastUsedAt: this.getTimestamp() });
  }

  private updateNames(accountId: string, profile: Profile) {
    const account = this.deps.savedAccounts.find(accountId);
    const names = getAccountNames(profile);
    if (account && !shallowEqual(account, { ...account, ...names })) {
      void this.updateAccount(accountId, names);
    }
  }

  /** For changes that the next use repeats, so that a keychain error can be ignored. */
  private updateAccount(accountId: string, changes: Partial<Account>) {
    return this.enqueue(() => this.deps.savedAccounts.update(accountId, changes)).catch(
      () => undefined,
    );
  }

  private getAccountInUse() {
    const isInBackground = this.deps.adapters.appState.getStatus() === 'background';
    return isInBackground ? undefined : selectCurrentAccount(this.deps.deviceStore.getState());
  }

  private isUsable(accountId: string) {
    return this.deps.savedAccounts.find(accountId)?.isExpired === false;
  }

  private isIdle = ({ lastUsedAt }: Account) =>
    this.deps.adapters.clock.getWallTime() - Date.parse(lastUsedAt) > SESSION_IDLE_TIMEOUT_MS;

  private getTimestamp() {
    return new Date(this.deps.adapters.clock.getWallTime()).toISOString();
  }
}

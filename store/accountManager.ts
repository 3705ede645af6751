import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/lib/adapters';
import {
  type AccountClient,
  createAccountClient,
  type SessionEndReason,
} from '@/lib/api/accountClient';
import { showErrorToast } from '@/lib/toast';
import { api } from '@/services/api';
import type { AuthApi, Session } from '@/services/authApi';
import { profileApi } from '@/services/profileApi';

import {
  type Account,
  type AuthMethod,
  selectAccounts,
  selectCurrentAccount,
  setAccounts,
  setCurrentAccountId,
  setLoadStatus,
} from './accountsSlice';
import { createAccountStore } from './accountStore';
import type { DeviceStore } from './deviceStore';

const ACCOUNTS_KEY = 'accounts';

/** What one saved account owns while the app runs. */
export type AccountResources = ReturnType<typeof createAccountStore> & { client: AccountClient };

/** `added` is also reported when a saved account signs in again. */
export interface AccountEvent {
  type: 'added' | 'expired' | 'removed';
  accountId: string;
}

const getRefreshTokenKey = (accountId: string) => `refreshToken.${accountId}`;

/** Saves, opens and removes the device's accounts. */
export class AccountManager {
  private readonly resourcesById = new Map<string, AccountResources>();
  private readonly listeners = new Set<(event: AccountEvent) => void>();

  constructor(
    private readonly adapters: Adapters,
    private readonly deviceStore: DeviceStore,
    private readonly authApi: AuthApi,
    private readonly createHttp: () => AxiosInstance,
  ) {}

  /** Reads the keychain and opens the account that was used last. */
  async loadAccounts() {
    try {
      const accounts: Account[] = JSON.parse(
        (await this.adapters.secureStorage.getItem(ACCOUNTS_KEY)) ?? '[]',
      );
      this.deviceStore.dispatch(setAccounts(accounts));
      const [latest] = [...accounts].sort((a, b) => b.lastUsedAt.localeCompare(a.lastUsedAt));
      if (latest && !latest.isExpired) await this.switchAccount(latest.id);
      this.deviceStore.dispatch(setLoadStatus('loaded'));
    } catch {
      this.deviceStore.dispatch(setLoadStatus('failed'));
    }
  }

  subscribe(listener: (event: AccountEvent) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private emit(event: AccountEvent) {
    this.listeners.forEach((listener) => listener(event));
  }

  getResources(accountId: string): AccountResources {
    const resources = this.resourcesById.get(accountId) ?? this.createResources(accountId);
    this.resourcesById.set(accountId, resources);
    return resources;
  }

  async addAccount(session: Session, authMethod: AuthMethod) {
    const id = `${session.workspace.id}_${session.user.id}`;
    await this.storeSession(id, session);
    this.getResources(id).client.setAccessToken(session.accessToken);
    const account: Account = {
      id,
      workspaceId: session.workspace.id,
      workspaceName: session.workspace.name,
      email: session.user.email,
      displayName: session.user.name,
      authMethod,
      refreshTokenRef: getRefreshTokenKey(id),
      lastUsedAt: new Date().toISOString(),
      isExpired: false,
    };
    await this.saveAccounts([...this.getOtherAccounts(id), account]);
    this.emit({ type: 'added', accountId: id });
    await this.switchAccount(id);
  }

  async switchAccount(accountId: string) {
    await this.getResources(accountId).restored;
    this.deviceStore.dispatch(setCurrentAccountId(accountId));
    await this.updateAccount(accountId, { lastUsedAt: new Date().toISOString() });
  }

  async signOut(accountId: string) {
    const refreshToken = await this.adapters.secureStorage.getItem(getRefreshTokenKey(accountId));
    await this.removeAccount(accountId);
    // The device has forgotten the token, so an unreachable server does not undo the sign-out.
    if (refreshToken) await this.authApi.signOut({ refreshToken }).catch(() => undefined);
  }

  private createResources(accountId: string): AccountResources {
    const client = createAccountClient({
      http: this.createHttp(),
      requestAccessToken: () => this.refreshSession(accountId),
      onSessionEnd: (reason) => void this.endSession(accountId, reason),
    });
    return { client, ...createAccountStore(accountId, client, this.adapters.privateFiles) };
  }

  private async refreshSession(accountId: string) {
    const refreshToken = await this.adapters.secureStorage.getItem(getRefreshTokenKey(accountId));
    const session = await this.authApi.refreshSession({
      refreshToken: refreshToken ?? '',
      isBackground: this.adapters.appState.getStatus() === 'background',
    });
    if (this.resourcesById.has(accountId)) await this.storeSession(accountId, session);
    return session.accessToken;
  }

  private async storeSession(accountId: string, session: Session) {
    const { refreshToken, user, workspace, permissions } = session;
    await this.adapters.secureStorage.setItem(getRefreshTokenKey(accountId), refreshToken);
    const { store, restored } = this.getResources(accountId);
    await restored;
    const profile = { user, workspace, permissions };
    store.dispatch(
      profileApi.util.upsertQueryEntries([
        { endpointName: 'getProfile', arg: undefined, value: profile },
      ]),
    );
  }

  private async endSession(accountId: string, reason: SessionEndReason) {
    if (reason === 'account_deactivated') {
      showErrorToast('Your account was deactivated, so it was removed from this phone.');
      await this.removeAccount(accountId);
      return;
    }
    showErrorToast('Your session has ended. Sign in again to continue.');
    this.leaveAccount(accountId);
    this.getResources(accountId).store.dispatch(api.util.resetApiState());
    await this.updateAccount(accountId, { isExpired: true });
    this.emit({ type: 'expired', accountId });
  }

  private async removeAccount(accountId: string) {
    const { persistor, restored } = this.getResources(accountId);
    this.resourcesById.delete(accountId);
    this.leaveAccount(accountId);
    await this.saveAccounts(this.getOtherAccounts(accountId));
    await this.adapters.secureStorage.removeItem(getRefreshTokenKey(accountId));
    this.emit({ type: 'removed', accountId });
    await restored;
    persistor.pause();
    await persistor.flush();
    await persistor.purge();
  }

  private leaveAccount(accountId: string) {
    if (selectCurrentAccount(this.deviceStore.getState())?.id === accountId) {
      this.deviceStore.dispatch(setCurrentAccountId(null));
    }
  }

  private getOtherAccounts(accountId: string) {
    return selectAccounts(this.deviceStore.getState()).filter(({ id }) => id !== accountId);
  }

  private updateAccount(accountId: string, changes: Partial<Account>) {
    return this.saveAccounts(
      selectAccounts(this.deviceStore.getState()).map((account) =>
        account.id === accountId ? { ...account, ...changes } : account,
      ),
    );
  }

  private saveAccounts(accounts: Account[]) {
    this.deviceStore.dispatch(setAccounts(accounts));
    return this.adapters.secureStorage.setItem(ACCOUNTS_KEY, JSON.stringify(accounts));
  }
}

import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/lib/adapters';
import type { Reachability } from '@/lib/api/reachability';
import type { AuthApi } from '@/services/authApi';

import { AccountManager } from './accountManager';
import { setLoadStatus } from './accountsSlice';
import { AppLock } from './appLock';
import { createDeviceStore } from './deviceStore';
import { createKeychain } from './keychain';
import { startPersistence } from './persistence';
import { SavedAccounts } from './savedAccounts';
import { createTokenRevoker } from './tokenRevoker';

/** A private file, which an uninstall deletes. The keychain of iOS outlives an uninstall. */
const INSTALLATION_MARKER_KEY = 'installation';

/** Builds the device's accounts, lock and settings, and starts to load them. */
export function createDeviceServices(
  adapters: Adapters,
  authApi: AuthApi,
  reachability: Reachability,
  createHttp: () => AxiosInstance,
) {
  const deviceStore = createDeviceStore();
  const settingsRestored = startPersistence(deviceStore).restored;
  const keychain = createKeychain(adapters.secureStorage);
  const tokenRevoker = createTokenRevoker(keychain, authApi);
  const savedAccounts = new SavedAccounts(keychain, deviceStore, tokenRevoker);
  const appLock = new AppLock(adapters, deviceStore, keychain);
  const accountManager = new AccountManager({
    adapters,
    authApi,
    createHttp,
    deviceStore,
    keychain,
    savedAccounts,
  });

  /** Signs out every account, and only then turns the lock off. */
  async function resetDevice() {
    await accountManager.signOutAll();
    await appLock.reset();
  }

  async function resetIfNewInstallation() {
    if (await adapters.privateFiles.getItem(INSTALLATION_MARKER_KEY)) return;
    await resetDevice();
    await adapters.privateFiles.setItem(INSTALLATION_MARKER_KEY, 'true');
  }

  /** Never rejects. After a failure the app shows no account, because the lock may be on. */
  async function loadDevice() {
    try {
      await savedAccounts.load();
      await resetIfNewInstallation();
      await appLock.load();
      await Promise.all([accountManager.openLastUsedAccount(), settingsRestored]);
      deviceStore.dispatch(setLoadStatus('loaded'));
      void tokenRevoker.retryRevocations();
    } catch {
      deviceStore.dispatch(setLoadStatus('failed'));
    }
  }

  accountManager.subscribe(({ type, accountId }) => {
    if (type !== 'added') adapters.files.deleteDownloads(accountId);
  });
  adapters.appState.subscribe((status) => {
    if (status !== 'active') return;
    const { loadStatus } = deviceStore.getState().accounts;
    // A background launch before the phone's first unlock cannot read the keychain.
    if (loadStatus === 'failed') void loadDevice();
    if (loadStatus === 'loaded') void accountManager.handleForeground();
  });
  reachability.subscribe((isOffline) => {
    if (!isOffline) void tokenRevoker.retryRevocations();
  });

  /** Resolves when the accounts, lock and settings have been read, or have failed to be. */
  const loaded = loadDevice();
  return { accountManager, appLock, deviceStore, loadDevice, loaded, resetDevice };
}

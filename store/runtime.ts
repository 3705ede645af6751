import type { Adapters } from '@/lib/adapters';
import { createHttpClient } from '@/lib/api/http';
import { Reachability } from '@/lib/api/reachability';
import { createAuthApi } from '@/services/authApi';

import { AccountManager } from './accountManager';
import { createDeviceStore } from './deviceStore';
import { startPersistence } from './persistence';

/** Builds what lives outside React, so that background work can use it with no screen mounted. */
export function createRuntime(apiUrl: string, adapters: Adapters) {
  const reachability = new Reachability(apiUrl);
  const createHttp = () => reachability.observe(createHttpClient(apiUrl));
  const deviceStore = createDeviceStore();
  const authApi = createAuthApi(createHttp());
  const accountManager = new AccountManager(adapters, deviceStore, authApi, createHttp);

  adapters.connectivity.subscribe(reachability.probe);
  const settingsRestored = startPersistence(deviceStore).restored;
  /** Resolves when the accounts and settings have been read, or have failed to be. */
  const loaded = Promise.all([accountManager.loadAccounts(), settingsRestored]);
  return { accountManager, adapters, apiUrl, authApi, deviceStore, loaded, reachability };
}

export type Runtime = ReturnType<typeof createRuntime>;

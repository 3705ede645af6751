import type { Adapters } from '@/lib/adapters';
import { createHttpClient } from '@/lib/api/http';
import { Reachability } from '@/lib/api/reachability';
import { createAuthApi } from '@/services/authApi';

import { AccountSockets } from './accountSockets';
import { createDeviceServices } from './deviceServices';

/** Builds what lives outside React, so that background work can use it with no screen mounted. */
export function createRuntime(apiUrl: string, adapters: Adapters) {
  const reachability = new Reachability(apiUrl);
  const createHttp = () => reachability.observe(createHttpClient(apiUrl));
  const authApi = createAuthApi(createHttp());
  const deviceServices = createDeviceServices(adapters, authApi, reachability, createHttp);
  const { accountManager, deviceStore } = deviceServices;
  const { appState } = adapters;
  const sockets = new AccountSockets({
    accountManager,
    apiUrl,
    appState,
    deviceStore,
    reachability,
  });

  adapters.connectivity.subscribe(reachability.probe);
  return { ...deviceServices, adapters, apiUrl, authApi, reachability, sockets };
}

export type Runtime = ReturnType<typeof createRuntime>;

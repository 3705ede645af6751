import type { Adapters } from '@/lib/adapters';
import { createHttpClient } from '@/lib/api/http';
import { Reachability } from '@/lib/api/reachability';
import { createAuthApi } from '@/services/authApi';

import { AccountSockets } from './accountSockets';
import { startAlerts } from './alerts';
import { DeepLinkQueue } from './deepLinkQueue';
import { createDeviceServices } from './deviceServices';

/** Builds what lives outside React, so that background work can use it with no screen mounted. */
export function createRuntime(apiUrl: string, adapters: Adapters) {
  const reachability = new Reachability(apiUrl);
  const createHttp = () => reachability.observe(createHttpClient(apiUrl));
  const authApi = createAuthApi(createHttp());
  const deviceServices = createDeviceServices(adapters, authApi, reachability, createHttp);
  const { accountManager, deviceStore, loaded } = deviceServices;
  const { appState } = adapters;
  const sockets = new AccountSockets({
    accountManager,
    apiUrl,
    appState,
    deviceStore,
    reachability,
  });
  const pushGateway = adapters.createPushGateway({
    getHttp: (accountId) => accountManager.getResources(accountId).client.http,
    getSocket: (accountId) => sockets.get(accountId),
    loaded,
  });
  const deepLinks = new DeepLinkQueue(deviceStore, accountManager);

  startAlerts({ accountManager, adapters, deviceStore, pushGateway, sockets });
  adapters.connectivity.subscribe(reachability.probe);
  return { ...deviceServices, adapters, apiUrl, authApi, deepLinks, reachability, sockets };
}

export type Runtime = ReturnType<typeof createRuntime>;

import type { AppStateAdapter } from '@/lib/adapters/appState';
import { AccountSocket } from '@/lib/api/accountSocket';
import type { Reachability } from '@/lib/api/reachability';
import { getId } from '@/lib/records';

import type { AccountManager } from './accountManager';
import { selectUsableAccounts } from './accountsSlice';
import type { DeviceStore } from './deviceStore';

interface Dependencies {
  accountManager: AccountManager;
  apiUrl: string;
  appState: AppStateAdapter;
  deviceStore: DeviceStore;
  reachability: Reachability;
}

/** Keeps a socket open for each usable account while the server is reachable. */
export class AccountSockets {
  private readonly socketsByAccountId = new Map<string, AccountSocket>();
  private isStopped = false;

  constructor(private readonly deps: Dependencies) {
    deps.deviceStore.subscribe(this.synchronize);
    deps.reachability.subscribe(this.synchronize);
    deps.accountManager.subscribe(({ accountId }) => {
      // The socket belongs to the sign-in that has just ended or been replaced.
      this.get(accountId).close();
      this.synchronize();
    });
    deps.appState.subscribe((status) => {
      if (status === 'active') this.socketsByAccountId.forEach((socket) => socket.retryNow());
    });
  }

  /** Returns the same object for as long as the app runs. */
  get(accountId: string): AccountSocket {
    const { accountManager, apiUrl, reachability } = this.deps;
    const socket =
      this.socketsByAccountId.get(accountId) ??
      new AccountSocket({
        apiUrl,
        getClient: () => accountManager.getResources(accountId).client,
        onConnectionLost: reachability.probe,
      });
    this.socketsByAccountId.set(accountId, socket);
    return socket;
  }

  stop() {
    this.isStopped = true;
    this.synchronize();
  }

  private synchronize = () => {
    const { deviceStore, reachability } = this.deps;
    const canConnect = !this.isStopped && !reachability.isOffline();
    const openIds = canConnect ? selectUsableAccounts(deviceStore.getState()).map(getId) : [];
    this.socketsByAccountId.forEach((socket, accountId) => {
      if (!openIds.includes(accountId)) socket.close();
    });
    openIds.forEach((accountId) => this.get(accountId).open());
  };
}

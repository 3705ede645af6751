import type { Adapters } from '@/lib/adapters';
import type { PushGateway, PushMessage } from '@/lib/adapters/pushGateway';
import type { NotificationSelection } from '@/lib/api/socketEvents';
import { getId } from '@/lib/records';

import type { AccountManager } from './accountManager';
import type { AccountSockets } from './accountSockets';
import { selectUsableAccounts } from './accountsSlice';
import type { DeviceStore } from './deviceStore';
import { selectNotifPrefs } from './settingsSlice';

/** Notifications of one account that follow each other within this time share one alert. */
const BURST_GAP_MS = 5000;

interface Dependencies {
  accountManager: AccountManager;
  adapters: Adapters;
  deviceStore: DeviceStore;
  pushGateway: PushGateway;
  sockets: AccountSockets;
}

/** Registers the usable accounts for push, and turns their messages into alerts. */
export function startAlerts(deps: Dependencies) {
  const { accountManager, deviceStore, pushGateway, sockets } = deps;
  const { clock, crashReporter, notificationDisplay } = deps.adapters;
  const lastMessageTimes = new Map<string, number>();
  const unsubscribersByAccountId = new Map<string, (() => void)[]>();

  // The first message of a burst alerts at once, because a suspended app runs no timer.
  async function showAlert({ accountId, notificationId, type }: PushMessage) {
    if (!selectNotifPrefs(deviceStore.getState())[type]) return;
    const now = clock.getWallTime();
    const gapMs = Math.abs(now - (lastMessageTimes.get(accountId) ?? -Infinity));
    lastMessageTimes.set(accountId, now);
    if (gapMs < BURST_GAP_MS) return;
    await notificationDisplay.show({ accountId, notificationId }).catch(crashReporter.reportError);
  }

  /** An alert does not know its time, so anything but a list of ids dismisses all of them. */
  function dismissAlerts(accountId: string, selection?: NotificationSelection) {
    const ids = selection && 'ids' in selection ? selection.ids : undefined;
    lastMessageTimes.delete(accountId);
    notificationDisplay
      .dismiss(
        (alert) => alert.accountId === accountId && (ids?.includes(alert.notificationId) ?? true),
      )
      .catch(crashReporter.reportError);
  }

  function registerAccount(accountId: string) {
    const socket = sockets.get(accountId);
    unsubscribersByAccountId.set(accountId, [
      socket.on('notification:read', (selection) => dismissAlerts(accountId, selection)),
      socket.on('notification:cleared', (selection) => dismissAlerts(accountId, selection)),
    ]);
    pushGateway.register(accountId).catch(crashReporter.reportError);
  }

  function unregisterAccount(accountId: string) {
    unsubscribersByAccountId.get(accountId)?.forEach((unsubscribe) => unsubscribe());
    unsubscribersByAccountId.delete(accountId);
    dismissAlerts(accountId);
    pushGateway.unregister(accountId).catch(crashReporter.reportError);
  }

  pushGateway.onReceive(showAlert);
  deviceStore.subscribe(() => {
    const state = deviceStore.getState();
    // The preferences are known only after the load.
    if (state.accounts.loadStatus !== 'loaded') return;
    const usableIds = selectUsableAccounts(state).map(getId);
    usableIds.filter((id) => !unsubscribersByAccountId.has(id)).forEach(registerAccount);
  });
  accountManager.subscribe(({ type, accountId }) => {
    if (type === 'added') notificationDisplay.requestPermission().catch(crashReporter.reportError);
    else unregisterAccount(accountId);
  });
}

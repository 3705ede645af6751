import type { DeepLink, LinkTarget } from '@/lib/deepLinks';
import { showErrorToast } from '@/lib/toast';

import type { AccountManager } from './accountManager';
import { type Account, selectCurrentAccount, selectUsableAccounts } from './accountsSlice';
import type { DeviceState, DeviceStore } from './deviceStore';
import { selectIsCovered } from './lockSlice';

/** Prefers the current account, when several saved accounts are in the link's workspace. */
function findAccount(state: DeviceState, { accountId, workspaceId }: DeepLink) {
  const isMatch = (account: Account | undefined) =>
    !!account &&
    (accountId ?? account.id) === account.id &&
    (workspaceId ?? account.workspaceId) === account.workspaceId;
  return [selectCurrentAccount(state), ...selectUsableAccounts(state)].find(isMatch);
}

/** Holds the latest link until the app is loaded and unlocked and the link's account is open. */
export class DeepLinkQueue {
  private pendingLink?: DeepLink;
  private resolvedLink?: { accountId: string; target: LinkTarget };
  private readonly listenersByAccountId = new Map<string, (target: LinkTarget) => void>();

  constructor(
    private readonly deviceStore: DeviceStore,
    private readonly accountManager: AccountManager,
  ) {
    deviceStore.subscribe(this.resolvePendingLink);
  }

  open(link: DeepLink) {
    this.pendingLink = link;
    this.resolvePendingLink();
  }

  /** For the navigator of `accountId`. It receives each target once, also a pending one. */
  subscribe(accountId: string, listener: (target: LinkTarget) => void) {
    this.listenersByAccountId.set(accountId, listener);
    this.deliverTarget();
    return () => void this.listenersByAccountId.delete(accountId);
  }

  private resolvePendingLink = () => {
    const link = this.pendingLink;
    const state = this.deviceStore.getState();
    if (!link || state.accounts.loadStatus !== 'loaded' || selectIsCovered(state)) return;
    const currentAccount = selectCurrentAccount(state);
    // A link that names no account waits for the sign-in.
    if (!currentAccount && !link.accountId && !link.workspaceId) return;

    this.pendingLink = undefined;
    const account = findAccount(state, link);
    if (account) {
      void this.openInAccount(account.id, link.target);
    } else if (currentAccount) {
      void this.openInAccount(currentAccount.id, { type: 'unavailable', reason: 'account' });
    } else {
      showErrorToast('Not available. Sign in to the account that this belongs to.');
    }
  };

  private async openInAccount(accountId: string, target: LinkTarget) {
    await this.accountManager.switchAccount(accountId);
    this.resolvedLink = { accountId, target };
    this.deliverTarget();
  }

  private deliverTarget() {
    const link = this.resolvedLink;
    const listener = link && this.listenersByAccountId.get(link.accountId);
    if (!link || !listener) return;
    this.resolvedLink = undefined;
    listener(link.target);
  }
}

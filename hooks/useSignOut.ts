import { showErrorToast } from '@/lib/toast';

import { useRuntime } from './useRuntime';

export const SIGN_OUT_FAILED_MESSAGE = 'Couldn’t sign out. Try again.';

export function useSignOut() {
  const { accountManager } = useRuntime();
  return (accountId: string) =>
    accountManager.signOut(accountId).catch(() => showErrorToast(SIGN_OUT_FAILED_MESSAGE));
}

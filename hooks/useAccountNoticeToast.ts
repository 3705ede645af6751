import { useEffect } from 'react';

import { formatAccountNotices } from '@/lib/accountNotices';
import { showErrorToast } from '@/lib/toast';
import { selectNotices } from '@/store/accountsSlice';

import { useRuntime } from './useRuntime';
import { useDeviceSelector } from './useStores';

/** Reports the end of another account's session, once the user can see the screen. */
export function useAccountNoticeToast() {
  const { accountManager } = useRuntime();
  const notices = useDeviceSelector(selectNotices);
  const areTabsVisible = useDeviceSelector(
    ({ accounts, lock }) => !!accounts.currentAccountId && lock.isAppActive && !lock.isLocked,
  );

  useEffect(() => {
    if (notices.length === 0 || !areTabsVisible) return;
    showErrorToast(formatAccountNotices(notices));
    void accountManager.clearNotices();
  }, [accountManager, areTabsVisible, notices]);
}

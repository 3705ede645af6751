import { useEffect } from 'react';
import { Provider } from 'react-redux';

import { Pill } from '@/components/common/Pill';
import { useRuntime } from '@/hooks/useRuntime';
import { createBatcher } from '@/lib/batcher';
import { formatBadgeCount } from '@/lib/format/text';
import { useGetNotificationSummaryQuery } from '@/services/notificationsApi';

const COUNT_EVENTS = ['notification:new', 'notification:read', 'notification:cleared'] as const;

/** The unread notifications of a saved account, read through that account's own store. */
export function AccountUnreadCount({ accountId }: { accountId: string }) {
  const { accountManager } = useRuntime();
  return (
    <Provider store={accountManager.getResources(accountId).store}>
      <UnreadPill accountId={accountId} />
    </Provider>
  );
}

function UnreadPill({ accountId }: { accountId: string }) {
  const { sockets } = useRuntime();
  const { currentData, refetch } = useGetNotificationSummaryQuery();

  useEffect(() => {
    const changes = createBatcher(() => void refetch());
    const unsubscribers = COUNT_EVENTS.map((name) =>
      sockets.get(accountId).on(name, () => changes.add([name])),
    );
    return () => [...unsubscribers, changes.cancel].forEach((unsubscribe) => unsubscribe());
  }, [accountId, refetch, sockets]);

  const count = currentData?.unreadCount;
  if (!count) return null;
  return <Pill label={`${formatBadgeCount(count)} unread`} tone="orange" />;
}

import { useCallback, useMemo, useState } from 'react';

import { getErrorMessage } from '@/lib/api/errors';
import type { NotificationSelection } from '@/lib/api/socketEvents';
import { showErrorToast } from '@/lib/toast';
import {
  isSelected,
  type NotificationScope,
  useClearNotificationsMutation,
  useGetNotificationSummaryQuery,
  useListNotificationsInfiniteQuery,
} from '@/services/notificationsApi';

export function useUnreadNotificationCount(): number {
  return useGetNotificationSummaryQuery().currentData?.unreadCount ?? 0;
}

/** The list without what is cleared. `clear` hides rows at once, and restores them on failure. */
export function useNotifications() {
  const query = useListNotificationsInfiniteQuery();
  const [sendClear, { isLoading: isClearing }] = useClearNotificationsMutation();
  // Kept outside the cache, where a refetch that is already running would bring the rows back.
  const [hiddenSelections, setHiddenSelections] = useState<NotificationSelection[]>([]);

  const currentData = useMemo(() => {
    const pages = query.currentData?.pages.map((page) => ({
      ...page,
      items: page.items.filter(
        (item) =>
          !item.cleared && !hiddenSelections.some((selection) => isSelected(item, selection)),
      ),
    }));
    return pages && { pages };
  }, [hiddenSelections, query.currentData]);

  const clear = useCallback(
    async (scope: NotificationScope) => {
      const selection = 'id' in scope ? { ids: [scope.id] } : scope;
      setHiddenSelections((selections) => [...selections, selection]);
      const { error } = await sendClear(scope);
      if (!error) return;
      setHiddenSelections((selections) => selections.filter((other) => other !== selection));
      showErrorToast(`Couldn’t clear. ${getErrorMessage(error)}`);
    },
    [sendClear],
  );

  const newestCreatedAt = currentData?.pages.find(({ items }) => items[0])?.items[0]?.createdAt;
  // The later pages of a list that is being cleared would all be hidden too.
  const hasNextPage = query.hasNextPage && !(isClearing && !newestCreatedAt);
  return { query: { ...query, currentData, hasNextPage }, newestCreatedAt, clear };
}

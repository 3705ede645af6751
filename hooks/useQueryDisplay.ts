import { useEffect, useRef, useState } from 'react';

import { isNotAvailableError, toApiError } from '@/lib/api/errors';
import { showErrorToast } from '@/lib/toast';

/** The part of an RTK Query hook's result that decides what a screen shows. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/**
 * Cached data shows at once. A failed refresh keeps it and adds a toast, unless the server said
 * that the user may no longer see it.
 */
export function useQueryDisplay<Data>({ currentData, error, isFetching }: QueryState<Data>) {
  const data = isNotAvailableError(error) ? undefined : currentData;
  const settledError = isFetching ? undefined : error;
  const refreshError = data === undefined ? undefined : settledError;

  const reportedError = useRef(error);
  useEffect(() => {
    if (!refreshError || refreshError === reportedError.current) return;
    reportedError.current = refreshError;
    if (toApiError(refreshError).code === 'offline') return;
    showErrorToast('Couldn’t refresh. Showing what was saved.');
  }, [refreshError]);

  return { data, error: data === undefined ? settledError : undefined };
}

/** Shows the spinner for a pull only, and not for a refetch in the background. */
export function usePullToRefresh(refetch: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}

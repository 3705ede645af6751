import { useEffect, useRef } from 'react';

import type { Page } from '@/services/types';

import type { QueryState } from './useQueryDisplay';

/** The result of an RTK Query infinite query hook. */
export interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): unknown;
}

/**
 * Returns a list's `onEndReached`. A list reports its end once, and RTK Query ignores a page
 * request during a refetch, so a request made then waits for the refetch to end.
 */
export function useNextPage(query: PagedQueryState<unknown>) {
  const { error, fetchNextPage, hasNextPage, isFetching } = query;
  const isDeferred = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferred.current) return;
    isDeferred.current = false;
    if (hasNextPage && !error) fetchNextPage();
  }, [error, fetchNextPage, hasNextPage, isFetching]);

  return function requestNextPage() {
    if (!hasNextPage) return;
    if (isFetching) isDeferred.current = true;
    else fetchNextPage();
  };
}

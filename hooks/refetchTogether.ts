import type { PagedQueryState } from './useNextPage';

/** Makes a pull or a retry of `listQuery` also refetch the figures shown above the list. */
export function refetchTogether<Query extends PagedQueryState<unknown>>(
  listQuery: Query,
  figuresQuery: { refetch(): unknown },
) {
  const refetch: PagedQueryState<unknown>['refetch'] = (options) =>
    Promise.all([listQuery.refetch(options), figuresQuery.refetch()]);
  return { ...listQuery, refetch };
}

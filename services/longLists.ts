/** Limits the automatic refetch of a long list to three requests, whatever its length. */

import type { BaseQueryApi, InfiniteData } from '@reduxjs/toolkit/query';

import { findRecordIdName } from './queryArguments';
import type { Page } from './types';

/** A user who has loaded many pages is reading near the end of them. */
const REFETCHED_LAST_PAGE_COUNT = 2;
const AUTOMATIC_START_REASONS = ['invalidation', 'focus', 'reconnect'];

type Row = { id: string } | { dealId: string };
type ListData = InfiniteData<Page<Row>, string | null>;
type StateWithQueries = {
  api: { queries: Partial<Record<string, { data?: Partial<ListData>; originalArgs?: object }>> };
};

const getRowId = (row: Row) => ('id' in row ? row.id : row.dealId);

export function isLongList(data: { pages?: unknown[] } | undefined): boolean {
  return (data?.pages?.length ?? 0) > 1 + REFETCHED_LAST_PAGE_COUNT;
}

/** The list of one record, such as a ledger, is short enough to be refetched whole. */
function findRefetchedLongList({ getState, queryCacheKey, startReason }: BaseQueryApi) {
  if (!queryCacheKey || !AUTOMATIC_START_REASONS.includes(startReason ?? '')) return undefined;
  const { data, originalArgs } = (getState() as StateWithQueries).api.queries[queryCacheKey] ?? {};
  return isLongList(data) && !findRecordIdName(originalArgs) ? (data as ListData) : undefined;
}

/** Keeps the rows that new ones pushed off the first page, so that the cached second one follows. */
function extendFirstPage(page: Page<Row>, cachedPage: Page<Row>): Page<Row> {
  if (page.nextCursor === null) return page;
  const rowIds = new Set(page.items.map(getRowId));
  const displacedRows = cachedPage.items.filter((row) => !rowIds.has(getRowId(row)));
  return { items: [...page.items, ...displacedRows], nextCursor: cachedPage.nextCursor };
}

/**
 * Returns the result of `fetchData`, except in the automatic refetch of a long list, whose middle
 * pages come from the cache. New and updated rows arrive on the first page, and PagedList reloads
 * the list when the user returns to its top.
 */
export async function reuseMiddlePages(
  queryApi: BaseQueryApi,
  cursor: string | null,
  fetchData: () => Promise<unknown>,
): Promise<unknown> {
  const list = findRefetchedLongList(queryApi);
  const pageIndex = list?.pageParams.indexOf(cursor) ?? -1;
  const cachedPage = list?.pages.slice(0, -REFETCHED_LAST_PAGE_COUNT)[pageIndex];
  if (!cachedPage) return fetchData();
  return pageIndex === 0
    ? extendFirstPage((await fetchData()) as Page<Row>, cachedPage)
    : cachedPage;
}

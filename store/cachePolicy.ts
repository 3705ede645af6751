/** Decides which query results stay on the device for offline use. */

import { type InfiniteData, QueryStatus } from '@reduxjs/toolkit/query';

import {
  MAX_CACHE_BYTES,
  MAX_CACHED_FILTER_COUNT,
  MAX_CACHED_RECORD_COUNT,
} from '@/constants/limits';
import { isNotAvailableError } from '@/lib/api/errors';
import type { api } from '@/services/api';
import {
  findRecordIdName,
  type QueryArguments,
  type RecordIdName,
} from '@/services/queryArguments';

export type QueryEntries = ReturnType<typeof api.reducer>['queries'];
type QueryEntry = NonNullable<QueryEntries[string]>;

const getArguments = (entry: QueryEntry) => (entry.originalArgs ?? {}) as QueryArguments;

function isCacheable(entry: QueryEntry | undefined): entry is QueryEntry {
  return (
    entry?.data !== undefined && !getArguments(entry).search && !isNotAvailableError(entry.error)
  );
}

/** Lists come first, then the entries of the latest records of each type. Newest first in both. */
function selectRetainedEntries(queries: QueryEntries): [string, QueryEntry][] {
  const candidates = Object.entries(queries)
    .filter((pair): pair is [string, QueryEntry] => isCacheable(pair[1]))
    .sort(([, a], [, b]) => (b.startedTimeStamp ?? 0) - (a.startedTimeStamp ?? 0));
  const recordIds: Partial<Record<RecordIdName, Set<unknown>>> = {};
  const listEntries: [string, QueryEntry][] = [];
  const recordEntries: [string, QueryEntry][] = [];
  let filterCount = 0;
  for (const [cacheKey, entry] of candidates) {
    const queryArguments = getArguments(entry);
    const idName = findRecordIdName(queryArguments);
    if (!idName) {
      const isFiltered =
        entry.endpointName === 'listDeals' && Object.values(queryArguments).some(Boolean);
      if (isFiltered) filterCount += 1;
      if (!isFiltered || filterCount <= MAX_CACHED_FILTER_COUNT)
        listEntries.push([cacheKey, entry]);
      continue;
    }
    const ids = (recordIds[idName] ??= new Set());
    if (ids.size < MAX_CACHED_RECORD_COUNT) ids.add(queryArguments[idName]);
    if (ids.has(queryArguments[idName])) recordEntries.push([cacheKey, entry]);
  }
  return [...listEntries, ...recordEntries];
}

export function isRetained(queries: QueryEntries, cacheKey: string): boolean {
  return selectRetainedEntries(queries).some(([retainedKey]) => retainedKey === cacheKey);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown) {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function selectStoredEntries(queries: QueryEntries): QueryEntries {
  const storedEntries: QueryEntries = {};
  let remainingBytes = MAX_CACHE_BYTES;
  for (const [cacheKey, entry] of selectRetainedEntries(queries)) {
    // RTK Query restores only settled entries, and this one may be in the middle of a refetch.
    const storedEntry = {
      ...entry,
      status: QueryStatus.fulfilled,
      error: undefined,
      data: keepFirstPage(entry.data),
    } as QueryEntry;
    // redux-persist serializes each value twice.
    const storedText = JSON.stringify(JSON.stringify({ [cacheKey]: storedEntry }));
    const byteCount = new TextEncoder().encode(storedText).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    storedEntries[cacheKey] = storedEntry;
  }
  return storedEntries;
}

import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { REHYDRATE } from 'redux-persist';

import type { AccountClient } from '@/lib/api/accountClient';
import { type ApiError, toApiError } from '@/lib/api/errors';

import { reuseMiddlePages } from './longLists';

export const CACHE_KEY_PREFIX = 'cache.';

export const TAG_TYPES = [
  'AiThread',
  'Broker',
  'Deal',
  'FundedDeal',
  'Notification',
  'Profile',
  'Thread',
  'User',
] as const;

/** Sends with the client of the store that dispatched the request. */
const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  config,
  queryApi,
) => {
  const { extra, signal } = queryApi;
  const fetchData = async () =>
    (await (extra as AccountClient).http.request({ ...config, signal })).data;
  try {
    return { data: await reuseMiddlePages(queryApi, config.params?.cursor ?? null, fetchData) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

function isCacheRehydration(
  action: UnknownAction,
): action is UnknownAction & { payload?: { queries?: Record<string, never> } } {
  return action.type === REHYDRATE && String(action.key).startsWith(CACHE_KEY_PREFIX);
}

/**
 * Each resource's file injects its endpoints.
 *
 * A query takes one object. Name its ids and search text as in queryArguments.ts:
 * store/cachePolicy.ts decides from those what stays on the device.
 *
 * A query about one record provides `{type, id}`. A list provides `{type, id: LIST_ID}`.
 */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: TAG_TYPES,
  // The default, `delayed`, waits for every request of the store, a 50 MB upload included. With
  // this one, a query that is invalidated during its own request is refetched when that settles.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    isCacheRehydration(action)
      ? ({
          queries: action.payload?.queries ?? {},
          mutations: {},
          provided: { tags: {}, keys: {} },
        } as never)
      : undefined,
  endpoints: () => ({}),
});

export const LIST_ID = 'LIST';

/** The `infiniteQueryOptions` of every `{items, nextCursor}` collection. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

import { api, CURSOR_PAGING, LIST_ID } from './api';
import type { ListParams, Page, Schemas } from './types';

export type Deal = Schemas['DealRead'];
export type DealStatus = Schemas['DealStatus'];
export type StatusChange = Schemas['StatusChangeRead'];

export interface DealArguments {
  dealId: string;
}

/** The `providesTags` of a deal and of each of its sections. */
export function provideDealTags(_result: unknown, _error: unknown, { dealId }: DealArguments) {
  return [{ type: 'Deal' as const, id: dealId }];
}

/**
 * The `invalidatesTags` of a write to a deal, which also moves it in Cases. A failed write
 * invalidates too: it may have been stored before a timeout, or refused because of a change.
 */
export function invalidateDealTags(_result: unknown, _error: unknown, { dealId }: DealArguments) {
  return [dealId, LIST_ID].map((id) => ({ type: 'Deal' as const, id }));
}

export const dealsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDeals: build.infiniteQuery<Page<Deal>, ListParams<'list_deals'>, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/deals',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [{ type: 'Deal', id: LIST_ID }],
    }),
    getDeal: build.query<Deal, DealArguments>({
      query: ({ dealId }) => ({ url: `/deals/${dealId}` }),
      providesTags: provideDealTags,
    }),
    updateDeal: build.mutation<Deal, DealArguments & Schemas['DealUpdate']>({
      query: ({ dealId, ...data }) => ({ url: `/deals/${dealId}`, method: 'PATCH', data }),
      invalidatesTags: invalidateDealTags,
    }),
    changeStatus: build.mutation<StatusChange, DealArguments & Schemas['StatusChangeCreate']>({
      query: ({ dealId, ...data }) => ({
        url: `/deals/${dealId}/status-changes`,
        method: 'POST',
        data,
      }),
      invalidatesTags: invalidateDealTags,
    }),
    getLatestStatusChange: build.query<StatusChange | null, DealArguments>({
      query: ({ dealId }) => ({ url: `/deals/${dealId}/status-changes`, params: { limit: 1 } }),
      transformResponse: (page: Page<StatusChange>) => page.items[0] ?? null,
    }),
  }),
});

export const {
  useChangeStatusMutation,
  useGetDealQuery,
  useLazyGetLatestStatusChangeQuery,
  useListDealsInfiniteQuery,
  useUpdateDealMutation,
} = dealsApi;

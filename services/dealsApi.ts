import { api, CURSOR_PAGING, LIST_ID } from './api';
import type { ListParams, Page, Schemas } from './types';

export type Deal = Schemas['DealRead'];
export type DealStatus = Schemas['DealStatus'];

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
    getDeal: build.query<Deal, { dealId: string }>({
      query: ({ dealId }) => ({ url: `/deals/${dealId}` }),
      providesTags: (_deal, _error, { dealId }) => [{ type: 'Deal', id: dealId }],
    }),
  }),
});

export const { useGetDealQuery, useListDealsInfiniteQuery } = dealsApi;

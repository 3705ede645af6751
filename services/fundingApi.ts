import { api, CURSOR_PAGING, LIST_ID } from './api';
import { type DealArguments, invalidateDealTags } from './dealsApi';
import type { ListParams, Page, Schemas } from './types';

export type FundedDeal = Schemas['FundedDealRead'];
export type FundedDealDetail = Schemas['FundedDealDetail'];
export type FundingFilter = Schemas['FundingFilter'];
export type FundingSummary = Schemas['FundingSummary'];
export type Payment = Schemas['PaymentRead'];
export type PaymentStatus = Schemas['PaymentStatus'];
export type Share = Schemas['ShareRead'];

const LIST_TAG = { type: 'FundedDeal', id: LIST_ID } as const;

function provideFundedDealTags(_result: unknown, _error: unknown, { dealId }: DealArguments) {
  return [{ type: 'FundedDeal', id: dealId } as const];
}

export const fundingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFundedDeals: build.infiniteQuery<
      Page<FundedDeal>,
      ListParams<'list_funded_deals'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/funded-deals',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: [LIST_TAG],
    }),
    getFundingSummary: build.query<FundingSummary, void>({
      query: () => ({ url: '/funded-deals/summary' }),
      providesTags: [LIST_TAG],
    }),
    getFundedDeal: build.query<FundedDealDetail, DealArguments>({
      query: ({ dealId }) => ({ url: `/funded-deals/${dealId}` }),
      providesTags: provideFundedDealTags,
    }),
    listPayments: build.infiniteQuery<
      Schemas['PaymentPage'],
      DealArguments & ListParams<'list_payments'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { dealId, ...params }, pageParam }) => ({
        url: `/funded-deals/${dealId}/payments`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: provideFundedDealTags,
    }),
    getPayment: build.query<Schemas['PaymentDetail'], DealArguments & { paymentId: string }>({
      query: ({ paymentId }) => ({ url: `/payments/${paymentId}` }),
      providesTags: provideFundedDealTags,
    }),
    listSyndications: build.infiniteQuery<Schemas['SyndicationList'], DealArguments, string | null>(
      {
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg }) => ({ url: `/funded-deals/${queryArg.dealId}/syndications` }),
        providesTags: provideFundedDealTags,
      },
    ),
    recordFunding: build.mutation<FundedDealDetail, DealArguments & Schemas['FundingCreate']>({
      query: ({ dealId, ...data }) => ({ url: `/deals/${dealId}/funding`, method: 'POST', data }),
      invalidatesTags: (result, error, funding) => [
        LIST_TAG,
        ...invalidateDealTags(result, error, funding),
      ],
    }),
  }),
});

export const {
  useGetFundedDealQuery,
  useGetFundingSummaryQuery,
  useGetPaymentQuery,
  useListFundedDealsInfiniteQuery,
  useListPaymentsInfiniteQuery,
  useListSyndicationsInfiniteQuery,
  useRecordFundingMutation,
} = fundingApi;

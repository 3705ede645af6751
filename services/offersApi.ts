import { api, CURSOR_PAGING } from './api';
import { type DealArguments, invalidateDealTags, provideDealTags } from './dealsApi';
import type { Page, Schemas } from './types';

export type Offer = Schemas['OfferRead'];
export type OfferPreview = Schemas['OfferPreview'];
export type OfferStatus = Schemas['OfferStatus'];
export type OfferTerms = Required<Schemas['OfferTerms']>;

type OfferChanges = DealArguments & { offerId: string } & Schemas['OfferUpdate'];

const offersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOffers: build.infiniteQuery<Page<Offer>, DealArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/deals/${queryArg.dealId}/offers`,
        params: { cursor: pageParam },
      }),
      providesTags: provideDealTags,
    }),
    // A mutation, so that what is typed in passing stays out of the offline cache.
    previewOffer: build.mutation<OfferPreview, DealArguments & OfferTerms>({
      query: ({ dealId, ...data }) => ({
        url: `/deals/${dealId}/offers/preview`,
        method: 'POST',
        data,
      }),
    }),
    createOffer: build.mutation<Offer, DealArguments & Schemas['OfferCreate']>({
      query: ({ dealId, ...data }) => ({ url: `/deals/${dealId}/offers`, method: 'POST', data }),
      invalidatesTags: invalidateDealTags,
    }),
    updateOffer: build.mutation<Offer, OfferChanges>({
      query: ({ dealId, offerId, ...data }) => ({
        url: `/offers/${offerId}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: invalidateDealTags,
    }),
  }),
});

export const {
  useCreateOfferMutation,
  useListOffersInfiniteQuery,
  usePreviewOfferMutation,
  useUpdateOfferMutation,
} = offersApi;

import { api } from './api';
import { type DealArguments, provideDealTags } from './dealsApi';
import type { Schemas } from './types';

export type Analysis = Schemas['AnalysisRead'];
export type AnalysisMonth = Schemas['MonthRead'];
export type PaymentLoad = Schemas['PaymentLoadRead'];
export type Position = Schemas['PositionRead'];
export type PositionPage = Schemas['PositionPage'];
export type RiskFlag = Schemas['RiskFlagRead'];

const underwritingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAnalysis: build.query<Analysis, DealArguments>({
      query: ({ dealId }) => ({ url: `/deals/${dealId}/analysis` }),
      providesTags: provideDealTags,
    }),
    // The server stores no more positions for a deal than one page holds.
    listPositions: build.query<PositionPage, DealArguments>({
      query: ({ dealId }) => ({ url: `/deals/${dealId}/positions` }),
      providesTags: provideDealTags,
    }),
  }),
});

export const { useGetAnalysisQuery, useListPositionsQuery } = underwritingApi;

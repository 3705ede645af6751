import { useListActivityInfiniteQuery } from '@/services/activityApi';
import { useListDocumentsInfiniteQuery } from '@/services/documentsApi';
import { useListOffersInfiniteQuery } from '@/services/offersApi';
import { useGetAnalysisQuery, useListPositionsQuery } from '@/services/underwritingApi';

/** Loads every section with the deal, so that each opens at once and is there offline. */
export function useDealSections(dealId: string) {
  return {
    analysis: useGetAnalysisQuery({ dealId }),
    positions: useListPositionsQuery({ dealId }),
    documents: useListDocumentsInfiniteQuery({ dealId }),
    offers: useListOffersInfiniteQuery({ dealId }),
    activity: useListActivityInfiniteQuery({ dealId }),
  };
}

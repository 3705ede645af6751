import { useState } from 'react';

import {
  type FundingFilter,
  useGetFundingSummaryQuery,
  useListFundedDealsInfiniteQuery,
} from '@/services/fundingApi';

import { refetchTogether } from './refetchTogether';

export const DEFAULT_FUNDING_FILTER: FundingFilter = 'active';

export function useFundedDeals() {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<FundingFilter | undefined>(DEFAULT_FUNDING_FILTER);
  const summaryQuery = useGetFundingSummaryQuery();
  const listQuery = useListFundedDealsInfiniteQuery({
    search: search || undefined,
    fundingFilter: filter,
  });

  const query = refetchTogether(listQuery, summaryQuery);
  return { query, summary: summaryQuery.data, search, setSearch, filter, setFilter };
}

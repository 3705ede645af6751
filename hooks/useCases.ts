import { useState } from 'react';

import { type CaseFilters, EMPTY_CASE_FILTERS, getReceivedRange } from '@/lib/caseFilters';
import { getTodayInTimeZone } from '@/lib/format/dates';
import { useListDealsInfiniteQuery } from '@/services/dealsApi';

import { useProfile } from './useProfile';

export function useCases() {
  const profile = useProfile();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<CaseFilters>(EMPTY_CASE_FILTERS);

  const params = {
    search: search || undefined,
    status: filters.statuses.length > 0 ? filters.statuses : undefined,
    brokerId: filters.broker?.id,
    assigneeId: filters.isMine ? profile?.user.id : undefined,
    ...getReceivedRange(filters, getTodayInTimeZone(profile?.workspace.timeZone)),
  };
  const query = useListDealsInfiniteQuery(params);
  const isFiltered = Object.values(params).some(Boolean);

  return { query, search, setSearch, filters, setFilters, isFiltered };
}

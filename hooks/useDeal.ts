import { type Deal, dealsApi, useGetDealQuery } from '@/services/dealsApi';
import type { AccountState } from '@/store/accountStore';

import { useAccountSelector } from './useStores';

function findListedDeal(state: AccountState, dealId: string): Deal | undefined {
  return dealsApi.util
    .selectCachedArgsForQuery(state, 'listDeals')
    .flatMap((params) => dealsApi.endpoints.listDeals.select(params)(state).data?.pages ?? [])
    .flatMap((page) => page.items.filter((deal) => deal.id === dealId))
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0];
}

/** Until the deal's own request is answered, its row in a cached list stands in for it. */
export function useDeal(dealId: string) {
  const query = useGetDealQuery({ dealId });
  const listedDeal = useAccountSelector((state) =>
    query.currentData ? undefined : findListedDeal(state, dealId),
  );
  return { ...query, currentData: query.currentData ?? listedDeal };
}

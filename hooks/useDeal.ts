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

/** Returns the deal's row from a cached list until its own response arrives. */
export function useDeal(dealId: string) {
  const query = useGetDealQuery({ dealId });
  const listedDeal = useAccountSelector((state) =>
    query.currentData ? undefined : findListedDeal(state, dealId),
  );
  return { ...query, currentData: query.currentData ?? listedDeal };
}

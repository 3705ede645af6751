import { assistantApi } from '@/services/assistantApi';
import { fundingApi } from '@/services/fundingApi';
import { inboxApi } from '@/services/inboxApi';
import { notificationsApi } from '@/services/notificationsApi';

import { DEFAULT_FUNDING_FILTER } from './useFundedDeals';
import { usePermission } from './useProfile';

/**
 * Loads the first page of the tabs beside Cases and keeps it current, so that each tab opens at
 * once and works offline. The arguments are those that each tab's screen starts with.
 */
export function useTabPrefetch() {
  const fundingOptions = { skip: !usePermission('access_funding') };

  assistantApi.endpoints.listSuggestedPrompts.useQuerySubscription();
  inboxApi.endpoints.listThreads.useInfiniteQuerySubscription({});
  notificationsApi.endpoints.listNotifications.useInfiniteQuerySubscription();
  fundingApi.endpoints.getFundingSummary.useQuerySubscription(undefined, fundingOptions);
  fundingApi.endpoints.listFundedDeals.useInfiniteQuerySubscription(
    { fundingFilter: DEFAULT_FUNDING_FILTER },
    fundingOptions,
  );
}

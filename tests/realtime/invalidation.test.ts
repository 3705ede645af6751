import { waitFor } from '@testing-library/react-native';

import { api } from '@/services/api';
import { dealsApi } from '@/services/dealsApi';
import { getResources, startPhone } from '@/tests/support/accounts';
import { createDeferred } from '@/tests/support/fakeServer';
import { buildDeal } from '@/tests/support/records';

const ROUTE = 'GET /deals/deal-1';
const DEAL_ARGUMENTS = { dealId: 'deal-1' };
const { initiate, select } = dealsApi.endpoints.getDeal;

test.each([
  ['its first request', 0],
  ['a refetch', 1],
])('a record that changes during %s is requested again', async (_, earlierRequestCount) => {
  const phone = await startPhone();
  const { routes, getRequests } = phone.server;
  const { dispatch, getState } = getResources(phone).store;
  if (earlierRequestCount > 0) await dispatch(initiate(DEAL_ARGUMENTS));
  const staleResponse = createDeferred();
  routes[ROUTE] = () => staleResponse.promise;
  dispatch(initiate(DEAL_ARGUMENTS, { forceRefetch: true }));
  await waitFor(() => expect(getRequests(ROUTE)).toHaveLength(earlierRequestCount + 1));

  routes[ROUTE] = buildDeal({ status: 'approved' });
  dispatch(api.util.invalidateTags([{ type: 'Deal', id: 'deal-1' }]));
  staleResponse.resolve(buildDeal({ status: 'in_review' }));

  await waitFor(() => expect(select(DEAL_ARGUMENTS)(getState()).data?.status).toBe('approved'));
});

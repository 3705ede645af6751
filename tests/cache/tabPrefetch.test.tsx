import { act, screen, waitFor } from '@testing-library/react-native';

import { getResources, waitForQueries } from '@/tests/support/accounts';
import { openTab } from '@/tests/support/actions';
import { renderSignedInApp } from '@/tests/support/app';
import { withholdResponse } from '@/tests/support/fakeServer';
import { THREAD } from '@/tests/support/inbox';
import { buildNotification } from '@/tests/support/notifications';
import { buildPage, buildSession } from '@/tests/support/records';

const SALES = buildSession({ role: 'sales', permissions: ['collaborate', 'manage_deals'] });
const FUNDED_DEAL = {
  dealId: 'deal-2',
  merchantName: 'Funded Diner',
  paybackAmount: '70000.00',
  balance: '35000.00',
  percentPaid: '50.00',
};
const FUNDING_SUMMARY = {
  month: '2027-01-01',
  outstanding: '9500.00',
  collectedThisMonth: '560.00',
  returnedCountThisMonth: 0,
};
const TAB_ROUTES = {
  'GET /ai/suggestions': buildPage([{ content: 'Approvals this week' }]),
  'GET /inbox/threads': buildPage([THREAD]),
  'GET /funded-deals': buildPage([FUNDED_DEAL]),
  'GET /funded-deals/summary': FUNDING_SUMMARY,
  'GET /notifications': buildPage([buildNotification({ title: 'Oak Grill moved to Approved' })]),
};

test.each([
  ['AI', 'Approvals this week'],
  ['Inbox', THREAD.subject],
  ['Funding', FUNDED_DEAL.merchantName],
  ['Funding', '$9,500'],
  ['Notifications', 'Oak Grill moved to Approved'],
])('the first opening of %s shows "%s" with no response', async (tabLabel, expectedText) => {
  const app = await renderSignedInApp(TAB_ROUTES);
  await waitForQueries(app);
  for (const route of Object.keys(TAB_ROUTES)) app.server.routes[route] = withholdResponse;

  await openTab(tabLabel);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a role without funding access requests no funding data', async () => {
  const app = await renderSignedInApp(TAB_ROUTES, SALES);

  await waitForQueries(app);

  expect(app.server.getRequests('GET /funded-deals')).toEqual([]);
  expect(app.server.getRequests('GET /funded-deals/summary')).toEqual([]);
});

test('a role change, which empties the cache, loads the tabs again', async () => {
  const app = await renderSignedInApp(TAB_ROUTES);
  await waitForQueries(app);
  const { user, workspace, permissions } = SALES;
  app.server.routes['GET /me'] = { user, workspace, permissions };

  await act(async () => getResources(app).setProfile(SALES));

  await waitFor(() => expect(app.server.getRequests('GET /inbox/threads')).toHaveLength(2));
});

import { fireEvent, screen } from '@testing-library/react-native';

import { openTab } from './actions';
import { renderSignedInApp } from './app';
import { DISCONNECT } from './fakeServer';
import { buildDeal, buildPage, buildSession } from './records';

const PAYMENT_LOAD = {
  monthlyCost: '0.00',
  avgMonthlyDeposits: null,
  pct: null,
  maxPct: '30.00',
  isOverLimit: false,
};

export const OFFER = {
  id: 'offer-1',
  dealId: 'deal-1',
  amount: '60000.00',
  factorRate: '1.3500',
  termDays: 150,
  frequency: 'daily',
  paybackAmount: '81000.00',
  paymentCount: 150,
  payment: '540.00',
  lastPayment: '540.00',
  paymentLoad: PAYMENT_LOAD,
  existingLoadPct: null,
  status: 'sent',
  createdAt: '2027-01-05T15:00:00Z',
};

/** Renders the app on a section of a deal that is empty, apart from what `routes` serve. */
export async function renderDeal(
  section,
  { routes = {}, deal = {}, permissions, isReachable = true } = {},
) {
  const app = await renderSignedInApp(
    {
      'GET /deals': buildPage([buildDeal(deal)]),
      'GET /deals/deal-1': buildDeal(deal),
      'GET /deals/deal-1/analysis': { months: [], averages: null, riskFlags: [] },
      'GET /deals/deal-1/positions': { ...buildPage([]), paymentLoad: PAYMENT_LOAD },
      'GET /deals/deal-1/documents': buildPage([]),
      'GET /deals/deal-1/offers': buildPage([]),
      'GET /deals/deal-1/activity': buildPage([]),
      'GET /inbox/threads': buildPage([]),
      'GET /users': buildPage([]),
      ...routes,
    },
    buildSession({ permissions }),
  );
  const row = await screen.findByText('Marlowe Street Bakery');
  if (!isReachable) {
    for (const route of Object.keys(app.server.routes)) app.server.routes[route] = DISCONNECT;
  }
  fireEvent.press(row);
  await openTab(section);
  return app;
}

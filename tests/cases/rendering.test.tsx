import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatMoney } from '@/lib/format/money';
import { api, LIST_ID } from '@/services/api';
import { getResources } from '@/tests/support/accounts';
import { renderSignedInApp } from '@/tests/support/app';
import { buildDeal, buildPage } from '@/tests/support/records';

// A row formats its amount once a render, so the calls count row renders.
jest.mock('@/lib/format/money', () => {
  const actual = jest.requireActual('@/lib/format/money');
  return { ...actual, formatMoney: jest.fn(actual.formatMoney) };
});

const DEALS = Array.from({ length: 1000 }, (_, index) =>
  buildDeal({ id: `deal-${index}`, merchantName: `Merchant ${index}` }),
);

async function renderCases() {
  const app = await renderSignedInApp({ 'GET /deals': buildPage(DEALS) });
  await screen.findByText('Merchant 0');
  formatMoney.mockClear();
  return app;
}

test('typing in search renders no row', async () => {
  await renderCases();

  fireEvent.changeText(screen.getByPlaceholderText('Search merchant or broker'), 'mer');

  expect(formatMoney).not.toHaveBeenCalled();
});

test('one changed deal in 1,000 renders one row', async () => {
  const app = await renderCases();
  const changedDeal = { ...DEALS[5], amountRequested: '1234.00' };
  app.server.routes['GET /deals'] = buildPage([changedDeal, ...DEALS.toSpliced(5, 1)]);
  const { store } = getResources(app);

  act(() => void store.dispatch(api.util.invalidateTags([{ type: 'Deal', id: LIST_ID }])));

  await screen.findByText('$1,234');
  expect(formatMoney.mock.calls).toEqual([['1234.00']]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '@/tests/support/actions';
import { OFFER, renderDeal } from '@/tests/support/deal';
import { buildPage } from '@/tests/support/records';

const PREVIEW_ROUTE = { 'POST /deals/deal-1/offers/preview': OFFER };

async function closeSheet() {
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());
}

async function reopenDeal() {
  await pressButton('Back');
  fireEvent.press(await screen.findByText('Marlowe Street Bakery'));
}

async function typeFactorRate(openButtonName, factorRate) {
  await pressButton(openButtonName);
  fireEvent.changeText(screen.getByLabelText('Factor rate'), factorRate);
  await closeSheet();
}

test('a new offer’s terms are still there after opening another section', async () => {
  await renderDeal('Offers');
  await typeFactorRate('New offer', '1.42');

  await openTab('Analysis');
  await openTab('Offers');
  await pressButton('Resume');

  expect(screen.getByLabelText('Factor rate')).toHaveDisplayValue('1.42');
});

test('an offer’s edits are still there after leaving the deal', async () => {
  const offers = buildPage([{ ...OFFER, status: 'draft' }]);
  await renderDeal('Offers', { routes: { ...PREVIEW_ROUTE, 'GET /deals/deal-1/offers': offers } });
  await typeFactorRate('Edit terms', '1.42');

  await reopenDeal();
  await openTab('Offers');
  await pressButton('Resume editing');

  expect(screen.getByLabelText('Factor rate')).toHaveDisplayValue('1.42');
});

test('discarding a new offer empties its form', async () => {
  await renderDeal('Offers');
  await typeFactorRate('New offer', '1.42');

  await pressButton('Discard');
  await pressButton('New offer');

  expect(screen.getByLabelText('Factor rate')).toHaveDisplayValue('');
});

test('saving a new offer leaves no unsaved terms', async () => {
  await renderDeal('Offers', { routes: { ...PREVIEW_ROUTE, 'POST /deals/deal-1/offers': OFFER } });
  await typeFactorRate('New offer', '1.35');
  await pressButton('Resume');
  fireEvent.changeText(screen.getByLabelText('Term in banking days'), '150');

  await pressButton('Save draft');

  await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
});

test('a status reason is still there after leaving the deal', async () => {
  await renderDeal('Analysis');
  await pressButton(/Change status$/);
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Too many NSFs');
  await closeSheet();

  await reopenDeal();
  await pressButton(/Change status$/);

  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Too many NSFs');
});

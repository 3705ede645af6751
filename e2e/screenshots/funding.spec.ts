import type { Page } from '@playwright/test';

import {
  getVisibleText,
  openDeal,
  openTab,
  setOffline,
  signIn,
  tapButton,
} from '@/e2e/support/actions';
import { createDealWithAcceptedOffer, fundDeal, getPastDate } from '@/e2e/support/funding';

import { expect, LONG_MERCHANT_NAME, SEEDED_ADMIN, test } from './capture';

function getRow(page: Page, name: string | RegExp) {
  return page.getByTestId('funded-deal-list').getByRole('button', { name }).first();
}

function tapChip(page: Page, name: string) {
  return page.getByRole('checkbox', { name }).tap();
}

test('funding list', async ({ page, capture }) => {
  await signIn(page, SEEDED_ADMIN);
  await openTab(page, 'Funding');
  await expect(getRow(page, /left of/)).toBeVisible();
  await capture('funding');

  await tapChip(page, 'Returns');
  await expect(getRow(page, /Do not debit/)).toBeVisible();
  await capture('funding-returns');

  await tapChip(page, 'Paid off');
  await expect(getRow(page, /Overpaid/)).toBeVisible();
  await capture('funding-paid-off');

  await tapButton(page, 'Search funded deals');
  await page.getByRole('searchbox').fill('zebra');
  await expect(getVisibleText(page, 'No matching deals')).toBeVisible();
  await capture('funding-no-match');
});

test('funded deal', async ({ page, capture }) => {
  await signIn(page, SEEDED_ADMIN);
  await openTab(page, 'Funding');
  await tapChip(page, 'Returns');
  await getRow(page, /Returned · R01/).tap();
  const returnedPayment = page.getByRole('button', { name: /Insufficient funds/ }).first();
  await expect(returnedPayment).toBeVisible();
  await capture('funded-deal-ledger');

  await returnedPayment.tap();
  await expect(page.getByText(/^Recorded by/)).toBeVisible();
  await capture('funded-deal-payment');
  await page.getByRole('button', { name: 'Close' }).tap({ position: { x: 20, y: 20 } });

  await openTab(page, 'Schedule');
  await page
    .getByRole('button', { name: /Scheduled/ })
    .nth(7)
    .scrollIntoViewIfNeeded();
  await capture('funded-deal-schedule');

  await tapButton(page, 'Back');
  await tapChip(page, 'Paid off');
  await getRow(page, /Overpaid/).tap();
  await expect(page.getByText(/^Extra payment/)).toBeVisible();
  await capture('funded-deal-overpaid');
});

test('funded deal with long names and large amounts', async ({ page, workspace, capture }) => {
  const terms = { amount: '12500000', factorRate: '1.4375', termDays: 12 };
  const funding = await fundDeal(workspace, LONG_MERCHANT_NAME, getPastDate(14), terms);
  await workspace.admin.put(`${funding.path}/syndications`, {
    items: [
      { participantName: 'Westgate Credit Opportunities Master Fund II, L.P.', sharePct: '25' },
      { participantName: 'Larkspur Holdings', sharePct: '12.5' },
    ],
  });
  const collector = await workspace.createUser('funding', 'Nina Castillo');
  for (let index = 0; index < 6; index++) await funding.updatePayment(index, { status: 'cleared' });
  await funding.updatePayment(1, { status: 'returned', returnCode: 'R10' });
  await signIn(page, collector.email);

  await openTab(page, 'Notifications');
  await page.getByRole('button', { name: /payment was returned/ }).tap();
  await expect(page.getByTestId('highlighted-payment')).toBeInViewport();
  await capture('funded-deal-highlighted');

  await getVisibleText(page, 'Balance').scrollIntoViewIfNeeded();
  await capture('funded-deal-long-name');

  await openTab(page, 'Syndication');
  await getVisibleText(page, 'Larkspur Holdings').scrollIntoViewIfNeeded();
  await capture('funded-deal-syndication');

  await tapButton(page, 'Back');
  await openTab(page, 'Funding');
  await expect(getRow(page, /Do not debit/)).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByRole('status').first()).toBeVisible();
  await capture('funding-long-names-offline');
});

test('recording a funding', async ({ page, workspace, capture }) => {
  await createDealWithAcceptedOffer(workspace, 'Tidewater Marine Supply');
  await signIn(page, workspace.admin.email);
  await openTab(page, 'Funding');
  await expect(getVisibleText(page, 'No funded deals yet')).toBeVisible();
  await capture('funding-empty');

  await openTab(page, 'Cases');
  await openDeal(page, 'Tidewater Marine Supply');
  await page.getByRole('button', { name: /Change status/ }).tap();
  await page.getByRole('radio', { name: 'Funded' }).tap();
  await capture('funding-confirmation');

  await tapButton(page, 'Record $50,000 funding');
  const link = page.getByRole('button', { name: /^Payments/ });
  await expect(link).toBeVisible();
  await capture('deal-funded');

  await link.tap();
  await expect(getVisibleText(page, 'No payments yet')).toBeVisible();
  await capture('funded-deal-empty');

  await openTab(page, 'Syndication');
  await getVisibleText(page, 'Not syndicated').scrollIntoViewIfNeeded();
  await capture('funded-deal-not-syndicated');
});

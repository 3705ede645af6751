import type { Page } from '@playwright/test';

import {
  getVisibleText,
  openDeal,
  openTab,
  setOffline,
  signIn,
  tapButton,
} from './support/actions';
import { TestWorkspace } from './support/api';
import { readDeviceStorage, waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';
import { createDealWithAcceptedOffer, fundDeal, getPastDate } from './support/funding';

const MERCHANT = 'Tidewater Marine Supply';
const SHORT_TERMS = { amount: '4000', termDays: 10 };

const getFundingTab = (page: Page) => page.getByRole('tab', { name: 'Funding' });

async function openFundedDeal(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'Funding');
  await page.getByTestId('funded-deal-list').getByRole('button', { name: MERCHANT }).tap();
  await expect(getVisibleText(page, 'Balance')).toBeVisible();
}

async function openStatusSheet(page: Page, email: string) {
  await signIn(page, email);
  await openDeal(page, MERCHANT);
  await page.getByRole('button', { name: /Change status/ }).tap();
}

test('check 6: the Funding tab is not shown while the module is off', async ({ page, baseURL }) => {
  const workspace = await TestWorkspace.create(baseURL!, { fundingEnabled: false });

  await signIn(page, workspace.admin.email);

  await expect(page.getByRole('tab', { name: 'Cases' })).toBeVisible();
  await expect(getFundingTab(page)).toHaveCount(0);
});

test('the Funding tab appears when the role gains access', async ({ page, workspace }) => {
  const colleague = await workspace.createUser('sales', 'Jordan Blake');
  await signIn(page, colleague.email);
  await expect(getFundingTab(page)).toHaveCount(0);

  await workspace.admin.patch(`/users/${colleague.session.user.id}`, { role: 'funding' });

  await expect(getFundingTab(page)).toBeVisible();
});

test('losing access removes the tab and the cached funding data', async ({ page, workspace }) => {
  await fundDeal(workspace, MERCHANT, getPastDate(0), SHORT_TERMS);
  await openFundedDeal(page, workspace.admin.email);
  await waitUntilStored(page, '5600.00');

  await workspace.admin.patch('/workspace', { fundingEnabled: false });

  await expect(getFundingTab(page)).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Cases', exact: true })).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain('5600.00');
});

test('choosing Funded confirms the offer and records the funding', async ({ page, workspace }) => {
  const { deal } = await createDealWithAcceptedOffer(workspace, MERCHANT);
  await openStatusSheet(page, workspace.admin.email);

  await page.getByRole('radio', { name: 'Funded' }).tap();
  await tapButton(page, 'Record $50,000 funding');

  await expect(page.getByRole('button', { name: /\$70,000.00 left/ })).toBeVisible();
  expect((await workspace.admin.get(`/funded-deals/${deal.id}`)).fundedAt).toBe(getPastDate(0));
});

test('Funded is disabled and says why without an accepted offer', async ({ page, workspace }) => {
  await workspace.createDeal({ merchantName: MERCHANT });

  await openStatusSheet(page, workspace.admin.email);

  await expect(page.getByRole('radio', { name: 'Funded' })).toBeDisabled();
  await expect(page.getByText(/^Funded needs an accepted offer/)).toBeVisible();
});

test('Funded is disabled and says why for an underwriter', async ({ page, workspace }) => {
  await createDealWithAcceptedOffer(workspace, MERCHANT);
  const underwriter = await workspace.createUser('underwriter', 'Marcus Obi');

  await openStatusSheet(page, underwriter.email);

  await expect(page.getByRole('radio', { name: 'Funded' })).toBeDisabled();
  await expect(page.getByText(/^Only funding staff and admins/)).toBeVisible();
});

test('the control route returns a payment and notifies the user', async ({ workspace }) => {
  const funding = await fundDeal(workspace, MERCHANT, getPastDate(7), SHORT_TERMS);
  await funding.updatePayment(0, { status: 'pending' });
  const collector = await workspace.createUser('funding', 'Nina Castillo');

  await collector.post('/dev/payment-returns', { email: collector.email });

  const { items } = await collector.get('/notifications');
  expect(items).toMatchObject([{ type: 'ach_return', targetId: funding.paymentIds[0] }]);
});

test('a payment result from the web updates the open ledger', async ({ page, workspace }) => {
  const funding = await fundDeal(workspace, MERCHANT, getPastDate(7), SHORT_TERMS);
  await openFundedDeal(page, workspace.admin.email);

  await funding.updatePayment(0, { status: 'cleared' });

  await expect(getVisibleText(page, 'Cleared')).toBeVisible();
  await expect(getVisibleText(page, '10% paid')).toBeVisible();
});

test('a funded deal and its deal link to each other', async ({ page, workspace }) => {
  await fundDeal(workspace, MERCHANT, getPastDate(0), SHORT_TERMS);
  await openFundedDeal(page, workspace.admin.email);

  await tapButton(page, 'Open the deal');
  await page.getByRole('button', { name: /^Payments/ }).tap();
  await tapButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Funding', exact: true })).toBeVisible();
});

test('a funded deal opens at a returned payment 300 rows down', async ({ page, workspace }) => {
  test.slow();
  const funding = await fundDeal(workspace, MERCHANT, getPastDate(500), { termDays: 320 });
  for (let index = 0; index < 320; index++)
    await funding.updatePayment(index, { status: 'pending' });
  const collector = await workspace.createUser('funding', 'Nina Castillo');
  await funding.updatePayment(18, { status: 'returned', returnCode: 'R01' });
  await signIn(page, collector.email);

  await openTab(page, 'Notifications');
  await page.getByRole('button', { name: /payment was returned/ }).tap();

  const row = page.getByTestId('highlighted-payment');
  await expect(row).toContainText('R01 Insufficient funds');
  await expect(row).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Show 296 newer payments' })).toBeAttached();
});

test('a funded deal that was opened before is readable offline', async ({ page, workspace }) => {
  const funding = await fundDeal(workspace, MERCHANT, getPastDate(7), SHORT_TERMS);
  await funding.updatePayment(0, { status: 'cleared' });
  await openFundedDeal(page, workspace.admin.email);
  await waitUntilStored(page, funding.paymentIds[0]!);

  await setOffline(page, true);
  await page.reload();
  await openTab(page, 'Funding');
  await page.getByTestId('funded-deal-list').getByRole('button', { name: MERCHANT }).tap();

  await expect(getVisibleText(page, 'Cleared')).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a due date shows the same day in every time zone', async ({ page, workspace }) => {
      await fundDeal(workspace, MERCHANT, '2025-07-03', SHORT_TERMS);
      await openFundedDeal(page, workspace.admin.email);

      await openTab(page, 'Schedule');

      const firstPayment = page.getByRole('button', { name: /Payment 1 of 10/ });
      await expect(firstPayment).toContainText('Mon, Jul 7, 2025');
    });
  });
}

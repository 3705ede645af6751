import { getVisibleText, setOffline, signIn, tapButton } from '@/e2e/support/actions';

import { expect, LONG_MERCHANT_NAME, SEEDED_ADMIN, test } from './capture';

const DEAL_LIST_URL = /\/deals(\?|$)/;

test('cases and filters', async ({ page, capture }) => {
  await signIn(page, SEEDED_ADMIN);
  await expect(getVisibleText(page, 'Marlowe Street Bakery')).toBeVisible();
  await capture('cases');

  await tapButton(page, 'Filter cases');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: 'In review' }).tap();
  await sheet.getByRole('checkbox', { name: 'Offered' }).tap();
  await tapButton(sheet, 'Any broker');
  await expect(sheet.getByRole('radio', { name: 'Atlas Brokers' })).toBeVisible();
  await capture('cases-broker-picker');
  await sheet.getByRole('radio', { name: 'Summit ISO' }).tap();
  await sheet.getByRole('checkbox', { name: 'Custom' }).tap();
  await capture('cases-filters');

  await tapButton(sheet, 'Show cases');
  await page.getByRole('searchbox').fill('zebra');
  await expect(getVisibleText(page, 'No matching cases')).toBeVisible();
  await capture('cases-no-match');
});

test('cases with long names, offline', async ({ page, workspace, capture }) => {
  await workspace.createDeal();
  await workspace.createDeal({ merchantName: LONG_MERCHANT_NAME, amountRequested: '12500000.50' });
  await signIn(page, workspace.admin.email);
  await expect(getVisibleText(page, LONG_MERCHANT_NAME)).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByRole('status')).toBeVisible();
  await capture('cases-long-names-offline');
});

test('cases without content', async ({ page, workspace, capture }) => {
  await signIn(page, workspace.admin.email);
  await expect(getVisibleText(page, 'No cases yet.')).toBeVisible();
  await capture('cases-empty');

  await page.route(DEAL_LIST_URL, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('checkbox', { name: 'Mine' }).tap();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await capture('cases-error');

  await page.route(DEAL_LIST_URL, () => undefined);
  await tapButton(page, 'Try again');
  await capture('cases-loading');
  await expect(getVisibleText(page, 'This is taking too long')).toBeVisible({ timeout: 20_000 });
  await capture('cases-timeout');

  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'New' }).tap();
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await capture('cases-no-connection');
});

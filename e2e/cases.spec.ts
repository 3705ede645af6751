import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import {
  getVisibleText,
  scrollToCase,
  setOffline,
  signIn,
  swipe,
  tapButton,
} from './support/actions';
import { waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';

const DEAL_LIST_URL = /\/deals(\?|$)/;

const getRows = (page: Page) => page.getByTestId('case-list').getByRole('button');

const tapChip = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).last().tap();

test('check 4: Back returns to the same row after scrolling 40 rows', async ({
  page,
  workspace,
}) => {
  await workspace.createNumberedDeals(60);
  await signIn(page, workspace.admin.email);
  const row = await scrollToCase(page, 'Merchant 41 Inc');
  const boxBefore = await row.boundingBox();

  await row.tap();
  await expect(getVisibleText(page, 'Requested')).toBeVisible();
  await tapButton(page, 'Back');

  await expect.poll(() => row.boundingBox()).toEqual(boxBefore);
});

test('search ignores accents and punctuation', async ({ page, workspace }) => {
  await workspace.createDeal({ merchantName: 'José’s Taquería' });
  await workspace.createDeal();
  await signIn(page, workspace.admin.email);

  await page.getByRole('searchbox').fill('joses');

  await expect(getRows(page)).toHaveText([/José’s Taquería/]);
});

test('Mine shows the deals assigned to the user', async ({ page, workspace }) => {
  const assigneeId = workspace.admin.session.user.id;
  await workspace.createDeal({ merchantName: 'Assigned Diner', assigneeId });
  await workspace.createDeal();
  await signIn(page, workspace.admin.email);

  await tapChip(page, 'Mine');

  await expect(getRows(page)).toHaveText([/Assigned Diner/]);
});

test('the filter sheet combines status, broker and date', async ({ page, workspace }) => {
  const { id: brokerId } = await workspace.admin.post('/brokers', {
    name: 'Atlas Brokers',
    email: 'tom@atlas.example',
  });
  await workspace.createDeal({ merchantName: 'Matching Deal', brokerId });
  await workspace.createDeal({ merchantName: 'Other Broker' });
  const createdAt = subDays(new Date(), 10).toISOString();
  await workspace.createDeal({ merchantName: 'Too Old', brokerId, createdAt });
  const approved = await workspace.createDeal({ merchantName: 'Other Status', brokerId });
  await workspace.admin.post(`/deals/${approved.id}/status-changes`, {
    status: 'approved',
    expectedStatus: 'new',
  });
  await signIn(page, workspace.admin.email);

  await tapButton(page, 'Filter cases');
  await tapChip(page, 'New');
  await tapChip(page, '7 days');
  await tapButton(page, 'Any broker');
  await page.getByRole('radio', { name: 'Atlas Brokers' }).tap();
  await tapButton(page, 'Show cases');

  await expect(getRows(page)).toHaveText([/Matching Deal/]);
});

test('a custom range includes its last day', async ({ page, workspace }) => {
  await workspace.createDeal({ merchantName: 'Late Evening', createdAt: '2026-03-04T03:30:00Z' });
  await workspace.createDeal({ merchantName: 'Next Morning', createdAt: '2026-03-04T14:00:00Z' });
  await signIn(page, workspace.admin.email);

  await tapButton(page, 'Filter cases');
  await tapChip(page, 'Custom');
  await tapButton(page, /^To/);
  await page.getByLabel('To date').fill('2026-03-03');
  await tapButton(page, 'Show cases');

  await expect(getRows(page)).toHaveText([/Late Evening/]);
});

test('dragging a sheet down closes it', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await tapButton(page, 'Filter cases');
  const title = page.getByRole('heading', { name: 'Filter cases' });
  await title.tap();

  await swipe(title, { y: 240 });

  await expect(title).toBeHidden();
});

test('a deal’s header shows before its request is answered', async ({ page, workspace }) => {
  const deal = await workspace.createDeal();
  await signIn(page, workspace.admin.email);
  await page.route(`**/deals/${deal.id}**`, () => undefined);

  await getRows(page).tap();

  await expect(page.getByRole('heading', { name: 'Marlowe Street Bakery' })).toBeVisible();
  await expect(getVisibleText(page, '$85,000')).toBeVisible();
});

test('a cold start shows the cached list with no request answered', async ({ page, workspace }) => {
  await workspace.createDeal();
  await signIn(page, workspace.admin.email);
  await waitUntilStored(page, 'Marlowe Street Bakery');
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? undefined : route.fallback(),
  );

  await page.reload();

  await expect(getRows(page)).toHaveText([/Marlowe Street Bakery/], { timeout: 10_000 });
});

test('the list is refetched when the server is back', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await expect(getVisibleText(page, 'No cases yet.')).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByRole('status')).toContainText('You’re offline');
  await workspace.createDeal();

  await setOffline(page, false);

  await expect(getRows(page)).toHaveText([/Marlowe Street Bakery/]);
  await expect(page.getByRole('status')).toBeHidden();
});

test('a slow request ends after 15 seconds and can be retried', async ({ page, workspace }) => {
  await workspace.createDeal();
  await page.route(DEAL_LIST_URL, () => undefined);
  await signIn(page, workspace.admin.email);
  await expect(getVisibleText(page, 'This is taking too long')).toBeVisible({ timeout: 40_000 });
  await page.unroute(DEAL_LIST_URL);

  await tapButton(page, 'Try again');

  await expect(getRows(page)).toHaveText([/Marlowe Street Bakery/]);
});

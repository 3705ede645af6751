import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getVisibleText, signIn, tapButton } from './support/actions';
import { TestWorkspace } from './support/api';
import { addAccount } from './support/device';
import { expect, test } from './support/fixtures';
import { fundDeal, getPastDate } from './support/funding';
import {
  getAlerts,
  getNotificationRows,
  openLink,
  openSettings,
  setAppStatus,
  tapAlert,
  waitForSockets,
} from './support/notifications';

const MERCHANT = 'Tidewater Marine Supply';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Signs in with the app lock on, and returns a function that has a colleague return a payment. */
async function prepareReturn(page: Page, workspace: TestWorkspace) {
  const colleague = await workspace.createUser('funding', 'Nina Castillo');
  const { paymentIds } = await fundDeal(workspace, MERCHANT, getPastDate(60));
  await signIn(page, workspace.admin.email);
  await openSettings(page);
  const lockSwitch = page.getByRole('switch', { name: /^Lock with/ });
  await lockSwitch.tap();
  await expect(lockSwitch).toBeChecked();
  await tapButton(page, 'Back');
  return () =>
    colleague.patch(`/payments/${paymentIds[35]}`, { status: 'returned', returnCode: 'R01' });
}

async function lockDevice(page: Page) {
  await waitForSockets(page);
  await setAppStatus(page, 'background');
  await page.evaluate(() => window.preview.device.clock.advanceTime(6 * 60_000));
}

async function expectReturnedPayment(page: Page) {
  const row = page.getByTestId('highlighted-payment');
  await expect(row).toBeInViewport();
  await expect(row).toContainText('Returned');
}

test('check 7: a locked device shows generic text, and a tap opens the returned payment', async ({
  page,
  workspace,
}) => {
  const returnPayment = await prepareReturn(page, workspace);
  await lockDevice(page);

  await returnPayment();

  const data = { accountId: expect.any(String), notificationId: expect.any(String) };
  await expect
    .poll(() => getAlerts(page))
    .toEqual([{ text: 'New activity in your workspace', data }]);
  await tapAlert(page);
  await expectReturnedPayment(page);
});

test('check 7: from a cold start, with the list behind the payment', async ({
  page,
  workspace,
}) => {
  const returnPayment = await prepareReturn(page, workspace);
  await lockDevice(page);
  await returnPayment();

  await tapAlert(page, { isColdStart: true });

  await expectReturnedPayment(page);
  await tapButton(page, 'Back');
  await expect(getNotificationRows(page)).toHaveAccessibleName(/^Tidewater.*was returned/);
});

for (const isColdStart of [false, true]) {
  test(`check 7: for an account that is not the current one, ${isColdStart ? 'cold' : 'warm'}`, async ({
    page,
    workspace,
    baseURL,
  }) => {
    const otherWorkspace = await TestWorkspace.create(baseURL!, { fundingEnabled: false });
    const returnPayment = await prepareReturn(page, workspace);
    await addAccount(page, otherWorkspace.admin.email);
    await lockDevice(page);
    await returnPayment();

    await tapAlert(page, { isColdStart });

    await expectReturnedPayment(page);
  });
}

test('a link replaces the open deal, and Back returns to Cases', async ({ page, workspace }) => {
  await workspace.createDeal({ merchantName: 'Open Diner' });
  const deal = await workspace.createDeal({ merchantName: 'Linked Diner' });
  await signIn(page, workspace.admin.email);
  await page.getByRole('button', { name: 'Open Diner' }).tap();

  await openLink(page, `tranche://deals/${deal.id}`);

  await expect(getHeading(page, 'Linked Diner')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getHeading(page, 'Cases')).toBeVisible();
});

test('a link to a deal of another workspace is not available', async ({
  page,
  workspace,
  baseURL,
}) => {
  const deal = await (await TestWorkspace.create(baseURL!)).createDeal();
  await signIn(page, workspace.admin.email);

  await openLink(page, `tranche://deals/${deal.id}`);

  await expect(getVisibleText(page, 'Not available')).toBeVisible();
});

test('a link to funding is not available to a sales user', async ({ page, workspace }) => {
  const sales = await workspace.createUser('sales', 'Jordan Blake');
  await signIn(page, sales.email);

  await openLink(page, `tranche://funded-deals/${randomUUID()}`);

  await expect(getVisibleText(page, 'Not available')).toBeVisible();
});

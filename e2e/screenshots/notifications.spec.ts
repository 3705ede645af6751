import { randomUUID } from 'node:crypto';

import { getVisibleText, openTab, setOffline, signIn, tapButton } from '@/e2e/support/actions';
import { addAccount } from '@/e2e/support/device';
import {
  approveNewDeal,
  getNotificationRows,
  openLink,
  openSettings,
} from '@/e2e/support/notifications';

import { expect, LONG_MERCHANT_NAME, SEEDED_ADMIN, test } from './capture';

const LIST_URL = /\/notifications$/;

test('notifications', async ({ page, capture }) => {
  await signIn(page, SEEDED_ADMIN);
  await openTab(page, 'Notifications');
  const row = getNotificationRows(page).nth(2);
  await expect(row).toBeVisible();
  await capture('notifications');

  await tapButton(page, 'Clear all');
  await capture('notifications-clear-all');
  await tapButton(page, 'Cancel');

  // The finger stays down, so the seeded notification is not cleared.
  await row.tap({ trial: true });
  const { y, width, height } = (await row.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= 120; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: width - distance, y: y + height / 2 }],
    });
  }
  await capture('notifications-swipe');
});

test('notifications without content', async ({ page, workspace, capture }) => {
  await page.route(LIST_URL, () => undefined);
  await signIn(page, workspace.admin.email);
  await openTab(page, 'Notifications');
  await capture('notifications-loading');

  await page.route(LIST_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await openTab(page, 'Notifications');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await capture('notifications-error');

  await page.unroute(LIST_URL);
  await page.reload();
  await openTab(page, 'Notifications');
  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
  await capture('notifications-empty');

  await openLink(page, `tranche://deals/${randomUUID()}?workspace=${randomUUID()}`);
  await expect(getVisibleText(page, 'Not available')).toBeVisible();
  await capture('link-not-available');
});

test('notifications with long names, offline', async ({ page, workspace, capture }) => {
  const colleague = await workspace.createUser('underwriter', 'Marcus Obi');
  await approveNewDeal(workspace, colleague, LONG_MERCHANT_NAME);
  await signIn(page, workspace.admin.email);
  await openTab(page, 'Notifications');
  await expect(getNotificationRows(page)).toHaveCount(1);
  await setOffline(page, true);
  await expect(getVisibleText(page, /^You’re offline/).last()).toBeVisible();
  await capture('notifications-long-names-offline');
});

test('alert settings and unread counts', async ({ page, workspace, capture }) => {
  await signIn(page, SEEDED_ADMIN);
  await addAccount(page, workspace.admin.email);
  await tapButton(page, 'Profile menu');
  await expect(getVisibleText(page, /^\d+ unread$/)).toBeVisible();
  await capture('profile-menu-unread');

  await page.evaluate(() =>
    window.preview.device.notificationDisplay.configure({ permission: 'denied' }),
  );
  await page.reload();
  await openSettings(page);
  await page.getByRole('switch', { name: 'Status changes' }).tap();
  await capture('settings-alerts-denied');
});

test('new rows above a scrolled list', async ({ page, workspace, capture }) => {
  for (let number = 1; number <= 20; number++) {
    await workspace.createDeal({ merchantName: `Harbor Grill ${number}` });
  }
  await signIn(page, workspace.admin.email);
  await page.getByRole('button', { name: /^Harbor Grill 5\b/ }).tap({ trial: true });
  await workspace.createDeal();
  await expect(page.getByRole('button', { name: 'New updates' })).toBeVisible();
  await capture('cases-new-updates');
});

import { expect, type Page } from '@playwright/test';

import { getVisibleText, openTab } from './actions';
import type { ApiUser, TestWorkspace } from './api';
import { selectMenuItem } from './device';

export function getNotificationRows(page: Page) {
  return page.getByTestId('notification-list').getByRole('button', { name: /\d [AP]M$/ });
}

/** Has `colleague` approve a new deal, which notifies the admin who created it. */
export async function approveNewDeal(
  workspace: TestWorkspace,
  colleague: ApiUser,
  merchantName: string,
) {
  const deal = await workspace.createDeal({ merchantName });
  const body = { status: 'approved', expectedStatus: 'new' };
  await colleague.post(`/deals/${deal.id}/status-changes`, body);
  return deal;
}

/** Waits until every saved account's socket is connected, so that no later event is missed. */
export function waitForSockets(page: Page) {
  return page.waitForFunction(() => {
    const { deviceStore, sockets } = window.preview.runtime;
    return deviceStore
      .getState()
      .accounts.accounts.every(({ id }) => sockets.get(id).isConnected());
  });
}

export function getAlerts(page: Page) {
  return page.evaluate(() => window.preview.device.notificationDisplay.getState().alerts);
}

export function setAppStatus(page: Page, status: 'active' | 'background') {
  return page.evaluate((value) => window.preview.device.appState.setStatus(value), status);
}

export async function tapAlert(page: Page, { isColdStart = false } = {}) {
  await expect.poll(() => getAlerts(page)).toHaveLength(1);
  await page.evaluate(
    (options) => {
      const { notificationDisplay } = window.preview.device;
      notificationDisplay.tap(notificationDisplay.getState().alerts[0]!, options);
    },
    { isColdStart },
  );
  if (isColdStart) await page.reload();
  else await setAppStatus(page, 'active');
}

export function openLink(page: Page, url: string) {
  return page.evaluate((value) => window.preview.device.links.emit(value), url);
}

export async function openSettings(page: Page) {
  await openTab(page, 'Cases');
  await selectMenuItem(page, 'Settings');
  await expect(getVisibleText(page, 'Notify me about')).toBeVisible();
}

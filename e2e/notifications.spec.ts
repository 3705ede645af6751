import type { Page } from '@playwright/test';

import { getVisibleText, openTab, signIn, swipe, tapButton } from './support/actions';
import { TestWorkspace } from './support/api';
import { addAccount } from './support/device';
import { expect, test } from './support/fixtures';
import {
  approveNewDeal,
  getAlerts,
  getNotificationRows,
  openSettings,
  waitForSockets,
} from './support/notifications';

async function openListOfThree(page: Page, workspace: TestWorkspace) {
  const colleague = await workspace.createUser('underwriter', 'Marcus Obi');
  for (const name of ['First Diner', 'Second Diner', 'Third Diner']) {
    await approveNewDeal(workspace, colleague, name);
  }
  await signIn(page, workspace.admin.email);
  await openTab(page, 'Notifications');
  const rows = getNotificationRows(page);
  await expect(rows).toHaveCount(3);
  return { rows, colleague };
}

const getTab = (page: Page) => page.getByRole('tab', { name: 'Notifications' });

test('check 8: a swiped notification stays gone after a refresh', async ({ page, workspace }) => {
  const { rows } = await openListOfThree(page, workspace);

  await swipe(rows.nth(1), { x: -150 });
  await expect(rows).toHaveText([/Third Diner/, /First Diner/]);
  await expect(getTab(page)).toHaveAccessibleName('Notifications, 2 unread');

  await page.reload();
  const refresh = page.waitForResponse(/\/notifications$/);
  await openTab(page, 'Notifications');
  expect((await (await refresh).json()).items).toHaveLength(2);
  await expect(rows).toHaveText([/Third Diner/, /First Diner/]);
});

test('a tap marks a notification read and opens its deal', async ({ page, workspace }) => {
  const { rows } = await openListOfThree(page, workspace);

  await rows.first().tap();

  await expect(page.getByRole('heading', { name: 'Third Diner' })).toBeVisible();
  await expect(getTab(page)).toHaveAccessibleName('Notifications, 2 unread');
});

test('"Clear all" asks first, and spares what arrives meanwhile', async ({ page, workspace }) => {
  const { rows, colleague } = await openListOfThree(page, workspace);

  await tapButton(page, 'Clear all');
  await approveNewDeal(workspace, colleague, 'Late Diner');
  await tapButton(page.getByRole('dialog'), 'Clear all');

  await expect(rows).toHaveText([/Late Diner/]);
  await expect(getTab(page)).toHaveAccessibleName('Notifications, 1 unread');
});

test('a notification that is cleared on the web leaves the list', async ({ page, workspace }) => {
  const { rows } = await openListOfThree(page, workspace);
  const { items } = await workspace.admin.get('/notifications');

  await workspace.admin.post(`/notifications/${items[0].id}/clear`);

  await expect(rows).toHaveText([/Second Diner/, /First Diner/]);
});

test('a silenced type raises no alert and is still listed', async ({ page, workspace }) => {
  const colleague = await workspace.createUser('underwriter', 'Marcus Obi');
  await signIn(page, workspace.admin.email);
  await openSettings(page);
  await page.getByRole('switch', { name: 'Status changes' }).tap();
  await waitForSockets(page);

  await approveNewDeal(workspace, colleague, 'Quiet Diner');

  await expect(getTab(page)).toHaveAccessibleName('Notifications, 1 unread');
  expect(await getAlerts(page)).toEqual([]);
});

test('the profile menu counts the unread notifications of the other accounts', async ({
  page,
  workspace,
  baseURL,
}) => {
  const otherWorkspace = await TestWorkspace.create(baseURL!, { name: 'Cedar Rock Funding' });
  const colleague = await workspace.createUser('underwriter', 'Marcus Obi');
  await approveNewDeal(workspace, colleague, 'First Diner');
  await signIn(page, workspace.admin.email);
  await addAccount(page, otherWorkspace.admin.email);

  await tapButton(page, 'Profile menu');
  await expect(getVisibleText(page, '1 unread')).toBeVisible();
  await approveNewDeal(workspace, colleague, 'Second Diner');

  await expect(getVisibleText(page, '2 unread')).toBeVisible();
});

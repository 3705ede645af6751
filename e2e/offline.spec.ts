import type { Page } from '@playwright/test';

import { getVisibleText, openTab, setOffline, signIn, tapButton } from './support/actions';
import { getQuestionInput } from './support/assistant';
import { openFirstDeal } from './support/dealFiles';
import { waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';
import { fundDeal, getPastDate } from './support/funding';
import { receiveEmail, SUBJECT } from './support/inbox';
import {
  approveNewDeal,
  getNotificationRows,
  tapAlert,
  waitForSockets,
} from './support/notifications';

const getBanner = (page: Page) => getVisibleText(page, /^You’re offline\.( Updated|$)/);
const getSendButton = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });

/** Waits until the device has stored each of `texts`, and then starts the app with no network. */
async function restartOffline(page: Page, texts: string[]) {
  await waitUntilStored(page, ...texts);
  await setOffline(page, true);
  await page.reload();
}

test('tabs that were never opened show their rows after a cold start offline', async ({
  page,
  workspace,
}) => {
  const colleague = await workspace.createUser('underwriter', 'Marcus Obi');
  await approveNewDeal(workspace, colleague, 'Approved Diner');
  await fundDeal(workspace, 'Funded Diner', getPastDate(7), { amount: '4000', termDays: 10 });
  await receiveEmail(workspace);
  const lists = [
    { tab: 'Cases', testId: 'case-list', text: 'Approved Diner' },
    { tab: 'Inbox', testId: 'thread-list', text: SUBJECT },
    { tab: 'Funding', testId: 'funded-deal-list', text: 'Funded Diner' },
    { tab: 'Notifications', testId: 'notification-list', text: 'Approved Diner moved to Approved' },
  ];
  await signIn(page, workspace.admin.email);

  await restartOffline(page, ['listDeals', 'listThreads', 'listFundedDeals', 'listNotifications']);

  for (const { tab, testId, text } of lists) {
    await openTab(page, tab);
    await expect(page.getByTestId(testId)).toContainText(text);
    await expect(getBanner(page).last()).toBeVisible();
  }
  await expect(page.getByRole('button', { name: 'Clear all' })).toBeDisabled();
});

test('a deal is read-only after a cold start offline, and recovers with its draft', async ({
  page,
  workspace,
}) => {
  const deal = await workspace.createDeal();
  await workspace.admin.post(`/deals/${deal.id}/comments`, { body: 'Statements look clean.' });
  await openFirstDeal(page, workspace.admin.email, 'Activity');
  const commentInput = page.getByRole('textbox', { name: /comment/i });
  const statusButton = page.getByRole('button', { name: /Change status$/ });
  await commentInput.fill('Calling the landlord');

  await restartOffline(page, ['Statements look clean.', 'Calling the landlord']);
  await page.getByRole('button', { name: deal.merchantName }).tap();
  await openTab(page, 'Activity');

  await expect(getVisibleText(page, 'Statements look clean.')).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
  await expect(statusButton).toBeDisabled();
  await page.unroute('**/*');
  await expect(getSendButton(page)).toBeEnabled();
  await expect(commentInput).toHaveValue('Calling the landlord');
  await expect(getBanner(page)).toHaveCount(0);
});

test('an unsent question is kept after a cold start offline', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await openTab(page, 'AI');
  await getQuestionInput(page).fill('approvals this week');

  await restartOffline(page, ['approvals this week']);
  await openTab(page, 'AI');

  await expect(getQuestionInput(page)).toHaveValue('approvals this week');
  await expect(getSendButton(page)).toBeDisabled();
});

test('an alert that is tapped offline opens when the server is back', async ({
  page,
  workspace,
}) => {
  const colleague = await workspace.createUser('underwriter', 'Marcus Obi');
  await signIn(page, workspace.admin.email);
  await waitForSockets(page);
  await approveNewDeal(workspace, colleague, 'Approved Diner');
  await expect(page.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeVisible();
  await setOffline(page, true);

  await tapAlert(page);
  await expect(getVisibleText(page, /^We’ll load this notification/)).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByRole('heading', { name: 'Approved Diner' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getNotificationRows(page)).toHaveCount(1);
});

import type { Page } from '@playwright/test';

import { getVisibleText, openTab, setOffline, tapButton } from '@/e2e/support/actions';
import { selectMenuItem } from '@/e2e/support/device';
import {
  getMessageList,
  getReplyInput,
  getThreadRows,
  openInbox,
  openThread,
  receiveEmail,
} from '@/e2e/support/inbox';

import { expect, LONG_MERCHANT_NAME, SEEDED_ADMIN, test } from './capture';

const THREAD_LIST_URL = /\/inbox\/threads(\?|$)/;

/** Other projects picture the same seeded threads, so these stay unread. */
async function openSeededInbox(page: Page) {
  await page.route(/\/inbox\/threads\/[^/]+$/, (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 500 }) : route.fallback(),
  );
  await openInbox(page, SEEDED_ADMIN);
}

test('inbox, a submission and a bounce', async ({ page, capture }) => {
  await openSeededInbox(page);
  await expect(getVisibleText(page, 'Earlier')).toBeVisible();
  await capture('inbox');

  await openThread(page, 'New submission');
  await capture('thread-html');
  await tapButton(page, 'Link to a deal');
  await expect(getVisibleText(page, 'Named in the subject')).toBeVisible();
  await capture('thread-link-deal');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await openThread(page, 'Decision on');
  await capture('thread-bounced');
});

test('a linked thread', async ({ page, capture }) => {
  await openSeededInbox(page);
  await openThread(page, 'Marlowe Street Bakery, stips');
  await capture('thread');
  await tapButton(page, /^To /);
  await capture('thread-reply-details');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: /^Marlowe Street Bakery/ }).tap();
  await openTab(page, 'Activity');
  await getVisibleText(page, 'Email').scrollIntoViewIfNeeded();
  await capture('deal-activity-email');
  await tapButton(page, 'Back');

  await page.getByRole('button', { name: /^Month-to-date statement/ }).tap();
  await expect(getVisibleText(page, 'Page 1 of 1')).toBeVisible();
  await capture('thread-attachment');
  await tapButton(page, 'Back');

  await setOffline(page, true);
  await getReplyInput(page).fill('Got it, thanks. I’ll review and confirm by noon.');
  await capture('thread-offline-draft');
  await tapButton(page, 'Back');
  await capture('inbox-offline-draft');
  await selectMenuItem(page, 'Sign out');
  await capture('profile-sign-out');
});

test('thread with long names', async ({ page, workspace, capture }) => {
  const deal = await workspace.createDeal({ merchantName: LONG_MERCHANT_NAME });
  const subject = `${LONG_MERCHANT_NAME}: $12,500,000.00 renewal`;
  const { threadId } = await receiveEmail(workspace, {
    text: `Files: https://files.example/${'a1b2c3'.repeat(12)}\n\nOn Jan 4, 2027, Dana wrote:\n> Please send them.`,
    pdfName: `${LONG_MERCHANT_NAME} statements.pdf`,
    headers: {
      From: 'Maximiliana Featherstonehaugh-Wolfeschlegelstein <max@consolidatedbrokers.example>',
      Cc: 'processing@consolidatedbrokers.example',
      Subject: subject,
    },
  });
  await workspace.admin.patch(`/inbox/threads/${threadId}`, { dealId: deal.id });
  await openInbox(page, workspace.admin.email);
  await expect(getThreadRows(page)).toHaveCount(1);
  await capture('inbox-long-names');

  await openThread(page, subject);
  await getMessageList(page).getByRole('button', { name: 'Maximiliana' }).tap();
  await tapButton(page, 'Show quoted history');
  await capture('thread-long-names');
});

test('inbox without content', async ({ page, workspace, capture }) => {
  await openInbox(page, workspace.admin.email);
  await expect(getVisibleText(page, 'No mail yet')).toBeVisible();
  await capture('inbox-empty');

  await page.route(THREAD_LIST_URL, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('checkbox', { name: 'Needs reply' }).tap();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await capture('inbox-error');

  await page.route(THREAD_LIST_URL, () => undefined);
  await tapButton(page, 'Try again');
  await capture('inbox-loading');

  const url = `tranche://threads/${workspace.broker.id}`;
  await page.evaluate((value) => window.preview.device.links.emit(value), url);
  await expect(getVisibleText(page, 'Not available')).toBeVisible();
  await capture('thread-not-available');
});

import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { closeSheet, getVisibleText, openTab, signIn, tapButton } from '@/e2e/support/actions';
import { openAssistant } from '@/e2e/support/assistant';
import { openFirstDeal, readSample, uploadDocument } from '@/e2e/support/dealFiles';
import { fundDeal, getPastDate } from '@/e2e/support/funding';
import { getReplyInput, openInbox, receiveEmail } from '@/e2e/support/inbox';
import { openLink } from '@/e2e/support/notifications';

import { expect, test } from './capture';

/** Holds requests to `url`. The returned function answers them, and later ones, with `status`. */
async function holdRequests(page: Page, url: RegExp) {
  let failRequests!: (status: number) => void;
  const status = new Promise<number>((resolve) => (failRequests = resolve));
  await page.route(url, async (route) => route.fulfill({ status: await status }));
  return failRequests;
}

function waitForText(page: Page, text: string) {
  return expect(getVisibleText(page, text)).toBeVisible();
}

test('a deal that loads, then is not available', async ({ page, workspace, capture }) => {
  await signIn(page, workspace.admin.email);
  const failRequests = await holdRequests(page, /\/deals\/[^/]+$/);
  await openLink(page, `tranche://deals/${randomUUID()}`);
  await capture('deal-loading');
  failRequests(404);
  await waitForText(page, 'Not available');
  await capture('deal-not-available');
});

test('a status conflict and a failed download', async ({ page, workspace, capture }) => {
  const underwriter = await workspace.createUser('underwriter', 'Marcus Obi');
  const { id } = await workspace.createDeal();
  await uploadDocument(workspace.admin, id, 'Statements.pdf', readSample('statements.pdf'));
  await openFirstDeal(page, workspace.admin.email);
  await tapButton(page, /Change status$/);
  await page.getByRole('radio', { name: 'In review' }).tap();
  await underwriter.post(`/deals/${id}/status-changes`, {
    status: 'approved',
    expectedStatus: 'new',
  });
  await tapButton(page, 'Move to In review');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('deal-status-conflict');
  await closeSheet(page);

  await page.route('**/content', (route) => route.fulfill({ status: 500 }));
  await openTab(page, 'Documents');
  await tapButton(page, /Statements/);
  await waitForText(page, 'Something went wrong');
  await capture('document-error');
});

test('funding that loads, then fails', async ({ page, workspace, capture }) => {
  await fundDeal(workspace, 'Tidewater Marine Supply', getPastDate(3));
  const failList = await holdRequests(page, /\/funded-deals(\/summary|\?)/);
  await signIn(page, workspace.admin.email);
  await openTab(page, 'Funding');
  await capture('funding-loading');
  failList(500);
  await waitForText(page, 'Something went wrong');
  await capture('funding-error');

  await page.unrouteAll();
  const failDeal = await holdRequests(page, /\/funded-deals\/[\da-f-]{36}$/);
  await tapButton(page, 'Try again');
  await tapButton(page, /^Tidewater/);
  await capture('funded-deal-loading');
  failDeal(500);
  await waitForText(page, 'Something went wrong');
  await capture('funded-deal-error');
});

test('a thread that loads, then a failed reply', async ({ page, workspace, capture }) => {
  await receiveEmail(workspace);
  await openInbox(page, workspace.admin.email);
  const failMessages = await holdRequests(page, /\/inbox\/threads\/[^/]+\/messages/);
  await tapButton(page, /Priya Nair/);
  await capture('thread-loading');
  failMessages(500);
  await waitForText(page, 'Something went wrong');
  await capture('thread-error');

  await page.unrouteAll();
  await page.route('**/replies', (route) => route.fulfill({ status: 500 }));
  await tapButton(page, 'Try again');
  await getReplyInput(page).fill('Yes, contracts go out this afternoon.');
  await tapButton(page, 'Send');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('thread-send-failed');
});

test('an unreachable mailbox', async ({ page, workspace, capture }) => {
  await receiveEmail(workspace);
  await page.route('**/inbox/summary', async (route) => {
    const summary = await (await route.fetch()).json();
    await route.fulfill({ json: { ...summary, hasMailboxError: true } });
  });
  await openInbox(page, workspace.admin.email);
  await expect(page.getByRole('status')).toBeVisible();
  await capture('inbox-mailbox-error');

  await page.getByRole('searchbox', { name: 'Search mail' }).fill('zebra');
  await waitForText(page, 'No matching mail');
  await capture('inbox-no-match');
});

test('chat history that loads, then fails', async ({ page, workspace, capture }) => {
  await openAssistant(page, workspace.admin.email);
  const failRequests = await holdRequests(page, /\/ai\/threads(\?|$)/);
  await tapButton(page, 'History');
  await capture('assistant-history-loading');
  failRequests(500);
  await waitForText(page, 'Something went wrong');
  await capture('assistant-history-error');
});

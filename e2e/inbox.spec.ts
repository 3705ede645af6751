import {
  failNextResponse,
  getVisibleText,
  openDeal,
  openTab,
  setOffline,
  signIn,
  tapButton,
} from './support/actions';
import { waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';
import {
  getMessageList,
  getReplyInput,
  getThreadRows,
  openInbox,
  openThread,
  receiveEmail,
  SUBJECT,
} from './support/inbox';
import { waitForSockets } from './support/notifications';

test('check 10: a reply appears as outgoing, is visible on the web and reaches SMTP', async ({
  page,
  workspace,
}) => {
  const broker = `broker.${workspace.admin.email}`;
  const { threadId } = await receiveEmail(workspace, { headers: { From: broker } });
  const webUser = await workspace.createUser('viewer', 'Walter Finch');
  await openInbox(page, workspace.admin.email);
  await openThread(page);

  await getReplyInput(page).fill('We can do $60,000.');
  await tapButton(page, 'Send');

  await expect(getMessageList(page)).toContainText(/Dana Reyes.*· SentWe can do \$60,000\./, {
    timeout: 30_000,
  });
  const { items } = await webUser.get(`/inbox/threads/${threadId}/messages`);
  expect(items.at(-1)).toMatchObject({ direction: 'out', body: 'We can do $60,000.' });
  expect(await webUser.get('/dev/sent-mail', { recipient: broker })).toEqual([
    expect.stringContaining('We can do $60,000.'),
  ]);
});

test('check 11: offline, Send is disabled, and the draft and the threads survive a restart', async ({
  page,
  workspace,
}) => {
  await receiveEmail(workspace);
  await openInbox(page, workspace.admin.email);
  await openThread(page);
  await setOffline(page, true);

  await getReplyInput(page).fill('I will confirm by noon.');
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await waitUntilStored(page, 'I will confirm by noon.', 'listEmailMessages');
  await page.reload();
  await openTab(page, 'Inbox');
  await openThread(page);

  await expect(getMessageList(page)).toContainText('Can we close today?');
  await expect(getReplyInput(page)).toHaveValue('I will confirm by noon.');
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});

test('a reply whose response was lost is stored once after a second tap', async ({
  page,
  workspace,
}) => {
  const { threadId } = await receiveEmail(workspace);
  await openInbox(page, workspace.admin.email);
  await openThread(page);
  await failNextResponse(page, /\/replies$/);
  await getReplyInput(page).fill('Approved.');
  await tapButton(page, 'Send');
  await expect(page.getByRole('alert')).toBeVisible();

  await tapButton(page, 'Send');

  await expect(getReplyInput(page)).toHaveValue('');
  expect((await workspace.admin.get(`/inbox/threads/${threadId}`)).messageCount).toBe(2);
});

test('opening a thread clears the badge, and marking it unread restores it', async ({
  page,
  workspace,
}) => {
  await receiveEmail(workspace);
  await openInbox(page, workspace.admin.email);
  const unreadTab = page.getByRole('tab', { name: 'Inbox, 1 unread' });
  await expect(unreadTab).toBeVisible();

  await openThread(page);
  await expect(unreadTab).toBeHidden();
  await tapButton(page, 'Mark as unread');

  await expect(unreadTab).toBeVisible();
  await expect(getThreadRows(page)).toHaveAccessibleName(/^Unread/);
});

test('a broker’s answer appears in the open thread', async ({ page, workspace }) => {
  const { threadId } = await receiveEmail(workspace);
  await workspace.admin.post(`/inbox/threads/${threadId}/replies`, { body: 'Approved.' });
  await openInbox(page, workspace.admin.email);
  await openThread(page);
  await waitForSockets(page);

  await workspace.admin.post('/dev/broker-replies', {
    email: workspace.admin.email,
    text: 'Deal!',
  });

  await expect(getMessageList(page).getByText('Deal!')).toBeInViewport();
});

test('Needs reply hides an answered thread', async ({ page, workspace }) => {
  await receiveEmail(workspace);
  const { threadId } = await receiveEmail(workspace, { headers: { Subject: 'Ridgeway offer' } });
  await workspace.admin.post(`/inbox/threads/${threadId}/replies`, { body: 'Approved.' });
  await openInbox(page, workspace.admin.email);

  await page.getByRole('checkbox', { name: 'Needs reply · 1' }).tap();

  await expect(getThreadRows(page)).toHaveText([new RegExp(SUBJECT)]);
});

test('search finds a thread by the start of a word', async ({ page, workspace }) => {
  await receiveEmail(workspace);
  await receiveEmail(workspace, { headers: { Subject: 'Ridgeway offer' } });
  await openInbox(page, workspace.admin.email);

  await page.getByRole('searchbox', { name: 'Search mail' }).fill('ridge');

  await expect(getThreadRows(page)).toHaveText([/Ridgeway offer/]);
});

test('a thread is linked to a suggested deal, and its attachment is saved there', async ({
  page,
  workspace,
}) => {
  const deal = await workspace.createDeal();
  await receiveEmail(workspace, { pdfName: 'January MTD.pdf' });
  await openInbox(page, workspace.admin.email);
  await openThread(page);

  await tapButton(page, 'Link to a deal');
  await expect(getVisibleText(page, 'Named in the subject')).toBeVisible();
  await page.getByRole('radio', { name: deal.merchantName }).first().tap();
  await tapButton(page, 'Save to deal: January MTD.pdf');

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  const { items } = await workspace.admin.get(`/deals/${deal.id}/documents`);
  expect(items).toMatchObject([{ name: 'January MTD.pdf', kind: 'statement' }]);
});

test('a deal’s Activity lists its thread until the link is removed', async ({
  page,
  workspace,
}) => {
  const deal = await workspace.createDeal();
  const { threadId } = await receiveEmail(workspace);
  await workspace.admin.patch(`/inbox/threads/${threadId}`, { dealId: deal.id });
  await signIn(page, workspace.admin.email);
  await openDeal(page, deal.merchantName);
  await openTab(page, 'Activity');

  await page.getByRole('button', { name: SUBJECT }).tap();
  await tapButton(page, 'Change linked deal');
  await tapButton(page, 'Remove link');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, 'No activity yet')).toBeVisible();
  await expect(page.getByRole('button', { name: SUBJECT })).toBeHidden();
});

test('scripts do nothing, and a remote image loads only after a tap', async ({
  page,
  workspace,
  baseURL,
}) => {
  const requestedPaths: string[] = [];
  await page.route('**/remote/*', (route) => {
    requestedPaths.push(new URL(route.request().url()).pathname);
    return route.fulfill({ path: 'assets/icon.png' });
  });
  const remote = `${baseURL}/remote`;
  await receiveEmail(workspace, {
    html: `<script>fetch('${remote}/script')</script>
      <img src="${remote}/logo" onload="fetch('${remote}/handler')">
      <table background="${remote}/table"><tr><td>June</td><td>$9</td><td>3 NSFs</td></tr></table>`,
  });
  await openInbox(page, workspace.admin.email);
  await openThread(page);
  await expect(page.frameLocator('iframe[title=Table]').getByText('3 NSFs')).toBeVisible();
  expect(requestedPaths).toEqual([]);

  await tapButton(page, 'Load images');

  await expect.poll(() => [...new Set(requestedPaths)]).toEqual(['/remote/logo']);
});

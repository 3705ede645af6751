import { failNextResponse, getVisibleText, setOffline, tapButton } from './support/actions';
import type { TestWorkspace } from './support/api';
import {
  askQuestion,
  askThroughApi,
  getQuestionInput,
  MESSAGES_URL,
  openAssistant,
  sendQuestion,
} from './support/assistant';
import { expect, test } from './support/fixtures';

async function createOffer(
  workspace: TestWorkspace,
  merchantName: string,
  amount: string,
  status: string,
) {
  const deal = await workspace.createDeal({ merchantName });
  const terms = { amount, factorRate: '1.40', termDays: 125, status };
  return workspace.admin.post(`/deals/${deal.id}/offers`, terms);
}

test('check 3: sales sees the highest visible offer, and no draft or funding figure', async ({
  page,
  workspace,
}) => {
  const funded = await createOffer(workspace, 'Tidewater Marine', '50000', 'accepted');
  const fundedAt = new Date().toLocaleDateString('en-CA', { timeZone: 'America/New_York' });
  await workspace.admin.post(`/deals/${funded.dealId}/funding`, { offerId: funded.id, fundedAt });
  await createOffer(workspace, 'Oak Grill', '80000', 'sent');
  await createOffer(workspace, 'Pine Spa', '95000', 'draft');
  await openAssistant(page, (await workspace.createUser('sales', 'Jordan Blake')).email);

  await tapButton(page, 'Highest offer this month');

  await expect(page.getByRole('button', { name: /Oak Grill.*\$80,000/ })).toBeVisible();
  await expect(page.getByTestId('transcript')).not.toContainText(/Pine Spa|95,000|70,000/);
});

test('a deal in an answer opens, and Back returns to the chat', async ({ page, workspace }) => {
  await createOffer(workspace, 'Oak Grill', '80000', 'sent');
  await openAssistant(page, workspace.admin.email);
  await askQuestion(page, 'biggest offer');

  await page.getByRole('button', { name: /Oak Grill.*\$80,000/ }).tap();
  await expect(page.getByRole('tab', { name: 'Analysis' })).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, 'biggest offer')).toBeVisible();
});

test('a follow-up narrows the previous answer', async ({ page, workspace }) => {
  await workspace.createDeal({ merchantName: 'Oak Grill', amountRequested: '30000' });
  await workspace.createDeal({ merchantName: 'Pine Spa', amountRequested: '90000' });
  await openAssistant(page, workspace.admin.email);
  await askQuestion(page, 'list new deals');

  await askQuestion(page, 'only over 50k');

  await expect(page.getByRole('button', { name: /Pine Spa.*\$90,000/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /Oak Grill.*\$30,000/ })).toHaveCount(1);
});

test('a doubtful reading runs after a tap', async ({ page, workspace }) => {
  await workspace.createDeal({ merchantName: 'Oak Grill' });
  await openAssistant(page, workspace.admin.email);
  await askQuestion(page, 'deals over 150');

  await tapButton(page, 'Yes, show me');

  await expect(page.getByRole('button', { name: /Oak Grill/ })).toBeVisible();
});

test('an answer arrives without a socket', async ({ page, workspace }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await workspace.createDeal();
  await openAssistant(page, workspace.admin.email);

  await askQuestion(page, 'list new deals');

  await expect(page.getByRole('button', { name: /Marlowe Street Bakery/ })).toBeVisible();
});

test('a retry after a lost response stores the question once', async ({ page, workspace }) => {
  await openAssistant(page, workspace.admin.email);
  await failNextResponse(page, MESSAGES_URL);
  await sendQuestion(page, 'pipeline');
  await expect(page.getByRole('alert')).toBeVisible();

  await tapButton(page, 'Send');

  await expect(getQuestionInput(page)).toHaveValue('');
  const { items: threads } = await workspace.admin.get('/ai/threads');
  expect(threads).toHaveLength(1);
  expect((await workspace.admin.get(`/ai/threads/${threads[0].id}/messages`)).items).toHaveLength(
    2,
  );
});

test('question 31 shows when to ask again, and stays in the composer', async ({
  page,
  workspace,
}) => {
  await askThroughApi(workspace.admin, Array(30).fill('how many deals'));
  await openAssistant(page, workspace.admin.email);

  await sendQuestion(page, 'pipeline');

  await expect(page.getByRole('alert')).toContainText(/Ask again in (5\d|60) minutes/);
  await expect(getQuestionInput(page)).toHaveValue('pipeline');
});

test('offline, the saved chat shows and asking is disabled', async ({ page, workspace }) => {
  await workspace.createDeal();
  await openAssistant(page, workspace.admin.email);
  await askQuestion(page, 'list new deals');

  await setOffline(page, true);
  await getQuestionInput(page).fill('by broker');

  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await expect(page.getByRole('button', { name: /Marlowe Street Bakery/ })).toBeVisible();
});

test('History opens a chat from the web', async ({ page, workspace }) => {
  await askThroughApi(workspace.admin, ['how many deals', 'approvals last month']);
  await openAssistant(page, workspace.admin.email);

  await tapButton(page, 'History');
  await tapButton(page, /^how many deals/);

  await expect(getVisibleText(page, 'approvals last month')).toBeVisible();
});

test('deleting the open chat leaves a new one', async ({ page, workspace }) => {
  await openAssistant(page, workspace.admin.email);
  await askQuestion(page, 'pipeline');
  await tapButton(page, 'History');

  await tapButton(page, 'Delete pipeline');
  await tapButton(page, 'Delete chat');
  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, 'Ask about your book')).toBeVisible();
});

test('a funding answer leaves the screen when the user loses funding access', async ({
  page,
  workspace,
}) => {
  const user = await workspace.createUser('funding', 'Nina Castillo');
  await openAssistant(page, user.email);
  await askQuestion(page, 'total rtr outstanding');

  await workspace.admin.patch(`/users/${user.session.user.id}`, { role: 'sales' });

  await expect(getVisibleText(page, /^This answer isn’t available/)).toBeVisible();
});

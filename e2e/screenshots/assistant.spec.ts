import type { Route } from '@playwright/test';

import { getVisibleText, setOffline, tapButton } from '@/e2e/support/actions';
import { ApiUser, PASSWORD } from '@/e2e/support/api';
import {
  askQuestion,
  askThroughApi,
  MESSAGES_URL,
  openAssistant,
  sendQuestion,
} from '@/e2e/support/assistant';

import { expect, LONG_MERCHANT_NAME, SEEDED_ADMIN, test } from './capture';

const QUESTIONS_BY_SCREENSHOT = {
  'assistant-bar-chart': 'Top brokers by approvals last 90 days',
  'assistant-deal-list': 'Their two biggest?',
  'assistant-line-chart': 'Funded volume by month, last 12 months',
  'assistant-figures': 'Rundown on Marlowe Street Bakery',
  'assistant-table': 'Deposits, ADB and NSFs on Marlowe Street Bakery by month',
  'assistant-figure': 'Total RTR outstanding',
  'assistant-refused': 'How many deals from Texas?',
};

test('answers', async ({ page, baseURL, capture }, { project }) => {
  test.slow();
  // The projects share one seeded book, and each needs its own hourly limit and history.
  const admin = await ApiUser.signIn(baseURL!, SEEDED_ADMIN);
  const email = `${project.name}-${Date.now()}@harborline.example`;
  const user = await admin.post('/users', {
    email,
    name: 'Alex Moreno',
    role: 'admin',
    password: PASSWORD,
  });
  await openAssistant(page, email);
  await capture('assistant-new');

  for (const [name, question] of Object.entries(QUESTIONS_BY_SCREENSHOT)) {
    await askQuestion(page, question);
    await capture(name);
  }

  await askThroughApi(await ApiUser.signIn(baseURL!, email), ['What bounced this week?']);
  await tapButton(page, 'History');
  await expect(getVisibleText(page, 'What bounced this week?')).toBeVisible();
  await capture('assistant-history');
  await tapButton(page, 'Delete What bounced this week?');
  await capture('assistant-history-delete');

  // An active user would appear in the other projects' lists of colleagues.
  await page.close();
  await admin.patch(`/users/${user.id}`, { active: false });
});

test('assistant states', async ({ page, workspace, capture }) => {
  await workspace.createDeal();
  await workspace.createDeal({ merchantName: LONG_MERCHANT_NAME, amountRequested: '12500000.50' });
  const user = await workspace.createUser('sales', 'Jordan Blake');
  await openAssistant(page, user.email);
  await tapButton(page, 'History');
  await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
  await capture('assistant-history-empty');
  await tapButton(page, 'Ask a question');

  const heldRequest = new Promise<Route>((resolve) =>
    page.route(MESSAGES_URL, resolve, { times: 1 }),
  );
  await tapButton(page, 'Approvals this week');
  const route = await heldRequest;
  await capture('assistant-waiting');
  await route.fulfill({ status: 500 });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('assistant-failed');

  await askQuestion(page, 'Funded volume this year');
  await capture('assistant-not-permitted');
  await askQuestion(page, 'List new deals');
  await capture('assistant-long-names');

  await askThroughApi(user, Array(28).fill('how many deals'));
  await sendQuestion(page, 'Pipeline by status');
  await expect(page.getByRole('alert')).toContainText('Ask again in');
  await capture('assistant-limit');
});

test('a reading to confirm, then offline', async ({ page, workspace, capture }) => {
  await openAssistant(page, workspace.admin.email);
  await askQuestion(page, 'Deals over 150 this month');
  await capture('assistant-confirmation');

  await setOffline(page, true);
  await expect(page.getByRole('status')).toBeVisible();
  await capture('assistant-offline');
});

test('a question that may or may not follow on', async ({ page, workspace, capture }) => {
  await workspace.createDeal();
  await workspace.createDeal({ merchantName: 'Harbor HVAC' });
  await openAssistant(page, workspace.admin.email);
  await askQuestion(page, 'Deals from Summit');
  await askQuestion(page, 'Funded this month');
  await expect(getVisibleText(page, 'New question: Funded this month')).toBeVisible();
  await capture('assistant-topic-choice');
});

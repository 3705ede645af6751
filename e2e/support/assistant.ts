import { expect, type Page } from '@playwright/test';

import { openTab, signIn, tapButton } from './actions';
import type { ApiUser } from './api';

export const MESSAGES_URL = /\/ai\/threads\/[^/]+\/messages/;

export async function openAssistant(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'AI');
  await expect(page.getByRole('button', { name: 'Approvals this week' })).toBeVisible();
}

export function getQuestionInput(page: Page) {
  return page.getByRole('textbox', { name: /^Ask a/ });
}

export async function sendQuestion(page: Page, question: string) {
  await getQuestionInput(page).fill(question);
  await tapButton(page, 'Send');
}

/** Sends `question` and waits for the composer to clear, which it does once there is an answer. */
export async function askQuestion(page: Page, question: string) {
  await sendQuestion(page, question);
  await expect(getQuestionInput(page)).toHaveValue('');
}

/** Asks in a new thread, as the web workspace would. */
export async function askThroughApi(user: ApiUser, questions: string[]) {
  const thread = await user.post('/ai/threads', {});
  for (const content of questions)
    await user.post(`/ai/threads/${thread.id}/messages`, { content });
  return thread;
}

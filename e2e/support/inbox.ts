import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/services/types';

import { openTab, signIn } from './actions';
import type { TestWorkspace } from './api';

export const SUBJECT = 'Marlowe Street Bakery, stips';

interface Email {
  text?: string;
  html?: string;
  pdfName?: string;
  headers?: Record<string, string>;
}

function encodeEmail({ text = 'Can we close today?', html, pdfName, headers }: Email) {
  const allHeaders = {
    From: 'Priya Nair <priya@summitiso.example>',
    Subject: SUBJECT,
    'Message-ID': `<${randomUUID()}@summitiso.example>`,
    'Content-Type': 'multipart/mixed; boundary=part',
    ...headers,
  };
  const parts = [`Content-Type: text/${html ? 'html' : 'plain'}; charset=utf-8\n\n${html ?? text}`];
  if (pdfName) parts.push(`Content-Type: application/pdf; name="${pdfName}"\n\n%PDF-1.4`);
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}\n`);
  return `${headerLines.join('')}\n--part\n${parts.join('\n--part\n')}\n--part--\n`;
}

export async function receiveEmail(
  workspace: TestWorkspace,
  email: Email = {},
): Promise<Schemas['MessageRead']> {
  const headers = { 'Content-Type': 'message/rfc822' };
  return (await workspace.admin.http.post('/inbox/messages', encodeEmail(email), { headers })).data;
}

export async function openInbox(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'Inbox');
}

export function getThreadRows(page: Page) {
  return page.getByTestId('thread-list').getByRole('button');
}

export function getMessageList(page: Page) {
  return page.getByTestId('message-list');
}

export async function openThread(page: Page, subject = SUBJECT) {
  await getThreadRows(page).filter({ hasText: subject }).first().tap();
  await expect(getMessageList(page)).toBeVisible();
}

export function getReplyInput(page: Page) {
  return page.getByRole('textbox', { name: 'Write a reply' });
}

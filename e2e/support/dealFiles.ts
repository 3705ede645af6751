import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openTab, signIn } from './actions';
import type { ApiUser } from './api';

export const getSamplePath = (name: string) => join(__dirname, '..', 'files', name);
export const readSample = (name: string) => readFileSync(getSamplePath(name));

/** Months that end with December 2026, oldest first. */
export function buildMonths(deposits: number[], fields: object = {}) {
  return deposits.map((amount, index) => ({
    month: `2026-${String(13 - deposits.length + index).padStart(2, '0')}`,
    deposits: String(amount),
    avgDailyBalance: String(Math.round(amount / 10)),
    nsfCount: 0,
    negativeDays: 0,
    ...fields,
  }));
}

export function buildPosition(fields: object = {}) {
  const terms = { payment: '385', frequency: 'daily', estBalance: '21560' };
  return { funderName: 'Crestpoint Advance', ...terms, ...fields };
}

export function uploadDocument(user: ApiUser, dealId: string, name: string, content: Buffer) {
  const form = new FormData();
  form.append('kind', 'statement');
  form.append('file', new Blob([new Uint8Array(content)]), name);
  return user.post(`/deals/${dealId}/documents`, form);
}

/** Signs in, and opens a section of the first deal in Cases. */
export async function openFirstDeal(page: Page, email: string, section = 'Analysis') {
  await signIn(page, email);
  await page.getByTestId('case-list').getByRole('button').first().tap();
  await openTab(page, section);
}

import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { getVisibleText, signIn, tapButton } from './support/actions';
import { ApiUser, PASSWORD } from './support/api';
import { expect, test } from './support/fixtures';

async function readEmailedCode(page: Page, email: string): Promise<string> {
  let code: string | undefined;
  await expect(async () => {
    const codes: { email: string; code: string }[] = await (
      await page.request.get('/dev/codes')
    ).json();
    code = codes.find((received) => received.email === email)?.code;
    expect(code).toBeDefined();
  }).toPass({ timeout: 30_000 });
  return code!;
}

async function requestCode(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await tapButton(page, 'Email me a code');
}

test('check 1: an email code opens Cases with only the workspace’s deals', async ({
  page,
  workspace,
}) => {
  await workspace.createDeal({ merchantName: 'Juniper Street Florist' });
  await requestCode(page, workspace.admin.email);

  await page.getByLabel('6-digit code').fill(await readEmailedCode(page, workspace.admin.email));

  await expect(page.getByTestId('case-list').getByRole('button')).toHaveText([
    /Juniper Street Florist/,
  ]);
});

test('check 2: an unknown email shows an error and creates no session', async ({ page }) => {
  await requestCode(page, 'nobody@unknown.example');

  await expect(page.getByRole('alert')).toContainText('No workspace account uses this email');
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('refreshToken');
});

test('a wrong code says how many tries are left', async ({ page, workspace }) => {
  await requestCode(page, workspace.admin.email);
  const code = await readEmailedCode(page, workspace.admin.email);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code isn’t right. 4 tries left.');
});

test('a code is found in a pasted sentence', async ({ page, workspace }) => {
  await requestCode(page, ` ${workspace.admin.email.toUpperCase()} `);
  const code = await readEmailedCode(page, workspace.admin.email);

  await page.getByLabel('6-digit code').fill(`Expires in 10 minutes: ${code}.`);

  await expect(getVisibleText(page, 'No cases yet.')).toBeVisible();
});

test('a restart stays signed in', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await workspace.createDeal({ merchantName: 'Added Before Restart' });

  await page.reload();

  await expect(getVisibleText(page, 'Added Before Restart')).toBeVisible();
});

test('a workspace from the command line shows the deals posted through the API', async ({
  page,
  baseURL,
}) => {
  const email = `owner@${randomUUID().slice(0, 8)}.example`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  databaseUrl.pathname = `/tranche_e2e_${new URL(baseURL!).port}`;
  const command = `-C server run tranche create-workspace --name Acme --admin-name Owner`;
  execFileSync('poetry', [...command.split(' '), '--admin-email', email, '--password-stdin'], {
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
    input: PASSWORD,
  });
  const owner = await ApiUser.signIn(baseURL!, email);
  const broker = await owner.post('/brokers', { name: 'First ISO', email: 'iso@first.example' });
  await owner.post('/deals', {
    merchantName: 'First Merchant',
    brokerId: broker.id,
    amountRequested: '10k',
  });
  await requestCode(page, email);

  await page.getByLabel('6-digit code').fill(await readEmailedCode(page, email));

  await expect(page.getByRole('button', { name: 'First Merchant' })).toContainText('$10,000');
});

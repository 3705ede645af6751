import { tapButton } from '@/e2e/support/actions';

import { expect, test } from './capture';

test('sign-in', async ({ page, workspace, capture }) => {
  await page.goto('/');
  await expect(page.getByLabel('Work email')).toBeVisible();
  await capture('sign-in');

  await page.getByLabel('Work email').fill('nobody@harborline.example');
  await tapButton(page, 'Email me a code');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-unknown-email');

  await page.getByLabel('Work email').fill(workspace.admin.email);
  await tapButton(page, 'Use my password');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-wrong-password');

  await tapButton(page, 'Email me a code instead');
  await page.getByLabel('6-digit code').fill('482');
  await capture('sign-in-code');
  await page.getByLabel('6-digit code').fill('482916');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-wrong-code');
});

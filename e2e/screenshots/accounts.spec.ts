import { signIn, tapButton } from '@/e2e/support/actions';
import { TestWorkspace } from '@/e2e/support/api';
import {
  addAccount,
  configureBiometrics,
  continueWithGoogle,
  enableLock,
  getLockScreen,
  selectMenuItem,
  sendToBackground,
  unlockApp,
} from '@/e2e/support/device';

import { expect, SEEDED_ADMIN, test } from './capture';

const WORKSPACE_NAMES = [
  'Northeastern Consolidated Merchant Funding Partners of America',
  'Atlas Advance',
  'Blue Pine Capital',
];

test('two accounts', async ({ page, capture }) => {
  await signIn(page, 'dana@cedarrock.example');
  await selectMenuItem(page, 'Add account');
  await continueWithGoogle(page, 'personal@mail.example');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('add-account-google-error');

  await continueWithGoogle(page, SEEDED_ADMIN);
  await tapButton(page, 'Profile menu');
  await capture('profile-menu');
});

test('five accounts', async ({ page, baseURL, capture }) => {
  test.slow();
  await signIn(page, SEEDED_ADMIN);
  await addAccount(page, 'dana@cedarrock.example');
  let email = '';
  for (const name of WORKSPACE_NAMES) {
    email = (await TestWorkspace.create(baseURL!, { name })).admin.email;
    await addAccount(page, email);
  }
  await selectMenuItem(page, 'Add account');
  await capture('add-account-limit');

  await page.request.post(`/dev/users/${email}/idle`);
  await page.reload();
  await expect(page.getByRole('status')).toBeVisible();
  await capture('account-picker-expired');

  await tapButton(page, 'Edit');
  await tapButton(page, /^Atlas Advance/);
  await capture('account-picker-remove');
});

test('settings and lock', async ({ page, capture }) => {
  await signIn(page, SEEDED_ADMIN);
  await configureBiometrics(page, { isEnrolled: false });
  await selectMenuItem(page, 'Settings');
  await capture('settings-not-enrolled');
  await tapButton(page, 'Back');

  await configureBiometrics(page, { isEnrolled: true });
  await enableLock(page);
  await sendToBackground(page, 6);
  await capture('lock');

  await configureBiometrics(page, { result: 'failed' });
  await tapButton(page, 'Unlock with Face ID');
  await expect(getLockScreen(page).getByRole('alert')).toBeVisible();
  await capture('lock-failed');

  await tapButton(page, 'Sign out');
  await capture('lock-sign-out');
  await tapButton(page, 'Cancel');

  await unlockApp(page);
  await selectMenuItem(page, 'Settings');
  await capture('settings');
});

test('unreadable keychain', async ({ page, capture }) => {
  await page.addInitScript(() => localStorage.setItem('keychain:accounts', '{'));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('keychain-error');
  await tapButton(page, 'Start over');
  await capture('keychain-start-over');
});

import type { Page } from '@playwright/test';

import type { BiometricSettings } from '@/dev/fakes/biometrics';

import { submitPassword, tapButton } from './actions';
import { expect } from './fixtures';

export async function selectMenuItem(page: Page, name: string | RegExp) {
  await tapButton(page, 'Profile menu');
  await tapButton(page.getByRole('dialog'), name);
}

export async function addAccount(page: Page, email: string) {
  await selectMenuItem(page, 'Add account');
  await submitPassword(page, email);
  await expect(page.getByLabel('Password', { exact: true })).toHaveCount(0);
}

export function configureBiometrics(page: Page, settings: Partial<BiometricSettings>) {
  return page.evaluate((changes) => window.preview.device.biometrics.configure(changes), settings);
}

/** Turns the lock on in Settings. Later prompts are cancelled until `unlockApp`. */
export async function enableLock(page: Page) {
  await configureBiometrics(page, { promptDurationMs: 0 });
  await selectMenuItem(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Lock with Face ID' });
  await toggle.tap();
  await expect(toggle).toBeChecked();
  await configureBiometrics(page, { result: 'cancelled' });
  await tapButton(page, 'Back');
}

export function sendToBackground(page: Page, minuteCount: number) {
  return page.evaluate((durationMs) => {
    const { appState, clock } = window.preview.device;
    appState.setStatus('background');
    clock.advanceTime(durationMs);
    appState.setStatus('active');
  }, minuteCount * 60_000);
}

/** An open sheet has its own lock screen, in front of the app's. */
export function getLockScreen(page: Page) {
  return page.getByRole('dialog', { name: 'Tranche is locked' }).last();
}

export async function unlockApp(page: Page) {
  await configureBiometrics(page, { result: 'success' });
  await tapButton(getLockScreen(page), 'Unlock with Face ID');
  await expect(getLockScreen(page)).toBeHidden();
}

/** Presses a button on the page of the development OpenID provider. */
export async function continueWithGoogle(page: Page, providerButtonName: string) {
  const popup = page.waitForEvent('popup');
  await tapButton(page, 'Continue with Google');
  await (
    await popup
  )
    .getByRole('button', { name: providerButtonName, exact: true })
    .dispatchEvent('click');
}

/** The preview keeps AsyncStorage, the keychain and the private files in localStorage. */
export function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

export async function waitUntilStored(page: Page, ...texts: string[]) {
  for (const text of texts) await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

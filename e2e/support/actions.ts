import { expect, type Locator, type Page } from '@playwright/test';

import { PASSWORD } from './api';

/** Finds text on the screen in front. Screens behind it stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function tapButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).tap();
}

/** Opens a tab of the tab bar or a segment. */
export function openTab(page: Page, label: string) {
  return page.getByRole('tab', { name: new RegExp(`^${label}(,|$)`) }).tap();
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Signs in from the sign-in screen, which must be open. */
export async function submitPassword(page: Page, email: string) {
  await page.getByLabel('Work email').fill(email);
  await tapButton(page, 'Use my password');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Cases', exact: true })).toBeVisible();
}

export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await submitPassword(page, email);
}

export async function openDeal(page: Page, merchantName: string) {
  await page.getByRole('searchbox', { name: 'Search merchant or broker' }).fill(merchantName);
  await page.waitForResponse((response) => response.url().includes('/deals?search='));
  await page.getByRole('button', { name: merchantName }).first().tap();
}

/** Makes the API unreachable, while the preview's own files still load for a cold start. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) {
    await page.route('**/*', (route) =>
      route.request().resourceType() === 'xhr' ? route.abort() : route.fallback(),
    );
  } else {
    await page.unroute('**/*');
  }
  await page.evaluate(() => window.preview.device.connectivity.emit());
}

/** Drags a finger from the middle of `target`. A mouse drag would also press it. */
export async function swipe(target: Locator, distance: { x?: number; y?: number }) {
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const x = box.x + box.width / 2 + ((distance.x ?? 0) * step) / stepCount;
    const y = box.y + box.height / 2 + ((distance.y ?? 0) * step) / stepCount;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Scrolls Cases, which renders rows only as they come near the viewport. */
export async function scrollToCase(page: Page, merchantName: string) {
  const row = page.getByRole('button', { name: merchantName });
  await expect(async () => {
    await page.getByTestId('case-list').evaluate((list) => list.scrollBy(0, 800));
    await row.scrollIntoViewIfNeeded({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await row.tap({ trial: true });
  return row;
}

/** The server handles the next request to `url`, and the app receives a 500. */
export function failNextResponse(page: Page, url: string | RegExp) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 500 });
    },
    { times: 1 },
  );
}

import { getVisibleText, signIn, tapButton } from './support/actions';
import { enableLock, getLockScreen, sendToBackground, unlockApp } from './support/device';
import { expect, test } from './support/fixtures';

test('check 12: after 6 minutes away the lock appears, and opens on the last screen', async ({
  page,
  workspace,
}) => {
  await workspace.createDeal();
  await signIn(page, workspace.admin.email);
  await enableLock(page);
  await page.getByRole('button', { name: 'Marlowe Street Bakery' }).tap();
  const dealHeading = page.getByRole('heading', { name: 'Marlowe Street Bakery' });
  await expect(dealHeading).toBeVisible();

  await sendToBackground(page, 6);
  await expect(getLockScreen(page)).toBeVisible();
  await expect(dealHeading).toBeHidden();
  await unlockApp(page);

  await expect(dealHeading).toBeVisible();
});

test('unlocking returns to the same scroll position', async ({ page }) => {
  await signIn(page, 'walter@harborline.example');
  await enableLock(page);
  const row = page.getByRole('button', { name: /\$/ }).nth(9);
  await row.evaluate((element) => element.scrollIntoView());
  const expectedBox = await row.boundingBox();

  await sendToBackground(page, 6);
  await unlockApp(page);

  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('the lock covers an open sheet, and keeps what was typed in it', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.admin.email);
  await enableLock(page);
  await tapButton(page, 'Filter cases');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /broker/i })
    .tap();
  const brokerSearch = page.getByRole('dialog').getByRole('searchbox');
  await brokerSearch.fill('summit');

  await sendToBackground(page, 6);
  await expect(brokerSearch).toBeHidden();
  await unlockApp(page);

  await expect(brokerSearch).toHaveValue('summit');
});

test('a cold start shows the lock, and then the cases', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await enableLock(page);

  await page.reload();
  await unlockApp(page);

  await expect(getVisibleText(page, 'No cases yet.')).toBeVisible();
});

import { getVisibleText, openTab, signIn, tapButton } from './support/actions';
import { TestWorkspace } from './support/api';
import { addAccount, continueWithGoogle, selectMenuItem } from './support/device';
import { expect, test } from './support/fixtures';

async function createSecondWorkspace(baseURL: string) {
  const workspace = await TestWorkspace.create(baseURL, { name: 'Second Funding' });
  await workspace.createDeal({ merchantName: 'Second Merchant' });
  return workspace;
}

test('check 9: one tap in the profile menu shows the other workspace’s cases', async ({
  page,
  workspace,
  baseURL,
}) => {
  await workspace.createDeal({ merchantName: 'First Merchant' });
  await signIn(page, workspace.admin.email);
  await addAccount(page, (await createSecondWorkspace(baseURL!)).admin.email);
  await expect(getVisibleText(page, 'Second Merchant')).toBeVisible();
  await tapButton(page, 'Profile menu');

  await tapButton(page, /^Test Capital/);

  await expect(getVisibleText(page, 'First Merchant')).toBeVisible();
  await expect(page.getByText('Second Merchant')).toHaveCount(0);
});

test('cancelling "Add account" keeps the screen as it was', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await page.getByRole('searchbox').fill('bakery');
  await selectMenuItem(page, 'Add account');

  await tapButton(page, 'Cancel');

  await expect(page.getByRole('searchbox')).toHaveValue('bakery');
});

test('after a sign-out, the picker opens the other account', async ({
  page,
  workspace,
  baseURL,
}) => {
  await signIn(page, (await createSecondWorkspace(baseURL!)).admin.email);
  await addAccount(page, workspace.admin.email);
  await selectMenuItem(page, 'Sign out');

  await tapButton(page, /^Second Funding/);

  await expect(getVisibleText(page, 'Second Merchant')).toBeVisible();
});

test('a deactivated user is removed from a running app, with a message', async ({
  page,
  workspace,
}) => {
  const { email } = await workspace.createUser('sales', 'Jordan Blake');
  await signIn(page, email);

  await page.request.patch(`/dev/users/${email}`, { data: { active: false } });

  await expect(page.getByRole('status')).toContainText(`${email} was deactivated`);
  await expect(page.getByText('Saved accounts')).toHaveCount(0);
});

test('after 30 days without use, the saved account signs in again', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await page.request.post(`/dev/users/${workspace.admin.email}/idle`);
  await page.reload();
  await expect(page.getByRole('status')).toContainText('has ended');

  await tapButton(page, /^Test Capital/);

  await expect(getVisibleText(page, `Signing in as ${workspace.admin.email}.`)).toBeVisible();
});

test('a role change reaches a running app, which reloads its lists', async ({
  page,
  workspace,
}) => {
  await workspace.createDeal({ merchantName: 'First Merchant' });
  const user = await workspace.createUser('funding', 'Nina Castillo');
  await signIn(page, user.email);
  const fundingTab = page.getByRole('tab', { name: /^Funding/ });
  await expect(fundingTab).toBeVisible();

  await workspace.admin.patch(`/users/${user.session.user.id}`, { role: 'viewer' });

  await expect(fundingTab).toBeHidden();
  await expect(getVisibleText(page, 'First Merchant')).toBeVisible();
});

test('turning funding off closes the Funding tab that is open', async ({ page, workspace }) => {
  await signIn(page, workspace.admin.email);
  await openTab(page, 'Funding');

  await workspace.admin.patch('/workspace', { fundingEnabled: false });

  await expect(page.getByRole('tab', { name: /^Funding/ })).toBeHidden();
  await expect(getVisibleText(page, 'No cases yet.')).toBeVisible();
});

test('a company Google account signs in', async ({ page }) => {
  await page.goto('/');

  await continueWithGoogle(page, 'omar@cedarrock.example');

  await expect(getVisibleText(page, 'Cedar Rock Funding')).toBeVisible();
});

test('a personal Google account is refused', async ({ page }) => {
  await page.goto('/');

  await continueWithGoogle(page, 'personal@mail.example');

  await expect(page.getByRole('alert')).toContainText('isn’t your company’s Google account');
});

import type { Page } from '@playwright/test';

import {
  failNextResponse,
  getVisibleText,
  openTab,
  setOffline,
  tapButton,
} from './support/actions';
import {
  buildMonths,
  buildPosition,
  openFirstDeal,
  readSample,
  uploadDocument,
} from './support/dealFiles';
import { expect, test } from './support/fixtures';

const OFFER_TERMS = { amount: '60000', factorRate: '1.35', termDays: 150 };

async function chooseStatus(page: Page, label: string) {
  await tapButton(page, /Change status$/);
  await page.getByRole('radio', { name: label }).tap();
}

async function changeStatus(page: Page, label: string) {
  await chooseStatus(page, label);
  await tapButton(page, `Move to ${label}`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an underwriter reads a file and takes it from New to Offered', async ({
  page,
  workspace,
}) => {
  const { admin } = workspace;
  const underwriter = await workspace.createUser('underwriter', 'Marcus Obi');
  const { id } = await workspace.createDeal();
  const months = buildMonths([121_500, 115_300, 112_800, 100_000]);
  await admin.put(`/deals/${id}/analysis`, { months });
  await admin.put(`/deals/${id}/positions`, { items: [buildPosition()] });
  await uploadDocument(admin, id, 'Statements.pdf', readSample('statements.pdf'));

  await openFirstDeal(page, underwriter.email);
  await changeStatus(page, 'In review');

  await test.step('Analysis', async () => {
    await expect(getVisibleText(page, '$112.4K')).toBeVisible();
    await expect(getVisibleText(page, 'Deposits down 3 months running')).toBeVisible();
    await expect(page.getByRole('img', { name: 'December 2026 $100,000' })).toBeVisible();
  });

  await test.step('Positions', async () => {
    await openTab(page, 'Positions');
    await expect(getVisibleText(page, 'Crestpoint Advance')).toBeVisible();
    await expect(getVisibleText(page, '7.2%')).toBeVisible();
  });

  await test.step('Documents', async () => {
    await openTab(page, 'Documents');
    await tapButton(page, /Statements\.pdf/);
    await expect(getVisibleText(page, 'Page 1 of 3')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Page 1:.*\$101,700\.00/ })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('Offers', async () => {
    await openTab(page, 'Offers');
    await tapButton(page, 'New offer');
    await page.getByLabel('Amount').fill('60k');
    await page.getByLabel('Factor rate').fill('1.35');
    await page.getByLabel('Term in banking days').fill('150');
    await expect(getVisibleText(page, '$540.00')).toBeVisible();
    await expect(getVisibleText(page, '17.3% of deposits, with existing positions')).toBeVisible();
    await tapButton(page, 'Save draft');
    await tapButton(page, 'Mark sent');
    await expect(getVisibleText(page, 'Sent')).toBeVisible();
  });

  await changeStatus(page, 'Offered');
  await openTab(page, 'Activity');
  await expect(getVisibleText(page, 'Marcus Obi moved this to')).toHaveCount(2);
  expect((await admin.get(`/deals/${id}`)).status).toBe('offered');
  expect((await admin.get(`/deals/${id}/offers`)).items).toMatchObject([
    { amount: '60000.00', status: 'sent' },
  ]);
});

test('a colleague’s earlier change is named, and stays', async ({ page, workspace }) => {
  const underwriter = await workspace.createUser('underwriter', 'Marcus Obi');
  const { id } = await workspace.createDeal();
  await openFirstDeal(page, workspace.admin.email);
  await chooseStatus(page, 'In review');

  await underwriter.post(`/deals/${id}/status-changes`, {
    status: 'approved',
    expectedStatus: 'new',
  });
  await expect(page.getByLabel('Approved. Change status')).toBeAttached();
  await tapButton(page, 'Move to In review');

  await expect(page.getByRole('alert')).toContainText(
    'Marcus Obi already moved this deal to Approved.',
  );
  expect((await underwriter.get(`/deals/${id}`)).status).toBe('approved');
});

test('sales reassigns a deal', async ({ page, workspace }) => {
  const sales = await workspace.createUser('sales', 'Jordan Blake');
  await workspace.createDeal();
  await openFirstDeal(page, sales.email);

  await tapButton(page, 'Unassigned. Change assignee');
  await page.getByRole('radio', { name: 'Dana Reyes' }).tap();

  await expect(page.getByLabel('Assigned to Dana Reyes. Change assignee')).toBeVisible();
});

test('a draft offer is edited in place', async ({ page, workspace }) => {
  const { id } = await workspace.createDeal();
  await workspace.admin.post(`/deals/${id}/offers`, OFFER_TERMS);
  await openFirstDeal(page, workspace.admin.email, 'Offers');

  await tapButton(page, 'Edit terms');
  await page.getByRole('checkbox', { name: 'Weekly' }).tap();
  await tapButton(page, 'Save draft');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, '$2,700.00')).toBeVisible();
  await expect(getVisibleText(page, 'Draft')).toHaveCount(1);
});

test('a mention from the picker notifies the colleague', async ({ page, workspace }) => {
  const underwriter = await workspace.createUser('underwriter', 'Marcus Obi');
  await workspace.createDeal();
  await openFirstDeal(page, workspace.admin.email, 'Activity');

  await page.getByLabel('Comment or @mention').pressSequentially('Hi @ob');
  await tapButton(page, 'Mention Marcus Obi');
  await page.keyboard.type('see December');
  await tapButton(page, 'Send');

  await expect(page.getByTestId('deal-content')).toContainText('Hi @Marcus Obi see December');
  expect((await underwriter.get('/notifications')).items).toMatchObject([{ type: 'mention' }]);
});

test('a comment whose response was lost posts once on retry', async ({ page, workspace }) => {
  const { id } = await workspace.createDeal();
  await openFirstDeal(page, workspace.admin.email, 'Activity');
  await failNextResponse(page, '**/comments');
  const input = page.getByLabel('Comment or @mention');

  await input.fill('Stips are in');
  await tapButton(page, 'Send');
  await expect(page.getByRole('alert')).toBeVisible();
  await tapButton(page, 'Send');

  await expect(input).toHaveValue('');
  expect((await workspace.admin.get(`/deals/${id}/activity`)).items).toHaveLength(1);
});

test('offline, a section that was never opened shows its saved content', async ({
  page,
  workspace,
}) => {
  const { id } = await workspace.createDeal();
  await workspace.admin.post(`/deals/${id}/offers`, OFFER_TERMS);
  const offersResponse = page.waitForResponse(/\/offers$/, { timeout: 0 });
  await openFirstDeal(page, workspace.admin.email);
  await (await offersResponse).finished();

  await setOffline(page, true);
  await openTab(page, 'Offers');

  await expect(getVisibleText(page, '$540.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New offer' })).toBeDisabled();
  await expect(page.getByRole('button', { name: /Change status$/ })).toBeDisabled();
});

import {
  closeSheet,
  getVisibleText,
  openDeal,
  openTab,
  setOffline,
  signIn,
  tapButton,
} from '@/e2e/support/actions';
import {
  buildMonths,
  buildPosition,
  getSamplePath,
  openFirstDeal,
  readSample,
  uploadDocument,
} from '@/e2e/support/dealFiles';

import { expect, LONG_MERCHANT_NAME, SEEDED_ADMIN, test } from './capture';

const SECTIONS = ['Analysis', 'Positions', 'Documents', 'Offers', 'Activity'];
const SECTION_URL = /\/deals\/[^/]+\/(analysis|positions|documents|offers|activity)/;

test.slow();

test('deal sections and sheets', async ({ page, capture }) => {
  await signIn(page, SEEDED_ADMIN);
  await openDeal(page, 'Marlowe Street Bakery');
  await expect(getVisibleText(page, 'Monthly deposits')).toBeVisible();

  await tapButton(page, /Change status$/);
  await page.getByRole('radio', { name: 'Declined' }).tap();
  await tapButton(page, 'Move to Declined');
  await capture('deal-status');
  await closeSheet(page);
  await tapButton(page, /Change assignee$/);
  await capture('deal-assignee');
  await closeSheet(page);

  for (const section of SECTIONS) {
    await openTab(page, section);
    await capture(`deal-${section.toLowerCase()}`);
  }
  await page
    .getByLabel('Comment or @mention')
    .fill('Stips are in. Can you take a last look today, @');
  await capture('deal-mention');

  await openTab(page, 'Offers');
  await tapButton(page, 'New offer');
  await page.getByLabel('Factor rate').fill('2.5');
  await tapButton(page, 'Save draft');
  await capture('deal-offer-invalid');
  await page.getByLabel('Factor rate').fill('1.35');
  await page.getByLabel('Term in banking days').fill('110');
  await expect(getVisibleText(page, 'Daily payment')).toBeVisible();
  await capture('deal-offer-preview');
  await closeSheet(page);
  await getVisibleText(page, 'Not saved').evaluate((pill) =>
    pill.scrollIntoView({ block: 'center' }),
  );
  await capture('deal-offer-unsaved');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Edit terms');
  await page.getByLabel('Factor rate').fill('1.38');
  await expect(getVisibleText(page, 'Weekly payment')).toBeVisible();
  await capture('deal-offer-edit');
  await closeSheet(page);
  await capture('deal-offer-unsaved-edit');

  await openTab(page, 'Documents');
  await page.getByRole('button', { name: 'statement.pdf' }).first().tap();
  await expect(page.getByRole('img', { name: 'Total deposits' })).toBeVisible();
  await capture('document-pdf');
});

test('deal of a read-only role', async ({ page, capture }) => {
  await signIn(page, 'walter@harborline.example');
  await openDeal(page, 'Marlowe Street Bakery');
  await openTab(page, 'Offers');
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await capture('deal-offers-viewer');
});

test('deal with extreme content, offline', async ({ page, workspace, capture }) => {
  const { admin } = workspace;
  const { id } = await workspace.createDeal({
    merchantName: LONG_MERCHANT_NAME,
    amountRequested: '12500000.50',
    merchantPhone: '(212) 555-0134',
  });
  const deposits = [61, 75, 92, 88, 104, 125, 98, 120, 110, 95, 70].map((units) => units * 100_500);
  const months = [
    ...buildMonths(deposits, { nsfCount: 12, negativeDays: 14, avgDailyBalance: '-120500' }),
    { ...buildMonths([2_100_000])[0], month: '2027-01', isPartial: true },
  ];
  await admin.put(`/deals/${id}/analysis`, { months });
  const position = { funderName: LONG_MERCHANT_NAME, payment: '95000', estBalance: '12500000' };
  await admin.put(`/deals/${id}/positions`, {
    items: [buildPosition(position), buildPosition(position)],
  });
  await admin.post(`/deals/${id}/offers`, {
    amount: '12500000.50',
    factorRate: '1.4999',
    termDays: 730,
  });
  await admin.post(`/deals/${id}/status-changes`, {
    status: 'contracts_out',
    expectedStatus: 'new',
    reason: 'The merchant signed the term sheet after a call with the broker.',
  });
  await admin.post(`/deals/${id}/comments`, {
    body: `See https://example.com/${'statements'.repeat(8)}`,
  });
  await uploadDocument(
    admin,
    id,
    `${LONG_MERCHANT_NAME} statements.pdf`,
    readSample('statements.pdf'),
  );

  await openFirstDeal(page, admin.email);
  await expect(getVisibleText(page, 'Monthly deposits')).toBeVisible();
  await capture('deal-extreme');
  const title = page.getByRole('heading', { name: LONG_MERCHANT_NAME });
  await title.tap();
  await capture('deal-extreme-full-title');
  await title.tap();
  await page
    .getByRole('img', { name: /^Deposits/ })
    .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  await capture('deal-extreme-chart');
  await getVisibleText(page, /^Month to date$|, month to date$/).evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await capture('deal-extreme-months');
  await setOffline(page, true);
  await expect(page.getByRole('status')).toBeVisible();
  for (const section of SECTIONS) {
    await openTab(page, section);
    await capture(`deal-${section.toLowerCase()}-offline`);
  }
});

test('deal sections without content', async ({ page, workspace, capture }) => {
  async function captureSections(state: string) {
    for (const section of SECTIONS) {
      await openTab(page, section);
      await capture(`deal-${section.toLowerCase()}-${state}`);
    }
  }

  for (const merchantName of ['Harbor HVAC', 'Tony’s Pizza', 'Casa Verde']) {
    await workspace.createDeal({ merchantName });
  }
  await openFirstDeal(page, workspace.admin.email);
  await expect(getVisibleText(page, 'No bank analysis yet')).toBeVisible();
  await captureSections('empty');

  await page.route(SECTION_URL, (route) => route.fulfill({ status: 500 }));
  await tapButton(page, 'Back');
  await tapButton(page, /Tony’s Pizza/);
  await captureSections('error');

  await page.route(SECTION_URL, () => undefined);
  await tapButton(page, 'Back');
  await tapButton(page, /Harbor HVAC/);
  await capture('deal-analysis-loading');
  await openTab(page, 'Offers');
  await capture('deal-offers-loading');
});

test('documents of each type', async ({ page, workspace, capture }) => {
  const { id } = await workspace.createDeal();
  await workspace.admin.put(`/deals/${id}/analysis`, { months: buildMonths([98_400]) });
  await uploadDocument(workspace.admin, id, 'Voided check.png', readSample('check.png'));
  await uploadDocument(workspace.admin, id, 'Tax return.pdf', readSample('protected.pdf'));
  await uploadDocument(workspace.admin, id, 'Receivables.csv', Buffer.from('customer,amount'));
  await uploadDocument(workspace.admin, id, 'Statements.pdf', readSample('statements.pdf'));
  await openFirstDeal(page, workspace.admin.email);
  await capture('deal-one-month');

  await openTab(page, 'Documents');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add document');
  await (await fileChooser).setFiles(getSamplePath('statements.pdf'));
  await capture('deal-upload');
  await closeSheet(page);

  await tapButton(page, /Voided check/);
  await capture('document-image');
  await tapButton(page, 'Back');
  await tapButton(page, /Tax return/);
  await expect(getVisibleText(page, 'This PDF needs a password')).toBeVisible();
  await capture('document-password');
  await tapButton(page, 'Back');
  await tapButton(page, /Receivables/);
  await capture('document-no-preview');
  await tapButton(page, 'Back');
  await page.route('**/content', () => undefined);
  await tapButton(page, /Statements/);
  await capture('document-downloading');
});

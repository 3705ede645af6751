import { getVisibleText, setOffline, tapButton } from './support/actions';
import { getSamplePath, openFirstDeal, readSample, uploadDocument } from './support/dealFiles';
import { test as base, expect } from './support/fixtures';

const test = base.extend<{ openDocument(name: string, content: Buffer): Promise<void> }>({
  openDocument: async ({ page, workspace }, provide) =>
    provide(async (name, content) => {
      const { id } = await workspace.createDeal();
      await uploadDocument(workspace.admin, id, name, content);
      await openFirstDeal(page, workspace.admin.email, 'Documents');
      await page.getByRole('button', { name }).tap();
    }),
});

test('Zoom in widens the pages of a PDF', async ({ page, openDocument, viewport }) => {
  await openDocument('Statements.pdf', readSample('statements.pdf'));
  const firstPage = page.getByRole('img', { name: /^Page 1:/ });

  await tapButton(page, 'Zoom in');

  await expect(firstPage).toHaveCSS('width', `${viewport!.width * 1.5}px`);
});

test('a PDF with a password gets a plain message', async ({ page, openDocument }) => {
  await openDocument('Protected.pdf', readSample('protected.pdf'));

  await expect(getVisibleText(page, 'This PDF needs a password')).toBeVisible();
});

test('a damaged PDF gets a plain message', async ({ page, openDocument }) => {
  await openDocument('Damaged.pdf', readSample('statements.pdf').subarray(0, 60));

  await expect(getVisibleText(page, 'This PDF can’t be opened')).toBeVisible();
});

test('a spreadsheet goes to the share sheet', async ({ page, openDocument }) => {
  const sharedFile = page.waitForEvent('download', { timeout: 0 });

  await openDocument('Receivables.csv', Buffer.from('customer,amount'));

  const stream = await (await sharedFile).createReadStream();
  expect((await stream.toArray()).join('')).toBe('customer,amount');
});

test('a file that was opened before opens offline', async ({ page, openDocument }) => {
  await openDocument('Statements.pdf', readSample('statements.pdf'));
  await expect(getVisibleText(page, 'Page 1 of 3')).toBeVisible();
  await tapButton(page, 'Back');

  await setOffline(page, true);
  await tapButton(page, /Statements\.pdf/);

  await expect(getVisibleText(page, 'Page 1 of 3')).toBeVisible();
});

test('an image from the phone is uploaded and opens', async ({ page, workspace }) => {
  await workspace.createDeal();
  await openFirstDeal(page, workspace.admin.email, 'Documents');
  const fileChooser = page.waitForEvent('filechooser');

  await tapButton(page, 'Add document');
  await (await fileChooser).setFiles(getSamplePath('check.png'));
  await page.getByRole('checkbox', { name: 'Other' }).tap();
  await tapButton(page, 'Upload');
  await tapButton(page, /^check\.png Other/);

  await expect(page.getByRole('img', { name: 'check.png' })).toBeAttached();
});

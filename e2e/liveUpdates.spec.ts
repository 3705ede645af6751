import type { Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getVisibleText, scrollToCase, signIn, submitPassword, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForSockets } from './support/notifications';

const SECOND_SERVER_PORT_OFFSET = 50;

const getRow = (page: Page, name: string) => page.getByRole('button', { name });

/** Starts another server process on the test database, and returns a function that stops it. */
async function startSecondServer(mainPort: number, url: string) {
  const { port } = new URL(url);
  const command = `-C server run python -m dev --database tranche_e2e_${mainPort} serve --no-worker --port ${port} --preview ../dev/dist`;
  const server = spawn('poetry', command.split(' '), { stdio: 'ignore' });
  const exit = once(server, 'exit');
  async function stopServer() {
    server.kill('SIGTERM');
    await exit;
  }
  try {
    await expect(() => fetch(`${url}/health`)).toPass({ timeout: 80_000 });
  } catch (error) {
    await stopServer();
    throw error;
  }
  return stopServer;
}

test('a change made through the API shows on the open deal', async ({ page, workspace }) => {
  const deal = await workspace.createDeal();
  await signIn(page, workspace.admin.email);
  await getRow(page, deal.merchantName).tap();
  await waitForSockets(page);

  await workspace.admin.patch(`/deals/${deal.id}`, { merchantName: 'Renamed Bakery' });

  await expect(page.getByRole('heading', { name: 'Renamed Bakery' })).toBeVisible();
});

test('a scrolled list updates a row in place, and offers the new rows', async ({
  page,
  workspace,
}) => {
  const deals = await workspace.createNumberedDeals(60);
  await signIn(page, workspace.admin.email);
  const row = await scrollToCase(page, 'Merchant 41 Inc');
  const boxBefore = await row.boundingBox();

  await workspace.admin.patch(`/deals/${deals[40]!.id}`, { amountRequested: '12345' });
  await workspace.createDeal({ merchantName: 'Newest Diner' });

  await expect(row).toContainText('$12,345');
  await expect(getRow(page, 'New updates')).toBeVisible();
  expect(await row.boundingBox()).toEqual(boxBefore);
  await tapButton(page, 'New updates');
  await expect(getRow(page, 'Newest Diner')).toBeInViewport();
});

test('a list does not move while a finger is on it', async ({ page, workspace }) => {
  const deal = await workspace.createDeal();
  await signIn(page, workspace.admin.email);
  const row = getRow(page, deal.merchantName);
  const box = (await row.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: box.x + 20, y: box.y + 300 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });

  await workspace.admin.patch(`/deals/${deal.id}`, { amountRequested: '11111' });
  await workspace.createDeal({ merchantName: 'Newest Diner' });
  await workspace.admin.patch(`/brokers/${workspace.broker.id}`, { name: 'Renamed ISO' });

  await expect(row).toContainText('Renamed ISO');
  expect(await row.boundingBox()).toEqual(box);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(getRow(page, 'Newest Diner')).toBeVisible();
});

test('after a server restart the app shows what it missed', async ({
  page,
  workspace,
  baseURL,
}) => {
  test.slow();
  const mainPort = Number(new URL(baseURL!).port);
  const url = `http://localhost:${mainPort + SECOND_SERVER_PORT_OFFSET}`;
  let stopServer = await startSecondServer(mainPort, url);
  try {
    await page.goto(url);
    await submitPassword(page, workspace.admin.email);
    await waitForSockets(page);

    await stopServer();
    await expect(getVisibleText(page, /^You’re offline/)).toBeVisible();
    await workspace.createDeal({ merchantName: 'Missed Diner' });
    stopServer = await startSecondServer(mainPort, url);

    await expect(getRow(page, 'Missed Diner')).toBeVisible({ timeout: 30_000 });
    await expect(getVisibleText(page, /^You’re offline/)).toHaveCount(0);
  } finally {
    await stopServer();
  }
});

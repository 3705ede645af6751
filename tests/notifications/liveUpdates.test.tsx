import { screen } from '@testing-library/react-native';

import { createBatcher } from '@/lib/batcher';
import { keepRowOrder } from '@/lib/rowOrder';
import { api, LIST_ID } from '@/services/api';
import { dealsApi } from '@/services/dealsApi';
import { renderSignedInApp, startRuntime, startServer } from '@/tests/support/app';
import { acceptSockets } from '@/tests/support/fakeSockets';
import { buildDeal, buildPage, buildSession } from '@/tests/support/records';

import { ACCOUNT_ID } from './support';

async function renderConnectedApp() {
  const { server } = await renderSignedInApp();
  const sockets = acceptSockets(server);
  await sockets.waitForConnection();
  const renameDeal = (merchantName) =>
    (server.routes['GET /deals'] = buildPage([buildDeal({ merchantName })]));
  return { server, sockets, renameDeal };
}

test('a burst of 500 changes causes a few refetches', async () => {
  const { server, sockets, renameDeal } = await renderConnectedApp();
  const initialCount = server.getRequests('GET /deals').length;

  for (let index = 0; index < 500; index++) {
    renameDeal(`Version ${index}`);
    sockets.emit('record:changed', { type: 'deal', id: `deal-${index}` });
  }

  await screen.findByText('Version 499');
  expect(server.getRequests('GET /deals').length - initialCount).toBeLessThanOrEqual(4);
});

test('a reconnect shows what changed while the socket was down', async () => {
  const { sockets, renameDeal } = await renderConnectedApp();

  sockets.disconnectAll();
  renameDeal('Missed Diner');

  expect(await screen.findByText('Missed Diner')).toBeOnTheScreen();
});

test('a new notification raises the badge', async () => {
  const { server, sockets } = await renderConnectedApp();

  server.routes['GET /notifications/summary'] = { unreadCount: 4 };
  sockets.emit('notification:new', { id: 'n', type: 'mention' });

  expect(await screen.findByRole('tab', { name: 'Notifications, 4 unread' })).toBeOnTheScreen();
});

describe('createBatcher', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('flushes 500 items that arrive over 10 seconds in 6 batches', () => {
    const batches = [];
    const batcher = createBatcher((items) => batches.push(items));

    for (let item = 0; item < 500; item++) {
      batcher.add([item]);
      jest.advanceTimersByTime(20);
    }
    jest.runAllTimers();

    expect(batches.flat()).toHaveLength(500);
    expect(batches).toHaveLength(6);
  });

  test('is quick again after a burst', () => {
    const flush = jest.fn();
    const batcher = createBatcher(flush);
    batcher.add(['first']);
    jest.runAllTimers();

    batcher.add(['second']);
    jest.advanceTimersByTime(150);

    expect(flush).toHaveBeenLastCalledWith(['second']);
  });
});

test.each([
  ['updates a moved row in place', 'a b c', 'b2 a c', 'a b2 c'],
  ['holds back a new first row', 'a b', 'n a b', 'a b'],
  ['appends the next page', 'a b', 'n a b c d', 'a b c d'],
  ['remembers the place of a row that is gone', 'a b c', 'a c', 'a b c'],
  ['starts again when no row is left', 'a b', 'x y', 'x y'],
])('keepRowOrder %s', (_, previous, latest, expected) => {
  const rows = keepRowOrder(previous.split(' '), latest.split(' '), (row) => row[0]);

  expect(rows.join(' ')).toBe(expected);
});

describe('a list of 30 pages', () => {
  const PAGE_SIZE = 2;

  async function loadLongList() {
    const deals = Array.from({ length: 70 }, (_, index) => buildDeal({ id: `deal-${index}` }));
    const server = await startServer({
      'GET /deals': ({ params }) => {
        const start = deals.findIndex(({ id }) => id === params.get('cursor')) + 1;
        const items = deals.slice(start, start + PAGE_SIZE);
        return buildPage(items, items.at(-1).id);
      },
    });
    const { runtime } = await startRuntime(server);
    await runtime.accountManager.addAccount(buildSession(), 'code');
    const { store } = runtime.accountManager.getResources(ACCOUNT_ID);
    const { initiate, select } = dealsApi.endpoints.listDeals;
    for (let pageCount = 0; pageCount < 30; pageCount++) {
      await store.dispatch(initiate({}, { direction: 'forward' }));
    }
    return {
      deals,
      countRefetchRequests: () => server.getRequests('GET /deals').length - 30,
      getRows: () => select({})(store.getState()).data.pages.flatMap(({ items }) => items),
      invalidate() {
        store.dispatch(api.util.invalidateTags([{ type: 'Deal', id: LIST_ID }]));
        return Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
      },
    };
  }

  test('is refetched with three requests', async () => {
    const { countRefetchRequests, invalidate } = await loadLongList();

    await invalidate();

    expect(countRefetchRequests()).toBe(3);
  });

  test('gains a new first row and loses none', async () => {
    const { deals, getRows, invalidate } = await loadLongList();

    deals.unshift(buildDeal({ id: 'new' }));
    await invalidate();

    expect(getRows()).toEqual(deals.slice(0, 61));
  });

  test('shows a change to a row near its end', async () => {
    const { deals, getRows, invalidate } = await loadLongList();

    deals[57].merchantName = 'Renamed Diner';
    await invalidate();

    expect(getRows()[57].merchantName).toBe('Renamed Diner');
  });
});

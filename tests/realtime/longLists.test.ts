import { api, LIST_ID } from '@/services/api';
import { dealsApi } from '@/services/dealsApi';
import { HARBORLINE_ID } from '@/tests/support/accounts';
import { startRuntime, startServer } from '@/tests/support/app';
import { buildDeal, buildPage, buildSession } from '@/tests/support/records';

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
  const { store } = runtime.accountManager.getResources(HARBORLINE_ID);
  const { initiate, select } = dealsApi.endpoints.listDeals;
  for (let pageCount = 0; pageCount < 30; pageCount++) {
    await store.dispatch(initiate({}, { direction: 'forward' }));
  }
  return {
    deals,
    countRefetchRequests: () => server.getRequests('GET /deals').length - 30,
    getRows: () => select({})(store.getState()).data.pages.flatMap(({ items }) => items),
    invalidateList() {
      store.dispatch(api.util.invalidateTags([{ type: 'Deal', id: LIST_ID }]));
      return Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    },
  };
}

test('a list of 30 pages is refetched with three requests', async () => {
  const { countRefetchRequests, invalidateList } = await loadLongList();

  await invalidateList();

  expect(countRefetchRequests()).toBe(3);
});

test('a list of 30 pages gains a new first row and loses none', async () => {
  const { deals, getRows, invalidateList } = await loadLongList();

  deals.unshift(buildDeal({ id: 'new' }));
  await invalidateList();

  expect(getRows()).toEqual(deals.slice(0, 61));
});

test('a list of 30 pages shows a change to a row near its end', async () => {
  const { deals, getRows, invalidateList } = await loadLongList();

  deals[57].merchantName = 'Renamed Diner';
  await invalidateList();

  expect(getRows()[57].merchantName).toBe('Renamed Diner');
});

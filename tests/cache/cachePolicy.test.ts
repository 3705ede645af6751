import { selectStoredEntries } from '@/store/cachePolicy';

const buildEntry = (originalArgs, fields = {}) => ({
  status: 'fulfilled',
  originalArgs,
  data: { value: 1 },
  startedTimeStamp: 0,
  ...fields,
});

function buildDealEntries(dealCount, fields = {}) {
  return Object.fromEntries(
    Array.from({ length: dealCount }, (_, index) =>
      ['deal', 'offers'].map((section) => [
        `${section}-${index}`,
        buildEntry({ dealId: `deal-${index}` }, { startedTimeStamp: index + 1, ...fields }),
      ]),
    ).flat(),
  );
}

test('only the first page of a list is stored', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  const { list } = selectStoredEntries({ list: buildEntry({}, { data }) });

  expect(list.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('search results are not stored', () => {
  expect(selectStoredEntries({ list: buildEntry({ search: 'tony' }) })).toEqual({});
});

test('a record that the server no longer shows is not stored', () => {
  const entry = buildEntry({ dealId: 'deal-1' }, { error: { code: 'not_found', status: 404 } });

  expect(selectStoredEntries({ deal: entry })).toEqual({});
});

test('an entry in the middle of a refetch is stored as fulfilled', () => {
  const { list } = selectStoredEntries({ list: buildEntry({}, { status: 'pending' }) });

  expect(list.status).toBe('fulfilled');
});

test('all sections of the 30 latest deals are stored', () => {
  const storedKeys = Object.keys(selectStoredEntries(buildDealEntries(31)));

  expect(storedKeys).toHaveLength(60);
  expect(storedKeys).not.toContain('deal-0');
});

test('the lists take priority over large records within 1 MB', () => {
  const stored = selectStoredEntries({
    ...buildDealEntries(30, { data: 'é"'.repeat(10_000) }),
    list: buildEntry({}),
  });

  expect(Buffer.byteLength(JSON.stringify(JSON.stringify(stored)))).toBeLessThan(1_000_000);
  expect(Object.keys(stored)).toEqual(expect.arrayContaining(['list', 'deal-29']));
});

test('only the five latest filters of Cases are stored, beside the whole list', () => {
  const buildList = (params, startedTimeStamp) =>
    buildEntry(params, { endpointName: 'listDeals', startedTimeStamp });
  const filteredLists = [1, 2, 3, 4, 5, 6].map((n) => [n, buildList({ brokerId: `b-${n}` }, n)]);

  const stored = selectStoredEntries({
    ...Object.fromEntries(filteredLists),
    all: buildList({}, 0),
  });

  expect(Object.keys(stored)).toEqual(['2', '3', '4', '5', '6', 'all']);
});

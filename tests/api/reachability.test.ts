import { waitFor } from '@testing-library/react-native';

import { createHttpClient } from '@/lib/api/http';
import { Reachability } from '@/lib/api/reachability';
import { startServer } from '@/tests/support/app';
import { DISCONNECT, Reply, withholdResponse } from '@/tests/support/fakeServer';

const HEALTH = 'GET /health';

let reachability;

afterEach(() => reachability.stop());

async function startObservedClient(routes) {
  const server = await startServer(routes);
  reachability = new Reachability(server.url);
  const http = reachability.observe(createHttpClient(server.url));
  const probe = jest.spyOn(reachability, 'probe');
  const listener = jest.fn();
  reachability.subscribe(listener);
  const requestDeals = (config) => http.get('/deals', config).catch((error) => error);
  return { listener, probe, requestDeals, server };
}

test.each([
  { name: 'a dropped connection', route: DISCONNECT },
  { name: 'a proxy’s 502', route: new Reply(502) },
  { name: 'the server’s 503', route: new Reply(503, { code: 'service_unavailable' }) },
  { name: 'a timeout', route: withholdResponse, config: { timeout: 1 } },
])('$name is offline when /health fails too', async ({ route, config }) => {
  const { requestDeals } = await startObservedClient({ 'GET /deals': route, [HEALTH]: DISCONNECT });

  await requestDeals(config);

  await waitFor(() => expect(reachability.isOffline()).toBe(true));
});

test('the app stays online while the probe is in flight', async () => {
  const { requestDeals, server } = await startObservedClient({
    'GET /deals': DISCONNECT,
    [HEALTH]: withholdResponse,
  });

  await requestDeals();

  await waitFor(() => expect(server.getRequests(HEALTH)).toHaveLength(1));
  expect(reachability.isOffline()).toBe(false);
});

test('one failing route is not offline while /health responds', async () => {
  const { listener, probe, requestDeals } = await startObservedClient({ 'GET /deals': DISCONNECT });

  await requestDeals();
  await probe.mock.results[0].value;

  expect(listener).not.toHaveBeenCalled();
});

test.each([404, 500])('a %i starts no probe', async (status) => {
  const { probe, requestDeals } = await startObservedClient({ 'GET /deals': new Reply(status) });

  await requestDeals();

  expect(probe).not.toHaveBeenCalled();
});

test('while offline, the probe repeats until the server responds', async () => {
  const { listener, server } = await startObservedClient({ [HEALTH]: DISCONNECT });
  await reachability.probe();

  server.routes[HEALTH] = { database: 'ok' };

  await waitFor(() => expect(listener.mock.calls).toEqual([[true], [false]]));
});

test('a successful request ends the offline state', async () => {
  const { requestDeals } = await startObservedClient({ [HEALTH]: DISCONNECT });
  await reachability.probe();

  await requestDeals();

  expect(reachability.isOffline()).toBe(false);
});

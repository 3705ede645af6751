import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeDevice } from '@/dev/fakes/device';
import { api } from '@/services/api';
import { createRuntime } from '@/store/runtime';

import { startFakeServer } from './fakeServer';
import { buildDeal, buildPage, buildSession } from './records';

const cleanups = [];

afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Starts a fake server with a signed-in user's usual routes, and `routes` over them. */
export async function startServer(routes = {}, session = buildSession()) {
  const { user, workspace, permissions } = session;
  const server = await startFakeServer({
    'GET /health': { database: 'ok' },
    'POST /auth/refresh': session,
    'GET /me': { user, workspace, permissions },
    'GET /deals': buildPage([buildDeal()]),
    'GET /deals/deal-1': buildDeal(),
    ...routes,
  });
  cleanups.push(server.stop);
  return server;
}

/** Builds a runtime whose sockets, timers and writes stop after the test. */
export function createTestRuntime(server, adapters) {
  const runtime = createRuntime(server.url, adapters);
  const getResources = jest.spyOn(runtime.accountManager, 'getResources');
  cleanups.push(() => {
    runtime.sockets.stop();
    runtime.reachability.stop();
    getResources.mock.results.forEach(({ value: { persistor, store } }) => {
      // A throttled write would otherwise land in the next test's AsyncStorage.
      persistor.pause();
      void persistor.flush();
      // Resetting a store cancels the timers of its cache.
      store.dispatch(api.util.resetApiState());
    });
  });
  return runtime;
}

/** Starts the app's runtime. The same `storage` again is a cold start of the same phone. */
export async function startRuntime(server, storage = createMemoryStorage()) {
  const device = createFakeDevice(storage);
  const runtime = createTestRuntime(server, device);
  await runtime.loaded;
  return { device, runtime, storage };
}

/** Renders the whole app, signed in and on Cases. */
export async function renderSignedInApp(routes = {}, session = buildSession()) {
  const server = await startServer(routes, session);
  const phone = await startRuntime(server);
  await phone.runtime.accountManager.addAccount(session, 'code');
  render(<App runtime={phone.runtime} />);
  await screen.findByRole('heading', { name: 'Cases' });
  return { server, ...phone };
}

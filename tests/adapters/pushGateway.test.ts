import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createPushGateway, POLL_TASK_NAME } from '@/adapters/pushGateway';
import { createFakeDevice } from '@/dev/fakes/device';
import { createFakeStorage } from '@/dev/fakes/storage';
import { HARBORLINE_ID } from '@/tests/support/accounts';
import {
  createMemoryStorage,
  createTestRuntime,
  startRuntime,
  startServer,
} from '@/tests/support/app';
import { buildNotification } from '@/tests/support/notifications';
import { buildPage, buildSession } from '@/tests/support/records';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

const runBackgroundTask = () => TaskManager.defineTask.mock.lastCall[1]();

const buildAtMinute = (minute, fields = {}) =>
  buildNotification({ id: `at-${minute}`, createdAt: `2027-01-05T15:${minute}:00Z`, ...fields });

/** `lists` maps an account id to its notifications, newest first, or to an error. */
function startGateway(lists, storage = createMemoryStorage()) {
  const listeners = new Map();
  const environment = {
    loaded: Promise.resolve(),
    getHttp: (accountId) => ({
      async get() {
        if (lists[accountId] instanceof Error) throw lists[accountId];
        return { data: buildPage([...lists[accountId]]) };
      },
    }),
    getSocket: (accountId) => ({
      on(name, listener) {
        listeners.set(`${accountId} ${name}`, listener);
        return () => listeners.delete(`${accountId} ${name}`);
      },
    }),
  };
  const gateway = createPushGateway(environment, createFakeStorage(storage, 'files'));
  const messages = [];
  gateway.onReceive(async (message) => void messages.push(message));
  return {
    gateway,
    messages,
    storage,
    getIds: () => messages.map(({ notificationId }) => notificationId),
    emitEvent: (accountId, name, payload) => listeners.get(`${accountId} ${name}`)?.(payload),
  };
}

async function startRegisteredGateway(lists) {
  const context = startGateway(lists);
  for (const accountId of Object.keys(lists)) await context.gateway.register(accountId);
  return context;
}

test('a socket event is delivered with identifiers only', async () => {
  const { emitEvent, messages } = await startRegisteredGateway({ a: [] });

  await emitEvent('a', 'notification:new', buildNotification());

  expect(messages).toEqual([
    { accountId: 'a', notificationId: 'notification-1', type: 'status_change', targetId: 'deal-1' },
  ]);
});

test('notifications from before the sign-in are not delivered', async () => {
  const { getIds } = await startRegisteredGateway({ a: [buildAtMinute(10)] });

  await runBackgroundTask();

  expect(getIds()).toEqual([]);
});

test('the task delivers the new unread notifications of every account, once', async () => {
  const lists = { a: [buildAtMinute(10)], b: [] };
  const { getIds } = await startRegisteredGateway(lists);
  lists.a.unshift(buildAtMinute(30), buildAtMinute(20, { read: true }));
  lists.b.unshift(buildAtMinute(40));

  const results = [await runBackgroundTask(), await runBackgroundTask()];

  expect(getIds()).toEqual(['at-30', 'at-40']);
  expect(results).toEqual([1, 1]);
});

test('a notification that the socket and a poll report together is delivered once', async () => {
  const lists = { a: [] };
  const { emitEvent, getIds } = await startRegisteredGateway(lists);
  lists.a.unshift(buildAtMinute(10));

  await Promise.all([runBackgroundTask(), emitEvent('a', 'notification:new', lists.a[0])]);

  expect(getIds()).toEqual(['at-10']);
});

test('a reconnect delivers what the socket missed', async () => {
  const lists = { a: [] };
  const { emitEvent, getIds } = await startRegisteredGateway(lists);
  lists.a.unshift(buildAtMinute(10));

  await emitEvent('a', 'connect');

  expect(getIds()).toEqual(['at-10']);
});

test('a restart repeats nothing', async () => {
  const lists = { a: [] };
  const { emitEvent, storage } = await startRegisteredGateway(lists);
  lists.a.unshift(buildAtMinute(20), buildAtMinute(10));
  await emitEvent('a', 'notification:new', lists.a[1]);

  const restarted = startGateway(lists, storage);
  await restarted.gateway.register('a');

  expect(restarted.getIds()).toEqual(['at-20']);
});

test('an old notification that moves onto the first page is not delivered', async () => {
  const lists = { a: [buildAtMinute(30)] };
  const { getIds } = await startRegisteredGateway(lists);
  lists.a = [buildAtMinute(10)];

  await runBackgroundTask();

  expect(getIds()).toEqual([]);
});

test('an account that fails does not stop the others, and fails the task', async () => {
  const lists = { a: [], b: [] };
  const { getIds } = await startRegisteredGateway(lists);
  Object.assign(lists, { a: new Error('offline'), b: [buildAtMinute(10)] });

  expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  expect(getIds()).toEqual(['at-10']);
});

test('an account that is unregistered during a poll gets nothing', async () => {
  const lists = { a: [] };
  const { gateway, emitEvent, getIds } = await startRegisteredGateway(lists);
  lists.a.unshift(buildAtMinute(10));

  await Promise.all([runBackgroundTask(), gateway.unregister('a')]);
  await emitEvent('a', 'notification:new', lists.a[0]);

  expect(getIds()).toEqual([]);
});

test('an account that is unregistered during a poll leaves no file', async () => {
  const { gateway, storage } = await startRegisteredGateway({ a: [buildAtMinute(10)] });

  await Promise.all([runBackgroundTask(), gateway.unregister('a')]);

  expect(storage.values.size).toBe(0);
});

test('the first account registers the task', async () => {
  await startRegisteredGateway({ a: [] });

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(POLL_TASK_NAME, {
    minimumInterval: 15,
  });
});

test('only the last account unregisters the task', async () => {
  const { gateway } = await startRegisteredGateway({ a: [], b: [] });
  await gateway.unregister('a');
  expect(BackgroundTask.unregisterTaskAsync).not.toHaveBeenCalled();

  await gateway.unregister('b');

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(POLL_TASK_NAME);
});

describe('a launch for the task alone', () => {
  async function launchForTask() {
    const server = await startServer({
      'GET /notifications': buildPage([buildAtMinute(30), buildAtMinute(20)]),
    });
    const { runtime, storage } = await startRuntime(server);
    await runtime.accountManager.addAccount(buildSession(), 'code');
    await startGateway({ [HARBORLINE_ID]: [] }, storage).gateway.register(HARBORLINE_ID);

    const device = createFakeDevice(storage);
    device.appState.setStatus('background');
    createTestRuntime(server, {
      ...device,
      createPushGateway: (environment) => createPushGateway(environment, device.privateFiles),
    });
    await runBackgroundTask();
    return { device, server };
  }

  test('shows one alert for a burst', async () => {
    const { device } = await launchForTask();

    expect(device.notificationDisplay.getState().alerts).toMatchObject([
      { data: { accountId: HARBORLINE_ID, notificationId: 'at-30' } },
    ]);
  });

  test('does not count as use of the session', async () => {
    const { server } = await launchForTask();

    expect(server.getRequests('POST /auth/refresh')).toMatchObject([
      { body: { isBackground: true } },
    ]);
  });
});

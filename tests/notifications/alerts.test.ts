import { setNotifPref } from '@/store/settingsSlice';
import { HARBORLINE_ID } from '@/tests/support/accounts';
import { startRuntime, startServer } from '@/tests/support/app';
import { acceptSockets } from '@/tests/support/fakeSockets';
import { flushSocket } from '@/tests/support/notifications';
import { buildSession } from '@/tests/support/records';

async function startSignedInPhone() {
  const server = await startServer();
  const sockets = acceptSockets(server);
  const { device, runtime } = await startRuntime(server);
  await runtime.accountManager.addAccount(buildSession(), 'code');
  await sockets.waitForConnection();

  async function emitEvent(name, payload) {
    sockets.emit(name, payload);
    await flushSocket(runtime, sockets);
  }

  return {
    device,
    runtime,
    emitEvent,
    emitNotification: (id, type = 'mention') =>
      emitEvent('notification:new', { id, type, targetType: 'deal', targetId: 'deal-1' }),
    getAlertIds: () =>
      device.notificationDisplay.getState().alerts.map(({ data }) => data.notificationId),
  };
}

test('permission is asked after the sign-in, and not before', async () => {
  const { device, runtime } = await startRuntime(await startServer());
  expect(await device.notificationDisplay.getPermission()).toBe('undetermined');

  await runtime.accountManager.addAccount(buildSession(), 'code');

  expect(await device.notificationDisplay.getPermission()).toBe('granted');
});

test('a burst is one alert, and a later notification is another', async () => {
  const { device, emitNotification, getAlertIds } = await startSignedInPhone();
  const getWallTime = jest.spyOn(device.clock, 'getWallTime');
  const startTime = Date.now();

  for (const seconds of [0, 3, 6, 9, 60]) {
    getWallTime.mockReturnValue(startTime + seconds * 1000);
    await emitNotification(`at-${seconds}`);
  }

  expect(getAlertIds()).toEqual(['at-60', 'at-0']);
});

test('a silenced type neither alerts nor hides the next alert', async () => {
  const { runtime, emitNotification, getAlertIds } = await startSignedInPhone();
  runtime.deviceStore.dispatch(setNotifPref({ type: 'status_change', isOn: false }));

  await emitNotification('silenced', 'status_change');
  await emitNotification('shown', 'ach_return');

  expect(getAlertIds()).toEqual(['shown']);
});

test('reading a notification elsewhere dismisses only its alert', async () => {
  const { device, emitEvent, emitNotification, getAlertIds } = await startSignedInPhone();
  await emitNotification('first');
  device.clock.advanceTime(60_000);
  await emitNotification('second');

  await emitEvent('notification:read', { ids: ['first'] });

  expect(getAlertIds()).toEqual(['second']);
});

test('signing out dismisses the account’s alerts', async () => {
  const { runtime, emitNotification, getAlertIds } = await startSignedInPhone();
  await emitNotification('first');

  await runtime.accountManager.signOut(HARBORLINE_ID);

  expect(getAlertIds()).toEqual([]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { selectIsCovered, selectIsLocked, selectLockEnabled } from '@/store/lockSlice';
import { getAccounts, restartPhone, startPhone } from '@/tests/support/accounts';

const MINUTE_MS = 60_000;

const isLocked = ({ runtime }) => selectIsLocked(runtime.deviceStore.getState());
const isLockEnabled = ({ runtime }) => selectLockEnabled(runtime.deviceStore.getState());

/** Later prompts are cancelled, so a locked app stays locked until the test unlocks it. */
async function startWithLockEnabled() {
  const phone = await startPhone();
  await phone.runtime.appLock.changeSetting(true);
  phone.device.biometrics.configure({ result: 'cancelled' });
  return phone;
}

function sendToBackground({ device }, { durationMs = 0, wallShiftMs = 0 }) {
  device.appState.setStatus('background');
  device.clock.advanceTime(durationMs);
  device.clock.shiftWallTime(wallShiftMs);
  device.appState.setStatus('active');
}

function waitForUnlockResult({ runtime }) {
  return waitFor(() => expect(runtime.deviceStore.getState().lock.unlockResult).not.toBeNull());
}

/** Android's passcode screen is another activity, so the app goes to the background. */
function mockPasscodeScreen({ device }, result) {
  return jest.spyOn(device.biometrics, 'authenticate').mockImplementation(async () => {
    device.appState.setStatus('background');
    device.clock.advanceTime(6 * MINUTE_MS);
    return result;
  });
}

test('a cold start is locked', async () => {
  expect(isLocked(await restartPhone(await startWithLockEnabled()))).toBe(true);
});

test.each([
  [4, false],
  [5, true],
])('after %i minutes in the background, isLocked is %s', async (minuteCount, expected) => {
  const phone = await startWithLockEnabled();

  sendToBackground(phone, { durationMs: minuteCount * MINUTE_MS });

  expect(isLocked(phone)).toBe(expected);
});

test('with the setting off, the app never locks', async () => {
  const phone = await startPhone();

  sendToBackground(phone, { durationMs: 60 * MINUTE_MS });

  expect(isLocked(phone)).toBe(false);
});

test('time asleep counts, although the monotonic clock pauses', async () => {
  const phone = await startWithLockEnabled();

  sendToBackground(phone, { wallShiftMs: 6 * MINUTE_MS });

  expect(isLocked(phone)).toBe(true);
});

test.each([
  ['to before the app was left', -60],
  ['to a minute after the app was left', -5],
])('setting the clock back %s does not skip the lock', async (_, shiftMinutes) => {
  const phone = await startWithLockEnabled();

  sendToBackground(phone, { durationMs: 6 * MINUTE_MS, wallShiftMs: shiftMinutes * MINUTE_MS });

  expect(isLocked(phone)).toBe(true);
});

test('the content is covered in every state between leaving and the lock', async () => {
  const phone = await startWithLockEnabled();
  const { deviceStore } = phone.runtime;
  const coveredStates = new Set();
  deviceStore.subscribe(() => coveredStates.add(selectIsCovered(deviceStore.getState())));

  sendToBackground(phone, { durationMs: 6 * MINUTE_MS });

  expect([...coveredStates]).toEqual([true]);
});

test('the biometric prompt does not lock the app again', async () => {
  const phone = await restartPhone(await startWithLockEnabled());
  await waitForUnlockResult(phone);
  phone.device.biometrics.configure({ result: 'success' });

  const unlocking = phone.runtime.appLock.unlock();
  phone.device.clock.advanceTime(6 * MINUTE_MS);
  await unlocking;
  phone.device.appState.setStatus('active');

  expect(isLocked(phone)).toBe(false);
});

test('the passcode screen does not lock the app again', async () => {
  const phone = await restartPhone(await startWithLockEnabled());
  await waitForUnlockResult(phone);
  mockPasscodeScreen(phone, 'success');

  await phone.runtime.appLock.unlock();
  phone.device.appState.setStatus('active');

  expect(isLocked(phone)).toBe(false);
});

test('a cancelled passcode screen does not open the prompt again', async () => {
  const phone = await restartPhone(await startWithLockEnabled());
  await waitForUnlockResult(phone);
  const authenticate = mockPasscodeScreen(phone, 'cancelled');

  await phone.runtime.appLock.unlock();
  phone.device.appState.setStatus('active');

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('a short time in the background does not unlock the app', async () => {
  const phone = await restartPhone(await startWithLockEnabled());

  sendToBackground(phone, { durationMs: 1000 });

  expect(isLocked(phone)).toBe(true);
});

test('an unreadable cache leaves the lock on', async () => {
  const phone = await startWithLockEnabled();
  const readItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockRejectedValue(new Error('database disk image is malformed'));

  const restartedPhone = await restartPhone(phone);
  AsyncStorage.getItem.mockImplementation(readItem);

  expect(getAccounts(restartedPhone)).toHaveLength(1);
  expect(isLocked(restartedPhone)).toBe(true);
});

test('an unreadable lock setting opens no account', async () => {
  const phone = await startWithLockEnabled();
  phone.storage.setItem('keychain:lockEnabled', '{');

  const { runtime } = await restartPhone(phone);

  expect(runtime.deviceStore.getState().accounts).toMatchObject({
    loadStatus: 'failed',
    currentAccountId: null,
  });
});

test('turning the lock off needs an unlock', async () => {
  const phone = await startWithLockEnabled();

  await phone.runtime.appLock.changeSetting(false);

  expect(isLockEnabled(phone)).toBe(true);
});

test('the lock stays on when an account could not be signed out', async () => {
  const phone = await restartPhone(await startWithLockEnabled());
  jest.spyOn(phone.device.secureStorage, 'setItem').mockRejectedValueOnce(new Error('locked'));

  await expect(phone.runtime.resetDevice()).rejects.toThrow();

  expect(isLocked(phone)).toBe(true);
});

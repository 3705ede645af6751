import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { App } from '@/app/App';
import {
  CEDAR_ROCK,
  getAccounts,
  HARBORLINE,
  restartPhone,
  startPhone,
} from '@/tests/support/accounts';
import { pressButton, selectMenuItem } from '@/tests/support/actions';

const MERCHANT_NAME = 'Marlowe Street Bakery';

async function startWithLockEnabled(sessions) {
  const phone = await startPhone(sessions);
  await phone.runtime.appLock.changeSetting(true);
  phone.device.biometrics.configure({ result: 'failed' });
  return phone;
}

async function renderLockedApp(sessions) {
  const phone = await restartPhone(await startWithLockEnabled(sessions));
  render(<App runtime={phone.runtime} />);
  await screen.findByText(/couldn’t confirm it’s you/);
  return phone;
}

async function renderSettings(biometricSettings) {
  const phone = await startPhone();
  phone.device.biometrics.configure(biometricSettings);
  render(<App runtime={phone.runtime} />);
  await selectMenuItem('Settings');
  return phone;
}

test('a cold start hides the content that loads under the lock', async () => {
  await renderLockedApp();

  expect(await screen.findByText(MERCHANT_NAME, { includeHiddenElements: true })).not.toBeVisible();
});

test('the app switcher shows no content', async () => {
  const { device, runtime } = await startWithLockEnabled();
  render(<App runtime={runtime} />);
  const merchantName = await screen.findByText(MERCHANT_NAME);

  await act(async () => device.appState.setStatus('inactive'));

  expect(merchantName).not.toBeVisible();
  expect(device.screenPrivacy.isEnabled()).toBe(true);
});

test('signing out from the lock screen leaves no account to enter', async () => {
  const phone = await renderLockedApp([HARBORLINE, CEDAR_ROCK]);

  await pressButton('Sign out');
  await pressButton('Sign out of all accounts');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText('Saved accounts')).toBeNull();
  screen.unmount();
  expect(getAccounts(await restartPhone(phone))).toEqual([]);
});

if (Platform.OS === 'android') {
  test('Back on the lock screen leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    const { device, runtime } = await startWithLockEnabled();
    render(<App runtime={runtime} />);
    fireEvent.press(await screen.findByText(MERCHANT_NAME));
    act(() => {
      device.appState.setStatus('background');
      device.clock.advanceTime(6 * 60_000);
      device.appState.setStatus('active');
    });
    await screen.findByText(/couldn’t confirm it’s you/);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('Back cancels the lock screen’s sign-out', async () => {
    await renderLockedApp();
    await pressButton('Sign out');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Tranche is locked')).toBeVisible();
  });
}

test.each([
  ['faceId', 'Lock with Face ID'],
  ['touchId', 'Lock with Touch ID'],
  ['fingerprint', 'Lock with fingerprint'],
])('on a %s device the toggle reads "%s"', async (type, expectedTitle) => {
  await renderSettings({ type });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('the toggle is disabled, with an explanation, when no biometrics are enrolled', async () => {
  await renderSettings({ isEnrolled: false });

  expect(
    await screen.findByRole('switch', { name: /Set up Face ID in your phone/ }),
  ).toBeDisabled();
});

test('the toggle becomes available on returning from enrollment', async () => {
  const { device } = await renderSettings({ isEnrolled: false });
  await screen.findByText(/Set up Face ID/);

  await act(async () => device.appState.setStatus('background'));
  device.biometrics.configure({ isEnrolled: true });
  await act(async () => device.appState.setStatus('active'));

  expect(await screen.findByRole('switch', { name: /On opening/ })).toBeEnabled();
});

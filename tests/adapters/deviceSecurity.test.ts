import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { authBrowser } from '@/adapters/authBrowser';
import { biometrics } from '@/adapters/biometrics';
import { screenPrivacy } from '@/adapters/screenPrivacy';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: jest.requireActual('expo-local-authentication').AuthenticationType,
  authenticateAsync: jest.fn(),
  isEnrolledAsync: async () => true,
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const isIos = Platform.OS === 'ios';

test.each([
  [[], null],
  [[FINGERPRINT], isIos ? 'touchId' : 'fingerprint'],
  [[FACIAL_RECOGNITION], isIos ? 'faceId' : 'face'],
  [[FINGERPRINT, FACIAL_RECOGNITION], 'generic'],
])('the sensors %j have the type %s', async (sensors, expectedType) => {
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(sensors);

  expect((await biometrics.getSupport()).type).toBe(expectedType);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
])('the prompt result %j is %s', async (libraryResult, expectedResult) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(libraryResult);

  expect(await biometrics.authenticate('Unlock Tranche')).toBe(expectedResult);
});

test.each([
  [true, isIos ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync'],
  [false, isIos ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync'],
])('screen privacy %s calls %s', async (isEnabled, functionName) => {
  await screenPrivacy.setEnabled(isEnabled);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});

test.each([
  [{ type: 'success', url: 'tranche://auth/google?code=1' }, 'tranche://auth/google?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the browser result %j gives %s', async (libraryResult, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(libraryResult);

  expect(await authBrowser.open('https://api.tranche.example/auth/google/start')).toBe(expectedUrl);
});

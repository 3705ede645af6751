import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  type LocalAuthenticationError,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationResult, Biometrics, BiometricType } from '@/lib/adapters/biometrics';

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

function toBiometricType(sensors: AuthenticationType[]): BiometricType | null {
  const isIos = Platform.OS === 'ios';
  if (sensors.length === 0) return null;
  // Android lists its sensors, but does not say which of them is enrolled.
  if (sensors.length > 1) return 'generic';
  if (sensors[0] === AuthenticationType.FINGERPRINT) return isIos ? 'touchId' : 'fingerprint';
  if (sensors[0] === AuthenticationType.FACIAL_RECOGNITION) return isIos ? 'faceId' : 'face';
  return 'generic';
}

export const biometrics: Biometrics = {
  async getSupport() {
    const type = toBiometricType(await supportedAuthenticationTypesAsync());
    return { type, isEnrolled: await isEnrolledAsync() };
  },
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};

import type { AuthenticationResult, BiometricSupport } from '@/lib/adapters/biometrics';

import type { createFakeAppState } from './appState';
import type { StorageBackend } from './storage';

const STORAGE_KEY = 'biometrics';

export interface BiometricSettings extends BiometricSupport {
  result: AuthenticationResult;
  promptDurationMs: number;
}

const DEFAULT_SETTINGS: BiometricSettings = {
  type: 'faceId',
  isEnrolled: true,
  result: 'success',
  promptDurationMs: 1000,
};

/** The settings are in `storage`, so that they also apply to the prompt of a cold start. */
export function readBiometricSettings(storage: StorageBackend): BiometricSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}') };
}

export function createFakeBiometrics(
  storage: StorageBackend,
  appState: ReturnType<typeof createFakeAppState>,
) {
  const getSettings = () => readBiometricSettings(storage);
  return {
    configure(changes: Partial<BiometricSettings>) {
      storage.setItem(STORAGE_KEY, JSON.stringify({ ...getSettings(), ...changes }));
    },
    getSupport: async (): Promise<BiometricSupport> => getSettings(),
    /** Like the prompt of iOS, this makes the app inactive while it is open. */
    async authenticate() {
      const { result, promptDurationMs } = getSettings();
      appState.setStatus('inactive');
      await new Promise((resolve) => setTimeout(resolve, promptDurationMs));
      if (appState.getStatus() === 'inactive') appState.setStatus('active');
      return result;
    },
  };
}

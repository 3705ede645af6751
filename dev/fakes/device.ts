import type { Adapters } from '@/lib/adapters';

import { createFakeAppState } from './appState';
import { DatePicker } from './DatePicker';
import { createEmitter } from './emitter';
import { createFakeStorage, type StorageBackend } from './storage';

/** The adapters of a phone that tests and the control panel can drive. */
export function createFakeDevice(storage: StorageBackend) {
  return {
    appState: createFakeAppState(),
    connectivity: createEmitter(),
    DatePicker,
    privateFiles: createFakeStorage(storage, 'files'),
    secureStorage: createFakeStorage(storage, 'keychain'),
  } satisfies Adapters;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

import type { Adapters } from '@/lib/adapters';
import { createEmitter } from '@/lib/emitter';

import { createFakeAppState } from './appState';
import { createFakeAuthBrowser } from './authBrowser';
import { createFakeBiometrics } from './biometrics';
import { createFakeClock } from './clock';
import { createFakeCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { createFakeFiles } from './files';
import { createLaunchEvents } from './launchEvents';
import { createFakeNotificationDisplay } from './notificationDisplay';
import { PdfViewer } from './PdfViewer';
import { createFakePushGateway } from './pushGateway';
import { createFakeScreenPrivacy } from './screenPrivacy';
import { createFakeStorage, type StorageBackend } from './storage';
import { WebView } from './WebView';

/** The adapters of a phone that tests and the control panel can drive. */
export function createFakeDevice(storage: StorageBackend) {
  const appState = createFakeAppState();
  return {
    appState,
    authBrowser: createFakeAuthBrowser(),
    biometrics: createFakeBiometrics(storage, appState),
    clock: createFakeClock(),
    connectivity: createEmitter(),
    crashReporter: createFakeCrashReporter(),
    createPushGateway: createFakePushGateway,
    DatePicker,
    files: createFakeFiles(),
    links: createLaunchEvents<string>(storage, 'launchUrl'),
    notificationDisplay: createFakeNotificationDisplay(storage),
    PdfViewer,
    privateFiles: createFakeStorage(storage, 'files'),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createFakeStorage(storage, 'keychain'),
    WebView,
  } satisfies Adapters;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

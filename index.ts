import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { appState } from '@/adapters/appState';
import { authBrowser } from '@/adapters/authBrowser';
import { biometrics } from '@/adapters/biometrics';
import { clock } from '@/adapters/clock';
import { connectivity } from '@/adapters/connectivity';
import { createCrashReporter } from '@/adapters/crashReporter';
import { DatePicker } from '@/adapters/DatePicker';
import { files } from '@/adapters/files';
import { links } from '@/adapters/links';
import { notificationDisplay } from '@/adapters/notificationDisplay';
import { PdfViewer } from '@/adapters/PdfViewer';
import { privateFiles } from '@/adapters/privateFiles';
import { createPushGateway } from '@/adapters/pushGateway';
import { screenPrivacy } from '@/adapters/screenPrivacy';
import { secureStorage } from '@/adapters/secureStorage';
import { WebView } from '@/adapters/WebView';
import { App } from '@/app/App';
import { validateApiUrl } from '@/lib/api/apiUrl';
import { createRuntime } from '@/store/runtime';

const runtime = createRuntime(validateApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__), {
  appState,
  authBrowser,
  biometrics,
  clock,
  connectivity,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  createPushGateway: (environment) => createPushGateway(environment, privateFiles),
  DatePicker,
  files,
  links,
  notificationDisplay,
  PdfViewer,
  privateFiles,
  screenPrivacy,
  secureStorage,
  WebView,
});

registerRootComponent(() => createElement(App, { runtime }));

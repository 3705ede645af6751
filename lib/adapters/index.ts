import type { ComponentType } from 'react';

import type { AppStateAdapter } from './appState';
import type { AuthBrowser } from './authBrowser';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { Links } from './links';
import type { NotificationDisplay } from './notificationDisplay';
import type { PdfViewerProps } from './pdfViewer';
import type { PushEnvironment, PushGateway } from './pushGateway';
import type { ScreenPrivacy } from './screenPrivacy';
import type { KeyValueStorage } from './storage';
import type { WebViewProps } from './webView';

/** What the app needs from the phone. The entry point hands the implementations in. */
export interface Adapters {
  appState: AppStateAdapter;
  authBrowser: AuthBrowser;
  biometrics: Biometrics;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createPushGateway(environment: PushEnvironment): PushGateway;
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  links: Links;
  notificationDisplay: NotificationDisplay;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** App-private files, for drafts. */
  privateFiles: KeyValueStorage;
  screenPrivacy: ScreenPrivacy;
  /** The keychain, for accounts and refresh tokens. Keys match `[\w.-]+`. */
  secureStorage: KeyValueStorage;
  WebView: ComponentType<WebViewProps>;
}

import type { ComponentType } from 'react';

import type { AppStateAdapter } from './appState';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { KeyValueStorage } from './storage';

/** What the app needs from the phone. The entry point hands the implementations in. */
export interface Adapters {
  appState: AppStateAdapter;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  /** App-private files, for drafts. */
  privateFiles: KeyValueStorage;
  /** The keychain, for accounts and refresh tokens. Keys match `[\w.-]+`. */
  secureStorage: KeyValueStorage;
}

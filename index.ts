import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { appState } from '@/adapters/appState';
import { connectivity } from '@/adapters/connectivity';
import { DatePicker } from '@/adapters/DatePicker';
import { privateFiles } from '@/adapters/privateFiles';
import { secureStorage } from '@/adapters/secureStorage';
import { App } from '@/app/App';
import { validateApiUrl } from '@/lib/api/apiUrl';
import { createRuntime } from '@/store/runtime';

const runtime = createRuntime(validateApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__), {
  appState,
  connectivity,
  DatePicker,
  privateFiles,
  secureStorage,
});

registerRootComponent(() => createElement(App, { runtime }));

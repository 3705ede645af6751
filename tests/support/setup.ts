import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native/pure';
import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// On a busy machine, rendering can outlast the real timeout of a request that a test holds open.
jest.mock('@/constants/limits', () => ({
  ...jest.requireActual('@/constants/limits'),
  REQUEST_TIMEOUT_MS: 120_000,
}));

configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => AsyncStorage.clear());

// Testing Library's own hook first yields to the event loop, where a timer of the app would update
// the tree outside `act`. The `pure` import registers no hook, so this one runs before it.
afterEach(cleanup);

// A test that expects an error replaces the implementation of `console.error`.
const consoleMessages = [];
beforeEach(() => {
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...messageParts) => {
      consoleMessages.push(new Error(`console.${level}: ${format(...messageParts)}`));
    });
  }
});
afterEach(() => {
  const [firstMessage] = consoleMessages.splice(0);
  if (firstMessage) throw firstMessage;
});

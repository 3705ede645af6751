const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib', 'constants'];

/** Libraries that need a phone. Only adapters/ imports them. */
const NATIVE_ONLY_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'expo-background-task',
  'expo-document-picker',
  'expo-file-system',
  'expo-local-authentication',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'expo-web-browser',
  'react-native-blob-util',
  'react-native-pdf',
  'react-native-webview',
];

const toDirectories = (names) => names.map((name) => `./${name}`);

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'services/schema.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((layer, index) => ({
              target: `./${layer}`,
              from: toDirectories([...LAYERS.slice(0, index), 'adapters', 'dev']),
            })),
            { target: './adapters', from: toDirectories([...LAYERS.slice(0, 4), 'dev']) },
            { target: './index.ts', from: './dev' },
            { target: './dev', from: './adapters' },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  {
    files: [...LAYERS.map((layer) => `${layer}/**`), 'dev/**'],
    rules: { 'no-restricted-imports': ['error', { paths: NATIVE_ONLY_LIBRARIES }] },
  },
]);

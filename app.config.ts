import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const MARK_BACKGROUND = '#2D3E8A';

const config: ExpoConfig = {
  name: 'Tranche',
  slug: 'tranche',
  scheme: 'tranche',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'com.tranche.app', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'com.tranche.app',
    allowBackup: false,
    // react-native-blob-util declares these, and the app keeps every file in its own directories.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: MARK_BACKGROUND,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: MARK_BACKGROUND },
    ],
    'expo-background-task',
    'expo-font',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: MARK_BACKGROUND }],
    'expo-secure-store',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const MARK_BACKGROUND = '#2D3E8A';
const FACE_ID_PURPOSE = 'Tranche uses Face ID to unlock the app.';
const PHOTOS_PURPOSE = 'Tranche uses Photos only to save an image that you choose to save.';

const config: ExpoConfig = {
  name: 'Tranche',
  slug: 'tranche',
  scheme: 'tranche',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.tranche.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet needs this one.
      NSPhotoLibraryAddUsageDescription: PHOTOS_PURPOSE,
      // The App Store requires this one of any app that links Photos, as the file libraries do.
      NSPhotoLibraryUsageDescription: PHOTOS_PURPOSE,
    },
  },
  android: {
    package: 'com.tranche.app',
    allowBackup: false,
    // Libraries and Expo's template declare these, and the app uses none. DETECT_SCREEN_CAPTURE
    // stays, because expo-screen-capture needs it to start on Android 14.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'SYSTEM_ALERT_WINDOW',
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
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PURPOSE }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tranche preview',
  slug: 'tranche-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/icon.png' },
};

export default config;

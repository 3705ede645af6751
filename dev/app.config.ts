import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tranche preview',
  slug: 'tranche-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};

export default config;

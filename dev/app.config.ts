import type { ExpoConfig } from 'expo/config';
import appPackage from '../frontend/package.json' with { type: 'json' };

export default {
  name: 'Hubmile',
  slug: 'hubmile-dev',
  version: appPackage.version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../frontend/assets/splash-icon.png' },
} satisfies ExpoConfig;

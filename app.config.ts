import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tessera',
  slug: 'tessera',
  scheme: 'tessera',
  version: '1.0.0',
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: {
    package: 'app.tessera.health',
    allowBackup: false,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    './plugins/withBackupDisabled',
  ],
  extra: {
    aiBaseUrl: process.env.AI_BASE_URL,
    aiModel: process.env.AI_MODEL,
  },
};

export default config;

import type { ExpoConfig } from 'expo/config';

const DARK_BACKGROUND = '#0A0B0D';
const LIGHT_BACKGROUND = '#F4F6F8';

const config: ExpoConfig = {
  name: 'Tessera',
  slug: 'tessera',
  scheme: 'tessera',
  version: '1.0.0',
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: DARK_BACKGROUND,
  android: {
    package: 'app.tessera.health',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: DARK_BACKGROUND,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#00A5BD' }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    './plugins/withBackupDisabled',
    './plugins/withUnusedPermissionsBlocked',
    './plugins/withTelemetryDisabled',
  ],
  extra: {
    aiBaseUrl: process.env.AI_BASE_URL,
    aiModel: process.env.AI_MODEL,
    feedbackEmail: process.env.FEEDBACK_EMAIL,
  },
};

export default config;

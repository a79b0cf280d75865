import type { ExpoConfig } from 'expo/config';

const DARK_BACKGROUND = '#0A0B0D';
const LIGHT_BACKGROUND = '#F4F6F8';
const HEALTH_READ_PERMISSIONS = [
  'SLEEP',
  'STEPS',
  'EXERCISE',
  'WEIGHT',
  'MENSTRUATION',
  'HEART_RATE_VARIABILITY',
  'RESTING_HEART_RATE',
  'OXYGEN_SATURATION',
  'BODY_TEMPERATURE',
  'HYDRATION',
  'BLOOD_GLUCOSE',
  'HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.READ_${name}`);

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
    permissions: HEALTH_READ_PERMISSIONS,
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
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-localization', { supportsRTL: false }],
    'react-native-health-connect',
    'expo-speech-recognition',
    './plugins/withBackupDisabled',
    './plugins/withDebugLogsRemoved',
    './plugins/withUnusedPermissionsBlocked',
    './plugins/withTelemetryDisabled',
    './plugins/withLoopbackCleartext',
    './plugins/withPermissionRationale',
  ],
  extra: {
    aiBaseUrl: process.env.AI_BASE_URL,
    aiModel: process.env.AI_MODEL,
    feedbackEmail: process.env.FEEDBACK_EMAIL,
  },
};

export default config;

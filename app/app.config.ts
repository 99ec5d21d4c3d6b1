import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#137386';
const { env } = process;
const applicationId = env.APPLICATION_ID ?? 'br.com.entretempo';

const config: ExpoConfig = {
  name: 'Entretempo',
  slug: 'entretempo',
  scheme: 'entretempo',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    // The device database holds health data, and its key cannot be restored on another device.
    allowBackup: false,
    // Expo's template requests these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_COLOR },
  },
  web: {
    output: 'single',
    lang: 'pt-BR',
    favicon: './assets/favicon.png',
    themeColor: BRAND_COLOR,
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Uploads source maps during store builds.
    ...(env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    FIREBASE_API_KEY: env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: env.FIREBASE_APP_ID,
    SENTRY_DSN: env.SENTRY_DSN,
    eas: { projectId: env.EAS_PROJECT_ID },
  },
};

export default config;

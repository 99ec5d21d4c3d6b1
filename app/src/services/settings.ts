import Constants from 'expo-constants';

const REQUIRED_SETTINGS = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'] as const;

type SettingName = (typeof REQUIRED_SETTINGS)[number] | 'SENTRY_DSN';

/** The `extra` values of `app.config.ts`, fixed at build time. */
export const settings: Partial<Record<SettingName, string>> = Constants.expoConfig?.extra ?? {};

export function listMissingSettings(): SettingName[] {
  return REQUIRED_SETTINGS.filter((name) => !settings[name]);
}

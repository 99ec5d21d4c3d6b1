import { DEFAULT_TIME_ZONE, type DeviceTime, type Language } from '@entretempo/domain';
import { getCalendars, getLocales } from 'expo-localization';

/** Returns the first supported language in the device's order of preference. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find((code) => code === 'pt' || code === 'en') ?? 'pt'
  );
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE;
}

export function getDeviceTime(): DeviceTime {
  const now = new Date();
  // Subtracting from 0 avoids -0 in UTC, which Firestore stores as a double.
  return { instant: now.getTime(), utcOffsetMinutes: 0 - now.getTimezoneOffset() };
}

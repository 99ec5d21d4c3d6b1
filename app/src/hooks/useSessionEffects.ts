import { useEffect, useEffectEvent } from 'react';
import { getDeviceTimeZone } from '../services/device/locale';
import { updateProfile } from '../services/repositories/profileRepository';
import { useDeviceStore } from '../stores/device';
import { getOutbox } from '../stores/outbox';
import { useLiveDocument } from './useLiveData';
import { useReminderSchedule } from './useReminder';
import { useTranslator } from './useTranslator';
import { useUser } from './useUser';

/** Background work that runs for as long as a user is signed in. */
export function useSessionEffects(): void {
  const user = useUser();
  const { language } = useTranslator();
  const { isLive } = useLiveDocument('users', user.id);
  const isForeground = useDeviceStore((device) => device.isForeground);

  useReminderSchedule();

  // The listener can learn that the backend is back before the outbox's timer does.
  useEffect(() => {
    if (isLive) void getOutbox().flush();
  }, [isLive]);

  // An effect event, so that two devices in different zones do not answer each other's writes.
  const storeDeviceSettings = useEffectEvent(() => {
    const timeZone = getDeviceTimeZone();
    if (user.time_zone === timeZone && user.language === language) return;
    // A failure is retried at the next reconnection or return to the foreground.
    updateProfile(user.id, { time_zone: timeZone, language }).catch(() => undefined);
  });
  useEffect(() => {
    if (isLive && isForeground) storeDeviceSettings();
  }, [isLive, isForeground, language]);
}

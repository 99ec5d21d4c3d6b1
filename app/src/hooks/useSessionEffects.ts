import { useEffect, useEffectEvent } from 'react';
import { reportCrash } from '../services/crashes/crashReporting';
import { getDeviceTimeZone } from '../services/device/locale';
import { updateProfile } from '../services/repositories/profileRepository';
import { cancelErasure } from '../services/storage/userStorage';
import { useDeviceStore } from '../stores/device';
import { getOutbox } from '../stores/outbox';
import { useSessionStore } from '../stores/session';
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

  useEffect(() => {
    if (isLive && !useSessionStore.getState().isDeletingAccount)
      cancelErasure(user.id).catch(reportCrash);
  }, [isLive, user.id]);

  // An effect event, so that two devices in different zones cannot start a write loop.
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

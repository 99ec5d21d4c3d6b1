import { useEffect } from 'react';
import { create } from 'zustand';
import { getServices } from '../services/appServices';
import { reportCrash } from '../services/crashes/crashReporting';
import type { NotificationPermission } from '../services/device/pushGateway';
import { updateProfile } from '../services/repositories/profileRepository';
import { useDeviceStore } from '../stores/device';
import { useTranslator } from './useTranslator';
import { useUser } from './useUser';

const DEFAULT_REMINDER_TIME = { patient: '20:00', psychologist: '08:00' };

interface Reminder {
  isSupported: boolean;
  isEnabled: boolean;
  /** The reminder is on, but this device has no permission to show it. */
  isBlocked: boolean;
  time: string;
  update(isEnabled: boolean, time: string): Promise<void>;
  requestPermission(): Promise<NotificationPermission | null>;
}

const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

async function requestPermission(): Promise<NotificationPermission | null> {
  const permission = (await getServices().pushGateway?.requestPermission()) ?? null;
  usePermissionStore.setState({ permission });
  return permission;
}

export function useReminder(): Reminder {
  const user = useUser();
  const { permission } = usePermissionStore();
  const gateway = getServices().pushGateway;

  return {
    isSupported: gateway !== null,
    isEnabled: user.notifications_enabled,
    isBlocked: user.notifications_enabled && permission !== null && permission !== 'granted',
    time: user.reminder_time ?? DEFAULT_REMINDER_TIME[user.role],
    requestPermission,
    update: async (isEnabled, time) => {
      const isGranted = isEnabled && (await requestPermission()) === 'granted';
      const pushToken = isGranted && gateway ? await gateway.getToken() : null;
      await updateProfile(user.id, {
        notifications_enabled: isEnabled,
        reminder_time: time,
        push_token: pushToken,
      });
    },
  };
}

/** Keeps the device's scheduled reminder equal to the profile. Mount it once per session. */
export function useReminderSchedule(): void {
  const { t } = useTranslator();
  const { isEnabled, time } = useReminder();
  const { permission } = usePermissionStore();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const body = t(`reminder.body.${useUser().role}`);
  const gateway = getServices().pushGateway;

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground)
      gateway
        ?.getPermission()
        .then((current) => usePermissionStore.setState({ permission: current }), reportCrash);
  }, [gateway, isForeground]);

  useEffect(() => {
    if (!gateway || permission === null) return;
    const shouldSchedule = isEnabled && permission === 'granted';
    (shouldSchedule
      ? gateway.scheduleLocal(time, { title: 'Entretempo', body })
      : gateway.cancelLocal()
    ).catch(reportCrash);
  }, [gateway, isEnabled, permission, time, body]);
}

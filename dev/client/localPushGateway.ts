import { deviceNotificationGateway } from '@entretempo/app/src/services/device/deviceNotificationGateway';
import type { PushGateway, ReminderText } from '@entretempo/app/src/services/device/pushGateway';

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

let reminderTimer: ReturnType<typeof setTimeout> | undefined;

function scheduleNextReminder(time: string, text: ReminderText): void {
  const nextTime = new Date();
  nextTime.setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
  if (nextTime.getTime() <= Date.now()) nextTime.setDate(nextTime.getDate() + 1);

  clearTimeout(reminderTimer);
  reminderTimer = setTimeout(() => {
    new Notification(text.title, { body: text.body });
    scheduleNextReminder(time, text);
  }, nextTime.getTime() - Date.now());
}

/** Shows the reminder as a browser notification for as long as the tab stays open. */
const openTabGateway: PushGateway = {
  getPermission: async () => PERMISSIONS[Notification.permission],
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  getToken: async () => null,
  scheduleLocal: async (time, text) => scheduleNextReminder(time, text),
  cancelLocal: async () => clearTimeout(reminderTimer),
};

/** Schedules only the daily reminder, on the device. */
export const localPushGateway = deviceNotificationGateway ?? openTabGateway;

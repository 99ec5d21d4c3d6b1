import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushGateway } from './pushGateway';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

/** Android shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Entretempo',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Schedules the reminder with the operating system. There is no push vendor. */
export const deviceNotificationGateway: PushGateway | null = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },
  getToken: () => Promise.resolve(null),
  scheduleLocal: async (time, { title, body }) => {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  },
  cancelLocal: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};

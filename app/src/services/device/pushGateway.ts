export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderText {
  title: string;
  body: string;
}

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to null when the gateway has no push service. */
  getToken(): Promise<string | null>;
  /** Replaces the daily reminder. `time` is `HH:mm` on the device clock. */
  scheduleLocal(time: string, text: ReminderText): Promise<void>;
  cancelLocal(): Promise<void>;
}

import type { PushGateway } from './pushGateway';

/** A browser cannot schedule a notification for a time when the page is closed. */
export const deviceNotificationGateway: PushGateway | null = null;

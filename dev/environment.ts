export const PROJECT_ID = 'demo-entretempo';
export const LOOPBACK_HOST = '127.0.0.1';
export const TEST_PASSWORD = 'entretempo1';

const SERVICES = [
  'web',
  'inbox',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof SERVICES)[number], number>;

/** Ports are consecutive from the web port, so the client derives them from its own address. */
export function getPorts(webPort: number): Ports {
  return Object.fromEntries(SERVICES.map((service, index) => [service, webPort + index])) as Ports;
}

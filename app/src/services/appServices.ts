import type { Backend } from './backend/createBackend';
import type { PushGateway } from './device/pushGateway';

/** What an entry point hands to `createApp`. */
export interface AppServices {
  backend: Backend;
  /** Null on a platform that cannot schedule notifications. */
  pushGateway: PushGateway | null;
}

let services: AppServices | undefined;

export function registerServices(appServices: AppServices): void {
  services = appServices;
}

export function getServices(): AppServices {
  if (!services) throw new Error('getServices() was called before registerServices()');
  return services;
}

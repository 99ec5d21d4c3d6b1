import { settings } from '../settings';

let captureError: Promise<((error: unknown) => void) | null> | undefined;

/** Loads Sentry without blocking the first screen. Does nothing without a DSN. */
export function startCrashReporting(): void {
  const dsn = settings.SENTRY_DSN;
  if (!dsn) return;
  // The chunk cannot load offline, and that must not be an error of its own.
  captureError ??= import('./sentry')
    .then(({ initializeSentry }) => initializeSentry(dsn))
    .catch(() => null);
}

export function reportCrash(error: unknown): void {
  startCrashReporting();
  void captureError?.then((capture) => capture?.(error));
}

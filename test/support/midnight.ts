import { setTimeout } from 'node:timers/promises';
import { SAMPLE_TIME_ZONE } from '../../dev/seed/records';
import { getNextMidnight } from '../../functions/src/platform/timeZones';

/** Longer than any test that depends on today's date. */
export const MIDNIGHT_MARGIN_MS = 60_000;

/** Keeps a test on the real clock from seeding on one date and asserting on the next. */
export async function waitPastMidnight() {
  const remainingMs = getNextMidnight(Date.now(), SAMPLE_TIME_ZONE) - Date.now();
  if (remainingMs < MIDNIGHT_MARGIN_MS) await setTimeout(remainingMs + 1000);
}

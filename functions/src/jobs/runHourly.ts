import {
  FUNCTIONS_REGION,
  getInviteRefusal,
  MINUTE_MS,
  selectExpiredInvites,
  selectLinksDueForRollover,
  selectUserTombstones,
  type Instant,
} from '@entretempo/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { finishDeletion } from '../accounts/erasure';
import { recomputeDocument } from '../platform/documents';
import { processResults } from '../platform/queries';
import { rollOverLink } from './rollOverLink';

/** A more recent deletion may still be running on the user's device. */
const DELETION_GRACE_MS = 10 * MINUTE_MS;

function expireInvite(linkId: string, now: Instant): Promise<unknown> {
  return recomputeDocument('careLinks', linkId, async (link) =>
    getInviteRefusal(link, now) === 'invite_expired' ? { status: 'expired' as const } : null,
  );
}

/** Processes everything that is due at `now`. Returns the number of documents that failed. */
export async function runDueJobs(now: Instant): Promise<number> {
  const failureCounts = await Promise.all([
    processResults(selectLinksDueForRollover(now), (id) => rollOverLink(id, now)),
    processResults(selectExpiredInvites(now), (id) => expireInvite(id, now)),
    processResults(selectUserTombstones(now - DELETION_GRACE_MS), (id) => finishDeletion(id, now)),
  ]);
  return failureCounts.reduce((sum, count) => sum + count);
}

// Minute 1 rather than 0, so that clock skew cannot place a run just before midnight.
export const runHourly = onSchedule(
  {
    schedule: '1 * * * *',
    region: FUNCTIONS_REGION,
    timeoutSeconds: 1800,
    retryCount: 2,
    // The job needs about 150 MB, but passes the default 256 MiB when V8 defers garbage collection.
    memory: '512MiB',
  },
  async () => {
    const failureCount = await runDueJobs(Date.now());
    if (failureCount > 0) throw new Error(`Hourly job ended with failureCount=${failureCount}`);
  },
);

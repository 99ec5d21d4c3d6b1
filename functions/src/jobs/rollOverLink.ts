import type { Instant } from '@entretempo/domain';
import { advanceAssignments, closeAssignments } from '../activities/advanceAssignments';
import { refreshSummary } from '../followUp/refreshSummary';
import { recomputeDocument } from '../platform/documents';
import { getDateInZone, getNextMidnight } from '../platform/timeZones';

/** The daily job of one link. `next_rollover_at` moves last, so a failed run stays due. */
export async function rollOverLink(linkId: string, now: Instant): Promise<void> {
  await recomputeDocument('careLinks', linkId, async (link) => {
    if (link.next_rollover_at === null) return null;
    if (link.archived_on) await closeAssignments(linkId, link.archived_on);
    else await advanceAssignments(linkId, getDateInZone(now, link.time_zone), now);
    await refreshSummary(linkId, now, {});

    return { next_rollover_at: link.archived_on ? null : getNextMidnight(now, link.time_zone) };
  });
}

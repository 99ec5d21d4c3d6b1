import { AppError, type Instant } from '@entretempo/domain';
import { rollOverLink } from '../jobs/rollOverLink';
import { defineCallable } from '../platform/callables';
import { readDocument, runTransaction } from '../platform/documents';
import { getDateInZone } from '../platform/timeZones';

/** Archives an active link. Idempotent. */
export async function endLink(linkId: string, now: Instant): Promise<void> {
  await runTransaction(async (transaction, writer) => {
    const link = await readDocument('careLinks', linkId, transaction);
    if (link?.status !== 'active' || link.patient_id === null) return;

    writer.update('users', link.patient_id, { active_link_id: null });
    writer.update('careLinks', linkId, {
      status: 'archived',
      archived_on: getDateInZone(now, link.time_zone),
      patient_emergency_contact: null,
      // Leaves the link due, so that the hourly job finishes if the next step is interrupted.
      next_rollover_at: now,
    });
  });
  await rollOverLink(linkId, now);
}

export const archiveLink = defineCallable(
  'archiveLink',
  ['patient', 'psychologist'],
  async ({ linkId }, { user, now }) => {
    const link = await readDocument('careLinks', linkId);
    if (link?.psychologist_id !== user.id && link?.patient_id !== user.id)
      throw new AppError('not_allowed');
    await endLink(linkId, now);
  },
);

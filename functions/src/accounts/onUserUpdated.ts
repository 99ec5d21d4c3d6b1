import { isDeepStrictEqual } from 'node:util';
import { selectPsychologistRecords, type Instant } from '@entretempo/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { rollOverLink } from '../jobs/rollOverLink';
import { getSharedPatientFields } from '../links/inviteRedemption';
import { readDocument, runTransaction } from '../platform/documents';
import { runQuery } from '../platform/queries';
import { createTriggerOptions } from '../platform/triggers';

const SHARED_FIELDS = ['name', 'phone', 'emergency_contact', 'time_zone'];

/** Copies a profile to the links that show it. A patient's archived links are not updated. */
export async function propagateProfile(userId: string, now: Instant): Promise<void> {
  const activeLinkId = await runTransaction(async (transaction, writer) => {
    const user = await readDocument('users', userId, transaction);
    if (!user || user.deleted_at !== null) return null;

    if (user.role === 'psychologist') {
      const links = await runQuery(selectPsychologistRecords('careLinks', userId), transaction);
      for (const link of links.filter(({ psychologist_name }) => psychologist_name !== user.name)) {
        writer.update('careLinks', link.id, { psychologist_name: user.name });
      }
    } else if (user.active_link_id) {
      writer.update('careLinks', user.active_link_id, getSharedPatientFields(user));
      writer.update('summaries', user.active_link_id, { patient_name: user.name });
    }
    return user.active_link_id;
  });
  // A new time zone can change the patient's date and moves their next midnight.
  if (activeLinkId) await rollOverLink(activeLinkId, now);
}

export const onUserUpdated = onDocumentUpdated(
  createTriggerOptions('users'),
  async ({ data, params }) => {
    const hasChanged = SHARED_FIELDS.some(
      (field) => !isDeepStrictEqual(data?.before.get(field), data?.after.get(field)),
    );
    if (hasChanged) await propagateProfile(params.id, Date.now());
  },
);

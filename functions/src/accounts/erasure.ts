import {
  selectMailFromSource,
  selectMailTo,
  selectMessages,
  selectPatientRecords,
  selectPsychologistRecords,
  selectUnredeemedLinksByEmail,
  type CareLink,
  type Instant,
  type Role,
  type Stored,
} from '@entretempo/domain';
import { endLink } from '../links/archiveLink';
import { getResetCodeId } from '../passwordReset/resetCodes';
import { commitBatch, getReference, readDocument } from '../platform/documents';
import { auth, ignoreMissingUser } from '../platform/firebase';
import { deleteResults, runQuery } from '../platform/queries';

// Derived documents are deleted before their records: a late trigger then finds nothing to update.

const ERASED_LINK_FIELDS: Record<Role, Partial<CareLink>> = {
  patient: {
    patient_name: null,
    patient_email: null,
    patient_phone: null,
    patient_emergency_contact: null,
    invite_email: null,
  },
  psychologist: { psychologist_name: null, psychologist_crp: null },
};

/** Removes one person from a link, or the link and its thread when nobody else can read them. */
async function eraseFromLink(link: Stored<CareLink>, role: Role, now: Instant): Promise<void> {
  const otherName = role === 'patient' ? link.psychologist_name : link.patient_name;
  const hasOtherReader = link.patient_id !== null && otherName !== null;

  await endLink(link.id, now);
  await deleteResults(selectMailFromSource(link.id));
  if (!hasOtherReader) await deleteResults(selectMessages(link.id));
  await commitBatch((writer) => {
    writer.delete('summaries', link.id);
    writer.delete('timelines', link.id);
    if (hasOtherReader) writer.update('careLinks', link.id, ERASED_LINK_FIELDS[role]);
    else writer.delete('careLinks', link.id);
  });
}

async function eraseEmailAddress(email: string): Promise<void> {
  await Promise.all([
    deleteResults(selectMailTo(email)),
    deleteResults(selectUnredeemedLinksByEmail(email)),
  ]);
}

async function erasePatient(patientId: string, now: Instant): Promise<void> {
  await getReference('progress', patientId).delete();
  for (const link of await runQuery(selectPatientRecords('careLinks', patientId))) {
    // The patient may have been invited at another address than the one of their login.
    if (link.invite_email) await eraseEmailAddress(link.invite_email);
    await eraseFromLink(link, 'patient', now);
  }
  const collections = [
    'checkIns',
    'responses',
    'assignments',
    'gameSessions',
    'achievements',
    'alerts',
  ] as const;
  await Promise.all(
    collections.map((collection) => deleteResults(selectPatientRecords(collection, patientId))),
  );
}

async function erasePsychologist(psychologistId: string, now: Instant): Promise<void> {
  for (const link of await runQuery(selectPsychologistRecords('careLinks', psychologistId))) {
    if (link.psychologist_name !== null) await eraseFromLink(link, 'psychologist', now);
  }
  const collections = ['templates', 'clinicalNotes', 'noteVersions', 'alerts'] as const;
  await Promise.all(
    collections.map((collection) =>
      deleteResults(selectPsychologistRecords(collection, psychologistId)),
    ),
  );
}

/** Idempotent. The login must still exist, because it is the last source of the e-mail address. */
export async function erasePersonalData(userId: string, role: Role, now: Instant): Promise<void> {
  await (role === 'patient' ? erasePatient(userId, now) : erasePsychologist(userId, now));

  const email = (await auth.getUser(userId).catch(ignoreMissingUser))?.email;
  if (!email) return;
  await eraseEmailAddress(email);
  await getReference('resetCodes', getResetCodeId(email)).delete();
}

/** Completes a deletion whatever step it stopped at, then removes the tombstone. */
export async function finishDeletion(userId: string, now: Instant): Promise<void> {
  const tombstone = await readDocument('users', userId);
  if (!tombstone?.deleted_at) return;
  await erasePersonalData(userId, tombstone.role, now);
  await auth.deleteUser(userId).catch(ignoreMissingUser);
  await getReference('users', userId).delete();
}

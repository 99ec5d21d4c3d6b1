import {
  selectMailFromSource,
  selectMailTo,
  selectPatientRecords,
  selectPsychologistRecords,
  selectUnredeemedLinksByEmail,
  type Instant,
  type Role,
} from '@entretempo/domain';
import { endLink } from '../links/archiveLink';
import { getResetCodeId } from '../passwordReset/resetCodes';
import { commitBatch, getReference, readDocument, type Writer } from '../platform/documents';
import { auth, ignoreMissingUser } from '../platform/firebase';
import { deleteResults, runQuery } from '../platform/queries';

// Derived documents are deleted before their records: a late trigger then finds nothing to update.

function deleteLinkDigests(writer: Writer, linkId: string): void {
  writer.delete('summaries', linkId);
  writer.delete('timelines', linkId);
}

async function erasePatient(patientId: string, now: Instant): Promise<void> {
  await getReference('progress', patientId).delete();
  for (const link of await runQuery(selectPatientRecords('careLinks', patientId))) {
    await endLink(link.id, now);
    await commitBatch((writer) => {
      deleteLinkDigests(writer, link.id);
      writer.update('careLinks', link.id, {
        patient_name: null,
        patient_email: null,
        patient_phone: null,
        patient_emergency_contact: null,
        invite_email: null,
      });
    });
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
  const links = await runQuery(selectPsychologistRecords('careLinks', psychologistId));
  for (const link of links.filter(({ psychologist_name }) => psychologist_name !== null)) {
    await deleteResults(selectMailFromSource(link.id));
    await endLink(link.id, now);
    await commitBatch((writer) => {
      deleteLinkDigests(writer, link.id);
      if (link.patient_id === null) writer.delete('careLinks', link.id);
      else writer.update('careLinks', link.id, { psychologist_name: null, psychologist_crp: null });
    });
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
  await Promise.all([
    deleteResults(selectMailTo(email)),
    deleteResults(selectUnredeemedLinksByEmail(email)),
    getReference('resetCodes', getResetCodeId(email)).delete(),
  ]);
}

/** Completes a deletion whatever step it stopped at, then removes the tombstone. */
export async function finishDeletion(userId: string, now: Instant): Promise<void> {
  const tombstone = await readDocument('users', userId);
  if (!tombstone?.deleted_at) return;
  await erasePersonalData(userId, tombstone.role, now);
  await auth.deleteUser(userId).catch(ignoreMissingUser);
  await getReference('users', userId).delete();
}

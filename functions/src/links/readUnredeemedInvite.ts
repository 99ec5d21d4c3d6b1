import { AppError, type CareLink } from '@entretempo/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../platform/documents';

/** Throws unless the link belongs to `psychologistId` and has no patient. */
export async function readUnredeemedInvite(
  transaction: Transaction,
  linkId: string,
  psychologistId: string,
): Promise<CareLink> {
  const link = await readDocument('careLinks', linkId, transaction);
  if (link?.psychologist_id !== psychologistId) throw new AppError('not_allowed');
  if (link.patient_id !== null) throw new AppError('invite_used');
  return link;
}

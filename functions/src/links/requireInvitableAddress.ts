import { AppError, isInviteOpen, selectOwnLinksByEmail, type Instant } from '@entretempo/domain';
import { runQuery } from '../platform/queries';

/** Consults only the psychologist's own links, so a refusal reveals nothing about other accounts. */
export async function requireInvitableAddress(
  { psychologistId, email, linkId }: { psychologistId: string; email: string; linkId: string },
  now: Instant,
): Promise<void> {
  const matches = await Promise.all([
    runQuery(selectOwnLinksByEmail(psychologistId, 'patient_email', email)),
    runQuery(selectOwnLinksByEmail(psychologistId, 'invite_email', email)),
  ]);
  const otherLinks = matches.flat().filter((link) => link.id !== linkId);
  if (otherLinks.some((link) => link.status === 'active'))
    throw new AppError('already_your_patient');
  if (otherLinks.some((link) => isInviteOpen(link, now))) throw new AppError('invite_already_open');
}

import {
  computeBackoffMs,
  HOUR_MS,
  isInviteOpen,
  MINUTE_MS,
  selectDueMail,
  type Instant,
  type MailStatus,
  type QueuedMail,
} from '@entretempo/domain';
import * as logger from 'firebase-functions/logger';
import { issueResetCode } from '../passwordReset/resetCodes';
import { getReference, readDocument, recomputeDocument } from '../platform/documents';
import { getErrorCode } from '../platform/firebase';
import { processResults } from '../platform/queries';
import { buildInviteCopy, buildResetCopy, type MailCopy } from './mailCopy';
import type { MailServices } from './mailer';

/** Returns null when the mail is obsolete, which is what ends the retries. */
async function composeMail(
  mail: QueuedMail,
  appUrl: string,
  now: Instant,
): Promise<MailCopy | null> {
  if (mail.kind === 'invite') {
    const link = await readDocument('careLinks', mail.source_id);
    return link && isInviteOpen(link, now) ? buildInviteCopy(mail.language, link, appUrl) : null;
  }
  const issued = await issueResetCode(mail.to, mail.source_id, now);
  if (!issued) return null;
  const user = await readDocument('users', issued.userId);
  return buildResetCopy(user?.language ?? mail.language, issued.code);
}

async function reportStatus(mail: QueuedMail, status: MailStatus): Promise<void> {
  if (mail.kind === 'invite')
    await recomputeDocument('careLinks', mail.source_id, async () => ({ mail_status: status }));
}

export async function deliverMail(
  mailId: string,
  { mailer, appUrl }: MailServices,
  now: Instant,
): Promise<void> {
  // Scheduling the retry first is also a lease that stops a duplicate event from sending twice.
  const mail = await recomputeDocument(
    'mailQueue',
    mailId,
    async ({ attempt_count, next_attempt_at }) => {
      if (attempt_count > 0 && next_attempt_at > now) return null;
      return {
        attempt_count: attempt_count + 1,
        next_attempt_at: now + computeBackoffMs(attempt_count + 1, MINUTE_MS, 12 * HOUR_MS),
      };
    },
  );
  if (!mail) return;

  const copy = await composeMail(mail, appUrl, now);
  if (copy) {
    const { renderMail } = await import('./renderMail');
    try {
      await mailer.send(mail.to, await renderMail(copy));
    } catch (error) {
      logger.warn(`SMTP delivery failed for mailQueue/${mailId}`, {
        attemptCount: mail.attempt_count,
        code: getErrorCode(error),
      });
      return reportStatus(mail, 'failed');
    }
  }
  await getReference('mailQueue', mailId).delete();
  if (copy) await reportStatus(mail, 'sent');
}

export function deliverDueMail(services: MailServices, now: Instant): Promise<number> {
  return processResults(selectDueMail(now), (id) => deliverMail(id, services, now));
}

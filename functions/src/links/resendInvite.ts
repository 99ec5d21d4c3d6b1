import { AppError, isInviteOpen, selectMailFromSource } from '@entretempo/domain';
import { enqueueMail } from '../mail/enqueueMail';
import { defineCallable } from '../platform/callables';
import { runTransaction } from '../platform/documents';
import { runQuery } from '../platform/queries';
import { claimRateLimitSlot } from '../platform/rateLimits';
import { INVITE_SEND_LIMIT, issueInvite } from './inviteCodes';
import { readUnredeemedInvite } from './readUnredeemedInvite';
import { requireInvitableAddress } from './requireInvitableAddress';

/** Sends an open invite's code again, or a new code when the invite has expired. */
export const resendInvite = defineCallable(
  'resendInvite',
  ['psychologist'],
  async ({ linkId, requestId }, { user, now }) => {
    await claimRateLimitSlot(INVITE_SEND_LIMIT, user.id, now);
    const [renewal, undeliveredMail] = await Promise.all([
      issueInvite(now),
      runQuery(selectMailFromSource(linkId)),
    ]);

    await runTransaction(async (transaction, writer) => {
      const link = await readUnredeemedInvite(transaction, linkId, user.id);
      if (link.status === 'revoked' || link.invite_email === null)
        throw new AppError('invite_revoked');
      if (link.invite_request_id === requestId) return;
      await requireInvitableAddress(
        { psychologistId: user.id, email: link.invite_email, linkId },
        now,
      );

      writer.update('careLinks', linkId, {
        ...(isInviteOpen(link, now) ? {} : renewal),
        invite_request_id: requestId,
        mail_status: 'queued',
      });
      undeliveredMail.forEach((mail) => writer.delete('mailQueue', mail.id));
      enqueueMail(
        writer,
        { kind: 'invite', to: link.invite_email, language: user.language, source_id: linkId },
        now,
      );
    });
  },
);

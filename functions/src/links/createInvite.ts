import type { CallableInput, CareLink, Stored, User } from '@entretempo/domain';
import { enqueueMail } from '../mail/enqueueMail';
import { defineCallable } from '../platform/callables';
import { readDocument, runTransaction } from '../platform/documents';
import { hashKey } from '../platform/hashKey';
import { claimRateLimitSlot } from '../platform/rateLimits';
import { INVITE_SEND_LIMIT, issueInvite, type IssuedInvite } from './inviteCodes';
import { requireInvitableAddress } from './requireInvitableAddress';

export function buildInviteLink(
  psychologist: Stored<User>,
  input: CallableInput<'createInvite'>,
  invite: IssuedInvite,
): CareLink {
  return {
    ...invite,
    psychologist_id: psychologist.id,
    psychologist_name: psychologist.name,
    psychologist_crp: psychologist.crp,
    patient_id: null,
    patient_name: input.name,
    patient_email: input.email,
    patient_phone: null,
    patient_emergency_contact: null,
    time_zone: psychologist.time_zone,
    invite_email: input.email,
    invite_request_id: input.requestId,
    mail_status: 'queued',
    accepted_at: null,
    linked_on: null,
    archived_on: null,
    next_rollover_at: null,
  };
}

export const createInvite = defineCallable(
  'createInvite',
  ['psychologist'],
  async (input, { user, now }) => {
    const linkId = hashKey(user.id, input.requestId, input.email);
    await requireInvitableAddress({ psychologistId: user.id, email: input.email, linkId }, now);

    await claimRateLimitSlot(INVITE_SEND_LIMIT, user.id, now);
    const link = buildInviteLink(user, input, await issueInvite(now));

    return runTransaction(async (transaction, writer) => {
      const existingLink = await readDocument('careLinks', linkId, transaction);
      if (existingLink) return { linkId, code: existingLink.invite_code };
      writer.set('careLinks', linkId, link);
      enqueueMail(
        writer,
        { kind: 'invite', to: input.email, language: user.language, source_id: linkId },
        now,
      );
      return { linkId, code: link.invite_code };
    });
  },
);

import type { QuerySpec } from '../data/querySpec';
import type { Instant } from '../dates';

type LinkQuery = QuerySpec<'careLinks'>;
const collection = 'careLinks';

export function selectInvites(psychologistId: string): LinkQuery {
  return {
    collection,
    where: [
      ['psychologist_id', '==', psychologistId],
      ['status', 'in', ['invited', 'expired']],
    ],
    orderBy: [['invited_at', 'desc']],
  };
}

export function selectUndeliveredInvites(psychologistId: string): LinkQuery {
  return {
    collection,
    where: [
      ['psychologist_id', '==', psychologistId],
      ['status', '==', 'invited'],
      ['mail_status', '==', 'failed'],
    ],
  };
}

export function selectArchivedLinks(psychologistId: string): LinkQuery {
  return {
    collection,
    where: [
      ['psychologist_id', '==', psychologistId],
      ['status', '==', 'archived'],
    ],
    orderBy: [['archived_on', 'desc']],
  };
}

export function selectLinkByCode(inviteCode: string): LinkQuery {
  return { collection, where: [['invite_code', '==', inviteCode]], limit: 1 };
}

export function selectOwnLinksByEmail(
  psychologistId: string,
  field: 'patient_email' | 'invite_email',
  email: string,
): LinkQuery {
  return {
    collection,
    where: [
      ['psychologist_id', '==', psychologistId],
      [field, '==', email],
    ],
  };
}

export function selectUnredeemedLinksByEmail(email: string): LinkQuery {
  return {
    collection,
    where: [
      ['invite_email', '==', email],
      ['patient_id', '==', null],
    ],
  };
}

export function selectExpiredInvites(now: Instant): LinkQuery {
  return {
    collection,
    where: [
      ['status', '==', 'invited'],
      ['expires_at', '<=', now],
    ],
    orderBy: [['expires_at', 'asc']],
  };
}

export function selectLinksDueForRollover(now: Instant): LinkQuery {
  return {
    collection,
    where: [['next_rollover_at', '<=', now]],
    orderBy: [['next_rollover_at', 'asc']],
  };
}

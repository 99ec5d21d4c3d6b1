import type { Instant, LocalDate } from '../dates';
import type { ErrorCode } from '../errors';
import type { Contact } from './user';

export type LinkStatus = 'invited' | 'active' | 'archived' | 'expired' | 'revoked';
export type MailStatus = 'queued' | 'sent' | 'failed';

export const INVITE_LIFETIME_DAYS = 14;

/** Names and contact details become null when that person deletes their account. */
export interface CareLink {
  status: LinkStatus;
  psychologist_id: string;
  psychologist_name: string | null;
  psychologist_crp: string | null;
  patient_id: string | null;
  patient_name: string | null;
  patient_email: string | null;
  patient_phone: string | null;
  patient_emergency_contact: Contact | null;
  /** The patient's IANA zone; the psychologist's until the invite is redeemed. */
  time_zone: string;
  invite_email: string | null;
  invite_code: string;
  /** Idempotency key of the latest send. */
  invite_request_id: string;
  mail_status: MailStatus;
  invited_at: Instant;
  expires_at: Instant;
  accepted_at: Instant | null;
  linked_on: LocalDate | null;
  archived_on: LocalDate | null;
  /** The patient's next midnight. Null when the daily job has nothing left to do. */
  next_rollover_at: Instant | null;
}

export function isInviteOpen(link: CareLink, now: Instant): boolean {
  return link.status === 'invited' && now < link.expires_at;
}

/** Returns why the invite cannot be redeemed at `now`, or null when it can. */
export function getInviteRefusal(link: CareLink, now: Instant): ErrorCode | null {
  if (link.status === 'active' || link.status === 'archived') return 'invite_used';
  if (link.status === 'revoked') return 'invite_revoked';
  return isInviteOpen(link, now) ? null : 'invite_expired';
}

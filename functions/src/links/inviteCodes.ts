import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  selectLinkByCode,
  type CareLink,
  type Instant,
} from '@entretempo/domain';
import { runQuery } from '../platform/queries';
import type { RateLimit } from '../platform/rateLimits';

/** Omits 0/O, 1/I/L and U/V, and the letter of each of 2/Z, 5/S and 8/B. */
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY23456789';

export const INVITE_SEND_LIMIT: RateLimit = {
  name: 'invite_send',
  maximumCount: 60,
  windowMs: DAY_MS,
  errorCode: 'rate_limited',
};

export type IssuedInvite = Pick<CareLink, 'status' | 'invite_code' | 'invited_at' | 'expires_at'>;

export function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

export function buildIssuedInvite(code: string, now: Instant): IssuedInvite {
  return {
    status: 'invited',
    invite_code: code,
    invited_at: now,
    expires_at: now + INVITE_LIFETIME_DAYS * DAY_MS,
  };
}

/** Returns the link fields of an open invite whose code no other link has. */
export async function issueInvite(now: Instant): Promise<IssuedInvite> {
  const code = generateInviteCode();
  const collisions = await runQuery(selectLinkByCode(code));
  return collisions.length > 0 ? issueInvite(now) : buildIssuedInvite(code, now);
}

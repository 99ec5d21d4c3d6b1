import {
  AppError,
  computeSummaryFigures,
  EMPTY_TIMELINE,
  getInviteRefusal,
  HOUR_MS,
  selectLinkByCode,
  type CareLink,
  type Instant,
  type Stored,
  type User,
} from '@entretempo/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../platform/callables';
import { readDocument, type Writer } from '../platform/documents';
import { runQuery } from '../platform/queries';
import { claimRateLimitSlot, type RateLimit } from '../platform/rateLimits';
import { getDateInZone, getNextMidnight } from '../platform/timeZones';

const USER_GUESS_LIMIT: RateLimit = {
  name: 'invite_guess_user',
  maximumCount: 10,
  windowMs: HOUR_MS,
  errorCode: 'rate_limited',
};

/** Logins are free to create, so guesses are also limited per IP address. */
const ADDRESS_GUESS_LIMIT: RateLimit = {
  ...USER_GUESS_LIMIT,
  name: 'invite_guess_address',
  maximumCount: 30,
};

function assertRedeemable(link: CareLink | null | undefined, now: Instant): asserts link {
  const refusal = link ? getInviteRefusal(link, now) : 'invite_unknown';
  if (refusal) throw new AppError(refusal);
}

/** Returns the id of the link that `code` opens. Only unknown codes count against the limits. */
export async function findRedeemableInvite(
  code: string,
  patientId: string,
  { request, now }: CallContext,
): Promise<string> {
  // Callers can forge every entry of the header except the last, which the platform appends.
  const ipAddress = request.rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
  const claims = [
    await claimRateLimitSlot(USER_GUESS_LIMIT, patientId, now),
    await claimRateLimitSlot(ADDRESS_GUESS_LIMIT, ipAddress, now),
  ];

  const [link] = await runQuery(selectLinkByCode(code));
  if (link) await Promise.all(claims.map((claim) => claim.release()));

  const isRepeatedRequest = link?.status === 'active' && link.patient_id === patientId;
  if (isRepeatedRequest) return link.id;
  assertRedeemable(link, now);
  return link.id;
}

export function getSharedPatientFields(patient: User): Partial<CareLink> {
  return {
    patient_name: patient.name,
    patient_email: patient.email,
    patient_phone: patient.phone,
    patient_emergency_contact: patient.emergency_contact,
    time_zone: patient.time_zone,
  };
}

export function writeLinkActivation(
  writer: Writer,
  link: Stored<CareLink>,
  patient: Stored<User>,
  now: Instant,
): void {
  const today = getDateInZone(now, patient.time_zone);
  writer.update('careLinks', link.id, {
    ...getSharedPatientFields(patient),
    status: 'active',
    patient_id: patient.id,
    accepted_at: now,
    linked_on: today,
    next_rollover_at: getNextMidnight(now, patient.time_zone),
  });
  writer.set('timelines', link.id, { ...EMPTY_TIMELINE, as_of: today });
  writer.set('summaries', link.id, {
    ...computeSummaryFigures(EMPTY_TIMELINE, today, today),
    status: 'active',
    psychologist_id: link.psychologist_id,
    patient_id: patient.id,
    patient_name: patient.name,
    linked_on: today,
    episodes: [],
    episode_count: 0,
    unread_count: 0,
    last_message: null,
  });
}

/** Checks the invite again inside the transaction, which makes its code single-use. */
export async function activateInvite(
  scope: { transaction: Transaction; writer: Writer },
  linkId: string,
  patient: Stored<User>,
  now: Instant,
): Promise<void> {
  const link = await readDocument('careLinks', linkId, scope.transaction);
  assertRedeemable(link, now);
  const psychologist = await readDocument('users', link.psychologist_id, scope.transaction);
  if (psychologist?.deleted_at !== null) throw new AppError('invite_revoked');
  writeLinkActivation(scope.writer, link, patient, now);
}

import {
  AppError,
  encodeDocument,
  selectRateLimitSlots,
  type ErrorCode,
  type Instant,
  type RateLimitSlot,
} from '@entretempo/domain';
import { getReference, isWriteConflict, recomputeDocument } from './documents';
import { hashKey } from './hashKey';
import { runQuery } from './queries';

export interface RateLimit {
  name: string;
  maximumCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

export interface RateLimitClaim {
  isLastSlot: boolean;
  /** Returns the slot, for an operation that must not count against the limit. */
  release(): Promise<unknown>;
}

async function createSlot(id: string, slot: RateLimitSlot): Promise<boolean> {
  try {
    await getReference('rateLimits', id).create(encodeDocument(slot));
    return true;
  } catch (error) {
    if (isWriteConflict(error)) return false;
    throw error;
  }
}

async function renewExpiredSlot(id: string, slot: RateLimitSlot, now: Instant): Promise<boolean> {
  return (
    (await recomputeDocument('rateLimits', id, async (current) =>
      current.expires_at <= now ? slot : null,
    )) !== null
  );
}

/**
 * Claims one slot of a sliding window, or throws `limit.errorCode`.
 * Each slot is its own document, because concurrent transactions on a counter time out.
 */
export async function claimRateLimitSlot(
  limit: RateLimit,
  subject: string,
  now: Instant,
): Promise<RateLimitClaim> {
  const key = hashKey(limit.name, subject);
  const existingSlots = await runQuery(selectRateLimitSlots(key));
  const slot = { key, expires_at: now + limit.windowMs };

  for (let slotNumber = 1; slotNumber <= limit.maximumCount; slotNumber += 1) {
    const id = `${key}_${slotNumber}`;
    const existingSlot = existingSlots.find((candidate) => candidate.id === id);
    if (existingSlot && existingSlot.expires_at > now) continue;

    const isClaimed = existingSlot
      ? await renewExpiredSlot(id, slot, now)
      : await createSlot(id, slot);
    if (isClaimed)
      return {
        isLastSlot: slotNumber === limit.maximumCount,
        release: () => getReference('rateLimits', id).delete(),
      };
  }
  throw new AppError(limit.errorCode);
}

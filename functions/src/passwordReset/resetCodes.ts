import { randomInt, scryptSync } from 'node:crypto';
import { RESET_CODE_LENGTH, type Instant, type ResetCode, type Stored } from '@entretempo/domain';
import { recomputeDocument } from '../platform/documents';
import { auth, ignoreMissingUser } from '../platform/firebase';
import { hashKey } from '../platform/hashKey';

export function getResetCodeId(email: string): string {
  return hashKey('password_reset', email);
}

export function hashResetCode(code: string, request: Stored<ResetCode>): string {
  return scryptSync(code, request.id + request.request_id, 32).toString('hex');
}

/** The custom-token claim that ties a reset session to the one code that opened it. */
export function getResetProof(codeHash: string): string {
  return hashKey('reset_proof', codeHash);
}

export function isResetOpen(
  request: Stored<ResetCode> | null,
  now: Instant,
): request is Stored<ResetCode> {
  return request !== null && !request.is_used && now < request.expires_at;
}

/** Stores the hash of a new code. Returns null for an unknown address or a closed request. */
export async function issueResetCode(
  email: string,
  requestId: string,
  now: Instant,
): Promise<{ code: string; userId: string } | null> {
  const login = await auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (!login) return null;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const updated = await recomputeDocument('resetCodes', getResetCodeId(email), async (request) =>
    request.request_id === requestId && isResetOpen(request, now)
      ? { code_hash: hashResetCode(code, request) }
      : null,
  );
  return updated && { code, userId: login.uid };
}

import { AppError, HOUR_MS } from '@entretempo/domain';
import { definePublicCallable } from '../platform/callables';
import { readDocument } from '../platform/documents';
import { auth } from '../platform/firebase';
import { claimRateLimitSlot, type RateLimit } from '../platform/rateLimits';
import { getResetCodeId, getResetProof, hashResetCode, isResetOpen } from './resetCodes';

/** The window outlasts the code, so attempts never become available again. */
const ATTEMPT_LIMIT: RateLimit = {
  name: 'reset_attempt',
  maximumCount: 5,
  windowMs: HOUR_MS,
  errorCode: 'reset_code_locked',
};

/** A correct code is not consumed here, so that a dropped connection can be retried. */
export const verifyResetCode = definePublicCallable(
  'verifyResetCode',
  async ({ email, code }, { now }) => {
    const request = await readDocument('resetCodes', getResetCodeId(email));
    if (!isResetOpen(request, now)) throw new AppError('reset_code_expired');

    const attempt = await claimRateLimitSlot(ATTEMPT_LIMIT, request.id + request.request_id, now);
    const codeHash = hashResetCode(code, request);
    if (codeHash !== request.code_hash)
      throw new AppError(attempt.isLastSlot ? 'reset_code_locked' : 'reset_code_wrong');
    await attempt.release();

    const { uid } = await auth.getUserByEmail(email);
    return {
      customToken: await auth.createCustomToken(uid, { reset_proof: getResetProof(codeHash) }),
    };
  },
);

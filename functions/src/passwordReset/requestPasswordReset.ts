import { HOUR_MS, MINUTE_MS, RESET_CODE_LIFETIME_MINUTES } from '@entretempo/domain';
import { enqueueMail } from '../mail/enqueueMail';
import { definePublicCallable } from '../platform/callables';
import { readDocument, runTransaction } from '../platform/documents';
import { claimRateLimitSlot, type RateLimit } from '../platform/rateLimits';
import { getResetCodeId } from './resetCodes';

const REQUEST_LIMIT: RateLimit = {
  name: 'reset_request',
  maximumCount: 3,
  windowMs: HOUR_MS,
  errorCode: 'reset_rate_limited',
};

/** Never looks the address up, so its reply and timing are the same for an unknown one. */
export const requestPasswordReset = definePublicCallable(
  'requestPasswordReset',
  async ({ requestId, email, language }, { now }) => {
    const id = getResetCodeId(email);
    const previousRequest = await readDocument('resetCodes', id);
    if (previousRequest?.request_id === requestId) return;

    const claim = await claimRateLimitSlot(REQUEST_LIMIT, id, now);
    const isRepeated = await runTransaction(async (transaction, writer) => {
      // A retry can overlap the call that it repeats.
      const latestRequest = await readDocument('resetCodes', id, transaction);
      if (latestRequest?.request_id === requestId) return true;
      writer.set('resetCodes', id, {
        request_id: requestId,
        code_hash: null,
        is_used: false,
        expires_at: now + RESET_CODE_LIFETIME_MINUTES * MINUTE_MS,
      });
      enqueueMail(
        writer,
        { kind: 'password_reset', to: email, language, source_id: requestId },
        now,
      );
      return false;
    });
    if (isRepeated) await claim.release();
  },
);

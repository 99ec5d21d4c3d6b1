import { AppError } from '@entretempo/domain';
import { definePublicCallable } from '../platform/callables';
import { recomputeDocument, updateDocument } from '../platform/documents';
import { auth } from '../platform/firebase';
import { getResetCodeId, getResetProof, isResetOpen } from './resetCodes';

async function replacePassword(userId: string, password: string): Promise<void> {
  await auth.updateUser(userId, { password });
  await auth.revokeRefreshTokens(userId);
  await recomputeDocument('users', userId, async () => ({ password_reset_at: Date.now() }));
}

/** Called with the custom token from `verifyResetCode`. Consumes the code and ends every session. */
export const finishPasswordReset = definePublicCallable(
  'finishPasswordReset',
  async ({ password }, { request, now }) => {
    const token = request.auth?.token;
    if (!token?.email) throw new AppError('session_expired');

    const resetCodeId = getResetCodeId(token.email);
    const consumedCode = await recomputeDocument('resetCodes', resetCodeId, async (resetCode) => {
      const matchesToken =
        resetCode.code_hash !== null && getResetProof(resetCode.code_hash) === token.reset_proof;
      return matchesToken && isResetOpen(resetCode, now) ? { is_used: true } : null;
    });
    if (!consumedCode) throw new AppError('reset_code_expired');

    try {
      await replacePassword(token.uid, password);
    } catch (error) {
      await updateDocument('resetCodes', resetCodeId, { is_used: false });
      throw error;
    }
  },
);

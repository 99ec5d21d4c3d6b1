import { AppError, encodeDocument, MINUTE_MS } from '@entretempo/domain';
import { definePublicCallable, isSignInRevoked, requireSignIn } from '../platform/callables';
import { getReference, readDocument } from '../platform/documents';
import { erasePersonalData } from './erasure';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

/** Accepts a tombstoned caller, so that a retry resumes an interrupted erasure. */
export const eraseAccount = definePublicCallable(
  'eraseAccount',
  async (_input, { request, now }) => {
    const { userId, signedInAt } = requireSignIn(request);
    const user = await readDocument('users', userId);
    if (!user || isSignInRevoked(user, signedInAt) || now - signedInAt > RECENT_SIGN_IN_MS)
      throw new AppError('session_expired');

    // The tombstone revokes access first, and is the hourly job's record of unfinished work.
    await getReference('users', userId).set(encodeDocument({ role: user.role, deleted_at: now }));
    await erasePersonalData(userId, user.role, now);
  },
);

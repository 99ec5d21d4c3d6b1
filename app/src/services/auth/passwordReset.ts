import { signInWithCustomToken, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { getServices } from '../appServices';
import { callFunction } from '../backend/callFunction';
import { toErrorCode, withTimeout } from '../errors';

export async function resetPassword(email: string, code: string, password: string): Promise<void> {
  const client = getServices().backend.transient;
  try {
    const { customToken } = await callFunction('verifyResetCode', { email, code }, client);
    await withTimeout(signInWithCustomToken(client.auth, customToken));
    await callFunction('finishPasswordReset', { password }, client);
  } catch (error) {
    if (toErrorCode(error) !== 'reset_code_expired') throw error;
    // An earlier attempt whose reply was lost has consumed the code if the new password works.
    await withTimeout(signInWithEmailAndPassword(client.auth, email, password)).catch(() =>
      Promise.reject(error),
    );
  } finally {
    await signOut(client.auth);
  }
}

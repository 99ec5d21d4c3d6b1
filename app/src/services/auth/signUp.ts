import { AppError, type Language, type SignUpValues } from '@entretempo/domain';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';
import { callFunction } from '../backend/callFunction';
import { getDeviceTimeZone } from '../device/locale';
import { toErrorCode, withTimeout } from '../errors';
import { getMainAuth } from './signIn';

/** Reuses the login that an interrupted sign-up left behind. */
async function obtainLogin(email: string, password: string): Promise<User> {
  try {
    return (await createUserWithEmailAndPassword(getMainAuth(), email, password)).user;
  } catch (error) {
    if (toErrorCode(error) !== 'email_in_use') throw error;
  }
  try {
    return (await signInWithEmailAndPassword(getMainAuth(), email, password)).user;
  } catch (error) {
    throw toErrorCode(error) === 'wrong_credentials' ? new AppError('email_in_use') : error;
  }
}

export async function signUpUser(
  { email, password, ...details }: SignUpValues,
  language: Language,
): Promise<void> {
  const user = await withTimeout(obtainLogin(email, password));
  try {
    await callFunction('completeSignUp', { ...details, language, timeZone: getDeviceTimeZone() });
  } catch (error) {
    // A refused invite proves that no profile exists, so the address is freed for a corrected form.
    // If the deletion fails, `obtainLogin` reuses the login.
    if (toErrorCode(error).startsWith('invite_'))
      await withTimeout(deleteUser(user)).catch(() => undefined);
    throw error;
  }
  // The role claim arrives only with a new token.
  await withTimeout(user.getIdToken(true));
}

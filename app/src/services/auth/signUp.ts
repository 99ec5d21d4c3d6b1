import { AppError, type Language, type SignUpValues } from '@entretempo/domain';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { getServices } from '../appServices';
import { callFunction } from '../backend/callFunction';
import { getDeviceTimeZone } from '../device/locale';
import { toErrorCode, withTimeout } from '../errors';
import { signInUser } from './signIn';

let attemptCount = 0;

/** Reuses the login that an interrupted sign-up left behind. */
async function obtainLogin(auth: Auth, email: string, password: string): Promise<User> {
  try {
    return (await createUserWithEmailAndPassword(auth, email, password)).user;
  } catch (error) {
    if (toErrorCode(error) !== 'email_in_use') throw error;
  }
  try {
    return (await signInWithEmailAndPassword(auth, email, password)).user;
  } catch (error) {
    throw toErrorCode(error) === 'wrong_credentials' ? new AppError('email_in_use') : error;
  }
}

/** The app is signed in only after the server has accepted the form. */
export async function signUpUser(
  { email, password, ...details }: SignUpValues,
  language: Language,
): Promise<void> {
  attemptCount += 1;
  const attemptNumber = attemptCount;
  const client = getServices().backend.transient;
  const user = await withTimeout(obtainLogin(client.auth, email, password));
  try {
    await callFunction(
      'completeSignUp',
      { ...details, language, timeZone: getDeviceTimeZone() },
      client,
    );
  } catch (error) {
    // A refused invite proves that no profile exists, unless a later attempt has created one.
    const isLoginUnused =
      toErrorCode(error).startsWith('invite_') && attemptNumber === attemptCount;
    // If the deletion fails, `obtainLogin` reuses the login.
    if (isLoginUnused) await withTimeout(deleteUser(user)).catch(() => undefined);
    throw error;
  }
  await signOut(client.auth);
  await signInUser(email, password);
}

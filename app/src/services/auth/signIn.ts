import { AppError } from '@entretempo/domain';
import {
  deleteUser,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { getServices } from '../appServices';
import { withTimeout } from '../errors';

function getMainAuth(): Auth {
  return getServices().backend.main.auth;
}

/** The server sets the role claim as the last step of sign-up. */
async function hasCompletedSignUp(user: User): Promise<boolean> {
  return (await user.getIdTokenResult()).claims.role !== undefined;
}

export function observeSignedInUser(onChange: (userId: string | null) => void): void {
  const auth = getMainAuth();
  onIdTokenChanged(auth, async (user) => {
    try {
      const userId = user && (await hasCompletedSignUp(user)) ? user.uid : null;
      if (auth.currentUser === user) onChange(userId);
    } catch {
      // An expired token cannot be refreshed offline. The persisted identity stays in effect.
    }
  });
}

export async function signInUser(email: string, password: string): Promise<void> {
  const { user } = await withTimeout(signInWithEmailAndPassword(getMainAuth(), email, password));
  if (!(await hasCompletedSignUp(user))) throw new AppError('sign_up_incomplete');
}

export function signOutUser(): Promise<void> {
  return signOut(getMainAuth());
}

function requireCurrentUser(): User {
  const user = getMainAuth().currentUser;
  if (!user) throw new AppError('session_expired');
  return user;
}

export async function confirmPassword(password: string): Promise<void> {
  const user = requireCurrentUser();
  await withTimeout(
    reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password)),
  );
}

export function deleteLogin(): Promise<void> {
  return withTimeout(deleteUser(requireCurrentUser()));
}

import { AppError, type Role } from '@entretempo/domain';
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

export interface Identity {
  userId: string;
  role: Role;
}

export function getMainAuth(): Auth {
  return getServices().backend.main.auth;
}

/** Returns null for a login whose sign-up has not been completed. */
export async function readIdentity(user: User): Promise<Identity | null> {
  const { claims } = await user.getIdTokenResult();
  return claims.role ? { userId: user.uid, role: claims.role as Role } : null;
}

export function observeIdentity(onChange: (identity: Identity | null) => void): void {
  const auth = getMainAuth();
  onIdTokenChanged(auth, async (user) => {
    try {
      const identity = user && (await readIdentity(user));
      if (auth.currentUser === user) onChange(identity);
    } catch {
      // An expired token cannot be refreshed offline. The persisted identity stays in effect.
    }
  });
}

export async function signInUser(email: string, password: string): Promise<void> {
  const { user } = await withTimeout(signInWithEmailAndPassword(getMainAuth(), email, password));
  if (!(await readIdentity(user))) throw new AppError('sign_up_incomplete');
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

// The part of `firebase/auth` that signing in and out uses.
import { TEST_PASSWORD } from '../../../dev/environment';
import { listDocuments } from './firestore';

export const auth = { currentUser: null };

const listeners = new Set();

export function setCurrentUser(user) {
  auth.currentUser = user && {
    uid: user.id,
    email: user.email,
    getIdTokenResult: async () => ({ claims: { role: user.role } }),
  };
  listeners.forEach((listener) => listener(auth.currentUser));
}

export function onIdTokenChanged(_auth, listener) {
  listeners.add(listener);
  listener(auth.currentUser);
}

export async function signInWithEmailAndPassword(_auth, email, password) {
  const user = listDocuments('users').find((candidate) => candidate.email === email);
  if (!user || password !== TEST_PASSWORD)
    throw Object.assign(new Error('Invalid credential'), { code: 'auth/invalid-credential' });
  setCurrentUser(user);
  return { user: auth.currentUser };
}

export async function signOut() {
  setCurrentUser(null);
}

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

/** Returns the SDK's error code, which unlike its message is safe to log. */
export function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown }).code;
}

/** For `catch` on an Auth call: maps a missing user to null and rethrows anything else. */
export function ignoreMissingUser(error: unknown): null {
  if (getErrorCode(error) === 'auth/user-not-found') return null;
  throw error;
}

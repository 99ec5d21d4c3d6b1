// The package's index would build every schema before the first screen.
import { FUNCTIONS_REGION } from '@entretempo/domain/data/region';
import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, type Auth, type Persistence } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { authPersistence } from './authPersistence';

export interface FirebaseClient {
  auth: Auth;
  functions: Functions;
}

export interface Backend {
  main: FirebaseClient;
  /** Holds the in-memory session of a sign-up or a password reset, without signing the app in. */
  transient: FirebaseClient;
  /** Settings rather than an instance, so that Firestore loads only after sign-in. */
  firestoreSettings: FirestoreSettings;
}

function createClient(app: FirebaseApp, persistence: Persistence): FirebaseClient {
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createBackend(
  options: FirebaseOptions,
  firestoreSettings: FirestoreSettings = {},
): Backend {
  return {
    main: createClient(initializeApp(options), authPersistence),
    transient: createClient(initializeApp(options, 'transient'), inMemoryPersistence),
    firestoreSettings,
  };
}

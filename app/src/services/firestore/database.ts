import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  type Firestore,
} from 'firebase/firestore';
import { getServices } from '../appServices';

let database: Firestore | undefined;

export function getDatabase(): Firestore {
  const { main, firestoreSettings } = getServices().backend;
  database ??= initializeFirestore(main.auth.app, firestoreSettings);
  return database;
}

/** Reopens the listen stream, which can stall in the background or wait out a long backoff. */
export async function restartConnection(): Promise<void> {
  await disableNetwork(getDatabase());
  await enableNetwork(getDatabase());
}

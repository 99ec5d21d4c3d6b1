import {
  decodeDocument,
  encodeDocument,
  type CollectionName,
  type Documents,
  type Instant,
  type StoredDocument,
} from '@entretempo/domain';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { withTimeout } from '../errors';
import { getDatabase } from './database';

export interface WriteTransaction {
  read<C extends CollectionName>(collection: C, id: string): Promise<StoredDocument<C> | null>;
  set<C extends CollectionName>(collection: C, id: string, document: Documents[C]): void;
  update<C extends CollectionName>(collection: C, id: string, changes: Partial<Documents[C]>): void;
  delete(collection: CollectionName, id: string): void;
}

/** A placeholder that the server replaces with its commit time. */
export const SERVER_TIME = serverTimestamp() as unknown as Instant;

/** Every write is a transaction: offline it rejects, whereas `setDoc` waits in memory forever. */
export function runWrite<T>(body: (transaction: WriteTransaction) => T | Promise<T>): Promise<T> {
  const database = getDatabase();
  return withTimeout(
    runTransaction(
      database,
      async (transaction) =>
        body({
          read: async (collection, id) => {
            const snapshot = await transaction.get(doc(database, collection, id));
            return snapshot.exists() ? decodeDocument(snapshot) : null;
          },
          set: (collection, id, document) =>
            void transaction.set(doc(database, collection, id), encodeDocument(document)),
          update: (collection, id, changes) =>
            void transaction.update(doc(database, collection, id), encodeDocument(changes)),
          delete: (collection, id) => void transaction.delete(doc(database, collection, id)),
        }),
      { maxAttempts: 2 },
    ),
  );
}

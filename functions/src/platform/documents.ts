import { setTimeout } from 'node:timers/promises';
import {
  computeBackoffMs,
  decodeDocument,
  encodeDocument,
  type CollectionName,
  type Documents,
  type StoredDocument,
} from '@entretempo/domain';
import { GrpcStatus, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { firestore, getErrorCode } from './firebase';

/** Typed writes that commit together, in a transaction or a batch. */
export interface Writer {
  set<C extends CollectionName>(collection: C, id: string, document: Documents[C]): void;
  update<C extends CollectionName>(collection: C, id: string, changes: Partial<Documents[C]>): void;
  delete(collection: CollectionName, id: string): void;
}

interface WriteTarget {
  set(reference: DocumentReference, fields: object): unknown;
  update(reference: DocumentReference, fields: object): unknown;
  delete(reference: DocumentReference): unknown;
}

const MAXIMUM_RECOMPUTE_ATTEMPTS = 30;

export function getReference(collection: CollectionName, id: string): DocumentReference {
  return firestore.collection(collection).doc(id);
}

function createWriter(target: WriteTarget): Writer {
  return {
    set: (collection, id, document) =>
      target.set(getReference(collection, id), encodeDocument(document)),
    update: (collection, id, changes) =>
      target.update(getReference(collection, id), encodeDocument(changes)),
    delete: (collection, id) => target.delete(getReference(collection, id)),
  };
}

export async function readDocument<C extends CollectionName>(
  collection: C,
  id: string,
  transaction?: Transaction,
): Promise<StoredDocument<C> | null> {
  const reference = getReference(collection, id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? decodeDocument(snapshot) : null;
}

/** Returns the documents among `ids` that exist. */
export async function readDocuments<C extends CollectionName>(
  collection: C,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<StoredDocument<C>[]> {
  if (ids.length === 0) return [];
  const snapshots = await (transaction ?? firestore).getAll(
    ...ids.map((id) => getReference(collection, id)),
  );
  return snapshots.filter((snapshot) => snapshot.exists).map(decodeDocument<Documents[C]>);
}

export async function updateDocument<C extends CollectionName>(
  collection: C,
  id: string,
  changes: Partial<Documents[C]>,
): Promise<void> {
  await getReference(collection, id).update(encodeDocument(changes));
}

export async function commitBatch(write: (writer: Writer) => void): Promise<void> {
  const batch = firestore.batch();
  write(createWriter(batch));
  await batch.commit();
}

export function runTransaction<T>(
  body: (transaction: Transaction, writer: Writer) => Promise<T>,
): Promise<T> {
  return firestore.runTransaction((transaction) => body(transaction, createWriter(transaction)));
}

/** True when a create or a conditional update lost to a concurrent write or delete. */
export function isWriteConflict(error: unknown): boolean {
  const conflictCodes: unknown[] = [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ];
  return conflictCodes.includes(getErrorCode(error));
}

/**
 * Updates a document with optimistic concurrency, so that the records `compute` reads stay unlocked.
 * A run that read stale records fails its precondition and repeats. A deleted document stays deleted.
 * Returns the updated document, or null when it is missing or `compute` returned null.
 */
export async function recomputeDocument<C extends CollectionName>(
  collection: C,
  id: string,
  compute: (current: StoredDocument<C>, writer: Writer) => Promise<Partial<Documents[C]> | null>,
): Promise<StoredDocument<C> | null> {
  for (let attempt = 1; ; attempt += 1) {
    const snapshot = await getReference(collection, id).get();
    if (!snapshot.exists) return null;

    const current = decodeDocument<Documents[C]>(snapshot);
    const batch = firestore.batch();
    const changes = await compute(current, createWriter(batch));
    if (!changes) return null;

    // A write that changes nothing keeps `updateTime`, so `revision` forces a change.
    const revision = (snapshot.get('revision') ?? 0) + 1;
    batch.update(
      snapshot.ref,
      { ...encodeDocument(changes), revision },
      { lastUpdateTime: snapshot.updateTime },
    );
    try {
      await batch.commit();
      return { ...current, ...changes };
    } catch (error) {
      if (!isWriteConflict(error) || attempt === MAXIMUM_RECOMPUTE_ATTEMPTS) throw error;
      // Jitter keeps competing runs from colliding again.
      await setTimeout(Math.random() * computeBackoffMs(attempt, 40, 2000));
    }
  }
}

import {
  decodeDocument,
  encodeCursor,
  encodeFieldValue,
  forEachPage,
  getTotalOrder,
  type CollectionName,
  type Documents,
  type ErrorCode,
  type QuerySpec,
  type StoredDocument,
} from '@entretempo/domain';
import {
  collection,
  doc,
  endAt,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { toErrorCode, withTimeout } from '../errors';
import { getDatabase } from './database';

export type LiveSource = QuerySpec | { collection: CollectionName; id: string };

interface SourceObserver {
  /** Receives an array for a query, and a document or null for an id. */
  onData(data: unknown): void;
  onDisconnect(): void;
  /** The listener has ended. */
  onError(code: ErrorCode): void;
}

const FETCH_PAGE_SIZE = 500;

function buildQuery<C extends CollectionName>(spec: QuerySpec<C>): Query {
  return query(
    collection(getDatabase(), spec.collection),
    ...spec.where.map(([field, operator, value]) =>
      where(field, operator, encodeFieldValue(field, value)),
    ),
    ...getTotalOrder(spec).map(([field, direction]) => orderBy(field, direction)),
    ...(spec.startAfter ? [startAfter(...encodeCursor(spec, spec.startAfter))] : []),
    ...(spec.endAt ? [endAt(...encodeCursor(spec, spec.endAt))] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

/** Reports only server-confirmed data: offline, the SDK's memory cache reports empty results. */
export function listenToSource(source: LiveSource, observer: SourceObserver): () => void {
  const options = { includeMetadataChanges: true };
  const handleError = (error: unknown): void => observer.onError(toErrorCode(error));
  const handleData = (metadata: SnapshotMetadata, data: unknown): void =>
    metadata.fromCache ? observer.onDisconnect() : observer.onData(data);

  if ('id' in source) {
    const reference = doc(getDatabase(), source.collection, source.id);
    return onSnapshot(
      reference,
      options,
      (snapshot) =>
        handleData(snapshot.metadata, snapshot.exists() ? decodeDocument(snapshot) : null),
      handleError,
    );
  }
  return onSnapshot(
    buildQuery(source),
    options,
    (snapshot) => handleData(snapshot.metadata, snapshot.docs.map(decodeDocument)),
    handleError,
  );
}

/** Returns every result of `spec` from the server, or rejects. It never returns a partial list. */
export async function fetchAllResults<C extends CollectionName>(
  spec: QuerySpec<C>,
): Promise<StoredDocument<C>[]> {
  const results: StoredDocument<C>[] = [];
  await forEachPage(
    spec,
    FETCH_PAGE_SIZE,
    async (pageSpec) =>
      (await withTimeout(getDocsFromServer(buildQuery(pageSpec)))).docs.map(
        decodeDocument<Documents[C]>,
      ),
    (page) => results.push(...page),
  );
  return results;
}

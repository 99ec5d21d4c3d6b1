import {
  decodeDocument,
  encodeCursor,
  encodeFieldValue,
  forEachPage,
  getTotalOrder,
  type CollectionName,
  type Documents,
  type QuerySpec,
  type StoredDocument,
} from '@entretempo/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { commitBatch, type Writer } from './documents';
import { firestore, getErrorCode } from './firebase';

const BATCH_SIZE = 200;
const JOB_PAGE_SIZE = 25;

function buildQuery<C extends CollectionName>(spec: QuerySpec<C>): Query {
  let query: Query = firestore.collection(spec.collection);
  for (const [field, operator, value] of spec.where)
    query = query.where(field, operator, encodeFieldValue(field, value));
  for (const [field, direction] of getTotalOrder(spec)) query = query.orderBy(field, direction);
  if (spec.startAfter) query = query.startAfter(...encodeCursor(spec, spec.startAfter));
  return spec.limit ? query.limit(spec.limit) : query;
}

export async function runQuery<C extends CollectionName>(
  spec: QuerySpec<C>,
  transaction?: Transaction,
): Promise<StoredDocument<C>[]> {
  const query = buildQuery(spec);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(decodeDocument<Documents[C]>);
}

export async function countResults<C extends CollectionName>(spec: QuerySpec<C>): Promise<number> {
  return (await buildQuery(spec).count().get()).data().count;
}

/** Calls `write` for every result of `spec` and commits one batch per page. */
export function writeForEachResult<C extends CollectionName>(
  spec: QuerySpec<C>,
  write: (document: StoredDocument<C>, writer: Writer) => void,
): Promise<void> {
  return forEachPage(spec, BATCH_SIZE, runQuery, async (page) => {
    if (page.length > 0)
      await commitBatch((writer) => page.forEach((document) => write(document, writer)));
  });
}

export function deleteResults<C extends CollectionName>(spec: QuerySpec<C>): Promise<void> {
  return writeForEachResult(spec, ({ id }, writer) => writer.delete(spec.collection, id));
}

/** Runs a job over `spec`. A failed document is logged and skipped. Returns the failure count. */
export async function processResults<C extends CollectionName>(
  spec: QuerySpec<C>,
  processDocument: (id: string) => Promise<unknown>,
): Promise<number> {
  let failureCount = 0;
  async function processSafely({ id }: { id: string }): Promise<void> {
    try {
      await processDocument(id);
    } catch (error) {
      failureCount += 1;
      logger.error(`Job failed for ${spec.collection}/${id}`, {
        name: (error as Error).name,
        code: getErrorCode(error),
      });
    }
  }
  await forEachPage(spec, JOB_PAGE_SIZE, runQuery, (page) => Promise.all(page.map(processSafely)));
  return failureCount;
}

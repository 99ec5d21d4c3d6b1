import type { CollectionName, Documents, StoredDocument } from './collections';
import { encodeFieldValue } from './instants';

type FieldName<C extends CollectionName> = C extends CollectionName
  ? keyof Documents[C] & string
  : never;
type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
type Direction = 'asc' | 'desc';

/** The values of a document's `orderBy` fields, followed by its id. */
export type Cursor = unknown[];

/** A query as data: the app and the server execute it, and a test checks it against the indexes. */
export interface QuerySpec<C extends CollectionName = CollectionName> {
  collection: C;
  where: [field: FieldName<C> | `${FieldName<C>}.${string}`, operator: Operator, value: unknown][];
  orderBy?: [field: FieldName<C>, direction: Direction][];
  limit?: number;
  startAfter?: Cursor;
  endAt?: Cursor;
}

const DOCUMENT_ID_FIELD = '__name__';

/** Returns `spec.orderBy` plus the document id, which Firestore uses to break ties. */
export function getTotalOrder<C extends CollectionName>(spec: QuerySpec<C>): [string, Direction][] {
  const orderBy = spec.orderBy ?? [];
  return [...orderBy, [DOCUMENT_ID_FIELD, orderBy.at(-1)?.[1] ?? 'asc']];
}

export function getCursor<C extends CollectionName>(
  spec: QuerySpec<C>,
  document: StoredDocument<C>,
): Cursor {
  return [...(spec.orderBy ?? []).map(([field]) => Reflect.get(document, field)), document.id];
}

export function encodeCursor<C extends CollectionName>(
  spec: QuerySpec<C>,
  cursor: Cursor,
): unknown[] {
  return getTotalOrder(spec).map(([field], index) => encodeFieldValue(field, cursor[index]));
}

/** Passes every result of `spec` to `handlePage`, holding at most `pageSize` documents at a time. */
export async function forEachPage<C extends CollectionName>(
  spec: QuerySpec<C>,
  pageSize: number,
  fetchPage: (pageSpec: QuerySpec<C>) => Promise<StoredDocument<C>[]>,
  handlePage: (page: StoredDocument<C>[]) => unknown,
): Promise<void> {
  let startAfter: Cursor | undefined;
  do {
    const page = await fetchPage({ ...spec, limit: pageSize, startAfter });
    await handlePage(page);
    const lastOfFullPage = page[pageSize - 1];
    startAfter = lastOfFullPage && getCursor(spec, lastOfFullPage);
  } while (startAfter);
}

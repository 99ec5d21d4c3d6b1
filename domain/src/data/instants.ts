import type { Stored } from './collections';

// A field whose name ends in `_at` is a Timestamp in Firestore and an `Instant` in code,
// so that documents are plain JSON for the device cache.

function mapInstantFields(
  value: unknown,
  fieldName: string,
  convert: (instant: unknown) => unknown,
): unknown {
  if (value === null) return value;
  if (fieldName.endsWith('_at')) return convert(value);
  if (Array.isArray(value)) return value.map((element) => mapInstantFields(element, '', convert));
  if (typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, mapInstantFields(child, key, convert)]),
  );
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof (value as { toMillis?: unknown }).toMillis === 'function';
}

/** Converts the instants in the value of `fieldName` to `Date`. Sentinel values pass through. */
export function encodeFieldValue(fieldName: string, value: unknown): unknown {
  return mapInstantFields(value, fieldName, (instant) =>
    typeof instant === 'number' ? new Date(instant) : instant,
  );
}

export function encodeDocument(document: object): Record<string, unknown> {
  return encodeFieldValue('', document) as Record<string, unknown>;
}

export function decodeDocument<T>(snapshot: { id: string; data(): unknown }): Stored<T> {
  const fields = mapInstantFields(snapshot.data(), '', (instant) =>
    isTimestamp(instant) ? instant.toMillis() : instant,
  );
  return { ...(fields as T), id: snapshot.id };
}

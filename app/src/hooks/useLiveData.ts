import {
  documentIdField,
  type CollectionName,
  type QuerySpec,
  type StoredDocument,
} from '@entretempo/domain';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { LiveSource } from '../services/firestore/reads';
import { LOADING, retainSource, useLiveDataStore, type Live } from '../stores/liveData';

export function useLiveSources<T>(sources: LiveSource[]): Live<T>[] {
  const keys = sources.map((source) => JSON.stringify(source));
  const joinedKeys = keys.join('\n');

  useEffect(() => {
    const releases = joinedKeys.split('\n').filter(Boolean).map(retainSource);
    return () => releases.forEach((release) => release());
  }, [joinedKeys]);

  return useLiveDataStore(
    useShallow((states) => keys.map((key) => (states[key] ?? LOADING) as Live<T>)),
  );
}

/** Opens from the device cache, then follows the server. A null `spec` stays loading. */
export function useLiveQuery<C extends CollectionName>(
  spec: QuerySpec<C> | null,
): Live<StoredDocument<C>[]> {
  return useLiveSources<StoredDocument<C>[]>(spec ? [spec as QuerySpec] : [])[0] ?? LOADING;
}

/** `data` is null for a missing document. A null `id` stays loading. */
export function useLiveDocument<C extends CollectionName>(
  collection: C,
  id: string | null,
): Live<StoredDocument<C> | null> {
  // An id from a URL can be anything, and the SDK throws on a malformed path.
  const isValidId = id !== null && documentIdField.safeParse(id).success;
  const [state] = useLiveSources<StoredDocument<C> | null>(isValidId ? [{ collection, id }] : []);
  return state ?? (id === null ? LOADING : { ...LOADING, errorCode: 'not_allowed' });
}

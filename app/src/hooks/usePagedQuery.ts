import {
  getCursor,
  type CollectionName,
  type Cursor,
  type QuerySpec,
  type StoredDocument,
} from '@entretempo/domain';
import { useMemo, useState } from 'react';
import type { Live } from '../stores/liveData';
import { useLiveSources } from './useLiveData';

export interface Paged<T> extends Live<T[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

interface Paging<T> {
  specKey: string;
  /** The last document of each page but the final one. */
  cursors: Cursor[];
  /** Shown while the next page loads. */
  previousData?: T[];
}

/**
 * Every page is live. Earlier pages are bounded by cursors, so an insertion leaves no gap.
 * A null `pageSize` loads every result as one page, for a search.
 */
export function usePagedQuery<C extends CollectionName>(
  spec: QuerySpec<C> | null,
  pageSize: number | null,
): Paged<StoredDocument<C>> {
  const specKey = JSON.stringify([spec, pageSize]);
  const [storedPaging, setPaging] = useState<Paging<StoredDocument<C>>>({ specKey, cursors: [] });
  const { cursors, previousData } =
    storedPaging.specKey === specKey ? storedPaging : { cursors: [], previousData: undefined };

  const pageBounds = [
    ...cursors.map((endAt, index) => ({ startAfter: cursors[index - 1], endAt })),
    { startAfter: cursors.at(-1), limit: pageSize ?? undefined },
  ];
  const pages = useLiveSources<StoredDocument<C>[]>(
    spec ? pageBounds.map((bounds) => ({ ...(spec as QuerySpec), ...bounds })) : [],
  );
  const isLoaded = pages.length > 0 && pages.every((page) => page.data !== undefined);

  const data = useMemo(() => {
    if (!isLoaded) return previousData;
    // A document that moves between pages is briefly in both.
    const documents = pages.flatMap((page) => page.data ?? []);
    return [...new Map(documents.map((document) => [document.id, document])).values()];
  }, [isLoaded, pages, previousData]);

  const lastOfFullPage = isLoaded && pageSize ? pages.at(-1)?.data?.[pageSize - 1] : undefined;
  return {
    data,
    errorCode: pages.find((page) => page.errorCode)?.errorCode ?? null,
    isLive: isLoaded && pages.every((page) => page.isLive),
    updatedAt: isLoaded ? Math.max(...pages.map((page) => page.updatedAt ?? 0)) : null,
    hasMore: lastOfFullPage !== undefined,
    isLoadingMore: !isLoaded && cursors.length > 0,
    loadMore: () => {
      if (spec && lastOfFullPage)
        setPaging({
          specKey,
          cursors: [...cursors, getCursor(spec, lastOfFullPage)],
          previousData: data,
        });
    },
  };
}

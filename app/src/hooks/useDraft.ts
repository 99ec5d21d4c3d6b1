import { useDraftStore, writeDraft } from '../stores/drafts';

export interface Draft<T> {
  value: T | undefined;
  /** True when `value` is in SQLite and would survive a restart. */
  isPersisted: boolean;
  write(value: T): void;
  clear(): void;
}

/** Unsaved input that outlives its screen and the app. */
export function useDraft<T>(key: string): Draft<T> {
  const value = useDraftStore(({ values }) => values[key]) as T | undefined;
  const isPersisted = useDraftStore(
    ({ persistedValues }) => value !== undefined && persistedValues[key] === value,
  );
  return {
    value,
    isPersisted,
    write: (nextValue) => writeDraft(key, nextValue),
    clear: () => writeDraft(key, undefined),
  };
}

/** Remembers on this device which hints the user has closed. */
export function useDismissals(): { dismissedIds: string[]; dismiss(id: string): void } {
  const { value: dismissedIds = [], write } = useDraft<string[]>('dismissedHints');
  return { dismissedIds, dismiss: (id) => write([...dismissedIds, id]) };
}

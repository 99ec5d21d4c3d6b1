import { create } from 'zustand';
import { reportCrash } from '../services/crashes/crashReporting';
import type { KeyValueTable } from '../services/storage/keyValueTable';

interface DraftState {
  values: Record<string, unknown>;
  /** What SQLite holds. A draft is saved when both maps have the same value. */
  persistedValues: Record<string, unknown>;
}

/** Keys with this prefix record a closed hint, not text that the user could lose. */
export const DISMISSAL_PREFIX = 'dismissed:';

export const useDraftStore = create<DraftState>(() => ({ values: {}, persistedValues: {} }));

let table: KeyValueTable | null = null;

export async function loadDrafts(userTable: KeyValueTable | null): Promise<void> {
  table = userTable;
  const values = (await table?.readAll()) ?? {};
  useDraftStore.setState({ values, persistedValues: values });
}

export function readDraft<T>(key: string): T | undefined {
  return useDraftStore.getState().values[key] as T | undefined;
}

/** Writes through to SQLite. `undefined` removes the draft. */
export function writeDraft(key: string, value: unknown): void {
  useDraftStore.setState(({ values }) => ({ values: { ...values, [key]: value } }));
  const write = value === undefined ? table?.remove(key) : table?.write(key, value);
  write?.then(
    () =>
      useDraftStore.setState(({ persistedValues }) => ({
        persistedValues: { ...persistedValues, [key]: value },
      })),
    reportCrash,
  );
}

export function countDrafts({ values }: DraftState): number {
  return Object.entries(values).filter(
    ([key, value]) => value !== undefined && !key.startsWith(DISMISSAL_PREFIX),
  ).length;
}

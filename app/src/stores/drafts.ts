import { create } from 'zustand';
import { reportCrash } from '../services/crashes/crashReporting';
import type { KeyValueTable } from '../services/storage/keyValueTable';

interface DraftState {
  values: Record<string, unknown>;
  /** What SQLite holds. A draft is saved when both maps have the same value. */
  persistedValues: Record<string, unknown>;
}

/** The key of a draft that holds the user's work is one of these, optionally followed by `:id`. */
const DRAFT_KINDS = [
  'checkIn',
  'answers',
  'message',
  'unconfirmedMessages',
  'newNote',
  'note',
  'review',
  'template',
] as const;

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

/** Returns one element per draft. */
export function listDraftKinds({ values }: DraftState): (typeof DRAFT_KINDS)[number][] {
  return Object.keys(values)
    .filter((key) => values[key] !== undefined)
    .flatMap((key) => DRAFT_KINDS.filter((kind) => kind === key.split(':')[0]));
}

import {
  buildCheckInEntry,
  buildCheckInId,
  mergeCheckIns,
  selectOwnCheckIns,
  selectOwnCheckInsInRange,
  type CheckInEntry,
  type CheckInValues,
  type DateRange,
  type LocalDate,
  type Mood,
  type QuerySpec,
} from '@entretempo/domain';
import { useMemo } from 'react';
import { getDeviceTime } from '../services/device/locale';
import { useToday } from '../stores/device';
import type { Live } from '../stores/liveData';
import { getOutbox } from '../stores/outbox';
import { useDraft } from './useDraft';
import { useLiveQuery } from './useLiveData';
import { useOutboxRecords } from './useOutboxRecords';
import { useRecordAuthor, useUser } from './useUser';

export const RECENT_CHECK_IN_DAYS = 30;

export interface CheckInDraft extends Omit<CheckInValues, 'mood'> {
  mood: Mood | null;
  startedOn: LocalDate;
}

export interface OwnCheckIns {
  server: Live<unknown>;
  /** Server and unsent entries, newest first. */
  entries: CheckInEntry[];
}

interface CheckInEditor {
  savedEntry: CheckInEntry | undefined;
  /** True until the cache or the server has said whether today has an entry. */
  isLoading: boolean;
  values: CheckInDraft;
  hasUnsavedChanges: boolean;
  change(changes: Partial<CheckInValues>): void;
  discard(): void;
  save(mood: Mood): Promise<void>;
}

function useOwnCheckIns(spec: QuerySpec<'checkIns'>): OwnCheckIns {
  const server = useLiveQuery(spec);
  const records = useOutboxRecords('checkIn');
  const entries = useMemo(
    () => mergeCheckIns([...records.map((record) => record.payload), ...(server.data ?? [])]),
    [server.data, records],
  );
  return { server, entries };
}

/** The query has no date in it, so its cache entry is still valid the next day. */
export function useRecentCheckIns(): OwnCheckIns {
  return useOwnCheckIns({ ...selectOwnCheckIns(useUser().id), limit: RECENT_CHECK_IN_DAYS });
}

export function useCheckInsInRange(range: DateRange): OwnCheckIns {
  return useOwnCheckIns(selectOwnCheckInsInRange(useUser().id, range));
}

export function useCheckInEditor(): CheckInEditor {
  const author = useRecordAuthor();
  const today = useToday();
  const { server, entries } = useRecentCheckIns();
  const draft = useDraft<Partial<CheckInDraft>>('checkIn');
  const savedEntry = entries.find((entry) => entry.date === today);

  const { mood = null, emotions = [], intensity = null, note = '' } = savedEntry ?? {};
  const savedValues = { mood, emotions, intensity, note };
  const values = { ...savedValues, startedOn: today, ...draft.value };

  return {
    savedEntry,
    isLoading: !savedEntry && server.data === undefined && server.errorCode === null,
    values,
    hasUnsavedChanges: draft.value !== undefined,
    // Without a saved entry only touched fields are drafted, so an entry that loads late keeps its text.
    change: (changes) =>
      draft.write({ ...(savedEntry && savedValues), startedOn: today, ...draft.value, ...changes }),
    discard: draft.clear,
    save: async (chosenMood) => {
      const payload = buildCheckInEntry(
        { ...values, mood: chosenMood },
        author,
        getDeviceTime(),
        entries,
      );
      await getOutbox().save({
        kind: 'checkIn',
        id: buildCheckInId(author.patientId, payload.date),
        payload,
      });
      draft.clear();
    },
  };
}

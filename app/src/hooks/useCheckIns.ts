import {
  buildCheckInEntry,
  buildCheckInId,
  isOnEndedLink,
  mergeCheckIns,
  selectOwnCheckIns,
  selectOwnCheckInsInRange,
  type CheckInEntry,
  type CheckInValues,
  type DateRange,
  type Emotion,
  type LocalDate,
  type Mood,
  type QuerySpec,
} from '@entretempo/domain';
import { useCallback, useMemo } from 'react';
import { getDeviceTime } from '../services/device/locale';
import { useToday } from '../stores/device';
import { readDraft, writeDraft } from '../stores/drafts';
import type { Live } from '../stores/liveData';
import { saveEntry } from '../stores/outbox';
import { useDraft } from './useDraft';
import { useLiveQuery } from './useLiveData';
import { useOutboxRecords } from './useOutboxRecords';
import { useRecordAuthor, useUser } from './useUser';

export const RECENT_CHECK_IN_DAYS = 30;

const DRAFT_KEY = 'checkIn';
const NO_EMOTIONS: Emotion[] = [];

export interface CheckInDraft extends Omit<CheckInValues, 'mood'> {
  mood: Mood | null;
  startedOn: LocalDate;
}

export interface OwnCheckIns {
  server: Live<CheckInEntry[]>;
  /** Server and unsent entries, newest first. */
  entries: CheckInEntry[];
}

interface CheckInEditor {
  savedEntry: CheckInEntry | undefined;
  /** True until the cache or the server has said whether today has an entry. */
  isLoading: boolean;
  /** True when today's entry belongs to a link that has ended. */
  isLocked: boolean;
  /** True when no psychologist can read the entry. An edit never changes this. */
  isPrivate: boolean;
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
  const draft = useDraft<Partial<CheckInDraft>>(DRAFT_KEY);
  const savedEntry = entries.find((entry) => entry.date === today);

  const { mood = null, emotions = NO_EMOTIONS, intensity = null, note = '' } = savedEntry ?? {};
  const values = { mood, emotions, intensity, note, startedOn: today, ...draft.value };

  // Only touched fields are drafted, so an entry that loads late keeps its text.
  // The identity is stable, so that a change to one field does not render the others.
  const change = useCallback(
    (changes: Partial<CheckInValues>): void =>
      writeDraft(DRAFT_KEY, { startedOn: today, ...readDraft<object>(DRAFT_KEY), ...changes }),
    [today],
  );

  return {
    savedEntry,
    isLoading: !savedEntry && server.data === undefined && server.errorCode === null,
    isLocked: savedEntry !== undefined && isOnEndedLink(savedEntry, author.linkId),
    isPrivate: (savedEntry ? savedEntry.link_id : author.linkId) === null,
    values,
    hasUnsavedChanges: draft.value !== undefined,
    change,
    discard: draft.clear,
    save: async (chosenMood) => {
      const payload = buildCheckInEntry(
        { ...values, mood: chosenMood },
        author,
        getDeviceTime(),
        entries,
      );
      await saveEntry({
        kind: 'checkIn',
        id: buildCheckInId(author.patientId, payload.date),
        payload,
      });
      draft.clear();
    },
  };
}

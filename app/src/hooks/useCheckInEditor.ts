import {
  buildCheckInEntry,
  buildCheckInId,
  isOnEndedLink,
  mergeTexts,
  type CheckInEntry,
  type CheckInValues,
  type Emotion,
  type LocalDate,
  type Mood,
} from '@entretempo/domain';
import { useCallback } from 'react';
import { getDeviceTime } from '../services/device/locale';
import { useToday } from '../stores/device';
import { readDraft, writeDraft } from '../stores/drafts';
import { saveEntry } from '../stores/outbox';
import { useRecentCheckIns } from './useCheckIns';
import { useDraft } from './useDraft';
import { useOutboxRecords } from './useOutboxRecords';
import { useRecordAuthor } from './useUser';

const DRAFT_KEY = 'checkIn';
const NO_EMOTIONS: Emotion[] = [];

interface CheckInFormValues extends Omit<CheckInValues, 'mood'> {
  mood: Mood | null;
  startedOn: LocalDate;
}

/** Only touched fields are drafted, so an entry that loads late keeps its other values. */
interface CheckInDraft extends Partial<CheckInFormValues> {
  /** The saved note that was on screen when `note` was typed. */
  baseNote?: string;
}

interface CheckInEditor {
  savedEntry: CheckInEntry | undefined;
  /** True until the cache or the server has said whether today has an entry. */
  isLoading: boolean;
  /** True when today's entry belongs to a link that has ended. */
  isLocked: boolean;
  /** True when no psychologist can read the entry. An edit never changes this. */
  isPrivate: boolean;
  values: CheckInFormValues;
  hasUnsavedChanges: boolean;
  change(changes: Partial<Omit<CheckInValues, 'note'>>): void;
  changeNote(note: string): void;
  discard(): void;
  save(mood: Mood): Promise<void>;
}

/** A saved note that arrived after the draft was typed is shown with it, not replaced by it. */
function getShownNote(savedNote: string, draft: CheckInDraft | undefined): string {
  if (draft?.note === undefined) return savedNote;
  return draft.baseNote === savedNote ? draft.note : mergeTexts(savedNote, draft.note);
}

export function useCheckInEditor(): CheckInEditor {
  const author = useRecordAuthor();
  const today = useToday();
  const { server, entries } = useRecentCheckIns();
  const draft = useDraft<CheckInDraft>(DRAFT_KEY);
  const savedEntry = entries.find((entry) => entry.date === today);
  // The next save replaces a refused record, so the form includes its note.
  const refusedRecord = useOutboxRecords('checkIn').find(
    ({ state, payload }) => state === 'refused' && payload.date === today,
  );
  const savedNote = mergeTexts(savedEntry?.note ?? '', refusedRecord?.payload.note ?? '');

  const { mood = null, emotions = NO_EMOTIONS, intensity = null } = savedEntry ?? {};
  const note = getShownNote(savedNote, draft.value);
  const values = { mood, emotions, intensity, startedOn: today, ...draft.value, note };

  // The identity is stable, so that a change to one field does not render the others.
  const changeDraft = useCallback(
    (changes: CheckInDraft): void =>
      writeDraft(DRAFT_KEY, {
        startedOn: today,
        ...readDraft<CheckInDraft>(DRAFT_KEY),
        ...changes,
      }),
    [today],
  );

  return {
    savedEntry,
    isLoading: !savedEntry && server.data === undefined && server.errorCode === null,
    isLocked: savedEntry !== undefined && isOnEndedLink(savedEntry, author.linkId),
    isPrivate: (savedEntry ? savedEntry.link_id : author.linkId) === null,
    values,
    hasUnsavedChanges: draft.value !== undefined,
    change: changeDraft,
    changeNote: (typedNote) => changeDraft({ note: typedNote, baseNote: savedNote }),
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

import {
  createRevision,
  hasOverlongAnswer,
  sanitizeAnswers,
  type Answer,
  type Answers,
  type Assignment,
  type ResponseEntry,
  type ResponseState,
  type Stored,
} from '@entretempo/domain';
import { getDeviceTime } from '../services/device/locale';
import type { OutboxRecord } from '../services/sync/outboxRecord';
import { readDraft } from '../stores/drafts';
import { saveEntry } from '../stores/outbox';
import { useDraft } from './useDraft';
import { useLiveDocument } from './useLiveData';
import { useOutboxRecords } from './useOutboxRecords';

export interface ResponseEditor {
  /** Null before the first save. */
  state: ResponseState | null;
  answers: Answers;
  /** True while a draft from another device may still arrive. */
  isLoading: boolean;
  isDraftSaved: boolean;
  hasUnqueuedChanges: boolean;
  setAnswer(itemId: string, answer: Answer): void;
  save(state: 'draft' | 'submitted'): Promise<void>;
}

/** An unsent record outranks a stored draft, because the next save replaces that record. */
function pickCurrentResponse(
  stored: ResponseEntry | null | undefined,
  queued: OutboxRecord<'response'> | undefined,
): ResponseEntry | undefined {
  if (!stored || !queued) return stored ?? queued?.payload;
  const isQueuedObsolete =
    queued.state === 'synced' &&
    queued.payload.state === 'draft' &&
    queued.payload.updated_at <= stored.updated_at;
  return stored.state !== 'draft' || isQueuedObsolete ? stored : queued.payload;
}

export function useResponseEditor(assignment: Stored<Assignment>): ResponseEditor {
  const stored = useLiveDocument('responses', assignment.id);
  const queued = useOutboxRecords('response').find((record) => record.id === assignment.id);
  const response = pickCurrentResponse(stored.data, queued);

  const draftKey = `answers:${assignment.id}`;
  const draft = useDraft<Answers>(draftKey);
  const isFinal = response !== undefined && response.state !== 'draft';
  const answers = isFinal ? response.answers : { ...response?.answers, ...draft.value };

  return {
    state: response?.state ?? null,
    answers,
    isLoading:
      assignment.status === 'draft' &&
      !response &&
      stored.data === undefined &&
      stored.errorCode === null,
    isDraftSaved: draft.value ? draft.isPersisted : response !== undefined,
    hasUnqueuedChanges: draft.value !== undefined && !hasOverlongAnswer(answers),
    setAnswer: (itemId, answer) =>
      draft.write({ ...readDraft<Answers>(draftKey), [itemId]: answer }),
    save: async (state) => {
      const time = getDeviceTime();
      const payload = {
        patient_id: assignment.patient_id,
        state,
        answers: sanitizeAnswers(assignment.template_snapshot.items, answers),
        utc_offset_minutes: time.utcOffsetMinutes,
        ...createRevision(time.instant, response),
      };
      await saveEntry({ kind: 'response', id: assignment.id, payload });
      if (readDraft(draftKey) === draft.value) draft.clear();
    },
  };
}

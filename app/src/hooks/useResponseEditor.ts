import {
  createRevision,
  hasOverlongAnswer,
  sanitizeAnswers,
  sanitizeDraftAnswers,
  type Answer,
  type Answers,
  type Assignment,
  type Instant,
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

interface AnswerDraft {
  /** Only the answers that were changed. */
  answers: Answers;
  /** The revision of the response on which the changes were made. */
  baseRevision: Instant | null;
}

export interface ResponseEditor {
  /** Null before the first save. */
  state: ResponseState | null;
  answers: Answers;
  /** True while a draft from another device may still arrive. */
  isLoading: boolean;
  /** True when the server has a draft that this device cannot load. */
  hasUnreachableDraft: boolean;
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
  const draft = useDraft<AnswerDraft>(draftKey);
  const isFinal = response !== undefined && response.state !== 'draft';
  const answers = isFinal ? response.answers : { ...response?.answers, ...draft.value?.answers };
  const currentRevision = response?.updated_at ?? null;

  function setAnswer(itemId: string, answer: Answer): void {
    const previous = readDraft<AnswerDraft>(draftKey) ?? {
      answers: {},
      baseRevision: currentRevision,
    };
    draft.write({ ...previous, answers: { ...previous.answers, [itemId]: answer } });
  }

  async function saveResponse(state: 'draft' | 'submitted'): Promise<void> {
    const time = getDeviceTime();
    const sanitize = state === 'draft' ? sanitizeDraftAnswers : sanitizeAnswers;
    const payload = {
      patient_id: assignment.patient_id,
      state,
      answers: sanitize(assignment.template_snapshot.items, answers),
      utc_offset_minutes: time.utcOffsetMinutes,
      ...createRevision(time.instant, response),
    };
    // The changes hide a revision that arrived later. Without parents, the writer merges the two.
    if (draft.value && draft.value.baseRevision !== currentRevision) payload.parent_revisions = [];
    await saveEntry({ kind: 'response', id: assignment.id, payload });

    const latestDraft = readDraft<AnswerDraft>(draftKey);
    if (!latestDraft || latestDraft === draft.value) draft.clear();
    else draft.write({ ...latestDraft, baseRevision: payload.updated_at });
  }

  return {
    state: response?.state ?? null,
    answers,
    isLoading:
      assignment.status === 'draft' &&
      !response &&
      stored.data === undefined &&
      stored.errorCode === null,
    hasUnreachableDraft: assignment.status === 'draft' && !stored.data && stored.errorCode !== null,
    isDraftSaved: draft.value ? draft.isPersisted : response !== undefined,
    hasUnqueuedChanges: draft.value !== undefined && !hasOverlongAnswer(answers),
    setAnswer,
    save: saveResponse,
  };
}

import type { ReviewAction, Stored, Summary } from '@entretempo/domain';
import { useDraft } from './useDraft';
import { createNoteTarget, reviseNoteTarget, type NoteTarget } from './useNotes';

interface ReviewValues {
  action: ReviewAction | null;
  body: string;
}

interface StoredReviewDraft extends ReviewValues {
  target: NoteTarget;
  episodeIds: string[];
}

interface ReviewDraft {
  value: StoredReviewDraft | undefined;
  /** The episodes that saving marks as reviewed. */
  episodeIds: string[];
  /** True when every episode for which the draft was written has closed. */
  isForClosedEpisodes: boolean;
  change(changes: Partial<ReviewValues>): void;
  clear(): void;
}

/** A draft never moves to a later alert, because its text answers the one that it was written for. */
export function useReviewDraft(summary: Stored<Summary>): ReviewDraft {
  const { value, write, clear } = useDraft<StoredReviewDraft>(`review:${summary.id}`);
  const openIds = summary.episodes.map((episode) => episode.id);
  const isForClosedEpisodes =
    value !== undefined && !value.episodeIds.some((id) => openIds.includes(id));
  const episodeIds = isForClosedEpisodes ? value.episodeIds : openIds;

  function changeValues(changes: Partial<ReviewValues>): void {
    const target = reviseNoteTarget(value?.target ?? createNoteTarget());
    write({ action: null, body: '', ...value, ...changes, episodeIds, target });
  }

  return { value, episodeIds, isForClosedEpisodes, change: changeValues, clear };
}

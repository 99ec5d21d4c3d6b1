import type { Instant, LocalDate } from '../dates';
import type { ReviewDetails } from '../followUp/episodes';

export const COMPOSABLE_NOTE_KINDS = ['session', 'contact', 'observation'] as const;
export type NoteKind = (typeof COMPOSABLE_NOTE_KINDS)[number] | 'alert_review';

export interface NoteContent {
  kind: NoteKind;
  date: LocalDate;
  body: string;
  review: ReviewDetails | null;
  is_deleted: boolean;
}

/** One immutable save of a note: a creation, an edit, a deletion or a restoration. */
export interface NoteVersion extends NoteContent {
  note_id: string;
  link_id: string;
  psychologist_id: string;
  /** The versions that were on screen when this one was written. */
  parent_ids: string[];
  written_at: Instant;
}

export interface ClinicalNote extends NoteContent {
  link_id: string;
  psychologist_id: string;
  version_id: string;
  /** A version from another device whose text was replaced without being seen. */
  conflict_version_id: string | null;
  is_edited: boolean;
  created_at: Instant;
  updated_at: Instant;
}

export function pickNoteContent({
  kind,
  date,
  body,
  review,
  is_deleted,
}: NoteContent): NoteContent {
  return { kind, date, body, review, is_deleted };
}

export function listVisibleVersionIds(note: ClinicalNote): string[] {
  return note.conflict_version_id ? [note.version_id, note.conflict_version_id] : [note.version_id];
}

function findConflictVersionId(note: ClinicalNote, version: NoteVersion): string | null {
  if (!version.parent_ids.includes(note.version_id) && note.body !== version.body)
    return note.version_id;
  const earlierConflictId = note.conflict_version_id;
  return earlierConflictId && !version.parent_ids.includes(earlierConflictId)
    ? earlierConflictId
    : null;
}

/** Returns the note after `version`. `note` is null for the first version. */
export function applyNoteVersion(
  note: ClinicalNote | null,
  versionId: string,
  version: NoteVersion,
): ClinicalNote {
  const conflictVersionId = note ? findConflictVersionId(note, version) : null;
  const changesContent =
    note !== null &&
    (note.body !== version.body || note.date !== version.date || note.kind !== version.kind);
  return {
    ...pickNoteContent(version),
    // A deletion must not hide text that its author never saw.
    is_deleted: version.is_deleted && conflictVersionId === null,
    link_id: version.link_id,
    psychologist_id: version.psychologist_id,
    version_id: versionId,
    conflict_version_id: conflictVersionId,
    is_edited: changesContent || (note?.is_edited ?? false),
    created_at: note?.created_at ?? version.written_at,
    updated_at: version.written_at,
  };
}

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

/** A version from another device whose text was replaced without being seen. */
export interface NoteConflict {
  version_id: string;
  body: string;
}

export interface ClinicalNote extends NoteContent {
  link_id: string;
  psychologist_id: string;
  version_id: string;
  conflict: NoteConflict | null;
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
  return note.conflict ? [note.version_id, note.conflict.version_id] : [note.version_id];
}

/** Returns the body, followed by the text of an unresolved conflict. */
export function getFullNoteText({ body, conflict }: ClinicalNote): string {
  return [body, conflict?.body].filter(Boolean).join('\n\n');
}

function findUnseenConflict(note: ClinicalNote, version: NoteVersion): NoteConflict | null {
  if (!version.parent_ids.includes(note.version_id) && note.body !== version.body)
    return { version_id: note.version_id, body: note.body };
  const { conflict } = note;
  return conflict && !version.parent_ids.includes(conflict.version_id) ? conflict : null;
}

/** Returns the note after `version`. `note` is null for the first version. */
export function applyNoteVersion(
  note: ClinicalNote | null,
  versionId: string,
  version: NoteVersion,
): ClinicalNote {
  const unseenConflict = note && findUnseenConflict(note, version);
  // Only an edit merges the two texts, so a conflict outlasts deletion and restoration.
  const keptConflict = note && (note.is_deleted || version.is_deleted) ? note.conflict : null;
  const changesContent =
    note !== null &&
    (note.body !== version.body || note.date !== version.date || note.kind !== version.kind);
  return {
    ...pickNoteContent(version),
    // A deletion must not hide text that its author never saw.
    is_deleted: version.is_deleted && unseenConflict === null,
    link_id: version.link_id,
    psychologist_id: version.psychologist_id,
    version_id: versionId,
    conflict: unseenConflict ?? keptConflict,
    is_edited: changesContent || (note?.is_edited ?? false),
    created_at: note?.created_at ?? version.written_at,
    updated_at: version.written_at,
  };
}

import {
  applyNoteVersion,
  listVisibleVersionIds,
  normalizeText,
  pickNoteContent,
  selectNotes,
  type ClinicalNote,
  type NoteContent,
  type NoteScope,
  type Stored,
} from '@entretempo/domain';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import type { OutboxRecord } from '../services/sync/outboxRecord';
import { saveEntry } from '../stores/outbox';
import { useOutboxRecords } from './useOutboxRecords';
import { usePagedQuery, type Paged } from './usePagedQuery';
import { useUser } from './useUser';

/** Identifies one save. It is stored with the draft, so that a retry cannot double a note. */
export interface NoteTarget {
  noteId: string;
  versionId: string;
  parentIds: string[];
}

const PAGE_SIZE = 10;

export function useNoteScope(linkId: string): NoteScope {
  return { psychologistId: useUser().id, linkId };
}

export function createNoteTarget(note?: Stored<ClinicalNote>): NoteTarget {
  return {
    noteId: note?.id ?? randomUUID(),
    versionId: randomUUID(),
    parentIds: note ? listVisibleVersionIds(note) : [],
  };
}

/** Changed content needs a new version id: the server acknowledges a known id without writing. */
export function reviseNoteTarget(target: NoteTarget): NoteTarget {
  return { ...target, versionId: randomUUID() };
}

export function saveNote(
  scope: NoteScope,
  target: NoteTarget,
  content: NoteContent,
): Promise<void> {
  const payload = {
    ...pickNoteContent(content),
    body: normalizeText(content.body),
    note_id: target.noteId,
    link_id: scope.linkId,
    psychologist_id: scope.psychologistId,
    parent_ids: target.parentIds,
    written_at: Date.now(),
  };
  return saveEntry({ kind: 'noteVersion', id: target.versionId, payload });
}

function applyQueuedVersions(
  notes: Stored<ClinicalNote>[],
  records: OutboxRecord<'noteVersion'>[],
): Stored<ClinicalNote>[] {
  const notesById = new Map(notes.map((note) => [note.id, note]));
  records.forEach(({ id, payload }, index) => {
    const note = notesById.get(payload.note_id) ?? null;
    const isAlreadyApplied = records.slice(index).some((record) => record.id === note?.version_id);
    if (!isAlreadyApplied)
      notesById.set(payload.note_id, {
        ...applyNoteVersion(note, id, payload),
        id: payload.note_id,
      });
  });
  return [...notesById.values()].sort(
    (first, second) =>
      second.date.localeCompare(first.date) || second.created_at - first.created_at,
  );
}

/** Returns a link's notes with their unsent versions applied, newest first. */
export function useNotes(
  linkId: string,
  isDeleted: boolean,
  isSearching: boolean,
): Paged<Stored<ClinicalNote>> {
  const pages = usePagedQuery(
    selectNotes(useNoteScope(linkId), isDeleted),
    isSearching ? null : PAGE_SIZE,
  );
  const records = useOutboxRecords('noteVersion', pages.updatedAt);

  const data = useMemo(() => {
    const linkRecords = records.filter((record) => record.payload.link_id === linkId);
    const notes = applyQueuedVersions(pages.data ?? [], linkRecords).filter(
      (note) => note.is_deleted === isDeleted,
    );
    return pages.data === undefined && (isSearching || notes.length === 0) ? undefined : notes;
  }, [pages.data, records, linkId, isDeleted, isSearching]);

  return { ...pages, data };
}

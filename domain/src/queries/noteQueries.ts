import type { QuerySpec } from '../data/querySpec';
import type { DateRange } from '../dates';

type NoteQuery = QuerySpec<'clinicalNotes'>;

/** The rules allow a note query only when it filters by author. */
export interface NoteScope {
  psychologistId: string;
  linkId: string;
}

function buildNoteQuery(scope: NoteScope, filters: NoteQuery['where']): NoteQuery {
  return {
    collection: 'clinicalNotes',
    where: [
      ['psychologist_id', '==', scope.psychologistId],
      ['link_id', '==', scope.linkId],
      ...filters,
    ],
    orderBy: [
      ['date', 'desc'],
      ['created_at', 'desc'],
    ],
  };
}

export function selectNotes(scope: NoteScope, isDeleted: boolean): NoteQuery {
  return buildNoteQuery(scope, [['is_deleted', '==', isDeleted]]);
}

export function selectNotesInRange(scope: NoteScope, range: DateRange): NoteQuery {
  return buildNoteQuery(scope, [
    ['is_deleted', '==', false],
    ['date', '>=', range.from],
    ['date', '<=', range.to],
  ]);
}

export function selectSessionNotesSince(scope: NoteScope, date: DateRange['from']): NoteQuery {
  return buildNoteQuery(scope, [
    ['is_deleted', '==', false],
    ['kind', '==', 'session'],
    ['date', '>=', date],
  ]);
}

export function selectLatestSessionNote(scope: NoteScope): NoteQuery {
  return {
    ...buildNoteQuery(scope, [
      ['is_deleted', '==', false],
      ['kind', '==', 'session'],
    ]),
    limit: 1,
  };
}

export function selectLatestReview(linkId: string, episodeId: string): NoteQuery {
  return {
    collection: 'clinicalNotes',
    where: [
      ['link_id', '==', linkId],
      ['is_deleted', '==', false],
      ['review.episode_ids', 'array-contains', episodeId],
    ],
    orderBy: [['created_at', 'desc']],
    limit: 1,
  };
}

export function selectNoteVersions(
  psychologistId: string,
  noteId: string,
): QuerySpec<'noteVersions'> {
  return {
    collection: 'noteVersions',
    where: [
      ['psychologist_id', '==', psychologistId],
      ['note_id', '==', noteId],
    ],
    orderBy: [['written_at', 'desc']],
  };
}

import {
  applyNoteVersion,
  CHECK_IN_GRACE_DAYS,
  countDaysBetween,
  getDeviceDate,
  getMergeRevision,
  getPartialMergeRevision,
  hasOverlongAnswer,
  isOnEndedLink,
  LIMITS,
  mergeAnswers,
  mergeCheckInValues,
  type ErrorCode,
  type Instant,
} from '@entretempo/domain';
import type { WriteTransaction } from '../firestore/writes';
import type { OutboxEntry } from './outboxRecord';

export interface WriteContext {
  transaction: WriteTransaction;
  /** The caller's active link, read in the same transaction. */
  activeLinkId: string | null;
  /** The value to store as `received_at`. */
  serverTime: Instant;
  now: Instant;
}

/** Null when the server has the entry; otherwise the reason it does not. */
type WriteResult = Promise<ErrorCode | null>;

/** A record whose link ended while it was queued is stored without a link. */
function getArrivalFields(
  linkId: string | null,
  context: WriteContext,
): { link_id: string | null; received_at: Instant } {
  return {
    link_id: linkId === context.activeLinkId ? linkId : null,
    received_at: context.serverTime,
  };
}

async function writeCheckIn(
  { id, payload }: OutboxEntry<'checkIn'>,
  context: WriteContext,
): WriteResult {
  const { parent_revisions: parentRevisions = [], ...entry } = payload;
  const stored = await context.transaction.read('checkIns', id);
  if (stored && [entry.updated_at, getMergeRevision(entry)].includes(stored.updated_at))
    return null;

  const today = getDeviceDate({ instant: context.now, utcOffsetMinutes: entry.utc_offset_minutes });
  if (countDaysBetween(entry.date, today) > CHECK_IN_GRACE_DAYS[stored ? 'edit' : 'create'])
    return 'too_late';
  if (!stored) {
    context.transaction.set('checkIns', id, {
      ...entry,
      ...getArrivalFields(entry.link_id, context),
    });
    return null;
  }

  if (stored.updated_at > entry.updated_at) return 'superseded';
  if (isOnEndedLink(stored, context.activeLinkId)) return 'check_in_locked';
  // A merge would show the entry to a psychologist for whom it was not written.
  if (stored.link_id !== null && stored.link_id !== entry.link_id) return 'superseded';
  const values = parentRevisions.includes(stored.updated_at)
    ? entry
    : { ...mergeCheckInValues(stored, entry), updated_at: getMergeRevision(entry) };
  // When the two notes do not fit together, the newer mood must still reach the psychologist.
  const isNoteTooLong = values.note.length > LIMITS.checkInNote;

  context.transaction.set('checkIns', id, {
    ...entry,
    ...values,
    ...(isNoteTooLong && { note: stored.note, updated_at: getPartialMergeRevision(entry) }),
    ...getArrivalFields(stored.link_id, context),
    created_at: stored.created_at,
  });
  return isNoteTooLong ? 'superseded' : null;
}

async function writeGameSession(
  { id, payload }: OutboxEntry<'gameSession'>,
  context: WriteContext,
): WriteResult {
  const stored = await context.transaction.read('gameSessions', id);
  if (!stored)
    context.transaction.set('gameSessions', id, {
      ...payload,
      ...getArrivalFields(payload.link_id, context),
    });
  return null;
}

async function writeResponse(
  { id, payload }: OutboxEntry<'response'>,
  { transaction, activeLinkId, serverTime }: WriteContext,
): WriteResult {
  const { parent_revisions: parentRevisions = [], ...entry } = payload;
  const [stored, assignment] = await Promise.all([
    transaction.read('responses', id),
    transaction.read('assignments', id),
  ]);
  if (stored?.updated_at === entry.updated_at)
    return stored.state === 'withheld' ? 'assignment_cancelled' : null;
  if (stored && stored.state !== 'draft') return 'already_submitted';

  const response = { ...entry, received_at: serverTime };
  if (entry.state === 'draft' && stored && !parentRevisions.includes(stored.updated_at)) {
    const [older, newer] = stored.updated_at < entry.updated_at ? [stored, entry] : [entry, stored];
    response.answers = mergeAnswers(older.answers, newer.answers);
    response.updated_at = getMergeRevision(newer);
    if (hasOverlongAnswer(response.answers)) return 'superseded';
  }
  const isCancelled = assignment?.status === 'cancelled' || assignment?.link_id !== activeLinkId;
  if (entry.state === 'submitted' && isCancelled) response.state = 'withheld';

  transaction.set('responses', id, response);
  return response.state === 'withheld' ? 'assignment_cancelled' : null;
}

async function writeNoteVersion(
  { id, payload }: OutboxEntry<'noteVersion'>,
  { transaction }: WriteContext,
): WriteResult {
  const [storedVersion, note] = await Promise.all([
    transaction.read('noteVersions', id),
    transaction.read('clinicalNotes', payload.note_id),
  ]);
  if (storedVersion) return null;
  const updatedNote = applyNoteVersion(note, id, payload);
  transaction.set('noteVersions', id, { ...payload, is_deleted: updatedNote.is_deleted });
  transaction.set('clinicalNotes', payload.note_id, updatedNote);
  return null;
}

/** Idempotent: an entry that the server already has is acknowledged without a write. */
export function writeEntry(entry: OutboxEntry, context: WriteContext): WriteResult {
  switch (entry.kind) {
    case 'checkIn':
      return writeCheckIn(entry, context);
    case 'gameSession':
      return writeGameSession(entry, context);
    case 'response':
      return writeResponse(entry, context);
    case 'noteVersion':
      return writeNoteVersion(entry, context);
  }
}

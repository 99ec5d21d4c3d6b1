import { AppError, type ErrorCode } from '@entretempo/domain';
import { toErrorCode } from '../errors';
import { runWrite, SERVER_TIME } from '../firestore/writes';
import { writeEntry } from './entryWriters';
import type { OutboxEntry } from './outboxRecord';

/** The second attempt covers a link or assignment that changed between the read and the commit. */
const ATTEMPT_COUNT = 2;

function attemptSend(userId: string, entry: OutboxEntry): Promise<ErrorCode | null> {
  return runWrite(async (transaction) => {
    // A denial here concerns the session, not the entry, which therefore stays pending.
    const user = await transaction.read('users', userId).catch((error: unknown) => {
      throw toErrorCode(error) === 'not_allowed' ? new AppError('session_expired') : error;
    });
    return writeEntry(entry, {
      transaction,
      activeLinkId: user?.active_link_id ?? null,
      serverTime: SERVER_TIME,
      now: Date.now(),
    });
  });
}

/** Implements `OutboxOptions.send`. */
export async function sendEntry(userId: string, entry: OutboxEntry): Promise<ErrorCode | null> {
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
    try {
      return await attemptSend(userId, entry);
    } catch (error) {
      const code = toErrorCode(error);
      if (code === 'invalid_input') return code;
      if (code !== 'not_allowed') throw new AppError(code);
    }
  }
  // The only rule that a well-formed patient record can still break is the one against future dates.
  return entry.kind === 'noteVersion' ? 'not_allowed' : 'clock_ahead';
}

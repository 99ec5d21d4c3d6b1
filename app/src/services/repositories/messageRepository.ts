import type { OutgoingMessage } from '@entretempo/domain';
import { toErrorCode } from '../errors';
import { runWrite, SERVER_TIME } from '../firestore/writes';

/** Idempotent for a given `id`. */
export async function sendMessage(id: string, message: OutgoingMessage): Promise<void> {
  try {
    await runWrite((transaction) =>
      transaction.set('messages', id, { ...message, created_at: SERVER_TIME, read_at: null }),
    );
  } catch (error) {
    // Messages are create-only, so the retry of a delivered message is denied.
    const isDelivered =
      toErrorCode(error) === 'not_allowed' &&
      (await runWrite((transaction) => transaction.read('messages', id)));
    if (!isDelivered) throw error;
  }
}

import { AppError, selectUnreadMessages } from '@entretempo/domain';
import { defineCallable } from '../platform/callables';
import { readDocument } from '../platform/documents';
import { writeForEachResult } from '../platform/queries';
import { refreshThread } from './refreshThread';

/** Stamps the caller's unread messages up to and including `lastSeenMessageId`. */
export const markMessagesRead = defineCallable(
  'markMessagesRead',
  ['patient', 'psychologist'],
  async ({ lastSeenMessageId }, { user, now }) => {
    const lastSeen = await readDocument('messages', lastSeenMessageId);
    if (lastSeen?.recipient_id !== user.id) throw new AppError('not_allowed');

    await writeForEachResult(selectUnreadMessages(lastSeen.link_id, user.id), (message, writer) => {
      if (message.created_at <= lastSeen.created_at)
        writer.update('messages', message.id, { read_at: now });
    });
    if (user.role === 'psychologist') await refreshThread(lastSeen.link_id);
  },
);

import { buildMessagePreview, selectMessages, selectUnreadMessages } from '@entretempo/domain';
import { recomputeDocument } from '../platform/documents';
import { countResults, runQuery } from '../platform/queries';

/** Recomputes the inbox fields of a link's summary. */
export async function refreshThread(linkId: string): Promise<void> {
  await recomputeDocument('summaries', linkId, async (summary) => {
    const [[latest], unreadCount] = await Promise.all([
      runQuery({ ...selectMessages(linkId), limit: 1 }),
      countResults(selectUnreadMessages(linkId, summary.psychologist_id)),
    ]);
    if (!latest) return null;
    return {
      unread_count: unreadCount,
      last_message: {
        sender_id: latest.sender_id,
        body: buildMessagePreview(latest.body),
        created_at: latest.created_at,
      },
    };
  });
}

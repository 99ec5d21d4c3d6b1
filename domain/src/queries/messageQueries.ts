import type { QuerySpec } from '../data/querySpec';

type MessageQuery = QuerySpec<'messages'>;

export function selectMessages(linkId: string): MessageQuery {
  return {
    collection: 'messages',
    where: [['link_id', '==', linkId]],
    orderBy: [['created_at', 'desc']],
  };
}

export function selectUnreadMessages(linkId: string, recipientId: string): MessageQuery {
  const spec = selectMessages(linkId);
  return {
    ...spec,
    where: [...spec.where, ['recipient_id', '==', recipientId], ['read_at', '==', null]],
  };
}

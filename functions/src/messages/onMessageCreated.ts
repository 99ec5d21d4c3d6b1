import { onDocumentCreated } from 'firebase-functions/firestore';
import { createTriggerOptions } from '../platform/triggers';
import { refreshThread } from './refreshThread';

export const onMessageCreated = onDocumentCreated(
  createTriggerOptions('messages'),
  async ({ data }) => {
    if (data) await refreshThread(data.get('link_id'));
  },
);

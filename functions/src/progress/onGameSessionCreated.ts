import { onDocumentCreated } from 'firebase-functions/firestore';
import { createTriggerOptions } from '../platform/triggers';
import { refreshBestScore } from './refreshProgress';

export const onGameSessionCreated = onDocumentCreated(
  createTriggerOptions('gameSessions'),
  async ({ data }) => {
    if (data) await refreshBestScore(data.get('patient_id'), data.get('game'), Date.now());
  },
);

import { onDocumentWritten } from 'firebase-functions/firestore';
import { createTriggerOptions } from '../platform/triggers';
import { recordCheckInDates } from '../progress/refreshProgress';
import { refreshSummary } from './refreshSummary';

export const onCheckInWritten = onDocumentWritten(
  createTriggerOptions('checkIns'),
  async ({ data, params }) => {
    // Only immutable fields are taken from the event.
    const checkIn = data?.after.data();
    if (!checkIn) return;
    await Promise.all([
      checkIn.link_id && refreshSummary(checkIn.link_id, Date.now(), { checkInIds: [params.id] }),
      recordCheckInDates(checkIn.patient_id, [checkIn.date], Date.now()),
    ]);
  },
);

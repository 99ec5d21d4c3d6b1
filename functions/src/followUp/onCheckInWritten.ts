import { onDocumentWritten } from 'firebase-functions/firestore';
import { createTriggerOptions } from '../platform/triggers';
import { recordCheckInDates } from '../progress/refreshProgress';
import { refreshSummary } from './refreshSummary';

export const onCheckInWritten = onDocumentWritten(
  createTriggerOptions('checkIns'),
  async ({ data, params }) => {
    if (!data?.after.exists) return;
    // A same-day edit can move a check-in out of one link and into another.
    const linkIds = new Set<string>(
      [data.before.get('link_id'), data.after.get('link_id')].filter(Boolean),
    );

    await Promise.all([
      ...[...linkIds].map((linkId) =>
        refreshSummary(linkId, Date.now(), { checkInIds: [params.id] }),
      ),
      recordCheckInDates(data.after.get('patient_id'), [data.after.get('date')], Date.now()),
    ]);
  },
);

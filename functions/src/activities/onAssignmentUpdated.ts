import { onDocumentUpdated } from 'firebase-functions/firestore';
import { refreshSummary } from '../followUp/refreshSummary';
import { createTriggerOptions } from '../platform/triggers';
import { recountActivities } from '../progress/refreshProgress';

/** A new or drafted assignment is in no figure yet, so only the other status changes matter. */
export const onAssignmentUpdated = onDocumentUpdated(
  createTriggerOptions('assignments'),
  async ({ data, params }) => {
    const status = data?.after.get('status');
    if (!data || status === 'draft' || status === data.before.get('status')) return;
    // Archiving cancels every overdue assignment at once, and none of those changes a figure.
    if (data.before.get('status') === 'overdue' && data.after.get('missed_before_archive')) return;
    await Promise.all([
      refreshSummary(data.after.get('link_id'), Date.now(), { assignmentIds: [params.id] }),
      recountActivities(data.after.get('patient_id'), Date.now()),
    ]);
  },
);

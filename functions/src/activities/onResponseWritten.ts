import { computeResponseChanges } from '@entretempo/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { readDocument, recomputeDocument } from '../platform/documents';
import { createTriggerOptions } from '../platform/triggers';

export const onResponseWritten = onDocumentWritten(
  createTriggerOptions('responses'),
  async ({ data, params }) => {
    if (!data?.after.exists) return;
    await recomputeDocument('assignments', params.id, async (assignment) => {
      const response = await readDocument('responses', params.id);
      return response && computeResponseChanges(assignment, response);
    });
  },
);

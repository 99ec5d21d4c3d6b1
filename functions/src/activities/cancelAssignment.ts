import { AppError } from '@entretempo/domain';
import { defineCallable } from '../platform/callables';
import { readDocument, updateDocument } from '../platform/documents';

/** Cancels one instance. Its answers are kept and its series continues. */
export const cancelAssignment = defineCallable(
  'cancelAssignment',
  ['psychologist'],
  async ({ assignmentId }, { user }) => {
    const assignment = await readDocument('assignments', assignmentId);
    if (assignment?.psychologist_id !== user.id) throw new AppError('not_allowed');
    const link = await readDocument('careLinks', assignment.link_id);
    if (link?.status !== 'active') throw new AppError('link_archived');
    await updateDocument('assignments', assignmentId, { status: 'cancelled' });
  },
);

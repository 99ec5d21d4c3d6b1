import {
  activityContentSchema,
  AppError,
  buildAssignment,
  buildAssignmentId,
  type ActivityContent,
} from '@entretempo/domain';
import { defineCallable } from '../platform/callables';
import { readDocument, readDocuments, runTransaction } from '../platform/documents';
import { hashKey } from '../platform/hashKey';
import { getDateInZone } from '../platform/timeZones';

async function readSnapshot(templateId: string, psychologistId: string): Promise<ActivityContent> {
  const template = await readDocument('templates', templateId);
  if (template?.psychologist_id !== psychologistId) throw new AppError('template_missing');
  const parsed = activityContentSchema.safeParse(template);
  if (!parsed.success) throw new AppError('invalid_input');
  return parsed.data;
}

/** Assigns to every link or to none. */
export const assignActivity = defineCallable(
  'assignActivity',
  ['psychologist'],
  async (input, { user, now }) => {
    const { requestId, templateId, dueDate, recurrence } = input;
    const snapshot = await readSnapshot(templateId, user.id);
    const linkIds = [...new Set(input.linkIds)];
    const getSeriesId = (linkId: string): string =>
      hashKey(requestId, linkId, templateId, dueDate, recurrence);
    const getAssignmentId = (linkId: string): string =>
      buildAssignmentId(getSeriesId(linkId), dueDate);

    await runTransaction(async (transaction, writer) => {
      const links = await readDocuments('careLinks', linkIds, transaction);
      const existingAssignments = await readDocuments(
        'assignments',
        linkIds.map(getAssignmentId),
        transaction,
      );
      if (links.length < linkIds.length || links.some((link) => link.psychologist_id !== user.id))
        throw new AppError('not_allowed');

      for (const link of links) {
        if (existingAssignments.some((assignment) => assignment.link_id === link.id)) continue;
        if (link.status !== 'active' || link.patient_id === null)
          throw new AppError('link_archived');
        if (dueDate < getDateInZone(now, link.time_zone)) throw new AppError('due_date_past');

        const series = {
          series_id: getSeriesId(link.id),
          link_id: link.id,
          patient_id: link.patient_id,
          psychologist_id: user.id,
          template_id: templateId,
          template_snapshot: snapshot,
          recurrence,
        };
        writer.set('assignments', getAssignmentId(link.id), buildAssignment(series, dueDate, now));
      }
    });
  },
);

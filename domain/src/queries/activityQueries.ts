import type { AssignmentStatus } from '../activities/assignment';
import type { QuerySpec } from '../data/querySpec';
import type { DateRange } from '../dates';

type AssignmentQuery = QuerySpec<'assignments'>;
const collection = 'assignments';

export function selectOwnAssignments(
  patientId: string,
  statuses: AssignmentStatus[],
): AssignmentQuery {
  return {
    collection,
    where: [
      ['patient_id', '==', patientId],
      ['status', 'in', statuses],
    ],
    orderBy: [['due_date', 'desc']],
  };
}

export function selectMissedBeforeArchive(patientId: string): AssignmentQuery {
  return {
    collection,
    where: [
      ['patient_id', '==', patientId],
      ['missed_before_archive', '==', true],
    ],
  };
}

export function selectLinkAssignments(linkId: string): AssignmentQuery {
  return { collection, where: [['link_id', '==', linkId]], orderBy: [['due_date', 'desc']] };
}

export function selectLinkAssignmentsInRange(linkId: string, range: DateRange): AssignmentQuery {
  const spec = selectLinkAssignments(linkId);
  return {
    ...spec,
    where: [...spec.where, ['due_date', '>=', range.from], ['due_date', '<=', range.to]],
  };
}

export function selectLinkSubmissionsInRange(linkId: string, range: DateRange): AssignmentQuery {
  return {
    collection,
    where: [
      ['link_id', '==', linkId],
      ['submitted_on', '>=', range.from],
      ['submitted_on', '<=', range.to],
    ],
    orderBy: [['submitted_on', 'desc']],
  };
}

export function selectLinkAssignmentsByStatus(
  linkId: string,
  statuses: AssignmentStatus[],
): AssignmentQuery {
  return {
    collection,
    where: [
      ['link_id', '==', linkId],
      ['status', 'in', statuses],
    ],
  };
}

export function selectLinkSeriesHeads(linkId: string): AssignmentQuery {
  return {
    collection,
    where: [
      ['link_id', '==', linkId],
      ['is_series_head', '==', true],
    ],
  };
}

export function selectSeriesHead(psychologistId: string, seriesId: string): AssignmentQuery {
  return {
    collection,
    where: [
      ['psychologist_id', '==', psychologistId],
      ['series_id', '==', seriesId],
      ['is_series_head', '==', true],
    ],
  };
}

export function selectUnsubmittedResponses(patientId: string): QuerySpec<'responses'> {
  return {
    collection: 'responses',
    where: [
      ['patient_id', '==', patientId],
      ['state', 'in', ['draft', 'withheld']],
    ],
    orderBy: [['updated_at', 'desc']],
  };
}

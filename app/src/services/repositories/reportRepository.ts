import {
  isInRange,
  selectLinkAssignmentsInRange,
  selectLinkCheckInsInRange,
  selectLinkSubmissionsInRange,
  selectNotesInRange,
  type Assignment,
  type CheckIn,
  type ClinicalNote,
  type DateRange,
  type NoteScope,
} from '@entretempo/domain';
import { fetchAllResults } from '../firestore/reads';

/** Each list is in chronological order. */
export interface ReportRecords {
  checkIns: CheckIn[];
  /** Due or submitted in the period. */
  assignments: Assignment[];
  /** Null when private notes were not requested. */
  notes: ClinicalNote[] | null;
}

export async function fetchReportRecords(
  scope: NoteScope,
  period: DateRange,
  includesNotes: boolean,
): Promise<ReportRecords> {
  const [checkIns, due, submitted, notes] = await Promise.all([
    fetchAllResults(selectLinkCheckInsInRange(scope.linkId, period)),
    fetchAllResults(selectLinkAssignmentsInRange(scope.linkId, period)),
    fetchAllResults(selectLinkSubmissionsInRange(scope.linkId, period)),
    includesNotes ? fetchAllResults(selectNotesInRange(scope, period)) : null,
  ]);
  const assignments = [
    ...due,
    ...submitted.filter((assignment) => !isInRange(assignment.due_date, period)),
  ];
  return {
    checkIns: checkIns.reverse(),
    assignments: assignments.sort((first, second) => first.due_date.localeCompare(second.due_date)),
    notes: notes && notes.reverse(),
  };
}

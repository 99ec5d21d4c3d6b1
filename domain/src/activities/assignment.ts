import { countDaysBetween, getDeviceDate, shiftDate, type Instant, type LocalDate } from '../dates';
import type { AssignmentFacts } from '../followUp/adherence';
import { sanitizeAnswers, type Answers, type ResponseEntry } from './response';
import type { ActivityContent } from './template';

export const RECURRENCES = ['none', 'daily', 'weekly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];
export type AssignmentStatus = 'pending' | 'draft' | 'done' | 'overdue' | 'cancelled';

/** The fields that every instance of a series shares. A one-off is a series of one. */
export interface AssignmentSeries {
  series_id: string;
  link_id: string;
  patient_id: string;
  psychologist_id: string;
  template_id: string;
  template_snapshot: ActivityContent;
  recurrence: Recurrence;
}

export interface Assignment extends AssignmentSeries {
  due_date: LocalDate;
  status: AssignmentStatus;
  /** True on the one instance from which the daily job creates the next. */
  is_series_head: boolean;
  /** Archiving cancelled it after its due date, so it still counts as missed. */
  missed_before_archive: boolean;
  answers: Answers | null;
  submitted_at: Instant | null;
  submitted_on: LocalDate | null;
  created_at: Instant;
}

export function buildAssignmentId(seriesId: string, dueDate: LocalDate): string {
  return `${seriesId}_${dueDate}`;
}

export function buildAssignment(
  series: AssignmentSeries,
  dueDate: LocalDate,
  now: Instant,
): Assignment {
  const {
    series_id,
    link_id,
    patient_id,
    psychologist_id,
    template_id,
    template_snapshot,
    recurrence,
  } = series;
  return {
    series_id,
    link_id,
    patient_id,
    psychologist_id,
    template_id,
    template_snapshot,
    recurrence,
    due_date: dueDate,
    status: 'pending',
    is_series_head: recurrence !== 'none',
    missed_before_archive: false,
    answers: null,
    submitted_at: null,
    submitted_on: null,
    created_at: now,
  };
}

/** Returns the first date of the series' cadence that is after `head` and not before `today`. */
export function getNextDueDate(
  head: Pick<Assignment, 'due_date' | 'recurrence'>,
  today: LocalDate,
): LocalDate {
  const intervalDays = head.recurrence === 'weekly' ? 7 : 1;
  const intervalCount = Math.max(
    1,
    Math.ceil(countDaysBetween(head.due_date, today) / intervalDays),
  );
  return shiftDate(head.due_date, intervalCount * intervalDays);
}

export function isPastDue({ status, due_date }: Assignment, today: LocalDate): boolean {
  return (status === 'pending' || status === 'draft') && due_date < today;
}

/** Returns the fields of `assignment` that `response` changes, or null when it changes none. */
export function computeResponseChanges(
  assignment: Assignment,
  response: ResponseEntry,
): Partial<Assignment> | null {
  if (response.state === 'draft')
    return assignment.status === 'pending' ? { status: 'draft' } : null;
  if (response.state === 'withheld' || assignment.submitted_at !== null) return null;
  return {
    // The rules accept a submission only before cancellation, and cancelling keeps answers.
    status: toAssignmentFacts(assignment).cancelled ? 'cancelled' : 'done',
    missed_before_archive: false,
    answers: sanitizeAnswers(assignment.template_snapshot.items, response.answers),
    submitted_at: response.updated_at,
    submitted_on: getDeviceDate({
      instant: response.updated_at,
      utcOffsetMinutes: response.utc_offset_minutes,
    }),
  };
}

export function toAssignmentFacts(assignment: Assignment): AssignmentFacts {
  return {
    dueDate: assignment.due_date,
    submittedOn: assignment.submitted_on,
    cancelled: assignment.status === 'cancelled' && !assignment.missed_before_archive,
  };
}

/** Groups by series, in order of first appearance. */
export function groupBySeries<T extends Assignment>(assignments: readonly T[]): [T, ...T[]][] {
  const groups = new Map<string, [T, ...T[]]>();
  for (const assignment of assignments) {
    const group = groups.get(assignment.series_id);
    if (group) group.push(assignment);
    else groups.set(assignment.series_id, [assignment]);
  }
  return [...groups.values()];
}

import {
  countDates,
  filterByRange,
  getLaterDate,
  getRangeEndingOn,
  isInRange,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { DatedMood } from './mood';

export const ADHERENCE_WINDOW_DAYS = 14;

export interface AssignmentFacts {
  dueDate: LocalDate;
  submittedOn: LocalDate | null;
  cancelled: boolean;
}

export interface IndicatorInput {
  today: LocalDate;
  linkedOn: LocalDate;
  checkIns: readonly DatedMood[];
  assignments: readonly AssignmentFacts[];
}

export type AssignmentOutcome = 'on_time' | 'late' | 'missed' | 'open' | 'cancelled';

/** The four terms of the adherence formula, and the window they were counted in. */
export interface AdherenceTerms {
  window: DateRange;
  dayCount: number;
  checkInCount: number;
  dueCount: number;
  onTimeCount: number;
}

/** Rounds half up. Returns null when `total` is 0. */
export function computePercentage(count: number, total: number): number | null {
  // Multiplying first keeps exact halves exact in floating point.
  return total === 0 ? null : Math.round((count * 100) / total);
}

export function getAssignmentOutcome(
  assignment: AssignmentFacts,
  today: LocalDate,
): AssignmentOutcome {
  if (assignment.cancelled) return 'cancelled';
  if (assignment.submittedOn)
    return assignment.submittedOn <= assignment.dueDate ? 'on_time' : 'late';
  return assignment.dueDate < today ? 'missed' : 'open';
}

export function countAdherenceTerms({
  today,
  linkedOn,
  checkIns,
  assignments,
}: IndicatorInput): AdherenceTerms {
  const hasCheckInToday = checkIns.some((checkIn) => checkIn.date === today);
  const fullWindow = getRangeEndingOn(
    hasCheckInToday ? today : shiftDate(today, -1),
    ADHERENCE_WINDOW_DAYS,
  );
  const window = { from: getLaterDate(fullWindow.from, linkedOn), to: fullWindow.to };
  const outcomes = assignments
    .filter((assignment) => isInRange(assignment.dueDate, window))
    .map((assignment) => getAssignmentOutcome(assignment, today));

  return {
    window,
    dayCount: countDates(window),
    checkInCount: filterByRange(checkIns, window).length,
    dueCount: outcomes.filter((outcome) => outcome !== 'cancelled' && outcome !== 'open').length,
    onTimeCount: outcomes.filter((outcome) => outcome === 'on_time').length,
  };
}

export function computeAdherence(terms: AdherenceTerms): number | null {
  return computePercentage(terms.checkInCount + terms.onTimeCount, terms.dayCount + terms.dueCount);
}

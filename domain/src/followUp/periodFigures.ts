import {
  countDates,
  filterByRange,
  getEarlierDate,
  getLaterDate,
  getRangeEndingOn,
  isInRange,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../dates';
import { getAssignmentOutcome, type AssignmentFacts } from './adherence';
import { computeAverageMood, sumMoods, type DatedMood } from './mood';
import { TIMELINE_DAYS, type Timeline } from './timeline';

export const BRIEF_DEFAULT_DAYS = 7;
export const BRIEF_MAXIMUM_DAYS = TIMELINE_DAYS / 2;

export interface PeriodFigures {
  period: DateRange;
  dayCount: number;
  checkInCount: number;
  averageMood: number | null;
  /** The most recent of the check-ins with the lowest mood. */
  lowestDay: DatedMood | null;
  /** Activities submitted in the period, late ones included. */
  doneCount: number;
  /** Activities due in the period, past due and not submitted. */
  missedCount: number;
}

export interface SessionBrief extends PeriodFigures {
  /** Average of the equally long period before. */
  previousAverageMood: number | null;
  /** True when the last session is older than `BRIEF_MAXIMUM_DAYS`. */
  isTruncated: boolean;
  /** The session from which the period runs, or null for a period of fixed length. */
  sessionDate: LocalDate | null;
}

export function computePeriodFigures(
  period: DateRange,
  checkIns: readonly DatedMood[],
  assignments: readonly AssignmentFacts[],
  today: LocalDate,
): PeriodFigures {
  const lowestFirst = filterByRange(checkIns, period).sort(
    (first, second) => first.mood - second.mood || second.date.localeCompare(first.date),
  );
  return {
    period,
    dayCount: countDates(period),
    checkInCount: lowestFirst.length,
    averageMood: computeAverageMood(sumMoods(checkIns, period)),
    lowestDay: lowestFirst[0] ?? null,
    doneCount: assignments.filter(
      ({ cancelled, submittedOn }) => !cancelled && submittedOn && isInRange(submittedOn, period),
    ).length,
    missedCount: assignments.filter(
      (assignment) =>
        isInRange(assignment.dueDate, period) &&
        getAssignmentOutcome(assignment, today) === 'missed',
    ).length,
  };
}

export function computeSessionBrief(
  timeline: Timeline,
  dates: { lastSession: LocalDate | null; linkedOn: LocalDate; today: LocalDate },
): SessionBrief {
  const { linkedOn, today } = dates;
  // The timeline of an archived link, or a cached one, can end before the latest session.
  const lastSession = dates.lastSession && dates.lastSession <= today ? dates.lastSession : null;
  const requestedStart = lastSession
    ? shiftDate(lastSession, 1)
    : getRangeEndingOn(today, BRIEF_DEFAULT_DAYS).from;
  const start = getEarlierDate(getLaterDate(requestedStart, linkedOn), today);
  const earliestStart = getRangeEndingOn(today, BRIEF_MAXIMUM_DAYS).from;
  const isTruncated = start < earliestStart;
  const sessionDate = isTruncated ? null : lastSession;
  const period = { from: getLaterDate(start, earliestStart), to: today };
  const previousPeriod = getRangeEndingOn(shiftDate(period.from, -1), countDates(period));

  const { check_ins: checkIns, assignments } = timeline;
  // The evening of the session's date is in no earlier brief, so its events are reported here.
  const eventPeriod = sessionDate ? { from: sessionDate, to: today } : period;
  const { lowestDay, doneCount, missedCount } = computePeriodFigures(
    eventPeriod,
    checkIns,
    assignments,
    today,
  );

  return {
    ...computePeriodFigures(period, checkIns, assignments, today),
    lowestDay,
    doneCount,
    missedCount,
    previousAverageMood: computeAverageMood(sumMoods(timeline.check_ins, previousPeriod)),
    isTruncated,
    sessionDate,
  };
}

import {
  countDaysBetween,
  filterByRange,
  getRangeEndingOn,
  shiftDate,
  type LocalDate,
} from '../dates';
import {
  computeAdherence,
  countAdherenceTerms,
  type AdherenceTerms,
  type IndicatorInput,
} from './adherence';
import { computeAverageMood, isLowMood, isMoodDrop, sumMoods } from './mood';

export const MOOD_WINDOW_DAYS = 7;
export const SILENCE_DAYS = 3;

export type AlertReason = 'low_mood' | 'silence';
export type WatchReason = 'very_low_day' | 'mood_drop';

export interface Indicators {
  adherence: number | null;
  adherenceTerms: AdherenceTerms;
  averageMood: number | null;
  /** Number of check-ins in `averageMood`. */
  moodCount: number;
  previousAverageMood: number | null;
  lastCheckIn: LocalDate | null;
  lastVeryLowDay: LocalDate | null;
  alerts: AlertReason[];
  watch: WatchReason[];
}

function findLatestDate(records: readonly { date: LocalDate }[]): LocalDate | null {
  return (
    records
      .map((record) => record.date)
      .sort()
      .at(-1) ?? null
  );
}

/** Check-ins dated before `linkedOn` or after `today` are ignored. */
export function computeIndicators(input: IndicatorInput): Indicators {
  const { today, linkedOn } = input;
  const checkIns = filterByRange(input.checkIns, { from: linkedOn, to: today });
  const week = getRangeEndingOn(today, MOOD_WINDOW_DAYS);
  const weekTotal = sumMoods(checkIns, week);
  const previousWeekTotal = sumMoods(
    checkIns,
    getRangeEndingOn(shiftDate(week.from, -1), MOOD_WINDOW_DAYS),
  );
  const lastCheckIn = findLatestDate(checkIns);
  const lastVeryLowDay = findLatestDate(
    filterByRange(checkIns, week).filter((checkIn) => checkIn.mood === 1),
  );
  const adherenceTerms = countAdherenceTerms(input);

  const alerts: AlertReason[] = [];
  if (isLowMood(weekTotal)) alerts.push('low_mood');
  if (countDaysBetween(lastCheckIn ?? linkedOn, today) >= SILENCE_DAYS) alerts.push('silence');

  const watch: WatchReason[] = [];
  if (lastVeryLowDay) watch.push('very_low_day');
  if (isMoodDrop(weekTotal, previousWeekTotal)) watch.push('mood_drop');

  return {
    adherence: computeAdherence(adherenceTerms),
    adherenceTerms,
    averageMood: computeAverageMood(weekTotal),
    moodCount: weekTotal.count,
    previousAverageMood: computeAverageMood(previousWeekTotal),
    lastCheckIn,
    lastVeryLowDay,
    alerts,
    watch,
  };
}

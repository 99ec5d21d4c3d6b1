import {
  countDates,
  getEarlierDate,
  getLaterDate,
  shiftDate,
  type DateRange,
  type LocalDate,
} from '../dates';

/** Adds `dates` to ranges of consecutive dates. Idempotent and independent of input order. */
export function mergeStreaks(
  streaks: readonly DateRange[],
  dates: readonly LocalDate[],
): DateRange[] {
  const ranges = [...streaks, ...dates.map((date) => ({ from: date, to: date }))];
  ranges.sort((first, second) => first.from.localeCompare(second.from));

  const merged: DateRange[] = [];
  for (const range of ranges) {
    const previous = merged.at(-1);
    if (previous && range.from <= shiftDate(previous.to, 1)) {
      previous.to = getLaterDate(previous.to, range.to);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/**
 * Counts consecutive check-in dates ending `today`, or yesterday while today is open.
 * `knownStreaks` supplies the history that is older than `dates`.
 */
export function currentStreak(
  dates: readonly LocalDate[],
  today: LocalDate,
  knownStreaks: readonly DateRange[] = [],
): number {
  const yesterday = shiftDate(today, -1);
  const streak = mergeStreaks(knownStreaks, dates).find(
    (range) => range.from <= today && range.to >= yesterday,
  );
  return streak ? countDates({ from: streak.from, to: getEarlierDate(streak.to, today) }) : 0;
}

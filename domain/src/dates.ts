import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Both bounds are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** The device clock at the moment a record was written. */
export interface DeviceTime {
  instant: Instant;
  /** Minutes east of UTC: São Paulo is -180. */
  utcOffsetMinutes: number;
}

/** Applies when a device reports no time zone, or one that is not in the IANA database. */
export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns midnight of `date` in the runtime's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the calendar date of `time` in the runtime's time zone. */
export function toLocalDate(time: Date | Instant): LocalDate {
  return formatISO(time, { representation: 'date' });
}

function formatWallClock({ instant, utcOffsetMinutes }: DeviceTime): string {
  return new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString();
}

export function getDeviceDate(time: DeviceTime): LocalDate {
  return formatWallClock(time).slice(0, 10);
}

/** Returns `HH:mm` as the writing device displayed it. */
export function getDeviceClockTime(time: DeviceTime): string {
  return formatWallClock(time).slice(11, 16);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getRangeEndingOn(to: LocalDate, dayCount: number): DateRange {
  return { from: shiftDate(to, 1 - dayCount), to };
}

/** Returns 0 when `range.from` is after `range.to`. */
export function countDates(range: DateRange): number {
  return Math.max(0, countDaysBetween(range.from, range.to) + 1);
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDates(range) }, (_, index) => shiftDate(range.from, index));
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function filterByRange<T extends { date: LocalDate }>(
  records: readonly T[],
  range: DateRange,
): T[] {
  return records.filter((record) => isInRange(record.date, range));
}

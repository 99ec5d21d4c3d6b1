import { TZDate, tzOffset } from '@date-fns/tz';
import { DEFAULT_TIME_ZONE, toLocalDate, type Instant, type LocalDate } from '@entretempo/domain';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

const MAXIMUM_OFFSET_MINUTES = 14 * 60;

function toZonedTime(instant: Instant, timeZone: string): TZDate {
  // `tzOffset` accepts "+99:99", and returns NaN or even an object for an unknown name.
  const isKnownZone = Math.abs(tzOffset(timeZone, new Date(instant))) <= MAXIMUM_OFFSET_MINUTES;
  return new TZDate(instant, isKnownZone ? timeZone : DEFAULT_TIME_ZONE);
}

export function getDateInZone(instant: Instant, timeZone: string): LocalDate {
  return toLocalDate(toZonedTime(instant, timeZone));
}

export function getNextMidnight(instant: Instant, timeZone: string): Instant {
  return startOfDay(addDays(toZonedTime(instant, timeZone), 1)).getTime();
}

import { TZDate, tzOffset } from '@date-fns/tz';
import { DEFAULT_TIME_ZONE, toLocalDate, type Instant, type LocalDate } from '@entretempo/domain';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

function toZonedTime(instant: Instant, timeZone: string): TZDate {
  const isKnownZone = !Number.isNaN(tzOffset(timeZone, new Date(instant)));
  return new TZDate(instant, isKnownZone ? timeZone : DEFAULT_TIME_ZONE);
}

export function getDateInZone(instant: Instant, timeZone: string): LocalDate {
  return toLocalDate(toZonedTime(instant, timeZone));
}

export function getNextMidnight(instant: Instant, timeZone: string): Instant {
  return startOfDay(addDays(toZonedTime(instant, timeZone), 1)).getTime();
}

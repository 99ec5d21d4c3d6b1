import {
  listDates,
  parseLocalDate,
  shiftDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@entretempo/domain';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface MonthCalendarProps {
  month: DateRange;
  /** Months wholly outside these bounds cannot be reached. */
  bounds: Partial<DateRange>;
  onMonthChange(month: DateRange): void;
  renderDay(date: LocalDate, dayNumber: number): ReactNode;
}

export function getMonthRange(date: LocalDate): DateRange {
  const day = parseLocalDate(date);
  return { from: toLocalDate(startOfMonth(day)), to: toLocalDate(endOfMonth(day)) };
}

function listWeeks(month: DateRange): LocalDate[][] {
  return eachWeekOfInterval({ start: parseLocalDate(month.from), end: parseLocalDate(month.to) })
    .map(toLocalDate)
    .map((sunday) => listDates({ from: sunday, to: shiftDate(sunday, 6) }));
}

export function MonthCalendar({
  month,
  bounds,
  onMonthChange,
  renderDay,
}: MonthCalendarProps): ReactNode {
  const { t, formatDate } = useTranslator();
  const weeks = listWeeks(month);

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Button
          label={t('calendar.previousMonth')}
          icon="chevron-left"
          size="icon"
          variant="soft"
          disabled={bounds.from !== undefined && month.from <= bounds.from}
          onPress={() => onMonthChange(getMonthRange(shiftDate(month.from, -1)))}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {formatDate(month.from, 'month')}
        </Text>
        <Button
          label={t('calendar.nextMonth')}
          icon="chevron-right"
          size="icon"
          variant="soft"
          disabled={bounds.to !== undefined && month.to >= bounds.to}
          onPress={() => onMonthChange(getMonthRange(shiftDate(month.to, 1)))}
        />
      </View>
      <View aria-hidden className="-mx-2 flex-row pt-1">
        {weeks[0]?.map((date) => (
          <Text key={date} variant="label" className="flex-1 text-center">
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="-mx-2 flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {date >= month.from && date <= month.to && renderDay(date, Number(date.slice(8)))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

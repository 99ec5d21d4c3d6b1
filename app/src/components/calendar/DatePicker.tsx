import { isInRange, type DateRange, type LocalDate } from '@entretempo/domain';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { useToday } from '../../stores/device';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getMonthRange, MonthCalendar } from './MonthCalendar';

interface DatePickerProps {
  value: LocalDate;
  bounds: Partial<DateRange>;
  onChange(date: LocalDate): void;
}

export function DatePicker({ value, bounds, onChange }: DatePickerProps): ReactNode {
  const { formatDate } = useTranslator();
  const today = useToday();
  const [month, setMonth] = useState(() => getMonthRange(value));

  return (
    <MonthCalendar
      month={month}
      bounds={bounds}
      onMonthChange={setMonth}
      renderDay={(date, dayNumber) => (
        <Touchable
          role="radio"
          aria-label={formatDate(date, 'full')}
          aria-checked={date === value}
          disabled={!isInRange(date, { from: date, to: date, ...bounds })}
          onPress={() => onChange(date)}
          className={clsx(
            'min-h-11 items-center justify-center rounded-control',
            date === value && 'bg-primary',
            date === today && 'border border-primary',
          )}
        >
          <Text variant="small" weight="semibold" tone={date === value ? 'on-primary' : 'text'}>
            {dayNumber}
          </Text>
        </Touchable>
      )}
    />
  );
}

/** A button that shows a date and opens the picker in a dialog. */
export function DateButton({
  label,
  onChange,
  ...picker
}: DatePickerProps & { label: string }): ReactNode {
  const { formatDay } = useTranslator();
  const dateText = formatDay(picker.value, useToday());
  const [isOpen, setIsOpen] = useState(false);

  function chooseDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <Button
        label={`${label}: ${dateText}`}
        icon="calendar"
        variant="soft"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <DatePicker {...picker} onChange={chooseDate} />
        </Dialog>
      )}
    </>
  );
}

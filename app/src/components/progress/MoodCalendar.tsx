import { buildCheckInId, type DateRange, type LocalDate } from '@entretempo/domain';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCheckInsInRange } from '../../hooks/useCheckIns';
import { useTranslator } from '../../hooks/useTranslator';
import { usePatientNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/device';
import { getMonthRange, MonthCalendar } from '../calendar/MonthCalendar';
import { CheckInDetails } from '../checkins/CheckInDetails';
import { MoodFace } from '../checkins/MoodFace';
import { SyncBadge } from '../sync/SyncBadge';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function MoodCalendar(): ReactNode {
  const { t, formatDate } = useTranslator();
  const navigation = usePatientNavigation();
  const today = useToday();
  const [chosenMonth, setChosenMonth] = useState<DateRange>();
  const month = chosenMonth ?? getMonthRange(today);
  const [openDate, setOpenDate] = useState<LocalDate>();
  const { server, entries } = useCheckInsInRange(month);
  const openEntry = entries.find((entry) => entry.date === openDate);

  function renderDay(date: LocalDate, dayNumber: number): ReactNode {
    const entry = entries.find((candidate) => candidate.date === date);
    const className = clsx(
      'min-h-14 items-center justify-center gap-0.5 rounded-control',
      date === today && 'bg-primary-tint',
    );
    const number = (
      <Text variant="caption" tone={entry ? 'text' : 'subtle'}>
        {dayNumber}
      </Text>
    );
    if (!entry) {
      return (
        <View className={className}>
          <View
            className={clsx(
              'h-7 w-7 rounded-full',
              date <= today ? 'border border-dashed border-outline' : 'bg-background',
            )}
          />
          {number}
        </View>
      );
    }
    return (
      <Touchable
        aria-label={`${formatDate(date, 'full')}: ${t(`mood.${entry.mood}`)}`}
        className={className}
        onPress={() => (date === today ? navigation.navigate('CheckIn') : setOpenDate(date))}
      >
        <MoodFace mood={entry.mood} size={28} isFilled />
        {number}
      </Touchable>
    );
  }

  return (
    <Card title={t('progress.calendar')}>
      <MonthCalendar
        month={month}
        bounds={{ to: today }}
        onMonthChange={setChosenMonth}
        renderDay={renderDay}
      />
      {server.data === undefined && (
        <Notice
          tone="subtle"
          icon="cloud"
          body={t(server.errorCode ? 'progress.monthUnavailable' : 'common.loading')}
        />
      )}
      {server.data !== undefined && entries.length === 0 && (
        <Text variant="small" tone="subtle">
          {t('progress.emptyMonth')}
        </Text>
      )}
      {openEntry && (
        <Dialog
          title={formatDate(openEntry.date, 'weekday')}
          onClose={() => setOpenDate(undefined)}
        >
          <CheckInDetails
            entry={openEntry}
            badge={
              <SyncBadge kind="checkIn" id={buildCheckInId(openEntry.patient_id, openEntry.date)} />
            }
          />
          <Text variant="caption" tone="subtle">
            {t('checkIn.readOnly')}
          </Text>
        </Dialog>
      )}
    </Card>
  );
}

import { getCheckInClockTime, type CheckInEntry } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePatientToday } from '../../hooks/usePatientToday';
import { useTranslator } from '../../hooks/useTranslator';
import { describeCheckInDetails } from '../../i18n/descriptions';
import { BadgeRow } from '../ui/Badge';
import { Text } from '../ui/Text';
import { MoodFace } from './MoodFace';

/** A whole check-in, read-only. */
export function CheckInDetails({
  entry,
  badge,
}: {
  entry: CheckInEntry;
  badge?: ReactNode;
}): ReactNode {
  const translator = useTranslator();
  const day = translator.formatDay(entry.date, usePatientToday());
  const details = describeCheckInDetails(entry, translator);

  return (
    <View className="flex-row gap-3">
      <MoodFace mood={entry.mood} size={44} />
      <View className="flex-1 justify-center gap-1">
        <Text variant="strong">{`${day}, ${getCheckInClockTime(entry)} · ${translator.t(`mood.${entry.mood}`)}`}</Text>
        {details !== '' && (
          <Text variant="small" tone="subtle">
            {details}
          </Text>
        )}
        {entry.note !== '' && (
          <Text variant="small" selectable>
            {entry.note}
          </Text>
        )}
        {Boolean(badge) && <BadgeRow>{badge}</BadgeRow>}
      </View>
    </View>
  );
}

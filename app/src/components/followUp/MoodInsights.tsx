import {
  countEmotions,
  filterByRange,
  getRangeEndingOn,
  selectSessionNotesSince,
  type Stored,
  type Summary,
  type Timeline,
  type TimelineCheckIn,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useNoteScope } from '../../hooks/useNotes';
import { useTranslator } from '../../hooks/useTranslator';
import { EMOTION_EMOJIS } from '../../i18n/descriptions';
import { MoodChart } from '../charts/MoodChart';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { Text } from '../ui/Text';

const DAY_COUNTS = [14, 30, 90];
const INITIAL_EMOTION_COUNT = 6;

function EmotionsCard({
  checkIns,
  dayCount,
}: {
  checkIns: TimelineCheckIn[];
  dayCount: number;
}): ReactNode {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const frequencies = countEmotions(checkIns);
  const shownFrequencies = isExpanded ? frequencies : frequencies.slice(0, INITIAL_EMOTION_COUNT);

  return (
    <Card title={t('insights.emotions', { days: dayCount })} className="shrink grow basis-[17rem]">
      {frequencies.length === 0 && (
        <Text variant="small" tone="subtle">
          {t('insights.noEmotions')}
        </Text>
      )}
      {shownFrequencies.map(({ emotion, count }) => (
        <View key={emotion} className="flex-row items-center gap-2">
          <Text
            variant="small"
            className="flex-1"
          >{`${EMOTION_EMOJIS[emotion]} ${t(`emotion.${emotion}`)}`}</Text>
          <View className="w-[36%]">
            <ProgressBar fraction={count / (frequencies[0]?.count ?? count)} />
          </View>
          <Text variant="small" weight="bold" className="min-w-5 text-right">
            {count}
          </Text>
        </View>
      ))}
      {shownFrequencies.length < frequencies.length && (
        <Button
          label={t('insights.allEmotions')}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** The mood chart and the emotion frequencies, over one shared period. */
export function MoodInsights({
  summary,
  timeline,
}: {
  summary: Stored<Summary>;
  timeline: Timeline;
}): ReactNode {
  const { t } = useTranslator();
  const [dayCount, setDayCount] = useState(30);
  const range = getRangeEndingOn(timeline.as_of, dayCount);
  const checkIns = filterByRange(timeline.check_ins, range);
  const sessionNotes =
    useLiveQuery(selectSessionNotesSince(useNoteScope(summary.id), range.from)).data ?? [];

  return (
    <View className="flex-row flex-wrap gap-3">
      <Card
        title={t('insights.mood')}
        accessory={
          <SegmentedTabs
            label={t('report.period')}
            options={DAY_COUNTS}
            value={dayCount}
            getLabel={(days) => `${days} d`}
            onChange={setDayCount}
          />
        }
        className="shrink grow-[8] basis-[26rem]"
      >
        <MoodChart
          key={dayCount}
          checkIns={checkIns}
          range={range}
          sessionDates={sessionNotes.map((note) => note.date)}
        />
      </Card>
      <EmotionsCard checkIns={checkIns} dayCount={dayCount} />
    </View>
  );
}

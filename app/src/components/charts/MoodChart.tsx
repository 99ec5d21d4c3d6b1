import {
  computeAverageMood,
  sumMoods,
  type DatedMood,
  type DateRange,
  type LocalDate,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { joinDetails } from '../../i18n/descriptions';
import { getAdjustableProps } from '../ui/adjustable';
import { ScrubArea } from '../ui/ScrubArea';
import { Text } from '../ui/Text';
import { CHART_HEIGHT, layoutMoodChart, type ChartDay } from './moodChartLayout';
import { MoodPlot } from './MoodPlot';

interface MoodChartProps {
  checkIns: readonly DatedMood[];
  range: DateRange;
  sessionDates?: LocalDate[];
}

/** Touch, hover and the arrow keys select a day; the caption states its value. */
export function MoodChart({ checkIns, range, sessionDates = [] }: MoodChartProps): ReactNode {
  const { t, formatDate, formatDecimal } = useTranslator();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const layout = layoutMoodChart(checkIns, range, width);
  const lastIndex = layout.days.length - 1;
  const selectedDay = selectedIndex === null ? undefined : layout.days[selectedIndex];
  const selectAt = (x: number): void => setSelectedIndex(layout.getNearestDayIndex(x));

  function describeDay({ date, mood }: ChartDay): string {
    return joinDetails([
      formatDate(date),
      mood ? `${t(`mood.${mood}`)} (${mood})` : t('chart.missedDay'),
      sessionDates.includes(date) && t('noteKind.session'),
    ]);
  }

  const total = sumMoods(checkIns, range);
  const average = computeAverageMood(total);
  const overview =
    average === null
      ? t('chart.empty')
      : t('chart.overview', { count: total.count, average: formatDecimal(average) });
  const caption = selectedDay ? describeDay(selectedDay) : overview;

  return (
    <View>
      <Text
        variant="small"
        weight={selectedDay ? 'bold' : 'regular'}
        tone={selectedDay ? 'text' : 'subtle'}
      >
        {caption}
      </Text>
      <ScrubArea onScrub={selectAt}>
        <View
          {...getAdjustableProps({
            label: t('chart.label'),
            value: selectedIndex,
            valueText: caption,
            maximum: lastIndex,
            initialValue: lastIndex,
            onChange: setSelectedIndex,
          })}
          className="web:!touch-pan-y"
          style={{ height: CHART_HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onPointerMove={({ nativeEvent }) => selectAt(nativeEvent.offsetX)}
          onMouseLeave={() => setSelectedIndex(null)}
          onFocus={() => setSelectedIndex((index) => index ?? lastIndex)}
          onBlur={() => setSelectedIndex(null)}
        >
          {width > 0 && (
            <MoodPlot layout={layout} sessionDates={sessionDates} selectedDay={selectedDay} />
          )}
        </View>
      </ScrubArea>
      {sessionDates.length > 0 && (
        <Text variant="caption" tone="subtle">
          {t('chart.legend')}
        </Text>
      )}
    </View>
  );
}

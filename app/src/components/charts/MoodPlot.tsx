import type { LocalDate } from '@entretempo/domain';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import { getMoodColor } from '../../theme/tokens';
import { CHART_HEIGHT, type ChartDay, type MoodChartLayout } from './moodChartLayout';

interface MoodPlotProps {
  layout: MoodChartLayout;
  sessionDates: LocalDate[];
  selectedDay: ChartDay | undefined;
}

export function MoodPlot({ layout, sessionDates, selectedDay }: MoodPlotProps): ReactNode {
  const { colors } = useAppearance();
  const { formatDate } = useTranslator();
  const { days, lowBand } = layout;
  const plotBottom = lowBand.y + lowBand.height;
  const labelStyle = { fill: colors.subtle, fontSize: 12, fontFamily: 'Inter_400Regular' };

  return (
    <Svg width="100%" height={CHART_HEIGHT} style={{ pointerEvents: 'none' }} aria-hidden>
      <Rect {...lowBand} rx={6} fill={colors['alert-tint']} opacity={0.6} />
      {layout.gridLines.map(({ mood, y }) => (
        <G key={mood}>
          <Line
            x1={lowBand.x}
            x2={lowBand.x + lowBand.width}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
          <SvgText x={4} y={y + 4} {...labelStyle}>
            {mood}
          </SvgText>
        </G>
      ))}
      {layout.ticks.map(({ date, x, anchor }) => (
        <SvgText key={date} x={x} y={CHART_HEIGHT - 8} textAnchor={anchor} {...labelStyle}>
          {formatDate(date)}
        </SvgText>
      ))}
      {days
        .filter((day) => sessionDates.includes(day.date))
        .map(({ date, x }) => (
          <G key={date}>
            <Line x1={x} x2={x} y1={8} y2={plotBottom} stroke={colors.gold} strokeDasharray="3 3" />
            <Rect x={x - 3} y={4} width={6} height={6} fill={colors.gold} />
          </G>
        ))}
      {selectedDay && (
        <Line
          x1={selectedDay.x}
          x2={selectedDay.x}
          y1={12}
          y2={plotBottom}
          stroke={colors.subtle}
        />
      )}
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={layout.dotRadius / 2}
        strokeLinejoin="round"
      />
      {days.map(
        ({ date, mood, x, y }) =>
          mood && (
            <Circle
              key={date}
              cx={x}
              cy={y}
              r={date === selectedDay?.date ? 7 : layout.dotRadius}
              fill={getMoodColor(colors, mood)}
              stroke={colors.card}
            />
          ),
      )}
    </Svg>
  );
}

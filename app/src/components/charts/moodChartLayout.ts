import {
  listDailyMoods,
  listDates,
  LOW_MOOD_THRESHOLD,
  MOODS,
  type DatedMood,
  type DateRange,
  type LocalDate,
  type Mood,
} from '@entretempo/domain';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

export const CHART_HEIGHT = 190;

const MARGIN = { top: 22, right: 12, bottom: 30, left: 28 };
const MINIMUM_TICK_SPACING = 76;

export interface ChartDay {
  date: LocalDate;
  mood: Mood | null;
  x: number;
  y: number;
}

/** The geometry of the mood chart, shared by the screen and the PDF report. */
export interface MoodChartLayout {
  days: ChartDay[];
  /** Broken at each missed day. */
  linePath: string;
  dotRadius: number;
  gridLines: { mood: Mood; y: number }[];
  lowBand: { x: number; y: number; width: number; height: number };
  ticks: (ChartDay & { anchor: 'middle' | 'end' })[];
  getNearestDayIndex(x: number): number;
}

export function layoutMoodChart(
  checkIns: readonly DatedMood[],
  range: DateRange,
  width: number,
): MoodChartLayout {
  const moods = listDailyMoods(checkIns, range);
  const lastIndex = moods.length - 1;
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const getX = scaleLinear([0, lastIndex], [MARGIN.left, width - MARGIN.right]).clamp(true);
  const getY = scaleLinear([0.7, 5], [CHART_HEIGHT - MARGIN.bottom, MARGIN.top]);

  const days = listDates(range).map((date, index) => ({
    date,
    mood: moods[index] ?? null,
    x: getX(index),
    y: getY(moods[index] ?? 1),
  }));
  const buildLinePath = line<ChartDay>(
    (day) => day.x,
    (day) => day.y,
  ).defined((day) => day.mood !== null);
  const tickInterval = Math.max(1, Math.ceil((lastIndex * MINIMUM_TICK_SPACING) / plotWidth));

  return {
    days,
    linePath: buildLinePath(days) ?? '',
    dotRadius: Math.min(4.5, Math.max(2, plotWidth / days.length / 2.4)),
    gridLines: MOODS.map((mood) => ({ mood, y: getY(mood) })),
    lowBand: {
      x: MARGIN.left - 6,
      y: getY(LOW_MOOD_THRESHOLD),
      width: plotWidth + 12,
      height: getY(0.7) - getY(LOW_MOOD_THRESHOLD),
    },
    ticks: days
      .filter((_, index) => (lastIndex - index) % tickInterval === 0)
      .map((day) => ({ ...day, anchor: day.date === range.to ? 'end' : 'middle' })),
    getNearestDayIndex: (x) => Math.round(getX.invert(x)),
  };
}

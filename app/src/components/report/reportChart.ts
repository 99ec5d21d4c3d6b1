import type { DatedMood, DateRange } from '@entretempo/domain';
import type { Translator } from '../../i18n/translator';
import { getMoodColor, PALETTES } from '../../theme/tokens';
import { CHART_HEIGHT, layoutMoodChart } from '../charts/moodChartLayout';
import { html, type Markup } from './markup';

const CHART_WIDTH = 680;
const colors = PALETTES.light;

export function buildReportChart(
  checkIns: DatedMood[],
  period: DateRange,
  { formatDate }: Translator,
): Markup {
  const { days, linePath, dotRadius, gridLines, lowBand, ticks } = layoutMoodChart(
    checkIns,
    period,
    CHART_WIDTH,
  );
  const needsYears = days.length > 365;
  const labelledTicks = needsYears ? ticks.filter((_, index) => index % 2 === 1) : ticks;

  return html`<svg
    viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}"
    font-size="12"
    fill="${colors.subtle}"
  >
    <rect
      x="${lowBand.x}"
      y="${lowBand.y}"
      width="${lowBand.width}"
      height="${lowBand.height}"
      fill="${colors['alert-tint']}"
    />
    ${gridLines.map(({ mood, y }) => html`<path d="M${lowBand.x} ${y} h${lowBand.width}" stroke="${colors.border}" /><text x="4" y="${y + 4}">${mood}</text>`)}
    ${labelledTicks.map(({ date, x, anchor }) => html`<text x="${x}" y="${CHART_HEIGHT - 8}" text-anchor="${anchor}">${formatDate(date, needsYears ? 'full' : 'short')}</text>`)}
    <path d="${linePath}" fill="none" stroke="${colors.primary}" stroke-width="${dotRadius / 3}" />
    ${days.map(({ mood, x, y }) => mood && html`<circle cx="${x}" cy="${y}" r="${dotRadius}" fill="${getMoodColor(colors, mood)}" />`)}
  </svg>`;
}

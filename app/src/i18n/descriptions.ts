import {
  countDaysBetween,
  type AdherenceTerms,
  type Assignment,
  type CheckInValues,
  type Emotion,
  type EpisodeReason,
  type LocalDate,
  type Summary,
} from '@entretempo/domain';
import type { Translator } from './translator';

// Phrases built from records, shared by the screens and the PDF report.

export const EMOTION_EMOJIS: Record<Emotion, string> = {
  joy: '😊',
  calm: '😌',
  gratitude: '🙏',
  anxiety: '😰',
  sadness: '😢',
  anger: '😠',
  hope: '🌱',
  pride: '💪',
  love: '🥰',
  tiredness: '😴',
  fear: '😨',
  loneliness: '🌙',
  relief: '🍃',
  motivation: '✨',
  confidence: '🌟',
  guilt: '😞',
  shame: '😳',
  frustration: '😤',
};

export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeCheckInDetails(
  { emotions, intensity }: CheckInValues,
  { t }: Translator,
): string {
  return joinDetails([
    emotions.map((emotion) => t(`emotion.${emotion}`)).join(', '),
    intensity !== null && t('checkIn.intensityValue', { value: intensity }),
  ]);
}

export function describeDueDate(
  assignment: Pick<Assignment, 'due_date' | 'recurrence' | 'status'>,
  today: LocalDate,
  { t, formatDate, formatDay }: Translator,
): string {
  if (assignment.status === 'cancelled')
    return t('activity.wasDueOn', { date: formatDate(assignment.due_date, 'full') });
  const dayOffset = countDaysBetween(today, assignment.due_date);
  const nearKey = (['activity.dueYesterday', 'activity.dueToday', 'activity.dueTomorrow'] as const)[
    dayOffset + 1
  ];
  const dueText = t(nearKey ?? (dayOffset < 0 ? 'activity.wasDueOn' : 'activity.dueOn'), {
    date: formatDay(assignment.due_date, today),
  });
  return joinDetails([
    dueText,
    assignment.recurrence !== 'none' && t(`recurrence.${assignment.recurrence}`),
  ]);
}

export function formatPercentage(percentage: number | null): string | null {
  return percentage === null ? null : `${percentage}%`;
}

export function formatAverageMood(
  average: number | null,
  { formatDecimal }: Translator,
): string | null {
  return average === null ? null : formatDecimal(average);
}

export function describeAdherenceSum(
  { checkInCount, onTimeCount, dayCount, dueCount }: AdherenceTerms,
  adherence: number,
): string {
  return `(${checkInCount} + ${onTimeCount}) ÷ (${dayCount} + ${dueCount}) = ${adherence}%`;
}

export function describeAdherence(
  { indicators: { adherence, adherenceTerms: terms } }: Summary,
  { t }: Translator,
): string {
  if (adherence === null) return t('adherence.noneYet');
  return joinDetails([
    t('adherence.value', { value: adherence }),
    t('adherence.days', { value: terms.checkInCount, count: terms.dayCount }),
    terms.dueCount > 0 &&
      t('adherence.activities', { value: terms.onTimeCount, count: terms.dueCount }),
  ]);
}

/** `short` fits a dashboard badge; `long` gives the evidence. */
export function describeReason(
  reason: EpisodeReason,
  length: 'short' | 'long',
  summary: Summary,
  { t, formatDate, formatDecimal }: Translator,
): string {
  const { averageMood, previousAverageMood, moodCount, lastCheckIn, lastVeryLowDay } =
    summary.indicators;
  const average = averageMood ?? 0;
  const previous = previousAverageMood ?? 0;
  return t(`reason.${reason}.${length}`, {
    count:
      reason === 'silence'
        ? countDaysBetween(lastCheckIn ?? summary.linked_on, summary.as_of)
        : moodCount,
    average: formatDecimal(average),
    previous: formatDecimal(previous),
    drop: formatDecimal(previous - average),
    date: formatDate(lastVeryLowDay ?? summary.as_of),
  });
}

import { EMOTIONS, type Emotion, type Mood } from '../checkIns/checkIn';
import { filterByRange, listDates, type DateRange, type LocalDate } from '../dates';

export const LOW_MOOD_THRESHOLD = 2;
const MINIMUM_COUNT_FOR_DROP = 3;

export interface DatedMood {
  date: LocalDate;
  mood: Mood;
}

/** An average as integers, so that thresholds compare exactly. */
export interface MoodTotal {
  sum: number;
  count: number;
}

export interface EmotionFrequency {
  emotion: Emotion;
  count: number;
}

export function sumMoods(checkIns: readonly DatedMood[], range: DateRange): MoodTotal {
  const included = filterByRange(checkIns, range);
  return { sum: included.reduce((sum, checkIn) => sum + checkIn.mood, 0), count: included.length };
}

export function computeAverageMood({ sum, count }: MoodTotal): number | null {
  return count === 0 ? null : sum / count;
}

export function isLowMood({ sum, count }: MoodTotal): boolean {
  return count > 0 && sum <= LOW_MOOD_THRESHOLD * count;
}

/** Tests `previous` average − `current` average ≥ 1 by cross-multiplication. */
export function isMoodDrop(current: MoodTotal, previous: MoodTotal): boolean {
  if (Math.min(current.count, previous.count) < MINIMUM_COUNT_FOR_DROP) return false;
  return (
    previous.sum * current.count - current.sum * previous.count >= current.count * previous.count
  );
}

/** Returns one value per date of `range`, with null for a missed day. */
export function listDailyMoods(checkIns: readonly DatedMood[], range: DateRange): (Mood | null)[] {
  const moodByDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn.mood]));
  return listDates(range).map((date) => moodByDate.get(date) ?? null);
}

/** Returns the emotions that occur in `checkIns`, most frequent first. */
export function countEmotions(
  checkIns: readonly { emotions: readonly Emotion[] }[],
): EmotionFrequency[] {
  return EMOTIONS.map((emotion) => ({
    emotion,
    count: checkIns.filter((checkIn) => checkIn.emotions.includes(emotion)).length,
  }))
    .filter((frequency) => frequency.count > 0)
    .sort((first, second) => second.count - first.count);
}

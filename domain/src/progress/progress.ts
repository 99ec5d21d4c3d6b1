import { mergeStreaks } from '../checkIns/streaks';
import { countDates, countDaysBetween, type DateRange, type LocalDate } from '../dates';
import { computePercentage } from '../followUp/adherence';
import type { Game } from '../games/gameSession';
import type { AchievementCode } from './achievements';

/** The server's fixed-size digest of a patient's whole history. */
export interface Progress {
  recent_streaks: DateRange[];
  longest_streak: number;
  done_activity_count: number;
  overdue_activity_count: number;
  best_scores: Partial<Record<Game, number>>;
  has_improved_score: boolean;
  awarded_codes: AchievementCode[];
}

export const EMPTY_PROGRESS: Progress = {
  recent_streaks: [],
  longest_streak: 0,
  done_activity_count: 0,
  overdue_activity_count: 0,
  best_scores: {},
  has_improved_score: false,
  awarded_codes: [],
};

/** Exceeds the late-arrival limit plus trigger retries, so a dropped streak can no longer grow. */
const STREAK_RETENTION_DAYS = 45;

export function addCheckInDates(
  progress: Progress,
  dates: readonly LocalDate[],
): Pick<Progress, 'recent_streaks' | 'longest_streak'> {
  const streaks = mergeStreaks(progress.recent_streaks, dates);
  const latest = streaks.at(-1);
  return {
    recent_streaks: streaks.filter(
      (streak) => latest && countDaysBetween(streak.to, latest.to) <= STREAK_RETENTION_DAYS,
    ),
    longest_streak: Math.max(progress.longest_streak, ...streaks.map(countDates)),
  };
}

/** Done ÷ (done + overdue). Activities that are not yet due do not lower it. */
export function computeCompletionRate(progress: Progress): number | null {
  return computePercentage(
    progress.done_activity_count,
    progress.done_activity_count + progress.overdue_activity_count,
  );
}

import type { Instant } from '../dates';
import type { Progress } from './progress';

export const ACHIEVEMENT_CODES = [
  'first_checkin',
  'streak_7',
  'streak_30',
  'activities_10',
  'game_best',
] as const;
export type AchievementCode = (typeof ACHIEVEMENT_CODES)[number];

export interface Achievement {
  patient_id: string;
  code: AchievementCode;
  earned_at: Instant;
}

export const ACHIEVEMENT_TARGETS: Record<AchievementCode, number> = {
  first_checkin: 1,
  streak_7: 7,
  streak_30: 30,
  activities_10: 10,
  game_best: 1,
};

/** Returns the value that each achievement compares with its target. */
export function measureAchievements(
  progress: Progress,
  streakLength: number,
): Record<AchievementCode, number> {
  return {
    first_checkin: streakLength,
    streak_7: streakLength,
    streak_30: streakLength,
    activities_10: progress.done_activity_count,
    game_best: progress.has_improved_score ? 1 : 0,
  };
}

export function listEarnedAchievements(progress: Progress): AchievementCode[] {
  const values = measureAchievements(progress, progress.longest_streak);
  return ACHIEVEMENT_CODES.filter((code) => values[code] >= ACHIEVEMENT_TARGETS[code]);
}

/** Returns the shortest streak target above `longestStreak`, or null when both are earned. */
export function getNextStreakTarget(longestStreak: number): number | null {
  return (
    [ACHIEVEMENT_TARGETS.streak_7, ACHIEVEMENT_TARGETS.streak_30].find(
      (target) => target > longestStreak,
    ) ?? null
  );
}

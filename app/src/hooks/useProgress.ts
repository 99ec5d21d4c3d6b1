import {
  currentStreak,
  EMPTY_PROGRESS,
  selectPatientRecords,
  type Achievement,
  type Game,
  type Progress,
  type Stored,
} from '@entretempo/domain';
import { useToday } from '../stores/device';
import type { Live } from '../stores/liveData';
import { useRecentCheckIns } from './useCheckIns';
import { useLiveDocument, useLiveQuery } from './useLiveData';
import { useOutboxRecords } from './useOutboxRecords';
import { useUser } from './useUser';

export function useProgress(): Live<Progress | null> {
  return useLiveDocument('progress', useUser().id);
}

/** Includes check-ins that have not reached the server. */
export function useStreak(): number {
  const progress = useProgress().data ?? EMPTY_PROGRESS;
  const stored = useRecentCheckIns().server.data ?? [];
  const queued = useOutboxRecords('checkIn').filter((record) => record.state !== 'refused');
  const dates = [...stored, ...queued.map((record) => record.payload)].map((entry) => entry.date);
  return currentStreak(dates, useToday(), progress.recent_streaks);
}

/** Includes sessions that have not reached the server. */
export function useBestScores(): Partial<Record<Game, number>> {
  const bestScores = { ...useProgress().data?.best_scores };
  for (const { payload } of useOutboxRecords('gameSession')) {
    bestScores[payload.game] = Math.max(bestScores[payload.game] ?? 0, payload.score);
  }
  return bestScores;
}

export function useAchievements(): Live<Stored<Achievement>[]> {
  return useLiveQuery(selectPatientRecords('achievements', useUser().id));
}

import { getElapsedMs, setStopwatchRunning, STOPPED_STOPWATCH } from '@entretempo/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDeviceStore } from '../stores/device';

export interface GameClock {
  isPaused: boolean;
  setIsPaused(isPaused: boolean): void;
  /** Play time, without pauses. */
  getElapsedMs(): number;
}

export interface GameBoardProps {
  clock: GameClock;
  onFinish(score: number): void;
}

/** Pauses when the app or the screen loses the foreground. Only the player resumes it. */
export function useGameClock(): GameClock {
  const isForeground = useDeviceStore((device) => device.isForeground);
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const stopwatch = useRef(STOPPED_STOPWATCH);
  if (!isPaused && !(isForeground && isFocused)) setIsPaused(true);

  useEffect(() => {
    stopwatch.current = setStopwatchRunning(stopwatch.current, !isPaused, performance.now());
  }, [isPaused]);

  return {
    isPaused,
    setIsPaused,
    getElapsedMs: () => getElapsedMs(stopwatch.current, performance.now()),
  };
}

import type { ErrorCode } from '@entretempo/domain';
import { useRef, useState } from 'react';
import { reportCrash } from '../services/crashes/crashReporting';
import { toErrorCode } from '../services/errors';

const SLOW_AFTER_MS = 8000;

interface ActionState {
  isBusy: boolean;
  isSlow: boolean;
  errorCode: ErrorCode | null;
}

export interface ActionStatus extends ActionState {
  /** Stops waiting for the attempt in progress, so that `run` starts another. */
  reset(): void;
}

export interface Action<Arguments extends unknown[]> extends ActionStatus {
  /** Does nothing while an attempt is in progress. Never rejects. */
  run(...parameters: Arguments): Promise<void>;
}

const IDLE: ActionState = { isBusy: false, isSlow: false, errorCode: null };

/** Tracks an asynchronous operation that the user started. `perform` must be safe to repeat. */
export function useAction<Arguments extends unknown[]>(
  perform: (...parameters: Arguments) => unknown,
): Action<Arguments> {
  const [state, setState] = useState(IDLE);
  const currentAttempt = useRef<object | null>(null);

  async function run(...parameters: Arguments): Promise<void> {
    if (currentAttempt.current) return;
    const attempt = {};
    currentAttempt.current = attempt;

    function reportState(nextState: ActionState): void {
      if (currentAttempt.current !== attempt) return;
      if (!nextState.isBusy) currentAttempt.current = null;
      setState(nextState);
    }

    reportState({ ...IDLE, isBusy: true });
    const slowTimer = setTimeout(
      () => reportState({ ...IDLE, isBusy: true, isSlow: true }),
      SLOW_AFTER_MS,
    );
    try {
      await perform(...parameters);
      reportState(IDLE);
    } catch (error) {
      const errorCode = toErrorCode(error);
      if (errorCode === 'unexpected') reportCrash(error);
      reportState({ ...IDLE, errorCode });
    } finally {
      clearTimeout(slowTimer);
    }
  }

  function reset(): void {
    currentAttempt.current = null;
    setState(IDLE);
  }

  return { ...state, run, reset };
}

import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` once `restartKey` has been unchanged for `delayMs`. A null delay disables it. */
export function useTimeout(
  callback: () => void,
  delayMs: number | null,
  restartKey: unknown,
): void {
  const onTimeout = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(() => onTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, restartKey]);
}

/** Returns `initialMs` for `failureCount` 1 and doubles it per failure, up to `maximumMs`. */
export function computeBackoffMs(
  failureCount: number,
  initialMs: number,
  maximumMs: number,
): number {
  return Math.min(initialMs * 2 ** (failureCount - 1), maximumMs);
}

const LOCK_TIMEOUT_MS = 2 * 60 * 1000;

/**
 * Whether the app must lock after being in the background from `start` to `end`, each `{ wallTime, monotonicTime }`.
 * Neither clock suffices: the user can set the wall clock, and the monotonic one stops while the phone sleeps.
 */
export function hasLockTimedOut(start, end) {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  return wallDurationMs < 0 || Math.max(wallDurationMs, monotonicDurationMs) >= LOCK_TIMEOUT_MS;
}

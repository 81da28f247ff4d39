const RELOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** The wall clock can be set back and the monotonic clock stops in sleep, so either one decides. */
export function shouldRelock(backgroundedAt: ClockReading, now: ClockReading): boolean {
  const wallElapsedMs = now.wallMs - backgroundedAt.wallMs;
  const monotonicElapsedMs = now.monotonicMs - backgroundedAt.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= RELOCK_TIMEOUT_MS;
}

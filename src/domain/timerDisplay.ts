import { SECONDS_PER_MINUTE } from '../constants/time';
import { clamp } from '../utils/numbers';

/** Counts down the start delay, then counts down the practice, and counts up in overtime. */
export function getDisplayedSec(
  elapsedSec: number,
  plannedSec: number,
  isExtended: boolean,
): number {
  if (elapsedSec < 0) return -elapsedSec;
  return isExtended ? elapsedSec : plannedSec - elapsedSec;
}

export function getRemainingRatio(elapsedSec: number, plannedSec: number): number {
  return clamp(1 - elapsedSec / plannedSec, 0, 1);
}

/** Formats `durationSec` as `m:ss`, in the digits of `formatNumber`. */
export function formatDuration(
  durationSec: number,
  formatNumber: (value: number) => string,
): string {
  const minutes = formatNumber(Math.floor(durationSec / SECONDS_PER_MINUTE));
  const seconds = formatNumber(durationSec % SECONDS_PER_MINUTE).padStart(2, formatNumber(0));
  return `${minutes}:${seconds}`;
}

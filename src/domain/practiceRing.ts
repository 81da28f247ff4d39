import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../constants/time';

/** How full the practice ring is, from 0 to 1. */
export function getRingRatio(practisedSec: number, targetMinutes: number): number {
  return Math.min(practisedSec / (targetMinutes * SECONDS_PER_MINUTE), 1);
}

/** Rounds down, so that a label never reaches the target before the ring. Any practice is 1. */
export function toDisplayMinutes(durationSec: number): number {
  return durationSec > 0 ? Math.max(Math.floor(durationSec / SECONDS_PER_MINUTE), 1) : 0;
}

export function toDisplayHours(durationSec: number): number {
  return Math.round(durationSec / SECONDS_PER_HOUR);
}

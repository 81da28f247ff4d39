import { MAX_PRACTICE_MINUTES } from '../constants/limits';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../constants/time';
import type { Bell, BellKind, Timer } from '../types/timer';

export interface ScheduledBell {
  kind: BellKind;
  bell: Bell;
  /** The practised time at which the bell is due. */
  offsetMs: number;
  /** The wall-clock time at which the bell is due, if the timer counts without a further pause. */
  dueAtMs: number;
}

/** The practised time at which `timer` finishes. */
export function getLimitMs({ plan, isExtended }: Timer): number {
  return isExtended ? MAX_PRACTICE_MINUTES * MS_PER_MINUTE : plan.plannedSec * MS_PER_SECOND;
}

/** Converts the practised time `offsetMs` to wall-clock time, assuming no further pause. */
export function toWallClockMs(timer: Timer, offsetMs: number): number {
  return timer.updatedAtMs + offsetMs - timer.elapsedMs;
}

/** Every bell in order. No interval bell coincides with the end bell or rings in overtime. */
export function getBellSchedule(timer: Timer): ScheduledBell[] {
  const { startBell, intervalBell, endBell, intervalMinutes, plannedSec } = timer.plan;
  const plannedMs = plannedSec * MS_PER_SECOND;
  const intervalMs = intervalMinutes * MS_PER_MINUTE;
  const schedule: ScheduledBell[] = [];

  function addBell(kind: BellKind, bell: Bell | null, offsetMs: number): void {
    if (bell) schedule.push({ kind, bell, offsetMs, dueAtMs: toWallClockMs(timer, offsetMs) });
  }

  addBell('start', startBell, 0);
  for (let offsetMs = intervalMs; offsetMs < plannedMs; offsetMs += intervalMs) {
    addBell('interval', intervalBell, offsetMs);
  }
  addBell('end', endBell, plannedMs);
  if (timer.isExtended) addBell('end', endBell, getLimitMs(timer));
  return schedule;
}

export function listUpcomingBells(timer: Timer): ScheduledBell[] {
  return getBellSchedule(timer).slice(timer.nextBellIndex);
}

/** The latest bell that became due between two consecutive states. Earlier ones are skipped. */
export function findDueBell(previous: Timer | null, next: Timer | null): ScheduledBell | null {
  if (!previous || !next || next.nextBellIndex <= previous.nextBellIndex) return null;
  return getBellSchedule(previous)[next.nextBellIndex - 1] ?? null;
}

/** The timer's state machine. A transition that does not apply returns its `timer` argument. */
import { MAX_PRACTICE_MINUTES } from '../constants/limits';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../constants/time';
import { MIN_PRACTICE_SEC } from '../constants/timer';
import type { PracticeSession } from '../types/records';
import type { BackgroundSound, PauseReason, Timer, TimerPlan, TimerStatus } from '../types/timer';

import { getBellSchedule, getLimitMs } from './timerBells';

/** Overtime has no planned end, so a kill keeps only the overtime that was recorded. */
const OVERTIME_CHECKPOINT_INTERVAL_MS = MS_PER_MINUTE;

export function isActive(timer: Timer | null): boolean {
  return timer !== null && timer.status !== 'finished';
}

export function isCounting(timer: Timer | null): boolean {
  return isActive(timer) && timer?.status !== 'paused';
}

/** Wall-clock time minus pauses, up to the limit. It is negative during the start delay. */
export function getElapsedMs(timer: Timer, nowMs: number): number {
  const sinceUpdateMs = isCounting(timer) ? Math.max(nowMs - timer.updatedAtMs, 0) : 0;
  return Math.min(timer.elapsedMs + sinceUpdateMs, getLimitMs(timer));
}

function getCountingStatus({ isExtended, elapsedMs }: Timer): TimerStatus {
  if (isExtended) return 'overtime';
  return elapsedMs < 0 ? 'preparing' : 'running';
}

function recordElapsedTime(timer: Timer, nowMs: number): Timer {
  return { ...timer, elapsedMs: getElapsedMs(timer, nowMs), updatedAtMs: nowMs };
}

function hasReachedLimit(timer: Timer, nowMs: number): boolean {
  return getElapsedMs(timer, nowMs) === getLimitMs(timer);
}

function isCompleted({ plan, elapsedMs }: Timer): boolean {
  return elapsedMs >= plan.plannedSec * MS_PER_SECOND;
}

export function createTimer(plan: TimerPlan): Timer {
  const startDelayMs = plan.startDelaySec * MS_PER_SECOND;
  return {
    plan,
    status: 'preparing',
    pauseReason: null,
    isExtended: false,
    elapsedMs: -startDelayMs,
    updatedAtMs: plan.startedAt - startDelayMs,
    nextBellIndex: 0,
  };
}

/** Applies what is due at `nowMs`: the end of the start delay, a bell or the end. */
export function advanceTimer(timer: Timer, nowMs: number): Timer {
  if (!isCounting(timer)) return timer;
  const recorded = recordElapsedTime(timer, nowMs);
  const status = hasReachedLimit(timer, nowMs) ? 'finished' : getCountingStatus(recorded);
  const dueBells = getBellSchedule(timer).filter(({ offsetMs }) => offsetMs <= recorded.elapsedMs);
  const isCheckpointDue =
    timer.isExtended && nowMs - timer.updatedAtMs >= OVERTIME_CHECKPOINT_INTERVAL_MS;
  // Without a new `updatedAtMs`, the timer would stall until the clock caught up.
  const wasClockSetBack = nowMs < timer.updatedAtMs;
  const hasChanged =
    status !== timer.status ||
    dueBells.length !== timer.nextBellIndex ||
    isCheckpointDue ||
    wasClockSetBack;
  return hasChanged ? { ...recorded, status, nextBellIndex: dueBells.length } : timer;
}

export function pauseTimer(timer: Timer, nowMs: number, pauseReason: PauseReason): Timer {
  if (!isCounting(timer)) return timer;
  if (hasReachedLimit(timer, nowMs)) return advanceTimer(timer, nowMs);
  return { ...recordElapsedTime(timer, nowMs), status: 'paused', pauseReason };
}

export function resumeTimer(timer: Timer, nowMs: number): Timer {
  if (timer.status !== 'paused') return timer;
  return { ...timer, status: getCountingStatus(timer), pauseReason: null, updatedAtMs: nowMs };
}

export function stopTimer(timer: Timer, nowMs: number): Timer {
  if (!isActive(timer)) return timer;
  return { ...recordElapsedTime(timer, nowMs), status: 'finished', pauseReason: null };
}

export function canExtendTimer(timer: Timer): boolean {
  return (
    timer.status === 'finished' &&
    isCompleted(timer) &&
    timer.elapsedMs < MAX_PRACTICE_MINUTES * MS_PER_MINUTE
  );
}

/** "Keep sitting": counts on from `nowMs` in the same session. */
export function extendTimer(timer: Timer, nowMs: number): Timer {
  if (!canExtendTimer(timer)) return timer;
  return { ...timer, status: 'overtime', isExtended: true, updatedAtMs: nowMs };
}

/** Finishes the timer of a killed process. Time since the kill counts up to `plannedSec`. */
export function recoverTimer(timer: Timer, nowMs: number): Timer {
  return stopTimer(timer, timer.isExtended ? timer.updatedAtMs : nowMs);
}

/** The record of a finished `timer`, or `null` when it lasted under `MIN_PRACTICE_SEC`. */
export function toPracticeSession(timer: Timer, sound: BackgroundSound): PracticeSession | null {
  const { plan } = timer;
  const actualSec = Math.floor(timer.elapsedMs / MS_PER_SECOND);
  if (actualSec < MIN_PRACTICE_SEC) return null;
  return {
    id: plan.sessionId,
    series: plan.step.series,
    stepNumber: plan.step.number,
    cycleNumber: plan.cycleNumber,
    startedAt: plan.startedAt,
    localDate: plan.localDate,
    plannedSec: plan.plannedSec,
    actualSec,
    bell: plan.endBell,
    sound,
    completed: isCompleted(timer),
  };
}

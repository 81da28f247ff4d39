import type { TimerPlan } from '../types/timer';

import {
  advanceTimer,
  createTimer,
  extendTimer,
  getElapsedMs,
  pauseTimer,
  recoverTimer,
  resumeTimer,
  stopTimer,
  toPracticeSession,
} from './timer';
import { findDueBell, getBellSchedule } from './timerBells';

/** A 10-minute timer whose start delay ends at time 0. */
function buildTimer(plan: Partial<TimerPlan> = {}) {
  return createTimer({
    sessionId: 'session-1',
    step: { series: 'main', number: 40 },
    cycleNumber: 1,
    localDate: '2027-03-08',
    startedAt: 0,
    plannedSec: 600,
    startBell: 'gong',
    intervalBell: 'small_chime',
    endBell: 'temple_bell',
    intervalMinutes: 5,
    startDelaySec: 0,
    ...plan,
  });
}

const runningTimer = advanceTimer(buildTimer(), 0);

describe('transitions', () => {
  test('advancing returns the same timer while nothing is due', () => {
    expect(advanceTimer(runningTimer, 299_999)).toBe(runningTimer);
  });

  test.each([
    [-1, 'preparing'],
    [0, 'running'],
    [599_999, 'running'],
    [600_000, 'finished'],
  ])('%i ms after the start delay ends, the status is %s', (nowMs, expectedStatus) => {
    expect(advanceTimer(buildTimer({ startDelaySec: 10 }), nowMs).status).toBe(expectedStatus);
  });

  test('a pause in the start delay keeps the rest of the delay', () => {
    const pausedTimer = pauseTimer(buildTimer({ startDelaySec: 10 }), -4000, 'user');

    expect(resumeTimer(pausedTimer, 60_000)).toMatchObject({
      status: 'preparing',
      elapsedMs: -4000,
    });
  });

  test('an interruption does not replace the reason of a pause by the user', () => {
    const pausedTimer = pauseTimer(runningTimer, 1000, 'user');

    expect(pauseTimer(pausedTimer, 2000, 'interruption').pauseReason).toBe('user');
  });

  test('a pause after the end finishes the timer', () => {
    expect(pauseTimer(runningTimer, 700_000, 'interruption').status).toBe('finished');
  });

  test('a pause in overtime resumes to overtime', () => {
    const extendedTimer = extendTimer(advanceTimer(runningTimer, 600_000), 600_000);
    const pausedTimer = pauseTimer(extendedTimer, 610_000, 'user');

    expect(resumeTimer(pausedTimer, 620_000).status).toBe('overtime');
  });

  test('a timer that was stopped early cannot be extended', () => {
    expect(extendTimer(stopTimer(runningTimer, 60_000), 61_000).status).toBe('finished');
  });

  test('the timer counts on after the clock is set back', () => {
    const timer = advanceTimer(runningTimer, -3_600_000);

    expect(getElapsedMs(timer, -3_595_000)).toBe(5000);
  });

  test('recovery counts the time since the start minus pauses', () => {
    const resumedTimer = resumeTimer(pauseTimer(runningTimer, 60_000, 'user'), 180_000);

    expect(recoverTimer(resumedTimer, 240_000).elapsedMs).toBe(120_000);
  });

  test.each([
    [29_999, undefined],
    [30_000, 30],
  ])('a stop after %i ms gives a session with actualSec %s', (nowMs, expectedSec) => {
    expect(toPracticeSession(stopTimer(runningTimer, nowMs), 'none')?.actualSec).toBe(expectedSec);
  });
});

describe('bells', () => {
  test('no interval bell coincides with the end bell', () => {
    expect(getBellSchedule(runningTimer)).toMatchObject([
      { kind: 'start', offsetMs: 0 },
      { kind: 'interval', offsetMs: 300_000 },
      { kind: 'end', offsetMs: 600_000 },
    ]);
  });

  test('of several overdue bells, only the latest is due', () => {
    expect(findDueBell(runningTimer, advanceTimer(runningTimer, 900_000))).toMatchObject({
      kind: 'end',
      dueAtMs: 600_000,
    });
  });
});

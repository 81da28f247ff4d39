import type { Series, StepRef } from '../types/course';
import type { Progress } from '../types/records';
import type { LocalDate } from '../types/time';

import { getAdjacentStep, getLinkedStep } from './course';
import { countDaysBetween } from './localDate';

/** Time zones span 26 hours, so travel can put `lastDoneDate` up to two dates ahead. */
const MAX_TRAVEL_DAY_COUNT = 2;

type Position = Omit<Progress, 'cycleNumber' | 'startedAt'>;

function createPosition(step: StepRef, wasContinuationUnlocked: boolean): Position {
  return {
    series: step.series,
    currentNumber: step.number,
    lastDoneSeries: null,
    lastDoneNumber: null,
    lastDoneDate: null,
    continuationUnlocked: wasContinuationUnlocked || step.series === 'continuation',
    isCourseComplete: false,
    previousState: null,
  };
}

export function createProgress(step: StepRef, nowMs: number): Progress {
  return { ...createPosition(step, false), cycleNumber: 1, startedAt: nowMs };
}

export function setPosition(progress: Progress, step: StepRef): Progress {
  return { ...progress, ...createPosition(step, progress.continuationUnlocked) };
}

export function startCycle(progress: Progress, series: Series, cycleNumber: number): Progress {
  return { ...setPosition(progress, { series, number: 1 }), cycleNumber };
}

export function getCurrentStep(progress: Progress): StepRef {
  return { series: progress.series, number: progress.currentNumber };
}

/** A `lastDoneDate` further ahead than travel explains came from a wrong clock, and is ignored. */
export function isDoneOn({ lastDoneDate }: Progress, date: LocalDate): boolean {
  if (lastDoneDate === null || lastDoneDate < date) return false;
  return countDaysBetween(date, lastDoneDate) <= MAX_TRAVEL_DAY_COUNT;
}

/** The step that the whole app shows on `date`, or `null` for "Course complete". */
export function getDisplayedStep(progress: Progress, date: LocalDate): StepRef | null {
  if (isDoneOn(progress, date)) {
    return getLinkedStep({ series: progress.lastDoneSeries, stepNumber: progress.lastDoneNumber });
  }
  return progress.isCourseComplete ? null : getCurrentStep(progress);
}

export function canAdvanceOn(progress: Progress, date: LocalDate): boolean {
  return !progress.isCourseComplete && !isDoneOn(progress, date);
}

/** Marks the current step done on `date`. Returns `progress` itself when it cannot advance. */
export function advanceProgress(progress: Progress, date: LocalDate): Progress {
  if (!canAdvanceOn(progress, date)) return progress;
  const doneStep = getCurrentStep(progress);
  const nextStep = getAdjacentStep(doneStep, 1);
  return {
    ...setPosition(progress, nextStep ?? doneStep),
    lastDoneSeries: doneStep.series,
    lastDoneNumber: doneStep.number,
    lastDoneDate: date,
    isCourseComplete: nextStep === null,
    previousState: { ...progress, previousState: null },
  };
}

/** The state that undoing "Mark done" restores, or `null` once the day of the mark has passed. */
export function getUndoState(progress: Progress, date: LocalDate): Progress | null {
  return isDoneOn(progress, date) ? progress.previousState : null;
}

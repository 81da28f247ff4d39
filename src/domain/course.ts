import courseJson from '../../content/course.json';
import type { Series, StepOutline, StepRef } from '../types/course';

/** Every step in trail order: the main series, then the continuation. */
export const COURSE_OUTLINE = courseJson as StepOutline[];

export const STEP_COUNTS: Record<Series, number> = { main: 365, continuation: 84 };

export function isValidStep({ series, number }: StepRef): boolean {
  return Number.isInteger(number) && number >= 1 && number <= STEP_COUNTS[series];
}

/** The zero-based index of `step` in `COURSE_OUTLINE`. */
export function getStepIndex({ series, number }: StepRef): number {
  return (series === 'main' ? 0 : STEP_COUNTS.main) + number - 1;
}

export function getStepOutline(step: StepRef): StepOutline {
  const outline = COURSE_OUTLINE[getStepIndex(step)];
  if (!outline || !isValidStep(step)) {
    throw new RangeError(`Series ${step.series} has no step number ${step.number}`);
  }
  return outline;
}

export function isReviewStep(step: StepRef): boolean {
  return getStepOutline(step).reviewFrom !== undefined;
}

/** The neighbour of `step` on the trail, across both series, or `null` at either end. */
export function getAdjacentStep(step: StepRef, offset: -1 | 1): StepRef | null {
  const outline = COURSE_OUTLINE[getStepIndex(step) + offset];
  return outline ? toStepRef(outline) : null;
}

export function isSameStep(first: StepRef | null, second: StepRef | null): boolean {
  return first?.series === second?.series && first?.number === second?.number;
}

/** Drops all other fields, so that step text stays out of navigation and store state. */
export function toStepRef({ series, number }: StepRef): StepRef {
  return { series, number };
}

/** The step that an entry, a practice session or a highlight is linked to. */
export function getLinkedStep(record: {
  series: Series | null;
  stepNumber: number | null;
}): StepRef | null {
  const { series, stepNumber } = record;
  return series !== null && stepNumber !== null ? { series, number: stepNumber } : null;
}

import type { StepOutline, StepRef } from '../types/course';
import type { LocalDate } from '../types/time';
import { splitIntoBatches } from '../utils/batches';

import { COURSE_OUTLINE } from './course';

const WEEK_STEP_COUNT = 7;

/** The days that the user spent on one step in this cycle. */
export interface StepActivity {
  stepNumber: number;
  practisedSec: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface ReviewEntry {
  id: string;
  localDate: LocalDate;
  stepNumber: number | null;
}

export interface ReviewedStep extends StepRef {
  stageNumber: number;
  practisedSec: number;
  entryIds: string[];
}

/** An unlinked entry counts for the latest step that had begun by its date. */
export function buildReview(
  { series, reviewFrom = 0, reviewTo = 0 }: StepOutline,
  activities: StepActivity[],
  entries: ReviewEntry[],
): ReviewedStep[] {
  const stepsByNumber = new Map<number | undefined, ReviewedStep>(
    COURSE_OUTLINE.filter(
      (step) => step.series === series && step.number >= reviewFrom && step.number <= reviewTo,
    ).map(({ number, stageNumber }) => [
      number,
      { series, number, stageNumber, practisedSec: 0, entryIds: [] },
    ]),
  );
  for (const { stepNumber, practisedSec } of activities) {
    const step = stepsByNumber.get(stepNumber);
    if (step) step.practisedSec = practisedSec;
  }
  for (const { id, localDate, stepNumber } of entries) {
    const number =
      stepNumber ?? activities.findLast(({ firstDate }) => firstDate <= localDate)?.stepNumber;
    stepsByNumber.get(number)?.entryIds.push(id);
  }
  return [...stepsByNumber.values()];
}

export function sumReviewedSteps(steps: ReviewedStep[]): {
  practisedSec: number;
  entryIds: string[];
} {
  return {
    practisedSec: steps.reduce((sum, step) => sum + step.practisedSec, 0),
    entryIds: steps.flatMap((step) => step.entryIds),
  };
}

/** Steps from several stages are grouped by stage, and steps from one stage by week. */
export function groupReviewedSteps(steps: ReviewedStep[]): {
  unit: 'week' | 'stage';
  groups: ReviewedStep[][];
} {
  const stageNumbers = [...new Set(steps.map((step) => step.stageNumber))];
  if (stageNumbers.length === 1) {
    return { unit: 'week', groups: splitIntoBatches(steps, WEEK_STEP_COUNT) };
  }
  const groups = stageNumbers.map((number) => steps.filter((step) => step.stageNumber === number));
  return { unit: 'stage', groups };
}

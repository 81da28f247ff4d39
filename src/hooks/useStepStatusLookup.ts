import { getStepStatus, type StepStatus } from '../domain/trail';
import { useListDoneStepIndexesQuery } from '../store/api/progress';
import type { StepRef } from '../types/course';

import { useProgress } from './useProgress';

/** Returns a function that gives a step's status in the current cycle. */
export function useStepStatusLookup(): (step: StepRef) => StepStatus {
  const { displayedStep } = useProgress();
  const { data: doneStepIndexes = [] } = useListDoneStepIndexesQuery();
  return (step) => getStepStatus(step, displayedStep, doneStepIndexes);
}

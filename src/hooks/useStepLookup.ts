import { useCallback } from 'react';

import { getStep } from '../i18n/steps';
import { useAppSelector } from '../store/hooks';
import { selectStepLanguage } from '../store/selectors';
import type { Step, StepRef } from '../types/course';

/** Returns a function that gives a step's text in the chosen step language. */
export function useStepLookup(): (stepRef: StepRef) => Step {
  const language = useAppSelector(selectStepLanguage);
  return useCallback((stepRef) => getStep(stepRef, language), [language]);
}

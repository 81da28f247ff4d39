import type { TFunction } from 'i18next';

import { STAGE_LOADERS, type StageLoaders } from '../../content';
import type { StepLanguage } from '../constants/languages';
import { getStepOutline, isReviewStep } from '../domain/course';
import type { Step, StepRef } from '../types/course';

/** Loads only the stage that holds `stepRef`. Falls back to English when the text is missing. */
export function getStep(
  stepRef: StepRef,
  language: StepLanguage,
  stageLoaders: StageLoaders = STAGE_LOADERS,
): Step {
  const outline = getStepOutline(stepRef);
  for (const candidateLanguage of [language, 'en'] as const) {
    const stage = stageLoaders[candidateLanguage][outline.stageNumber - 1]?.();
    const text = stage?.steps.find(({ number }) => number === stepRef.number);
    if (stage && text) {
      const isReview = isReviewStep(stepRef);
      return { ...outline, ...text, stageName: stage.name, isReview, language: candidateLanguage };
    }
  }
  throw new Error(`No English text for series ${stepRef.series}, number ${stepRef.number}`);
}

/** "Step 40" or "Continuation 12". */
export function formatStepLabel(t: TFunction, { series, number }: StepRef): string {
  return t(`step.label.${series}`, { number });
}

/** "Step 40 · " followed by the step's title. */
export function formatStepHeading(t: TFunction, step: Step): string {
  return `${formatStepLabel(t, step)} · ${step.title}`;
}

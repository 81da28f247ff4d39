import type { TFunction } from 'i18next';

import { isReviewStep } from '../../domain/course';
import type { StepStatus } from '../../domain/trail';
import type { StepRef } from '../../types/course';

export function describeStepStatus(t: TFunction, step: StepRef, status: StepStatus): string {
  const statusText = t(`trail.status.${status}`);
  return isReviewStep(step) ? `${statusText} · ${t('step.review')}` : statusText;
}

import { useState } from 'react';

import { isSameStep } from '../domain/course';
import { useAppSelector } from '../store/hooks';
import type { StepRef } from '../types/course';

import { useProgress } from './useProgress';

/** The displayed step, unchanged while a modal is open, so that a new day closes no margin note. */
export function useHeldStep(): StepRef | null {
  const { displayedStep } = useProgress();
  const isModalOpen = useAppSelector((state) => state.device.modalCount > 0);
  const [heldStep, setHeldStep] = useState(displayedStep);
  if (!isModalOpen && !isSameStep(heldStep, displayedStep)) setHeldStep(displayedStep);
  return heldStep;
}

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useMarkStepDoneMutation } from '../store/api/progress';
import type { StepRef } from '../types/course';

/** Returns a function that marks a step for today, with a haptic on success or a toast on failure. */
export function useMarkStepDone(): (step: StepRef) => void {
  const { haptics } = useServices();
  const { showError } = useToast();
  const [markStepDone] = useMarkStepDoneMutation();

  return (step) => {
    markStepDone(step)
      .unwrap()
      .then(() => haptics.play('success'), showError);
  };
}

import { getDisplayedStep, isDoneOn } from '../domain/progress';
import { useGetProgressQuery } from '../store/api/progress';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import type { StepRef } from '../types/course';
import type { Progress } from '../types/records';
import type { LocalDate } from '../types/time';

interface ProgressView {
  progress: Progress;
  today: LocalDate;
  /** `null` when the course is complete. */
  displayedStep: StepRef | null;
  isDoneToday: boolean;
}

/** For screens after onboarding, which the navigator mounts only once progress is loaded. */
export function useProgress(): ProgressView {
  const { data: progress } = useGetProgressQuery();
  const today = useAppSelector(selectToday);
  if (!progress) throw new Error('useProgress was called before onboarding was complete');
  return {
    progress,
    today,
    displayedStep: getDisplayedStep(progress, today),
    isDoneToday: isDoneOn(progress, today),
  };
}

import { SECONDS_PER_MINUTE } from '../constants/time';
import { useServices } from '../contexts/ServicesContext';
import { getStepOutline } from '../domain/course';
import { getTimeOnDate } from '../domain/manualSession';
import { getCurrentStep } from '../domain/progress';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import type { PracticeSession, StepDone } from '../types/records';
import type { LocalDate } from '../types/time';

import { useProgress } from './useProgress';

type ManualSessionFactory = (localDate: LocalDate, nextMark: StepDone | null) => PracticeSession;

/** A session added by hand is for the step of `nextMark`, or else for the displayed step. */
export function useManualSessionFactory(): ManualSessionFactory {
  const { clock, random } = useServices();
  const { progress, displayedStep } = useProgress();
  const { dayStartHour } = useAppSelector(selectSettings);

  return (localDate, nextMark) => {
    const step = getStepOutline(nextMark ?? displayedStep ?? getCurrentStep(progress));
    const durationSec = step.suggestedMinutes * SECONDS_PER_MINUTE;
    return {
      id: random.createUuid(),
      series: step.series,
      stepNumber: step.number,
      cycleNumber: (nextMark ?? progress).cycleNumber,
      startedAt: getTimeOnDate(localDate, new Date(clock.getNowMs()), dayStartHour),
      localDate,
      plannedSec: durationSec,
      actualSec: durationSec,
      bell: 'none',
      sound: 'none',
      completed: true,
    };
  };
}

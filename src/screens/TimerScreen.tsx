import { useEffect, useState, type ReactNode } from 'react';

import { PaintedScreen } from '../components/common/PaintedScreen';
import { RunningTimer } from '../components/timer/RunningTimer';
import { TimerSetup } from '../components/timer/TimerSetup';
import { TimerSummary } from '../components/timer/TimerSummary';
import { getStepOutline } from '../domain/course';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  finishedTimerDismissed,
  selectActivePlan,
  selectFinishedTimer,
} from '../store/slices/timer';
import type { RootScreenProps } from '../types/navigation';

/** Keeps the mountain above the setup panel. */
const SETUP_PAINTING_OFFSET_Y = -40;
/** Leaves open sky behind the countdown. */
const RUNNING_PAINTING_OFFSET_Y = 192;

export function TimerScreen({ route }: RootScreenProps<'Timer'>): ReactNode {
  const { step } = route.params;
  const dispatch = useAppDispatch();
  const activePlan = useAppSelector(selectActivePlan);
  const finishedTimer = useAppSelector(selectFinishedTimer);
  const [minutes, setMinutes] = useState(getStepOutline(step).suggestedMinutes);
  // A user who opens this screen after a practice has finished came to begin another.
  const [timerFinishedBeforeMount] = useState(finishedTimer);

  useEffect(() => () => void dispatch(finishedTimerDismissed()), [dispatch]);

  if (activePlan) {
    return (
      <PaintedScreen paintingOffsetY={RUNNING_PAINTING_OFFSET_Y}>
        <RunningTimer plan={activePlan} />
      </PaintedScreen>
    );
  }
  if (finishedTimer && finishedTimer !== timerFinishedBeforeMount) {
    return (
      <PaintedScreen>
        <TimerSummary timer={finishedTimer} />
      </PaintedScreen>
    );
  }
  return (
    <PaintedScreen paintingOffsetY={SETUP_PAINTING_OFFSET_Y}>
      <TimerSetup step={step} minutes={minutes} onMinutesChange={setMinutes} />
    </PaintedScreen>
  );
}

import type { ReactNode } from 'react';

import { PaintedScreen } from '../components/common/PaintedScreen';
import { CourseComplete } from '../components/today/CourseComplete';
import { TodayStep } from '../components/today/TodayStep';
import { getStepIndex } from '../domain/course';
import { useHeldStep } from '../hooks/useHeldStep';
import { useStepLookup } from '../hooks/useStepLookup';

export function TodayScreen(): ReactNode {
  const displayedStep = useHeldStep();
  const lookUpStep = useStepLookup();

  return (
    <PaintedScreen>
      {displayedStep ? (
        <TodayStep key={getStepIndex(displayedStep)} step={lookUpStep(displayedStep)} />
      ) : (
        <CourseComplete />
      )}
    </PaintedScreen>
  );
}

import type { ReactNode } from 'react';

import { PaintedScreen } from '../components/common/PaintedScreen';
import { CourseComplete } from '../components/today/CourseComplete';
import { TodayStep } from '../components/today/TodayStep';
import { getStepIndex } from '../domain/course';
import { useProgress } from '../hooks/useProgress';
import { useStepLookup } from '../hooks/useStepLookup';

export function TodayScreen(): ReactNode {
  const { displayedStep } = useProgress();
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

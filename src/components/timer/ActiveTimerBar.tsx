import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import {
  selectActivePlan,
  selectFinishedTimer,
  selectHasUnsavedSessions,
} from '../../store/slices/timer';
import { spacing } from '../../theme';

import { FinishedTimerBar } from './FinishedTimerBar';
import { RunningTimerBar } from './RunningTimerBar';
import { SaveErrorBanner } from './SaveErrorBanner';

/** Above the tabs: the practice that runs, or has finished, while the timer screen is closed. */
export function ActiveTimerBar(): ReactNode {
  const activePlan = useAppSelector(selectActivePlan);
  const finishedTimer = useAppSelector(selectFinishedTimer);
  const isUnsaved = useAppSelector(selectHasUnsavedSessions);
  const saveError = useAppSelector((state) => state.timer.saveError);

  if (activePlan) return <RunningTimerBar plan={activePlan} />;
  if (saveError) {
    return (
      <View style={styles.error}>
        <SaveErrorBanner />
      </View>
    );
  }
  return finishedTimer && !isUnsaved ? <FinishedTimerBar plan={finishedTimer.plan} /> : null;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

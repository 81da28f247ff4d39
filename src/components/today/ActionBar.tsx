import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { toStepRef } from '../../domain/course';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMarkStepDone } from '../../hooks/useMarkStepDone';
import { usePracticeToday } from '../../hooks/usePracticeToday';
import { useProgress } from '../../hooks/useProgress';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { Button } from '../common/Button';

import { SideAction } from './SideAction';

interface ActionBarProps {
  step: StepRef;
  onMarkedDone: () => void;
}

export function ActionBar({ step, onMarkedDone }: ActionBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { isDoneToday } = useProgress();
  const { sessionCount } = usePracticeToday();
  const markStepDone = useMarkStepDone();
  const stepRef = toStepRef(step);

  function handleMarkDone(): void {
    if (!isDoneToday) markStepDone(stepRef);
    onMarkedDone();
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Button
        label={sessionCount > 0 ? t('today.practiseAgain') : t('today.startPractice')}
        icon="play"
        onPress={() => navigation.navigate('Timer', { step: stepRef })}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.mainAction}
      />
      <View style={styles.sideActions}>
        <SideAction
          icon="create-outline"
          label={t('common.write')}
          onPress={() => navigation.navigate('Editor', { step: stepRef })}
        />
        <SideAction
          icon={isDoneToday ? 'checkmark-circle' : 'checkmark-circle-outline'}
          label={isDoneToday ? t('today.done') : t('today.markDone')}
          onPress={handleMarkDone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: -1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  // On one row the main action takes the spare width; wrapped, each fills its own row.
  mainAction: { flexGrow: 100, flexShrink: 1, minHeight: 56 },
  sideActions: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
});

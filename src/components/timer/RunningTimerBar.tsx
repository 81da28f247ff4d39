import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTimerDisplay } from '../../hooks/useTimerDisplay';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import type { TimerPlan } from '../../types/timer';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface RunningTimerBarProps {
  plan: TimerPlan;
}

export function RunningTimerBar({ plan }: RunningTimerBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { timeText, caption, isPaused } = useTimerDisplay(plan.plannedSec);

  return (
    <Touchable
      label={t('timer.show')}
      accessibilityHint={`${timeText}, ${caption}`}
      onPress={() => navigation.navigate('Timer', { step: plan.step })}
      style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={isPaused ? 'pause-circle-outline' : 'timer-outline'} size={22} color="primary" />
      <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.time}>
        {timeText}
      </Text>
      <Text
        variant="bodySmall"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
      <Icon name="chevron-up" color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  time: { fontVariant: ['tabular-nums'] },
  caption: { flex: 1 },
});

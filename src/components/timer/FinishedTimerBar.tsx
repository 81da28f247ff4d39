import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { finishedTimerDismissed } from '../../store/slices/timer';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import type { TimerPlan } from '../../types/timer';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface FinishedTimerBarProps {
  plan: TimerPlan;
}

export function FinishedTimerBar({ plan }: FinishedTimerBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function openEditor(): void {
    navigation.navigate('Editor', { step: plan.step, sessionId: plan.sessionId });
    dispatch(finishedTimerDismissed());
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <Icon name="checkmark-circle-outline" size={22} color="primary" />
      <Text
        variant="labelSmall"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {t('timer.saved')}
      </Text>
      <Button
        label={t('timer.writeNow')}
        variant="text"
        onPress={openEditor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.action}
      />
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => dispatch(finishedTimerDismissed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  message: { flex: 1, marginStart: spacing.sm },
  action: { maxWidth: '45%' },
});

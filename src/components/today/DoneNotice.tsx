import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { useProgress } from '../../hooks/useProgress';
import { useUndoMarkDoneMutation } from '../../store/api/progress';
import { radii, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function DoneNotice(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showError } = useToast();
  const { progress } = useProgress();
  const [undoMarkDone] = useUndoMarkDoneMutation();

  function describeTomorrow(): string {
    if (progress.isCourseComplete) return t('today.lastStepDone');
    if (progress.series !== progress.lastDoneSeries) return t('today.continuationTomorrow');
    return t('today.nextStepTomorrow', { number: progress.currentNumber });
  }

  return (
    <View style={[styles.notice, { backgroundColor: colors.primaryContainer }]}>
      <Icon name="checkmark-circle" size={28} color="primary" />
      <View aria-live="polite" style={styles.texts}>
        <Text variant="label">{t('today.doneTitle')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {describeTomorrow()}
        </Text>
      </View>
      {progress.previousState && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('today.undo')}
          variant="tonal"
          onPress={() => undoMarkDone().unwrap().catch(showError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});

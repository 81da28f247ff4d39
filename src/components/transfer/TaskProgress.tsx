import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. At 1 the task can no longer be cancelled. */
  ratio: number;
  onCancel: () => void;
}

/** Replaces a screen's footer while a long task runs. */
export function TaskProgress({ label, ratio, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Footer isBar>
      <View aria-live="polite" style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="bodySmall" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <ProgressBar ratio={ratio} label={label} />
      <Button
        label={t('common.cancel')}
        variant="text"
        isDisabled={ratio === 1}
        onPress={onCancel}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});

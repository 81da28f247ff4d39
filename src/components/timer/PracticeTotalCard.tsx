import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { usePracticeToday } from '../../hooks/usePracticeToday';
import { radii, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';

export function PracticeTotalCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { minutes, targetMinutes, ratio, sessionCount } = usePracticeToday();
  const totalText = t('today.practiceTotal', { minutes, count: targetMinutes });

  return (
    <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <ProgressRing
        ratio={ratio}
        label={totalText}
        diameter={52}
        strokeWidth={5}
        trackColor="surface"
      >
        {ratio === 1 && <Icon name="checkmark" size={24} color="primary" />}
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="label">{totalText}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('timer.practices', { count: sessionCount })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});

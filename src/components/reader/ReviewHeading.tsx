import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import type { StepOutline } from '../../types/course';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface ReviewHeadingProps {
  step: StepOutline;
}

export function ReviewHeading({ step }: ReviewHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.heading}>
      <View style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}>
        <Icon name="flag" size={13} color="secondary" />
        <Text variant="captionStrong" color="secondary">
          {t('step.review')}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('step.range', { firstNumber: step.reviewFrom, lastNumber: step.reviewTo })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginHorizontal: spacing.sm,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STEP_COUNTS } from '../../domain/course';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStepLookup } from '../../hooks/useStepLookup';
import { MAX_DENSE_FONT_SCALE, shadows, spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PositionCardProps {
  stepRef: StepRef;
  positionText: string;
}

export function PositionCard({ stepRef, positionText }: PositionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const step = useStepLookup()(stepRef);

  return (
    <Touchable
      label={`${t('trail.status.current')}, ${step.title}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      style={styles.target}
    >
      <Card style={styles.card}>
        <ProgressRing
          ratio={step.number / STEP_COUNTS[step.series]}
          label={positionText}
          diameter={52}
          strokeWidth={5}
        >
          <Text variant="label" allowFontScaling={false}>
            {formatNumber(step.number)}
          </Text>
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="overline" color="primary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {t('trail.status.current')}
          </Text>
          <Text
            variant="stepTitle"
            language={step.language}
            numberOfLines={hasLargeText ? 1 : 2}
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          >
            {step.title}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', start: spacing.lg, end: spacing.lg, bottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    boxShadow: shadows.elevated,
  },
  texts: { flex: 1, gap: 2 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toStepRef } from '../../domain/course';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStepLookup } from '../../hooks/useStepLookup';
import { formatStepLabel } from '../../i18n/steps';
import { sizes, spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface StepRowProps {
  stepRef: StepRef;
  detail: string;
  /** Drawn under the detail. */
  children?: ReactNode;
}

/** A step's number and title, which open the reader. */
export function StepRow({ stepRef, detail, children }: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const step = useStepLookup()(stepRef);

  return (
    <Touchable
      label={[formatStepLabel(t, step), step.title, detail].filter(Boolean).join(', ')}
      onPress={() => navigation.push('Reader', { step: toStepRef(step) })}
      style={[styles.row, hasLargeText && styles.wrapped]}
    >
      <Text
        variant="labelSmall"
        color="primary"
        style={hasLargeText ? styles.numberLine : styles.number}
      >
        {formatNumber(step.number)}
      </Text>
      <View style={styles.texts}>
        <Text variant="stepTitle" language={step.language}>
          {step.title}
        </Text>
        {detail !== '' && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  number: { minWidth: 28 },
  numberLine: { width: '100%' },
  texts: { flex: 1, gap: 2 },
});

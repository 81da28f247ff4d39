import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme';
import { clamp } from '../../utils/numbers';

import { IconButton, type IconButtonVariant } from './IconButton';

interface StepperProps {
  value: number;
  minimum: number;
  maximum: number;
  increment?: number;
  onChange: (value: number) => void;
  variant?: IconButtonVariant;
  /** Shows the value, between the buttons. */
  children: ReactNode;
}

export function Stepper({
  value,
  minimum,
  maximum,
  increment = 1,
  onChange,
  variant = 'tonal',
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatNumber } = useFormatters();

  function changeValue(difference: number): void {
    const nextValue = clamp(value + difference, minimum, maximum);
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(formatNumber(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease')}
        variant={variant}
        size={sizes.input}
        isDisabled={value <= minimum}
        onPress={() => changeValue(-increment)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        icon="add"
        label={t('common.increase')}
        variant={variant}
        size={sizes.input}
        isDisabled={value >= maximum}
        onPress={() => changeValue(increment)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  value: { flexShrink: 1, minWidth: 116 },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing, type ColorName } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  text: { content: 'primary' },
  destructive: { content: 'onPrimary', fill: 'error' },
  destructiveText: { content: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'textSecondary' : content;
  const disabledStyle = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderWidth: 1,
  };

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && [styles.filled, isDisabled ? disabledStyle : { backgroundColor: colors[fill] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} color={contentColor} />}
      <Text
        variant="label"
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  filled: { minHeight: sizes.button, borderRadius: radii.control },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, type ColorName } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipVariant = 'outlined' | 'tonal' | 'filled';

const VARIANT_COLORS: Record<ChipVariant, Record<'content' | 'fill' | 'border', ColorName>> = {
  outlined: { content: 'textPrimary', fill: 'surface', border: 'border' },
  tonal: { content: 'primary', fill: 'primaryContainer', border: 'primaryContainer' },
  filled: { content: 'onPrimary', fill: 'primary', border: 'primary' },
};

interface ChipProps {
  text: string;
  /** What a screen reader announces, when `text` is not enough. */
  label?: string;
  onPress: () => void;
  /** When set, the chip is one option of a single choice. */
  isSelected?: boolean;
  variant?: ChipVariant;
  startIcon?: IconName;
  endIcon?: IconName;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  text,
  label = text,
  onPress,
  isSelected,
  variant = isSelected ? 'filled' : 'outlined',
  startIcon,
  endIcon,
  maxFontSizeMultiplier,
  style,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { content, fill, border } = VARIANT_COLORS[variant];

  function handlePress(): void {
    haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        {startIcon && <Icon name={startIcon} size={15} color={content} />}
        <Text
          variant="labelSmall"
          color={content}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.text}
        >
          {text}
        </Text>
        {endIcon && <Icon name={endIcon} size={15} color={content} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  text: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { opacities, radii, sizes, type ColorName } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonVariant = 'plain' | 'tonal' | 'overPainting';

const VARIANT_COLORS: Record<IconButtonVariant, { content: ColorName; fill?: ColorName }> = {
  plain: { content: 'textPrimary' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  overPainting: { content: 'onPainting', fill: 'paintingControl' },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: opacities.disabled },
});

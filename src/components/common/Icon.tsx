import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../theme';

const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow)-(back|forward|undo|redo)|^(list|volume)/;

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const { direction } = useTextLanguage();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_NAME_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

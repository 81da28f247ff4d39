import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows } from '../../theme';

export interface CardProps extends ViewProps {
  /** A card on another surface has a border in place of its shadow. */
  isNested?: boolean;
}

export function Card({ isNested = false, style, ...props }: CardProps): ReactNode {
  const { colors, isDark } = useTheme();

  return (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isDark || isNested ? styles.outlined : styles.raised,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  outlined: { borderWidth: 1 },
  raised: { boxShadow: shadows.card },
});

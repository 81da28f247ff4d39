import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';

interface FooterProps {
  /** Draws the footer as a bar: on the surface colour, under a border. */
  isBar?: boolean;
  children: ReactNode;
}

/** The fixed actions at the bottom of a screen, clear of the home indicator. */
export function Footer({ isBar, children }: FooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg) },
        isBar && { backgroundColor: colors.surface, borderColor: colors.border, borderTopWidth: 1 },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

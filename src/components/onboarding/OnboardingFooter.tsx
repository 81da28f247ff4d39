import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { Footer } from '../common/Footer';

const PAGE_INDEXES = [0, 1, 2];

interface OnboardingFooterProps {
  pageIndex: number;
  children: ReactNode;
}

/** The page indicator above a page's buttons. */
export function OnboardingFooter({ pageIndex, children }: OnboardingFooterProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Footer>
      <View style={styles.indicator}>
        {PAGE_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === pageIndex && styles.currentDot,
              { backgroundColor: index === pageIndex ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
      {children}
    </Footer>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  currentDot: { width: spacing.xl },
});

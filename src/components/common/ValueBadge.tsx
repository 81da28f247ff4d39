import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';

import { Text } from './Text';

interface ValueBadgeProps {
  text: string;
}

/** The date or time at the end of a row that opens a picker. */
export function ValueBadge({ text }: ValueBadgeProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="label" color="primary" isCentered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '60%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
});

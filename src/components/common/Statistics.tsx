import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { radii, spacing, type ColorName } from '../../theme';

import { Card } from './Card';
import { Text } from './Text';

const NO_BREAK_SPACE = '\u00A0';

interface Statistic {
  value: number;
  label: string;
  /** A legend dot before the label. */
  dot?: { color: ColorName; size: number };
}

interface StatisticsProps {
  statistics: Statistic[];
  isNested?: boolean;
}

export function Statistics({ statistics, isNested }: StatisticsProps): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const isRow = !useHasLargeText();

  return (
    <Card isNested={isNested} style={[styles.card, isRow ? styles.row : styles.stack]}>
      {statistics.map(({ value, label, dot }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.statistic,
            isRow && styles.column,
            isRow && index > 0 && { borderStartWidth: 1, borderColor: colors.border },
          ]}
        >
          <Text variant="statistic" isCentered>
            {formatNumber(value)}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {dot && (
              <View
                style={[
                  styles.dot,
                  { width: dot.size, height: dot.size, backgroundColor: colors[dot.color] },
                ]}
              />
            )}
            {dot && NO_BREAK_SPACE}
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row' },
  stack: { gap: spacing.md },
  statistic: { paddingHorizontal: spacing.xs },
  column: { flex: 1 },
  dot: { borderRadius: radii.full },
});

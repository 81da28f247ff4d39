import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, type ColorName } from '../../theme';

/** Above this system font scale, three columns would break words, so they are stacked. */
const MAX_COLUMN_FONT_SCALE = 1.4;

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
  const isRow = useWindowDimensions().fontScale <= MAX_COLUMN_FONT_SCALE;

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
          <View style={styles.legend}>
            {dot && (
              <View
                style={[
                  styles.dot,
                  { width: dot.size, height: dot.size, backgroundColor: colors[dot.color] },
                ]}
              />
            )}
            <Text variant="caption" color="textSecondary" isCentered style={styles.label}>
              {label}
            </Text>
          </View>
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
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  dot: { borderRadius: radii.full },
  label: { flexShrink: 1 },
});

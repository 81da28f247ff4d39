import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import {
  DAYS_PER_WEEK,
  getFirstDateOf,
  getMonthOf,
  listWeeks,
  type DayActivity,
  type Month,
} from '../../domain/calendar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppSelector } from '../../store/hooks';
import { selectDeviceLocale, selectToday } from '../../store/selectors';
import { radii, spacing } from '../../theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CELL = { width: 13, height: 16 };
const GRID = { width: CELL.width * DAYS_PER_WEEK, height: CELL.height * 6 };
const DAY_DOT = { radius: 3.5, offsetY: 4 };
const WRITTEN_DOT = { radius: 2, offsetY: 10.5 };

interface DayCell {
  x: number;
  y: number;
  activity?: DayActivity;
}

/** One path for all dots of a colour keeps a year to 36 native nodes. */
function buildDotPath(cells: DayCell[], { radius, offsetY }: typeof DAY_DOT): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return cells
    .map(({ x, y }) => `M${x - radius} ${y + offsetY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`)
    .join('');
}

interface MonthTileProps {
  month: Month;
  days: DayActivity[];
}

export function MonthTile({ month, days }: MonthTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { direction } = useTextLanguage();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useAppSelector(selectDeviceLocale);
  const currentMonth = getMonthOf(useAppSelector(selectToday));
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const name = formatDate(getFirstDateOf(month), 'month');
  const cells = listWeeks(month, firstWeekday).flatMap((week, rowIndex) =>
    week.flatMap((date, columnIndex): DayCell[] => {
      const activity = days.find((day) => day.date === date);
      const position = { x: (columnIndex + 0.5) * CELL.width, y: rowIndex * CELL.height };
      return date ? [{ ...position, activity }] : [];
    }),
  );
  const practisedCells = cells.filter(({ activity }) => activity?.isPractised);
  const writtenCells = cells.filter(({ activity }) => activity?.isWritten);
  const summary = t('year.monthSummary', {
    practisedCount: practisedCells.length,
    writtenCount: writtenCells.length,
  });

  return (
    <Touchable
      testID={`month-${month}`}
      label={`${name}, ${summary}`}
      onPress={() => navigation.navigate('Month', { month })}
      style={[
        styles.tile,
        hasLargeText && styles.wide,
        month === currentMonth && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text
        variant="captionStrong"
        color={month > currentMonth ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={hasLargeText ? 1.6 : 1.1}
        style={styles.name}
      >
        {name}
      </Text>
      <View style={[styles.grid, direction === 'rtl' && styles.mirrored]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID.width} ${GRID.height}`}>
          <Path d={buildDotPath(cells, DAY_DOT)} fill={colors.border} />
          <Path d={buildDotPath(practisedCells, DAY_DOT)} fill={colors.primary} />
          <Path d={buildDotPath(writtenCells, WRITTEN_DOT)} fill={colors.entryIndicator} />
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.3%',
    gap: spacing.xs,
    paddingHorizontal: '3.2%',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.tile,
  },
  wide: { width: '50%' },
  // On a 320 pt screen, the longest Greek month names need the tile's end padding.
  name: { marginEnd: -spacing.md },
  grid: { aspectRatio: GRID.width / GRID.height },
  mirrored: { transform: [{ scaleX: -1 }] },
});

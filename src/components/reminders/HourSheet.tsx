import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../store/hooks';
import { selectDeviceLocale } from '../../store/selectors';
import { spacing } from '../../theme';
import { clamp } from '../../utils/numbers';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_WIDTHS = { clock24Hour: 80, clock12Hour: 112 };

export interface HourSheetProps {
  title: string;
  /** From 0 to 23. */
  value: number;
  onChange: (hour: number) => void;
  onClose: () => void;
}

/** Asks for a whole hour, which neither platform's time picker can do. */
export function HourSheet({ title, value, onChange, onClose }: HourSheetProps): ReactNode {
  const { formatTimeOfDay } = useFormatters();
  const { uses24HourClock } = useAppSelector(selectDeviceLocale);
  const { width, fontScale } = useWindowDimensions();
  const sheet = useSheet(onClose);
  const gridWidth = width - spacing.lg * 2;
  const minColumnWidth = MIN_COLUMN_WIDTHS[uses24HourClock ? 'clock24Hour' : 'clock12Hour'];
  const columnCount = clamp(
    Math.floor(gridWidth / (minColumnWidth * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );

  function selectHour(hour: number): void {
    onChange(hour);
    sheet.dismiss();
  }

  return (
    <Sheet controller={sheet} title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            text={formatTimeOfDay(hour, 0)}
            isSelected={hour === value}
            onPress={() => selectHour(hour)}
            style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { paddingHorizontal: spacing.xs },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getAdjacentMonth,
  getFirstDateOf,
  getMonthOf,
  listWeekdayDates,
  listWeeks,
  type DayActivity,
  type Month,
} from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAppSelector } from '../../store/hooks';
import { selectDeviceLocale, selectToday } from '../../store/selectors';
import { MAX_COMPACT_FONT_SCALE, MAX_DENSE_FONT_SCALE, spacing } from '../../theme';
import type { LocalDate } from '../../types/time';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

import { CalendarDay } from './CalendarDay';

/** A language with longer weekday abbreviations gets their one-letter forms. */
const MAX_WEEKDAY_LENGTH = 4;

interface MonthCalendarProps {
  month: Month;
  days: DayActivity[];
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate) => void;
  onChangeMonth: (month: Month) => void;
}

export function MonthCalendar({
  month,
  days,
  selectedDate,
  onSelectDate,
  onChangeMonth,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useAppSelector(selectDeviceLocale);
  const today = useAppSelector(selectToday);
  const isNarrow = useIsNarrowScreen();
  const weekdayDates = listWeekdayDates(firstWeekday);
  const hasLongWeekdays = weekdayDates.some(
    (date) => formatDate(date, 'weekday').length > MAX_WEEKDAY_LENGTH,
  );

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('year.previousMonth')}
          onPress={() => onChangeMonth(getAdjacentMonth(month, -1))}
        />
        <Text
          role="heading"
          variant="subtitle"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.cell}
        >
          {formatDate(getFirstDateOf(month), 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('year.nextMonth')}
          isDisabled={month >= getMonthOf(today)}
          onPress={() => onChangeMonth(getAdjacentMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.header}>
        {weekdayDates.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            style={styles.cell}
          >
            {formatDate(date, hasLongWeekdays ? 'weekdayInitial' : 'weekday')}
          </Text>
        ))}
      </View>
      {listWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date !== null && (
                <CalendarDay
                  date={date}
                  today={today}
                  activity={days.find((day) => day.date === date)}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  // Seven 44 pt days need nearly the whole width of a 320 pt screen.
  narrowCard: { marginHorizontal: -spacing.md, paddingHorizontal: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 6 },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});

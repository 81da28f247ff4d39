import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { DayActivity } from '../../domain/calendar';
import { parseLocalDate } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import type { LocalDate } from '../../types/time';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  activity?: DayActivity;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  today,
  activity,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const isDisabled = date > today && !activity;
  const numberColor = isDisabled ? 'textSecondary' : 'textPrimary';
  const label = [
    formatDate(date, 'weekdayDate'),
    activity?.isPractised && t('year.practised'),
    activity?.isWritten && t('year.written'),
  ];

  return (
    <Touchable
      testID={`day-${date}`}
      label={label.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          activity && { backgroundColor: colors.primaryContainer },
          isSelected && { backgroundColor: colors.primary },
          date === today && { borderWidth: 2, borderColor: colors.primary },
        ]}
      >
        <Text
          variant={date === today ? 'label' : 'body'}
          color={isSelected ? 'onPrimary' : numberColor}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatNumber(parseLocalDate(date).getDate())}
        </Text>
        <View style={styles.dots}>
          {activity?.isPractised && (
            <View
              style={[
                styles.practisedDot,
                { backgroundColor: isSelected ? colors.onPrimary : colors.primary },
              ]}
            />
          )}
          {activity?.isWritten && (
            <View style={[styles.writtenDot, { backgroundColor: colors.entryIndicator }]} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  day: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.tile,
  },
  dots: { height: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  practisedDot: { width: 8, height: 8, borderRadius: radii.full },
  writtenDot: { width: 5, height: 5, borderRadius: radii.full },
});

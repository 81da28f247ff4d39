import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMonthOf, listMonths } from '../../domain/calendar';
import { useListYearActivityQuery } from '../../store/api/year';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';

import { ActivityStatistics } from './ActivityStatistics';
import { MonthTile } from './MonthTile';

interface YearCalendarProps {
  year: number;
}

export function YearCalendar({ year }: YearCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: days, error, refetch } = useListYearActivityQuery(year);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!days) return <LoadingPlaceholder />;

  return (
    <ScrollContent hasFooter style={styles.content}>
      <ActivityStatistics days={days} durationUnit="hours" />
      <Card style={styles.months}>
        {listMonths(year).map((month) => (
          <MonthTile
            key={month}
            month={month}
            days={days.filter(({ date }) => getMonthOf(date) === month)}
          />
        ))}
      </Card>
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {days.length > 0 ? t('year.monthHint') : t('year.emptyHint')}
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: spacing.sm },
  months: { flexDirection: 'row', flexWrap: 'wrap', padding: 6, paddingHorizontal: 10 },
});

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthOf, getYearOf, type Month } from '../../domain/calendar';
import { useListMonthEntryIdsQuery, useListYearActivityQuery } from '../../store/api/year';
import type { LocalDate } from '../../types/time';
import { ErrorState } from '../common/ErrorState';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { EntryCards } from '../journal/EntryCards';

import { ActivityStatistics } from './ActivityStatistics';
import { DaySheet } from './DaySheet';
import { MonthCalendar } from './MonthCalendar';

interface MonthDetailsProps {
  month: Month;
  onChangeMonth: (month: Month) => void;
}

export function MonthDetails({ month, onChangeMonth }: MonthDetailsProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data: yearDays = [], error, refetch } = useListYearActivityQuery(getYearOf(month));
  const { currentData: entryIds = [] } = useListMonthEntryIdsQuery(month);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  const days = yearDays.filter(({ date }) => getMonthOf(date) === month);

  return (
    <ScrollContent>
      <MonthCalendar
        month={month}
        days={days}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        onChangeMonth={onChangeMonth}
      />
      <ActivityStatistics days={days} durationUnit="minutes" />
      {entryIds.length > 0 && (
        <Section title={t('year.writtenThisMonth')}>
          <EntryCards key={month} entryIds={entryIds} />
        </Section>
      )}
      {/* A sheet is a native modal, which would cover a screen opened from it. */}
      {selectedDate !== null && isFocused && (
        <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />
      )}
    </ScrollContent>
  );
}

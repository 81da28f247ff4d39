import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useManualSessionFactory } from '../../hooks/useManualSessionFactory';
import { useSheet } from '../../hooks/useSheet';
import { useGetDayRecordsQuery } from '../../store/api/year';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { spacing } from '../../theme';
import type { PracticeSession } from '../../types/records';
import type { LocalDate } from '../../types/time';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { HighlightCard } from '../highlights/HighlightCard';
import { EntryCards } from '../journal/EntryCards';

import { DayPractice } from './DayPractice';
import { SessionSheet } from './SessionSheet';

interface DaySheetProps {
  date: LocalDate;
  onClose: () => void;
}

export function DaySheet({ date, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const sheet = useSheet(onClose);
  const createSession = useManualSessionFactory();
  const { data: records, error, refetch } = useGetDayRecordsQuery(date);
  const [editedSession, setEditedSession] = useState<PracticeSession | null>(null);
  const { marks = [], sessions = [], entryIds = [], notes = [] } = records ?? {};
  const isPractised = marks.length + sessions.length > 0;
  const isWritten = entryIds.length + notes.length > 0;

  return (
    <Sheet
      controller={sheet}
      title={formatDate(date, 'weekdayDate')}
      footer={
        date <= today && (
          <Button
            label={t('year.addSession')}
            icon="add"
            variant="tonal"
            onPress={() => setEditedSession(createSession(date, records?.nextMark ?? null))}
          />
        )
      }
    >
      {error && <ErrorBanner onRetry={refetch} />}
      {isPractised && (
        <DayPractice marks={marks} sessions={sessions} onOpenSession={setEditedSession} />
      )}
      {isWritten && (
        <Section title={t('year.written')}>
          {entryIds.length > 0 && <EntryCards entryIds={entryIds} isNested />}
          {notes.map((note) => (
            <HighlightCard key={note.id} highlight={note} isNested />
          ))}
        </Section>
      )}
      {records && !isPractised && !isWritten && (
        <Text color="textSecondary" isCentered style={styles.emptyMessage}>
          {t('year.emptyDay')}
        </Text>
      )}
      {editedSession && (
        <SessionSheet
          session={editedSession}
          isNew={!sessions.some(({ id }) => id === editedSession.id)}
          onClose={() => setEditedSession(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { marginVertical: spacing.xl },
});

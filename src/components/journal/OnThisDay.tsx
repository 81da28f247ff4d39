import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useListEntriesOnThisDayQuery } from '../../store/api/entries';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { radii, spacing } from '../../theme';
import type { EntrySummary } from '../../types/records';
import { ErrorBanner } from '../common/ErrorBanner';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { Text } from '../common/Text';

import { EntryCard } from './EntryCard';

const REVEALED_ENTRY_COUNT = 5;

interface OnThisDayProps {
  onOpenEntry: (entry: EntrySummary) => void;
}

/** The entries of today's date in earlier years: the latest one, and more on request. */
export function OnThisDay({ onOpenEntry }: OnThisDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const { data: entries = [], isError, refetch } = useListEntriesOnThisDayQuery(today);
  const [visibleCount, setVisibleCount] = useState(1);

  if (isError) return <ErrorBanner onRetry={refetch} />;
  if (entries.length === 0) return null;

  return (
    <View
      testID="on-this-day"
      style={[styles.panel, { backgroundColor: colors.secondaryContainer }]}
    >
      {entries.slice(0, visibleCount).map((entry) => (
        <View key={entry.id}>
          <Text role="heading" variant="overline" color="secondary" style={styles.heading}>
            {t('journal.onThisDay', { year: formatDate(entry.localDate, 'year') })}
          </Text>
          <EntryCard entry={entry} isNested onPress={onOpenEntry} />
        </View>
      ))}
      {visibleCount < entries.length && (
        <ShowMoreButton
          onPress={() => setVisibleCount(visibleCount + REVEALED_ENTRY_COUNT)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingTop: 0,
    borderRadius: radii.card + spacing.sm,
  },
  heading: { margin: spacing.sm, marginTop: spacing.md },
  button: { marginBottom: -spacing.sm },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useListEntriesByIdQuery } from '../../store/api/reviews';
import { ErrorBanner } from '../common/ErrorBanner';
import { ShowMoreButton } from '../common/ShowMoreButton';

import { EntryCard } from './EntryCard';

const PAGE_SIZE = 15;

interface EntryCardsProps {
  entryIds: string[];
  isNested?: boolean;
}

/** Entries inside another scrolling view, a page at a time. */
export function EntryCards({ entryIds, isNested }: EntryCardsProps): ReactNode {
  const navigation = useAppNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const {
    data: entries,
    error,
    refetch,
  } = useListEntriesByIdQuery(entryIds.slice(0, visibleCount));
  if (error) return <ErrorBanner onRetry={refetch} />;

  return (
    <View style={styles.cards}>
      {entries?.map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          isNested={isNested}
          onPress={() => navigation.navigate('Editor', { entryId: entry.id })}
        />
      ))}
      {entries && entryIds.length > visibleCount && (
        <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
});

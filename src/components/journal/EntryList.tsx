import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildEntryListItems, type EntryListItem } from '../../domain/entryListItems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useListEntriesInfiniteQuery } from '../../store/api/entries';
import { radii, shadows, sizes, spacing } from '../../theme';
import type { EntrySummary } from '../../types/records';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { ErrorState } from '../common/ErrorState';
import { IconDisc } from '../common/IconDisc';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { Section } from '../common/Section';
import { RecoveryCodeOffer } from '../privacy/RecoveryCodeOffer';

import { EmptyJournal } from './EmptyJournal';
import { EntryCard } from './EntryCard';
import { OnThisDay } from './OnThisDay';

interface EntryListProps {
  tagId?: string;
  onWrite: () => void;
}

export function EntryList({ tagId, onWrite }: EntryListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<EntryListItem>>(null);
  const { data, error, hasNextPage, fetchNextPage, refetch } = useListEntriesInfiniteQuery({
    tagId,
  });
  const items = useMemo(
    () => buildEntryListItems(data?.pages.flatMap((page) => page.entries) ?? []),
    [data],
  );
  const openEntry = useCallback(
    (entry: EntrySummary) => navigation.navigate('Editor', { entryId: entry.id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: EntryListItem }) =>
      item.type === 'month' ? (
        <View style={styles.month}>
          <Section title={formatDate(item.firstDate, 'monthYear')} />
        </View>
      ) : (
        <View style={styles.entry}>
          <EntryCard entry={item.entry} onPress={openEntry} />
        </View>
      ),
    [formatDate, openEntry],
  );

  useScrollToTop(listRef);

  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingPlaceholder />;
  if (items.length === 0 && !tagId) return <EmptyJournal onWrite={onWrite} />;
  if (items.length === 0) {
    return (
      <EmptyState
        illustration={<IconDisc icon="pricetag-outline" />}
        title={t('journal.emptyTagTitle')}
        message={t('tags.emptyMessage')}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="entry-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // The default would keep a new entry out of sight, above the first visible row.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={hasNextPage ? fetchNextPage : undefined}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={
          <>
            <RecoveryCodeOffer />
            {!tagId && <OnThisDay onOpenEntry={openEntry} />}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={error ? <ErrorBanner onRetry={refetch} /> : null}
        contentContainerStyle={styles.content}
      />
      <Button
        label={t('common.write')}
        icon="create-outline"
        onPress={onWrite}
        style={styles.write}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.button + spacing.xxl },
  header: { gap: spacing.sm, paddingVertical: spacing.xs },
  month: { paddingBottom: spacing.sm },
  entry: { paddingBottom: 10 },
  write: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radii.full,
    boxShadow: shadows.elevated,
  },
});

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { countRetentionDaysLeft } from '../../domain/entryRetention';
import { useFormatters } from '../../hooks/useFormatters';
import {
  useEraseDeletedEntriesMutation,
  useListDeletedEntriesInfiniteQuery,
} from '../../store/api/entries';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import type { EntrySummary } from '../../types/records';
import { EmptyState } from '../common/EmptyState';
import { ErrorBanner } from '../common/ErrorBanner';
import { ErrorState } from '../common/ErrorState';
import { Footer } from '../common/Footer';
import { IconDisc } from '../common/IconDisc';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { Text } from '../common/Text';

import { DeletedEntrySheet } from './DeletedEntrySheet';
import { EntryCard } from './EntryCard';
import { EraseButton } from './EraseButton';

interface DeletedEntryRowProps {
  entry: EntrySummary;
  onPress: (entry: EntrySummary) => void;
}

function DeletedEntryRow({ entry, onPress }: DeletedEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nowMs = useAppSelector((state) => state.device.clockMs);
  const dayCount = countRetentionDaysLeft(entry.deletedAt ?? nowMs, nowMs);

  return (
    <View style={styles.row}>
      <View style={styles.caption}>
        <Text variant="caption" color="textSecondary">
          {formatDate(entry.localDate, 'medium')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('recentlyDeleted.daysLeft', { count: dayCount })}
        </Text>
      </View>
      <EntryCard entry={entry} onPress={onPress} />
    </View>
  );
}

export function DeletedEntryList(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useListDeletedEntriesInfiniteQuery();
  const [eraseDeletedEntries] = useEraseDeletedEntriesMutation();
  const [openedEntry, setOpenedEntry] = useState<EntrySummary | null>(null);

  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingPlaceholder />;
  const entries = data.pages.flatMap((page) => page.entries);

  return (
    <>
      {entries.length === 0 ? (
        <EmptyState
          illustration={<IconDisc icon="trash-outline" />}
          title={t('recentlyDeleted.emptyTitle')}
          message={t('recentlyDeleted.description')}
        />
      ) : (
        <>
          <FlashList
            data={entries}
            renderItem={({ item }) => <DeletedEntryRow entry={item} onPress={setOpenedEntry} />}
            keyExtractor={(entry) => entry.id}
            onEndReached={hasNextPage ? fetchNextPage : undefined}
            ListHeaderComponent={
              <Text variant="bodySmall" color="textSecondary" isCentered style={styles.description}>
                {t('recentlyDeleted.description')}
              </Text>
            }
            ListFooterComponent={error ? <ErrorBanner onRetry={refetch} /> : null}
            contentContainerStyle={styles.content}
          />
          <Footer isBar>
            <EraseButton
              label={t('recentlyDeleted.eraseAll')}
              confirmationTitle={t('recentlyDeleted.eraseAllTitle')}
              onErase={() => eraseDeletedEntries().unwrap().catch(showError)}
            />
          </Footer>
        </>
      )}
      {openedEntry && (
        <DeletedEntrySheet entry={openedEntry} onClose={() => setOpenedEntry(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  description: { marginBottom: spacing.lg },
  row: { gap: 6, paddingBottom: spacing.lg },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});

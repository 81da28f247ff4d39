import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListAllHighlightsQuery } from '../../store/api/highlights';
import { spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { IconDisc } from '../common/IconDisc';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';

import { HighlightCard } from './HighlightCard';

export function HighlightList(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: highlights, error, refetch } = useListAllHighlightsQuery();

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!highlights) return <LoadingPlaceholder />;
  if (highlights.length === 0) {
    return (
      <EmptyState
        illustration={<IconDisc icon="bookmark-outline" />}
        title={t('highlights.emptyTitle')}
        message={t('highlights.emptyMessage')}
      />
    );
  }

  return (
    <FlashList
      data={highlights}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <HighlightCard highlight={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: 5 },
});

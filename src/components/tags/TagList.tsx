import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useListTagsQuery } from '../../store/api/tags';
import { spacing } from '../../theme';
import type { TagSummary } from '../../types/journal';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { ICON_ROW_TEXT_INSET } from '../common/RowContent';

import { TagActionsSheet } from './TagActionsSheet';

function TagDivider(): ReactNode {
  return <Divider inset={ICON_ROW_TEXT_INSET} />;
}

export function TagList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { data: tags, error, refetch } = useListTagsQuery();
  const [editedTag, setEditedTag] = useState<TagSummary | null>(null);

  function renderTag({ item: tag }: { item: TagSummary }): ReactElement {
    return (
      <View style={styles.row}>
        <View style={styles.link}>
          <ListRow
            icon="pricetag-outline"
            title={tag.name}
            value={t('units.entries', { count: tag.entryCount })}
            accessory={null}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Journal', params: { tagId: tag.id } })
            }
          />
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('tags.edit', { name: tag.name })}
          onPress={() => setEditedTag(tag)}
        />
      </View>
    );
  }

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!tags) return <LoadingPlaceholder rowCount={6} rowHeight={48} />;

  return (
    <>
      {tags.length === 0 ? (
        <EmptyState
          illustration={<IconDisc icon="pricetags-outline" />}
          title={t('tags.emptyTitle')}
          message={t('tags.emptyMessage')}
        />
      ) : (
        <Card style={[styles.card, { marginBottom: insets.bottom + spacing.lg }]}>
          <FlatList data={tags} renderItem={renderTag} ItemSeparatorComponent={TagDivider} />
        </Card>
      )}
      {editedTag && (
        <TagActionsSheet
          tag={editedTag}
          otherTags={tags.filter(({ id }) => id !== editedTag.id)}
          onClose={() => setEditedTag(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: spacing.lg, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  link: { flex: 1 },
});

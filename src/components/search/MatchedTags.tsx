import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useListTagsQuery } from '../../store/api/tags';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';

interface MatchedTagsProps {
  tagIds: string[];
}

export function MatchedTags({ tagIds }: MatchedTagsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: tags = [] } = useListTagsQuery();

  return (
    <View style={styles.tags}>
      {tags
        .filter(({ id }) => tagIds.includes(id))
        .map(({ id, name, entryCount }) => (
          <Chip
            key={id}
            startIcon="pricetag-outline"
            text={`${name} · ${t('units.entries', { count: entryCount })}`}
            onPress={() => navigation.popTo('Tabs', { screen: 'Journal', params: { tagId: id } })}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});

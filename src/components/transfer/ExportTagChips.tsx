import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { TagSummary } from '../../types/journal';
import { Chip } from '../common/Chip';

const INITIAL_TAG_COUNT = 12;
const TAG_PAGE_SIZE = 60;

interface ExportTagChipsProps {
  tags: TagSummary[];
  selectedTagId: string;
  onSelect: (tagId: string) => void;
}

export function ExportTagChips({ tags, selectedTagId, onSelect }: ExportTagChipsProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_TAG_COUNT);
  const visibleTags = tags.filter(({ id }, index) => index < visibleCount || id === selectedTagId);

  return (
    <View role="radiogroup" style={styles.chips}>
      {visibleTags.map(({ id, name }) => (
        <Chip key={id} text={name} isSelected={id === selectedTagId} onPress={() => onSelect(id)} />
      ))}
      {visibleTags.length < tags.length && (
        <Chip
          text={t('export.moreTags')}
          variant="tonal"
          endIcon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + TAG_PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';
import type { TagSummary } from '../../types/journal';
import { Chip } from '../common/Chip';

/** Tags that are used less than these are chosen on the Tags screen. */
const MAX_CHIP_COUNT = 20;

interface TagFilterProps {
  tags: TagSummary[];
  selectedTagId?: string;
  onSelect: (tagId?: string) => void;
}

export function TagFilter({ tags, selectedTagId, onSelect }: TagFilterProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centerXByTagId, setCenterXByTagId] = useState<Record<string, number>>({});
  const selectedCenterX = selectedTagId ? centerXByTagId[selectedTagId] : undefined;
  const visibleTags = tags.filter(
    (tag, index) => tag.id === selectedTagId || (tag.entryCount > 0 && index < MAX_CHIP_COUNT),
  );

  useEffect(() => {
    if (selectedCenterX === undefined) return;
    scrollViewRef.current?.scrollTo({ x: selectedCenterX - width / 2, animated: !isMotionReduced });
  }, [isMotionReduced, selectedCenterX, width]);

  if (visibleTags.length === 0) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('tags.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip text={t('journal.allEntries')} isSelected={!selectedTagId} onPress={() => onSelect()} />
      {visibleTags.map(({ id, name }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenterXByTagId((previous) => ({ ...previous, [id]: layout.x + layout.width / 2 }))
          }
        >
          <Chip text={name} isSelected={id === selectedTagId} onPress={() => onSelect(id)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});

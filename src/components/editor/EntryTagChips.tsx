import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../common/Chip';

interface EntryTagChipsProps {
  tagNames: string[];
  onPress: () => void;
}

export function EntryTagChips({ tagNames, onPress }: EntryTagChipsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {tagNames.map((name) => (
        <Chip
          key={name}
          text={name}
          variant="tonal"
          startIcon="pricetag-outline"
          onPress={onPress}
        />
      ))}
      <Chip text={t('editor.addTag')} startIcon="add" onPress={onPress} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});

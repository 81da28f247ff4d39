import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import type { EditorState, TextFormat } from '../../types/services/editor';
import { IconButton } from '../common/IconButton';

import { FormatButton } from './FormatButton';

const TEXT_FORMATS: TextFormat[] = ['bold', 'italic', 'bulletList', 'orderedList'];

interface EditorToolbarProps {
  state: EditorState;
  onToggleFormat: (format: TextFormat) => void;
  onEditTags: () => void;
  onUndo: () => void;
  onHideKeyboard: () => void;
}

export function EditorToolbar({
  state,
  onToggleFormat,
  onEditTags,
  onUndo,
  onHideKeyboard,
}: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xs;

  return (
    <View role="toolbar" style={[styles.toolbar, { borderColor: colors.border, paddingBottom }]}>
      {TEXT_FORMATS.map((format) => (
        <FormatButton
          key={format}
          format={format}
          isActive={state[format]}
          onPress={() => onToggleFormat(format)}
        />
      ))}
      <View style={[styles.separator, { backgroundColor: colors.border }]} />
      <IconButton icon="pricetag-outline" label={t('tags.title')} onPress={onEditTags} />
      <View style={styles.spacer} />
      <IconButton
        icon="arrow-undo-outline"
        label={t('editor.undo')}
        isDisabled={!state.canUndo}
        onPress={onUndo}
      />
      <IconButton
        icon="chevron-down"
        label={t('editor.hideKeyboard')}
        isDisabled={!state.isFocused}
        onPress={onHideKeyboard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
  },
  separator: { width: 1, height: spacing.xl, marginStart: 3 },
  spacer: { flex: 1 },
});

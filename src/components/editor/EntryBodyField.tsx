import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_ENTRY_LENGTH } from '../../constants/limits';
import { useServices } from '../../contexts/ServicesContext';
import { useTextLanguage } from '../../contexts/TextLanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { getTextStyle, spacing } from '../../theme';
import type { RichTextEditorProps } from '../../types/services/editor';
import { Text } from '../common/Text';

const MAX_FONT_SCALE = 2;
const PAGE_PADDING = { paddingHorizontal: spacing.xl, paddingVertical: spacing.md };

interface EntryBodyFieldProps extends Pick<
  RichTextEditorProps,
  'ref' | 'initialHtml' | 'onChangeHtml' | 'onChangeState'
> {
  isEmpty: boolean;
}

export function EntryBodyField({ isEmpty, ...props }: EntryBodyFieldProps): ReactNode {
  const { t } = useTranslation();
  const { RichTextEditor } = useServices().editor;
  const { colors, isDark, readingScale } = useTheme();
  const { language, direction } = useTextLanguage();
  const { showToast } = useToast();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontFamily, fontSize, lineHeight } = getTextStyle('reading', language, readingScale);

  return (
    <View style={styles.container}>
      <RichTextEditor
        {...props}
        label={t('editor.body')}
        autoFocus={props.initialHtml === ''}
        maxLength={MAX_ENTRY_LENGTH}
        appearance={{
          ...PAGE_PADDING,
          backgroundColor: colors.surface,
          textColor: colors.textPrimary,
          caretColor: colors.primary,
          isDark,
          isSerif: fontFamily !== undefined,
          fontSize: fontSize * fontScale,
          lineHeight: lineHeight * fontScale,
          direction,
        }}
        onLengthExceeded={() =>
          showToast(t('editor.tooLong', { maxLength: MAX_ENTRY_LENGTH }), 'error')
        }
      />
      {isEmpty && (
        <View aria-hidden style={styles.placeholder}>
          <Text variant="reading" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('editor.placeholder')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  placeholder: { ...PAGE_PADDING, position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
});

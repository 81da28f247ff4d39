import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTheme } from '../../contexts/ThemeContext';
import {
  containsRange,
  joinRanges,
  listTokens,
  splitParagraph,
  type Passage,
  type TextRange,
} from '../../domain/highlights';
import { spacing } from '../../theme';
import type { Highlight } from '../../types/records';
import { LanguageScope } from '../common/LanguageScope';
import { Text } from '../common/Text';

import { HIGHLIGHT_COLOR_NAMES } from './highlightColors';
import { QuotedPassage } from './QuotedPassage';

interface PassagePickerProps {
  paragraph: Passage;
  highlight: Highlight;
  onChange: (range: TextRange) => void;
}

/** Chooses a passage by taps on its first and last words: native text selection reports no offsets. */
export function PassagePicker({ paragraph, highlight, onChange }: PassagePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [anchorToken, setAnchorToken] = useState<TextRange | null>(null);
  const tokens = listTokens(paragraph);
  const selectedStyle = { backgroundColor: colors[HIGHLIGHT_COLOR_NAMES[highlight.color]] };

  function selectToken(token: TextRange): void {
    onChange(joinRanges(anchorToken ?? token, token));
    setAnchorToken(anchorToken ? null : token);
  }

  function dropToken(actionName: string): void {
    const selectedTokens = tokens.filter((token) => containsRange(highlight, token));
    const [firstToken, ...otherTokens] =
      actionName === 'dropFirstWord' ? selectedTokens.slice(1) : selectedTokens.slice(0, -1);
    if (firstToken) onChange(joinRanges(firstToken, otherTokens.at(-1) ?? firstToken));
  }

  // A whole paragraph would push the note's field under the keyboard.
  if (isKeyboardVisible) return <QuotedPassage highlight={highlight} numberOfLines={2} />;

  return (
    <View style={styles.picker}>
      <LanguageScope
        language={highlight.language}
        accessible
        role="group"
        aria-label={highlight.quotedText}
        accessibilityActions={[
          { name: 'dropFirstWord', label: t('highlights.dropFirstWord') },
          { name: 'dropLastWord', label: t('highlights.dropLastWord') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => dropToken(nativeEvent.actionName)}
      >
        <Text variant="quotation">
          {splitParagraph(paragraph, tokens).map(({ range: token, ...segment }) => {
            const isSelected = containsRange(highlight, segment);
            return (
              <Text
                key={segment.start}
                variant="quotation"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                onPress={token && (() => selectToken(token))}
                style={isSelected && selectedStyle}
              >
                {segment.text}
              </Text>
            );
          })}
        </Text>
      </LanguageScope>
      <Text variant="caption" color="textSecondary">
        {anchorToken ? t('highlights.tapLastWord') : t('highlights.tapFirstWord')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { HighlightRange } from '../../database/highlights';
import { splitParagraph, type Passage } from '../../domain/highlights';
import { Text } from '../common/Text';

import { HIGHLIGHT_COLOR_NAMES } from './highlightColors';
import { NoteMargin } from './NoteMargin';

const HIGHLIGHT_ACTION_NAME = 'highlight';

interface ParagraphProps {
  paragraph: Passage;
  variant: 'reading' | 'instruction';
  ranges: HighlightRange[];
  onHighlight: (paragraph: Passage) => void;
  onOpenHighlight: (highlightId: string) => void;
}

export function Paragraph({
  paragraph,
  variant,
  ranges,
  onHighlight,
  onOpenHighlight,
}: ParagraphProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);
  const noteRanges = ranges.filter(({ hasNote }) => hasNote);

  return (
    <View style={styles.row}>
      <Pressable
        testID="paragraph"
        accessibilityActions={[
          { name: HIGHLIGHT_ACTION_NAME, label: t('highlights.add') },
          ...ranges.map(({ id, quotedText }) => ({
            name: id,
            label: t('highlights.open', { passage: quotedText }),
          })),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          actionName === HIGHLIGHT_ACTION_NAME
            ? onHighlight(paragraph)
            : onOpenHighlight(actionName)
        }
        onLongPress={() => onHighlight(paragraph)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.text}
      >
        <Text variant={variant}>
          {splitParagraph(paragraph, ranges).map(({ start, text, range }) =>
            range ? (
              <Text
                key={start}
                testID={`highlight-${range.color}`}
                variant={variant}
                suppressHighlighting
                onPress={() => onOpenHighlight(range.id)}
                onLongPress={() => onHighlight(paragraph)}
                style={{ backgroundColor: colors[HIGHLIGHT_COLOR_NAMES[range.color]] }}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </Pressable>
      {noteRanges.length > 0 && (
        <NoteMargin
          paragraph={paragraph}
          paragraphHeight={height}
          ranges={noteRanges}
          onOpenHighlight={onOpenHighlight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
});

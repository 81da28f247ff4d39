import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { HighlightRange } from '../../database/highlights';
import type { Passage } from '../../domain/highlights';
import { radii, sizes, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

import { HIGHLIGHT_COLOR_NAMES } from './highlightColors';

interface NoteMarginProps {
  paragraph: Passage;
  paragraphHeight: number;
  /** Ordered by `start`. */
  ranges: HighlightRange[];
  onOpenHighlight: (highlightId: string) => void;
}

/** A button for each note, beside the start of its passage or else under the previous button. */
export function NoteMargin({
  paragraph,
  paragraphHeight,
  ranges,
  onOpenHighlight,
}: NoteMarginProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const freeHeight = Math.max(paragraphHeight - sizes.touchTarget, 0);
  const tops = ranges.map(
    ({ start }) => ((start - paragraph.start) / paragraph.text.length) * freeHeight,
  );

  return (
    <View style={[styles.margin, { paddingTop: tops[0] }]}>
      {ranges.map(({ id, color, quotedText }, index) => (
        <View
          key={id}
          style={{ minHeight: Math.max((tops[index + 1] ?? 0) - (tops[index] ?? 0), 0) }}
        >
          <Touchable
            label={t('highlights.note')}
            accessibilityHint={quotedText}
            onPress={() => onOpenHighlight(id)}
            style={styles.button}
          >
            <View style={[styles.disc, { backgroundColor: colors[HIGHLIGHT_COLOR_NAMES[color]] }]}>
              <Icon name="chatbox-ellipses-outline" size={15} />
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { marginTop: -spacing.sm, marginEnd: -spacing.lg },
  button: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

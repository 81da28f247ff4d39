import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Drawn in the centre, under the title. */
  children?: ReactNode;
  /** The back button unless given; a tab passes its own actions or `null`. */
  start?: ReactNode;
  end?: ReactNode;
  /** Set when `start` or `end` is wider than one button, so that a long title wraps. */
  minSideWidth?: number;
}

export function ScreenHeader({
  title,
  children,
  start = <BackButton />,
  end,
  minSideWidth = sizes.touchTarget,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={[styles.side, { minWidth: minSideWidth }]}>{start}</View>
      <View style={styles.center}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="label"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={[styles.side, styles.end, { minWidth: minSideWidth }]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  center: { flexShrink: 1, alignItems: 'center' },
});

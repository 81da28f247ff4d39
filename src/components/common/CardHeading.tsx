import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

import { Text } from './Text';

interface CardHeadingProps {
  title: string;
  /** A date or a time. */
  detail: string;
}

/** The first line of an entry, a note or a search result. */
export function CardHeading({ title, detail }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="captionStrong" color="primary" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});

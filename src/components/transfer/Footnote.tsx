import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../common/Text';

interface FootnoteProps {
  text: string;
}

/** A remark under a card, aligned with the section titles. */
export function Footnote({ text }: FootnoteProps): ReactNode {
  return (
    <Text variant="bodySmall" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: spacing.sm, marginTop: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

import { Text } from './Text';

export interface IntroductionProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** A centred picture, title and message. */
export function Introduction({ illustration, title, message }: IntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  illustration: { alignItems: 'center', marginVertical: spacing.sm },
});

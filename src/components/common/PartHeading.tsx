import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PartHeadingProps {
  icon: IconName;
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** Heads a part of a card, such as a step's reading or practice. */
export function PartHeading({ icon, title, detail, style }: PartHeadingProps): ReactNode {
  return (
    <View style={[styles.heading, style]}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={16} color="primary" />
        <Text role="heading" variant="overline" color="primary" style={styles.title}>
          {title}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titleRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});

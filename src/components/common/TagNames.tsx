import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface TagNamesProps {
  names: string[];
}

export function TagNames({ names }: TagNamesProps): ReactNode {
  if (names.length === 0) return null;

  return (
    <View style={styles.tags}>
      {names.map((name) => (
        <View key={name} style={styles.tag}>
          <Icon name="pricetag-outline" size={13} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: 2 },
  tag: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});

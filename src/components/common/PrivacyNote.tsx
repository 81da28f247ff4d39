import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface PrivacyNoteProps {
  text: string;
}

export function PrivacyNote({ text }: PrivacyNoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name="shield-checkmark-outline" size={15} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});

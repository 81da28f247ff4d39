import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';

import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerRowProps {
  title: string;
  valueText: string;
  onPress: () => void;
}

/** A row that opens a picker, with the chosen date or time in a badge at its end. */
export function PickerRow({ title, valueText, onPress }: PickerRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable label={`${title}, ${valueText}`} onPress={() => onPress()}>
      <RowContent
        title={title}
        accessory={
          <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
            <Text variant="label" color="primary" isCentered>
              {valueText}
            </Text>
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '60%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';

import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectValue(selectedValue: Value): void {
    haptics.play('selection');
    onChange(selectedValue);
  }

  return (
    <Card isNested role="radiogroup" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text variant="labelSmall" color={isSelected ? 'onPrimary' : 'textPrimary'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: 1, borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 2,
  },
});

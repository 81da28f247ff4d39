import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface RadioRowProps extends Omit<RowContentProps, 'accessory'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactNode {
  const { colors } = useTheme();
  const indicatorStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.primary }
    : { borderWidth: 1, borderColor: colors.outline };

  return (
    <Touchable
      role="radio"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isSelected}
      onPress={() => onSelect()}
    >
      <RowContent {...content} accessory={<View style={[styles.indicator, indicatorStyle]} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 22, height: 22, borderRadius: radii.full },
});

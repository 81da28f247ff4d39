import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'accessory' | 'value'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ isOn, isDisabled, onChange, ...content }: SwitchRowProps): ReactNode {
  const { Switch } = useServices().views;
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...content}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              disabled={isDisabled}
              thumbColor={colors.onPainting}
              trackColor={{ false: colors.border, true: colors.primary }}
              ios_backgroundColor={colors.border}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import type { HighlightColor } from '../../types/records';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

import { HIGHLIGHT_COLOR_NAMES } from './highlightColors';

const HIGHLIGHT_COLORS = Object.keys(HIGHLIGHT_COLOR_NAMES) as HighlightColor[];

interface ColorPickerProps {
  color: HighlightColor;
  onChange: (color: HighlightColor) => void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" style={styles.options}>
      {HIGHLIGHT_COLORS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={t(`highlights.colors.${option}`)}
          aria-checked={option === color}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            { borderColor: option === color ? colors.primary : colors.surface },
          ]}
        >
          <View style={[styles.swatch, { backgroundColor: colors[HIGHLIGHT_COLOR_NAMES[option]] }]}>
            {option === color && <Icon name="checkmark" size={18} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  option: { padding: 3, borderWidth: 2, borderRadius: radii.full },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

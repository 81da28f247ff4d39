import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

import { Chip } from './Chip';

const PRESET_MINUTES = [5, 10, 15, 20, 30, 60];

interface MinutePresetsProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function MinutePresets({ minutes, onChange }: MinutePresetsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View role="radiogroup" style={styles.presets}>
      {PRESET_MINUTES.map((preset) => (
        <Chip
          key={preset}
          text={formatNumber(preset)}
          label={t('units.minutes', { count: preset })}
          isSelected={preset === minutes}
          onPress={() => onChange(preset)}
          style={styles.preset}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  preset: { flexGrow: 1 },
});

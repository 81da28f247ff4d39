import { Root as ProgressRoot } from '@rn-primitives/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  /** What a screen reader announces. */
  label: string;
  height?: number;
}

export function ProgressBar({ ratio, label, height = 6 }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(ratio * 100);

  return (
    <ProgressRoot
      aria-label={label}
      value={percentage}
      style={{ ...styles.track, height, backgroundColor: colors.border }}
    >
      <View style={{ width: `${percentage}%`, height, backgroundColor: colors.primary }} />
    </ProgressRoot>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.full },
});

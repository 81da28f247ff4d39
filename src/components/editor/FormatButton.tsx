import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import type { TextFormat } from '../../types/services/editor';
import { Touchable } from '../common/Touchable';

/** Drawn on a 24 × 24 grid. Ionicons has no icons for text formats. */
const ICONS: Record<TextFormat, { path: string; strokeWidth: number }> = {
  bold: { path: 'M7.5 12h6a3.5 3.5 0 0 1 0 7h-6V5h5a3.5 3.5 0 0 1 0 7', strokeWidth: 2.4 },
  italic: { path: 'M11 5h6M7 19h6M14 5l-4 14', strokeWidth: 1.6 },
  bulletList: {
    path: 'M10 6h11M10 12h11M10 18h11M4.5 5.3a.7.7 0 1 0 .01 0M4.5 11.3a.7.7 0 1 0 .01 0M4.5 17.3a.7.7 0 1 0 .01 0',
    strokeWidth: 1.6,
  },
  orderedList: {
    path: 'M11 6h10M11 12h10M11 18h10M3.5 5.5l1.8-1.3V10M3.2 15.5a1.8 1.8 0 1 1 3.2 1.1l-3.2 3.2h3.8',
    strokeWidth: 1.6,
  },
};

interface FormatButtonProps {
  format: TextFormat;
  isActive: boolean;
  onPress: () => void;
}

export function FormatButton({ format, isActive, onPress }: FormatButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      role="checkbox"
      label={t(`editor.formats.${format}`)}
      aria-checked={isActive}
      onPress={() => onPress()}
      style={[styles.button, isActive && { backgroundColor: colors.primaryContainer }]}
    >
      <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={ICONS[format].path}
          fill="none"
          stroke={isActive ? colors.primary : colors.textPrimary}
          strokeWidth={ICONS[format].strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});

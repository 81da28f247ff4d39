import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { applyOpacity, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const PRIMARY_DIAMETER = 76;
const SECONDARY_DIAMETER = 56;

interface TimerControlProps {
  icon: IconName;
  text: string;
  /** What a screen reader announces, when `text` is not enough. */
  label?: string;
  isPrimary?: boolean;
  onPress: () => void;
}

/** A round button over the painting, with its text below. */
export function TimerControl({
  icon,
  text,
  label = text,
  isPrimary = false,
  onPress,
}: TimerControlProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.control, isPrimary ? styles.center : styles.side]}
    >
      <View
        style={[
          styles.disc,
          isPrimary ? styles.primary : styles.secondary,
          { backgroundColor: applyOpacity(colors.onPainting, isPrimary ? 1 : 0.18) },
        ]}
      >
        <Icon
          name={icon}
          size={isPrimary ? 30 : 22}
          color={isPrimary ? 'paintingShade' : 'onPainting'}
        />
      </View>
      <Text
        variant="bodySmall"
        color="onPainting"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.sm },
  center: { minWidth: 96, maxWidth: '40%' },
  side: { flex: 1, maxWidth: 112 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  primary: { width: PRIMARY_DIAMETER, height: PRIMARY_DIAMETER },
  secondary: {
    width: SECONDARY_DIAMETER,
    height: SECONDARY_DIAMETER,
    marginVertical: (PRIMARY_DIAMETER - SECONDARY_DIAMETER) / 2,
  },
});

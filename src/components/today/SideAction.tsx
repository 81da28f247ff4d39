import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface SideActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function SideAction({ icon, label, onPress }: SideActionProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.action,
        !isNarrow && styles.regular,
        { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={icon} color="primary" />
      <Text
        variant="captionStrong"
        color="primary"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minWidth: 80, paddingHorizontal: spacing.sm },
});

import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { useHostedToast } from '../../contexts/ToastContext';
import { radii, shadows, spacing } from '../../theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Clears the tab bar with Today's action bar, and any footer. */
const BOTTOM_OFFSET = 140;

export function ToastHost(): ReactNode {
  const toast = useHostedToast(useId());
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  const isError = toast.kind === 'error';

  return (
    <KeyboardStickyView style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        entering={FadeIn}
        style={[styles.toast, { backgroundColor: colors.textPrimary }]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'information-circle'}
          color={isError ? 'inverseError' : 'background'}
        />
        <Text role="alert" variant="bodySmall" color="background" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: spacing.lg, end: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
    boxShadow: shadows.elevated,
  },
  message: { flex: 1 },
});

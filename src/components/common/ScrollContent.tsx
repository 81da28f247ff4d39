import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

interface ScrollContentProps {
  /** Set when a `Footer` or the tab bar is below, which already clears the bottom inset. */
  hasFooter?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling body of a screen. It keeps the focused field and its button above the keyboard. */
export function ScrollContent({ hasFooter, style, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasFooter ? 0 : insets.bottom);

  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.button + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../contexts/ThemeContext';
import type { SheetController } from '../../hooks/useSheet';
import { radii, sizes, spacing } from '../../theme';

import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Replaces `controller.dismiss` when the user closes the sheet, to keep unsaved text. */
  onRequestClose?: () => void;
  /** Replaces the close button. */
  headerAction?: ReactNode;
  /** Stays visible while the children scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  controller: { openRatio, dismiss },
  title,
  onRequestClose = dismiss,
  headerAction,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onRequestClose);
      dragOffset.set(withTiming(0));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const sheetStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - openRatio.get()) * sheetHeight.get();
    return {
      opacity: isMotionReduced ? openRatio.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return (
    <ModalLayer label={title} onRequestClose={onRequestClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onRequestClose()}
          style={[styles.outside, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          onLayout={({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)}
          style={[styles.sheet, { backgroundColor: colors.surface }, sheetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHandle />
              <View style={styles.header}>
                <Text
                  role="heading"
                  variant="subtitle"
                  maxFontSizeMultiplier={1.6}
                  style={styles.title}
                >
                  {title}
                </Text>
                {headerAction ?? (
                  <IconButton icon="close" label={t('common.close')} onPress={onRequestClose} />
                )}
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !footer && { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
          {footer && <Footer>{footer}</Footer>}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    minHeight: sizes.touchTarget + spacing.sm * 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xl,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

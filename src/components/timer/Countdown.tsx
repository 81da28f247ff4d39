import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';
import { useTimerDisplay } from '../../hooks/useTimerDisplay';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { ProgressRing, RING_TIMING } from '../common/ProgressRing';
import { Text } from '../common/Text';

const MAX_DIAMETER = 256;
const MAX_DIAMETER_TO_SCREEN_HEIGHT_RATIO = 0.4;
const STROKE_WIDTH = 4;
const MARKER_DIAMETER = 16;

interface CountdownProps {
  plannedSec: number;
}

/** The only part of the timer screen that renders as time passes. */
export function Countdown({ plannedSec }: CountdownProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { timeText, caption, remainingRatio, isPaused } = useTimerDisplay(plannedSec);
  const color = isPaused ? 'accent' : 'onPainting';
  const markerRatio = useSharedValue(remainingRatio);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${markerRatio.get() * 360}deg` }],
  }));

  useEffect(
    () => markerRatio.set(withTiming(remainingRatio, RING_TIMING)),
    [markerRatio, remainingRatio],
  );

  return (
    <ProgressRing
      ratio={remainingRatio}
      label={`${timeText}, ${caption}`}
      diameter={Math.min(MAX_DIAMETER, height * MAX_DIAMETER_TO_SCREEN_HEIGHT_RATIO)}
      strokeWidth={STROKE_WIDTH}
      color={color}
      trackColor="onPaintingTrack"
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <View style={[styles.marker, { backgroundColor: colors[color] }]} />
      </Animated.View>
      <Text variant="numeral" color="onPainting" isCentered style={styles.time}>
        {timeText}
      </Text>
      <Text
        color="onPainting"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    alignSelf: 'center',
    marginTop: (STROKE_WIDTH - MARKER_DIAMETER) / 2,
    borderRadius: radii.full,
  },
  time: { fontVariant: ['tabular-nums'] },
  caption: { paddingHorizontal: spacing.xl },
});

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAppSelector } from '../../store/hooks';
import { selectSkyPhase } from '../../store/selectors';
import { applyOpacity, durationsMs, ZENITH_COLORS } from '../../theme';
import { PAINTINGS } from '../../theme/paintings';

const HEIGHT_TO_WIDTH_RATIO = 2532 / 1170;

/** The share of the height, from the top, in which every sky is dark enough for white text. */
const OPEN_SKY_RATIO = 0.275;
const SLIDE_TIMING = { duration: durationsMs.paintingSlide, easing: Easing.out(Easing.cubic) };

interface PaintingProps {
  /** Slides the painting down, or up when negative. The sky's colour fills the gap above it. */
  minOffsetY?: number;
  /** Slides it further down where needed for this many points of open sky. */
  minSkyHeight?: number;
}

/** The mountain trail under the sky of the current hour, filling its parent. */
export function Painting({ minOffsetY = 0, minSkyHeight = 0 }: PaintingProps): ReactNode {
  const skyPhase = useAppSelector(selectSkyPhase);
  const { width, height } = useWindowDimensions();
  const zenithColor = ZENITH_COLORS[skyPhase];
  const paintingHeight = Math.max(height, width * HEIGHT_TO_WIDTH_RATIO);
  const offsetY = Math.max(minOffsetY, minSkyHeight - paintingHeight * OPEN_SKY_RATIO);
  const animatedOffsetY = useSharedValue(offsetY);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: animatedOffsetY.get() }],
  }));

  useEffect(
    () => animatedOffsetY.set(withTiming(offsetY, SLIDE_TIMING)),
    [animatedOffsetY, offsetY],
  );

  return (
    <View
      aria-hidden
      testID={`painting-${skyPhase}`}
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: zenithColor }]}
    >
      <Animated.View style={[{ height: paintingHeight }, slideStyle]}>
        <Image
          source={PAINTINGS[skyPhase]}
          contentPosition="top"
          transition={durationsMs.skyFade}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[
            zenithColor,
            applyOpacity(zenithColor, 0.12),
            applyOpacity(zenithColor, 0.12),
            applyOpacity(zenithColor, 0),
          ]}
          locations={[0, 0.1, 0.28, 0.4]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});

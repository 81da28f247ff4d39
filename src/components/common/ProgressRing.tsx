import { Root as ProgressRoot } from '@rn-primitives/progress';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { durationsMs, type ColorName } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export const RING_TIMING = { duration: durationsMs.ring, easing: Easing.out(Easing.cubic) };

interface ProgressRingProps {
  /** From 0 to 1. */
  ratio: number;
  /** What a screen reader announces. */
  label: string;
  diameter: number;
  strokeWidth: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Drawn in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  ratio,
  label,
  diameter,
  strokeWidth,
  color = 'primary',
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedRatio = useSharedValue(ratio);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedRatio.get()),
  }));

  useEffect(() => animatedRatio.set(withTiming(ratio, RING_TIMING)), [animatedRatio, ratio]);

  return (
    <ProgressRoot
      aria-label={label}
      value={Math.round(ratio * 100)}
      style={{ ...styles.ring, width: diameter, height: diameter }}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {ratio > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </ProgressRoot>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});

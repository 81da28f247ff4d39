import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SkyHeightContext } from '../../contexts/SkyHeightContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatStepLabel } from '../../i18n/steps';
import { applyOpacity, radii, sizes, spacing } from '../../theme';
import type { Step } from '../../types/course';
import { SkyTitle } from '../common/SkyTitle';

import { ActionBar } from './ActionBar';
import { ReadingCard } from './ReadingCard';
import { TodayHeader } from './TodayHeader';

/** Where the reading card rests, as a share of the screen's height. */
const CARD_REST_RATIO = 0.62;
/** On a short screen the card rests higher, so that its first lines show. */
const MIN_VISIBLE_CARD_HEIGHT = 124;
/** The scroll offsets over which the sky title fades out, and then the header title fades in. */
const SKY_TITLE_FADE_OFFSETS = [40, 140];
const HEADER_TITLE_FADE_OFFSETS = [140, 200];

interface TodayStepProps {
  step: Step;
}

export function TodayStep({ step }: TodayStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const setSkyHeight = use(SkyHeightContext);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(height);
  const viewportTop = insets.top + sizes.header + spacing.sm;
  const skyHeight = Math.min(
    height * CARD_REST_RATIO - viewportTop,
    viewportHeight - MIN_VISIBLE_CARD_HEIGHT,
  );

  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const skyTitleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), SKY_TITLE_FADE_OFFSETS, [1, 0], 'clamp'),
    transform: [{ translateY: Math.min(scrollY.get(), skyHeight) }],
  }));
  const headerTitleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), HEADER_TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  useAnimatedReaction(
    () => scrollY.get() > Math.min(...HEADER_TITLE_FADE_OFFSETS),
    (isPastTitle, wasPastTitle) => {
      if (isPastTitle !== Boolean(wasPastTitle)) scheduleOnRN(setIsCollapsed, isPastTitle);
    },
  );

  return (
    <>
      <TodayHeader step={step} isCollapsed={isCollapsed} titleStyle={headerTitleStyle} />
      {/* Its rounded corners clip the card, which so appears to stop under the header. */}
      <View
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height || viewportHeight)
        }
        style={styles.viewport}
      >
        <Animated.ScrollView
          ref={scrollRef}
          testID="today-scroll"
          bounces={false}
          keyboardShouldPersistTaps="handled"
          overScrollMode="never"
          showsVerticalScrollIndicator={false}
          onScroll={handleScroll}
          contentContainerStyle={styles.content}
        >
          <Animated.View style={[styles.sky, { minHeight: skyHeight }, skyTitleStyle]}>
            <SkyTitle
              overline={`${formatStepLabel(t, step)} · ${step.stageName}`}
              title={step.title}
              titleLanguage={step.language}
              onLayout={({ nativeEvent }) => setSkyHeight(viewportTop + nativeEvent.layout.height)}
            />
          </Animated.View>
          <ReadingCard step={step} isExpanded={isCollapsed} />
        </Animated.ScrollView>
        <LinearGradient
          colors={[applyOpacity(colors.surface, 0), colors.surface]}
          style={styles.bottomFade}
        />
      </View>
      <ActionBar
        step={step}
        onMarkedDone={() => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { flexGrow: 1 },
  sky: { paddingBottom: spacing.xl },
  bottomFade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: spacing.xl,
    pointerEvents: 'none',
  },
});

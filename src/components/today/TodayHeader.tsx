import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';
import { usePracticeToday } from '../../hooks/usePracticeToday';
import { formatStepLabel } from '../../i18n/steps';
import { MAX_COMPACT_FONT_SCALE, MAX_DENSE_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import type { Step } from '../../types/course';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { SettingsButton } from '../common/SettingsButton';
import { Text } from '../common/Text';

const TITLE_PROPS = {
  color: 'onPainting',
  isCentered: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE,
} as const;

interface TodayHeaderProps {
  step: Step;
  /** A collapsed header shows the step's title in place of the ring's label. */
  isCollapsed: boolean;
  titleStyle: AnimatedStyle<ViewStyle>;
}

export function TodayHeader({ step, isCollapsed, titleStyle }: TodayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { minutes, targetMinutes, ratio } = usePracticeToday();

  return (
    <View style={styles.header}>
      <View style={[styles.ringPill, { backgroundColor: colors.paintingControl }]}>
        <ProgressRing
          ratio={ratio}
          label={t('today.practiceTotal', { minutes, count: targetMinutes })}
          diameter={26}
          strokeWidth={3}
          color="onPainting"
          trackColor="onPaintingTrack"
        >
          {ratio === 1 && <Icon name="checkmark" size={14} color="onPainting" />}
        </ProgressRing>
        {!isCollapsed && (
          <Text
            aria-hidden
            variant="labelSmall"
            color="onPainting"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.ringLabel}
          >
            {t('today.practiceTotalShort', { minutes, targetMinutes })}
          </Text>
        )}
      </View>
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        {isCollapsed && (
          <>
            <Text variant="overline" {...TITLE_PROPS}>
              {formatStepLabel(t, step)}
            </Text>
            <Text
              variant="stepTitle"
              language={step.language}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              {...TITLE_PROPS}
            >
              {step.title}
            </Text>
          </>
        )}
      </Animated.View>
      <SettingsButton variant="overPainting" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  ringPill: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 9,
    borderRadius: radii.full,
  },
  ringLabel: { marginStart: spacing.sm, marginEnd: 6 },
  title: { flex: 1 },
});

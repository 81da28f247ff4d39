import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows, ZENITH_COLORS } from '../../theme';
import { getWidgetShadeColors, WIDGET_METRICS, WIDGET_PAINTINGS } from '../../theme/widgets';
import type { WidgetEntry, WidgetSize } from '../../types/services/widgets';
import { ProgressRing } from '../common/ProgressRing';
import { Text } from '../common/Text';

/** A widget has a fixed size, so the text of its picture does not scale. */
const TEXT_PROPS = { color: 'onPainting', allowFontScaling: false, numberOfLines: 1 } as const;

interface WidgetPreviewProps {
  entry: WidgetEntry;
  size: WidgetSize;
}

export function WidgetPreview({ entry, size }: WidgetPreviewProps): ReactNode {
  const { skyPhase, direction, ring } = entry;
  const { maxLineCount, ...titleStyle } = WIDGET_METRICS.title[size];

  return (
    <View style={[styles.widget, styles[size], { backgroundColor: ZENITH_COLORS[skyPhase] }]}>
      <Image
        source={WIDGET_PAINTINGS[skyPhase]}
        accessibilityLabel=""
        contentPosition={{ left: `${WIDGET_METRICS.leftCropRatio * 100}%` }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={getWidgetShadeColors(skyPhase)} style={StyleSheet.absoluteFill} />
      <View style={[styles.content, { direction }]}>
        <View style={styles.heading}>
          <Text {...TEXT_PROPS} variant="captionStrong">
            {entry.overline}
          </Text>
          <Text
            {...TEXT_PROPS}
            variant="stepTitle"
            language={entry.titleLanguage}
            numberOfLines={maxLineCount}
            style={titleStyle}
          >
            {entry.title}
          </Text>
        </View>
        {size === 'medium' && ring && (
          <ProgressRing
            ratio={ring.ratio}
            label={ring.label}
            diameter={WIDGET_METRICS.ring.diameter}
            strokeWidth={WIDGET_METRICS.ring.strokeWidth}
            color="onPainting"
            trackColor="onPaintingTrack"
          >
            <Text {...TEXT_PROPS} variant="statistic">
              {ring.minutesText}
            </Text>
            <Text {...TEXT_PROPS} variant="caption" style={styles.target}>
              {ring.targetText}
            </Text>
          </ProgressRing>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    height: 158,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: WIDGET_METRICS.cornerRadius,
    boxShadow: shadows.elevated,
  },
  small: { width: 158 },
  medium: { width: 338 },
  content: { flexDirection: 'row', gap: WIDGET_METRICS.ring.gap, padding: WIDGET_METRICS.padding },
  heading: { flex: 1, gap: WIDGET_METRICS.textGap },
  target: { marginTop: -4, marginBottom: 6 },
});

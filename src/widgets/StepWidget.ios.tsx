import { Gauge, HStack, Image, Rectangle, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  padding,
  resizable,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WIDGET_METRICS } from '../theme/widgets';
import type { WidgetEntry, WidgetRing } from '../types/services/widgets';

export interface StepWidgetProps {
  entry: WidgetEntry;
  url: string;
  paintingUri: string;
  backgroundColor: string;
  shadeColors: string[];
  metrics: typeof WIDGET_METRICS;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use its
 * parameters and `@expo/ui`, and nothing else from this module. WidgetKit's placeholder has no props.
 */
export function StepWidget(
  props: StepWidgetProps | { entry?: undefined },
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  if (!props.entry) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Daycairn</Text>;
  }

  const SYSTEM_GAUGE_DIAMETER = 58;
  const SMALL_EXCESS_WIDTH = 180;
  const { entry, metrics } = props;
  const size = environment.widgetFamily === 'systemSmall' ? 'small' : 'medium';
  const isRightToLeft = entry.direction === 'rtl';
  const alignment = isRightToLeft ? 'trailing' : 'leading';
  // A tinted home screen would draw the painting as a solid block over the text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const paintingOffsetX = size === 'small' ? SMALL_EXCESS_WIDTH * (0.5 - metrics.leftCropRatio) : 0;
  const singleLineModifiers = [lineLimit(1), minimumScaleFactor(0.7)];

  function renderRing(ring: WidgetRing): JSX.Element {
    const { diameter, strokeWidth, minutesFontSize, targetFontSize } = metrics.ring;
    // The extension drops a gauge's own labels, so the texts are stacked on it.
    return (
      <ZStack
        modifiers={[
          frame({ width: diameter, height: diameter }),
          accessibilityElement('ignore'),
          accessibilityLabel(ring.label),
        ]}
      >
        <Gauge
          value={ring.ratio}
          modifiers={[
            gaugeStyle('circularCapacity'),
            tint('white'),
            scaleEffect(diameter / SYSTEM_GAUGE_DIAMETER),
          ]}
        />
        <VStack spacing={0} modifiers={[padding({ horizontal: strokeWidth * 2 })]}>
          <Text modifiers={[font({ size: minutesFontSize }), ...singleLineModifiers]}>
            {ring.minutesText}
          </Text>
          <Text modifiers={[font({ size: targetFontSize }), ...singleLineModifiers]}>
            {ring.targetText}
          </Text>
        </VStack>
      </ZStack>
    );
  }

  const painting = (
    <ZStack modifiers={[accessibilityHidden()]}>
      <Image
        uiImage={props.paintingUri}
        modifiers={[
          resizable(),
          aspectRatio({ contentMode: 'fill' }),
          offset({ x: paintingOffsetX }),
          frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity }),
          clipped(),
        ]}
      />
      <Rectangle
        modifiers={[
          foregroundStyle({
            type: 'linearGradient',
            colors: props.shadeColors,
            startPoint: { x: 0.5, y: 0 },
            endPoint: { x: 0.5, y: 1 },
          }),
        ]}
      />
    </ZStack>
  );

  const heading = (
    <VStack
      alignment={alignment}
      spacing={metrics.textGap}
      modifiers={[frame({ maxWidth: Infinity, alignment })]}
    >
      <Text
        modifiers={[
          font({ size: metrics.overlineFontSize, weight: 'semibold' }),
          ...singleLineModifiers,
        ]}
      >
        {entry.overline}
      </Text>
      <Text
        modifiers={[
          font({ size: metrics.title[size].fontSize, weight: 'medium', design: 'serif' }),
          multilineTextAlignment(alignment),
          lineLimit(metrics.title[size].maxLineCount),
          minimumScaleFactor(0.8),
        ]}
      >
        {entry.title}
      </Text>
    </VStack>
  );

  const ring = size === 'medium' && entry.ring ? renderRing(entry.ring) : null;

  return (
    <ZStack
      modifiers={[containerBackground(props.backgroundColor, 'widget'), widgetURL(props.url)]}
    >
      {isFullColor && painting}
      <HStack
        alignment="top"
        spacing={metrics.ring.gap}
        modifiers={[
          foregroundStyle('white'),
          padding({ all: metrics.padding }),
          frame({ maxHeight: Infinity, alignment: 'top' }),
        ]}
      >
        {isRightToLeft ? ring : heading}
        {isRightToLeft ? heading : ring}
      </HStack>
    </ZStack>
  );
}

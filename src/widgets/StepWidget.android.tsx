// The library calls these components as plain functions, so they can use no hooks.
'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';

import { WIDGET_URL } from '../constants/widgets';
import { ZENITH_COLORS } from '../theme';
import {
  getWidgetShadeColors,
  WIDGET_METRICS,
  WIDGET_PAINTING_ASPECT_RATIO,
  WIDGET_PAINTINGS,
  WIDGET_TEXT_COLOR,
} from '../theme/widgets';
import type { WidgetEntry, WidgetSize } from '../types/services/widgets';

import { PracticeRing } from './PracticeRing.android';

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

interface StepWidgetProps {
  entry: WidgetEntry;
  size: WidgetSize;
  /** In density-independent pixels. */
  width: number;
  height: number;
}

function renderHeading(entry: WidgetEntry, size: WidgetSize): JSX.Element {
  const { maxLineCount, ...titleStyle } = WIDGET_METRICS.title[size];
  const textStyle = {
    width: 'match_parent',
    color: WIDGET_TEXT_COLOR,
    textAlign: entry.direction === 'rtl' ? 'right' : 'left',
  } as const;

  return (
    <FlexWidget style={{ flex: 1, width: 0, flexGap: WIDGET_METRICS.textGap }}>
      <TextWidget
        text={entry.overline}
        maxLines={1}
        truncate="MIDDLE"
        style={{ ...textStyle, fontSize: WIDGET_METRICS.overlineFontSize, fontWeight: '600' }}
      />
      <TextWidget
        text={entry.title}
        maxLines={maxLineCount}
        truncate="END"
        style={{ ...textStyle, ...titleStyle, fontFamily: 'NotoSerif_500Medium' }}
      />
    </FlexWidget>
  );
}

export function StepWidget({ entry, size, width, height }: StepWidgetProps): JSX.Element {
  const ring = size === 'medium' ? entry.ring : undefined;
  const ringElement = ring && <PracticeRing ring={ring} />;
  const heading = renderHeading(entry, size);
  const isRightToLeft = entry.direction === 'rtl';
  const [topColor, bottomColor] = getWidgetShadeColors(entry.skyPhase) as [HexColor, HexColor];
  // The library stretches the bitmap to the given size, so margins and the parent crop it.
  const imageHeight = Math.max(height, width / WIDGET_PAINTING_ASPECT_RATIO);
  const imageWidth = imageHeight * WIDGET_PAINTING_ASPECT_RATIO;

  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={[entry.overline, entry.title, ring?.label].filter(Boolean).join(', ')}
      style={{
        ...FILL_PARENT,
        overflow: 'hidden',
        borderRadius: WIDGET_METRICS.cornerRadius,
        backgroundColor: ZENITH_COLORS[entry.skyPhase] as HexColor,
      }}
    >
      <ImageWidget
        image={WIDGET_PAINTINGS[entry.skyPhase]}
        imageWidth={imageWidth}
        imageHeight={imageHeight}
        style={{
          width: imageWidth,
          height: imageHeight,
          marginHorizontal: (width - imageWidth) * WIDGET_METRICS.leftCropRatio,
          marginTop: (height - imageHeight) / 2,
        }}
      />
      <FlexWidget
        style={{
          ...FILL_PARENT,
          flexDirection: 'row',
          flexGap: WIDGET_METRICS.ring.gap,
          padding: WIDGET_METRICS.padding,
          backgroundGradient: { from: topColor, to: bottomColor, orientation: 'TOP_BOTTOM' },
        }}
      >
        {isRightToLeft ? ringElement : heading}
        {isRightToLeft ? heading : ringElement}
      </FlexWidget>
    </OverlapWidget>
  );
}

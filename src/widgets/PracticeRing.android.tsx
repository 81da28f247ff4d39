'use no memo';

import type { JSX } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { WIDGET_METRICS, WIDGET_TEXT_COLOR } from '../theme/widgets';
import type { WidgetRing } from '../types/services/widgets';

const { diameter, strokeWidth, minutesFontSize, targetFontSize } = WIDGET_METRICS.ring;

interface PracticeRingProps {
  ring: WidgetRing;
}

function createRingSvg(ratio: number): string {
  const center = diameter / 2;
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const geometry = `cx="${center}" cy="${center}" r="${radius}"`;
  const arc = `<circle ${geometry} transform="rotate(-90 ${center} ${center})"
    stroke-linecap="round" stroke-dasharray="${circumference * ratio} ${circumference}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${diameter} ${diameter}">
    <g fill="none" stroke="${WIDGET_TEXT_COLOR}" stroke-width="${strokeWidth}">
      <circle ${geometry} stroke-opacity="0.28"/>
      ${ratio > 0 ? arc : ''}
    </g>
  </svg>`;
}

export function PracticeRing({ ring }: PracticeRingProps): JSX.Element {
  const size = { width: diameter, height: diameter };

  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={createRingSvg(ring.ratio)} style={size} />
      <FlexWidget
        style={{ ...size, padding: strokeWidth, alignItems: 'center', justifyContent: 'center' }}
      >
        <TextWidget
          text={ring.minutesText}
          allowFontScaling={false}
          style={{ color: WIDGET_TEXT_COLOR, fontSize: minutesFontSize }}
        />
        <TextWidget
          text={ring.targetText}
          allowFontScaling={false}
          maxLines={1}
          truncate="END"
          style={{ color: WIDGET_TEXT_COLOR, fontSize: targetFontSize }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

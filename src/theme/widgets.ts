import dawn from '../../assets/paintings/widget-dawn.jpg';
import day from '../../assets/paintings/widget-day.jpg';
import dusk from '../../assets/paintings/widget-dusk.jpg';
import night from '../../assets/paintings/widget-night.jpg';
import type { SkyPhase } from '../types/time';

import { applyOpacity, ZENITH_COLORS } from './colors';

export const WIDGET_PAINTINGS: Record<SkyPhase, number> = { dawn, day, dusk, night };

export const WIDGET_PAINTING_ASPECT_RATIO = 856 / 400;

export const WIDGET_TEXT_COLOR = '#FFFFFF';

/** The measurements that the iOS widget, the Android widget and their previews share. */
export const WIDGET_METRICS = {
  padding: 16,
  textGap: 4,
  cornerRadius: 22,
  /** The share of the painting's excess width that is cropped on the left. It centres the peak. */
  leftCropRatio: 0.64,
  overlineFontSize: 12,
  title: {
    small: { fontSize: 15, lineHeight: 20, maxLineCount: 3 },
    medium: { fontSize: 18, lineHeight: 25, maxLineCount: 2 },
  },
  ring: { diameter: 88, strokeWidth: 6, gap: 8, minutesFontSize: 24, targetFontSize: 12 },
};

/** The top and bottom colours of the gradient that keeps white text legible on the painting. */
export function getWidgetShadeColors(skyPhase: SkyPhase): [string, string] {
  return [applyOpacity(ZENITH_COLORS[skyPhase], 0.4), applyOpacity(ZENITH_COLORS[skyPhase], 0)];
}

import { sampleRamp, withAlpha } from '../core/color';
import type { Point } from '../core/geometry';
import { createRandom, FULL_TURN } from '../core/math';
import type { Palette, RampName } from '../core/palette';
import { fillPolygon, type Context } from '../core/raster';
import { getSeed } from '../core/sceneObject';

const CORNER_COUNT = 6;
const PEBBLE = { radiusXRange: [0.7, 1.25], radiusYRange: [0.35, 0.75], toneOffset: 0.12 } as const;
const SHADOW = { offsetX: 0.35, offsetY: 0.3, darkness: 0.32, opacity: 0.85 };

interface PebbleOptions extends Point {
  radius: number;
  tone: number;
  rampName: RampName;
}

/** Paints a flat polygon with a drop shadow, for stones too small to ray-cast. */
export function paintPebble(context: Context, palette: Palette, pebble: PebbleOptions): void {
  const { radius, tone } = pebble;
  const random = createRandom(getSeed(pebble));
  const ramp = palette[pebble.rampName];
  const outline = Array.from({ length: CORNER_COUNT }, (_, index) => {
    const angle = (index / CORNER_COUNT) * FULL_TURN;
    return {
      x: pebble.x + Math.cos(angle) * radius * random(...PEBBLE.radiusXRange),
      y: pebble.y + Math.sin(angle) * radius * random(...PEBBLE.radiusYRange),
    };
  });
  const shadow = outline.map(({ x, y }) => ({
    x: x - palette.light.x * radius * SHADOW.offsetX,
    y: y + radius * SHADOW.offsetY,
  }));
  fillPolygon(context, shadow, withAlpha(sampleRamp(ramp, tone - SHADOW.darkness), SHADOW.opacity));
  fillPolygon(context, outline, sampleRamp(ramp, tone + PEBBLE.toneOffset));
}

import { ALPHA_CHANNEL, mixColors, sampleRamp, withAlpha } from '../core/color';
import type { Ellipse } from '../core/geometry';
import { createNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { createContext, PixelBuffer, shadeRegion, type Context } from '../core/raster';
import { scatterObjects } from '../core/sceneObject';
import { scatterConifers } from '../plants/conifer';

import { WATER_RAMP } from './river';
import { createBoulder } from './stone';

const TREE_HEIGHT = 230;
const REFLECTION = { rippleAmplitude: 8, tint: 0.45, opacity: 0.7, waterTone: 0.1 };
const SPRITE_DEPTH_RATIO = 3;
const WOOD_WIDTH_RATIO = 0.7;

const sampleRipples = createNoise({ width: 80, height: 4, octaveCount: 1 });

/** Paints a wooded, rocky islet and its reflection. */
export function paintIsland(context: Context, palette: Palette, island: Ellipse): void {
  const rows = {
    top: island.y - TREE_HEIGHT * 2,
    bottom: island.y + island.radiusY * SPRITE_DEPTH_RATIO,
  };
  const sprite = createContext(context.canvas.width, rows);
  const objects = [
    ...scatterConifers({
      x: island.x,
      y: island.y - island.radiusY,
      radiusX: island.radiusX * WOOD_WIDTH_RATIO,
      radiusY: 8,
      count: 9,
      height: TREE_HEIGHT,
      larchRatio: 0.4,
    }),
    ...scatterObjects((placement) => createBoulder({ ...placement, capRampName: 'grass' }), {
      ...island,
      radiusY: 12,
      count: 26,
      height: 40,
    }),
  ];
  for (const object of objects.sort((a, b) => a.y - b.y)) object.paint(sprite, palette);
  const source = new PixelBuffer(sprite);
  const waterColor = sampleRamp(WATER_RAMP, REFLECTION.waterTone);
  shadeRegion(context, { top: island.y, bottom: 2 * island.y - rows.top }, (x, y) => {
    const color = source.getColor(
      x + REFLECTION.rippleAmplitude * sampleRipples(x, y),
      2 * island.y - y + island.radiusY / 2,
    );
    return withAlpha(
      mixColors(color, waterColor, REFLECTION.tint),
      (color[ALPHA_CHANNEL] ?? 0) * REFLECTION.opacity,
    );
  });
  context.drawImage(sprite.canvas, 0, rows.top);
}

import { BLACK, mixColors, parseHex, sampleRamp, withAlpha, type Color } from '../core/color';
import { Field } from '../core/field';
import { getRowRange, parsePoints, sampleSpline, type RowRange } from '../core/geometry';
import { clamp, lerp, sampleGaussian, smoothstep, type Sampler } from '../core/math';
import { createNoise, sampleNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { createMask, fillPolygon, PixelBuffer, shadeRegion, type Context } from '../core/raster';

const SHORE_MARGIN = 40;
const BANK_HEIGHT = 4;
const BLUR_RADIUS = 4;
const SHALLOWS = { blurRadius: 56, opacity: 0.5, fadeHeight: 400 };
const MOONLIGHT = parseHex('#ecf0de');

const sampleSwell = createNoise({ width: 420, height: 12 });
const sampleGlints = createNoise({ width: 230, height: 5.5 });
const sampleShoreX = createNoise({ width: 200, height: 24, octaveCount: 2 });
const sampleShoreY = createNoise({ width: 70, height: 40, octaveCount: 2 });

export interface Lake extends RowRange {
  getWater: Sampler;
  /** The row about which the scenery is mirrored. */
  mirrorY: number;
  /** Values above 1 fit distant peaks into a narrow lake. */
  compression?: number;
  /** 0 is a breeze. Toward 1 the ripples vanish and the reflection dominates. */
  stillness?: number;
}

/** Returns the coverage of the closed spline through `pointList`, with an irregular shore. */
export function createLakeMask(canvasWidth: number, pointList: string): Sampler {
  const outline = parsePoints(pointList);
  const rows = getRowRange(outline, SHORE_MARGIN);
  const shore = sampleSpline([...outline, ...outline.slice(0, 1)]);
  const getCoverage = createMask(canvasWidth, rows, (context) =>
    fillPolygon(context, shore, BLACK),
  );
  return (x, y) => {
    if (y < rows.top || y > rows.bottom) return 0;
    return getCoverage(x + 22 * sampleShoreX(x, y), y + 2.5 * sampleShoreY(x, y));
  };
}

/** Averages `source` along a diagonal whose length grows with `nearness`, which is in [0, 1]. */
function sampleBlurred(source: PixelBuffer, x: number, y: number, nearness: number): Color {
  let mean = BLACK;
  for (let tap = -BLUR_RADIUS; tap <= BLUR_RADIUS; tap++) {
    const color = source.getColor(x + tap * nearness, y + tap * (0.5 + nearness * 2));
    mean = mixColors(mean, color, 1 / (tap + BLUR_RADIUS + 1));
  }
  return mean;
}

/** Paints water that mirrors `scenery` above `lake.mirrorY` and deepens toward the viewer. */
export function paintLake(
  context: Context,
  palette: Palette,
  lake: Lake,
  scenery: Context = context,
): void {
  const { getWater, top, bottom, mirrorY, compression = 1, stillness = 0 } = lake;
  const source = new PixelBuffer(scenery, { bottom: mirrorY });
  const skyColor = sampleRamp(palette.sky, 5 / 6);
  const bankColor = sampleRamp(palette.grass, 0.2);
  const glintColor = sampleRamp(palette.cloud, 1);
  const wind = 1 - stillness;
  shadeRegion(context, { top, bottom }, (x, y) => {
    const coverage = getWater(x, y);
    if (coverage === 0) {
      return withAlpha(
        bankColor,
        getWater(x, y + BANK_HEIGHT) * 0.5 * smoothstep(top, top + 70, y),
      );
    }
    const nearness = clamp((y - mirrorY) / (bottom - mirrorY));
    const ripple = sampleNoise(x / 80, y / 3) * (1 + nearness * 6);
    const distance = (y - mirrorY) * lerp(1, compression, smoothstep(0, 0.6, nearness));
    const reflection = sampleBlurred(source, x + ripple, mirrorY - 1 - distance, nearness * wind);
    const swell = smoothstep(-0.1, 0.35, sampleSwell(x, y)) * wind;
    const shoreline = (1 - getWater(x, y - 3)) * (0.25 + 0.25 * sampleNoise(x / 90, y / 30));
    const glint = smoothstep(0.44, 0.6, sampleGlints(x, y)) * 0.5 * wind + shoreline;
    let color = mixColors(reflection, palette.water, 0.15);
    color = mixColors(color, skyColor, (0.08 + 0.34 * smoothstep(0.05, 0.6, nearness)) * wind);
    color = mixColors(
      color,
      palette.water,
      smoothstep(0.4, 1, nearness) * (0.55 + swell * 0.25) + swell * 0.1,
    );
    return withAlpha(mixColors(color, glintColor, clamp(glint)), coverage);
  });
}

/** Paints the column of glints that the moon casts on water. */
export function paintMoonReflection(
  context: Context,
  { getWater, top, bottom }: Lake,
  moonX: number,
): void {
  shadeRegion(context, { top, bottom }, (x, y) => {
    const envelope = sampleGaussian((x - moonX) / (26 + (y - top) * 0.28));
    const glint = smoothstep(0.75, 1.05, envelope * 0.8 + sampleNoise(x / 42, y / 3.2) * 0.6);
    return withAlpha(MOONLIGHT, getWater(x, y) * envelope * (0.16 + 0.75 * glint));
  });
}

/** Darkens the water toward the side and near shores, where the bed shows through. */
export function paintShallows(
  context: Context,
  palette: Palette,
  { getWater, top, bottom }: Lake,
): void {
  const water = Field.generate(context.canvas.width, bottom - top, (x, row) =>
    getWater(x, row + top),
  );
  const depth = water.blur(SHALLOWS.blurRadius).blur(SHALLOWS.blurRadius);
  shadeRegion(context, { top, bottom }, (x, y) => {
    const shallowness = smoothstep(1, 0.45, depth.get(x, y - top) + sampleSwell(x, y) * 0.08);
    const opacity = SHALLOWS.opacity * shallowness * smoothstep(top, top + SHALLOWS.fadeHeight, y);
    return withAlpha(
      mixColors(palette.water, sampleRamp(palette.grass, 0), shallowness * 0.7),
      opacity * water.get(x, y - top),
    );
  });
}

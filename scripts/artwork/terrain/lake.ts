import { BLACK, mixColors, parseHex, sampleRamp, withAlpha, type Color } from '../core/color';
import { Field } from '../core/field';
import { getRowRange, parsePoints, sampleSpline, type RowRange } from '../core/geometry';
import { clamp, lerp, sampleGaussian, smoothstep, type Sampler } from '../core/math';
import { createNoise, sampleNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { createMask, fillPolygon, PixelBuffer, shadeRegion, type Context } from '../core/raster';

const SHORE_MARGIN = 40;
const BLUR_RADIUS = 4;
const SHALLOWS = {
  blurRadius: 56,
  opacity: 0.5,
  fadeHeight: 400,
  depthEdges: [1, 0.45],
  swellGain: 0.08,
  bedTint: 0.7,
} as const;
const MOONLIGHT = parseHex('#ecf0de');
const SHORE_WARP = { x: 22, y: 2.5 };
const BLUR_STEP = { baseY: 0.5, nearnessGain: 2 };
const REFLECTION = { skyRampPosition: 5 / 6, compressionEdges: [0, 0.6], waterTint: 0.15 } as const;
const BANK = { height: 4, tone: 0.2, opacity: 0.5, fadeHeight: 70 };
const RIPPLE = { width: 80, height: 3, nearnessGain: 6 };
const SWELL = { edges: [-0.1, 0.35], tint: 0.1 } as const;
const SHORELINE = {
  patchWidth: 90,
  patchHeight: 30,
  height: 3,
  baseOpacity: 0.25,
  noiseGain: 0.25,
};
const GLINT = { edges: [0.44, 0.6], opacity: 0.5 } as const;
const SKY_TINT = { base: 0.08, nearnessGain: 0.34, edges: [0.05, 0.6] } as const;
const DEPTH_TINT = { edges: [0.4, 1], base: 0.55, swellGain: 0.25 } as const;
const MOON_GLINT = {
  farHalfWidth: 26,
  spread: 0.28,
  rippleWidth: 42,
  rippleHeight: 3.2,
  edges: [0.75, 1.05],
  envelopeGain: 0.8,
  rippleGain: 0.6,
  baseOpacity: 0.16,
  opacityGain: 0.75,
} as const;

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
    return getCoverage(
      x + SHORE_WARP.x * sampleShoreX(x, y),
      y + SHORE_WARP.y * sampleShoreY(x, y),
    );
  };
}

/** Averages `source` along a diagonal whose length grows with `nearness`, which is in [0, 1]. */
function sampleBlurred(source: PixelBuffer, x: number, y: number, nearness: number): Color {
  let mean = BLACK;
  for (let tap = -BLUR_RADIUS; tap <= BLUR_RADIUS; tap++) {
    const color = source.getColor(
      x + tap * nearness,
      y + tap * (BLUR_STEP.baseY + nearness * BLUR_STEP.nearnessGain),
    );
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
  const skyColor = sampleRamp(palette.sky, REFLECTION.skyRampPosition);
  const bankColor = sampleRamp(palette.grass, BANK.tone);
  const glintColor = sampleRamp(palette.cloud, 1);
  const wind = 1 - stillness;
  shadeRegion(context, { top, bottom }, (x, y) => {
    const coverage = getWater(x, y);
    if (coverage === 0) {
      return withAlpha(
        bankColor,
        getWater(x, y + BANK.height) * BANK.opacity * smoothstep(top, top + BANK.fadeHeight, y),
      );
    }
    const nearness = clamp((y - mirrorY) / (bottom - mirrorY));
    const ripple =
      sampleNoise(x / RIPPLE.width, y / RIPPLE.height) * (1 + nearness * RIPPLE.nearnessGain);
    const distance =
      (y - mirrorY) * lerp(1, compression, smoothstep(...REFLECTION.compressionEdges, nearness));
    const reflection = sampleBlurred(source, x + ripple, mirrorY - 1 - distance, nearness * wind);
    const swell = smoothstep(...SWELL.edges, sampleSwell(x, y)) * wind;
    const shoreNoise = sampleNoise(x / SHORELINE.patchWidth, y / SHORELINE.patchHeight);
    const shoreline =
      (1 - getWater(x, y - SHORELINE.height)) *
      (SHORELINE.baseOpacity + SHORELINE.noiseGain * shoreNoise);
    const glint = smoothstep(...GLINT.edges, sampleGlints(x, y)) * GLINT.opacity * wind + shoreline;
    const skyTint = SKY_TINT.base + SKY_TINT.nearnessGain * smoothstep(...SKY_TINT.edges, nearness);
    const depth = smoothstep(...DEPTH_TINT.edges, nearness);
    const depthTint = depth * (DEPTH_TINT.base + swell * DEPTH_TINT.swellGain);
    let color = mixColors(reflection, palette.water, REFLECTION.waterTint);
    color = mixColors(color, skyColor, skyTint * wind);
    color = mixColors(color, palette.water, depthTint + swell * SWELL.tint);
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
    const halfWidth = MOON_GLINT.farHalfWidth + (y - top) * MOON_GLINT.spread;
    const envelope = sampleGaussian((x - moonX) / halfWidth);
    const ripple = sampleNoise(x / MOON_GLINT.rippleWidth, y / MOON_GLINT.rippleHeight);
    const glint = smoothstep(
      ...MOON_GLINT.edges,
      envelope * MOON_GLINT.envelopeGain + ripple * MOON_GLINT.rippleGain,
    );
    const opacity = MOON_GLINT.baseOpacity + MOON_GLINT.opacityGain * glint;
    return withAlpha(MOONLIGHT, getWater(x, y) * envelope * opacity);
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
    const shallowness = smoothstep(
      ...SHALLOWS.depthEdges,
      depth.get(x, y - top) + sampleSwell(x, y) * SHALLOWS.swellGain,
    );
    const opacity = SHALLOWS.opacity * shallowness * smoothstep(top, top + SHALLOWS.fadeHeight, y);
    return withAlpha(
      mixColors(palette.water, sampleRamp(palette.grass, 0), shallowness * SHALLOWS.bedTint),
      opacity * water.get(x, y - top),
    );
  });
}

import { sampleRamp, withAlpha } from '../core/color';
import { getEllipseDistance, type Ellipse } from '../core/geometry';
import { sampleGaussian, smoothstep } from '../core/math';
import { createNoise, sampleVoronoi } from '../core/noise';
import type { Palette } from '../core/palette';
import { getEllipseRegion, shadeRegion, type Context } from '../core/raster';

import { paintCliff } from './cliff';
import { paintWaterfall, WATER_RAMP } from './river';

const SHORE = { roughness: 0.14, maxDistance: 1.2, alphaEdges: [1, 0.98] } as const;
const FOAM = {
  rippleAmplitude: 30,
  widthRatio: 1.6,
  lengthRatio: 1.3,
  baseTone: 0.34,
  rippleGain: 0.4,
};
const BED = { stoneWidth: 30, stoneHeight: 14, falloffExponent: 4, baseTone: 0.1, contrast: 0.16 };
const WATER_TONE = { base: 0.24, nearnessGain: 0.2, rippleGain: 0.05 };
const LEDGE = { shoulderPosition: 0.7, taper: 0.55, taperExponent: 4 };
const CASCADE_OVERLAP = { top: 6, bottom: 26 };

const sampleShore = createNoise({ width: 130, height: 50 });
const sampleRipples = createNoise({ width: 90, height: 8 });

export interface Pool extends Ellipse {
  /** Height of the mossy ledge behind the pool. */
  ledgeHeight: number;
  cascades: readonly { offsetX: number; halfWidth: number }[];
}

function getPoolDistance(pool: Pool, x: number, y: number): number {
  return getEllipseDistance(pool, x, y) + SHORE.roughness * sampleShore(x, y);
}

/** Returns the y of the far shore at `offsetX` from the centre of `pool`. */
function getBackShore(pool: Pool, offsetX: number): number {
  return pool.y - pool.radiusY * Math.sqrt(1 - (offsetX / pool.radiusX) ** 2);
}

function getFoam(pool: Pool, x: number, y: number, ripple: number): number {
  return pool.cascades.reduce((sum, { offsetX, halfWidth }) => {
    const u =
      (x - pool.x - offsetX + ripple * FOAM.rippleAmplitude) / (halfWidth * FOAM.widthRatio);
    const v = (y - getBackShore(pool, offsetX)) / pool.radiusY / FOAM.lengthRatio;
    return sum + sampleGaussian(u, v);
  }, 0);
}

function paintWater(context: Context, pool: Pool): void {
  shadeRegion(context, getEllipseRegion(pool, SHORE.maxDistance), (x, y) => {
    const distance = getPoolDistance(pool, x, y);
    const ripple = sampleRipples(x, y);
    const nearness = (y - pool.y) / pool.radiusY;
    const foam = getFoam(pool, x, y, ripple) * (FOAM.baseTone + ripple * FOAM.rippleGain);
    const bedStone = sampleVoronoi(x / BED.stoneWidth, y / BED.stoneHeight);
    const shallows =
      distance ** BED.falloffExponent * (BED.baseTone + bedStone.cellValue * BED.contrast);
    const tone =
      WATER_TONE.base +
      nearness * WATER_TONE.nearnessGain +
      shallows +
      ripple * WATER_TONE.rippleGain +
      foam;
    return withAlpha(sampleRamp(WATER_RAMP, tone), smoothstep(...SHORE.alphaEdges, distance));
  });
}

/** Paints a plunge pool, the mossy ledge behind it and the cascades that feed it. */
export function paintPool(context: Context, palette: Palette, pool: Pool): void {
  const { x: centerX, radiusX, ledgeHeight } = pool;
  paintWater(context, pool);
  const edge = [-1, -LEDGE.shoulderPosition, 0, LEDGE.shoulderPosition, 1].map((u) => {
    const height = ledgeHeight * (1 - LEDGE.taper * u ** LEDGE.taperExponent);
    return { x: centerX + u * radiusX, y: getBackShore(pool, u * radiusX) - height, z: height };
  });
  paintCliff(context, palette, { edge, capRampName: 'grass', capLevel: 0.56, seed: pool.y });
  for (const { offsetX, halfWidth } of pool.cascades) {
    const shoreY = getBackShore(pool, offsetX);
    paintWaterfall(context, {
      x: centerX + offsetX,
      top: shoreY - ledgeHeight - CASCADE_OVERLAP.top,
      bottom: shoreY + CASCADE_OVERLAP.bottom,
      halfWidth,
    });
  }
}

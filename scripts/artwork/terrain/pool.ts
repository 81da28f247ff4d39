import { paintCliff } from './cliff';
import { paintWaterfall, WATER_RAMP } from './river';
import { sampleRamp, withAlpha } from '../core/color';
import { getEllipseDistance, type Ellipse } from '../core/geometry';
import { sampleGaussian, smoothstep } from '../core/math';
import { createNoise, sampleVoronoi } from '../core/noise';
import type { Palette } from '../core/palette';
import { getEllipseRegion, shadeRegion, type Context } from '../core/raster';

const sampleShore = createNoise({ width: 130, height: 50 });
const sampleRipples = createNoise({ width: 90, height: 8 });

export interface Pool extends Ellipse {
  /** Height of the mossy ledge behind the pool. */
  ledgeHeight: number;
  cascades: readonly { offsetX: number; halfWidth: number }[];
}

function getPoolDistance(pool: Pool, x: number, y: number): number {
  return getEllipseDistance(pool, x, y) + 0.14 * sampleShore(x, y);
}

/** Paints a plunge pool, the mossy ledge behind it and the cascades that feed it. */
export function paintPool(context: Context, palette: Palette, pool: Pool): void {
  const { x: centerX, radiusX, radiusY, ledgeHeight } = pool;
  const getBackShore = (offsetX: number): number =>
    pool.y - radiusY * Math.sqrt(1 - (offsetX / radiusX) ** 2);
  shadeRegion(context, getEllipseRegion(pool, 1.2), (x, y) => {
    const distance = getPoolDistance(pool, x, y);
    const ripple = sampleRipples(x, y);
    const foam = pool.cascades.reduce(
      (sum, { offsetX, halfWidth }) =>
        sum +
        sampleGaussian(
          (x - centerX - offsetX + ripple * 30) / (halfWidth * 1.6),
          (y - getBackShore(offsetX)) / radiusY / 1.3,
        ),
      0,
    );
    const bedStone = sampleVoronoi(x / 30, y / 14);
    const shallows = distance ** 4 * (0.1 + bedStone.cellValue * 0.16);
    const tone =
      0.24 +
      ((y - pool.y) / radiusY) * 0.2 +
      shallows +
      ripple * 0.05 +
      foam * (0.34 + ripple * 0.4);
    return withAlpha(sampleRamp(WATER_RAMP, tone), smoothstep(1, 0.98, distance));
  });
  const edge = [-1, -0.7, 0, 0.7, 1].map((u) => {
    const height = ledgeHeight * (1 - 0.55 * u ** 4);
    return { x: centerX + u * radiusX, y: getBackShore(u * radiusX) - height, z: height };
  });
  paintCliff(context, palette, { edge, capRampName: 'grass', capLevel: 0.56, seed: pool.y });
  for (const { offsetX, halfWidth } of pool.cascades) {
    const shoreY = getBackShore(offsetX);
    paintWaterfall(context, {
      x: centerX + offsetX,
      top: shoreY - ledgeHeight - 6,
      bottom: shoreY + 26,
      halfWidth,
    });
  }
}

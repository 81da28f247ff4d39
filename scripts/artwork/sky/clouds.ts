import { sampleRamp, withAlpha } from '../core/color';
import { Field } from '../core/field';
import type { Point, Point3 } from '../core/geometry';
import { createRandom, smoothstep, type Random } from '../core/math';
import { createNoise, sampleGrain } from '../core/noise';
import type { Palette } from '../core/palette';
import { shadeRegion, type Context } from '../core/raster';

const BILLOW = { aspect: 1.35, childCount: 5, maxLevel: 2, blurRadius: 3 };

const sampleWarpX = createNoise({ width: 40, height: 14 });
const sampleWarpY = createNoise({ width: 20, height: 20, octaveCount: 2, phase: 9 });
const sampleBaseStreaks = createNoise({ width: 200, height: 12, octaveCount: 2 });
const sampleStratusWarp = createNoise({ width: 70, height: 50, octaveCount: 2 });

interface CloudOptions extends Point {
  width: number;
  height: number;
  opacity?: number;
}

interface CumulusOptions extends CloudOptions {
  seed?: number;
  /** Fraction of `height` over which the base fades in. */
  fade?: number;
}

interface Billow extends Point3 {
  radius: number;
  level: number;
}

/** Adds an ellipsoid to the depth map and, recursively, smaller ones on its upper outline. */
function addBillow(depth: Field, { x, y, z, radius, level }: Billow, random: Random): void {
  const left = Math.max(0, Math.floor(x - radius * BILLOW.aspect));
  const right = Math.min(depth.width, x + radius * BILLOW.aspect);
  const bottom = Math.min(depth.height, y + radius);
  for (let row = Math.max(0, Math.floor(y - radius)); row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const squared = radius ** 2 - ((column - x) / BILLOW.aspect) ** 2 - (row - y) ** 2;
      if (squared > 0) depth.setMaximum(column, row, z + Math.sqrt(squared));
    }
  }
  if (level === BILLOW.maxLevel) return;
  for (let index = 0; index < BILLOW.childCount; index++) {
    const angle = random(-Math.PI, 0);
    const child = {
      x: x + Math.cos(angle) * radius * 1.1,
      y: y + Math.sin(angle) * radius * 0.8,
      z: z + radius / 4,
      radius: radius * random(0.28, 0.5),
      level: level + 1,
    };
    addBillow(depth, child, random);
  }
}

function buildDepthMap({ y, width, height, seed = y }: CumulusOptions, baseRow: number): Field {
  const random = createRandom(seed);
  const depth = new Field(Math.ceil(width + height * 2), Math.ceil(height * 1.7));
  for (let index = 0; index < (width / height) * 9; index++) {
    const u = random(-1, 1);
    const envelope = height * (0.12 + 0.88 * (1 - Math.abs(u)) ** 1.1);
    const elevation = random(0, 0.68);
    const billow = {
      x: (depth.width + u * width) / 2,
      y: baseRow - envelope * elevation,
      z: ((0.7 - elevation) * envelope) / 2,
      radius: envelope * random(0.22, 0.38),
      level: 0,
    };
    addBillow(depth, billow, random);
  }
  return depth;
}

/** Paints a flat-based cumulus. `y` is the cloud base. */
export function paintCumulus(context: Context, palette: Palette, cloud: CumulusOptions): void {
  const { height, opacity = 1, fade = 0.4 } = cloud;
  const top = Math.round(cloud.y - height * 1.45);
  const depth = buildDepthMap(cloud, cloud.y - top);
  const left = Math.round(cloud.x - depth.width / 2);
  const surface = depth.blur(BILLOW.blurRadius);
  const silhouette = Field.generate(depth.width, depth.height, (x, y) =>
    Math.sign(depth.get(x, y)),
  ).blur(BILLOW.blurRadius);
  shadeRegion(
    context,
    { left, right: left + depth.width, top, bottom: top + depth.height },
    (x, y) => {
      const column = Math.round(x - left + 7 * sampleWarpX(x, y));
      const row = Math.round(y - top + 3 * sampleWarpY(x, y));
      const coverage = silhouette.get(column, row);
      if (coverage < 0.01) return null;
      const slopeX = (surface.get(column + 2, row) - surface.get(column - 2, row)) / 4;
      const slopeY = (surface.get(column, row + 2) - surface.get(column, row - 2)) / 4;
      const diffuse =
        (-slopeX * palette.light.x * 0.8 + slopeY * 0.7) / Math.hypot(slopeX, slopeY, 1);
      const elevation = (cloud.y - y) / height;
      const grain = sampleGrain(x, y);
      const highlight = smoothstep(0.16, 0.34, diffuse + elevation * 0.25 + grain * 0.1);
      const tone = 0.3 + elevation * 0.4 + diffuse * 0.16 + highlight * 0.2;
      const baseAlpha = smoothstep(-0.08, fade, elevation + 0.1 * sampleBaseStreaks(x, y));
      return withAlpha(
        sampleRamp(palette.cloud, tone),
        opacity * baseAlpha * smoothstep(0.15, 0.95, coverage + grain * 0.12),
      );
    },
  );
}

/** Paints a long, thin cloud that is lit from below. */
export function paintStratus(
  context: Context,
  palette: Palette,
  cloud: CloudOptions & { slope?: number },
): void {
  const { width, height, opacity = 1, slope = -0.07 } = cloud;
  const extent = height * 2 + Math.abs(slope) * width;
  const sampleWisps = createNoise({ width: 330, height: 36, octaveCount: 5, phase: cloud.y });
  shadeRegion(context, { top: cloud.y - extent, bottom: cloud.y + extent }, (x, y) => {
    const skewedY = y - (x - cloud.x) * slope;
    const u = (x - cloud.x) / (width / 2);
    const v = (skewedY - cloud.y) / height;
    const squaredDistance = u * u + v * v;
    if (squaredDistance > 2.4) return null;
    const density =
      0.55 - squaredDistance * 0.8 + 0.85 * sampleWisps(x, skewedY + 9 * sampleStratusWarp(x, y));
    return withAlpha(
      sampleRamp(palette.cloud, 0.68 + v * 0.25 - density * 0.12),
      opacity * smoothstep(-0.05, 1.1, density + sampleGrain(x / 2, y) * 0.1),
    );
  });
}

import { sampleRamp, withAlpha } from '../core/color';
import { Field } from '../core/field';
import type { Point, Point3 } from '../core/geometry';
import { createRandom, smoothstep, type Random } from '../core/math';
import { createNoise, sampleGrain } from '../core/noise';
import type { Palette } from '../core/palette';
import { shadeRegion, type Context } from '../core/raster';

const BILLOW = { aspect: 1.35, childCount: 5, maxLevel: 2, blurRadius: 3 };
/** In radii of the parent billow. */
const CHILD_BILLOW = {
  offsetX: 1.1,
  offsetY: 0.8,
  radiusRange: [0.28, 0.5],
  offsetZ: 0.25,
} as const;
const CUMULUS_SHAPE = {
  mapHeightRatio: 1.7,
  billowDensity: 9,
  edgeHeight: 0.12,
  domeHeight: 0.88,
  domeExponent: 1.1,
  elevationRange: [0, 0.68],
  zeroDepthElevation: 0.7,
  radiusRange: [0.22, 0.38],
  baseRowRatio: 1.45,
  warpX: 7,
  warpY: 3,
} as const;
const SLOPE_RADIUS = 2;
const CUMULUS_LIGHT = { sideGain: 0.8, topGain: 0.7 };
const HIGHLIGHT = { edges: [0.16, 0.34], elevationGain: 0.25, grainGain: 0.1 } as const;
const CUMULUS_TONE = { base: 0.3, elevationGain: 0.4, diffuseGain: 0.16, highlightGain: 0.2 };
const CUMULUS_ALPHA = {
  minCoverage: 0.01,
  streakGain: 0.1,
  fadeStart: -0.08,
  outlineEdges: [0.15, 0.95],
  grainGain: 0.12,
} as const;
const STRATUS = {
  maxSquaredDistance: 2.4,
  warp: 9,
  centerDensity: 0.55,
  falloff: 0.8,
  wispGain: 0.85,
  grainGain: 0.1,
  alphaEdges: [-0.05, 1.1],
} as const;
const STRATUS_TONE = { base: 0.68, undersideGain: 0.25, densityDarkness: 0.12 };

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
      x: x + Math.cos(angle) * radius * CHILD_BILLOW.offsetX,
      y: y + Math.sin(angle) * radius * CHILD_BILLOW.offsetY,
      z: z + radius * CHILD_BILLOW.offsetZ,
      radius: radius * random(...CHILD_BILLOW.radiusRange),
      level: level + 1,
    };
    addBillow(depth, child, random);
  }
}

function buildDepthMap({ y, width, height, seed = y }: CumulusOptions, baseRow: number): Field {
  const random = createRandom(seed);
  const depth = new Field(
    Math.ceil(width + height * 2),
    Math.ceil(height * CUMULUS_SHAPE.mapHeightRatio),
  );
  for (let index = 0; index < (width / height) * CUMULUS_SHAPE.billowDensity; index++) {
    const u = random(-1, 1);
    const envelope =
      height *
      (CUMULUS_SHAPE.edgeHeight +
        CUMULUS_SHAPE.domeHeight * (1 - Math.abs(u)) ** CUMULUS_SHAPE.domeExponent);
    const elevation = random(...CUMULUS_SHAPE.elevationRange);
    const billow = {
      x: (depth.width + u * width) / 2,
      y: baseRow - envelope * elevation,
      z: ((CUMULUS_SHAPE.zeroDepthElevation - elevation) * envelope) / 2,
      radius: envelope * random(...CUMULUS_SHAPE.radiusRange),
      level: 0,
    };
    addBillow(depth, billow, random);
  }
  return depth;
}

function getCumulusDiffuse(surface: Field, column: number, row: number, light: Point3): number {
  const slopeX =
    (surface.get(column + SLOPE_RADIUS, row) - surface.get(column - SLOPE_RADIUS, row)) /
    (2 * SLOPE_RADIUS);
  const slopeY =
    (surface.get(column, row + SLOPE_RADIUS) - surface.get(column, row - SLOPE_RADIUS)) /
    (2 * SLOPE_RADIUS);
  const sideLight = -slopeX * light.x * CUMULUS_LIGHT.sideGain;
  const topLight = slopeY * CUMULUS_LIGHT.topGain;
  return (sideLight + topLight) / Math.hypot(slopeX, slopeY, 1);
}

function getCumulusTone(diffuse: number, elevation: number, grain: number): number {
  const highlight = smoothstep(
    ...HIGHLIGHT.edges,
    diffuse + elevation * HIGHLIGHT.elevationGain + grain * HIGHLIGHT.grainGain,
  );
  return (
    CUMULUS_TONE.base +
    elevation * CUMULUS_TONE.elevationGain +
    diffuse * CUMULUS_TONE.diffuseGain +
    highlight * CUMULUS_TONE.highlightGain
  );
}

/** Paints a flat-based cumulus. `y` is the cloud base. */
export function paintCumulus(context: Context, palette: Palette, cloud: CumulusOptions): void {
  const { height, opacity = 1, fade = 0.4 } = cloud;
  const top = Math.round(cloud.y - height * CUMULUS_SHAPE.baseRowRatio);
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
      const column = Math.round(x - left + CUMULUS_SHAPE.warpX * sampleWarpX(x, y));
      const row = Math.round(y - top + CUMULUS_SHAPE.warpY * sampleWarpY(x, y));
      const coverage = silhouette.get(column, row);
      if (coverage < CUMULUS_ALPHA.minCoverage) return null;
      const diffuse = getCumulusDiffuse(surface, column, row, palette.light);
      const elevation = (cloud.y - y) / height;
      const grain = sampleGrain(x, y);
      const tone = getCumulusTone(diffuse, elevation, grain);
      const streak = CUMULUS_ALPHA.streakGain * sampleBaseStreaks(x, y);
      const baseAlpha = smoothstep(CUMULUS_ALPHA.fadeStart, fade, elevation + streak);
      const outlineAlpha = smoothstep(
        ...CUMULUS_ALPHA.outlineEdges,
        coverage + grain * CUMULUS_ALPHA.grainGain,
      );
      return withAlpha(sampleRamp(palette.cloud, tone), opacity * baseAlpha * outlineAlpha);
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
    if (squaredDistance > STRATUS.maxSquaredDistance) return null;
    const wisps = sampleWisps(x, skewedY + STRATUS.warp * sampleStratusWarp(x, y));
    const density =
      STRATUS.centerDensity - squaredDistance * STRATUS.falloff + STRATUS.wispGain * wisps;
    const tone =
      STRATUS_TONE.base + v * STRATUS_TONE.undersideGain - density * STRATUS_TONE.densityDarkness;
    const grain = sampleGrain(x / 2, y) * STRATUS.grainGain;
    const alpha = smoothstep(...STRATUS.alphaEdges, density + grain);
    return withAlpha(sampleRamp(palette.cloud, tone), opacity * alpha);
  });
}

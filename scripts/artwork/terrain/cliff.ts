import { resamplePoints, sampleSpline, type Point3 } from '../core/geometry';
import { createRandom, generateSeed, lerp } from '../core/math';
import type { Palette } from '../core/palette';
import type { Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/sceneObject';

import { FLAT_TOP_LEVEL, paintStone, type StoneMaterial, type StoneOptions } from './stone';

const COLUMN = {
  spacing: 52,
  tierHeight: 85,
  minRadius: 38,
  maxRadius: 78,
  topDepth: 18,
  tierStepRange: [0.8, 1.6],
  heightRange: [1.15, 1.35],
  offsetXRange: [-0.4, 0.4],
  offsetYRange: [-8, 14],
  toneRange: [-0.24, -0.04],
} as const;
const PINNACLE = { widthRatio: 0.28, blockCount: 10, sideLightGain: 2 };
const MIN_TIER_HEIGHT = COLUMN.tierHeight / 3;
const BLOCK = {
  heightRange: [0.95, 0.16],
  heightExponent: 0.8,
  spreadRange: [0.3, 1],
  elevation: 0.2,
  forwardOffset: 0.06,
  widthRange: [0.55, 0.36],
  toneRange: [-0.16, 0],
} as const;

interface Cliff extends StoneMaterial {
  /** Control points of the upper edge. `z` is the height of the cliff. */
  edge: readonly Point3[];
  seed: number;
}

/** Paints tiers of overlapping rock columns below an edge. */
export function paintCliff(
  context: Context,
  palette: Palette,
  { edge, seed, ...material }: Cliff,
): void {
  const random = createRandom(seed);
  const columns: StoneOptions[] = [];
  for (const { x, y, z: height } of resamplePoints(sampleSpline(edge), COLUMN.spacing)) {
    for (
      let depth = 0;
      depth < height - MIN_TIER_HEIGHT;
      depth += COLUMN.tierHeight * random(...COLUMN.tierStepRange)
    ) {
      const radiusY = (height - depth) * random(...COLUMN.heightRange);
      columns.push({
        ...material,
        x: x + random(...COLUMN.offsetXRange) * COLUMN.spacing,
        y: y + depth + radiusY * FLAT_TOP_LEVEL + random(...COLUMN.offsetYRange),
        radiusX: random(COLUMN.minRadius, COLUMN.maxRadius),
        radiusY,
        seed: generateSeed(random),
        groundLevel: -0.2,
        flatTopAngle: COLUMN.topDepth / radiusY,
        isFractured: true,
        planeCount: 34,
        toneOffset: random(...COLUMN.toneRange),
      });
    }
  }
  for (const column of columns.sort((a, b) => a.y - b.y)) paintStone(context, palette, column);
}

interface Pinnacle extends Placement, StoneMaterial, Pick<StoneOptions, 'beddingContrast'> {
  /** Half width divided by height. */
  widthRatio?: number;
}

/** A tapering rock tower, built from upright blocks that overlap from the top down. */
export function createPinnacle(pinnacle: Pinnacle): SceneObject {
  const { x, y, height, widthRatio = PINNACLE.widthRatio } = pinnacle;
  const halfWidth = height * widthRatio;
  const paint = (context: Context, palette: Palette): void => {
    const random = createRandom(getSeed(pinnacle));
    // Exaggerated side light separates the lit and shaded faces of such steep blocks.
    const sideLit = {
      ...palette,
      light: { ...palette.light, x: palette.light.x * PINNACLE.sideLightGain },
    };
    for (let index = 0; index < PINNACLE.blockCount; index++) {
      const t = index / (PINNACLE.blockCount - 1);
      const radiusY = height * lerp(...BLOCK.heightRange, t ** BLOCK.heightExponent);
      paintStone(context, sideLit, {
        ...pinnacle,
        x: x + (index % 2 ? 1 : -1) * halfWidth * Math.sqrt(t) * random(...BLOCK.spreadRange),
        y: y - radiusY * BLOCK.elevation + t * height * BLOCK.forwardOffset,
        radiusX: halfWidth * lerp(...BLOCK.widthRange, t),
        radiusY,
        seed: generateSeed(random),
        groundLevel: 0,
        planeCount: 30,
        isFractured: true,
        toneOffset: random(...BLOCK.toneRange) + (pinnacle.toneOffset ?? 0),
      });
    }
  };
  return { x, y, height, halfWidth, paint };
}

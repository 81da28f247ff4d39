import { FLAT_TOP_LEVEL, paintStone, type StoneMaterial, type StoneOptions } from './stone';
import { resamplePoints, sampleSpline, type Point3 } from '../core/geometry';
import { createRandom, lerp } from '../core/math';
import type { Palette } from '../core/palette';
import type { Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/scene-object';

const COLUMN = { spacing: 52, tierHeight: 85, minRadius: 38, maxRadius: 78, topDepth: 18 };
const PINNACLE = { widthRatio: 0.28, blockCount: 10, sideLightGain: 2 };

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
      depth < height - COLUMN.tierHeight / 3;
      depth += COLUMN.tierHeight * random(0.8, 1.6)
    ) {
      const radiusY = (height - depth) * random(1.15, 1.35);
      columns.push({
        ...material,
        x: x + random(-0.4, 0.4) * COLUMN.spacing,
        y: y + depth + radiusY * FLAT_TOP_LEVEL + random(-8, 14),
        radiusX: random(COLUMN.minRadius, COLUMN.maxRadius),
        radiusY,
        seed: Math.floor(random(0, 999)),
        groundLevel: -0.2,
        flatTopAngle: COLUMN.topDepth / radiusY,
        isFractured: true,
        planeCount: 34,
        toneOffset: random(-0.24, -0.04),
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
      const radiusY = height * lerp(0.95, 0.16, t ** 0.8);
      paintStone(context, sideLit, {
        ...pinnacle,
        x: x + (index % 2 ? 1 : -1) * halfWidth * Math.sqrt(t) * random(0.3, 1),
        y: y - radiusY * 0.2 + t * height * 0.06,
        radiusX: halfWidth * lerp(0.55, 0.36, t),
        radiusY,
        seed: Math.floor(random(0, 999)),
        groundLevel: 0,
        planeCount: 30,
        isFractured: true,
        toneOffset: random(-0.16, 0) + (pinnacle.toneOffset ?? 0),
      });
    }
  };
  return { x, y, height, halfWidth, paint };
}

import type { Ellipse, Point } from './geometry';
import { createRandom } from './math';
import type { Palette } from './palette';
import type { Context } from './raster';

const SEEDS_PER_COLUMN = 7;
const CLUSTER = { heightRange: [0.6, 1.15], heightFalloff: 0.45, seedStride: 1000 } as const;

export type Painter = (context: Context, palette: Palette) => void;

/** Something that stands on the ground at (x, y). A hill paints its objects in order of y. */
export interface SceneObject extends Point {
  /** `height` and `halfWidth` size the cast shadow and keep the object clear of the path. */
  height: number;
  halfWidth: number;
  paint: Painter;
}

export interface Placement extends Point {
  height: number;
  /** Fixes the shape. Defaults to a value derived from the position. */
  seed?: number;
  /** Added to every tone of the object. */
  toneOffset?: number;
}

export function getSeed({ x, y, seed }: Point & { seed?: number }): number {
  return seed ?? Math.round(x * SEEDS_PER_COLUMN + y);
}

export interface ClusterOptions extends Ellipse {
  count: number;
  height: number;
  /** Vertical shear of the ellipse. */
  slope?: number;
  toneOffset?: number;
}

/** `variant` is a uniform random value in [0, 1), for choosing between species. */
type ObjectFactory = (placement: Placement, variant: number) => SceneObject;

/** Scales `placement.height` by `variant`. A higher `exponent` makes large objects rarer. */
export function varyHeight(
  placement: Placement,
  variant: number,
  { minScale, exponent }: { minScale: number; exponent: number },
): Placement {
  return { ...placement, height: placement.height * (minScale + variant ** exponent) };
}

/**
 * Scatters `count` objects in an ellipse, tallest at its centre. The seed is `x + y`, so clusters
 * that share an ellipse must shift it by a pixel.
 */
export function scatterObjects(
  createObject: ObjectFactory,
  options: ClusterOptions,
): SceneObject[] {
  const { x, y, radiusX, radiusY, count, height, slope = 0, toneOffset = 0 } = options;
  const random = createRandom(x + y);
  return Array.from({ length: count }, (_, index) => {
    const u = random(-1, 1);
    const v = random(-1, 1) * Math.sqrt(1 - u * u);
    const placement = {
      x: x + u * radiusX,
      y: y + v * radiusY + u * radiusX * slope,
      height: height * random(...CLUSTER.heightRange) * (1 - CLUSTER.heightFalloff * u * u),
      seed: (x + y) * CLUSTER.seedStride + index,
      toneOffset,
    };
    return createObject(placement, random());
  });
}

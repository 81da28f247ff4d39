import { BLACK, type Color } from '../core/color';
import { getRowRange, resamplePoints, type Point, type Point3 } from '../core/geometry';
import { getClampedItem, type Sampler } from '../core/math';
import { createNoise } from '../core/noise';
import { createMask, fillEllipse, type Context } from '../core/raster';

const EDGE_DISPLACEMENT = { x: 16, y: 5 };
const FOOTPRINT = { stride: 21, spread: 7, radiusX: 8, radiusY: 4 };
const EDGE_NOISE = { fineGain: 0.7, coarseGain: 1.6 };

const sampleFineEdge = createNoise({ width: 60, height: 16 });
const sampleCoarseEdge = createNoise({ width: 160, height: 60, octaveCount: 1 });

interface PathMaskOptions {
  canvasWidth: number;
  /** `z` is the half width. */
  samples: readonly Point3[];
  /** Flattens each stamp, which makes traverses thin and bends wide, as in true perspective. */
  foreshortening: number;
  getRoughness: (y: number) => number;
}

/** Returns the coverage of a footpath with irregular edges. */
export function createPathMask({
  canvasWidth,
  samples,
  foreshortening,
  getRoughness,
}: PathMaskOptions): Sampler {
  const maxHalfWidth = Math.max(...samples.map((sample) => sample.z));
  const getCoverage = createMask(canvasWidth, getRowRange(samples, maxHalfWidth), (context) => {
    for (const { x, y, z } of samples) {
      fillEllipse(context, { x, y, radiusX: z, radiusY: z * foreshortening }, BLACK);
    }
  });
  return (x, y) => {
    const offset =
      (sampleFineEdge(x, y) * EDGE_NOISE.fineGain +
        sampleCoarseEdge(x, y) * EDGE_NOISE.coarseGain) *
      getRoughness(y);
    return getCoverage(x + offset * EDGE_DISPLACEMENT.x, y + offset * EDGE_DISPLACEMENT.y);
  };
}

/** Paints alternating left and right footprints along `samples`. */
export function paintFootprints(context: Context, samples: readonly Point[], color: Color): void {
  const { stride, spread, radiusX, radiusY } = FOOTPRINT;
  const points = resamplePoints(samples, stride);
  points.slice(1).forEach((point, index) => {
    const previous = getClampedItem(points, index);
    const rotation = Math.atan2(point.y - previous.y, point.x - previous.x);
    const offset = index % 2 ? spread : -spread;
    const x = point.x - Math.sin(rotation) * offset;
    const y = point.y + Math.cos(rotation) * offset;
    fillEllipse(context, { x, y, radiusX, radiusY, rotation }, color);
  });
}

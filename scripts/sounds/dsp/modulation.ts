import type { Range } from './random';
import type { RenderContext, Signal } from './types';

/** Raised-cosine ramp: 0 for `progress` <= 0 and 1 for `progress` >= 1. */
export function getRampValue(progress: number): number {
  return 0.5 - 0.5 * Math.cos(Math.PI * Math.min(1, Math.max(0, progress)));
}

/** Cosine interpolation of evenly spaced `points`, for `progress` from 0 to 1. */
export function interpolatePoints(points: readonly number[], progress: number): number {
  const position = progress * (points.length - 1);
  const index = Math.floor(position);
  const startValue = points[index] ?? 0;
  const endValue = points[index + 1] ?? startValue;
  return startValue + (endValue - startValue) * getRampValue(position - index);
}

/** Creates a smooth random curve within `range` whose period is `sampleCount`. */
export function createPeriodicCurve(
  { sampleRate, sampleCount, random }: RenderContext,
  { intervalSec, range }: { intervalSec: number; range: Range },
): Signal {
  const pointCount = Math.round(sampleCount / sampleRate / intervalSec);
  const points = Array.from({ length: pointCount }, () => random.nextUniform(range));
  const closedPoints = [...points, ...points.slice(0, 1)];
  return new Float64Array(sampleCount).map((_, index) =>
    interpolatePoints(closedPoints, index / sampleCount),
  );
}

/** Returns the sample indices of a Poisson process with a per-sample rate of `ratesHz`. */
export function generateEventIndices(
  { sampleRate, random }: RenderContext,
  ratesHz: Signal,
): number[] {
  const indices: number[] = [];
  ratesHz.forEach((rateHz, index) => {
    if (random.nextBoolean(rateHz / sampleRate)) indices.push(index);
  });
  return indices;
}

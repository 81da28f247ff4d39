import { clamp, getClampedItem, lerp } from './math';
import { sampleFbm } from './noise';

const PROFILE_OCTAVE_COUNT = 5;

export interface Point {
  x: number;
  y: number;
}

/** A point with a third coordinate: the half width of a path or river, or the depth of a ridge. */
export interface Point3 extends Point {
  z: number;
}

export interface Ellipse extends Point {
  radiusX: number;
  radiusY: number;
}

export interface RowRange {
  top: number;
  bottom: number;
}

/** Returns the y of a left-to-right curve at `x`. */
export type Profile = (x: number) => number;

/** Parses the SVG `points` syntax with an optional third coordinate: `'x,y x,y,z'`. */
export function parsePoints(text: string, defaultZ = 0): Point3[] {
  return text
    .trim()
    .split(/\s+/)
    .map((token) => {
      const [x = NaN, y = NaN, z = defaultZ] = token.split(',').map(Number);
      if (Number.isNaN(x + y + z))
        throw new SyntaxError(`Expected "x,y" or "x,y,z", got "${token}".`);
      return { x, y, z };
    });
}

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

/** Returns 0 at the centre of `ellipse` and 1 on its outline. */
export function getEllipseDistance(ellipse: Ellipse, x: number, y: number): number {
  return Math.sqrt(
    ((x - ellipse.x) / ellipse.radiusX) ** 2 + ((y - ellipse.y) / ellipse.radiusY) ** 2,
  );
}

/** Samples a Catmull-Rom spline through `points`. */
export function sampleSpline(points: readonly Point3[], samplesPerSegment = 40): Point3[] {
  return Array.from({ length: (points.length - 1) * samplesPerSegment + 1 }, (_, step) => {
    const position = step / samplesPerSegment;
    return {
      x: interpolateCatmullRom(points, position, (point) => point.x),
      y: interpolateCatmullRom(points, position, (point) => point.y),
      z: interpolateCatmullRom(points, position, (point) => point.z),
    };
  });
}

/** Interpolates one component of `knots` at the fractional index `position`. */
export function interpolateCatmullRom<Knot>(
  knots: readonly Knot[],
  position: number,
  getComponent: (knot: Knot) => number,
): number {
  const index = Math.floor(position);
  const t = position - index;
  const a = getComponent(getClampedItem(knots, index - 1));
  const b = getComponent(getClampedItem(knots, index));
  const c = getComponent(getClampedItem(knots, index + 1));
  const d = getComponent(getClampedItem(knots, index + 2));
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

/** Keeps each sample that lies at least `spacing` px from the previously kept one. */
export function resamplePoints<Sample extends Point>(
  samples: readonly Sample[],
  spacing: number,
): Sample[] {
  const points: Sample[] = [];
  for (const sample of samples) {
    const previous = points.at(-1);
    if (!previous || getDistance(sample, previous) >= spacing) points.push(sample);
  }
  return points;
}

/** Returns the spline through the left-to-right `pointList`, displaced by `roughness` px of noise. */
export function createProfile(
  pointList: string,
  { roughness = 0, wavelength = 120 } = {},
): Profile {
  const samples = sampleSpline(parsePoints(pointList));
  const first = getClampedItem(samples, 0);
  const last = getClampedItem(samples, samples.length - 1);
  const rows = Array.from({ length: Math.ceil(last.x - first.x) + 1 }, (_, column) => {
    const x = first.x + column;
    const index = samples.findIndex((sample) => sample.x >= Math.min(x, last.x));
    const start = getClampedItem(samples, index - 1);
    const end = getClampedItem(samples, index);
    const y = lerp(start.y, end.y, clamp((x - start.x) / (end.x - start.x || 1)));
    return y + roughness * sampleFbm(x / wavelength, first.y, PROFILE_OCTAVE_COUNT);
  });
  return (x) => getClampedItem(rows, Math.round(x - first.x));
}

export function getRowRange(points: readonly Point[], margin = 0): RowRange {
  const rows = points.map((point) => point.y);
  return {
    top: Math.floor(Math.min(...rows) - margin),
    bottom: Math.ceil(Math.max(...rows) + margin),
  };
}

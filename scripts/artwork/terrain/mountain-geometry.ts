import { Field } from '../core/field';
import { parsePoints } from '../core/geometry';
import { clamp, createRandom, getClampedItem, lerp, type Random } from '../core/math';
import { createNoise, sampleNoise } from '../core/noise';

/** Oblique projection: screen y = baseY - altitude - z * TILT. */
export const TILT = 0.26;
/** Cells beyond each side of the canvas, whose terrain casts shadows into it. */
export const MARGIN = 120;
export const CELLS_PER_PIXEL = 2;
const BACK_DEPTH = 110;
const FLOOR_ALTITUDE = -40;
const RIDGE = { stepLength: 44, jitter: 10, radius: 1200 };
const SPUR = {
  minStep: 24,
  maxStep: 48,
  minLength: 120,
  maxLength: 380,
  maxTurn: 0.35,
  branchProbability: 0.6,
};

const sampleWarpX = createNoise({ width: 170, height: 150 });
const sampleWarpZ = createNoise({ width: 170, height: 170, phase: 40 });

interface Vertex {
  x: number;
  z: number;
  altitude: number;
}

interface Segment {
  start: Vertex;
  end: Vertex;
  isSpur: boolean;
}

interface Spur {
  start: Vertex;
  heading: number;
  length: number;
  level: number;
}

export interface MountainOptions {
  /** Point lists of `screenX,screenY,z`, with negative z toward the viewer. */
  ridges: readonly string[];
  baseY: number;
  seed: number;
  canvasWidth: number;
  /** Extent of the terrain toward the viewer, in pixels. */
  frontDepth?: number;
  /** Bounds the influence of a spur, in cells. Too small a value cuts tall peaks vertically. */
  spurRadius?: number;
  /** Lower values give broader, calmer faces. */
  spurProbability?: number;
}

export interface Mountain {
  altitudes: Field;
  smoothed: Field;
  /** The row of `altitudes` at z = 0. */
  originRow: number;
  baseY: number;
  maxAltitude: number;
}

function buildSpur(spur: Spur, random: Random): Segment[] {
  const segments: Segment[] = [];
  let { start, heading } = spur;
  let distance = 0;
  while (distance < spur.length && start.altitude > 0) {
    const step = random(SPUR.minStep, SPUR.maxStep);
    heading += random(-SPUR.maxTurn, SPUR.maxTurn);
    const descent = distance === 0 ? random(0.8, 1.05) : random(0.5, 1.1) + spur.level * 0.08;
    const end = {
      x: start.x + Math.cos(heading) * step,
      z: start.z + Math.sin(heading) * step,
      altitude: start.altitude - step * descent,
    };
    segments.push({ start, end, isSpur: true });
    if (spur.level === 0 && random() < SPUR.branchProbability) {
      const turn = (random() < 0.5 ? -1 : 1) * random(0.6, 1.1);
      segments.push(
        ...buildSpur(
          { start: end, heading: heading + turn, length: spur.length * 0.45, level: 1 },
          random,
        ),
      );
    }
    start = end;
    distance += step;
  }
  return segments;
}

/** Subdivides an authored ridge and branches spurs off both of its sides. */
function buildRidge(ridge: readonly Vertex[], spurProbability: number, random: Random): Segment[] {
  const segments: Segment[] = [];
  let start = getClampedItem(ridge, 0);
  ridge.slice(1).forEach((to, index) => {
    const from = getClampedItem(ridge, index);
    const heading = Math.atan2(to.z - from.z, to.x - from.x);
    const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.z - from.z) / RIDGE.stepLength);
    for (let step = 1; step <= stepCount; step++) {
      const getCoordinate = (axis: keyof Vertex): number =>
        lerp(from[axis], to[axis], step / stepCount) +
        (step < stepCount ? random(-RIDGE.jitter, RIDGE.jitter) : 0);
      const end = {
        x: getCoordinate('x'),
        z: getCoordinate('z'),
        altitude: getCoordinate('altitude'),
      };
      segments.push({ start, end, isSpur: false });
      for (const side of [-1, 1]) {
        if (random() >= spurProbability) continue;
        const spur = {
          start: end,
          heading: heading + side * random(0.8, 1.4),
          length: random(SPUR.minLength, SPUR.maxLength),
          level: 0,
        };
        segments.push(...buildSpur(spur, random));
      }
      start = end;
    }
  });
  return segments;
}

/** Raises `envelope` to the slopes that descend from `segment`, within `maxRadius` cells. */
function addSlopes(
  envelope: Field,
  { start, end }: Segment,
  originRow: number,
  maxRadius: number,
): void {
  const slopeLength = (Math.max(start.altitude, end.altitude) - FLOOR_ALTITUDE) / 1.1;
  const radius = Math.min(maxRadius, slopeLength) + SPUR.maxStep;
  const [deltaX, deltaZ] = [end.x - start.x, end.z - start.z];
  const squaredLength = deltaX * deltaX + deltaZ * deltaZ;
  const [startColumn, startRow] = [start.x + MARGIN, start.z + originRow];
  const firstColumn = Math.max(0, Math.floor(startColumn - radius));
  const lastColumn = Math.min(envelope.width, startColumn + radius);
  const lastRow = Math.min(envelope.height, startRow + radius);
  for (let row = Math.max(0, Math.floor(startRow - radius)); row < lastRow; row++) {
    for (let column = firstColumn; column < lastColumn; column++) {
      const x = column - startColumn;
      const z = row - startRow;
      const t = clamp((x * deltaX + z * deltaZ) / squaredLength);
      const offsetX = x - t * deltaX;
      const offsetZ = z - t * deltaZ;
      const distance = Math.sqrt(offsetX * offsetX + offsetZ * offsetZ);
      const steepness = 1.08 + 24 / (distance + 50);
      envelope.setMaximum(
        column,
        row,
        lerp(start.altitude, end.altitude, t) - distance * steepness,
      );
    }
  }
}

/** Builds a heightfield from branching ridges. It does not depend on the lighting. */
export function buildMountain(options: MountainOptions): Mountain {
  const {
    baseY,
    seed,
    canvasWidth,
    frontDepth = 420,
    spurRadius = 300,
    spurProbability = 0.45,
  } = options;
  const width = canvasWidth * CELLS_PER_PIXEL + MARGIN * 2;
  const originRow = frontDepth * CELLS_PER_PIXEL;
  const depth = originRow + BACK_DEPTH * CELLS_PER_PIXEL;
  const ridges = options.ridges.map((ridge) =>
    parsePoints(ridge).map(({ x, y, z }) => ({
      x: x * CELLS_PER_PIXEL,
      z: z * CELLS_PER_PIXEL,
      altitude: (baseY - y - z * TILT) * CELLS_PER_PIXEL,
    })),
  );
  const random = createRandom(seed);
  const envelope = new Field(width, depth, FLOOR_ALTITUDE);
  for (const segment of ridges.flatMap((ridge) => buildRidge(ridge, spurProbability, random))) {
    addSlopes(envelope, segment, originRow, segment.isSpur ? spurRadius : RIDGE.radius);
  }
  const altitudes = Field.generate(width, depth, (column, row) => {
    const erosion = 3 * Math.abs(sampleNoise(column / 70, row / 130));
    return (
      envelope.sampleBilinear(
        column + 10 * sampleWarpX(column, row),
        row + 7 * sampleWarpZ(column, row),
      ) - erosion
    );
  });
  const maxAltitude = Math.max(...ridges.flat().map((vertex) => vertex.altitude));
  return { altitudes, smoothed: altitudes.blur(18), originRow, baseY, maxAltitude };
}

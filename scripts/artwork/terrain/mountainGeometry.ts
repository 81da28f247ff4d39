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
  firstDescentRange: [0.8, 1.05],
  descentRange: [0.5, 1.1],
  descentPerLevel: 0.08,
  leftBranchProbability: 0.5,
  branchTurnRange: [0.6, 1.1],
  branchLengthRatio: 0.45,
  headingRange: [0.8, 1.4],
} as const;
const SLOPE = { meanSteepness: 1.1, baseSteepness: 1.08, crestGain: 24, crestWidth: 50 };
const EROSION = { depth: 3, width: 70, length: 130 };
const WARP = { x: 10, z: 7 };
const SMOOTHING_RADIUS = 18;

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

interface MountainOptions {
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
    const descent =
      distance === 0
        ? random(...SPUR.firstDescentRange)
        : random(...SPUR.descentRange) + spur.level * SPUR.descentPerLevel;
    const end = {
      x: start.x + Math.cos(heading) * step,
      z: start.z + Math.sin(heading) * step,
      altitude: start.altitude - step * descent,
    };
    segments.push({ start, end, isSpur: true });
    if (spur.level === 0 && random() < SPUR.branchProbability) {
      const turn =
        (random() < SPUR.leftBranchProbability ? -1 : 1) * random(...SPUR.branchTurnRange);
      segments.push(
        ...buildSpur(
          {
            start: end,
            heading: heading + turn,
            length: spur.length * SPUR.branchLengthRatio,
            level: 1,
          },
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
          heading: heading + side * random(...SPUR.headingRange),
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
  const slopeLength =
    (Math.max(start.altitude, end.altitude) - FLOOR_ALTITUDE) / SLOPE.meanSteepness;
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
      const steepness = SLOPE.baseSteepness + SLOPE.crestGain / (distance + SLOPE.crestWidth);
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
    const erosion =
      EROSION.depth * Math.abs(sampleNoise(column / EROSION.width, row / EROSION.length));
    return (
      envelope.sampleBilinear(
        column + WARP.x * sampleWarpX(column, row),
        row + WARP.z * sampleWarpZ(column, row),
      ) - erosion
    );
  });
  const maxAltitude = Math.max(...ridges.flat().map((vertex) => vertex.altitude));
  return { altitudes, smoothed: altitudes.blur(SMOOTHING_RADIUS), originRow, baseY, maxAltitude };
}

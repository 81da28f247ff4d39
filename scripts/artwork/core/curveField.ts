import { Field } from './field';
import { getDistance, resamplePoints, type Point3, type RowRange } from './geometry';
import { clamp, getClampedItem, lerp, type Sampler } from './math';

const CELL_SIZE = 4;
const SEGMENT_LENGTH = 20;

/** Coordinates relative to the nearest point of a curve, in pixels. */
export interface CurveField {
  getDistance: Sampler;
  /** The distance, with opposite signs on the two sides of the curve. */
  getOffset: Sampler;
  getArcLength: Sampler;
  getHalfWidth: Sampler;
}

/** `z` of each sample is the half width of the curve. */
export function buildCurveField(
  samples: readonly Point3[],
  width: number,
  { top, bottom }: RowRange,
): CurveField {
  const points = resamplePoints(samples, SEGMENT_LENGTH);
  const createField = (initialValue = 0): Field =>
    new Field(
      Math.ceil(width / CELL_SIZE) + 1,
      Math.ceil((bottom - top) / CELL_SIZE),
      initialValue,
    );
  const distances = createField(Infinity);
  const offsets = createField();
  const arcLengths = createField();
  const halfWidths = createField();
  let arcLength = 0;
  points.slice(1).forEach((end, index) => {
    const start = getClampedItem(points, index);
    const length = getDistance(start, end);
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    for (let row = 0; row < distances.height; row++) {
      for (let column = 0; column < distances.width; column++) {
        const x = column * CELL_SIZE - start.x;
        const y = row * CELL_SIZE + top - start.y;
        const t = clamp((x * deltaX + y * deltaY) / (length * length));
        const offsetX = x - t * deltaX;
        const offsetY = y - t * deltaY;
        const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
        if (distance >= distances.get(column, row)) continue;
        distances.set(column, row, distance);
        offsets.set(column, row, distance * Math.sign(x * deltaY - y * deltaX));
        arcLengths.set(column, row, arcLength + t * length);
        halfWidths.set(column, row, lerp(start.z, end.z, t));
      }
    }
    arcLength += length;
  });
  const toSampler =
    (field: Field): Sampler =>
    (x, y) =>
      field.sampleBilinear(x / CELL_SIZE, (y - top) / CELL_SIZE);
  return {
    getDistance: toSampler(distances),
    getOffset: toSampler(offsets),
    getArcLength: toSampler(arcLengths),
    getHalfWidth: toSampler(halfWidths),
  };
}

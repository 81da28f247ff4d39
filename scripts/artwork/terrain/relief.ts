import { Field } from '../core/field';
import type { Point3, RowRange } from '../core/geometry';
import { smoothstep, type Sampler } from '../core/math';

import { computeShadowAltitudes } from './shadow';

/** Rows of the painting per unit of distance on level ground. */
const FORESHORTENING = 0.7;
/** Columns left of the canvas, whose terrain casts shadows into it. */
const MARGIN = 160;
const SLOPE_RADIUS = 2;
const EXPOSURE = { shadowDepthEdges: [5, 0] } as const;

interface ReliefOptions extends RowRange {
  width: number;
  light: Point3;
  /** The ground at (x, groundY) appears on row `groundY - altitude`. */
  getAltitude: Sampler;
  /** Lower bound of the altitude on row `top`, and upper bound on row `bottom`. */
  minAltitude: number;
  maxAltitude: number;
  /** Slope of the light. Smaller values cast longer shadows. */
  shadowDescent?: number;
}

export interface ReliefSample {
  groundY: number;
  altitude: number;
  /** 0 on level ground, toward 1 on a vertical face. */
  steepness: number;
  /** Cosine of the angle between the surface normal and the light. */
  diffuse: number;
  /** 0 in cast shadow, 1 in light. */
  exposure: number;
}

/** Returns the surface that is visible at a pixel. */
export type Relief = (x: number, y: number) => ReliefSample;

/** Returns, per pixel, the fractional row of `altitudes` that is visible there. */
function projectRows(
  altitudes: Field,
  nearY: number,
  { width, top, bottom }: ReliefOptions,
): Field {
  const visibleRows = new Field(width, bottom - top, altitudes.height);
  for (let x = 0; x < width; x++) {
    let y = bottom - 1;
    let previousY = bottom;
    for (let row = 0; row < altitudes.height; row++) {
      const projectedY = nearY - row - altitudes.get(x + MARGIN, row);
      for (; y >= Math.max(projectedY, top); y--) {
        visibleRows.set(x, y - top, row - (y - projectedY) / (previousY - projectedY));
      }
      previousY = projectedY;
    }
  }
  return visibleRows;
}

/** Projects a heightfield obliquely and lights it, with cast shadows. */
export function buildRelief(options: ReliefOptions): Relief {
  const { width, top, bottom, light, getAltitude, minAltitude, maxAltitude, shadowDescent } =
    options;
  const nearY = bottom + maxAltitude;
  const altitudes = Field.generate(
    width + MARGIN + SLOPE_RADIUS,
    nearY - top - minAltitude,
    (column, row) => getAltitude(column - MARGIN, nearY - row),
  );
  const shadow = computeShadowAltitudes(altitudes, light, shadowDescent);
  const visibleRows = projectRows(altitudes, nearY, options);
  return (x, y) => {
    const exactRow = visibleRows.get(Math.round(x), Math.round(y) - top);
    const column = Math.round(x) + MARGIN;
    const row = Math.round(exactRow);
    const riseX =
      altitudes.get(column + SLOPE_RADIUS, row) - altitudes.get(column - SLOPE_RADIUS, row);
    const riseZ =
      altitudes.get(column, row + SLOPE_RADIUS) - altitudes.get(column, row - SLOPE_RADIUS);
    const slopeX = riseX / (2 * SLOPE_RADIUS);
    const slopeZ = (riseZ / (2 * SLOPE_RADIUS)) * FORESHORTENING;
    const normalY = 1 / Math.sqrt(slopeX * slopeX + slopeZ * slopeZ + 1);
    return {
      groundY: nearY - exactRow,
      altitude: nearY - exactRow - y,
      steepness: 1 - normalY,
      diffuse: (light.y - slopeX * light.x - slopeZ * light.z) * normalY,
      exposure: smoothstep(
        ...EXPOSURE.shadowDepthEdges,
        shadow.get(column, row) - altitudes.get(column, row),
      ),
    };
  };
}

/** Quantises `altitude` into level steps. The riser takes the last `riserRatio` of each step. */
export function quantizeAltitude(
  altitude: number,
  { stepHeight, riserRatio }: { stepHeight: number; riserRatio: number },
): number {
  const level = Math.floor(altitude / stepHeight);
  return stepHeight * (level + smoothstep(1 - riserRatio, 1, altitude / stepHeight - level));
}

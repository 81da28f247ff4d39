import { withAlpha, type Color } from '../core/color';
import { getRowRange, type Point } from '../core/geometry';
import { clamp } from '../core/math';
import { createNoise } from '../core/noise';
import { shadeRegion, type Context } from '../core/raster';

/** Displaces every edge, in pixels, so that no line is ruler-straight. */
const WOBBLE = 2.4;

const sampleWobble = createNoise({ width: 46, height: 46 });

/** A flat rectangle in space, which projects to a parallelogram. */
export interface Panel {
  origin: Point;
  /** Projected displacement per unit of u and of v. */
  uAxis: Point;
  vAxis: Point;
  width: number;
  height: number;
  /** Above this v the panel narrows to a point, as a gable does. */
  taperStart?: number;
}

export function movePoint(point: Point, axis: Point, distance: number): Point {
  return { x: point.x + axis.x * distance, y: point.y + axis.y * distance };
}

/** Fills `panel` with `getColor(u, v)`, for u in [0, width] and v in [0, height]. */
export function paintPanel(
  context: Context,
  panel: Panel,
  getColor: (u: number, v: number) => Color,
): void {
  const { origin, uAxis, vAxis, width, height, taperStart } = panel;
  const base = [origin, movePoint(origin, uAxis, width)];
  const corners = [...base, ...base.map((corner) => movePoint(corner, vAxis, height))];
  const columns = corners.map((corner) => corner.x);
  const margin = WOBBLE * 2;
  const region = {
    ...getRowRange(corners, margin),
    left: Math.min(...columns) - margin,
    right: Math.max(...columns) + margin,
  };
  const determinant = uAxis.x * vAxis.y - uAxis.y * vAxis.x;
  shadeRegion(context, region, (x, y) => {
    const offsetX = x - origin.x + WOBBLE * sampleWobble(x, y);
    const offsetY = y - origin.y + WOBBLE * sampleWobble(y, x);
    const u = (offsetX * vAxis.y - offsetY * vAxis.x) / determinant;
    const v = (offsetY * uAxis.x - offsetX * uAxis.y) / determinant;
    const taper =
      taperStart === undefined ? 0 : (clamp((v - taperStart) / (height - taperStart)) * width) / 2;
    const alpha = clamp(Math.min(u - taper, width - taper - u, v, height - v) + 1);
    return alpha > 0 ? withAlpha(getColor(u, v), alpha) : null;
  });
}

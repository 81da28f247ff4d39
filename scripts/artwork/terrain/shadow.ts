import { Field } from '../core/field';
import type { Point3 } from '../core/geometry';
import { lerp } from '../core/math';

/** Caps the slope of the light, so that shadows stay long under a high sun. */
const MAX_DESCENT = 0.55;
const UNSHADOWED = -1e4;

/**
 * Sweeps away from `light` and returns, per cell, the altitude below which the cell is in cast
 * shadow. Row 0 of `altitudes` is nearest to the viewer.
 */
export function computeShadowAltitudes(
  altitudes: Field,
  light: Point3,
  descent = Math.min(MAX_DESCENT, light.y / Math.abs(light.x)),
): Field {
  const { width, height } = altitudes;
  const shadow = new Field(width, height, UNSHADOWED);
  const direction = light.x < 0 ? 1 : -1;
  const drift = Math.abs(light.z / light.x);
  const getOccluder = (column: number, row: number): number =>
    Math.max(shadow.get(column, row), altitudes.get(column, row));
  for (let row = 1; row < height; row++) {
    for (let step = 1; step < width; step++) {
      const column = direction > 0 ? step : width - 1 - step;
      const previous = column - direction;
      shadow.set(
        column,
        row,
        lerp(getOccluder(previous, row), getOccluder(previous, row - 1), drift) - descent,
      );
    }
  }
  return shadow;
}

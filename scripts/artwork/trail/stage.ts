import type { Point, Point3, RowRange } from '../core/geometry';
import type { Palette } from '../core/palette';
import type { Context } from '../core/raster';
import type { Landscape } from '../terrain/hillTypes';

export const WIDTH = 1170;
export const STAGE_HEIGHT = 3200;

/**
 * The rows that a stage paints, with 0 at its top. Its trees and mist reach into the stage above,
 * and its ground continues behind the first crest of the stage below.
 */
export const LAYER_ROWS: RowRange = { top: -700, bottom: STAGE_HEIGHT + 400 };

export type Series = 'main' | 'continuation';

/** What a stage paints with, in the coordinates of the stage. */
export interface StageScene extends Landscape {
  context: Context;
  /** The route within `LAYER_ROWS`, from the bottom up. `z` is the half width of the path. */
  route: readonly Point3[];
  /** The palette of the stage, blended toward that of a neighbour near the top and bottom. */
  getPalette: (y: number) => Palette;
}

export interface Stage {
  series: Series;
  stepCount: number;
  palette: Palette;
  /** Control points `x,y` or `x,y,halfWidth` of the path, from the bottom up. */
  route: string;
  /** Side paths without markers, as `x,y,halfWidth`. */
  branches?: readonly string[];
  /** Centre and side length of the square that the thumbnail shows. */
  landmark: Point & { size: number };
  /** Scale of grass, flowers and brush strokes. */
  detailScale?: number;
  /** Strength of the cloud shadows in [0, 1]. A stage that shows sky needs 0. */
  cloudShadow: number;
  paint: (scene: StageScene) => void;
}

import type { Color } from '../core/color';
import type { Ellipse, Profile, RowRange } from '../core/geometry';
import type { Sampler } from '../core/math';
import type { Palette } from '../core/palette';
import type { Painter, SceneObject } from '../core/sceneObject';

/** What all hills of one painting share. */
export interface Landscape {
  /** Coverage of the footpath. */
  getPath: Sampler;
  /** Perspective scale of the details on row `y`; about 1 in the foreground. */
  getScale: (y: number) => number;
}

/** Replaces parts of the default surface, which is evenly lit grass. */
export interface Ground {
  /** Adjusts the tone that the ground, the path and the ground cover share. */
  adjustTone?: (x: number, y: number, tone: number) => number;
  getColor?: (palette: Palette, x: number, y: number, tone: number) => Color;
  /** True where no grass, flower or pebble may stand. */
  isBare?: (x: number, y: number) => boolean;
  /** Multiplies the coverage of the path. */
  getPathOpacity?: Sampler;
}

export interface Hill extends RowRange {
  getCrest: Profile;
  crestTone: number;
  /** The tone at `falloff` px below the crest. */
  hollowTone: number;
  falloff: number;
  seed: number;
  haze?: number;
  ground?: Ground;
  grassDensity?: number;
  flowerDensity?: number;
  pebbleDensity?: number;
  /** Areas without ground cover. */
  clearings?: readonly Ellipse[];
  objects?: readonly SceneObject[];
  /** Runs after the ground and before the objects, for water and tracks. */
  paintSurface?: Painter;
}

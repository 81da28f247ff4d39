import {
  createProfile,
  resamplePoints,
  type Point3,
  type Profile,
  type RowRange,
} from '../core/geometry';
import { lerp, type Sampler } from '../core/math';
import { createNoise } from '../core/noise';
import type { Painter, SceneObject } from '../core/sceneObject';
import { paintMist } from '../sky/atmosphere';
import { paintHill } from '../terrain/hill';
import type { Hill } from '../terrain/hillTypes';
import { buildRelief, type Relief } from '../terrain/relief';

import { LAYER_ROWS, WIDTH, type StageScene } from './stage';

const DEFAULT_HILL = { crestTone: 0.92, hollowTone: 0.38, falloff: 520, haze: 0.04 };
const DEFAULT_ROUGHNESS = 7;
const MIST = { height: 120, opacity: 0.3, crestPosition: 0.75 };
const ROUTE_TEST_SPACING = 16;
const UNDULATION = { stepX: 30, stepY: 40, contrast: 0.55 };
/** Rows by which a slope continues below the lowest point of the next crest. */
const CREST_OVERLAP = 2;
/** Approximates the outline of any object, to test whether it hides the route. */
const SILHOUETTE = { taper: 0.8, minWidthRatio: 0.2 };

const sampleHummocks = createNoise({ width: 900, height: 460, octaveCount: 2 });

/** One hill of a stage. It reaches down behind the crest of the next slope. */
export interface Slope extends Partial<Omit<Hill, 'getCrest' | 'top'>> {
  /** Left-to-right control points `x,y`. */
  crest: string;
  roughness?: number;
  /** Opacity of the mist in the hollow behind the crest. */
  mistOpacity?: number;
  mistHeight?: number;
  /** Unlike `objects`, these are dropped on bare ground and where they would hide the path. */
  scenery?: readonly SceneObject[];
  /** Runs after the objects. */
  paintOverlay?: Painter;
}

function getCrestRows(getCrest: Profile): RowRange {
  const rows = Array.from({ length: WIDTH }, (_, x) => getCrest(x));
  return {
    top: Math.floor(Math.min(...rows)),
    bottom: Math.ceil(Math.max(...rows)) + CREST_OVERLAP,
  };
}

function createCrest({ crest, roughness = DEFAULT_ROUGHNESS }: Slope): Profile {
  return createProfile(crest, { roughness });
}

function hidesRoute(object: SceneObject, route: readonly Point3[]): boolean {
  return route.some(({ x, y, z: halfWidth }) => {
    const elevation = object.y - y;
    if (elevation < -halfWidth || elevation > object.height) return false;
    const taper = 1 - SILHOUETTE.taper * Math.min(1, elevation / object.height) ** 2;
    return (
      Math.abs(x - object.x) <
      halfWidth + object.halfWidth * Math.max(SILHOUETTE.minWidthRatio, taper)
    );
  });
}

/** Paints `slopes` from the farthest to the nearest, with mist between them. */
export function paintSlopes(scene: StageScene, slopes: readonly Slope[]): void {
  const { context } = scene;
  const route = resamplePoints(scene.route, ROUTE_TEST_SPACING);
  slopes.forEach((slope, index) => {
    const { objects = [], scenery = [], mistOpacity = MIST.opacity, ground } = slope;
    const getCrest = createCrest(slope);
    const crestRows = getCrestRows(getCrest);
    const nextSlope = slopes[index + 1];
    const { top } = crestRows;
    const { bottom } = nextSlope ? getCrestRows(createCrest(nextSlope)) : LAYER_ROWS;
    const palette = scene.getPalette((top + bottom) / 2);
    const keptScenery = scenery.filter((object) => {
      const { x, y } = object;
      const isOnGround = y > getCrest(x) && !ground?.isBare?.(x, y) && scene.getPath(x, y) === 0;
      return isOnGround && !hidesRoute(object, route);
    });
    if (mistOpacity > 0) {
      paintMist(context, palette, {
        y: lerp(top, crestRows.bottom, MIST.crestPosition),
        height: slope.mistHeight ?? MIST.height,
        opacity: mistOpacity,
      });
    }
    const hill = {
      ...DEFAULT_HILL,
      getCrest,
      top,
      bottom,
      seed: Math.abs(top),
      ...slope,
      objects: [...objects, ...keptScenery],
    };
    paintHill(context, palette, hill, scene);
    slope.paintOverlay?.(context, palette);
  });
}

interface StageReliefOptions {
  getAltitude: Sampler;
  minAltitude: number;
  maxAltitude: number;
  shadowDescent?: number;
}

/** Builds a relief that covers the whole layer of a stage. */
export function buildStageRelief(scene: StageScene, options: StageReliefOptions): Relief {
  return buildRelief({ ...LAYER_ROWS, width: WIDTH, light: scene.getPalette(0).light, ...options });
}

/** A `Ground.adjustTone` that suggests low hummocks on a slope too long for one gradient. */
export function addUndulation(x: number, y: number, tone: number): number {
  const { stepX, stepY, contrast } = UNDULATION;
  return tone + contrast * (sampleHummocks(x + stepX, y + stepY) - sampleHummocks(x, y));
}

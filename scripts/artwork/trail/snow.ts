import { parseRamp, sampleRamp, withAlpha } from '../core/color';
import { parsePoints, resamplePoints, type RowRange } from '../core/geometry';
import { getFraction, smoothstep } from '../core/math';
import { createNoise } from '../core/noise';
import type { Painter, SceneObject } from '../core/sceneObject';
import { createRoutePole } from '../structures/wayside';
import { createPinnacle } from '../terrain/cliff';
import { paintFootprints } from '../terrain/path';

import type { Slope } from './slopes';
import type { StageScene } from './stage';

/** Takes the place of `palette.grass` in the stages that lie under snow. */
export const SNOW_RAMP = parseRamp('#5666a0 #7886bc #a4acd6 #dcd6e6 #fbeae2 #fffaf0');
/** Rock in the blue light that snow reflects. */
export const SNOWLIT_STONE_RAMP = parseRamp('#414c7c #666c9a #a898ac #f3d4c0');
const POLE = { spacing: 520, offsetY: -62, height: 84 };
const FOOTPRINT_OPACITY = 0.6;
const TRACK_DARKNESS = 0.08;
const DRIFT = {
  spacing: 120,
  slant: 0.22,
  warp: 66,
  darkness: 0.36,
  crestEdges: [0, 0.03],
  strengthEdges: [-0.15, 0.4],
  rippleGain: 0.05,
} as const;
const FOOTPRINT_TONE = 0.35;

const sampleDriftWarp = createNoise({ width: 420, height: 520, octaveCount: 2 });
const sampleDriftStrength = createNoise({ width: 520, height: 100, octaveCount: 1 });
const sampleWindRipples = createNoise({ width: 130, height: 12, octaveCount: 2 });

/** Returns a painter of footprints along the route between `top` and `bottom`. */
export function createTrackPainter(scene: StageScene, { top, bottom }: RowRange): Painter {
  const samples = scene.route.filter(({ y }) => y > top && y < bottom);
  return (context, palette) =>
    paintFootprints(
      context,
      samples,
      withAlpha(sampleRamp(palette.rock, FOOTPRINT_TONE), FOOTPRINT_OPACITY),
    );
}

/** Returns poles beside the route between `top` and `bottom`. */
export function createRoutePoles(scene: StageScene, { top, bottom }: RowRange): SceneObject[] {
  const samples = scene.route.filter(({ y }) => y > top && y < bottom);
  return resamplePoints(samples, POLE.spacing)
    .map(({ x, y }) => createRoutePole({ x, y: y + POLE.offsetY, height: POLE.height }))
    .filter(({ x, y }) => scene.getPath(x, y) === 0);
}

/** Returns the options of a wind-carved snow slope. The snow takes `palette.grass`. */
export function createSnowSlope(scene: StageScene): Omit<Slope, 'crest'> {
  const adjustTone = (x: number, y: number, tone: number): number => {
    const phase = (y + x * DRIFT.slant + DRIFT.warp * sampleDriftWarp(x, y)) / DRIFT.spacing;
    const position = getFraction(phase);
    const leeShadow = smoothstep(...DRIFT.crestEdges, position) * (1 - position) ** 2;
    const crestY = Math.floor(phase) * DRIFT.spacing;
    const strength = smoothstep(...DRIFT.strengthEdges, sampleDriftStrength(x, crestY));
    const ripples = sampleWindRipples(x, y + x * DRIFT.slant) * DRIFT.rippleGain;
    return (
      tone - leeShadow * strength * DRIFT.darkness + ripples - scene.getPath(x, y) * TRACK_DARKNESS
    );
  };
  return {
    crestTone: 1.1,
    hollowTone: 0.4,
    falloff: 640,
    roughness: 4,
    grassDensity: 0,
    haze: 0,
    mistOpacity: 0.12,
    ground: { adjustTone, isBare: (x, y) => scene.getPath(x, y) > 0, getPathOpacity: () => 0 },
  };
}

/** Returns snow-capped crags. `pointList` holds `x,y,height` for each. */
export function createCrags(pointList: string): SceneObject[] {
  return parsePoints(pointList).map(({ x, y, z: height }) =>
    createPinnacle({
      x,
      y,
      height,
      widthRatio: 0.42,
      toneOffset: -0.2,
      capRampName: 'grass',
      capLevel: 1.12,
      capToneOffset: 0.4,
    }),
  );
}

import { parseHex, sampleRamp } from '../core/color';
import { parsePoints, resamplePoints, sampleSpline, type Point } from '../core/geometry';
import { createRandom, generateSeed } from '../core/math';
import type { Palette } from '../core/palette';
import { fillPolygon, type Context } from '../core/raster';
import { getSeed, type Placement, type SceneObject } from '../core/sceneObject';
import { paintGlow } from '../sky/atmosphere';
import { paintStone } from '../terrain/stone';

import { paintPost } from './timber';
import { LAMPLIGHT } from './wall';

const FIELD_WALL = { stoneSpacing: 17, courseCount: 4, courseHeight: 9, samplesPerSegment: 120 };
const PENNANT = { color: parseHex('#c8553d'), outline: parsePoints('0,0 14,5 32,7 16,14 0,19') };
const LANTERN = {
  glass: parsePoints('-5,0 -8,-19 8,-19 5,0'),
  cap: parsePoints('-11,-18 0,-28 11,-18'),
  glowTone: 0.45,
  groundGlowAspect: 0.4,
  flameHeight: 10,
  capTone: 0.2,
};
const WALL_STONE = {
  offsetXRange: [-6, 6],
  offsetYRange: [-2, 2],
  radiusXRange: [12, 18],
  radiusYRange: [7, 10],
  toneRange: [-0.3, -0.14],
  tonePerCourse: 0.08,
} as const;

/** A dry-stone wall along the spline through `pointList`, as one object per stack of stones. */
export function createFieldWall(pointList: string): SceneObject[] {
  const { stoneSpacing, courseCount, courseHeight } = FIELD_WALL;
  const samples = sampleSpline(parsePoints(pointList), FIELD_WALL.samplesPerSegment);
  return resamplePoints(samples, stoneSpacing).map(({ x, y }) => {
    const paint = (context: Context, palette: Palette): void => {
      const random = createRandom(getSeed({ x, y }));
      for (let course = 0; course < courseCount; course++) {
        paintStone(context, palette, {
          x: x + random(...WALL_STONE.offsetXRange),
          y: y - course * courseHeight + random(...WALL_STONE.offsetYRange),
          radiusX: random(...WALL_STONE.radiusXRange),
          radiusY: random(...WALL_STONE.radiusYRange),
          seed: generateSeed(random),
          toneOffset: random(...WALL_STONE.toneRange) + course * WALL_STONE.tonePerCourse,
          planeCount: 16,
        });
      }
    };
    return { x, y, height: courseCount * courseHeight, halfWidth: stoneSpacing, paint };
  });
}

/** A pole with a pennant, which marks the route over snow and ice. */
export function createRoutePole(pole: Placement): SceneObject {
  const paint = (context: Context, palette: Palette): void => {
    paintPost(context, palette, { ...pole, width: 4 });
    fillPolygon(
      context,
      PENNANT.outline.map(({ x, y }) => ({ x: pole.x + x, y: pole.y - pole.height + y })),
      PENNANT.color,
    );
  };
  return { ...pole, halfWidth: 9, paint };
}

export function createStreetLamp(lamp: Placement): SceneObject {
  const { x, y, height } = lamp;
  const paint = (context: Context, palette: Palette): void => {
    const color = sampleRamp(LAMPLIGHT, LANTERN.glowTone);
    const moveToTop = (point: Point): Point => ({ x: x + point.x, y: y - height + point.y });
    paintGlow(context, {
      x,
      y,
      radiusX: height,
      radiusY: height * LANTERN.groundGlowAspect,
      color,
      opacity: 0.38,
    });
    paintPost(context, palette, { ...lamp, width: 5 });
    paintGlow(context, {
      x,
      y: y - height - LANTERN.flameHeight,
      radiusX: 38,
      radiusY: 38,
      color,
      opacity: 0.6,
    });
    fillPolygon(context, LANTERN.glass.map(moveToTop), sampleRamp(LAMPLIGHT, 1));
    fillPolygon(context, LANTERN.cap.map(moveToTop), sampleRamp(palette.wood, LANTERN.capTone));
  };
  return { x, y, height, halfWidth: 4, paint };
}

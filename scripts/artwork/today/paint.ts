import { applyBrushStrokes, applyPaperTexture } from '../core/brush';
import { createProfile } from '../core/geometry';
import { createNoise } from '../core/noise';
import { PALETTES, type Lighting, type Palette } from '../core/palette';
import { createContext, shadeRegion, type Context } from '../core/raster';
import { paintForestRidge } from '../plants/conifer';
import { paintLightRays, paintMist } from '../sky/atmosphere';
import { paintCumulus, paintStratus } from '../sky/clouds';
import {
  paintBirds,
  paintMilkyWay,
  paintMoon,
  paintSky,
  paintStars,
  SKY_BRUSH,
  SKY_STROKE_ANGLE,
} from '../sky/sky';
import { paintHill } from '../terrain/hill';
import { paintLake, paintMoonReflection } from '../terrain/lake';
import { paintMountain } from '../terrain/mountain';

import {
  FAR_HILLS,
  HEIGHT,
  MOON,
  NEAR_HILLS,
  SHORE_HILL,
  SUMMIT,
  WIDTH,
  type TodayScene,
} from './layout';

const STARS: Record<Lighting, { count: number; bottom: number }> = {
  dawn: { count: 70, bottom: 560 },
  day: { count: 0, bottom: 0 },
  dusk: { count: 110, bottom: 560 },
  night: { count: 1300, bottom: 960 },
};
const WIND_ANGLE_GAIN = 0.2;
const MASSIF_STROKES = { angle: 0.85, summitMargin: 5, outlineSlope: 0.55 };

const sampleWind = createNoise({ width: 700, height: 300, octaveCount: 1 });

function paintClouds(context: Context, palette: Palette): void {
  paintStratus(context, palette, { x: 930, y: 640, width: 900, height: 50, opacity: 0.07 });
  paintStratus(context, palette, { x: 200, y: 470, width: 900, height: 55, opacity: 0.06 });
  paintStratus(context, palette, { x: 1000, y: 872, width: 660, height: 32, opacity: 0.75 });
  paintStratus(context, palette, { x: 170, y: 905, width: 640, height: 28, opacity: 0.7 });
  paintCumulus(context, palette, {
    x: 1090,
    y: 1050,
    width: 640,
    height: 160,
    seed: 3,
    opacity: 0.85,
    fade: 0.6,
  });
  paintCumulus(context, palette, {
    x: 130,
    y: 1040,
    width: 620,
    height: 80,
    seed: 8,
    opacity: 0.8,
  });
}

function paintBackdrop(context: Context, lighting: Lighting): void {
  const palette = PALETTES[lighting];
  paintSky(context, palette, {
    top: 0,
    bottom: 1300,
    stopRows: [0, 330, 620, 832, 925, 1015, 1110],
  });
  paintClouds(context, palette);
  applyBrushStrokes(context, {
    ...SKY_BRUSH,
    bottom: 1250,
    jitter: 0.034,
    opacity: 0.65,
    getAngle: (x, y) => SKY_STROKE_ANGLE + WIND_ANGLE_GAIN * sampleWind(x, y),
  });
  if (lighting === 'night') paintMilkyWay(context, { bottom: 900 });
  paintStars(context, STARS[lighting]);
  if (lighting === 'night') paintMoon(context, MOON);
  else paintBirds(context, palette, '298,962,11 336,940,9 262,938,8 366,956,6');
}

function paintMountains(context: Context, palette: Palette, scene: TodayScene): void {
  paintMountain(context, palette, scene.distantRange, { haze: 0.5, snowLine: 0.65 });
  paintMountain(context, palette, scene.massif);
  applyBrushStrokes(context, {
    top: SUMMIT.y,
    bottom: 1260,
    length: 24,
    thickness: 7,
    tolerance: 34,
    jitter: 0.02,
    getAngle: (x) => (x < SUMMIT.x ? -MASSIF_STROKES.angle : MASSIF_STROKES.angle),
    isInside: (x, y) =>
      y >
      SUMMIT.y + MASSIF_STROKES.summitMargin + Math.abs(x - SUMMIT.x) * MASSIF_STROKES.outlineSlope,
  });
  paintStratus(context, palette, {
    x: 980,
    y: 1092,
    width: 560,
    height: 40,
    opacity: 0.4,
    slope: -0.02,
  });
  paintStratus(context, palette, {
    x: 330,
    y: 1112,
    width: 600,
    height: 42,
    opacity: 0.42,
    slope: -0.02,
  });
}

function paintFoothills(context: Context, palette: Palette): void {
  paintMist(context, palette, { y: 1190, height: 45, opacity: 0.7 });
  paintForestRidge(context, palette, {
    getCrest: createProfile('0,1125 200,1160 450,1215 700,1215 950,1165 1170,1120', {
      roughness: 14,
    }),
    top: 1100,
    bottom: 1300,
    treeHeight: 15,
    haze: 0.85,
    seed: 1,
  });
  paintMist(context, palette, { y: 1262, height: 50, opacity: 0.8 });
  paintForestRidge(context, palette, {
    getCrest: createProfile('0,1205 180,1235 400,1290 650,1320 1170,1330', { roughness: 10 }),
    top: 1190,
    bottom: 1350,
    treeHeight: 30,
    haze: 0.58,
    seed: 2,
  });
  paintMist(context, palette, { y: 1345, height: 36, opacity: 0.6 });
}

export function paintToday(scene: TodayScene, lighting: Lighting): Context {
  const palette = PALETTES[lighting];
  const context = createContext(WIDTH, { top: 0, bottom: HEIGHT });
  shadeRegion(context, {}, () => palette.mist);
  paintBackdrop(context, lighting);
  paintMountains(context, palette, scene);
  paintFoothills(context, palette);
  for (const hill of FAR_HILLS) paintHill(context, palette, hill, scene);
  paintLake(context, palette, scene.lake);
  if (lighting === 'night') paintMoonReflection(context, scene.lake, MOON.x);
  paintHill(context, palette, SHORE_HILL, scene);
  paintLightRays(context, palette, { top: 940, bottom: 1850 });
  for (const hill of NEAR_HILLS) paintHill(context, palette, hill, scene);
  applyPaperTexture(context);
  return context;
}

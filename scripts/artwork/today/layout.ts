import { createProfile, parsePoints, sampleSpline } from '../core/geometry';
import { clamp } from '../core/math';
import { createShrub } from '../plants/broadleaf';
import { createConifer, scatterConifers } from '../plants/conifer';
import type { Hill, Landscape } from '../terrain/hillTypes';
import { createLakeMask, type Lake } from '../terrain/lake';
import { buildMountain, type Mountain } from '../terrain/mountainGeometry';
import { createPathMask } from '../terrain/path';
import { createBoulder, createCairn } from '../terrain/stone';

export const WIDTH = 1170;
export const HEIGHT = 2532;
export const MOON = { x: 300, y: 868, radius: 36 };
export const SUMMIT = { x: 690, y: 810 };

const MASSIF_RIDGES = [
  `690,810,0 655,842,0 608,858,5 552,926,15 508,946,10 462,918,0 410,972,0 345,992,-10
   270,1052,-20 205,1066,-30 40,1165,-50`,
  `690,810,0 728,846,5 765,900,15 812,912,15 880,975,35 935,985,25 975,968,15 1040,1035,5
   1110,1075,-10 1220,1140,-20`,
  '690,810,0 672,878,-60 712,940,-130 668,1012,-210 725,1080,-300 690,1220,-410',
  '462,918,0 476,985,-70 420,1065,-170 440,1130,-240 380,1230,-330',
  '975,968,15 960,1030,-55 1005,1100,-150 990,1220,-280',
];
const DISTANT_RIDGES = [
  '-60,1060 50,1022 130,1062 230,1020 420,1100',
  '860,1080 1010,1030 1095,985 1160,1030 1230,1040',
];
/** `x,y,halfWidth` from the foreground to the pass below the summit. */
const PATH = `500,2660,205 430,2420,148 540,2200,108 690,2020,82 600,1875,62 490,1765,50
  610,1660,42 820,1578,36 915,1500,27 850,1440,21 805,1395,17 885,1352,13 855,1318,11 770,1296,9
  795,1270,7 745,1247,5 720,1225,4`;
const LAKE_OUTLINE = `-80,1346 200,1347 420,1352 600,1350 690,1362 640,1384 560,1402 660,1418
  735,1440 700,1480 600,1560 200,1600 -80,1560`;

export const FAR_HILLS: readonly Hill[] = [
  {
    getCrest: createProfile('0,1375 300,1347 520,1300 720,1244 900,1240 1170,1200', {
      roughness: 4,
    }),
    top: 1190,
    bottom: 1570,
    crestTone: 0.98,
    hollowTone: 0.55,
    falloff: 110,
    haze: 0.38,
    seed: 1,
    grassDensity: 0,
    objects: [
      ...scatterConifers({
        x: 1070,
        y: 1245,
        radiusX: 190,
        radiusY: 32,
        count: 190,
        height: 44,
        slope: -0.12,
      }),
      ...scatterConifers({
        x: 500,
        y: 1330,
        radiusX: 170,
        radiusY: 14,
        count: 110,
        height: 44,
        slope: -0.1,
      }),
    ],
  },
  {
    getCrest: createProfile('0,1520 500,1410 700,1362 800,1338 950,1320 1170,1300', {
      roughness: 3,
    }),
    top: 1290,
    bottom: 1600,
    crestTone: 0.92,
    hollowTone: 0.46,
    falloff: 190,
    haze: 0.22,
    seed: 2,
    grassDensity: 0.3,
    objects: scatterConifers({
      x: 1100,
      y: 1385,
      radiusX: 140,
      radiusY: 40,
      count: 54,
      height: 100,
    }),
  },
];

export const SHORE_HILL: Hill = {
  getCrest: createProfile('0,1510 220,1552 480,1548 720,1492 930,1462 1170,1490', { roughness: 4 }),
  top: 1450,
  bottom: 1860,
  crestTone: 0.92,
  hollowTone: 0.4,
  falloff: 280,
  haze: 0.12,
  seed: 3,
  flowerDensity: 1,
  objects: [
    ...scatterConifers({ x: 665, y: 1402, radiusX: 44, radiusY: 7, count: 9, height: 74 }),
    ...scatterConifers({ x: 40, y: 1590, radiusX: 150, radiusY: 34, count: 16, height: 200 }),
    ...scatterConifers({ x: 1130, y: 1640, radiusX: 90, radiusY: 40, count: 7, height: 250 }),
    createConifer({ x: 1020, y: 1668, height: 190, seed: 3, isLarch: true }),
    createCairn({ x: 790, y: 1528, height: 50 }),
    createBoulder({ x: 585, y: 1406, height: 10 }),
    createBoulder({ x: 545, y: 1410, height: 6 }),
    createBoulder({ x: 470, y: 1562, height: 20 }),
    createBoulder({ x: 500, y: 1564, height: 11 }),
  ],
};

export const NEAR_HILLS: readonly Hill[] = [
  {
    getCrest: createProfile('0,1680 260,1672 560,1730 860,1800 1170,1790', { roughness: 5 }),
    top: 1660,
    bottom: 2180,
    crestTone: 0.84,
    hollowTone: 0.38,
    falloff: 380,
    haze: 0.04,
    seed: 4,
    flowerDensity: 1,
    objects: [
      createConifer({ x: 28, y: 1965, height: 820, seed: 5 }),
      createConifer({ x: 178, y: 1860, height: 440, seed: 8 }),
      createConifer({ x: 285, y: 1800, height: 190, seed: 21, isLarch: true }),
      createConifer({ x: 1150, y: 1900, height: 520, seed: 12 }),
      createShrub({ x: 50, y: 2000, height: 80, toneOffset: -0.25 }),
      createShrub({ x: 190, y: 1880, height: 50, toneOffset: -0.18 }),
      createShrub({ x: 1120, y: 1925, height: 62, toneOffset: -0.18 }),
      createBoulder({ x: 350, y: 1890, height: 44, seed: 350, toneOffset: -0.05 }),
      createBoulder({ x: 402, y: 1902, height: 20, seed: 402, toneOffset: -0.05 }),
    ],
  },
  {
    getCrest: createProfile('0,2130 300,2100 620,2040 900,1990 1170,2010', { roughness: 6 }),
    top: 1975,
    bottom: HEIGHT,
    crestTone: 0.74,
    hollowTone: 0.22,
    falloff: 500,
    seed: 5,
    flowerDensity: 1,
    clearings: [
      { x: 810, y: 2268, radiusX: 110, radiusY: 46 },
      { x: 790, y: 2150, radiusX: 70, radiusY: 29 },
    ],
    objects: [
      createCairn({ x: 810, y: 2235, height: 172 }),
      createBoulder({ x: 935, y: 2262, height: 36, seed: 935, toneOffset: -0.05 }),
      createBoulder({ x: 92, y: 2380, height: 120, seed: 92, toneOffset: -0.16 }),
      createBoulder({ x: 205, y: 2410, height: 48, seed: 205, toneOffset: -0.18 }),
      createShrub({ x: 1130, y: 2500, height: 130, toneOffset: -0.28 }),
      // These two are outside the canvas; only their shadows fall across the path.
      createConifer({ x: -260, y: 2190, height: 950, seed: 2 }),
      createConifer({ x: 1440, y: 2270, height: 950, seed: 6 }),
    ],
  },
];
const PATH_SAMPLES_PER_SEGMENT = 90;

export interface TodayScene extends Landscape {
  massif: Mountain;
  distantRange: Mountain;
  lake: Lake;
}

const PERSPECTIVE = { horizonY: 1200, unitDistance: 1050, minScale: 0.03, maxScale: 1.4 };

function getScale(y: number): number {
  const { horizonY, unitDistance, minScale, maxScale } = PERSPECTIVE;
  return clamp((y - horizonY) / unitDistance, minScale, maxScale);
}

/** Builds the geometry that all four lightings share. */
export function buildTodayScene(): TodayScene {
  return {
    getScale,
    getPath: createPathMask({
      canvasWidth: WIDTH,
      samples: sampleSpline(parsePoints(PATH), PATH_SAMPLES_PER_SEGMENT),
      foreshortening: 0.36,
      getRoughness: getScale,
    }),
    massif: buildMountain({ ridges: MASSIF_RIDGES, baseY: 1200, seed: 4, canvasWidth: WIDTH }),
    distantRange: buildMountain({
      ridges: DISTANT_RIDGES,
      baseY: 1180,
      seed: 2,
      canvasWidth: WIDTH,
      frontDepth: 200,
    }),
    lake: {
      getWater: createLakeMask(WIDTH, LAKE_OUTLINE),
      top: 1340,
      bottom: 1570,
      mirrorY: 1348,
      compression: 3.1,
    },
  };
}

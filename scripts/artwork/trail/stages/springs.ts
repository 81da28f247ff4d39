import { parseHex, parseRamp } from '../../core/color';
import { getEllipseDistance, type Ellipse } from '../../core/geometry';
import { smoothstep } from '../../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../../core/noise';
import { PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, type Placement, type SceneObject } from '../../core/sceneObject';
import { createBeech, createBirch, createShrub } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { createFern } from '../../plants/undergrowth';
import { paintFogBank, paintSunbeams } from '../../sky/atmosphere';
import { paintPool, type Pool } from '../../terrain/pool';
import { buildRiver, paintRiver, type River } from '../../terrain/river';
import { createBoulder } from '../../terrain/stone';
import { paintSlopes, type Slope } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...PALETTES.day,
  grass: parseRamp('#10292f #20463e #406c48 #729856 #aec070 #e6e8a0'),
  stone: parseRamp('#1a2c38 #3c5460 #84928a #dcdcc0'),
  mist: parseHex('#cfe6dc'),
};

const UPPER_POOLS: readonly Pool[] = [
  {
    x: 800,
    y: 720,
    radiusX: 200,
    radiusY: 70,
    ledgeHeight: 150,
    cascades: [
      { offsetX: -40, halfWidth: 14 },
      { offsetX: 50, halfWidth: 22 },
    ],
  },
  {
    x: 930,
    y: 940,
    radiusX: 270,
    radiusY: 80,
    ledgeHeight: 100,
    cascades: [{ offsetX: -90, halfWidth: 36 }],
  },
];
const LOWER_POOLS: readonly Pool[] = [
  {
    x: 400,
    y: 1530,
    radiusX: 250,
    radiusY: 80,
    ledgeHeight: 200,
    cascades: [
      { offsetX: -110, halfWidth: 12 },
      { offsetX: -20, halfWidth: 28 },
      { offsetX: 90, halfWidth: 15 },
    ],
  },
  {
    x: 520,
    y: 1810,
    radiusX: 290,
    radiusY: 95,
    ledgeHeight: 125,
    cascades: [
      { offsetX: -150, halfWidth: 24 },
      { offsetX: -40, halfWidth: 44 },
    ],
  },
  {
    x: 380,
    y: 2150,
    radiusX: 370,
    radiusY: 130,
    ledgeHeight: 140,
    cascades: [
      { offsetX: 30, halfWidth: 20 },
      { offsetX: 130, halfWidth: 50 },
      { offsetX: 230, halfWidth: 14 },
    ],
  },
];
const OUTFLOW = '300,2230,50 240,2340,42 80,2410,44 -140,2500,50';
const CUSHION = {
  warp: 0.25,
  width: 110,
  height: 56,
  topLightGain: 0.16,
  sideLightGain: 0.07,
  borderEdges: [0, 0.12],
  grainGain: 0.03,
} as const;
const BASIN = { widthRatio: 1.15, marginY: 10 };
const BARE_INSET = -20;
const BASIN_MARGIN = { widthRatio: 1.35, heightRatio: 1.3 };
const BASIN_SURROUNDINGS = { widthRatio: 2.6, heightRatio: 1.6 };

const sampleCushionWarp = createNoise({ width: 60, height: 40, octaveCount: 2 });

function createMossyBoulder(placement: Placement): SceneObject {
  return createBoulder({ ...placement, capRampName: 'grass', capLevel: 0.35, toneOffset: -0.08 });
}

function addMossCushions(x: number, y: number, tone: number): number {
  const warp = sampleCushionWarp(x, y) * CUSHION.warp;
  const cushion = sampleVoronoi(x / CUSHION.width + warp, y / CUSHION.height + warp);
  const relief =
    -(cushion.offsetY * CUSHION.topLightGain + cushion.offsetX * CUSHION.sideLightGain) *
    smoothstep(...CUSHION.borderEdges, cushion.edgeDistance);
  return tone + relief + sampleGrain(x, y) * CUSHION.grainGain;
}

function createBasinScenery(basin: Ellipse): SceneObject[] {
  const margin = {
    ...basin,
    radiusX: basin.radiusX * BASIN_MARGIN.widthRatio,
    radiusY: basin.radiusY * BASIN_MARGIN.heightRatio,
  };
  const surroundings = {
    ...basin,
    radiusX: basin.radiusX * BASIN_SURROUNDINGS.widthRatio,
    radiusY: basin.radiusY * BASIN_SURROUNDINGS.heightRatio,
  };
  return [
    ...scatterObjects(createFern, { ...margin, count: 70, height: 62 }),
    ...scatterObjects(createMossyBoulder, { ...margin, x: basin.x + 1, count: 50, height: 52 }),
    ...scatterObjects(createShrub, { ...surroundings, x: basin.x + 2, count: 12, height: 54 }),
    ...scatterConifers({
      x: basin.x < WIDTH / 2 ? WIDTH : 0,
      y: basin.y,
      radiusX: 70,
      radiusY: 170,
      count: 4,
      height: 330,
    }),
  ];
}

function createSpringSlope(pools: readonly Pool[], outflow?: River): Omit<Slope, 'crest'> {
  const basins = pools.map((pool) => ({
    ...pool,
    y: pool.y - pool.ledgeHeight / 2,
    radiusX: pool.radiusX * BASIN.widthRatio,
    radiusY: pool.radiusY + pool.ledgeHeight / 2 + BASIN.marginY,
  }));
  const isBare = (x: number, y: number): boolean =>
    basins.some((basin) => getEllipseDistance(basin, x, y) < 1) ||
    (outflow !== undefined && outflow.getInset(x, y) > BARE_INSET);
  return {
    crestTone: 0.84,
    hollowTone: 0.48,
    grassDensity: 0.25,
    flowerDensity: 0.5,
    mistOpacity: 0.5,
    ground: { adjustTone: addMossCushions, isBare },
    paintSurface: (context, palette): void => {
      if (outflow) paintRiver(context, palette, outflow);
      for (const pool of pools) paintPool(context, palette, pool);
    },
    paintOverlay: (context, palette): void => {
      for (const pool of pools)
        paintFogBank(context, palette, {
          ...pool,
          y: pool.y - pool.radiusY,
          radiusY: 44,
          opacity: 0.3,
        });
    },
    scenery: basins.flatMap(createBasinScenery),
  };
}

function createForegroundScenery(): SceneObject[] {
  return [
    ...scatterObjects(createMossyBoulder, {
      x: 700,
      y: 2860,
      radiusX: 330,
      radiusY: 90,
      count: 14,
      height: 64,
    }),
    ...scatterObjects(createFern, {
      x: 700,
      y: 2900,
      radiusX: 380,
      radiusY: 90,
      count: 26,
      height: 56,
    }),
    ...scatterConifers({
      x: 1090,
      y: 2950,
      radiusX: 190,
      radiusY: 110,
      count: 12,
      height: 300,
    }),
  ];
}

function paintSprings(scene: StageScene): void {
  const upper = createSpringSlope(UPPER_POOLS);
  const lower = createSpringSlope(LOWER_POOLS, buildRiver({ canvasWidth: WIDTH, course: OUTFLOW }));
  paintSlopes(scene, [
    {
      ...upper,
      crest: '0,140 300,130 650,60 950,0 1170,30',
      objects: [
        ...scatterObjects(createBeech, {
          x: 150,
          y: 330,
          radiusX: 220,
          radiusY: 50,
          count: 6,
          height: 300,
        }),
        ...scatterObjects(createShrub, {
          x: 810,
          y: 515,
          radiusX: 150,
          radiusY: 8,
          count: 8,
          height: 66,
        }),
      ],
    },
    {
      ...lower,
      crest: '0,1090 300,1130 650,1170 950,1130 1170,1090',
      objects: [
        createBeech({ x: 60, y: 1480, height: 380 }),
        createBirch({ x: 790, y: 1560, height: 320 }),
        ...scatterObjects(createShrub, {
          x: 390,
          y: 1268,
          radiusX: 190,
          radiusY: 8,
          count: 10,
          height: 72,
        }),
      ],
    },
    {
      ...createSpringSlope([]),
      crest: '0,2620 300,2590 650,2520 950,2500 1170,2540',
      scenery: createForegroundScenery(),
    },
  ]);
  paintSunbeams(scene.context, PALETTE, {
    x: 350,
    y: 1600,
    radiusX: 800,
    radiusY: 800,
    opacity: 0.28,
  });
}

export const SPRINGS: Stage = {
  series: 'continuation',
  stepCount: 28,
  cloudShadow: 0.55,
  detailScale: 0.55,
  palette: PALETTE,
  route: `730,3150 380,3060 170,2880 280,2680 660,2580 980,2430 1030,2130 970,1830 1030,1520
    940,1240 620,1110 260,1030 150,800 230,540 520,400 850,290 920,100`,
  landmark: { x: 460, y: 1800, size: 860 },
  paint: paintSprings,
};

import { mixColors, parseHex, parseRamp, sampleRamp, type Color } from '../../core/color';
import type { Ellipse, Point } from '../../core/geometry';
import { smoothstep } from '../../core/math';
import { createNoise, sampleGrain } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, type SceneObject } from '../../core/sceneObject';
import { createBirch } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { createHeather } from '../../plants/undergrowth';
import { paintFogBank } from '../../sky/atmosphere';
import { createBoulder, createCairn } from '../../terrain/stone';
import { paintSlopes, type Slope } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const DAWN_RATIO = 0.35;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, DAWN_RATIO),
  grass: parseRamp('#1c2c38 #30484e #506e64 #809680 #b0b89c #dcdcc0'),
  flower: parseRamp('#ecd4dc #b490b4 #665880'),
  mist: parseHex('#dfe2e4'),
  haze: parseHex('#aab8c4'),
};
const HEATH = parseRamp('#2c2c44 #584c6c #90749c #c4a4bc #ecd4d8');
const BLOOM = {
  grainWidth: 2,
  grainHeight: 3,
  edges: [0, 0.3],
  roughness: 0.25,
  grainGain: 0.1,
  opacity: 0.8,
} as const;
const CONIFER_OFFSET_Y = 120;

const sampleHeath = createNoise({ width: 420, height: 130, octaveCount: 4 });

function getMoorColor(palette: Palette, x: number, y: number, tone: number): Color {
  const grain = sampleGrain(x / BLOOM.grainWidth, y / BLOOM.grainHeight);
  const bloom = smoothstep(...BLOOM.edges, sampleHeath(x, y) + grain * BLOOM.roughness);
  return mixColors(
    sampleRamp(palette.grass, tone),
    sampleRamp(HEATH, tone + grain * BLOOM.grainGain),
    bloom * BLOOM.opacity,
  );
}

/** Crests are darker than hollows here, so that each stands out against the mist behind it. */
const MOOR = {
  crestTone: 0.4,
  hollowTone: 0.74,
  mistOpacity: 1,
  mistHeight: 190,
  haze: 0.08,
  pebbleDensity: 0.03,
  ground: { getColor: getMoorColor },
};
const FOG_BANKS: readonly Ellipse[] = [
  { x: 1130, y: 1760, radiusX: 300, radiusY: 130 },
  { x: 20, y: 2330, radiusX: 280, radiusY: 110 },
  { x: 40, y: 1250, radiusX: 330, radiusY: 120 },
  { x: 1150, y: 830, radiusX: 300, radiusY: 120 },
];

function createHeath({ x, y }: Point): SceneObject[] {
  return [
    ...scatterConifers({
      x: x < WIDTH / 2 ? 0 : WIDTH,
      y: y + CONIFER_OFFSET_Y,
      radiusX: 330,
      radiusY: 110,
      count: 16,
      height: 260,
      larchRatio: 0,
    }),
    ...scatterObjects(createHeather, { x, y, radiusX: 330, radiusY: 100, count: 44, height: 28 }),
    ...scatterObjects(createBoulder, {
      x,
      y: y + 1,
      radiusX: 300,
      radiusY: 90,
      count: 5,
      height: 40,
      toneOffset: -0.08,
    }),
  ];
}

const SLOPES: readonly Slope[] = [
  {
    ...MOOR,
    crest: '0,20 280,10 600,100 900,160 1170,120',
    mistOpacity: 0.85,
    scenery: [
      ...createHeath({ x: 300, y: 400 }),
      ...scatterObjects(createBirch, {
        x: 180,
        y: 480,
        radiusX: 240,
        radiusY: 50,
        count: 7,
        height: 260,
      }),
    ],
  },
  {
    ...MOOR,
    crest: '0,640 300,590 650,500 950,470 1170,520',
    scenery: [
      ...createHeath({ x: 720, y: 830 }),
      createCairn({ x: 450, y: 860, height: 84 }),
      ...scatterConifers({
        x: 1050,
        y: 980,
        radiusX: 220,
        radiusY: 50,
        count: 12,
        height: 280,
        larchRatio: 0,
      }),
    ],
  },
  {
    ...MOOR,
    crest: '0,1040 250,1080 600,1130 900,1090 1170,1040',
    scenery: [
      ...createHeath({ x: 560, y: 1270 }),
      createCairn({ x: 830, y: 1260, height: 76 }),
      ...scatterConifers({
        x: 90,
        y: 1440,
        radiusX: 260,
        radiusY: 70,
        count: 16,
        height: 300,
        larchRatio: 0,
      }),
      ...scatterConifers({
        x: 980,
        y: 1700,
        radiusX: 260,
        radiusY: 50,
        count: 14,
        height: 250,
        larchRatio: 0,
      }),
    ],
  },
  {
    ...MOOR,
    crest: '0,1780 280,1770 580,1750 880,1790 1170,1760',
    haze: 0,
    crestTone: 0.5,
    falloff: 700,
    mistOpacity: 1.1,
    clearings: [{ x: 585, y: 1960, radiusX: 150, radiusY: 40 }],
    objects: [
      createCairn({ x: 585, y: 1930, height: 260 }),
      createCairn({ x: 770, y: 2130, height: 76, seed: 21 }),
      createCairn({ x: 380, y: 2140, height: 96, seed: 33 }),
    ],
    scenery: [...createHeath({ x: 1000, y: 2150 }), ...createHeath({ x: 110, y: 2130 })],
  },
  {
    ...MOOR,
    crest: '0,2520 300,2490 650,2410 950,2350 1170,2380',
    scenery: [
      ...createHeath({ x: 400, y: 2620 }),
      createCairn({ x: 740, y: 2590, height: 80 }),
      ...scatterObjects(createBirch, {
        x: 80,
        y: 2720,
        radiusX: 140,
        radiusY: 50,
        count: 4,
        height: 300,
      }),
    ],
  },
  {
    ...MOOR,
    crest: '0,2860 300,2880 650,2920 950,2900 1170,2840',
    scenery: [
      ...createHeath({ x: 800, y: 3020 }),
      ...scatterObjects(createBirch, {
        x: 1080,
        y: 3080,
        radiusX: 140,
        radiusY: 50,
        count: 5,
        height: 280,
      }),
    ],
  },
];

function paintMistyFork(scene: StageScene): void {
  paintSlopes(scene, SLOPES);
  for (const fog of FOG_BANKS) paintFogBank(scene.context, PALETTE, { ...fog, opacity: 0.85 });
}

export const MISTY_FORK: Stage = {
  series: 'main',
  stepCount: 35,
  cloudShadow: 0.3,
  detailScale: 0.55,
  palette: PALETTE,
  route: `760,3190 400,3130 170,2990 280,2810 650,2750 940,2630 900,2430 620,2310 560,2090 330,1950
    160,1760 250,1540 600,1450 930,1370 1000,1180 760,1060 400,1000 200,860 300,680 660,610 950,490
    900,300 580,200 280,90`,
  branches: [
    '590,2260,34 610,2090,34 830,1960,32 1000,1860,26 1220,1810,20',
    '620,2310,26 400,2330,24 200,2300,20 -40,2340,14',
    '1000,1180,24 1080,1060,20 1060,900,16 1200,780,12',
  ],
  landmark: { x: 585, y: 1950, size: 700 },
  paint: paintMistyFork,
};

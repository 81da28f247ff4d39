import { mixColors, parseRamp, sampleRamp, type Color } from '../../core/color';
import { parsePoints, type Point } from '../../core/geometry';
import { centerOnZero, smoothstep } from '../../core/math';
import { createNoise, sampleVoronoi } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, varyHeight, type SceneObject } from '../../core/sceneObject';
import { createGoldenShrub } from '../../plants/broadleaf';
import { createHeather } from '../../plants/undergrowth';
import { createPinnacle } from '../../terrain/cliff';
import type { Ground } from '../../terrain/hillTypes';
import { createBoulder } from '../../terrain/stone';
import { paintSlopes } from '../slopes';
import type { Stage, StageScene } from '../stage';

const DAWN_RATIO = 0.5;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, DAWN_RATIO),
  stone: parseRamp('#2c3350 #5f6484 #b09c98 #f8dfbc'),
  grass: parseRamp('#2a3040 #4c5050 #7c7858 #b0a068 #d8c284 #f6e2ac'),
  flower: parseRamp('#fde0dc #e88ca0 #a04c78'),
};
const IRON_STONE = parseRamp('#34304c #705a6a #c09478 #f8d8a8');
const FRAGMENT = { width: 15, height: 10, shadingGain: 0.1, contrast: 0.16 };
/** Snow patches thicken from the first row to the second. */
const SNOW_ROWS = { none: 1300, full: -900 };
const COARSENESS = { base: 0.25, chuteEdges: [0.3, -0.3], chuteGain: 0.75 } as const;
const IRON = { edges: [-0.15, 0.3], fragmentGain: 0.4, rowEdges: [-200, 900] } as const;
const SNOW = {
  threshold: 0.6,
  chuteGain: 0.2,
  slant: 0.3,
  roughness: 0.6,
  toneOffset: 0.25,
  scoreEdges: [0, 0.02],
} as const;
const CHUTE = { contrast: 0.17, fallSlope: 0.9 };

const sampleChutes = createNoise({ width: 170, height: 1100, octaveCount: 3 });
const sampleMinerals = createNoise({ width: 260, height: 1300, phase: 11 });
const sampleSnowEdge = createNoise({ width: 480, height: 170, octaveCount: 4 });

function getScreeColor(palette: Palette, { x, y }: Point, tone: number, fallSlope: number): Color {
  const across = x - y * fallSlope;
  const chute = sampleChutes(across, y);
  const fragment = sampleVoronoi(x / FRAGMENT.width, y / FRAGMENT.height);
  const variation = centerOnZero(fragment.cellValue);
  const coarseness =
    COARSENESS.base + smoothstep(...COARSENESS.chuteEdges, chute) * COARSENESS.chuteGain;
  const shading = (fragment.offsetX + fragment.offsetY) * FRAGMENT.shadingGain;
  const stoneTone = tone + coarseness * (variation * FRAGMENT.contrast - shading);
  const iron = smoothstep(...IRON.edges, sampleMinerals(across, y) + variation * IRON.fragmentGain);
  const stone = mixColors(
    sampleRamp(palette.stone, stoneTone),
    sampleRamp(IRON_STONE, stoneTone),
    iron * smoothstep(...IRON.rowEdges, y),
  );
  const snowScore =
    smoothstep(SNOW_ROWS.none, SNOW_ROWS.full, y) -
    SNOW.threshold -
    chute * SNOW.chuteGain +
    sampleSnowEdge(x, y - x * SNOW.slant) * SNOW.roughness;
  const snow = sampleRamp(palette.snow, tone + SNOW.toneOffset);
  return mixColors(stone, snow, smoothstep(...SNOW.scoreEdges, snowScore));
}

/** `fallSlope` is the horizontal drift of the stone chutes per row. */
function createScreeGround(fallSlope: number): Ground {
  return {
    adjustTone: (x, y, tone) => tone + CHUTE.contrast * sampleChutes(x - y * fallSlope, y),
    getColor: (palette, x, y, tone) => getScreeColor(palette, { x, y }, tone, fallSlope),
  };
}

function createDebris({ x, y }: Point): SceneObject[] {
  const fan = { x, y, radiusX: 380, radiusY: 170 };
  return [
    ...scatterObjects(
      (placement, variant) =>
        createBoulder(varyHeight(placement, variant, { minScale: 0.16, exponent: 7 })),
      { ...fan, count: 130, height: 84 },
    ),
    ...scatterObjects(createHeather, { ...fan, y: y + 1, count: 10, height: 17 }),
  ];
}

/** `pointList` holds `x,y,height` for each pinnacle. */
function createPinnacles(pointList: string): SceneObject[] {
  return parsePoints(pointList).map(({ x, y, z: height }) => createPinnacle({ x, y, height }));
}

function paintScree(scene: StageScene): void {
  const loose = {
    roughness: 16,
    crestTone: 0.88,
    hollowTone: 0.36,
    falloff: 700,
    grassDensity: 0.02,
    pebbleDensity: 0.5,
    mistOpacity: 0.5,
  };
  const fallingLeft = { ...loose, ground: createScreeGround(-CHUTE.fallSlope) };
  const fallingRight = { ...loose, ground: createScreeGround(CHUTE.fallSlope) };
  paintSlopes(scene, [
    {
      ...fallingRight,
      crest: '0,-60 300,20 650,130 950,150 1170,110',
      objects: createPinnacles('90,480,330 210,520,220'),
      scenery: createDebris({ x: 300, y: 560 }),
    },
    {
      ...fallingLeft,
      crest: '0,1000 300,900 650,760 950,640 1170,590',
      falloff: 1100,
      objects: createPinnacles('850,1360,600 1010,1400,450 710,1420,340 1130,1450,280'),
      scenery: createDebris({ x: 820, y: 1520 }),
    },
    {
      ...fallingRight,
      crest: '0,1560 300,1680 650,1860 950,1990 1170,2030',
      objects: createPinnacles('110,2130,360 250,2180,220'),
      scenery: createDebris({ x: 280, y: 2270 }),
    },
    {
      ...fallingLeft,
      crest: '0,2720 300,2660 650,2540 950,2430 1170,2400',
      grassDensity: 0.2,
      scenery: [
        ...createDebris({ x: 880, y: 3050 }),
        ...scatterObjects(createGoldenShrub, {
          x: 700,
          y: 3150,
          radiusX: 500,
          radiusY: 150,
          count: 22,
          height: 36,
        }),
      ],
    },
  ]);
}

export const SCREE: Stage = {
  series: 'main',
  stepCount: 28,
  detailScale: 0.5,
  cloudShadow: 0.6,
  palette: PALETTE,
  route: `190,3180 330,3000,32 700,2830,28 1000,2630,28 900,2460,28 610,2370,28 630,2190,28
    910,2080,28 930,1900,28 600,1750,28 260,1570,28 150,1390,28 400,1260,28 440,1090,28 180,960,28
    200,780,28 560,600,28 900,420,28 1010,200,28`,
  landmark: { x: 740, y: 1110, size: 860 },
  paint: paintScree,
};

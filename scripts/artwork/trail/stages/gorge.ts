import { mixColors, parseRamp, sampleRamp, type Color } from '../../core/color';
import { buildCurveField, type CurveField } from '../../core/curveField';
import { parsePoints, sampleSpline, type Point } from '../../core/geometry';
import {
  centerOnZero,
  clamp,
  getClampedItem,
  getFraction,
  hashCell,
  lerp,
  smoothstep,
} from '../../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, type SceneObject } from '../../core/sceneObject';
import { createGoldenShrub } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { paintFogBank } from '../../sky/atmosphere';
import { paintSuspensionBridge, type Deck } from '../../structures/timber';
import { createPinnacle } from '../../terrain/cliff';
import type { Ground } from '../../terrain/hillTypes';
import { quantizeAltitude, type ReliefSample } from '../../terrain/relief';
import { WATER_RAMP } from '../../terrain/river';
import { createBoulder } from '../../terrain/stone';
import { addUndulation, buildStageRelief, paintSlopes } from '../slopes';
import { LAYER_ROWS, WIDTH, type Stage, type StageScene } from '../stage';

const DAWN_RATIO = 0.55;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, DAWN_RATIO),
  light: { x: -0.85, y: 0.5, z: -0.3 },
  grass: parseRamp('#232e36 #434c44 #73744f #a89c64 #d4bc80 #f6dea6'),
  wood: parseRamp('#1c1c2c #38303c #6c5448 #f0dcb4'),
  stone: parseRamp('#2c2a44 #5e4a60 #b47c66 #f4c898'),
};
const STRATA = [
  '#2a2640 #5c4058 #b46a52 #f0ac78',
  '#302c48 #6a5468 #cc9670 #fcdcaa',
  '#26243c #4e3a54 #96564e #d88e68',
  '#302c48 #665064 #c4845e #f8c890',
].map(parseRamp);
/** `x,y,halfWidth` along the middle of the gorge, at the level of its rims. */
const COURSE =
  '-400,760,400 -20,980,390 300,1280,340 560,1600,310 860,1980,350 1200,2260,400 1600,2400,400';
const DEPTH = 480;
const WATER_ALTITUDE = 2 - DEPTH;
/** The floor takes this fraction of the half width. */
const FLOOR_RATIO = 0.26;
const LEDGES = { stepHeight: 96, riserRatio: 0.55 };
const BED_THICKNESS = 21;
const BLOCK_SIZE = 64;
const ROCK_FACET = { width: 17, height: 38, contrast: 0.12 };
const RIM_ALTITUDE = -3;
const RIVER_MISTS = parsePoints('40,1420 560,1980 1050,2560');
/** `x,y,height` of the sandstone stacks on the plateau. */
const STACKS = parsePoints('350,600,370 520,630,250 200,590,190 1130,1680,280 40,2480,320');
const BRIDGE: Deck = {
  start: { x: 205, y: 1755 },
  end: { x: 850, y: 1425 },
  halfSpan: { x: 15, y: 23 },
  sag: 26,
};
const RIVER = {
  foamSlant: 0.8,
  rapidsEdges: [0.3, 0.8],
  baseTone: 0.16,
  foamGain: 0.1,
  rapidsGain: 0.5,
  haze: 0.25,
} as const;
const BEDDING = { warp: 16, facetGain: 0.35, grainGain: 0.08, seamEdges: [0.75, 1] } as const;
const WALL_TONE = {
  sunlightEdges: [0.1, 0.3],
  shadowBase: 0.28,
  shadowDiffuseGain: 0.16,
  litBase: 0.46,
  litDiffuseGain: 0.5,
  seamDarkness: 0.2,
  grainGain: 0.04,
} as const;
const TURF = {
  steepnessEdges: [0.16, 0.1],
  roughness: 0.14,
  patchEdges: [-0.3, 0.1],
  toneGain: 0.85,
  grainGain: 0.1,
} as const;
const DEPTH_HAZE = { opacity: 0.42, startRatio: 0.3 };
const OUTLINE = { maxDistance: 1.35, buttressGain: 0.3, blockGain: 0.04 };
const BEDROCK = {
  rimEdges: [1.9, 0.9],
  edges: [0.36, 0.5],
  rimGain: 0.6,
  grainGain: 0.08,
  toneOffset: 0.2,
  opacity: 0.85,
} as const;
const PATH_FADE = { altitudeEdges: [-8, -2] } as const;

const sampleButtresses = createNoise({ width: 250, height: 330, octaveCount: 3 });
const sampleBedding = createNoise({ width: 520, height: 70 });
const sampleFoam = createNoise({ width: 90, height: 16 });

function getRiverColor(palette: Palette, x: number, y: number): Color {
  const foam = sampleFoam(x, y - x * RIVER.foamSlant);
  const rapids = smoothstep(...RIVER.rapidsEdges, foam + sampleButtresses(y, x));
  return mixColors(
    sampleRamp(WATER_RAMP, RIVER.baseTone + foam * RIVER.foamGain + rapids * RIVER.rapidsGain),
    palette.haze,
    RIVER.haze,
  );
}

function getWallColor(palette: Palette, surface: ReliefSample, { x, y }: Point): Color {
  const { altitude, steepness, diffuse, exposure } = surface;
  const facet = centerOnZero(sampleVoronoi(x / ROCK_FACET.width, y / ROCK_FACET.height).cellValue);
  const grain = sampleGrain(x / 2, y / 2);
  const bed =
    (altitude + BEDDING.warp * sampleBedding(x, altitude)) / BED_THICKNESS +
    facet * BEDDING.facetGain +
    grain * BEDDING.grainGain;
  const seam = smoothstep(...BEDDING.seamEdges, getFraction(bed)) * hashCell(bed, 1);
  const sunlight = exposure * smoothstep(...WALL_TONE.sunlightEdges, diffuse);
  const shadowTone = WALL_TONE.shadowBase + diffuse * WALL_TONE.shadowDiffuseGain;
  const litTone = WALL_TONE.litBase + diffuse * WALL_TONE.litDiffuseGain;
  const tone =
    lerp(shadowTone, litTone, sunlight) -
    seam * WALL_TONE.seamDarkness +
    facet * ROCK_FACET.contrast +
    grain * WALL_TONE.grainGain;
  const rock = sampleRamp(getClampedItem(STRATA, hashCell(bed, 0) * STRATA.length), tone);
  const turf =
    smoothstep(...TURF.steepnessEdges, steepness + grain * TURF.roughness) *
    smoothstep(...TURF.patchEdges, sampleButtresses(y, x));
  const color = mixColors(
    rock,
    sampleRamp(palette.grass, tone * TURF.toneGain + grain * TURF.grainGain),
    turf,
  );
  return mixColors(
    color,
    palette.haze,
    DEPTH_HAZE.opacity * smoothstep(-DEPTH * DEPTH_HAZE.startRatio, -DEPTH, altitude),
  );
}

/** Returns 0 in the middle of the gorge and about 1 on its rims. */
function getGorgeDistance(course: CurveField, x: number, y: number): number {
  return course.getDistance(x, y) / course.getHalfWidth(x, y);
}

function getGorgeAltitude(course: CurveField, x: number, groundY: number): number {
  const distance = getGorgeDistance(course, x, groundY);
  if (distance > OUTLINE.maxDistance) return 0;
  const block = centerOnZero(sampleVoronoi(x / BLOCK_SIZE, groundY / BLOCK_SIZE).cellValue);
  const warpedDistance =
    distance + OUTLINE.buttressGain * sampleButtresses(x, groundY) + OUTLINE.blockGain * block;
  const rise = clamp((warpedDistance - FLOOR_RATIO) / (1 - FLOOR_RATIO));
  return quantizeAltitude(DEPTH * (rise - 1), LEDGES);
}

function getPlateauColor(
  palette: Palette,
  course: CurveField,
  { x, y }: Point,
  tone: number,
): Color {
  const rimNearness = smoothstep(...BEDROCK.rimEdges, getGorgeDistance(course, x, y));
  const bedrock = smoothstep(
    ...BEDROCK.edges,
    sampleBedding(x, y) + rimNearness * BEDROCK.rimGain + sampleGrain(x, y) * BEDROCK.grainGain,
  );
  return mixColors(
    sampleRamp(palette.grass, tone),
    sampleRamp(palette.stone, tone + BEDROCK.toneOffset),
    bedrock * BEDROCK.opacity,
  );
}

function createGorgeGround(scene: StageScene): Ground {
  const course = buildCurveField(sampleSpline(parsePoints(COURSE)), WIDTH, LAYER_ROWS);
  const relief = buildStageRelief(scene, {
    getAltitude: (x, groundY) => getGorgeAltitude(course, x, groundY),
    minAltitude: 0,
    maxAltitude: 0,
    shadowDescent: 0.75,
  });
  const isPlateau = (x: number, y: number): boolean => relief(x, y).altitude > RIM_ALTITUDE;
  return {
    isBare: (x, y) => !isPlateau(x, y),
    getPathOpacity: (x, y) => smoothstep(...PATH_FADE.altitudeEdges, relief(x, y).altitude),
    adjustTone: addUndulation,
    getColor: (palette, x, y, tone): Color => {
      if (isPlateau(x, y)) return getPlateauColor(palette, course, { x, y }, tone);
      const surface = relief(x, y);
      return surface.altitude < WATER_ALTITUDE
        ? getRiverColor(palette, x, y)
        : getWallColor(palette, surface, { x, y });
    },
  };
}

function createPlateauScenery(): SceneObject[] {
  const wholeStage = { x: WIDTH / 2, y: 1500, radiusX: 900, radiusY: 1500 };
  return [
    ...scatterObjects(createBoulder, { ...wholeStage, count: 90, height: 36 }),
    ...scatterObjects(createGoldenShrub, { ...wholeStage, y: 1501, count: 70, height: 34 }),
    ...scatterConifers({
      x: 470,
      y: 2200,
      radiusX: 190,
      radiusY: 60,
      slope: 1.2,
      count: 16,
      height: 220,
    }),
    ...scatterConifers({
      x: 520,
      y: 860,
      radiusX: 260,
      radiusY: 130,
      count: 20,
      height: 190,
      larchRatio: 0.4,
    }),
    ...scatterConifers({
      x: 1110,
      y: 1660,
      radiusX: 150,
      radiusY: 170,
      count: 14,
      height: 220,
      larchRatio: 0.4,
    }),
    ...scatterConifers({
      x: 760,
      y: 2620,
      radiusX: 260,
      radiusY: 90,
      count: 14,
      height: 240,
      larchRatio: 0.4,
    }),
  ];
}

function paintGorge(scene: StageScene): void {
  paintSlopes(scene, [
    {
      crest: '0,40 300,30 650,110 950,150 1170,110',
      roughness: 14,
      hollowTone: 0.6,
      mistOpacity: 0.55,
      grassDensity: 0.6,
      pebbleDensity: 0.12,
      ground: createGorgeGround(scene),
      objects: STACKS.map(({ x, y, z: height }) =>
        createPinnacle({ x, y, height, widthRatio: 0.36, toneOffset: 0.06, beddingContrast: 0.24 }),
      ),
      scenery: createPlateauScenery(),
      paintOverlay: (context, palette): void => {
        for (const { x, y } of RIVER_MISTS)
          paintFogBank(context, palette, { x, y, radiusX: 190, radiusY: 70, opacity: 0.4 });
        paintSuspensionBridge(context, palette, BRIDGE);
      },
    },
    {
      crest: '0,2760 300,2740 650,2760 950,2800 1170,2780',
      roughness: 14,
      pebbleDensity: 0.08,
      scenery: scatterConifers({
        x: 200,
        y: 3180,
        radiusX: 360,
        radiusY: 90,
        count: 22,
        height: 230,
        larchRatio: 0.5,
      }),
    },
  ]);
}

export const GORGE: Stage = {
  series: 'main',
  stepCount: 28,
  detailScale: 0.5,
  cloudShadow: 0.45,
  palette: PALETTE,
  route: `920,3170 960,2990 680,2890 320,2860 160,2710 300,2550 420,2400 300,2230 150,2060 130,1860
    250,1730 550,1600 850,1425 1010,1280 990,1060 800,880 770,690 970,540 1000,340 720,230 380,150`,
  landmark: { x: 560, y: 1560, size: 800 },
  paint: paintGorge,
};

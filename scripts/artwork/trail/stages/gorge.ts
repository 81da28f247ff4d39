import { mixColors, parseRamp, sampleRamp, type Color } from '../../core/color';
import { buildCurveField } from '../../core/curve-field';
import { parsePoints, sampleSpline, type Point } from '../../core/geometry';
import { clamp, getClampedItem, hashCell, lerp, smoothstep } from '../../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { scatterObjects } from '../../core/scene-object';
import { createGoldenShrub } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { paintFogBank } from '../../sky/atmosphere';
import { paintSuspensionBridge, type Deck } from '../../structures/timber';
import { createPinnacle } from '../../terrain/cliff';
import type { Ground } from '../../terrain/hill-types';
import { quantizeAltitude, type ReliefSample } from '../../terrain/relief';
import { WATER_RAMP } from '../../terrain/river';
import { createBoulder } from '../../terrain/stone';
import { addUndulation, buildStageRelief, paintSlopes } from '../slopes';
import { LAYER_ROWS, WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, 0.55),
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

const sampleButtresses = createNoise({ width: 250, height: 330, octaveCount: 3 });
const sampleBedding = createNoise({ width: 520, height: 70 });
const sampleFoam = createNoise({ width: 90, height: 16 });

function getRiverColor(palette: Palette, x: number, y: number): Color {
  const foam = sampleFoam(x, y - x * 0.8);
  const rapids = smoothstep(0.3, 0.8, foam + sampleButtresses(y, x));
  return mixColors(sampleRamp(WATER_RAMP, 0.16 + foam * 0.1 + rapids * 0.5), palette.haze, 0.25);
}

function getWallColor(palette: Palette, surface: ReliefSample, { x, y }: Point): Color {
  const { altitude, steepness, diffuse, exposure } = surface;
  const facet = sampleVoronoi(x / ROCK_FACET.width, y / ROCK_FACET.height).cellValue - 0.5;
  const grain = sampleGrain(x / 2, y / 2);
  const bed =
    (altitude + 16 * sampleBedding(x, altitude)) / BED_THICKNESS + facet * 0.35 + grain * 0.08;
  const seam = smoothstep(0.75, 1, bed - Math.floor(bed)) * hashCell(bed, 1);
  const sunlight = exposure * smoothstep(0.1, 0.3, diffuse);
  const shadowTone = 0.28 + diffuse * 0.16;
  const litTone = 0.46 + diffuse * 0.5;
  const tone =
    lerp(shadowTone, litTone, sunlight) - seam * 0.2 + facet * ROCK_FACET.contrast + grain * 0.04;
  const rock = sampleRamp(getClampedItem(STRATA, hashCell(bed, 0) * STRATA.length), tone);
  const turf =
    smoothstep(0.16, 0.1, steepness + grain * 0.14) * smoothstep(-0.3, 0.1, sampleButtresses(y, x));
  const color = mixColors(rock, sampleRamp(palette.grass, tone * 0.85 + grain * 0.1), turf);
  return mixColors(color, palette.haze, 0.42 * smoothstep(-DEPTH * 0.3, -DEPTH, altitude));
}

function createGorgeGround(scene: StageScene): Ground {
  const course = buildCurveField(sampleSpline(parsePoints(COURSE)), WIDTH, LAYER_ROWS);
  const getAltitude = (x: number, groundY: number): number => {
    const distance = course.getDistance(x, groundY) / course.getHalfWidth(x, groundY);
    if (distance > 1.35) return 0;
    const block = sampleVoronoi(x / BLOCK_SIZE, groundY / BLOCK_SIZE).cellValue - 0.5;
    const rise = clamp(
      (distance + 0.3 * sampleButtresses(x, groundY) + 0.04 * block - FLOOR_RATIO) /
        (1 - FLOOR_RATIO),
    );
    return quantizeAltitude(DEPTH * (rise - 1), LEDGES);
  };
  const relief = buildStageRelief(scene, {
    getAltitude,
    minAltitude: 0,
    maxAltitude: 0,
    shadowDescent: 0.75,
  });
  const isPlateau = (x: number, y: number): boolean => relief(x, y).altitude > RIM_ALTITUDE;
  return {
    isBare: (x, y) => !isPlateau(x, y),
    getPathOpacity: (x, y) => smoothstep(-8, -2, relief(x, y).altitude),
    adjustTone: addUndulation,
    getColor: (palette, x, y, tone): Color => {
      if (isPlateau(x, y)) {
        const rimNearness = smoothstep(
          1.9,
          0.9,
          course.getDistance(x, y) / course.getHalfWidth(x, y),
        );
        const bedrock = smoothstep(
          0.36,
          0.5,
          sampleBedding(x, y) + rimNearness * 0.6 + sampleGrain(x, y) * 0.08,
        );
        return mixColors(
          sampleRamp(palette.grass, tone),
          sampleRamp(palette.stone, tone + 0.2),
          bedrock * 0.85,
        );
      }
      const surface = relief(x, y);
      return surface.altitude < WATER_ALTITUDE
        ? getRiverColor(palette, x, y)
        : getWallColor(palette, surface, { x, y });
    },
  };
}

function paintGorge(scene: StageScene): void {
  const wholeStage = { x: WIDTH / 2, y: 1500, radiusX: 900, radiusY: 1500 };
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
      scenery: [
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
      ],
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

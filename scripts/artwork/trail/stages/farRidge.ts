import {
  mixColors,
  parseHex,
  parseRamp,
  sampleRamp,
  withAlpha,
  type Color,
} from '../../core/color';
import { buildCurveField, type CurveField } from '../../core/curveField';
import {
  getEllipseDistance,
  parsePoints,
  type Ellipse,
  type Point,
  type RowRange,
} from '../../core/geometry';
import { centerOnZero, clamp, getClampedItem, lerp, smoothstep } from '../../core/math';
import { createNoise, sampleGrain } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { shadeRegion, type Context } from '../../core/raster';
import { scatterObjects } from '../../core/sceneObject';
import { createConifer, scatterConifers } from '../../plants/conifer';
import { paintCumulus } from '../../sky/clouds';
import type { Ground } from '../../terrain/hillTypes';
import { paintMountain } from '../../terrain/mountain';
import { buildMountain } from '../../terrain/mountainGeometry';
import type { ReliefSample } from '../../terrain/relief';
import { createBoulder, createCairn } from '../../terrain/stone';
import { buildStageRelief, paintSlopes } from '../slopes';
import { LAYER_ROWS, STAGE_HEIGHT, WIDTH, type Stage, type StageScene } from '../stage';

const DAY_RATIO = 0.35;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.dawn, PALETTES.day, DAY_RATIO),
  light: { x: -0.8, y: 0.5, z: -0.25 },
  grass: parseRamp('#1c2c40 #324a52 #587058 #8c9a64 #c4be7c #f4e0a4'),
  mist: parseHex('#d4cce0'),
  haze: parseHex('#7484b4'),
};
const VALLEY_HAZE = parseRamp('#cfe0dc #f0dcc8 #dccce0 #c4bcdc #9c9cc8 #56649a');
/** Rows over which the ridge and its haze merge into the stage above. */
const HAZE_FADE: RowRange = { top: 0, bottom: 170 };
const SPINE = {
  halfWidth: 70,
  widthVariation: 60,
  gradient: 1.5,
  hazeStart: -65,
  fadeStart: -160,
  minAltitude: -245,
  shoulderEdges: [-30, 50],
  fadeRoughness: 30,
  hazeEnd: -180,
  transparentAltitude: -210,
  bareAltitude: -24,
} as const;
/** A spur beside the route that carries the lone larch. */
const LOOKOUT: Ellipse = { x: 560, y: 1560, radiusX: 150, radiusY: 70 };
/** `x,y,height` of each cloud. */
const CLOUDS = parsePoints('1120,1790,110 1020,2960,140 200,3020,150');
const FOOTHILLS = {
  firstY: 330,
  lastY: 2800,
  spacing: 150,
  amplitude: 130,
  fadeHeight: 190,
  opacity: 0.55,
  tone: 0.25,
  hazeFlatness: 0.5,
  rangeOffsetY: 10,
};
/** Each range is seen through a bend of the ridge. */
const RANGES = [
  { baseY: 520, haze: 0.5, ridges: ['-80,380 60,290 170,350 300,250 430,360 620,440'] },
  { baseY: 1010, haze: 0.35, ridges: ['560,930 720,820 830,850 980,700 1090,790 1250,760'] },
  {
    baseY: 1620,
    haze: 0.25,
    ridges: [
      '-80,1420 40,1360 110,1385 210,1280 320,1400 410,1390 620,1540',
      '210,1280,0 235,1400,-90 190,1600,-230',
    ],
  },
  {
    baseY: 2200,
    haze: 0.15,
    ridges: [
      '500,2120 660,2000 760,2020 920,1840 1030,1960 1120,1930 1260,2040',
      '920,1840,0 890,1970,-90 940,2180,-260',
    ],
  },
  { baseY: 2740, haze: 0.3, ridges: ['-80,2540 80,2450 200,2530 330,2500 560,2660'] },
];
const GULLY = { depth: 85, distanceEdges: [0, 70] } as const;
const SHADE = { base: 0.36, diffuseGain: 0.3 };
const SUNLIGHT = { base: 0.7, diffuseGain: 0.6, diffuseEdges: [0.2, 0.34] } as const;
const ROCK = {
  steepnessGain: 0.6,
  depthScale: 170,
  noiseGain: 0.25,
  grainGain: 0.04,
  scoreEdges: [0.5, 0.53],
} as const;
const HAZE_EDGE = { roughness: 110, slant: 0.14, overlap: 160 };
/** Trees stand only where `sampleSpineWidth` exceeds this value. */
const WOOD_THRESHOLD = 0.15;

const sampleGullies = createNoise({ width: 210, height: 240, octaveCount: 4 });
const sampleSpineWidth = createNoise({ width: 300, height: 220, octaveCount: 2 });
const sampleSkyline = createNoise({ width: 620, height: 100, octaveCount: 6 });

function getRidgeAltitude(spine: CurveField, x: number, groundY: number): number {
  const spineDistance =
    spine.getDistance(x, groundY) -
    SPINE.halfWidth -
    SPINE.widthVariation * sampleSpineWidth(x, groundY);
  const lookoutDistance = (getEllipseDistance(LOOKOUT, x, groundY) - 1) * LOOKOUT.radiusY;
  const distance = Math.max(0, Math.min(spineDistance, lookoutDistance));
  const gully =
    Math.abs(sampleGullies(x, groundY)) *
    GULLY.depth *
    smoothstep(...GULLY.distanceEdges, distance);
  const shoulder = smoothstep(...SPINE.shoulderEdges, distance);
  return Math.max(SPINE.minAltitude, -distance * SPINE.gradient * shoulder - gully);
}

function getRidgeLight({ diffuse, exposure }: ReliefSample): number {
  const shaded = SHADE.base + diffuse * SHADE.diffuseGain;
  const lit = SUNLIGHT.base + diffuse * SUNLIGHT.diffuseGain;
  return lerp(shaded, lit, exposure * smoothstep(...SUNLIGHT.diffuseEdges, diffuse));
}

function getRidgeColor(
  palette: Palette,
  { altitude, steepness }: ReliefSample,
  { x, y }: Point,
  tone: number,
): Color {
  const noise = sampleGullies(y, x * 2);
  const rockScore =
    steepness * ROCK.steepnessGain -
    altitude / ROCK.depthScale +
    noise * ROCK.noiseGain +
    sampleGrain(x, y) * ROCK.grainGain;
  const rockiness = smoothstep(...ROCK.scoreEdges, rockScore);
  const color = mixColors(
    sampleRamp(palette.grass, tone),
    sampleRamp(palette.rock, tone),
    rockiness,
  );
  const depth = altitude + noise * SPINE.fadeRoughness;
  // The flank takes the colour of the haze before it turns transparent, or it would look like glass.
  const hazed = mixColors(
    color,
    sampleRamp(VALLEY_HAZE, y / STAGE_HEIGHT),
    smoothstep(SPINE.hazeStart, SPINE.hazeEnd, depth),
  );
  const flankOpacity = smoothstep(SPINE.transparentAltitude, SPINE.fadeStart, depth);
  return withAlpha(hazed, flankOpacity * smoothstep(HAZE_FADE.top, HAZE_FADE.bottom, y));
}

function createRidgeGround(scene: StageScene): Ground {
  const spine = buildCurveField(scene.route, WIDTH, LAYER_ROWS);
  const relief = buildStageRelief(scene, {
    getAltitude: (x, groundY) => getRidgeAltitude(spine, x, groundY),
    minAltitude: SPINE.minAltitude,
    maxAltitude: 0,
  });
  return {
    isBare: (x, y) => relief(x, y).altitude < SPINE.bareAltitude,
    adjustTone: (x, y, tone) => tone * getRidgeLight(relief(x, y)),
    getColor: (palette, x, y, tone) => getRidgeColor(palette, relief(x, y), { x, y }, tone),
  };
}

/** Paints a blue silhouette that dissolves downward into the valley haze. */
function paintFoothill(context: Context, baseY: number): void {
  const { amplitude, fadeHeight, opacity } = FOOTHILLS;
  const skyline = Array.from(
    { length: WIDTH },
    (_, x) => baseY + amplitude * centerOnZero(Math.abs(sampleSkyline(x, baseY))),
  );
  shadeRegion(
    context,
    { top: baseY - amplitude, bottom: baseY + amplitude + fadeHeight * 2 },
    (x, y) => {
      const depth = y - getClampedItem(skyline, x);
      const color = mixColors(
        sampleRamp(VALLEY_HAZE, y / STAGE_HEIGHT),
        sampleRamp(PALETTE.rock, FOOTHILLS.tone),
        opacity *
          smoothstep(fadeHeight, -fadeHeight / 2, lerp(depth, y - baseY, FOOTHILLS.hazeFlatness)),
      );
      return withAlpha(color, clamp(depth) * smoothstep(fadeHeight * 2, fadeHeight, depth));
    },
  );
}

function paintValley(context: Context): void {
  shadeRegion(context, {}, (x, y) => {
    const warpedY = y + HAZE_EDGE.roughness * sampleGullies(x / 2, y * 2) - x * HAZE_EDGE.slant;
    const alpha = smoothstep(HAZE_FADE.top - HAZE_EDGE.overlap, HAZE_FADE.bottom, warpedY);
    return withAlpha(sampleRamp(VALLEY_HAZE, y / STAGE_HEIGHT), alpha);
  });
  for (let y = FOOTHILLS.firstY; y < FOOTHILLS.lastY; y += FOOTHILLS.spacing)
    paintFoothill(context, y);
  for (const { baseY, haze, ridges } of RANGES) {
    paintMountain(
      context,
      PALETTE,
      buildMountain({ ridges, baseY, seed: baseY, canvasWidth: WIDTH, frontDepth: 320 }),
      { haze, snowLine: 0.55, hasTransparentFoot: true },
    );
    paintFoothill(context, baseY + FOOTHILLS.rangeOffsetY);
  }
}

function paintFarRidge(scene: StageScene): void {
  const { context } = scene;
  const wholeStage = { x: WIDTH / 2, y: 1500, radiusX: 800, radiusY: 1600 };
  paintValley(context);
  paintSlopes(scene, [
    {
      crest: '0,-120 600,-100 880,-60 1170,-100',
      crestTone: 0.6,
      hollowTone: 0.68,
      mistOpacity: 0,
      haze: 0,
      grassDensity: 0.5,
      pebbleDensity: 0.1,
      ground: createRidgeGround(scene),
      objects: [
        createConifer({ x: 520, y: 1545, height: 270, isLarch: true, spread: 1.3 }),
        createCairn({ x: 630, y: 1545, height: 80 }),
      ],
      scenery: [
        ...scatterConifers({ ...wholeStage, count: 1500, height: 95, larchRatio: 0.3 }).filter(
          ({ x, y }) => sampleSpineWidth(x, y) > WOOD_THRESHOLD,
        ),
        ...scatterObjects(createBoulder, { ...wholeStage, y: 1501, count: 420, height: 24 }),
      ],
    },
  ]);
  for (const { x, y, z: height } of CLOUDS) {
    paintCumulus(context, PALETTE, { x, y, width: 620, height, fade: 0.8, opacity: 0.8 });
  }
}

export const FAR_RIDGE: Stage = {
  series: 'continuation',
  stepCount: 28,
  detailScale: 0.36,
  cloudShadow: 0,
  palette: PALETTE,
  route: `300,2860,20 620,2770,24 930,2620,24 930,2400,24 600,2260,24 260,2120,24 160,1890,24
    360,1700,24 720,1590,24 1000,1420,24 960,1190,24 640,1060,24 300,920,24 260,700,24 560,540,24
    880,400,26 920,150,30`,
  landmark: { x: 480, y: 1480, size: 860 },
  paint: paintFarRidge,
};

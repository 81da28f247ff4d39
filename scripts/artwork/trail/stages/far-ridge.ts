import {
  mixColors,
  parseHex,
  parseRamp,
  sampleRamp,
  withAlpha,
  type Color,
} from '../../core/color';
import { buildCurveField } from '../../core/curve-field';
import { parsePoints } from '../../core/geometry';
import { lerp, smoothstep } from '../../core/math';
import { createNoise } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { shadeRegion } from '../../core/raster';
import { paintCumulus } from '../../sky/clouds';
import type { Ground } from '../../terrain/hill-types';
import { paintMountain } from '../../terrain/mountain';
import { buildMountain } from '../../terrain/mountain-geometry';
import { createCairn } from '../../terrain/stone';
import { buildStageRelief, paintSlopes } from '../slopes';
import { LAYER_ROWS, STAGE_HEIGHT, WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...mixPalettes(PALETTES.dawn, PALETTES.day, 0.35),
  light: { x: -0.8, y: 0.5, z: -0.25 },
  grass: parseRamp('#222e44 #3a4c58 #66745e #a09e6c #d4c084 #f8e0a8'),
  mist: parseHex('#d4cce0'),
  haze: parseHex('#7484b4'),
};
const VALLEY_HAZE = parseRamp('#cfe0dc #f0dcc8 #dccce0 #c4bcdc #9c9cc8 #56649a');
const SPINE = { halfWidth: 52, gradient: 1.15, fadeStart: -130, fadeEnd: -330 };
/** Each range is seen through a bend of the ridge. */
const RANGES = [
  { baseY: 520, haze: 0.5, ridges: ['-80,380 60,290 170,350 300,250 430,360 620,440'] },
  { baseY: 1010, haze: 0.35, ridges: ['560,930 720,820 830,850 980,700 1090,790 1250,760'] },
  {
    baseY: 1530,
    haze: 0.25,
    ridges: ['-80,1330 40,1270 130,1300 260,1170 380,1300 480,1290 680,1450'],
  },
  {
    baseY: 2200,
    haze: 0.15,
    ridges: ['500,2120 660,2000 760,2020 920,1840 1030,1960 1120,1930 1260,2040'],
  },
  { baseY: 2680, haze: 0.3, ridges: ['-80,2480 80,2390 200,2470 330,2430 560,2600'] },
];

const sampleGullies = createNoise({ width: 150, height: 260, octaveCount: 4 });

function createRidgeGround(scene: StageScene): Ground {
  const spine = buildCurveField(scene.route, WIDTH, LAYER_ROWS);
  const getAltitude = (x: number, groundY: number): number => {
    const distance = Math.max(0, spine.getDistance(x, groundY) - SPINE.halfWidth);
    const gully = Math.abs(sampleGullies(x, groundY)) * 80 * smoothstep(0, 70, distance);
    return Math.max(
      SPINE.fadeEnd,
      -distance * SPINE.gradient * smoothstep(-30, 50, distance) - gully,
    );
  };
  const relief = buildStageRelief(scene, {
    getAltitude,
    minAltitude: SPINE.fadeEnd,
    maxAltitude: 0,
  });
  return {
    isBare: (x, y) => relief(x, y).altitude < -24,
    adjustTone: (x, y, tone): number => {
      const { diffuse, exposure } = relief(x, y);
      return (
        tone *
        lerp(0.36 + diffuse * 0.3, 0.7 + diffuse * 0.6, exposure * smoothstep(0.2, 0.34, diffuse))
      );
    },
    getColor: (palette, x, y, tone): Color => {
      const { altitude, steepness } = relief(x, y);
      const noise = sampleGullies(y, x * 2);
      const rockiness = smoothstep(0.42, 0.5, steepness - altitude / 900 + noise * 0.15);
      const color = mixColors(
        sampleRamp(palette.grass, tone),
        sampleRamp(palette.rock, tone),
        rockiness,
      );
      const hazed = mixColors(color, palette.haze, 0.6 * smoothstep(-30, SPINE.fadeEnd, altitude));
      return withAlpha(
        hazed,
        smoothstep(SPINE.fadeEnd + 50, SPINE.fadeStart, altitude + noise * 40),
      );
    },
  };
}

function paintFarRidge(scene: StageScene): void {
  const { context } = scene;
  shadeRegion(context, {}, (_x, y) =>
    withAlpha(sampleRamp(VALLEY_HAZE, y / STAGE_HEIGHT), smoothstep(-260, 160, y)),
  );
  for (const { baseY, haze, ridges } of RANGES) {
    paintMountain(
      context,
      PALETTE,
      buildMountain({ ridges, baseY, seed: baseY, canvasWidth: WIDTH, frontDepth: 320 }),
      { haze, snowLine: 0.55, hasTransparentFoot: true },
    );
  }
  paintSlopes(scene, [
    {
      crest: '0,-120 600,-100 880,-60 1170,-100',
      crestTone: 0.8,
      hollowTone: 0.76,
      mistOpacity: 0,
      haze: 0,
      grassDensity: 0.5,
      pebbleDensity: 0.1,
      ground: createRidgeGround(scene),
      objects: [createCairn({ x: 700, y: 1500, height: 96 })],
    },
  ]);
  for (const { x, y, z: height } of parsePoints(
    '1080,1760,110 60,2330,100 1020,2960,140 120,3120,110',
  )) {
    paintCumulus(context, PALETTE, { x, y, width: 620, height, fade: 0.8, opacity: 0.8 });
  }
}

export const FAR_RIDGE: Stage = {
  series: 'continuation',
  stepCount: 28,
  palette: PALETTE,
  route: `300,2860,20 620,2770,24 930,2620,24 930,2400,24 600,2260,24 260,2120,24 160,1890,24
    360,1700,24 720,1590,24 1000,1420,24 960,1190,24 640,1060,24 300,920,24 260,700,24 560,540,24
    880,400,26 920,150,30`,
  landmark: { x: 480, y: 1480, size: 860 },
  paint: paintFarRidge,
};

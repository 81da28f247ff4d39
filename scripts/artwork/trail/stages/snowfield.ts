import { parseHex, sampleRamp } from '../../core/color';
import type { Point } from '../../core/geometry';
import { PALETTES, type Palette } from '../../core/palette';
import type { Context } from '../../core/raster';
import { scatterObjects, varyHeight, type SceneObject } from '../../core/sceneObject';
import { paintGlow } from '../../sky/atmosphere';
import { createHouse } from '../../structures/building';
import { REFUGE } from '../../structures/styles';
import { LAMPLIGHT } from '../../structures/wall';
import { createBoulder } from '../../terrain/stone';
import { paintSlopes } from '../slopes';
import {
  createCrags,
  createRoutePoles,
  createSnowSlope,
  createTrackPainter,
  SNOW_RAMP,
  SNOWLIT_STONE_RAMP,
} from '../snow';
import { LAYER_ROWS, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...PALETTES.dawn,
  grass: SNOW_RAMP,
  stone: SNOWLIT_STONE_RAMP,
  mist: parseHex('#e6dcea'),
  haze: parseHex('#a4acd6'),
};
const REFUGE_GLOW_TONE = 0.6;

function createOutcrop({ x, y }: Point): SceneObject[] {
  return scatterObjects(
    (placement, variant) =>
      createBoulder({
        ...varyHeight(placement, variant, { minScale: 0.25, exponent: 2 }),
        capRampName: 'grass',
        capLevel: 0.66,
      }),
    { x, y, radiusX: 150, radiusY: 40, count: 7, height: 76 },
  );
}

function createRefuge(): SceneObject {
  return createHouse({
    x: 690,
    y: 1640,
    gableWidth: 140,
    length: 190,
    wallHeight: 74,
    pitch: 0.5,
    gableSide: 'right',
    yaw: 0.85,
    style: REFUGE,
    chimney: 'smoking',
  });
}

function paintRefugeGlow(context: Context): void {
  paintGlow(context, {
    x: 660,
    y: 1650,
    radiusX: 130,
    radiusY: 36,
    color: sampleRamp(LAMPLIGHT, REFUGE_GLOW_TONE),
    opacity: 0.45,
  });
}

function paintSnowfield(scene: StageScene): void {
  const snow = createSnowSlope(scene);
  paintSlopes(scene, [
    {
      ...snow,
      crest: '0,170 300,150 650,60 950,10 1170,50',
      objects: createCrags('1120,640,280'),
      scenery: createOutcrop({ x: 960, y: 640 }),
    },
    {
      ...snow,
      crest: '0,520 250,540 600,660 900,740 1170,700',
      scenery: createOutcrop({ x: 170, y: 1010 }),
    },
    {
      ...snow,
      crest: '0,1330 300,1290 600,1330 850,1260 1170,1130',
      falloff: 760,
      objects: [...createCrags('640,1570,260 770,1580,370 910,1610,230'), createRefuge()],
      scenery: createOutcrop({ x: 960, y: 1650 }),
      paintOverlay: paintRefugeGlow,
    },
    {
      ...snow,
      crest: '0,1930 250,1980 600,2090 900,2110 1170,2040',
      objects: createCrags('40,2300,300 170,2320,170'),
      scenery: createOutcrop({ x: 260, y: 2320 }),
    },
    {
      ...snow,
      crest: '0,2680 300,2630 650,2540 950,2520 1170,2580',
      scenery: createOutcrop({ x: 250, y: 3050 }),
    },
  ]);
  const rows = { top: 20, bottom: LAYER_ROWS.bottom };
  createTrackPainter(scene, rows)(scene.context, PALETTE);
  for (const pole of createRoutePoles(scene, { ...rows, bottom: 3000 }))
    pole.paint(scene.context, PALETTE);
}

export const SNOWFIELD: Stage = {
  series: 'main',
  stepCount: 35,
  cloudShadow: 0.3,
  palette: PALETTE,
  route: `680,3230 960,3100 940,2900 600,2820 240,2740 170,2540 420,2420 820,2360 1010,2180 890,1980
    540,1900 220,1800 140,1540 230,1290 560,1170 900,1110 1000,920 760,790 400,740 210,580 350,410
    720,340 960,200`,
  landmark: { x: 700, y: 1560, size: 620 },
  paint: paintSnowfield,
};

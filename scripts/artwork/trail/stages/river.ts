import { parsePoints, resamplePoints, type Ellipse, type Point } from '../../core/geometry';
import { smoothstep } from '../../core/math';
import { PALETTES, type Palette } from '../../core/palette';
import type { Context } from '../../core/raster';
import { scatterObjects, varyHeight, type SceneObject } from '../../core/sceneObject';
import { createBeech, createBirch, createShrub } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { paintFogBank } from '../../sky/atmosphere';
import { paintCliff } from '../../terrain/cliff';
import { addWake, buildRiver, paintRiver, paintWaterfall, type River } from '../../terrain/river';
import { createBoulder } from '../../terrain/stone';
import { addUndulation, paintSlopes } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE = PALETTES.day;
const UPPER_COURSE = '-160,400,44 60,430,44 250,470,46 330,550,50';
const LOWER_COURSE = `330,930,150 420,1060,140 570,1220,120 690,1400,135 760,1620,125 690,1820,125
  530,1980,145 340,2200,135 200,2450,150 -220,2680,170`;
const WATERFALL = { x: 330, top: 560, bottom: 900, halfWidth: 66 };
const RAPIDS: readonly Ellipse[] = [
  { x: 340, y: 930, radiusX: 190, radiusY: 90 },
  { x: 750, y: 1660, radiusX: 150, radiusY: 130 },
  { x: 270, y: 2320, radiusX: 160, radiusY: 140 },
];
const STEPPING_STONE = { spacing: 76, height: 34, aspect: 0.72, offsetY: 12 };
const BANK_SHADE = { width: 150, darkness: 0.2 };
const BANK_STONE = { spacing: 46, spread: 1.4, setback: 8, bandHalfWidth: 18, pathClearance: 30 };
const BARE_INSET = -16;
const SPRAY_ELEVATION = 20;

function createSteppingStones(scene: StageScene, river: River): SceneObject[] {
  const { spacing, height, aspect, offsetY } = STEPPING_STONE;
  const crossings = scene.route.filter(({ x, y }) => river.getInset(x, y) > 0);
  return resamplePoints(crossings, spacing).map(({ x, y }) =>
    addWake(
      createBoulder({ x, y: y + offsetY, height, aspect, flatTopAngle: 0.52, toneOffset: 0.08 }),
    ),
  );
}

function createBankStones(river: River): SceneObject[] {
  return resamplePoints(river.samples, BANK_STONE.spacing)
    .flatMap(({ x, y, z }) =>
      scatterObjects(
        (placement, variant) =>
          createBoulder({
            ...varyHeight(placement, variant, { minScale: 0.3, exponent: 3 }),
            capRampName: 'grass',
            capLevel: 1,
          }),
        {
          x: Math.round(x),
          y: Math.round(y),
          radiusX: z * BANK_STONE.spread,
          radiusY: z * BANK_STONE.spread,
          count: 16,
          height: 52,
          toneOffset: -0.08,
        },
      ),
    )
    .filter(
      ({ x, y }) => Math.abs(river.getInset(x, y) + BANK_STONE.setback) < BANK_STONE.bandHalfWidth,
    );
}

function createRiverStones(scene: StageScene, river: River): SceneObject[] {
  const isClearOfPath = ({ x, y }: Point): boolean =>
    scene.getPath(x, y) + scene.getPath(x, y - BANK_STONE.pathClearance) === 0;
  const rapidStones = RAPIDS.slice(1).flatMap((rapid) =>
    scatterObjects(createBoulder, { ...rapid, count: 9, height: 38, toneOffset: -0.2 }),
  );
  return [
    ...createSteppingStones(scene, river),
    ...createBankStones(river).filter(
      (stone) => stone.y > WATERFALL.bottom && isClearOfPath(stone),
    ),
    ...rapidStones.filter(({ x, y }) => river.getInset(x, y) > 0).map(addWake),
  ];
}

function paintSpray(context: Context, palette: Palette): void {
  paintFogBank(context, palette, {
    x: WATERFALL.x,
    y: WATERFALL.bottom - SPRAY_ELEVATION,
    radiusX: 300,
    radiusY: 90,
    opacity: 0.6,
  });
}

function createWoods(): SceneObject[] {
  return [
    ...scatterConifers({ x: 60, y: 540, radiusX: 150, radiusY: 12, count: 8, height: 170 }),
    ...scatterConifers({
      x: 420,
      y: 2700,
      radiusX: 200,
      radiusY: 150,
      count: 16,
      height: 300,
      larchRatio: 0.3,
    }),
    ...scatterConifers({ x: 60, y: 2170, radiusX: 170, radiusY: 90, count: 12, height: 260 }),
    ...scatterObjects(createBeech, {
      x: 790,
      y: 1250,
      radiusX: 130,
      radiusY: 40,
      count: 5,
      height: 220,
    }),
    ...scatterObjects(createBirch, {
      x: 720,
      y: 2290,
      radiusX: 170,
      radiusY: 50,
      count: 7,
      height: 230,
    }),
    ...scatterObjects(createShrub, {
      x: 560,
      y: 1700,
      radiusX: 700,
      radiusY: 1100,
      count: 70,
      height: 48,
    }),
    ...scatterConifers({ x: 620, y: 560, radiusX: 200, radiusY: 40, count: 14, height: 170 }),
    ...scatterConifers({ x: 1090, y: 280, radiusX: 220, radiusY: 90, count: 14, height: 240 }),
    ...scatterConifers({ x: 60, y: 1290, radiusX: 250, radiusY: 170, count: 26, height: 340 }),
    ...scatterConifers({
      x: 1120,
      y: 1820,
      radiusX: 190,
      radiusY: 220,
      count: 22,
      height: 340,
      larchRatio: 0.3,
    }),
    ...scatterObjects(createBirch, {
      x: 420,
      y: 1760,
      radiusX: 150,
      radiusY: 60,
      count: 6,
      height: 230,
    }),
    ...scatterObjects(createBirch, {
      x: 1080,
      y: 940,
      radiusX: 130,
      radiusY: 50,
      count: 4,
      height: 220,
    }),
    ...scatterObjects(createShrub, {
      x: 1000,
      y: 2520,
      radiusX: 200,
      radiusY: 50,
      count: 7,
      height: 66,
    }),
  ];
}

function paintRiverStage(scene: StageScene): void {
  const upper = buildRiver({ canvasWidth: WIDTH, course: UPPER_COURSE });
  const lower = buildRiver({ canvasWidth: WIDTH, course: LOWER_COURSE, rapids: RAPIDS });
  const isBare = (x: number, y: number): boolean =>
    Math.max(upper.getInset(x, y), lower.getInset(x, y)) > BARE_INSET;
  paintSlopes(scene, [
    {
      crest: '0,20 250,-10 600,70 900,130 1170,90',
      crestTone: 0.9,
      hollowTone: 0.6,
      flowerDensity: 0.7,
      ground: {
        isBare,
        adjustTone: (x, y, tone) =>
          addUndulation(x, y, tone) -
          BANK_SHADE.darkness * smoothstep(-BANK_SHADE.width, 0, lower.getInset(x, y)),
      },
      clearings: [{ x: 280, y: 720, radiusX: 440, radiusY: 190 }],
      paintSurface: (context, palette): void => {
        paintRiver(context, palette, upper);
        paintRiver(context, palette, lower);
        paintCliff(context, palette, {
          edge: parsePoints(
            '-40,520,330 200,545,320 330,570,290 470,540,320 600,600,230 660,720,100',
          ),
          capRampName: 'grass',
          capLevel: 0.74,
          seed: 3,
        });
        paintWaterfall(context, WATERFALL);
      },
      objects: createRiverStones(scene, lower),
      paintOverlay: paintSpray,
      scenery: createWoods(),
    },
    {
      crest: '0,2880 300,2850 650,2780 950,2740 1170,2760',
      flowerDensity: 0.6,
      scenery: scatterConifers({
        x: 850,
        y: 3270,
        radiusX: 520,
        radiusY: 120,
        count: 44,
        height: 270,
      }),
    },
  ]);
}

export const RIVER: Stage = {
  series: 'main',
  stepCount: 35,
  cloudShadow: 0.8,
  palette: PALETTE,
  route: `160,3140 300,2980 720,2970 1020,2870 1000,2690 680,2630 590,2460 830,2350 1040,2230
    920,2060 620,1990 330,1920 130,1770 180,1570 450,1480 720,1390 990,1300 1040,1110 810,990
    760,810 980,680 1030,480 800,340 480,300 190,230 140,50`,
  landmark: { x: 480, y: 1000, size: 960 },
  paint: paintRiverStage,
};

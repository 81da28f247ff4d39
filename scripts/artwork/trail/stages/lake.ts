import { parseHex, parseRamp } from '../../core/color';
import {
  createProfile,
  parsePoints,
  resamplePoints,
  sampleSpline,
  type Ellipse,
} from '../../core/geometry';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { createContext, type Context } from '../../core/raster';
import { scatterObjects, type SceneObject } from '../../core/sceneObject';
import { createBirch } from '../../plants/broadleaf';
import { paintForestRidge, scatterConifers } from '../../plants/conifer';
import { createReeds, paintLilyPads } from '../../plants/undergrowth';
import { paintFogBank } from '../../sky/atmosphere';
import { paintCumulus, paintStratus } from '../../sky/clouds';
import { paintSky } from '../../sky/sky';
import { paintJetty } from '../../structures/timber';
import { paintIsland } from '../../terrain/island';
import { createLakeMask, paintLake, paintShallows, type Lake } from '../../terrain/lake';
import { paintMountain } from '../../terrain/mountain';
import { buildMountain } from '../../terrain/mountainGeometry';
import { createBoulder } from '../../terrain/stone';
import { addUndulation, paintSlopes } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const DAWN_RATIO = 0.25;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, DAWN_RATIO),
  water: parseHex('#2e7482'),
  wood: parseRamp('#222e36 #4c5050 #8c8674 #d0c4a4'),
};
const REFLECTED_DAWN_RATIO = 0.55;
const REFLECTED_PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, REFLECTED_DAWN_RATIO),
  sky: parseRamp('#2f6c8a #45849e #69a2b4 #98c0c4 #c9d6cc #f4d8bc #ffe6bc'),
};
const OUTLINE = `-120,1040 200,1030 520,1036 760,1080 880,1230 890,1420 820,1600 900,1820 900,2100
  770,2380 860,2620 700,2810 300,2860 -120,2800`;
const SHORE_Y = 1030;
const ISLAND: Ellipse = { x: 250, y: 2060, radiusX: 130, radiusY: 22 };
const FAR_SHORE_TREES = [
  ...scatterConifers({
    x: 90,
    y: 1000,
    radiusX: 260,
    radiusY: 22,
    count: 40,
    height: 170,
    larchRatio: 0.25,
  }),
  ...scatterConifers({
    x: 480,
    y: 1012,
    radiusX: 200,
    radiusY: 12,
    count: 30,
    height: 120,
    larchRatio: 0.25,
  }),
];
const REFLECTED_RIDGES = [
  '430,330,0 370,400,5 290,450,10 220,560,10 130,520,0 20,640,0 -100,720,-20',
  '430,330,0 490,410,5 560,450,15 650,580,20 730,550,10 860,700,0 1050,850,-20',
  '430,330,0 450,450,-90 520,560,-190 500,700,-320 600,930,-520',
  '130,520,0 180,640,-120 150,760,-260 210,940,-420',
  '730,550,10 770,680,-120 850,930,-360',
];
const SHORE_STONES = { spacing: 190, left: 700, bottom: 2300 };

/** Paints the sky and the summit that the lake mirrors. They are not otherwise visible here. */
function paintReflectedScenery(): Context {
  const context = createContext(WIDTH, { top: -900, bottom: SHORE_Y });
  paintSky(context, REFLECTED_PALETTE, {
    top: -900,
    bottom: SHORE_Y,
    stopRows: [-900, -550, -250, 20, 250, 450, 700],
  });
  paintCumulus(context, REFLECTED_PALETTE, {
    x: 760,
    y: 260,
    width: 620,
    height: 150,
    opacity: 0.8,
  });
  paintStratus(context, REFLECTED_PALETTE, {
    x: 400,
    y: -260,
    width: 900,
    height: 70,
    opacity: 0.6,
  });
  paintMountain(
    context,
    REFLECTED_PALETTE,
    buildMountain({
      ridges: REFLECTED_RIDGES,
      baseY: 920,
      seed: 4,
      canvasWidth: WIDTH,
      frontDepth: 560,
    }),
    { mistLine: 0.4, snowLine: 0.3 },
  );
  paintForestRidge(context, PALETTE, {
    getCrest: createProfile('0,900 400,950 800,930 1170,880'),
    top: 860,
    bottom: SHORE_Y,
    treeHeight: 40,
    haze: 0.4,
    seed: 1,
  });
  for (const tree of FAR_SHORE_TREES) tree.paint(context, PALETTE);
  return context;
}

function createShoreTrees(): SceneObject[] {
  return [
    ...scatterConifers({
      x: 1080,
      y: 850,
      radiusX: 230,
      radiusY: 140,
      count: 22,
      height: 250,
      larchRatio: 0.3,
    }),
    ...scatterObjects(createBirch, {
      x: 1150,
      y: 2000,
      radiusX: 50,
      radiusY: 700,
      count: 7,
      height: 260,
    }),
  ];
}

function paintLakeSurface(context: Context, palette: Palette, lake: Lake): void {
  paintLake(context, palette, lake, paintReflectedScenery());
  paintFogBank(context, palette, {
    x: 300,
    y: 1060,
    radiusX: 420,
    radiusY: 30,
    opacity: 0.5,
  });
  paintShallows(context, palette, lake);
  paintIsland(context, palette, ISLAND);
  paintLilyPads(context, palette, { x: 260, y: 2600, radiusX: 230, radiusY: 70 });
  paintLilyPads(context, palette, { x: 730, y: 1960, radiusX: 110, radiusY: 60 });
  paintJetty(context, palette, {
    start: { x: 830, y: 2410 },
    end: { x: 540, y: 2370 },
    halfSpan: { x: -9, y: 20 },
  });
}

function createShoreObjects(): SceneObject[] {
  return [
    ...FAR_SHORE_TREES,
    ...resamplePoints(sampleSpline(parsePoints(OUTLINE)), SHORE_STONES.spacing)
      .filter(({ x, y }) => x > SHORE_STONES.left && y < SHORE_STONES.bottom)
      .flatMap(({ x, y }) =>
        scatterObjects(createBoulder, { x, y, radiusX: 30, radiusY: 30, count: 3, height: 24 }),
      ),
    ...scatterObjects(createReeds, {
      x: 810,
      y: 1620,
      radiusX: 70,
      radiusY: 110,
      count: 44,
      height: 76,
    }),
    ...scatterObjects(createReeds, {
      x: 870,
      y: 2080,
      radiusX: 50,
      radiusY: 120,
      count: 30,
      height: 80,
    }),
    ...scatterObjects(createReeds, {
      x: 130,
      y: 2790,
      radiusX: 280,
      radiusY: 70,
      count: 120,
      height: 120,
    }),
    ...scatterObjects(createReeds, {
      x: 720,
      y: 2760,
      radiusX: 150,
      radiusY: 50,
      slope: -0.6,
      count: 60,
      height: 100,
    }),
  ];
}

function paintLakeStage(scene: StageScene): void {
  const lake: Lake = {
    getWater: createLakeMask(WIDTH, OUTLINE),
    top: 1000,
    bottom: 2900,
    mirrorY: SHORE_Y,
    stillness: 0.6,
  };
  paintSlopes(scene, [
    {
      crest: '0,150 300,140 650,60 950,0 1170,20',
      mistOpacity: 0.7,
      scenery: scatterConifers({
        x: 250,
        y: 320,
        radiusX: 480,
        radiusY: 110,
        count: 46,
        height: 210,
        larchRatio: 0.3,
      }),
    },
    {
      crest: '0,560 300,580 650,640 950,620 1170,540',
      hollowTone: 0.56,
      flowerDensity: 0.6,
      mistOpacity: 0.5,
      ground: { isBare: (x, y) => lake.getWater(x, y) > 0, adjustTone: addUndulation },
      paintSurface: (context, palette) => paintLakeSurface(context, palette, lake),
      objects: createShoreObjects(),
      scenery: createShoreTrees(),
    },
    {
      crest: '0,2900 300,2910 650,2880 950,2800 1170,2790',
      mistOpacity: 0,
      flowerDensity: 1.2,
      scenery: scatterObjects(createBoulder, {
        x: 850,
        y: 3130,
        radiusX: 130,
        radiusY: 30,
        count: 5,
        height: 44,
      }),
    },
  ]);
}

export const LAKE: Stage = {
  series: 'main',
  stepCount: 28,
  cloudShadow: 0.3,
  palette: PALETTE,
  route: `280,3090 620,3030 950,2910 1030,2660 910,2430 1010,2200 1040,1900 960,1620 1030,1330
    950,1050 700,870 380,800 150,690 250,510 620,460 950,360 980,160`,
  branches: ['910,2430,26 820,2408,24'],
  landmark: { x: 470, y: 2210, size: 880 },
  paint: paintLakeStage,
};

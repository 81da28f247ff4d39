import { mixColors, parseHex, parseRamp, sampleRamp, withAlpha } from '../../core/color';
import { createProfile, type Ellipse } from '../../core/geometry';
import { sampleNoise } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { createContext, PixelBuffer, shadeRegion, type Context } from '../../core/raster';
import { scatterObjects } from '../../core/scene-object';
import { createBirch } from '../../plants/broadleaf';
import { paintForestRidge, scatterConifers } from '../../plants/conifer';
import { createReeds } from '../../plants/undergrowth';
import { paintFogBank } from '../../sky/atmosphere';
import { paintCumulus, paintStratus } from '../../sky/clouds';
import { paintSky } from '../../sky/sky';
import { paintJetty, paintRowingBoat } from '../../structures/timber';
import { createLakeMask, paintLake, type Lake } from '../../terrain/lake';
import { paintMountain } from '../../terrain/mountain';
import { buildMountain } from '../../terrain/mountain-geometry';
import { WATER_RAMP } from '../../terrain/river';
import { createBoulder } from '../../terrain/stone';
import { addUndulation, paintSlopes } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, 0.25),
  water: parseHex('#347f92'),
};
const REFLECTED_PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, 0.55),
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
  '430,330,0 410,450,-90 470,560,-190 410,700,-320 470,930,-520',
];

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
    { mistLine: 0.25 },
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

function paintIsland(context: Context, palette: Palette): void {
  const rows = { top: ISLAND.y - 320, bottom: ISLAND.y + 60 };
  const sprite = createContext(WIDTH, rows);
  const objects = [
    ...scatterConifers({
      ...ISLAND,
      y: ISLAND.y - 22,
      radiusX: 90,
      radiusY: 8,
      count: 9,
      height: 230,
      larchRatio: 0.4,
    }),
    ...scatterObjects((placement) => createBoulder({ ...placement, capRampName: 'grass' }), {
      ...ISLAND,
      radiusY: 12,
      count: 26,
      height: 40,
    }),
  ];
  for (const object of objects.sort((a, b) => a.y - b.y)) object.paint(sprite, palette);
  const source = new PixelBuffer(sprite);
  shadeRegion(context, { top: ISLAND.y, bottom: 2 * ISLAND.y - rows.top }, (x, y) => {
    const color = source.getColor(
      x + 5 * sampleNoise(x / 80, y / 4),
      2 * ISLAND.y - y + ISLAND.radiusY / 2,
    );
    return withAlpha(mixColors(color, sampleRamp(WATER_RAMP, 0.1), 0.45), (color[3] ?? 0) * 0.7);
  });
  context.drawImage(sprite.canvas, 0, rows.top);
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
      paintSurface: (context, palette): void => {
        paintLake(context, palette, lake, paintReflectedScenery());
        paintFogBank(context, palette, {
          x: 300,
          y: 1060,
          radiusX: 420,
          radiusY: 30,
          opacity: 0.5,
        });
        paintIsland(context, palette);
        paintJetty(context, palette, {
          start: { x: 830, y: 2410 },
          end: { x: 540, y: 2370 },
          halfSpan: { x: -9, y: 20 },
        });
        paintRowingBoat(context, palette, { x: 560, y: 2490, halfLength: 74 });
      },
      objects: [
        ...FAR_SHORE_TREES,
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
      ],
      scenery: [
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
          count: 12,
          height: 260,
        }),
      ],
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
  palette: PALETTE,
  route: `280,3090 620,3030 950,2910 1030,2660 910,2430 1010,2200 1040,1900 960,1620 1030,1330
    950,1050 700,870 380,800 150,690 250,510 620,460 950,360 980,160`,
  branches: ['910,2430,26 820,2408,24'],
  landmark: { x: 460, y: 2130, size: 900 },
  paint: paintLakeStage,
};

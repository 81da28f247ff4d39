import { applyBrushStrokes } from '../../core/brush';
import { parseHex, sampleRamp } from '../../core/color';
import { createProfile, resamplePoints, type RowRange } from '../../core/geometry';
import { createRandom } from '../../core/math';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import type { Context } from '../../core/raster';
import type { SceneObject } from '../../core/sceneObject';
import { createBeech, createBroadleafFactory, SPECIES } from '../../plants/broadleaf';
import { paintForestRidge } from '../../plants/conifer';
import { paintGlow } from '../../sky/atmosphere';
import { paintStratus } from '../../sky/clouds';
import { paintMoon, paintSky, paintStars, SKY_BRUSH } from '../../sky/sky';
import { createHouse, createTower } from '../../structures/building';
import { TOWN_HOUSE } from '../../structures/styles';
import { LAMPLIGHT } from '../../structures/wall';
import { createStreetLamp } from '../../structures/wayside';
import { paintMountain } from '../../terrain/mountain';
import { buildMountain } from '../../terrain/mountainGeometry';
import { paintSlopes } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const DUSK_RATIO = 0.55;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.dawn, PALETTES.dusk, DUSK_RATIO),
  sky: PALETTES.dusk.sky,
};
const ORCHARD = {
  spacingX: 165,
  spacingY: 125,
  rowSlope: 0.12,
  treeHeight: 150,
  offsetXRange: [-10, 10],
  heightRange: [0.85, 1.12],
  toneRange: [0, 0.16],
} as const;
const LAMP = { spacing: 300, offsetY: -52, height: 92, bottom: 2500 };
const HOME_RIDGES = [
  '-80,700 80,640 200,680 330,650 480,690 600,680',
  '560,730 720,620 800,640 900,530 990,620 1070,610 1250,720',
];
/** Rows of houses from far to near. */
const STREETS = [
  { y: 900, left: 230, right: 1000, gableWidth: 50 },
  { y: 965, left: 110, right: 1120, gableWidth: 58 },
  { y: 1050, left: 40, right: 1180, gableWidth: 64 },
  { y: 1140, left: 20, right: 1180, gableWidth: 70 },
  { y: 1240, left: 40, right: 1180, gableWidth: 76 },
];

const createAppleTree = createBroadleafFactory({
  ...SPECIES.oak,
  crownRadiusX: 0.38,
  lobeRadius: 0.2,
  lobeCount: 10,
  fruitColor: parseHex('#e8744c'),
});
const TOWN = {
  spacingRange: [1.5, 2.1],
  offsetYRange: [-22, 22],
  treeProbability: 0.2,
  treeHeightRatio: 2,
  wallHeightRange: [0.7, 1.15],
  pitchRange: [0.45, 0.65],
  yawRange: [0.45, 1],
  leftGableProbability: 0.5,
  glowTone: 0.3,
} as const;

function createOrchard({ top, bottom }: RowRange): SceneObject[] {
  const random = createRandom(top);
  const trees: SceneObject[] = [];
  for (let y = top; y < bottom; y += ORCHARD.spacingY) {
    for (
      let x = -((y / 2) % ORCHARD.spacingX);
      x < WIDTH + ORCHARD.spacingX;
      x += ORCHARD.spacingX
    ) {
      trees.push(
        createAppleTree({
          x: x + random(...ORCHARD.offsetXRange),
          y: y + (x - WIDTH / 2) * ORCHARD.rowSlope,
          height: ORCHARD.treeHeight * random(...ORCHARD.heightRange),
          toneOffset: random(...ORCHARD.toneRange),
        }),
      );
    }
  }
  return trees;
}

function createTown(): SceneObject[] {
  return STREETS.flatMap(({ y, left, right, gableWidth }) => {
    const random = createRandom(y);
    const objects: SceneObject[] = [];
    for (let x = left; x < right; x += gableWidth * random(...TOWN.spacingRange)) {
      const position = { x, y: y + random(...TOWN.offsetYRange) };
      objects.push(
        random() < TOWN.treeProbability
          ? createBeech({
              ...position,
              height: gableWidth * TOWN.treeHeightRatio,
              toneOffset: -0.1,
            })
          : createHouse({
              ...position,
              gableWidth,
              wallHeight: gableWidth * random(...TOWN.wallHeightRange),
              pitch: random(...TOWN.pitchRange),
              yaw: random(...TOWN.yawRange),
              gableSide: random() < TOWN.leftGableProbability ? 'left' : 'right',
              style: TOWN_HOUSE,
            }),
      );
    }
    return objects;
  });
}

function paintEveningSky(context: Context): void {
  const palette = { ...PALETTES.dusk, light: PALETTE.light };
  paintSky(context, palette, { top: 0, bottom: 1000, stopRows: [0, 170, 320, 440, 540, 630, 720] });
  paintStratus(context, palette, { x: 220, y: 500, width: 760, height: 30, opacity: 0.65 });
  paintStratus(context, palette, { x: 1000, y: 440, width: 640, height: 28, opacity: 0.4 });
  applyBrushStrokes(context, { ...SKY_BRUSH, top: 0, bottom: 800, opacity: 0.6 });
  paintStars(context, { count: 160, bottom: 380 });
  paintMoon(context, { x: 930, y: 230, radius: 30 });
  paintMountain(
    context,
    palette,
    buildMountain({
      ridges: HOME_RIDGES,
      baseY: 800,
      seed: 4,
      canvasWidth: WIDTH,
      frontDepth: 300,
    }),
    { haze: 0.2 },
  );
  paintForestRidge(context, palette, {
    getCrest: createProfile('0,770 300,810 700,820 1170,770', { roughness: 12 }),
    top: 750,
    bottom: 960,
    treeHeight: 22,
    haze: 0.75,
    seed: 1,
  });
}

function paintTownGlow(context: Context): void {
  paintGlow(context, {
    x: 600,
    y: 1020,
    radiusX: 480,
    radiusY: 170,
    color: sampleRamp(LAMPLIGHT, TOWN.glowTone),
    opacity: 0.2,
  });
}

function paintHomewardRoad(scene: StageScene): void {
  const lamps = resamplePoints(
    scene.route.filter(({ y }) => y < LAMP.bottom),
    LAMP.spacing,
  )
    .map(({ x, y }) => createStreetLamp({ x, y: y + LAMP.offsetY, height: LAMP.height }))
    .filter(({ x, y }) => scene.getPath(x, y) === 0);
  const evening = { crestTone: 0.82, hollowTone: 0.32, flowerDensity: 0.5 };
  paintEveningSky(scene.context);
  paintSlopes(scene, [
    {
      ...evening,
      crest: '0,900 300,860 600,840 900,860 1170,910',
      crestTone: 0.6,
      haze: 0.14,
      grassDensity: 0.2,
      flowerDensity: 0,
      objects: [
        createTower({
          x: 620,
          y: 930,
          gableWidth: 52,
          wallHeight: 190,
          pitch: 2,
          style: TOWN_HOUSE,
        }),
      ],
      scenery: createTown(),
      paintOverlay: paintTownGlow,
    },
    {
      ...evening,
      crest: '0,1400 300,1390 650,1330 950,1300 1170,1330',
      mistOpacity: 0.2,
      scenery: createOrchard({ top: 1540, bottom: 1800 }),
    },
    {
      ...evening,
      crest: '0,1800 300,1820 650,1880 950,1860 1170,1800',
      scenery: createOrchard({ top: 1990, bottom: 2350 }),
    },
    {
      ...evening,
      crest: '0,2370 300,2350 650,2310 950,2290 1170,2320',
      scenery: createOrchard({ top: 2480, bottom: 2800 }),
    },
    {
      ...evening,
      crest: '0,2760 300,2780 650,2820 950,2800 1170,2750',
      scenery: createOrchard({ top: 2950, bottom: 3300 }),
    },
  ]);
  for (const lamp of lamps) lamp.paint(scene.context, PALETTE);
}

export const HOMEWARD_ROAD: Stage = {
  series: 'continuation',
  stepCount: 28,
  detailScale: 0.5,
  cloudShadow: 0,
  palette: PALETTE,
  route: `720,3130,40 340,3050,44 160,2880,46 320,2700,46 720,2630,46 1000,2480,46 920,2280,46
    540,2190,44 200,2070,44 190,1860,42 520,1750,42 880,1660,40 970,1480,38 720,1360 420,1300,32
    350,1150,30 570,1040,28`,
  branches: ['570,1040,28 640,1000,22 600,945,14'],
  landmark: { x: 680, y: 900, size: 800 },
  paint: paintHomewardRoad,
};

import { parseRamp, type Ramp } from '../../core/color';
import type { Ellipse } from '../../core/geometry';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, type Painter } from '../../core/sceneObject';
import { createBeech, createBirch, createOak, createShrub } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { paintFlowerDrift } from '../../plants/flower';
import { paintSunbeams } from '../../sky/atmosphere';
import { createHouse } from '../../structures/building';
import { BARN } from '../../structures/styles';
import { createFieldWall } from '../../structures/wayside';
import { createBoulder, createCairn } from '../../terrain/stone';
import { paintSlopes, type Slope } from '../slopes';
import type { Stage, StageScene } from '../stage';

const DAWN_RATIO = 0.2;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, DAWN_RATIO),
  grass: parseRamp('#193234 #315444 #587c50 #8ea768 #c4c882 #f2e6a8'),
  flower: parseRamp('#fffbee #f6cf5c #9c8cd8'),
};
const MEADOW = { flowerDensity: 3.2, hollowTone: 0.4 };

const POPPIES = parseRamp('#b8443c #e8684c #f8a078');
const BUTTERCUPS = parseRamp('#d8a838 #f8d860 #fff4b8');
const CORNFLOWERS = parseRamp('#6c68b0 #9c90d8 #dccff0');

function createDriftPainter(scene: StageScene, drift: Ellipse & { ramp: Ramp }): Painter {
  return (context) => paintFlowerDrift(context, drift, (x, y) => scene.getPath(x, y) > 0);
}

function createFarSlopes(scene: StageScene): Slope[] {
  return [
    {
      ...MEADOW,
      crest: '0,130 300,150 650,50 900,-10 1170,30',
      paintSurface: createDriftPainter(scene, {
        x: 580,
        y: 500,
        radiusX: 380,
        radiusY: 140,
        ramp: BUTTERCUPS,
      }),
      flowerDensity: 1,
      mistOpacity: 0.55,
      scenery: [
        ...scatterConifers({ x: 130, y: 250, radiusX: 380, radiusY: 90, count: 26, height: 300 }),
        ...scatterObjects(createBeech, {
          x: 1020,
          y: 520,
          radiusX: 240,
          radiusY: 90,
          count: 7,
          height: 300,
        }),
      ],
    },
    {
      ...MEADOW,
      crest: '0,540 260,560 600,660 900,690 1170,620',
      paintSurface: createDriftPainter(scene, {
        x: 930,
        y: 800,
        radiusX: 380,
        radiusY: 130,
        ramp: CORNFLOWERS,
      }),
      objects: [
        createHouse({
          x: 390,
          y: 1120,
          gableWidth: 130,
          length: 190,
          wallHeight: 72,
          pitch: 0.5,
          style: BARN,
          chimney: 'none',
        }),
      ],
      scenery: [
        ...scatterObjects(createBeech, {
          x: 110,
          y: 1060,
          radiusX: 170,
          radiusY: 50,
          count: 5,
          height: 320,
        }),
        ...createFieldWall('500,1090 660,1110 820,1070'),
        createShrub({ x: 250, y: 1125, height: 46 }),
      ],
    },
    {
      ...MEADOW,
      crest: '0,1290 300,1250 650,1190 950,1130 1170,1150',
      scenery: [
        ...scatterObjects(createShrub, {
          x: 1100,
          y: 1420,
          radiusX: 140,
          radiusY: 30,
          count: 5,
          height: 64,
        }),
        createBirch({ x: 60, y: 1480, height: 300 }),
      ],
    },
  ];
}

function createNearSlopes(scene: StageScene): Slope[] {
  return [
    {
      ...MEADOW,
      crest: '0,1560 250,1530 560,1450 850,1460 1170,1560',
      falloff: 900,
      paintSurface: createDriftPainter(scene, {
        x: 330,
        y: 2110,
        radiusX: 560,
        radiusY: 220,
        ramp: BUTTERCUPS,
      }),
      crestTone: 1,
      objects: [createOak({ x: 700, y: 1930, height: 540, seed: 4, toneOffset: -0.04 })],
      scenery: [
        createBoulder({ x: 560, y: 1950, height: 34 }),
        createBoulder({ x: 606, y: 1966, height: 18 }),
      ],
    },
    {
      ...MEADOW,
      crest: '0,2290 300,2300 650,2240 950,2170 1170,2150',
      paintSurface: createDriftPainter(scene, {
        x: 600,
        y: 2370,
        radiusX: 420,
        radiusY: 120,
        ramp: CORNFLOWERS,
      }),
      scenery: [
        ...createFieldWall('-20,2480 200,2440 420,2450 600,2540 820,2660 1190,2700'),
        ...scatterObjects(createBeech, {
          x: 70,
          y: 2410,
          radiusX: 140,
          radiusY: 20,
          count: 3,
          height: 290,
        }),
      ],
    },
    {
      ...MEADOW,
      crest: '0,2690 300,2720 650,2800 950,2830 1170,2790',
      paintSurface: createDriftPainter(scene, {
        x: 640,
        y: 2960,
        radiusX: 900,
        radiusY: 190,
        ramp: POPPIES,
      }),
      crestTone: 0.84,
      hollowTone: 0.22,
      clearings: [{ x: 740, y: 3050, radiusX: 110, radiusY: 50 }],
      objects: [createCairn({ x: 740, y: 3020, height: 150 })],
      scenery: [
        createBoulder({ x: 860, y: 3046, height: 32 }),
        createBoulder({ x: 100, y: 3120, height: 96, toneOffset: -0.14 }),
        createShrub({ x: 1110, y: 3220, height: 130, toneOffset: -0.2 }),
      ],
    },
  ];
}

function paintValleyMeadow(scene: StageScene): void {
  paintSlopes(scene, [...createFarSlopes(scene), ...createNearSlopes(scene)]);
  paintSunbeams(scene.context, PALETTE, {
    x: 250,
    y: 1500,
    radiusX: 900,
    radiusY: 900,
    opacity: 0.2,
  });
}

export const VALLEY_MEADOW: Stage = {
  series: 'main',
  stepCount: 28,
  cloudShadow: 0.7,
  palette: PALETTE,
  route: `540,3340,96 520,3080,70 380,2890,54 330,2710,44 520,2570,40 850,2490 1010,2330 860,2160
    520,2100 230,1990 140,1760 200,1500 420,1360 760,1320 1000,1190 970,960 700,850 360,780 190,600
    320,410 650,310 860,130`,
  landmark: { x: 700, y: 1700, size: 720 },
  paint: paintValleyMeadow,
};

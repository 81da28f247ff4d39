import { parseRamp } from '../../core/color';
import { parsePoints } from '../../core/geometry';
import { createRandom, getClampedItem, smoothstep } from '../../core/math';
import { sampleVoronoi } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { getSeed, type SceneObject } from '../../core/sceneObject';
import { createBeech, createOak, createPoplar, createShrub } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { paintBirds } from '../../sky/sky';
import { createHouse, createTower } from '../../structures/building';
import { LIMEWASHED_HOUSE, STONE_HOUSE, TILED_HOUSE } from '../../structures/styles';
import { createFieldWall } from '../../structures/wayside';
import { paintSlopes, type Slope } from '../slopes';
import type { Stage, StageScene } from '../stage';

const DAWN_RATIO = 0.5;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, DAWN_RATIO),
  grass: parseRamp('#182c34 #304a46 #586e50 #90995e #c8bc78 #f6dea0'),
};
const HOUSE_STYLES = [STONE_HOUSE, TILED_HOUSE, STONE_HOUSE, LIMEWASHED_HOUSE, TILED_HOUSE];
const COBBLE = {
  width: 15,
  height: 9,
  contrast: 0.14,
  jointDarkness: 0.14,
  jointEdges: [0.18, 0],
} as const;
const HOUSE = {
  twoStoreyWidth: 108,
  twoStoreyHeightRange: [104, 120],
  oneStoreyHeightRange: [62, 74],
  leftGableProbability: 0.55,
  yawRange: [0.5, 0.95],
  pitchRange: [0.36, 0.48],
  smokeProbability: 0.35,
} as const;
const YARD_TREE = {
  offsetXRange: [0.6, 1],
  setback: 40,
  heightRange: [130, 190],
  toneRange: [-0.15, 0.1],
  probability: 0.45,
} as const;
const YARD_SHRUB = { offsetXRange: [0.4, 0.9], heightRange: [28, 44] } as const;

/** `pointList` holds `x,y,gableWidth` for each house. Each gets a shrub, and some a tree. */
function createHouses(pointList: string): SceneObject[] {
  return parsePoints(pointList).flatMap(({ x, y, z: gableWidth }) => {
    const random = createRandom(getSeed({ x, y }));
    const house = createHouse({
      x,
      y,
      gableWidth,
      wallHeight:
        gableWidth > HOUSE.twoStoreyWidth
          ? random(...HOUSE.twoStoreyHeightRange)
          : random(...HOUSE.oneStoreyHeightRange),
      style: getClampedItem(HOUSE_STYLES, random(0, HOUSE_STYLES.length)),
      gableSide: random() < HOUSE.leftGableProbability ? 'left' : 'right',
      yaw: random(...HOUSE.yawRange),
      pitch: random(...HOUSE.pitchRange),
      chimney: random() < HOUSE.smokeProbability ? 'smoking' : 'cold',
    });
    const tree = createBeech({
      x: x - gableWidth * random(...YARD_TREE.offsetXRange),
      y: y - YARD_TREE.setback,
      height: random(...YARD_TREE.heightRange),
      toneOffset: random(...YARD_TREE.toneRange),
    });
    return [
      house,
      ...(random() < YARD_TREE.probability ? [tree] : []),
      createShrub({
        x: x + gableWidth * random(...YARD_SHRUB.offsetXRange),
        y: y + 1,
        height: random(...YARD_SHRUB.heightRange),
        toneOffset: -0.08,
      }),
    ];
  });
}

function createStreetSlope(scene: StageScene): Omit<Slope, 'crest'> {
  const addCobbles = (x: number, y: number, tone: number): number => {
    if (scene.getPath(x, y) === 0) return tone;
    const cobble = sampleVoronoi(x / COBBLE.width, y / COBBLE.height);
    return (
      tone -
      COBBLE.contrast * cobble.cellValue -
      COBBLE.jointDarkness * smoothstep(...COBBLE.jointEdges, cobble.edgeDistance)
    );
  };
  return {
    ground: { adjustTone: addCobbles },
    flowerDensity: 0.8,
    hollowTone: 0.44,
    mistOpacity: 0.42,
  };
}

function createChurch(): SceneObject[] {
  return [
    createTower({
      x: 520,
      y: 1600,
      gableWidth: 88,
      wallHeight: 340,
      pitch: 1.7,
      yaw: 0.7,
      style: STONE_HOUSE,
    }),
    createHouse({
      x: 690,
      y: 1630,
      gableWidth: 150,
      length: 230,
      wallHeight: 128,
      pitch: 0.55,
      yaw: 0.7,
      chimney: 'none',
      style: { ...LIMEWASHED_HOUSE, hasTimberGable: false, storeyHeight: 82, windowRatio: 1 },
    }),
  ];
}

function paintHighVillage(scene: StageScene): void {
  const street = createStreetSlope(scene);
  paintSlopes(scene, [
    {
      crest: '0,120 300,90 650,10 950,-10 1170,50',
      objects: createHouses('610,400,96 790,350,112 900,450,104'),
      scenery: scatterConifers({
        x: 1100,
        y: 340,
        radiusX: 160,
        radiusY: 110,
        count: 12,
        height: 240,
        larchRatio: 0.6,
      }),
    },
    {
      ...street,
      crest: '0,560 300,600 650,640 950,570 1170,540',
      objects: createHouses(
        '40,760,112 230,750,100 130,900,130 330,880,116 500,800,114 620,890,100 60,1060,104',
      ),
      scenery: [createBeech({ x: 810, y: 830, height: 190 })],
    },
    {
      ...street,
      crest: '0,1180 300,1160 650,1130 950,1150 1170,1220',
      falloff: 800,
      objects: [
        ...createChurch(),
        ...createHouses(
          '860,1230,112 1060,1270,118 930,1390,126 1110,1470,134 1020,1640,106 370,1400,96',
        ),
      ],
      scenery: [
        createPoplar({ x: 390, y: 1640, height: 220 }),
        createOak({ x: 730, y: 1370, height: 240 }),
      ],
    },
    {
      ...street,
      crest: '0,1830 300,1850 650,1860 950,1800 1170,1760',
      objects: createHouses(
        '60,1980,112 250,2000,116 470,1990,104 680,2020,114 150,2130,128 380,2170,134 600,2180,104 800,2150,112 50,2290,104',
      ),
    },
    {
      ...street,
      crest: '0,2380 300,2370 650,2350 950,2320 1170,2300',
      objects: createHouses(
        '600,2490,104 830,2490,116 1070,2450,112 420,2590,122 700,2640,132 950,2650,106 1140,2740,126',
      ),
    },
    {
      ...street,
      crest: '0,2780 300,2800 650,2840 950,2860 1170,2830',
      objects: createHouses('70,2930,112 200,3050,130 400,3020,102'),
      scenery: [
        ...createFieldWall('480,3030 650,2990 850,2950'),
        createOak({ x: 640, y: 2970, height: 180 }),
      ],
    },
  ]);
  paintBirds(scene.context, PALETTE, '640,1130,11 690,1100,9 720,1150,8');
}

export const HIGH_VILLAGE: Stage = {
  series: 'main',
  stepCount: 35,
  cloudShadow: 0.75,
  detailScale: 0.42,
  palette: PALETTE,
  route: `700,3120 980,3000 960,2810 600,2730 240,2670 160,2460 360,2310 760,2260 1000,2130 990,1890
    720,1770 330,1740 150,1570 160,1290 270,1070 600,990 920,930 1000,730 780,580 400,530 200,390
    320,200 650,110`,
  landmark: { x: 660, y: 1400, size: 680 },
  paint: paintHighVillage,
};

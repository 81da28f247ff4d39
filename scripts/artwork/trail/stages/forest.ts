import { parseHex, parseRamp } from '../../core/color';
import { getEllipseDistance, type Ellipse } from '../../core/geometry';
import { sampleGaussian, smoothstep } from '../../core/math';
import { createNoise } from '../../core/noise';
import { PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, type SceneObject } from '../../core/sceneObject';
import { createCedar } from '../../plants/cedar';
import { scatterConifers } from '../../plants/conifer';
import { createFern } from '../../plants/undergrowth';
import { paintSunbeams } from '../../sky/atmosphere';
import { createBoulder } from '../../terrain/stone';
import { paintSlopes } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...PALETTES.day,
  grass: parseRamp('#0f262a #1f4038 #3c6244 #6f8f54 #b4bc6c #f0e49c'),
  wood: parseRamp('#1a2026 #47342f #96603e #e8b070'),
  path: parseRamp('#3a4648 #726e5e #c4aa7c #f8e6b4'),
  mist: parseHex('#a9ccb8'),
  glow: parseHex('#fbf0b4'),
};
const SUNBEAM_ROWS = [700, 1750, 2750];
const GLADE: Ellipse = { x: 480, y: 2170, radiusX: 420, radiusY: 200 };
const DAPPLE = {
  slant: 0.2,
  gladeGain: 0.6,
  toneGain: 0.34,
  edges: [0.1, 0.5],
  leafGain: 0.55,
} as const;

const sampleCanopyGaps = createNoise({ width: 300, height: 150, octaveCount: 2 });
const sampleLeafShadows = createNoise({ width: 54, height: 20, octaveCount: 2 });

function addDappledLight(x: number, y: number, tone: number): number {
  const openness =
    sampleCanopyGaps(x, y - x * DAPPLE.slant) +
    DAPPLE.gladeGain * sampleGaussian(getEllipseDistance(GLADE, x, y));
  return (
    tone +
    DAPPLE.toneGain *
      smoothstep(...DAPPLE.edges, openness + sampleLeafShadows(x, y) * DAPPLE.leafGain)
  );
}

const FLOOR = {
  crestTone: 0.56,
  hollowTone: 0.26,
  grassDensity: 0.5,
  flowerDensity: 0.25,
  mistOpacity: 0.62,
  ground: { adjustTone: addDappledLight },
};

/** Returns the trees, ferns and mossy stones of a band of forest centred on row `y`. */
function createStand({ y }: { y: number }): SceneObject[] {
  const band = { x: WIDTH / 2, y, radiusX: 900, radiusY: 290 };
  return [
    ...scatterObjects(createCedar, { ...band, count: 70, height: 600 }),
    ...scatterConifers({ ...band, y: y + 1, count: 210, height: 270, larchRatio: 0.1 }),
    ...scatterObjects(createFern, { ...band, y: y + 2, count: 110, height: 52 }),
    ...scatterObjects(
      (placement) => createBoulder({ ...placement, capRampName: 'grass', capLevel: 0.5 }),
      { ...band, y: y + 3, count: 12, height: 40, toneOffset: -0.15 },
    ),
  ];
}

function paintForest(scene: StageScene): void {
  paintSlopes(scene, [
    {
      ...FLOOR,
      crest: '0,10 300,20 650,110 950,150 1170,100',
      crestTone: 0.75,
      scenery: createStand({ y: 380 }),
    },
    { ...FLOOR, crest: '0,700 300,660 650,560 950,520 1170,560', scenery: createStand({ y: 900 }) },
    {
      ...FLOOR,
      crest: '0,1120 300,1170 650,1200 950,1150 1170,1170',
      haze: 0.22,
      scenery: createStand({ y: 1620 }),
    },
    {
      ...FLOOR,
      crest: '0,1930 300,1900 650,1920 950,1880 1170,1820',
      mistOpacity: 0.85,
      objects: [
        createCedar({ x: 450, y: 2200, height: 1080, trunkRadius: 66, seed: 5, toneOffset: 0.06 }),
        createCedar({ x: 50, y: 2330, height: 900 }),
      ],
      scenery: [
        createCedar({ x: 790, y: 2040, height: 720 }),
        createCedar({ x: 1170, y: 2400, height: 820 }),
        ...scatterObjects(createFern, {
          ...GLADE,
          y: 2270,
          radiusX: 560,
          radiusY: 110,
          count: 36,
          height: 66,
        }),
      ],
    },
    {
      ...FLOOR,
      crest: '0,2480 300,2500 650,2560 950,2590 1170,2540',
      mistOpacity: 0.35,
      scenery: [...createStand({ y: 2880 }), ...createStand({ y: 3330 })],
    },
  ]);
  for (const y of SUNBEAM_ROWS) {
    paintSunbeams(scene.context, PALETTE, { x: 430, y, radiusX: 850, radiusY: 680, opacity: 0.4 });
  }
}

export const FOREST: Stage = {
  series: 'main',
  stepCount: 28,
  cloudShadow: 0.6,
  palette: PALETTE,
  route: `880,3120 700,2950 350,2860 180,2680 330,2490 720,2410 980,2240 1020,1950 970,1650
    1000,1380 860,1170 520,1080 240,970 220,760 480,640 800,560 880,370 640,220 330,110`,
  landmark: { x: 470, y: 1920, size: 800 },
  paint: paintForest,
};

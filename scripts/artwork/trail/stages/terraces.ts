import {
  mixColors,
  parseHex,
  parseRamp,
  sampleRamp,
  withAlpha,
  type Color,
} from '../../core/color';
import { buildCurveField } from '../../core/curveField';
import { parsePoints } from '../../core/geometry';
import {
  FULL_TURN,
  getClampedItem,
  getFraction,
  hashCell,
  lerp,
  smoothstep,
} from '../../core/math';
import { createNoise, sampleGrain } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { scatterObjects, type SceneObject } from '../../core/sceneObject';
import { createBeech, createOak, createPoplar, createShrub } from '../../plants/broadleaf';
import { paintFogBank, paintSunbeams } from '../../sky/atmosphere';
import { createHouse } from '../../structures/building';
import { sampleMasonry, sampleWeathering } from '../../structures/materials';
import { BARN, TILED_HOUSE } from '../../structures/styles';
import type { Ground } from '../../terrain/hillTypes';
import { quantizeAltitude } from '../../terrain/relief';
import { buildStageRelief, paintSlopes } from '../slopes';
import { LAYER_ROWS, WIDTH, type Stage, type StageScene } from '../stage';

const DAWN_RATIO = 0.3;
const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, DAWN_RATIO),
  grass: parseRamp('#1c3234 #38543f #667e48 #a0aa5c #d2c878 #f6e6a4'),
  mist: parseHex('#c4d4c8'),
};
const TERRACE = { stepHeight: 27, riserRatio: 0.1 };
/** Each knoll is steep at the back, so that it hides the foot of the one behind it. */
const KNOLL = {
  height: 520,
  radiusX: 1350,
  frontRadius: 1150,
  backRadius: 330,
  plateauRatio: 0.96,
  spurGain: 0.26,
  profileExponent: 1.2,
};
/** Where the top of each knoll appears in the picture. */
const KNOLL_TOPS = parsePoints('230,-10 1000,60 170,660 720,1470 160,2360 1080,2900');
const VALLEY_MISTS = parsePoints('620,690 1150,1400 20,1640 520,2330');
const FIELD = { length: 900, furrowCount: 6, rimRatio: 0.1, rimToneOffset: 0.1, boundarySkew: 60 };
const FLOODED = parseRamp('#30545e #54848c #94b8b0 #d4dcc0 #fcecc4');
const BARLEY = parseRamp('#2c3834 #68663e #ac9450 #dcbe70 #f8e4a4');
const SEEDLINGS = parseRamp('#183234 #345840 #608450 #98b068 #d4d890');
const CROPS = [BARLEY, SEEDLINGS, PALETTE.grass, FLOODED, BARLEY, SEEDLINGS, PALETTE.grass, BARLEY];
const WALL = {
  minSteepness: 0.3,
  mossEdges: [-0.7, 0.5],
  ambientLight: 0.42,
  diffuseGain: 0.3,
} as const;
const VERGE = { widthVariation: 0.3, width: 62, darkness: 0.16 };
const CROP = {
  furrowGain: 0.04,
  grainHeight: 3,
  grainGain: 0.08,
  toneOffset: 0.08,
  backDarkness: 0.2,
};
const FIELD_TONE = {
  sideLightGain: 0.3,
  altitudeRange: [0.55, 1.2],
  exposureRange: [0.72, 1],
} as const;
const STAIRS = { toneOffset: 0.16, contrast: 0.12, frequency: 0.6 };
const VALLEY_HAZE = { opacity: 0.6, altitudeEdges: [0.62, 0.1] } as const;

const sampleSpurs = createNoise({ width: 560, height: 900, octaveCount: 2, phase: 3 });

function getHillsideAltitude(x: number, groundY: number): number {
  let nearest = Infinity;
  for (const top of KNOLL_TOPS) {
    const offsetY = groundY - top.y - KNOLL.height;
    const u = (x - top.x) / KNOLL.radiusX;
    const v = offsetY / (offsetY > 0 ? KNOLL.frontRadius : KNOLL.backRadius);
    nearest = Math.min(nearest, Math.sqrt(u * u + v * v));
  }
  const distance = nearest * (1 + KNOLL.spurGain * sampleSpurs(x, groundY));
  return KNOLL.height * Math.min(KNOLL.plateauRatio, 1 - distance ** KNOLL.profileExponent);
}

function getWallColor(palette: Palette, x: number, y: number, tone: number): Color {
  const wallTone = tone + sampleMasonry(x, y);
  return mixColors(
    sampleRamp(palette.wood, wallTone),
    sampleRamp(palette.grass, wallTone),
    smoothstep(...WALL.mossEdges, sampleWeathering(x, y)),
  );
}

function getCropColor(x: number, y: number, level: number, tone: number): Color {
  const position = getFraction(level);
  const plot = (x + position * FIELD.boundarySkew) / FIELD.length + hashCell(level, 0);
  const crop = getClampedItem(CROPS, hashCell(plot, level) * CROPS.length);
  const furrow = Math.sin(position * FULL_TURN * FIELD.furrowCount) * CROP.furrowGain;
  const grain = sampleGrain(x, y / CROP.grainHeight) * CROP.grainGain;
  const texture = crop === FLOODED ? 0 : furrow + grain;
  return sampleRamp(crop, tone + texture + CROP.toneOffset - position * CROP.backDarkness);
}

function createTerracedGround(scene: StageScene): Ground {
  const route = buildCurveField(scene.route, WIDTH, LAYER_ROWS);
  const relief = buildStageRelief(scene, {
    getAltitude: (x, groundY) => quantizeAltitude(getHillsideAltitude(x, groundY), TERRACE),
    minAltitude: 0,
    maxAltitude: KNOLL.height,
  });
  const isWall = (x: number, y: number): boolean => relief(x, y).steepness > WALL.minSteepness;
  const isBeyondSkyline = (x: number, y: number): boolean => relief(x, y).groundY < 0;
  /** Returns the level of the field, plus the fraction from its outer rim to the wall behind it. */
  const getLevel = (x: number, y: number): number =>
    getHillsideAltitude(x, relief(x, y).groundY) / TERRACE.stepHeight;
  const isRim = (level: number): boolean => getFraction(level) < FIELD.rimRatio;
  const isVerge = (x: number, y: number): boolean =>
    route.getDistance(x, y) < VERGE.width * (1 + VERGE.widthVariation * sampleWeathering(x, y));
  const getSurfaceColor = (palette: Palette, x: number, y: number, tone: number): Color => {
    if (isWall(x, y)) return getWallColor(palette, x, y, tone);
    const level = getLevel(x, y);
    if (isRim(level)) return sampleRamp(palette.grass, tone + FIELD.rimToneOffset);
    if (isVerge(x, y)) return sampleRamp(palette.grass, tone - VERGE.darkness);
    return getCropColor(x, y, level, tone);
  };
  return {
    isBare: (x, y) => isBeyondSkyline(x, y) || !(isRim(getLevel(x, y)) || isVerge(x, y)),
    adjustTone: (x, y, tone): number => {
      const { altitude, groundY, diffuse, exposure } = relief(x, y);
      const sideLight =
        (getHillsideAltitude(x + 1, groundY) - getHillsideAltitude(x, groundY)) *
        FIELD_TONE.sideLightGain;
      const fieldTone =
        tone * lerp(...FIELD_TONE.altitudeRange, altitude / KNOLL.height) + sideLight;
      if (!isWall(x, y)) return fieldTone * lerp(...FIELD_TONE.exposureRange, exposure);
      const stairs =
        scene.getPath(x, y) *
        (STAIRS.toneOffset + STAIRS.contrast * Math.sin(y * STAIRS.frequency));
      return fieldTone * (WALL.ambientLight + diffuse * WALL.diffuseGain * exposure) + stairs;
    },
    getColor: (palette, x, y, tone): Color => {
      const valleyMist =
        VALLEY_HAZE.opacity *
        smoothstep(...VALLEY_HAZE.altitudeEdges, relief(x, y).altitude / KNOLL.height);
      return withAlpha(
        mixColors(getSurfaceColor(palette, x, y, tone), palette.mist, valleyMist),
        isBeyondSkyline(x, y) ? 0 : 1,
      );
    },
  };
}

function createFarmsteads(): SceneObject[] {
  return [
    createHouse({
      x: 690,
      y: 1560,
      gableWidth: 112,
      length: 160,
      wallHeight: 104,
      style: TILED_HOUSE,
      gableSide: 'right',
      yaw: 0.9,
      chimney: 'smoking',
    }),
    createPoplar({ x: 820, y: 1530, height: 340, toneOffset: -0.12 }),
    createPoplar({ x: 885, y: 1560, height: 270, toneOffset: -0.12 }),
    createShrub({ x: 570, y: 1550, height: 44 }),
    createShrub({ x: 770, y: 1572, height: 36 }),
    createPoplar({ x: 130, y: 2430, height: 320, toneOffset: -0.1 }),
    createPoplar({ x: 210, y: 2450, height: 250, toneOffset: -0.1 }),
    createOak({ x: 170, y: 720, height: 220 }),
    createOak({ x: 1070, y: 2960, height: 200 }),
    ...scatterObjects(createBeech, {
      x: 190,
      y: 40,
      radiusX: 170,
      radiusY: 24,
      count: 6,
      height: 190,
    }),
    createHouse({
      x: 990,
      y: 140,
      gableWidth: 84,
      wallHeight: 52,
      style: BARN,
      chimney: 'none',
    }),
    createBeech({ x: 1110, y: 130, height: 190 }),
  ];
}

function paintTerraces(scene: StageScene): void {
  const wholeStage = { x: WIDTH / 2, y: 1700, radiusX: 900, radiusY: 1700 };
  paintSlopes(scene, [
    {
      crest: '0,-60 1170,-60',
      mistOpacity: 0,
      crestTone: 0.72,
      hollowTone: 0.72,
      grassDensity: 0.9,
      ground: createTerracedGround(scene),
      objects: createFarmsteads(),
      scenery: scatterObjects(createShrub, { ...wholeStage, count: 260, height: 36 }),
    },
  ]);
  for (const { x, y } of VALLEY_MISTS)
    paintFogBank(scene.context, PALETTE, { x, y, radiusX: 280, radiusY: 90, opacity: 0.5 });
  paintSunbeams(scene.context, PALETTE, {
    x: 300,
    y: 1300,
    radiusX: 900,
    radiusY: 1100,
    opacity: 0.22,
  });
}

export const TERRACES: Stage = {
  series: 'main',
  stepCount: 28,
  detailScale: 0.45,
  cloudShadow: 0.7,
  palette: PALETTE,
  route: `180,3100 400,2940 800,2870 1010,2690 950,2400 970,2150 700,2000 320,1940 150,1750 220,1480
    170,1220 400,1050 780,990 1010,810 920,560 600,430 400,240 470,40`,
  landmark: { x: 700, y: 1520, size: 760 },
  paint: paintTerraces,
};

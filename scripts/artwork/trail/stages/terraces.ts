import { mixColors, parseHex, parseRamp, sampleRamp, type Color } from '../../core/color';
import { FULL_TURN, getClampedItem, hashCell, lerp, smoothstep } from '../../core/math';
import { createNoise, sampleGrain } from '../../core/noise';
import { mixPalettes, PALETTES, type Palette } from '../../core/palette';
import { scatterObjects } from '../../core/scene-object';
import { createOak, createPoplar, createShrub } from '../../plants/broadleaf';
import { paintSunbeams } from '../../sky/atmosphere';
import { createHouse } from '../../structures/building';
import { sampleMasonry, sampleWeathering } from '../../structures/materials';
import { TILED_HOUSE } from '../../structures/styles';
import type { Ground } from '../../terrain/hill-types';
import { quantizeAltitude } from '../../terrain/relief';
import { addUndulation, buildStageRelief, paintSlopes } from '../slopes';
import { STAGE_HEIGHT, WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...mixPalettes(PALETTES.day, PALETTES.dawn, 0.3),
  grass: parseRamp('#1c3234 #38543f #667e48 #a0aa5c #d2c878 #f6e6a4'),
  mist: parseHex('#ece2c4'),
};
const TERRACE = { stepHeight: 32, riserRatio: 0.1 };
const HILLSIDE = { gradient: 0.36, spurHeight: 150 };
const FIELD = { length: 760, furrowCount: 6, rimRatio: 0.11 };
const FLOODED = parseRamp('#35606e #5c909c #9cc2c0 #e0e4cc #fff0cc');
const BARLEY = parseRamp('#40402f #7c6c38 #c09c48 #e8c468 #fce8a4');
const SEEDLINGS = parseRamp('#1a3834 #35623f #62904c #9cba64 #d8e090');
const CROPS = [BARLEY, SEEDLINGS, PALETTE.grass, FLOODED, BARLEY, SEEDLINGS, PALETTE.grass];

const sampleSpurs = createNoise({ width: 950, height: 1150, octaveCount: 2, phase: 3 });
const sampleContourWobble = createNoise({ width: 170, height: 170, octaveCount: 2 });

function getHillsideAltitude(x: number, groundY: number): number {
  return (
    (STAGE_HEIGHT / 2 - groundY) * HILLSIDE.gradient +
    HILLSIDE.spurHeight * sampleSpurs(x, groundY) +
    3 * sampleContourWobble(x, groundY)
  );
}

function createTerracedGround(scene: StageScene): Ground {
  const relief = buildStageRelief(scene, {
    getAltitude: (x, groundY) => quantizeAltitude(getHillsideAltitude(x, groundY), TERRACE),
    minAltitude: 300,
    maxAltitude: -300,
  });
  const isWall = (x: number, y: number): boolean => relief(x, y).steepness > 0.3;
  /** Returns the level of the field, plus the fraction from its outer rim to the wall behind it. */
  const getLevel = (x: number, y: number): number =>
    getHillsideAltitude(x, relief(x, y).groundY) / TERRACE.stepHeight;
  const isRim = (level: number): boolean => level - Math.floor(level) < FIELD.rimRatio;
  return {
    isBare: (x, y) => !isRim(getLevel(x, y)),
    adjustTone: (x, y, tone): number => {
      const { diffuse, exposure } = relief(x, y);
      if (!isWall(x, y)) return addUndulation(x, y, tone) * lerp(0.6, 1, exposure);
      const stairs = scene.getPath(x, y) * (0.1 + 0.2 * Math.sin(y * 0.7));
      return 0.24 + diffuse * 0.4 * exposure + stairs;
    },
    getColor: (palette, x, y, tone): Color => {
      if (isWall(x, y)) {
        const wallTone = tone + sampleMasonry(x, y) * 1.3;
        return mixColors(
          sampleRamp(palette.stone, wallTone),
          sampleRamp(palette.grass, wallTone),
          smoothstep(-0.4, 0.4, sampleWeathering(x, y)),
        );
      }
      const level = getLevel(x, y);
      if (isRim(level)) return sampleRamp(palette.grass, tone + 0.1);
      const position = level - Math.floor(level);
      const plot = (x + position * 60) / FIELD.length + hashCell(level, 0);
      const crop = getClampedItem(CROPS, hashCell(plot, level) * CROPS.length);
      const furrow =
        crop === FLOODED
          ? 0
          : Math.sin(position * FULL_TURN * FIELD.furrowCount) * 0.06 +
            sampleGrain(x, y / 3) * 0.07;
      return sampleRamp(crop, tone + furrow + 0.1 - position * 0.25);
    },
  };
}

function paintTerraces(scene: StageScene): void {
  const wholeStage = { x: WIDTH / 2, y: 1700, radiusX: 900, radiusY: 1700 };
  paintSlopes(scene, [
    {
      crest: '0,110 300,50 600,40 900,110 1170,150',
      crestTone: 0.85,
      hollowTone: 0.72,
      grassDensity: 0.9,
      ground: createTerracedGround(scene),
      objects: [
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
        createPoplar({ x: 130, y: 2560, height: 320, toneOffset: -0.1 }),
        createPoplar({ x: 200, y: 2590, height: 250, toneOffset: -0.1 }),
        createOak({ x: 170, y: 720, height: 220 }),
      ],
      scenery: scatterObjects(createShrub, { ...wholeStage, count: 380, height: 36 }),
    },
  ]);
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
  palette: PALETTE,
  route: `180,3100 400,2940 800,2870 1010,2690 950,2400 970,2150 700,2000 320,1940 150,1750 220,1480
    170,1220 400,1050 780,990 1010,810 920,560 600,430 400,240 470,40`,
  landmark: { x: 700, y: 1520, size: 760 },
  paint: paintTerraces,
};

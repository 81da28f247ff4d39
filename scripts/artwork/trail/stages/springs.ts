import { parseHex, parseRamp, sampleRamp, withAlpha } from '../../core/color';
import { getEllipseDistance, type Ellipse } from '../../core/geometry';
import { smoothstep } from '../../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../../core/noise';
import { PALETTES, type Palette } from '../../core/palette';
import { getEllipseRegion, shadeRegion, type Context } from '../../core/raster';
import { scatterObjects, type Placement, type SceneObject } from '../../core/scene-object';
import { createBeech, createBirch, createShrub } from '../../plants/broadleaf';
import { scatterConifers } from '../../plants/conifer';
import { createFern } from '../../plants/undergrowth';
import { paintSunbeams } from '../../sky/atmosphere';
import { paintCliff } from '../../terrain/cliff';
import {
  buildRiver,
  paintRiver,
  paintWaterfall,
  WATER_RAMP,
  type River,
} from '../../terrain/river';
import { createBoulder } from '../../terrain/stone';
import { paintSlopes, type Slope } from '../slopes';
import { WIDTH, type Stage, type StageScene } from '../stage';

const PALETTE: Palette = {
  ...PALETTES.day,
  grass: parseRamp('#0f2c30 #1e4a3c #3c7444 #72a04e #b0c868 #e8ec9c'),
  stone: parseRamp('#1a2c38 #3c5460 #84928a #dcdcc0'),
  mist: parseHex('#cfe6dc'),
};

interface Pool extends Ellipse {
  /** Height of the mossy ledge behind the pool. */
  ledgeHeight: number;
  cascades: readonly { offsetX: number; halfWidth: number }[];
}

const UPPER_POOLS: readonly Pool[] = [
  {
    x: 800,
    y: 720,
    radiusX: 200,
    radiusY: 70,
    ledgeHeight: 150,
    cascades: [
      { offsetX: -40, halfWidth: 14 },
      { offsetX: 50, halfWidth: 22 },
    ],
  },
  {
    x: 930,
    y: 940,
    radiusX: 270,
    radiusY: 80,
    ledgeHeight: 100,
    cascades: [{ offsetX: -90, halfWidth: 36 }],
  },
];
const LOWER_POOLS: readonly Pool[] = [
  {
    x: 400,
    y: 1530,
    radiusX: 250,
    radiusY: 80,
    ledgeHeight: 200,
    cascades: [
      { offsetX: -110, halfWidth: 12 },
      { offsetX: -20, halfWidth: 28 },
      { offsetX: 90, halfWidth: 15 },
    ],
  },
  {
    x: 520,
    y: 1810,
    radiusX: 290,
    radiusY: 95,
    ledgeHeight: 125,
    cascades: [
      { offsetX: -150, halfWidth: 24 },
      { offsetX: -40, halfWidth: 44 },
    ],
  },
  {
    x: 380,
    y: 2150,
    radiusX: 370,
    radiusY: 130,
    ledgeHeight: 140,
    cascades: [
      { offsetX: 30, halfWidth: 20 },
      { offsetX: 130, halfWidth: 50 },
      { offsetX: 230, halfWidth: 14 },
    ],
  },
];
const OUTFLOW = '300,2230,50 240,2340,42 80,2410,44 -140,2500,50';

const sampleShore = createNoise({ width: 130, height: 50 });
const sampleRipples = createNoise({ width: 90, height: 8 });
const sampleCushionWarp = createNoise({ width: 60, height: 40, octaveCount: 2 });

function getPoolDistance(pool: Pool, x: number, y: number): number {
  return getEllipseDistance(pool, x, y) + 0.14 * sampleShore(x, y);
}

function createMossyBoulder(placement: Placement): SceneObject {
  return createBoulder({ ...placement, capRampName: 'grass', capLevel: 0.35, toneOffset: -0.08 });
}

function addMossCushions(x: number, y: number, tone: number): number {
  const warp = sampleCushionWarp(x, y) * 0.25;
  const cushion = sampleVoronoi(x / 110 + warp, y / 56 + warp);
  const relief =
    -(cushion.offsetY * 0.16 + cushion.offsetX * 0.07) * smoothstep(0, 0.12, cushion.edgeDistance);
  return tone + relief + sampleGrain(x, y) * 0.03;
}

function paintPool(context: Context, palette: Palette, pool: Pool): void {
  const { x: centerX, radiusX, radiusY, ledgeHeight } = pool;
  const getBackShore = (offsetX: number): number =>
    pool.y - radiusY * Math.sqrt(1 - (offsetX / radiusX) ** 2);
  shadeRegion(context, getEllipseRegion(pool, 1.2), (x, y) => {
    const distance = getPoolDistance(pool, x, y);
    const ripple = sampleRipples(x, y);
    const tone =
      0.36 +
      ((y - pool.y) / radiusY) * 0.14 +
      distance ** 3 * 0.16 +
      ripple * 0.06 +
      smoothstep(0.35, 0.55, ripple) * 0.2;
    return withAlpha(sampleRamp(WATER_RAMP, tone), smoothstep(1, 0.98, distance));
  });
  const edge = [-1, -0.7, 0, 0.7, 1].map((u) => {
    const height = ledgeHeight * (1 - 0.55 * u ** 4);
    return { x: centerX + u * radiusX, y: getBackShore(u * radiusX) - height, z: height };
  });
  paintCliff(context, palette, { edge, capRampName: 'grass', capLevel: 0.7, seed: pool.y });
  for (const { offsetX, halfWidth } of pool.cascades) {
    const shoreY = getBackShore(offsetX);
    paintWaterfall(context, {
      x: centerX + offsetX,
      top: shoreY - ledgeHeight - 6,
      bottom: shoreY + 26,
      halfWidth,
    });
  }
}

function createSpringSlope(pools: readonly Pool[], outflow?: River): Omit<Slope, 'crest'> {
  const basins = pools.map((pool) => ({
    ...pool,
    y: pool.y - pool.ledgeHeight / 2,
    radiusX: pool.radiusX * 1.15,
    radiusY: pool.radiusY + pool.ledgeHeight / 2 + 10,
  }));
  const isBare = (x: number, y: number): boolean =>
    basins.some((basin) => getEllipseDistance(basin, x, y) < 1) ||
    (outflow !== undefined && outflow.getInset(x, y) > -20);
  return {
    crestTone: 0.84,
    hollowTone: 0.42,
    grassDensity: 0.25,
    flowerDensity: 0.5,
    mistOpacity: 0.5,
    ground: { adjustTone: addMossCushions, isBare },
    paintSurface: (context, palette): void => {
      if (outflow) paintRiver(context, palette, outflow);
      for (const pool of pools) paintPool(context, palette, pool);
    },
    scenery: basins.flatMap((basin) => {
      const margin = { ...basin, radiusX: basin.radiusX * 1.35, radiusY: basin.radiusY * 1.3 };
      return [
        ...scatterObjects(createFern, { ...margin, count: 60, height: 62 }),
        ...scatterObjects(createMossyBoulder, { ...margin, x: basin.x + 1, count: 36, height: 48 }),
      ];
    }),
  };
}

function paintSprings(scene: StageScene): void {
  const upper = createSpringSlope(UPPER_POOLS);
  const lower = createSpringSlope(LOWER_POOLS, buildRiver({ canvasWidth: WIDTH, course: OUTFLOW }));
  paintSlopes(scene, [
    {
      ...upper,
      crest: '0,140 300,130 650,60 950,0 1170,30',
      objects: [
        ...scatterObjects(createBeech, {
          x: 150,
          y: 330,
          radiusX: 220,
          radiusY: 50,
          count: 6,
          height: 300,
        }),
        ...scatterObjects(createShrub, {
          x: 810,
          y: 515,
          radiusX: 150,
          radiusY: 8,
          count: 8,
          height: 66,
        }),
      ],
    },
    {
      ...lower,
      crest: '0,1090 300,1130 650,1170 950,1130 1170,1090',
      objects: [
        createBeech({ x: 60, y: 1480, height: 380 }),
        createBirch({ x: 790, y: 1560, height: 320 }),
        ...scatterObjects(createShrub, {
          x: 390,
          y: 1268,
          radiusX: 190,
          radiusY: 8,
          count: 10,
          height: 72,
        }),
      ],
    },
    {
      ...createSpringSlope([]),
      crest: '0,2620 300,2590 650,2520 950,2500 1170,2540',
      scenery: [
        ...scatterObjects(createMossyBoulder, {
          x: 700,
          y: 2860,
          radiusX: 330,
          radiusY: 90,
          count: 14,
          height: 64,
        }),
        ...scatterObjects(createFern, {
          x: 700,
          y: 2900,
          radiusX: 380,
          radiusY: 90,
          count: 26,
          height: 56,
        }),
        ...scatterConifers({
          x: 1090,
          y: 2950,
          radiusX: 190,
          radiusY: 110,
          count: 12,
          height: 300,
        }),
      ],
    },
  ]);
  paintSunbeams(scene.context, PALETTE, {
    x: 350,
    y: 1600,
    radiusX: 800,
    radiusY: 800,
    opacity: 0.28,
  });
}

export const SPRINGS: Stage = {
  series: 'continuation',
  stepCount: 28,
  palette: PALETTE,
  route: `730,3150 380,3060 170,2880 280,2680 660,2580 980,2430 1030,2130 970,1830 1030,1520
    940,1240 620,1110 260,1030 150,800 230,540 520,400 850,290 920,100`,
  landmark: { x: 460, y: 1800, size: 860 },
  paint: paintSprings,
};

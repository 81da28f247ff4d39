import { getEllipseDistance, type Point } from '../core/geometry';
import { createRandom, getClampedItem, smoothstep, type Random, type Sampler } from '../core/math';
import { createNoise, sampleNoise } from '../core/noise';
import type { Painter, SceneObject } from '../core/sceneObject';
import { FLOWER_SPECIES, paintFlower } from '../plants/flower';
import { paintGrassTuft } from '../plants/grass';

import type { Hill, Landscape } from './hillTypes';
import { paintPebble } from './pebble';

const AREA_PER_SITE = 70;
/** Plants rooted this far below a hill still reach into it. */
const OVERSCAN = 40;
const VERGE = { width: 16, height: 12, grassProbability: 0.6 };
const CREST_HEIGHT = 8;
const PATH_PEBBLE = {
  patchWidth: 90,
  patchHeight: 60,
  patchEdges: [0.1, 0.7],
  baseProbability: 0.03,
  patchGain: 0.25,
  minScale: 0.25,
  sizeExponent: 6,
  minRadius: 1.8,
  radiusGain: 10,
  toneOffset: 0.28,
} as const;
const MEADOW_PEBBLE = {
  clumpEdges: [0.2, -0.5],
  sizeExponent: 5,
  minRadius: 2,
  radiusGain: 9,
  toneRange: [-0.2, 0.05],
} as const;
const GRASS = {
  baseProbability: 0.04,
  clumpGain: 0.4,
  clumpEdges: [0, 0.5],
  lengthRange: [20, 48],
  lengthVariation: 0.7,
  toneRange: [-0.07, 0.13],
} as const;
const SPECIES_PATCH = { width: 330, phase: 7, height: 210 };
const SPECIES_SCORE = { base: 0.42, patchGain: 0.55, jitterRange: [-0.12, 0.12] } as const;
const FLOWER = { driftEdges: [0.25, 0.6], lupineProbability: 0.2, probability: 0.75 } as const;
const SEED_OFFSET = 50;
/** Rows below the crest without ground cover. */
const CREST_MARGIN = 2;
const PATH_COVERAGE_THRESHOLD = 0.5;

const sampleClumps = createNoise({ width: 150, height: 55 });
const sampleFlowerDrifts = createNoise({ width: 330, height: 120, octaveCount: 2, phase: 31 });

type GroundCover = Pick<SceneObject, 'y' | 'paint'>;

interface Site extends Point {
  scale: number;
  tone: number;
  seed: number;
  /** True beside the path. */
  isVerge: boolean;
}

function createPathCover({ x, y, scale, tone }: Site, random: Random): Painter[] {
  const noise = sampleNoise(x / PATH_PEBBLE.patchWidth, y / PATH_PEBBLE.patchHeight);
  const patch = smoothstep(...PATH_PEBBLE.patchEdges, noise);
  const probability = PATH_PEBBLE.baseProbability + PATH_PEBBLE.patchGain * patch;
  if (random() >= probability || scale <= PATH_PEBBLE.minScale) return [];
  const size = random() ** PATH_PEBBLE.sizeExponent;
  const radius = scale * (PATH_PEBBLE.minRadius + PATH_PEBBLE.radiusGain * size);
  const pebble = { x, y, radius, tone: PATH_PEBBLE.toneOffset + tone };
  return [
    (context, palette): void => paintPebble(context, palette, { ...pebble, rampName: 'path' }),
  ];
}

function createMeadowPebble(
  { x, y, tone }: Site,
  { pebbleDensity = 0 }: Hill,
  random: Random,
): Painter[] {
  const probability = smoothstep(...MEADOW_PEBBLE.clumpEdges, sampleClumps(x, y));
  if (random() >= pebbleDensity * probability) return [];
  const size = random() ** MEADOW_PEBBLE.sizeExponent;
  const radius = MEADOW_PEBBLE.minRadius + MEADOW_PEBBLE.radiusGain * size;
  const pebble = { x, y, radius, tone: tone + random(...MEADOW_PEBBLE.toneRange) };
  return [
    (context, palette): void => paintPebble(context, palette, { ...pebble, rampName: 'stone' }),
  ];
}

function createMeadowGrass(
  site: Site,
  { getCrest, grassDensity = 1 }: Hill,
  random: Random,
): Painter[] {
  const { x, y, scale, tone, isVerge } = site;
  const clump = sampleClumps(x, y);
  const isEdge = isVerge || y < getCrest(x) + CREST_HEIGHT;
  const probability = isEdge
    ? VERGE.grassProbability
    : GRASS.baseProbability + GRASS.clumpGain * smoothstep(...GRASS.clumpEdges, clump);
  if (random() >= grassDensity * probability) return [];
  const tuft = {
    ...site,
    length: scale * random(...GRASS.lengthRange) * (1 + clump * GRASS.lengthVariation),
    tone: tone + random(...GRASS.toneRange),
  };
  return [(context, palette): void => paintGrassTuft(context, palette.grass, tuft)];
}

function createMeadowFlower(site: Site, { flowerDensity = 0 }: Hill, random: Random): Painter[] {
  const { x, y, scale, isVerge } = site;
  const patch = sampleNoise(
    x / SPECIES_PATCH.width + SPECIES_PATCH.phase,
    y / SPECIES_PATCH.height,
  );
  const speciesScore =
    SPECIES_SCORE.base + patch * SPECIES_SCORE.patchGain + random(...SPECIES_SCORE.jitterRange);
  const species = getClampedItem(FLOWER_SPECIES, speciesScore * FLOWER_SPECIES.length);
  const drift = smoothstep(...FLOWER.driftEdges, sampleFlowerDrifts(x, y));
  const probability =
    drift * (species === 'lupine' ? FLOWER.lupineProbability * scale : FLOWER.probability);
  if (random() >= flowerDensity * probability || isVerge) return [];
  return [(context, palette): void => paintFlower(context, palette, { ...site, species })];
}

function createMeadowCover(site: Site, hill: Hill, random: Random): Painter[] {
  return [
    ...createMeadowPebble(site, hill, random),
    ...createMeadowGrass(site, hill, random),
    ...createMeadowFlower(site, hill, random),
  ];
}

/** Scatters grass tufts, flowers and pebbles. Their positions do not depend on the lighting. */
export function scatterGroundCover(
  width: number,
  hill: Hill,
  { getPath, getScale }: Landscape,
  getTone: Sampler,
): GroundCover[] {
  const { getCrest, top, bottom, ground, clearings = [] } = hill;
  const random = createRandom(hill.seed + SEED_OFFSET);
  const cover: GroundCover[] = [];
  for (let index = 0; index < (width * (bottom - top)) / AREA_PER_SITE; index++) {
    const x = Math.floor(random(0, width));
    const y = Math.floor(random(top, bottom + OVERSCAN));
    if (y < getCrest(x) + CREST_MARGIN || ground?.isBare?.(x, y)) continue;
    if (clearings.some((clearing) => getEllipseDistance(clearing, x, y) < 1)) continue;
    const scale = getScale(y);
    const vergeWidth = VERGE.width * scale;
    const nearbyPath =
      getPath(x + vergeWidth, y) +
      getPath(x - vergeWidth, y) +
      getPath(x, y - VERGE.height * scale);
    const isVerge = nearbyPath > PATH_COVERAGE_THRESHOLD;
    const site = { x, y, scale, tone: getTone(x, y), seed: index, isVerge };
    const painters =
      getPath(x, y) > PATH_COVERAGE_THRESHOLD
        ? createPathCover(site, random)
        : createMeadowCover(site, hill, random);
    for (const paint of painters) cover.push({ y, paint });
  }
  return cover;
}

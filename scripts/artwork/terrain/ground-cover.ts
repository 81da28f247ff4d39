import type { Hill, Landscape } from './hill-types';
import { paintPebble } from './pebble';
import { getEllipseDistance, type Point } from '../core/geometry';
import { createRandom, getClampedItem, smoothstep, type Random, type Sampler } from '../core/math';
import { createNoise, sampleNoise } from '../core/noise';
import type { Painter, SceneObject } from '../core/scene-object';
import { FLOWER_SPECIES, paintFlower } from '../plants/flower';
import { paintGrassTuft } from '../plants/grass';

const AREA_PER_SITE = 70;
/** Plants rooted this far below a hill still reach into it. */
const OVERSCAN = 40;
const VERGE = { width: 16, height: 12, grassProbability: 0.6 };
const CREST_HEIGHT = 8;

const sampleClumps = createNoise({ width: 150, height: 55 });
const sampleFlowerDrifts = createNoise({ width: 330, height: 120, octaveCount: 2, phase: 31 });

type GroundCover = Pick<SceneObject, 'y' | 'paint'>;

interface Site extends Point {
  scale: number;
  tone: number;
  seed: number;
}

function createPathCover({ x, y, scale, tone }: Site, random: Random): Painter[] {
  const probability = 0.03 + 0.25 * smoothstep(0.1, 0.7, sampleNoise(x / 90, y / 60));
  if (random() >= probability || scale <= 0.25) return [];
  const pebble = { x, y, radius: scale * (1.8 + 10 * random() ** 6), tone: 0.28 + tone };
  return [
    (context, palette): void => paintPebble(context, palette, { ...pebble, rampName: 'path' }),
  ];
}

function createMeadowCover(site: Site, hill: Hill, isVerge: boolean, random: Random): Painter[] {
  const { x, y, scale, tone } = site;
  const { grassDensity = 1, flowerDensity = 0, pebbleDensity = 0 } = hill;
  const painters: Painter[] = [];
  const clump = sampleClumps(x, y);

  if (random() < pebbleDensity * smoothstep(0.2, -0.5, clump)) {
    const pebble = { x, y, radius: 2 + 9 * random() ** 5, tone: tone + random(-0.2, 0.05) };
    painters.push((context, palette) =>
      paintPebble(context, palette, { ...pebble, rampName: 'stone' }),
    );
  }

  const isEdge = isVerge || y < hill.getCrest(x) + CREST_HEIGHT;
  const grassProbability = isEdge ? VERGE.grassProbability : 0.04 + 0.4 * smoothstep(0, 0.5, clump);
  if (random() < grassDensity * grassProbability) {
    const tuft = {
      ...site,
      length: scale * random(20, 48) * (1 + clump * 0.7),
      tone: tone + random(-0.07, 0.13),
    };
    painters.push((context, palette) => paintGrassTuft(context, palette.grass, tuft));
  }

  const speciesScore = 0.42 + sampleNoise(x / 330 + 7, y / 210) * 0.55 + random(-0.12, 0.12);
  const species = getClampedItem(FLOWER_SPECIES, speciesScore * FLOWER_SPECIES.length);
  const flowerProbability =
    smoothstep(0.25, 0.6, sampleFlowerDrifts(x, y)) * (species === 'lupine' ? 0.2 * scale : 0.75);
  if (random() < flowerDensity * flowerProbability && !isVerge) {
    painters.push((context, palette) => paintFlower(context, palette, { ...site, species }));
  }
  return painters;
}

/** Scatters grass tufts, flowers and pebbles. Their positions do not depend on the lighting. */
export function scatterGroundCover(
  width: number,
  hill: Hill,
  { getPath, getScale }: Landscape,
  getTone: Sampler,
): GroundCover[] {
  const { getCrest, top, bottom, ground, clearings = [] } = hill;
  const random = createRandom(hill.seed + 50);
  const cover: GroundCover[] = [];
  for (let index = 0; index < (width * (bottom - top)) / AREA_PER_SITE; index++) {
    const x = Math.floor(random(0, width));
    const y = Math.floor(random(top, bottom + OVERSCAN));
    if (y < getCrest(x) + 2 || ground?.isBare?.(x, y)) continue;
    if (clearings.some((clearing) => getEllipseDistance(clearing, x, y) < 1)) continue;
    const scale = getScale(y);
    const site = { x, y, scale, tone: getTone(x, y), seed: index };
    const vergeWidth = VERGE.width * scale;
    const isVerge =
      getPath(x + vergeWidth, y) +
        getPath(x - vergeWidth, y) +
        getPath(x, y - VERGE.height * scale) >
      0.5;
    const painters =
      getPath(x, y) > 0.5
        ? createPathCover(site, random)
        : createMeadowCover(site, hill, isVerge, random);
    for (const paint of painters) cover.push({ y, paint });
  }
  return cover;
}

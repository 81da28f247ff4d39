import { mixColors, sampleRamp, type Color, type Ramp } from '../core/color';
import { getEllipseDistance, type Ellipse, type Point } from '../core/geometry';
import {
  clamp,
  createRandom,
  FULL_TURN,
  getClampedItem,
  smoothstep,
  type Random,
} from '../core/math';
import { createNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { fillEllipse, getEllipseRegion, strokePolyline, type Context } from '../core/raster';
import { getSeed } from '../core/sceneObject';

/** In the order of the colours of `palette.flower`. */
export const FLOWER_SPECIES = ['daisy', 'buttercup', 'lupine'] as const;
/** Lengths are in radii of the flower head. */
const FLORET = {
  tipHighlight: 0.35,
  sideHighlight: 0.18,
  spreadRange: [0.6, 1.1],
  spikeHeight: 10,
  radiusX: 0.85,
  taper: 0.5,
  radiusY: 0.45,
  rotation: 0.5,
} as const;
/** In radii of the flower head. */
const ROSETTE = {
  spreadX: 0.85,
  spreadY: 0.55,
  petalRadiusX: 0.62,
  petalRadiusY: 0.38,
  centerRadiusX: 0.36,
  centerRadiusY: 0.3,
};
const HEAD = {
  saturationRange: [0.35, 0.7],
  toneGain: 0.6,
  spikeRadiusRange: [3.6, 6.2],
  rosetteRadiusRange: [2.2, 4.6],
} as const;
const STEM = { leanRange: [-9, 12], heightRange: [26, 56], toneOffset: 0.1, width: 1.8 } as const;

type Species = (typeof FLOWER_SPECIES)[number];

const PETAL_COUNT = 6;
const FLORET_COUNT = 20;
const DRIFT = {
  areaPerBlossom: 4,
  minRadius: 1.5,
  maxRadius: 4.2,
  falloffEdges: [1, 0.3],
  patchEdges: [-0.25, 0.4],
  blossomAspect: 0.7,
  rotationRange: [-0.6, 0.6],
} as const;

const sampleDriftPatches = createNoise({ width: 170, height: 44 });

interface Flower extends Point {
  species: Species;
  scale: number;
  tone: number;
  seed: number;
}

interface Head extends Point {
  radius: number;
  lean: number;
  color: Color;
}

function getSpeciesColor(palette: Palette, species: Species): Color {
  return getClampedItem(palette.flower, FLOWER_SPECIES.indexOf(species));
}

function paintSpike(context: Context, palette: Palette, head: Head, random: Random): void {
  const { x, y, radius, lean, color } = head;
  for (let index = 0; index < FLORET_COUNT; index++) {
    const t = index / FLORET_COUNT;
    const side = index % 2 ? 1 : -1;
    const highlight =
      t * FLORET.tipHighlight + (side * palette.light.x > 0 ? FLORET.sideHighlight : 0);
    const floret = {
      x: x + lean * t + side * radius * (1 - t) * random(...FLORET.spreadRange),
      y: y - t * radius * FLORET.spikeHeight,
      radiusX: radius * (FLORET.radiusX - t * FLORET.taper),
      radiusY: radius * FLORET.radiusY,
      rotation: -side * FLORET.rotation,
    };
    fillEllipse(context, floret, mixColors(color, getSpeciesColor(palette, 'daisy'), highlight));
  }
}

function paintRosette(
  context: Context,
  { x, y, radius, color }: Head,
  centerColor: Color,
  random: Random,
): void {
  const phase = random(0, FULL_TURN);
  for (let index = 0; index < PETAL_COUNT; index++) {
    const rotation = phase + (index / PETAL_COUNT) * FULL_TURN;
    const petal = {
      x: x + Math.cos(rotation) * radius * ROSETTE.spreadX,
      y: y + Math.sin(rotation) * radius * ROSETTE.spreadY,
      radiusX: radius * ROSETTE.petalRadiusX,
      radiusY: radius * ROSETTE.petalRadiusY,
      rotation,
    };
    fillEllipse(context, petal, color);
  }
  fillEllipse(
    context,
    { x, y, radiusX: radius * ROSETTE.centerRadiusX, radiusY: radius * ROSETTE.centerRadiusY },
    centerColor,
  );
}

export function paintFlower(context: Context, palette: Palette, flower: Flower): void {
  const { species, scale, tone } = flower;
  const random = createRandom(flower.seed);
  const saturation = clamp(random(...HEAD.saturationRange) + tone * HEAD.toneGain);
  const lean = scale * random(...STEM.leanRange);
  const head = {
    x: flower.x + lean,
    y: flower.y - scale * random(...STEM.heightRange),
    radius:
      scale *
      (species === 'lupine'
        ? random(...HEAD.spikeRadiusRange)
        : random(...HEAD.rosetteRadiusRange)),
    lean,
    color: mixColors(
      sampleRamp(palette.grass, tone),
      getSpeciesColor(palette, species),
      saturation,
    ),
  };
  strokePolyline(context, [flower, head], {
    color: sampleRamp(palette.grass, tone + STEM.toneOffset),
    width: scale * STEM.width,
  });
  if (species === 'lupine') {
    paintSpike(context, palette, head, random);
  } else {
    paintRosette(
      context,
      head,
      getSpeciesColor(palette, species === 'daisy' ? 'buttercup' : 'daisy'),
      random,
    );
  }
}

/** Paints thousands of blossoms that are too distant for petals, densest in the centre. */
export function paintFlowerDrift(
  context: Context,
  drift: Ellipse & { ramp: Ramp },
  isBare: (x: number, y: number) => boolean,
): void {
  const random = createRandom(getSeed(drift));
  const { left, right, top, bottom } = getEllipseRegion(drift);
  for (let index = 0; index < (drift.radiusX * drift.radiusY) / DRIFT.areaPerBlossom; index++) {
    const x = random(left, right);
    const y = random(top, bottom);
    const density =
      smoothstep(...DRIFT.falloffEdges, getEllipseDistance(drift, x, y)) *
      smoothstep(...DRIFT.patchEdges, sampleDriftPatches(x, y));
    if (random() >= density || isBare(x, y)) continue;
    const radius = random(DRIFT.minRadius, DRIFT.maxRadius);
    fillEllipse(
      context,
      {
        x,
        y,
        radiusX: radius,
        radiusY: radius * DRIFT.blossomAspect,
        rotation: random(...DRIFT.rotationRange),
      },
      sampleRamp(drift.ramp, random()),
    );
  }
}

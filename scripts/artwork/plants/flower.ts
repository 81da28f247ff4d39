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
import { getSeed } from '../core/scene-object';

/** In the order of the colours of `palette.flower`. */
export const FLOWER_SPECIES = ['daisy', 'buttercup', 'lupine'] as const;
type Species = (typeof FLOWER_SPECIES)[number];

const PETAL_COUNT = 6;
const FLORET_COUNT = 20;
const DRIFT = { areaPerBlossom: 4, minRadius: 1.5, maxRadius: 4.2 };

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
    const highlight = t * 0.35 + (side * palette.light.x > 0 ? 0.18 : 0);
    const floret = {
      x: x + lean * t + side * radius * (1 - t) * random(0.6, 1.1),
      y: y - t * radius * 10,
      radiusX: radius * (0.85 - t * 0.5),
      radiusY: radius * 0.45,
      rotation: -side * 0.5,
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
      x: x + Math.cos(rotation) * radius * 0.85,
      y: y + Math.sin(rotation) * radius * 0.55,
      radiusX: radius * 0.62,
      radiusY: radius * 0.38,
      rotation,
    };
    fillEllipse(context, petal, color);
  }
  fillEllipse(context, { x, y, radiusX: radius * 0.36, radiusY: radius * 0.3 }, centerColor);
}

export function paintFlower(context: Context, palette: Palette, flower: Flower): void {
  const { species, scale, tone } = flower;
  const random = createRandom(flower.seed);
  const saturation = clamp(random(0.35, 0.7) + tone * 0.6);
  const lean = scale * random(-9, 12);
  const head = {
    x: flower.x + lean,
    y: flower.y - scale * random(26, 56),
    radius: scale * (species === 'lupine' ? random(3.6, 6.2) : random(2.2, 4.6)),
    lean,
    color: mixColors(
      sampleRamp(palette.grass, tone),
      getSpeciesColor(palette, species),
      saturation,
    ),
  };
  strokePolyline(context, [flower, head], {
    color: sampleRamp(palette.grass, tone + 0.1),
    width: scale * 1.8,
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
      smoothstep(1, 0.3, getEllipseDistance(drift, x, y)) *
      smoothstep(-0.25, 0.4, sampleDriftPatches(x, y));
    if (random() >= density || isBare(x, y)) continue;
    const radius = random(DRIFT.minRadius, DRIFT.maxRadius);
    fillEllipse(
      context,
      { x, y, radiusX: radius, radiusY: radius * 0.7, rotation: random(-0.6, 0.6) },
      sampleRamp(drift.ramp, random()),
    );
  }
}

import { mixColors, parseRamp, sampleRamp, withAlpha, type Color } from '../core/color';
import { buildCurveField, type CurveField } from '../core/curve-field';
import {
  getEllipseDistance,
  getRowRange,
  parsePoints,
  sampleSpline,
  type Ellipse,
  type Point3,
  type RowRange,
} from '../core/geometry';
import { clamp, createRandom, sampleGaussian, smoothstep, type Sampler } from '../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../core/noise';
import type { Palette } from '../core/palette';
import { fillEllipse, shadeRegion, type Context } from '../core/raster';
import { getSeed, type SceneObject } from '../core/scene-object';

/** From deep water to foam. */
export const WATER_RAMP = parseRamp('#183c4c #285e6c #45898f #7cb4ae #c2ded4 #fbfcf0');
const GRAVEL = { bankWidth: 26, stoneWidth: 13, stoneHeight: 8 };
const WAKE_DAB_COUNT = 46;

const sampleBank = createNoise({ width: 150, height: 60 });
const sampleCurrent = createNoise({ width: 34, height: 210, octaveCount: 4 });
const sampleChop = createNoise({ width: 36, height: 13 });
const sampleFallStreaks = createNoise({ width: 15, height: 170 });
const sampleSpray = createNoise({ width: 60, height: 40 });

export interface River extends RowRange {
  samples: readonly Point3[];
  field: CurveField;
  /** Distance to the nearest bank: positive in the water, negative on land. */
  getInset: Sampler;
  rapids: readonly Ellipse[];
}

/** `course` holds `x,y,halfWidth` in the direction of flow. */
export function buildRiver({
  canvasWidth,
  course,
  rapids = [],
}: {
  canvasWidth: number;
  course: string;
  rapids?: readonly Ellipse[];
}): River {
  const samples = sampleSpline(parsePoints(course));
  const rows = getRowRange(samples, Math.max(...samples.map(({ z }) => z)) * 2 + GRAVEL.bankWidth);
  const field = buildCurveField(samples, canvasWidth, rows);
  const getInset: Sampler = (x, y) =>
    field.getHalfWidth(x, y) * (1 + 0.22 * sampleBank(x, y)) - field.getDistance(x, y);
  return { ...rows, samples, field, getInset, rapids };
}

function getGravelColor(palette: Palette, x: number, y: number): Color {
  const stone = sampleVoronoi(x / GRAVEL.stoneWidth, y / GRAVEL.stoneHeight);
  return sampleRamp(palette.stone, 0.52 + stone.cellValue * 0.3 - stone.offsetY * 0.2);
}

export function paintRiver(context: Context, palette: Palette, river: River): void {
  const { field, getInset, rapids } = river;
  shadeRegion(context, river, (x, y) => {
    const inset = getInset(x, y);
    const bankWidth = GRAVEL.bankWidth * clamp(0.5 + sampleBank(y, x));
    if (inset < -bankWidth) return null;
    const current = sampleCurrent(
      field.getOffset(x, y) + 16 * sampleBank(x, y),
      field.getArcLength(x, y),
    );
    const chop = sampleChop(x, y);
    const turbulence = rapids.reduce(
      (sum, rapid) => sum + sampleGaussian(getEllipseDistance(rapid, x, y)),
      0,
    );
    const depth = smoothstep(0, field.getHalfWidth(x, y) * 0.8, inset);
    const foam = smoothstep(
      0.42,
      0.72,
      current * 0.8 + chop * (0.2 + turbulence * 0.3) + turbulence * 0.6,
    );
    const water = sampleRamp(
      WATER_RAMP,
      0.56 - depth * 0.24 + current * 0.14 + chop * 0.05 + turbulence * 0.14 + foam * 0.46,
    );
    const opacity = clamp(inset) * Math.max(foam, 0.6 + depth * 0.4);
    return withAlpha(
      mixColors(getGravelColor(palette, x, y), water, opacity),
      (inset + bankWidth) / 3,
    );
  });
}

/** Adds a ring of foam to an object that stands in running water. */
export function addWake(object: SceneObject): SceneObject {
  const { x, y, halfWidth } = object;
  const paint = (context: Context, palette: Palette): void => {
    const random = createRandom(getSeed(object));
    const shadow = { x, y: y + halfWidth * 0.15, radiusX: halfWidth, radiusY: halfWidth * 0.36 };
    fillEllipse(context, shadow, withAlpha(sampleRamp(WATER_RAMP, 0), 0.5));
    for (let index = 0; index < WAKE_DAB_COUNT; index++) {
      const angle = random(-0.6, Math.PI + 0.6);
      const radius = halfWidth * random(0.85, 1.3);
      const dab = {
        x: x + Math.cos(angle) * radius,
        y: y + Math.sin(angle) * radius * 0.3,
        radiusX: random(3, 10),
        radiusY: random(0.8, 2.2),
      };
      fillEllipse(context, dab, withAlpha(sampleRamp(WATER_RAMP, 1), random(0.3, 0.8)));
    }
    object.paint(context, palette);
  };
  return { ...object, paint };
}

export function paintWaterfall(
  context: Context,
  fall: RowRange & { x: number; halfWidth: number },
): void {
  const { top, bottom, halfWidth } = fall;
  const spray = { x: fall.x, y: bottom, radiusX: halfWidth * 2.1, radiusY: halfWidth * 0.8 };
  const region = {
    left: fall.x - spray.radiusX * 3,
    right: fall.x + spray.radiusX * 3,
    top: top - halfWidth,
    bottom: bottom + spray.radiusY * 3,
  };
  shadeRegion(context, region, (x, y) => {
    const t = clamp((y - top) / (bottom - top));
    const u = (x - fall.x) / (halfWidth * (0.7 + Math.sqrt(t) * 0.5));
    const streak = sampleFallStreaks(fall.x + u * halfWidth, y) + sampleGrain(x, y / 4) * 0.15;
    const sheet =
      smoothstep(1.05, 0.85, Math.abs(u) + streak * 0.3) *
      smoothstep(-8, 10, y - top + streak * 14) *
      smoothstep(bottom + 8, bottom - 8, y);
    const mist = clamp(
      1.1 * sampleGaussian(getEllipseDistance(spray, x, y) + 0.3 * sampleSpray(x, y)),
    );
    const tone = 0.58 + Math.sqrt(t) * 0.18 + 0.28 * smoothstep(-0.3, 0.25, streak);
    return withAlpha(sampleRamp(WATER_RAMP, tone + mist + 1 - sheet), Math.max(sheet * 0.95, mist));
  });
}

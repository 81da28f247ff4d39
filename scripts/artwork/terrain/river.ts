import { mixColors, parseRamp, sampleRamp, withAlpha, type Color } from '../core/color';
import { buildCurveField, type CurveField } from '../core/curveField';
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
import { getSeed, type SceneObject } from '../core/sceneObject';

/** From deep water to foam. */
export const WATER_RAMP = parseRamp('#183c4c #285e6c #45898f #7cb4ae #c2ded4 #fbfcf0');
const GRAVEL = {
  bankWidth: 26,
  stoneWidth: 13,
  stoneHeight: 8,
  baseTone: 0.52,
  contrast: 0.3,
  topLightGain: 0.2,
  meanBankRatio: 0.5,
  fadeWidth: 3,
};
const CHANNEL = { widthVariation: 0.22, currentWarp: 16, fullDepthRatio: 0.8 };
const FOAM = {
  calmChopGain: 0.2,
  rapidsChopGain: 0.3,
  edges: [0.42, 0.72],
  currentGain: 0.8,
  turbulenceGain: 0.6,
} as const;
const WATER_TONE = {
  base: 0.56,
  depthDarkness: 0.24,
  currentGain: 0.14,
  chopGain: 0.05,
  turbulenceGain: 0.14,
  foamGain: 0.46,
};
const WATER_OPACITY = { base: 0.6, depthGain: 0.4 };
const WAKE = {
  dabCount: 46,
  wrapAngle: 0.6,
  radiusRange: [0.85, 1.3],
  aspect: 0.3,
  dabRadiusXRange: [3, 10],
  dabRadiusYRange: [0.8, 2.2],
  opacityRange: [0.3, 0.8],
} as const;
const WAKE_SHADOW = { offsetRatio: 0.15, aspect: 0.36, opacity: 0.5 };
const SPRAY = { widthRatio: 2.1, heightRatio: 0.8, extent: 3, density: 1.1, roughness: 0.3 };
const SHEET = {
  topWidth: 0.7,
  spread: 0.5,
  grainStretch: 4,
  grainGain: 0.15,
  sideEdges: [1.05, 0.85],
  sideRoughness: 0.3,
  topEdges: [-8, 10],
  topRoughness: 14,
  bottomFade: 8,
  baseTone: 0.58,
  aerationGain: 0.18,
  streakGain: 0.28,
  streakEdges: [-0.3, 0.25],
  opacity: 0.95,
} as const;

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
    field.getHalfWidth(x, y) * (1 + CHANNEL.widthVariation * sampleBank(x, y)) -
    field.getDistance(x, y);
  return { ...rows, samples, field, getInset, rapids };
}

function getGravelColor(palette: Palette, x: number, y: number): Color {
  const stone = sampleVoronoi(x / GRAVEL.stoneWidth, y / GRAVEL.stoneHeight);
  return sampleRamp(
    palette.stone,
    GRAVEL.baseTone + stone.cellValue * GRAVEL.contrast - stone.offsetY * GRAVEL.topLightGain,
  );
}

export function paintRiver(context: Context, palette: Palette, river: River): void {
  const { field, getInset, rapids } = river;
  shadeRegion(context, river, (x, y) => {
    const inset = getInset(x, y);
    const bankWidth = GRAVEL.bankWidth * clamp(GRAVEL.meanBankRatio + sampleBank(y, x));
    if (inset < -bankWidth) return null;
    const current = sampleCurrent(
      field.getOffset(x, y) + CHANNEL.currentWarp * sampleBank(x, y),
      field.getArcLength(x, y),
    );
    const chop = sampleChop(x, y);
    const turbulence = rapids.reduce(
      (sum, rapid) => sum + sampleGaussian(getEllipseDistance(rapid, x, y)),
      0,
    );
    const depth = smoothstep(0, field.getHalfWidth(x, y) * CHANNEL.fullDepthRatio, inset);
    const chopGain = FOAM.calmChopGain + turbulence * FOAM.rapidsChopGain;
    const foam = smoothstep(
      ...FOAM.edges,
      current * FOAM.currentGain + chop * chopGain + turbulence * FOAM.turbulenceGain,
    );
    const tone =
      WATER_TONE.base -
      depth * WATER_TONE.depthDarkness +
      current * WATER_TONE.currentGain +
      chop * WATER_TONE.chopGain +
      turbulence * WATER_TONE.turbulenceGain +
      foam * WATER_TONE.foamGain;
    const opacity =
      clamp(inset) * Math.max(foam, WATER_OPACITY.base + depth * WATER_OPACITY.depthGain);
    const color = mixColors(getGravelColor(palette, x, y), sampleRamp(WATER_RAMP, tone), opacity);
    return withAlpha(color, (inset + bankWidth) / GRAVEL.fadeWidth);
  });
}

/** Adds a ring of foam to an object that stands in running water. */
export function addWake(object: SceneObject): SceneObject {
  const { x, y, halfWidth } = object;
  const paint = (context: Context, palette: Palette): void => {
    const random = createRandom(getSeed(object));
    const shadow = {
      x,
      y: y + halfWidth * WAKE_SHADOW.offsetRatio,
      radiusX: halfWidth,
      radiusY: halfWidth * WAKE_SHADOW.aspect,
    };
    fillEllipse(context, shadow, withAlpha(sampleRamp(WATER_RAMP, 0), WAKE_SHADOW.opacity));
    for (let index = 0; index < WAKE.dabCount; index++) {
      const angle = random(-WAKE.wrapAngle, Math.PI + WAKE.wrapAngle);
      const radius = halfWidth * random(...WAKE.radiusRange);
      const dab = {
        x: x + Math.cos(angle) * radius,
        y: y + Math.sin(angle) * radius * WAKE.aspect,
        radiusX: random(...WAKE.dabRadiusXRange),
        radiusY: random(...WAKE.dabRadiusYRange),
      };
      fillEllipse(context, dab, withAlpha(sampleRamp(WATER_RAMP, 1), random(...WAKE.opacityRange)));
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
  const spray = {
    x: fall.x,
    y: bottom,
    radiusX: halfWidth * SPRAY.widthRatio,
    radiusY: halfWidth * SPRAY.heightRatio,
  };
  const region = {
    left: fall.x - spray.radiusX * SPRAY.extent,
    right: fall.x + spray.radiusX * SPRAY.extent,
    top: top - halfWidth,
    bottom: bottom + spray.radiusY * SPRAY.extent,
  };
  shadeRegion(context, region, (x, y) => {
    const t = clamp((y - top) / (bottom - top));
    const u = (x - fall.x) / (halfWidth * (SHEET.topWidth + Math.sqrt(t) * SHEET.spread));
    const streak =
      sampleFallStreaks(fall.x + u * halfWidth, y) +
      sampleGrain(x, y / SHEET.grainStretch) * SHEET.grainGain;
    const sheet =
      smoothstep(...SHEET.sideEdges, Math.abs(u) + streak * SHEET.sideRoughness) *
      smoothstep(...SHEET.topEdges, y - top + streak * SHEET.topRoughness) *
      smoothstep(bottom + SHEET.bottomFade, bottom - SHEET.bottomFade, y);
    const mist = clamp(
      SPRAY.density *
        sampleGaussian(getEllipseDistance(spray, x, y) + SPRAY.roughness * sampleSpray(x, y)),
    );
    const tone =
      SHEET.baseTone +
      Math.sqrt(t) * SHEET.aerationGain +
      SHEET.streakGain * smoothstep(...SHEET.streakEdges, streak);
    return withAlpha(
      sampleRamp(WATER_RAMP, tone + mist + 1 - sheet),
      Math.max(sheet * SHEET.opacity, mist),
    );
  });
}

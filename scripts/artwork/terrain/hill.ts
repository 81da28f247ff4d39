import { applyBrushStrokes } from '../core/brush';
import { ALPHA_CHANNEL, BLACK, mixColors, sampleRamp, withAlpha } from '../core/color';
import { clamp, createRandom, lerp, smoothstep, type Sampler } from '../core/math';
import { createNoise, sampleGrain } from '../core/noise';
import { applyHaze, type Palette } from '../core/palette';
import { createMask, fillEllipse, shadeRegion, type Context } from '../core/raster';
import { getSeed } from '../core/sceneObject';

import { scatterGroundCover } from './groundCover';
import type { Hill, Landscape } from './hillTypes';

const SHADOW = {
  dabCount: 25,
  dabOpacity: 0.7,
  maxStretch: 1.8,
  slope: 0.17,
  darkness: 0.46,
  lengthRatio: 0.68,
  taper: 0.85,
  dabOffsetRange: [-0.2, 0.2],
  dabWidthRatio: 1.1,
  dabHeightRange: [0.08, 0.22],
  roughness: 5,
} as const;
const VIGNETTE_DARKNESS = 0.13;
const PATH_BANK = { width: 11, height: 8, darkness: 0.2 };
/** Light and dark patches of the ground. Their size grows with the detail scale. */
const PATCH = {
  baseWidth: 260,
  widthGain: 420,
  baseHeight: 22,
  heightGain: 95,
  seedStride: 7,
  crestAlignment: 0.65,
  grainGain: 0.06,
  lightEdges: [0.1, 0.2],
  lightGain: 0.08,
  darkEdges: [-0.15, -0.28],
  darkness: 0.09,
} as const;
const FALLOFF_EXPONENT = 0.75;
const PATH_WEAR = {
  baseWidth: 40,
  widthGain: 90,
  baseHeight: 8,
  heightGain: 26,
  edges: [0.05, 0.2],
  grainGain: 0.2,
  darkness: 0.09,
} as const;
const PATH = { baseTone: 0.26, toneGain: 0.98, hazeReduction: 0.6 };
const STROKE = {
  baseLength: 24,
  lengthGain: 70,
  baseThickness: 4,
  thicknessGain: 13,
  slopeRadius: 30,
  crestAlignment: 0.7,
};

/** Returns the coverage of the shadows that the objects of `hill` cast on it. */
function createShadowMask(width: number, { light }: Palette, hill: Hill): Sampler {
  const stretch =
    clamp(-light.x / light.y, -SHADOW.maxStretch, SHADOW.maxStretch) * SHADOW.lengthRatio;
  return createMask(width, hill, (context) => {
    for (const object of hill.objects ?? []) {
      const random = createRandom(getSeed(object));
      const length = object.height * stretch;
      for (let index = 0; index < SHADOW.dabCount; index++) {
        const t = index / SHADOW.dabCount;
        const radius = object.halfWidth * (1 - t * SHADOW.taper);
        const dab = {
          x: object.x + length * t,
          y:
            object.y +
            Math.abs(length) * t * SHADOW.slope +
            radius * random(...SHADOW.dabOffsetRange),
          radiusX: radius * SHADOW.dabWidthRatio,
          radiusY: radius * random(...SHADOW.dabHeightRange),
        };
        fillEllipse(context, dab, withAlpha(BLACK, SHADOW.dabOpacity));
      }
    }
  });
}

function createToneSampler(width: number, palette: Palette, hill: Hill, scale: number): Sampler {
  const { getCrest, crestTone, hollowTone, falloff, seed, ground } = hill;
  const getShadow = createShadowMask(width, palette, hill);
  const samplePatches = createNoise({
    width: PATCH.baseWidth + PATCH.widthGain * scale,
    height: PATCH.baseHeight + PATCH.heightGain * scale,
    octaveCount: 4,
    phase: seed * PATCH.seedStride,
  });
  return (x, y) => {
    const depth = y - getCrest(x);
    const grain = sampleGrain(x, y);
    const noise = samplePatches(x, lerp(y, depth, PATCH.crestAlignment)) + grain * PATCH.grainGain;
    const patches =
      smoothstep(...PATCH.lightEdges, noise) * PATCH.lightGain -
      smoothstep(...PATCH.darkEdges, noise) * PATCH.darkness;
    const vignette = VIGNETTE_DARKNESS * ((2 * x) / width - 1) ** 2;
    const tone =
      lerp(crestTone, hollowTone, clamp(depth / falloff) ** FALLOFF_EXPONENT) + patches - vignette;
    const shadow = getShadow(x + grain * SHADOW.roughness * scale, y + sampleGrain(y, x) * scale);
    return (ground?.adjustTone?.(x, y, tone) ?? tone) * (1 - SHADOW.darkness * shadow);
  };
}

function getHillScale({ top, bottom }: Hill, { getScale }: Landscape): number {
  return getScale((top + bottom) / 2);
}

function paintGround(
  context: Context,
  palette: Palette,
  hill: Hill,
  landscape: Landscape,
  getTone: Sampler,
): void {
  const { getCrest, top, bottom, ground, haze = 0 } = hill;
  const { getPath, getScale } = landscape;
  const scale = getHillScale(hill, landscape);
  const sampleWear = createNoise({
    width: PATH_WEAR.baseWidth + PATH_WEAR.widthGain * scale,
    height: PATH_WEAR.baseHeight + PATH_WEAR.heightGain * scale,
    octaveCount: 4,
  });
  const bankOffsetX = Math.sign(palette.light.x) * PATH_BANK.width;

  shadeRegion(context, { top, bottom }, (x, y) => {
    const alpha = clamp(y - getCrest(x));
    if (alpha === 0) return null;
    const tone = getTone(x, y);
    const path = getPath(x, y) * (ground?.getPathOpacity?.(x, y) ?? 1);
    let color = ground?.getColor?.(palette, x, y, tone) ?? sampleRamp(palette.grass, tone);
    const groundAlpha = color[ALPHA_CHANNEL] ?? 1;
    if (path > 0) {
      const wear = smoothstep(
        ...PATH_WEAR.edges,
        sampleWear(x, y) + sampleGrain(x, y) * PATH_WEAR.grainGain,
      );
      const bankShadow =
        1 - getPath(x + bankOffsetX * getScale(y), y - PATH_BANK.height * getScale(y));
      const pathTone =
        PATH.baseTone +
        tone * PATH.toneGain -
        bankShadow * PATH_BANK.darkness -
        wear * PATH_WEAR.darkness;
      color = mixColors(color, sampleRamp(palette.path, pathTone), path);
    }
    return withAlpha(
      mixColors(color, palette.haze, haze * (1 - path * PATH.hazeReduction)),
      alpha * groundAlpha,
    );
  });
}

/** Repaints the ground with brush strokes that follow the slope of the crest. */
function applyGroundStrokes(context: Context, hill: Hill, scale: number): void {
  const { getCrest, top, bottom, seed } = hill;
  applyBrushStrokes(context, {
    top,
    bottom,
    seed,
    length: STROKE.baseLength + STROKE.lengthGain * scale,
    thickness: STROKE.baseThickness + STROKE.thicknessGain * scale,
    jitter: 0.045,
    coverage: 1,
    tolerance: 30,
    getAngle: (x) => {
      const drop = getCrest(x + STROKE.slopeRadius) - getCrest(x - STROKE.slopeRadius);
      return Math.atan2(drop, 2 * STROKE.slopeRadius) * STROKE.crestAlignment;
    },
    isInside: (x, y) => y > getCrest(x),
  });
}

/**
 * Paints the ground below `hill.getCrest`, its part of the footpath and everything that stands on
 * it. Ground and path share one tone field, so shadows cross both.
 */
export function paintHill(
  context: Context,
  palette: Palette,
  hill: Hill,
  landscape: Landscape,
): void {
  const { haze = 0, objects = [] } = hill;
  const { width } = context.canvas;
  const scale = getHillScale(hill, landscape);
  const getTone = createToneSampler(width, palette, hill, scale);
  paintGround(context, palette, hill, landscape, getTone);
  applyGroundStrokes(context, hill, scale);

  hill.paintSurface?.(context, palette);
  const hazedPalette = applyHaze(palette, haze);
  const groundCover = scatterGroundCover(width, hill, landscape, getTone);
  for (const object of [...objects, ...groundCover].sort((a, b) => a.y - b.y)) {
    object.paint(context, hazedPalette);
  }
}

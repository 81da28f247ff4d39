import { scatterGroundCover } from './ground-cover';
import type { Hill, Landscape } from './hill-types';
import { applyBrushStrokes } from '../core/brush';
import { BLACK, mixColors, sampleRamp, withAlpha } from '../core/color';
import { clamp, createRandom, lerp, smoothstep, type Sampler } from '../core/math';
import { createNoise, sampleGrain } from '../core/noise';
import { applyHaze, type Palette } from '../core/palette';
import { createMask, fillEllipse, shadeRegion, type Context } from '../core/raster';
import { getSeed } from '../core/scene-object';

const SHADOW = { dabCount: 25, dabOpacity: 0.7, maxStretch: 1.8, slope: 0.17, darkness: 0.46 };
const VIGNETTE_DARKNESS = 0.13;
const PATH_BANK = { width: 11, height: 8, darkness: 0.2 };

/** Returns the coverage of the shadows that the objects of `hill` cast on it. */
function createShadowMask(width: number, { light }: Palette, hill: Hill): Sampler {
  const stretch = clamp(-light.x / light.y, -SHADOW.maxStretch, SHADOW.maxStretch) * 0.68;
  return createMask(width, hill, (context) => {
    for (const object of hill.objects ?? []) {
      const random = createRandom(getSeed(object));
      const length = object.height * stretch;
      for (let index = 0; index < SHADOW.dabCount; index++) {
        const t = index / SHADOW.dabCount;
        const radius = object.halfWidth * (1 - t * 0.85);
        const dab = {
          x: object.x + length * t,
          y: object.y + Math.abs(length) * t * SHADOW.slope + radius * random(-0.2, 0.2),
          radiusX: radius * 1.1,
          radiusY: radius * random(0.08, 0.22),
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
    width: 260 + 420 * scale,
    height: 22 + 95 * scale,
    octaveCount: 4,
    phase: seed * 7,
  });
  return (x, y) => {
    const depth = y - getCrest(x);
    const grain = sampleGrain(x, y);
    const noise = samplePatches(x, lerp(y, depth, 0.65)) + grain * 0.06;
    const patches = smoothstep(0.1, 0.2, noise) * 0.08 - smoothstep(-0.15, -0.28, noise) * 0.09;
    const vignette = VIGNETTE_DARKNESS * ((2 * x) / width - 1) ** 2;
    const tone = lerp(crestTone, hollowTone, clamp(depth / falloff) ** 0.75) + patches - vignette;
    const shadow = getShadow(x + grain * 5 * scale, y + sampleGrain(y, x) * scale);
    return (ground?.adjustTone?.(x, y, tone) ?? tone) * (1 - SHADOW.darkness * shadow);
  };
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
  const { getCrest, top, bottom, seed, ground, haze = 0, objects = [] } = hill;
  const { getPath, getScale } = landscape;
  const { width } = context.canvas;
  const scale = getScale((top + bottom) / 2);
  const getTone = createToneSampler(width, palette, hill, scale);
  const sampleWear = createNoise({
    width: 40 + 90 * scale,
    height: 8 + 26 * scale,
    octaveCount: 4,
  });
  const bankOffsetX = Math.sign(palette.light.x) * PATH_BANK.width;

  shadeRegion(context, { top, bottom }, (x, y) => {
    const alpha = clamp(y - getCrest(x));
    if (alpha === 0) return null;
    const tone = getTone(x, y);
    const path = getPath(x, y) * (ground?.getPathOpacity?.(x, y) ?? 1);
    let color = ground?.getColor?.(palette, x, y, tone) ?? sampleRamp(palette.grass, tone);
    const groundAlpha = color[3] ?? 1;
    if (path > 0) {
      const wear = smoothstep(0.05, 0.2, sampleWear(x, y) + sampleGrain(x, y) * 0.2);
      const bankShadow =
        1 - getPath(x + bankOffsetX * getScale(y), y - PATH_BANK.height * getScale(y));
      const pathTone = 0.26 + tone * 0.98 - bankShadow * PATH_BANK.darkness - wear * 0.09;
      color = mixColors(color, sampleRamp(palette.path, pathTone), path);
    }
    return withAlpha(mixColors(color, palette.haze, haze * (1 - path * 0.6)), alpha * groundAlpha);
  });
  applyBrushStrokes(context, {
    top,
    bottom,
    seed,
    length: 24 + 70 * scale,
    thickness: 4 + 13 * scale,
    jitter: 0.045,
    coverage: 1,
    tolerance: 30,
    getAngle: (x) => Math.atan2(getCrest(x + 30) - getCrest(x - 30), 60) * 0.7,
    isInside: (x, y) => y > getCrest(x),
  });

  hill.paintSurface?.(context, palette);
  const hazedPalette = applyHaze(palette, haze);
  const groundCover = scatterGroundCover(width, hill, landscape, getTone);
  for (const object of [...objects, ...groundCover].sort((a, b) => a.y - b.y)) {
    object.paint(context, hazedPalette);
  }
}

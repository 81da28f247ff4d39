import { mixColors, parseHex, parseRamp, sampleRamp, withAlpha, type Color } from '../core/color';
import { interpolateCatmullRom, parsePoints, type Point, type RowRange } from '../core/geometry';
import { clamp, createRandom, getClampedItem, sampleGaussian, smoothstep } from '../core/math';
import { createNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { fillEllipse, fillPolygon, shadeRegion, type Context } from '../core/raster';

export const SKY_STROKE_ANGLE = -0.08;
export const SKY_BRUSH = {
  length: 190,
  thickness: 24,
  tolerance: 26,
  getAngle: (): number => SKY_STROKE_ANGLE,
};

const HORIZON_GLOW = {
  radiusX: 430,
  radiusY: 125,
  elevation: 30,
  opacity: 0.8,
  leftPosition: 0.04,
  rightPosition: 0.96,
};
const GRADIENT_STEP = 1 / 300;
const STAR_COLORS = parseRamp('#c4dcff #ffeed0');
const MILKY_WAY = {
  color: parseHex('#78ace2'),
  leftY: 720,
  slope: -0.6,
  halfWidth: 170,
  starDensity: 0.014,
  seed: 12,
  baseDensity: 0.65,
  dustGain: 0.45,
  fadeStartRatio: 0.6,
  starOpacity: 0.85,
  glowOpacity: 0.17,
};
const MOON = {
  surface: parseRamp('#faf7e2 #d8e0d8'),
  halo: parseHex('#96c3d2'),
  haloRadius: 420,
  mariaEdges: [-0.1, 0.45],
} as const;
const BIRD_UPPER_EDGE = parsePoints('-0.45,-0.42 0,-0.08 0.45,-0.5');
const BIRD_LOWER_EDGE = parsePoints('0.45,-0.26 0,0.2 -0.45,-0.2');
const BANDING = { amplitude: 16, slant: 0.08 };
const STAR = {
  magnitudeExponent: 7,
  alphaRange: [0.15, 0.55],
  alphaGain: 0.45,
  fadeStartRatio: 0.55,
  minRadius: 0.9,
  radiusGain: 1.6,
} as const;
const BIRD = { meanWingLift: 0.4, wingLiftVariation: 0.25, rightWingRise: 0.15, opacity: 0.85 };
const INNER_HALO = { opacity: 0.3, decayLength: 26 };
const OUTER_HALO = { opacity: 0.2, decayLength: 110 };

const sampleBanding = createNoise({ width: 600, height: 60 });
const sampleGalaxyWarp = createNoise({ width: 260, height: 260, octaveCount: 4 });
const sampleGalaxyDust = createNoise({ width: 120, height: 60, octaveCount: 4 });
const sampleMaria = createNoise({ width: 38, height: 38 });

interface SkyOptions extends RowRange {
  /** The y of each colour of `palette.sky`, ascending. */
  stopRows: readonly number[];
  /** The sky fades in over this many rows below `top`. */
  fadeHeight?: number;
}

export function paintSky(
  context: Context,
  palette: Palette,
  { top, bottom, stopRows, fadeHeight = 0 }: SkyOptions,
): void {
  let position = 0;
  const rowColors = Array.from({ length: bottom - top }, (_, row): Color => {
    while (
      position < stopRows.length - 1 &&
      interpolateCatmullRom(stopRows, position, Number) < top + row
    ) {
      position += GRADIENT_STEP;
    }
    const getChannel = (channel: 0 | 1 | 2): number =>
      interpolateCatmullRom(palette.sky, position, (color) => color[channel]);
    return [getChannel(0), getChannel(1), getChannel(2)];
  });
  const glowX =
    context.canvas.width *
    (palette.light.x < 0 ? HORIZON_GLOW.leftPosition : HORIZON_GLOW.rightPosition);
  const glowY = Math.max(...stopRows) - HORIZON_GLOW.elevation;
  shadeRegion(context, { top, bottom }, (x, y) => {
    const color = getClampedItem(
      rowColors,
      y - top + BANDING.amplitude * sampleBanding(x, y + x * BANDING.slant),
    );
    const glow = sampleGaussian(
      (x - glowX) / HORIZON_GLOW.radiusX,
      (y - glowY) / HORIZON_GLOW.radiusY,
    );
    return withAlpha(
      mixColors(color, palette.glow, glow * HORIZON_GLOW.opacity),
      smoothstep(top - 1, top + fadeHeight, y),
    );
  });
}

/** Paints stars from row 0 down. They fade out toward `bottom`. */
export function paintStars(
  context: Context,
  { count, bottom, seed = 11 }: { count: number; bottom: number; seed?: number },
): void {
  const random = createRandom(seed);
  for (let index = 0; index < count; index++) {
    const x = random(0, context.canvas.width);
    const y = random(0, bottom);
    const magnitude = random() ** STAR.magnitudeExponent;
    const alpha =
      (random(...STAR.alphaRange) + magnitude * STAR.alphaGain) *
      smoothstep(bottom, bottom * STAR.fadeStartRatio, y);
    const radius = STAR.minRadius + magnitude * STAR.radiusGain;
    fillEllipse(
      context,
      { x, y, radiusX: radius, radiusY: radius },
      withAlpha(sampleRamp(STAR_COLORS, random()), alpha),
    );
  }
}

/** Paints a faint diagonal band of unresolved stars above `bottom`. */
export function paintMilkyWay(context: Context, { bottom }: { bottom: number }): void {
  const { color, leftY, slope, halfWidth, starDensity, seed } = MILKY_WAY;
  const random = createRandom(seed);
  shadeRegion(context, { bottom }, (x, y) => {
    const skewedY = y - x * slope;
    const band = sampleGaussian((skewedY - leftY) / halfWidth + sampleGalaxyWarp(x, y) / 2);
    const density =
      band *
      (MILKY_WAY.baseDensity + MILKY_WAY.dustGain * sampleGalaxyDust(x, skewedY)) *
      smoothstep(bottom, bottom * MILKY_WAY.fadeStartRatio, y);
    return withAlpha(
      color,
      density * (random() < starDensity ? MILKY_WAY.starOpacity : MILKY_WAY.glowOpacity),
    );
  });
}

/** `pointList` holds `x,y,halfWingspan` for each bird. */
export function paintBirds(context: Context, palette: Palette, pointList: string): void {
  for (const { x, y, z: span } of parsePoints(pointList)) {
    const lift = BIRD.meanWingLift + BIRD.wingLiftVariation * Math.sin(x);
    const outline = [
      { x: -1, y: -lift },
      ...BIRD_UPPER_EDGE,
      { x: 1, y: -lift - BIRD.rightWingRise },
      ...BIRD_LOWER_EDGE,
    ];
    const points = outline.map((point) => ({ x: x + point.x * span, y: y + point.y * span }));
    fillPolygon(context, points, withAlpha(sampleRamp(palette.rock, 0), BIRD.opacity));
  }
}

export function paintMoon(context: Context, moon: Point & { radius: number }): void {
  shadeRegion(
    context,
    { top: moon.y - MOON.haloRadius, bottom: moon.y + MOON.haloRadius },
    (x, y) => {
      const rimDistance = Math.hypot(x - moon.x, y - moon.y) - moon.radius;
      const disc = smoothstep(1, -1, rimDistance);
      const innerHalo = INNER_HALO.opacity * Math.exp(-rimDistance / INNER_HALO.decayLength);
      const outerHalo = OUTER_HALO.opacity * Math.exp(-rimDistance / OUTER_HALO.decayLength);
      const halo = innerHalo + outerHalo;
      const surface = sampleRamp(MOON.surface, smoothstep(...MOON.mariaEdges, sampleMaria(x, y)));
      return withAlpha(mixColors(MOON.halo, surface, disc), clamp(Math.max(disc, halo)));
    },
  );
}

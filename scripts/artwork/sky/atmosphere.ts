import { sampleRamp, withAlpha, type Color } from '../core/color';
import { getEllipseDistance, type Ellipse, type Point, type RowRange } from '../core/geometry';
import { clamp, lerp, sampleGaussian, smoothstep } from '../core/math';
import { createNoise, sampleFbm, sampleGrain } from '../core/noise';
import type { Palette } from '../core/palette';
import { getEllipseRegion, shadeRegion, type Context } from '../core/raster';

/** A Gaussian is invisible beyond this many radii. */
const GAUSSIAN_EXTENT = 3;
const RAYS = {
  sourceOffsetX: 260,
  sourceOffsetY: 60,
  reach: 1650,
  fadeIn: 240,
  fadeOut: 380,
  opacity: 0.2,
  baseIntensity: 0.7,
  noiseGain: 0.45,
  angularFrequency: 7,
  noiseRow: 3,
  octaveCount: 2,
  falloffStart: 300,
};
const SMOKE = { height: 190, drift: 80, startRadius: 4, endRadius: 24, opacity: 0.75, tone: 0.85 };
const MIST = {
  noiseHeightRatio: 1.3,
  warp: 0.7,
  baseOpacity: 0.85,
  densityGain: 0.35,
  grainGain: 0.06,
};
const FOG = { slant: 0.08, outlineWarp: 0.5 };
const SUNBEAM = { slant: 0.55, shaftEdges: [-0.1, 0.5], falloffEdges: [1, 0.1] } as const;

const sampleSunbeams = createNoise({ width: 210, height: 60000 });
const sampleFog = createNoise({ width: 380, height: 90, octaveCount: 4 });
const sampleSmoke = createNoise({ width: 60, height: 60 });

/** Paints a band of mist across the canvas, centred on `y`. */
export function paintMist(
  context: Context,
  palette: Palette,
  mist: { y: number; height: number; opacity: number },
): void {
  const extent = mist.height * GAUSSIAN_EXTENT;
  const sampleDensity = createNoise({
    width: 340,
    height: mist.height * MIST.noiseHeightRatio,
    octaveCount: 4,
    phase: mist.y,
  });
  shadeRegion(context, { top: mist.y - extent, bottom: mist.y + extent }, (x, y) => {
    const density = sampleDensity(x, y);
    const band = sampleGaussian((y - mist.y) / mist.height + density * MIST.warp);
    return withAlpha(
      palette.mist,
      mist.opacity *
        band *
        (MIST.baseOpacity + density * MIST.densityGain + sampleGrain(x, y) * MIST.grainGain),
    );
  });
}

/** Paints an elliptical patch of mist with a wispy outline. */
export function paintFogBank(
  context: Context,
  palette: Palette,
  fog: Ellipse & { opacity: number },
): void {
  shadeRegion(context, getEllipseRegion(fog, GAUSSIAN_EXTENT), (x, y) => {
    const distance =
      getEllipseDistance(fog, x, y) + sampleFog(x, y + x * FOG.slant) * FOG.outlineWarp;
    return withAlpha(palette.mist, fog.opacity * sampleGaussian(Math.max(0, distance)));
  });
}

export function paintGlow(
  context: Context,
  glow: Ellipse & { color: Color; opacity: number },
): void {
  shadeRegion(context, getEllipseRegion(glow, GAUSSIAN_EXTENT), (x, y) =>
    withAlpha(glow.color, glow.opacity * sampleGaussian(getEllipseDistance(glow, x, y))),
  );
}

/** Overlays a faint fan of rays from the lit side, which ties the ground colours to the sky. */
export function paintLightRays(
  context: Context,
  palette: Palette,
  { top, bottom }: RowRange,
): void {
  const sourceX =
    palette.light.x < 0 ? -RAYS.sourceOffsetX : context.canvas.width + RAYS.sourceOffsetX;
  shadeRegion(context, { top, bottom }, (x, y) => {
    const offsetX = Math.abs(x - sourceX);
    const offsetY = y - top + RAYS.sourceOffsetY;
    const angle = Math.atan2(offsetY, offsetX);
    const noise = sampleFbm(angle * RAYS.angularFrequency, RAYS.noiseRow, RAYS.octaveCount);
    const rays = RAYS.baseIntensity + RAYS.noiseGain * noise;
    const falloff = smoothstep(RAYS.reach, RAYS.falloffStart, Math.hypot(offsetX, offsetY));
    const fade =
      smoothstep(top, top + RAYS.fadeIn, y) * smoothstep(bottom, bottom - RAYS.fadeOut, y);
    return withAlpha(palette.glow, RAYS.opacity * rays * falloff * fade);
  });
}

/** Overlays parallel shafts of light that descend from the upper left through an ellipse. */
export function paintSunbeams(
  context: Context,
  palette: Palette,
  beams: Ellipse & { opacity: number },
): void {
  shadeRegion(context, getEllipseRegion(beams), (x, y) => {
    const shaft = smoothstep(...SUNBEAM.shaftEdges, sampleSunbeams(x - y * SUNBEAM.slant, y));
    return withAlpha(
      palette.glow,
      beams.opacity * shaft * smoothstep(...SUNBEAM.falloffEdges, getEllipseDistance(beams, x, y)),
    );
  });
}

/** Paints a thin plume that rises from `source` and drifts to the right. */
export function paintSmoke(context: Context, palette: Palette, source: Point): void {
  const { height, drift, startRadius, endRadius, opacity } = SMOKE;
  const region = {
    left: source.x - drift,
    right: source.x + drift * 2,
    top: source.y - height,
    bottom: source.y,
  };
  shadeRegion(context, region, (x, y) => {
    const t = clamp((source.y - y) / height);
    const centerX = source.x + drift * t * t + endRadius * t * 2 * sampleSmoke(x, y);
    const density = sampleGaussian((x - centerX) / lerp(startRadius, endRadius, t));
    return withAlpha(sampleRamp(palette.cloud, SMOKE.tone), opacity * density * (1 - t));
  });
}

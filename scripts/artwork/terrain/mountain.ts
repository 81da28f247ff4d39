import { mixColors, sampleRamp, withAlpha, type Color } from '../core/color';
import type { Field } from '../core/field';
import type { Point3 } from '../core/geometry';
import { clamp, lerp, smoothstep } from '../core/math';
import { createNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { createContext, PixelBuffer, type Context } from '../core/raster';

import { CELLS_PER_PIXEL, MARGIN, TILT, type Mountain } from './mountainGeometry';
import { computeShadowAltitudes } from './shadow';

/** Rows reserved above the highest authored point, for jitter and for ridges with z > 0. */
const HEADROOM = 50;
const SNOW_WEIGHTS = {
  elevation: 2.1,
  concavity: 0.125,
  steepness: 0.16,
  strata: 0.24,
  drift: 0.2,
};
const EXPOSURE = {
  diffuseEdges: [0.14, 0.22],
  sunHeightGain: 0.45,
  shadowDepthEdges: [5, 1],
} as const;
const SHADOW_TONE = { base: 0.18, diffuseGain: 0.4, range: [0, 0.36] } as const;
const LIT_TONE = { base: 0.34, diffuseGain: 0.52, elevationGain: 0.26, range: [0.55, 1] } as const;
const CONCAVITY = { min: -4, minVariation: 4.5, max: 6 };
const STRATA = { slopeRadius: 9, dip: 1.05 };
const SNOW = { saturationHeight: 0.24, neutralSteepness: 1.1, scoreEdges: [-0.03, 0.03] } as const;
const DISTANCE_HAZE_TINT = 0.3;
const FOOT_HAZE = { heightAboveMist: 0.2, fullElevation: 0.05, opacity: 0.6 };
const MIST = { fullElevation: -0.08, exponent: 1.5 };

const sampleCrestBreaks = createNoise({ width: 75, height: 75 });
const sampleStrata = createNoise({ width: 190, height: 34, octaveCount: 4 });
const sampleDrift = createNoise({ width: 260, height: 260, octaveCount: 1 });

interface MountainStyle {
  /** `snowLine` and `mistLine` are fractions of the highest altitude. */
  snowLine?: number;
  mistLine?: number;
  /** Added to the snow score everywhere. Positive values hide more of the rock. */
  snowBias?: number;
  haze?: number;
  /** Fades the foot to transparent, for a mountain that no nearer hill overlaps. */
  hasTransparentFoot?: boolean;
}

interface Cell {
  column: number;
  row: number;
  altitude: number;
  /** `altitude` as a fraction of the highest altitude. */
  elevation: number;
  slopeX: number;
  slopeZ: number;
}

function getCell({ altitudes, maxAltitude }: Mountain, column: number, row: number): Cell {
  const altitude = altitudes.get(column, row);
  const elevation = altitude / maxAltitude;
  const slopeX = (altitudes.get(column + 1, row) - altitudes.get(column - 1, row)) / 2;
  const slopeZ = (altitudes.get(column, row + 1) - altitudes.get(column, row - 1)) / 2;
  return { column, row, altitude, elevation, slopeX, slopeZ };
}

function getCellTone(cell: Cell, light: Point3, shadow: Field): number {
  const { column, row, altitude, elevation, slopeX, slopeZ } = cell;
  const diffuse = (light.y - slopeX * light.x - slopeZ * light.z) / Math.hypot(slopeX, slopeZ, 1);
  const exposure =
    smoothstep(...EXPOSURE.diffuseEdges, diffuse - light.y * EXPOSURE.sunHeightGain) *
    smoothstep(...EXPOSURE.shadowDepthEdges, shadow.get(column, row) - altitude);
  const shadowTone = clamp(
    SHADOW_TONE.base + diffuse * SHADOW_TONE.diffuseGain,
    ...SHADOW_TONE.range,
  );
  const litTone = clamp(
    LIT_TONE.base + diffuse * LIT_TONE.diffuseGain + elevation * LIT_TONE.elevationGain,
    ...LIT_TONE.range,
  );
  return lerp(shadowTone, litTone, exposure);
}

/** Returns a value that is positive where snow covers the rock. */
function getSnowScore(
  cell: Cell,
  smoothed: Field,
  { snowLine = 0.5, snowBias = 0 }: MountainStyle,
): number {
  const { column, row, altitude, elevation, slopeX, slopeZ } = cell;
  // The noisy lower bound interrupts the bare rock on crests, which otherwise reads as an outline.
  const minConcavity = CONCAVITY.min + CONCAVITY.minVariation * sampleCrestBreaks(column, row);
  const concavity = clamp(smoothed.get(column, row) - altitude, minConcavity, CONCAVITY.max);
  const fallDirection = Math.sign(
    smoothed.get(column + STRATA.slopeRadius, row) - smoothed.get(column - STRATA.slopeRadius, row),
  );
  return (
    snowBias +
    SNOW_WEIGHTS.elevation * Math.min(elevation - snowLine, SNOW.saturationHeight) +
    SNOW_WEIGHTS.concavity * concavity -
    SNOW_WEIGHTS.steepness * (Math.hypot(slopeX, slopeZ) - SNOW.neutralSteepness) +
    SNOW_WEIGHTS.strata * sampleStrata(column, altitude - column * STRATA.dip * fallDirection) +
    SNOW_WEIGHTS.drift * sampleDrift(column, row)
  );
}

function createCellShader(
  palette: Palette,
  mountain: Mountain,
  style: MountainStyle,
): (column: number, row: number) => Color {
  const { mistLine = 0.45, haze = 0 } = style;
  const shadow = computeShadowAltitudes(mountain.altitudes, palette.light);
  const hazeColor = mixColors(palette.mist, palette.haze, DISTANCE_HAZE_TINT);
  return (column, row) => {
    const cell = getCell(mountain, column, row);
    const { elevation } = cell;
    const tone = getCellTone(cell, palette.light, shadow);
    const snowCover = smoothstep(...SNOW.scoreEdges, getSnowScore(cell, mountain.smoothed, style));
    const footHaze = smoothstep(
      mistLine + FOOT_HAZE.heightAboveMist,
      FOOT_HAZE.fullElevation,
      elevation,
    );
    const mist = smoothstep(mistLine, MIST.fullElevation, elevation) ** MIST.exponent;
    let color = mixColors(
      sampleRamp(palette.rock, tone),
      sampleRamp(palette.snow, tone),
      snowCover,
    );
    color = mixColors(color, palette.haze, FOOT_HAZE.opacity * footHaze);
    color = mixColors(color, hazeColor, haze);
    color = mixColors(color, palette.mist, mist);
    return style.hasTransparentFoot ? withAlpha(color, smoothstep(0, mistLine, elevation)) : color;
  };
}

/** Projects `mountain` front to back at one cell per pixel, then downsamples it onto `context`. */
export function paintMountain(
  context: Context,
  palette: Palette,
  mountain: Mountain,
  style: MountainStyle = {},
): void {
  const { altitudes, originRow, baseY, maxAltitude } = mountain;
  const { width } = context.canvas;
  const top = Math.floor(baseY - maxAltitude / CELLS_PER_PIXEL - HEADROOM);
  const height = Math.ceil(baseY + (originRow / CELLS_PER_PIXEL) * TILT) - top;
  const supersampled = createContext(width * CELLS_PER_PIXEL, {
    top: 0,
    bottom: height * CELLS_PER_PIXEL,
  });
  const pixels = new PixelBuffer(supersampled);
  const shadeCell = createCellShader(palette, mountain, style);
  const baseRow = (baseY - top) * CELLS_PER_PIXEL;
  for (let x = 0; x < pixels.right; x++) {
    let horizon = pixels.bottom;
    for (let row = 1; row < altitudes.height - 1; row++) {
      const projected = Math.max(
        0,
        Math.round(baseRow - altitudes.get(x + MARGIN, row) - (row - originRow) * TILT),
      );
      if (projected >= horizon) continue;
      const color = shadeCell(x + MARGIN, row);
      for (let y = projected; y < horizon; y++) pixels.blendOver(x, y, color);
      horizon = projected;
    }
  }
  pixels.writeToCanvas();
  context.drawImage(supersampled.canvas, 0, top, width, height);
}

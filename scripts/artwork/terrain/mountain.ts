import { CELLS_PER_PIXEL, MARGIN, TILT, type Mountain } from './mountain-geometry';
import { computeShadowAltitudes } from './shadow';
import { mixColors, sampleRamp, withAlpha, type Color } from '../core/color';
import { clamp, lerp, smoothstep } from '../core/math';
import { createNoise } from '../core/noise';
import type { Palette } from '../core/palette';
import { createContext, PixelBuffer, type Context } from '../core/raster';

/** Rows reserved above the highest authored point, for jitter and for ridges with z > 0. */
const HEADROOM = 50;
const SNOW_WEIGHTS = {
  elevation: 2.1,
  concavity: 0.125,
  steepness: 0.16,
  strata: 0.24,
  drift: 0.2,
};

const sampleCrestBreaks = createNoise({ width: 75, height: 75 });
const sampleStrata = createNoise({ width: 190, height: 34, octaveCount: 4 });
const sampleDrift = createNoise({ width: 260, height: 260, octaveCount: 1 });

export interface MountainStyle {
  /** `snowLine` and `mistLine` are fractions of the highest altitude. */
  snowLine?: number;
  mistLine?: number;
  /** Added to the snow score everywhere. Positive values hide more of the rock. */
  snowBias?: number;
  haze?: number;
  /** Fades the foot to transparent, for a mountain that no nearer hill overlaps. */
  hasTransparentFoot?: boolean;
}

function createCellShader(
  palette: Palette,
  mountain: Mountain,
  style: MountainStyle,
): (column: number, row: number) => Color {
  const { snowLine = 0.5, mistLine = 0.45, snowBias = 0, haze = 0 } = style;
  const { altitudes, smoothed, maxAltitude } = mountain;
  const { light } = palette;
  const shadow = computeShadowAltitudes(altitudes, light);
  const hazeColor = mixColors(palette.mist, palette.haze, 0.3);
  return (column, row) => {
    const altitude = altitudes.get(column, row);
    const elevation = altitude / maxAltitude;
    const slopeX = (altitudes.get(column + 1, row) - altitudes.get(column - 1, row)) / 2;
    const slopeZ = (altitudes.get(column, row + 1) - altitudes.get(column, row - 1)) / 2;
    const diffuse = (light.y - slopeX * light.x - slopeZ * light.z) / Math.hypot(slopeX, slopeZ, 1);
    const exposure =
      smoothstep(0.14, 0.22, diffuse - light.y * 0.45) *
      smoothstep(5, 1, shadow.get(column, row) - altitude);
    const shadowTone = clamp(0.18 + diffuse * 0.4, 0, 0.36);
    const litTone = clamp(0.34 + diffuse * 0.52 + elevation * 0.26, 0.55, 1);
    const tone = lerp(shadowTone, litTone, exposure);

    // The noisy lower bound interrupts the bare rock on crests, which otherwise reads as an outline.
    const concavity = clamp(
      smoothed.get(column, row) - altitude,
      -4 + 4.5 * sampleCrestBreaks(column, row),
      6,
    );
    const fallDirection = Math.sign(smoothed.get(column + 9, row) - smoothed.get(column - 9, row));
    const snowScore =
      snowBias +
      SNOW_WEIGHTS.elevation * Math.min(elevation - snowLine, 0.24) +
      SNOW_WEIGHTS.concavity * concavity -
      SNOW_WEIGHTS.steepness * (Math.hypot(slopeX, slopeZ) - 1.1) +
      SNOW_WEIGHTS.strata * sampleStrata(column, altitude - column * 1.05 * fallDirection) +
      SNOW_WEIGHTS.drift * sampleDrift(column, row);

    let color = mixColors(
      sampleRamp(palette.rock, tone),
      sampleRamp(palette.snow, tone),
      smoothstep(-0.03, 0.03, snowScore),
    );
    color = mixColors(color, palette.haze, 0.6 * smoothstep(mistLine + 0.2, 0.05, elevation));
    color = mixColors(color, hazeColor, haze);
    color = mixColors(color, palette.mist, smoothstep(mistLine, -0.08, elevation) ** 1.5);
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

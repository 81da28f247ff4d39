import { sampleBoards, sampleWeathering } from './materials';
import { paintPanel, type Panel } from './panel';
import { mixColors, parseRamp, sampleRamp, type Color, type Ramp } from '../core/color';
import { hashCell, smoothstep, type Sampler } from '../core/math';
import { createNoise, sampleGrain } from '../core/noise';
import type { Palette } from '../core/palette';
import type { Context } from '../core/raster';

export const LAMPLIGHT = parseRamp('#e8863c #ffc468 #fff0bc');
const TONE = { lit: 0.9, shaded: 0.33 };
/** Fractions of the storey height. */
const WINDOW = {
  spacing: 0.9,
  halfWidth: 0.13,
  halfHeight: 0.19,
  shutterWidth: 0.11,
  sillHeight: 0.06,
};
const DOOR = { halfWidth: 0.19, height: 0.72 };
const EAVES_SHADOW_HEIGHT = 0.34;

const sampleIvy = createNoise({ width: 90, height: 130 });

export interface WallStyle {
  ramp: Ramp;
  sampleTexture: Sampler;
  storeyHeight: number;
  /** The fractions of window positions that hold a window, and of windows that are lit. */
  windowRatio: number;
  lampRatio: number;
  hasTimberGable?: boolean;
  hasIvy?: boolean;
}

interface Wall extends Panel {
  style: WallStyle;
  seed: number;
  hasDoor?: boolean;
}

/** Returns the colour of the door, window, shutter or sill at (u, v), or null on plain wall. */
function getOpeningColor(
  palette: Palette,
  wall: Wall,
  { u, v, tone }: { u: number; v: number; tone: number },
): Color | null {
  const { storeyHeight, windowRatio, lampRatio, ramp } = wall.style;
  const bayWidth =
    wall.width / Math.max(1, Math.floor(wall.width / (storeyHeight * WINDOW.spacing)));
  const bay = Math.floor(u / bayWidth);
  const storey = Math.floor(v / storeyHeight);
  if ((storey + 0.8) * storeyHeight > (wall.taperStart ?? wall.height)) return null;
  const offsetU = Math.abs(u - (bay + 0.5) * bayWidth) / storeyHeight;
  const offsetV = v / storeyHeight - storey - 0.5;

  if (wall.hasDoor && bay === 0 && storey === 0) {
    const isDoor = offsetU < DOOR.halfWidth && v / storeyHeight < DOOR.height - 3 * offsetU ** 2;
    return isDoor ? sampleRamp(palette.wood, tone * 0.4 + sampleBoards(u * 2, v)) : null;
  }
  if (hashCell(bay + wall.seed, storey) >= windowRatio) return null;
  if (offsetU > WINDOW.halfWidth + WINDOW.shutterWidth || offsetV > WINDOW.halfHeight) return null;
  if (offsetV < -WINDOW.halfHeight) {
    return offsetV > -WINDOW.halfHeight - WINDOW.sillHeight ? sampleRamp(ramp, tone + 0.2) : null;
  }
  const isLit = hashCell(storey, bay + wall.seed) < lampRatio;
  if (offsetU > WINDOW.halfWidth && isLit)
    return mixColors(sampleRamp(ramp, tone), sampleRamp(LAMPLIGHT, 0), 0.6);
  if (offsetU > WINDOW.halfWidth)
    return sampleRamp(wall.seed % 2 ? palette.wood : palette.tree, tone * 0.75);
  return isLit
    ? sampleRamp(LAMPLIGHT, 0.6 - offsetV * 2)
    : sampleRamp(palette.tree, 0.08 - offsetV / 2);
}

export function paintWall(context: Context, palette: Palette, wall: Wall): void {
  const { width, height, taperStart = height, style, seed } = wall;
  const baseTone = wall.uAxis.x * palette.light.x > 0 ? TONE.lit : TONE.shaded;
  const shadowHeight = style.storeyHeight * EAVES_SHADOW_HEIGHT;
  paintPanel(context, wall, (u, v) => {
    const roofline = height - (height - taperStart) * Math.abs((2 * u) / width - 1);
    const eavesShadow = smoothstep(shadowHeight * 1.15, shadowHeight * 0.85, roofline - v);
    const tone = baseTone * (1 - eavesShadow * 0.5);
    if (style.hasTimberGable && v > taperStart)
      return sampleRamp(palette.wood, tone + sampleBoards(u, v));
    const color =
      getOpeningColor(palette, wall, { u, v, tone }) ??
      sampleRamp(style.ramp, tone + style.sampleTexture(u + seed, v));
    const ivy =
      sampleIvy(u + seed * 13, v) +
      sampleGrain(u / 2, v / 2) * 0.22 -
      (v / style.storeyHeight) * 0.22;
    if (style.hasIvy && ivy > 0.06)
      return sampleRamp(palette.leaf, tone * 0.65 + sampleGrain(v / 2, u / 2) * 0.2);
    const damp = smoothstep(0.45, -0.1, v / style.storeyHeight + sampleWeathering(u * 3, v) * 0.3);
    return mixColors(color, sampleRamp(palette.grass, tone * 0.55), damp * 0.6);
  });
}

import { mixColors, parseRamp, sampleRamp, type Color, type Ramp } from '../core/color';
import { centerOnZero, hashCell, smoothstep, type Sampler } from '../core/math';
import { createNoise, sampleGrain } from '../core/noise';
import type { Palette } from '../core/palette';
import type { Context } from '../core/raster';

import { sampleBoards, sampleWeathering } from './materials';
import { paintPanel, type Panel } from './panel';

export const LAMPLIGHT = parseRamp('#e8863c #ffc468 #fff0bc');
const TONE = { lit: 0.9, shaded: 0.33 };
/** Fractions of the storey height. */
const WINDOW = {
  spacing: 0.9,
  halfWidth: 0.13,
  halfHeight: 0.19,
  shutterWidth: 0.11,
  sillHeight: 0.06,
  minWallHeight: 0.8,
};
/** `halfWidth` and `height` are fractions of the storey height. */
const DOOR = { halfWidth: 0.19, height: 0.72, archCurvature: 3, toneGain: 0.4, boardFrequency: 2 };
const WINDOW_TONE = {
  sillOffset: 0.2,
  lampSpill: 0.6,
  shutterGain: 0.75,
  lamp: 0.6,
  lampGradient: 2,
  glass: 0.08,
  glassGradient: 0.5,
};
const IVY = {
  seedStride: 13,
  roughness: 0.22,
  falloff: 0.22,
  threshold: 0.06,
  toneGain: 0.65,
  grainGain: 0.2,
};
const DAMP = {
  stainFrequency: 3,
  stainGain: 0.3,
  elevationEdges: [0.45, -0.1],
  toneGain: 0.55,
  opacity: 0.6,
} as const;
const EAVES_SHADOW = { heightRatio: 0.34, penumbraRatio: 1.15, umbraRatio: 0.85, darkness: 0.5 };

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

interface WallSample {
  u: number;
  v: number;
  tone: number;
}

/** Returns the colour of the door, window, shutter or sill at (u, v), or null on plain wall. */
function getOpeningColor(palette: Palette, wall: Wall, { u, v, tone }: WallSample): Color | null {
  const { storeyHeight, windowRatio, lampRatio, ramp } = wall.style;
  const bayWidth =
    wall.width / Math.max(1, Math.floor(wall.width / (storeyHeight * WINDOW.spacing)));
  const bay = Math.floor(u / bayWidth);
  const storey = Math.floor(v / storeyHeight);
  if ((storey + WINDOW.minWallHeight) * storeyHeight > (wall.taperStart ?? wall.height))
    return null;
  const bayCenter = (bay + 0.5) * bayWidth;
  const offsetU = Math.abs(u - bayCenter) / storeyHeight;
  const offsetV = centerOnZero(v / storeyHeight - storey);

  if (wall.hasDoor && bay === 0 && storey === 0) {
    const archHeight = DOOR.height - DOOR.archCurvature * offsetU ** 2;
    const isDoor = offsetU < DOOR.halfWidth && v / storeyHeight < archHeight;
    const doorTone = tone * DOOR.toneGain + sampleBoards(u * DOOR.boardFrequency, v);
    return isDoor ? sampleRamp(palette.wood, doorTone) : null;
  }
  if (hashCell(bay + wall.seed, storey) >= windowRatio) return null;
  if (offsetU > WINDOW.halfWidth + WINDOW.shutterWidth || offsetV > WINDOW.halfHeight) return null;
  if (offsetV < -WINDOW.halfHeight) {
    return offsetV > -WINDOW.halfHeight - WINDOW.sillHeight
      ? sampleRamp(ramp, tone + WINDOW_TONE.sillOffset)
      : null;
  }
  const isLit = hashCell(storey, bay + wall.seed) < lampRatio;
  if (offsetU > WINDOW.halfWidth && isLit)
    return mixColors(sampleRamp(ramp, tone), sampleRamp(LAMPLIGHT, 0), WINDOW_TONE.lampSpill);
  if (offsetU > WINDOW.halfWidth)
    return sampleRamp(wall.seed % 2 ? palette.wood : palette.tree, tone * WINDOW_TONE.shutterGain);
  return isLit
    ? sampleRamp(LAMPLIGHT, WINDOW_TONE.lamp - offsetV * WINDOW_TONE.lampGradient)
    : sampleRamp(palette.tree, WINDOW_TONE.glass - offsetV * WINDOW_TONE.glassGradient);
}

/** Covers `color` with ivy, and with the damp that rises from the ground. */
function addOvergrowth(
  palette: Palette,
  { style, seed }: Wall,
  { u, v, tone }: WallSample,
  color: Color,
): Color {
  const elevation = v / style.storeyHeight;
  const ivy =
    sampleIvy(u + seed * IVY.seedStride, v) +
    sampleGrain(u / 2, v / 2) * IVY.roughness -
    elevation * IVY.falloff;
  if (style.hasIvy && ivy > IVY.threshold) {
    const grain = sampleGrain(v / 2, u / 2);
    return sampleRamp(palette.leaf, tone * IVY.toneGain + grain * IVY.grainGain);
  }
  const stain = sampleWeathering(u * DAMP.stainFrequency, v) * DAMP.stainGain;
  const damp = smoothstep(...DAMP.elevationEdges, elevation + stain);
  return mixColors(color, sampleRamp(palette.grass, tone * DAMP.toneGain), damp * DAMP.opacity);
}

export function paintWall(context: Context, palette: Palette, wall: Wall): void {
  const { width, height, taperStart = height, style, seed } = wall;
  const baseTone = wall.uAxis.x * palette.light.x > 0 ? TONE.lit : TONE.shaded;
  const shadowHeight = style.storeyHeight * EAVES_SHADOW.heightRatio;
  paintPanel(context, wall, (u, v) => {
    const roofline = height - (height - taperStart) * Math.abs((2 * u) / width - 1);
    const eavesShadow = smoothstep(
      shadowHeight * EAVES_SHADOW.penumbraRatio,
      shadowHeight * EAVES_SHADOW.umbraRatio,
      roofline - v,
    );
    const tone = baseTone * (1 - eavesShadow * EAVES_SHADOW.darkness);
    if (style.hasTimberGable && v > taperStart)
      return sampleRamp(palette.wood, tone + sampleBoards(u, v));
    const color =
      getOpeningColor(palette, wall, { u, v, tone }) ??
      sampleRamp(style.ramp, tone + style.sampleTexture(u + seed, v));
    return addOvergrowth(palette, wall, { u, v, tone }, color);
  });
}

import { clamp, getClampedItem, lerp } from './math';

/** sRGB channels in [0, 255] and an optional alpha in [0, 1]. */
export type Color = readonly [red: number, green: number, blue: number, alpha?: number];

/** Evenly spaced colours. A material ramp runs from shadow (tone 0) to full light (tone 1). */
export type Ramp = readonly Color[];

export const ALPHA_CHANNEL = 3;
export const BLACK: Color = [0, 0, 0];
export const WHITE: Color = [255, 255, 255];

export function parseHex(hex: string): Color {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

export function parseRamp(hexList: string): Ramp {
  return hexList.split(' ').map(parseHex);
}

export function mixColors(start: Color, end: Color, t: number): Color {
  return [lerp(start[0], end[0], t), lerp(start[1], end[1], t), lerp(start[2], end[2], t)];
}

export function withAlpha(color: Color, alpha: number): Color {
  return [color[0], color[1], color[2], alpha];
}

export function toCss([red, green, blue, alpha = 1]: Color): string {
  return `rgba(${red | 0},${green | 0},${blue | 0},${alpha.toFixed(3)})`;
}

export function sampleRamp(ramp: Ramp, tone: number): Color {
  const position = clamp(tone) * (ramp.length - 1);
  const index = Math.floor(position);
  return mixColors(getClampedItem(ramp, index), getClampedItem(ramp, index + 1), position - index);
}

/** The result has the length of `start`. */
export function mixRamps(start: Ramp, end: Ramp, t: number): Ramp {
  return start.map((color, index) =>
    mixColors(color, sampleRamp(end, index / (start.length - 1)), t),
  );
}

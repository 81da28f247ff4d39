export const FULL_TURN = Math.PI * 2;

/** A scalar function of a position in pixels, such as a coverage in [0, 1]. */
export type Sampler = (x: number, y: number) => number;

/** `random()` is in [0, 1) and `random(min, max)` in [min, max). */
export type Random = (min?: number, max?: number) => number;

export function clamp(value: number, min = 0, max = 1): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function lerp(start: number, end: number, t: number): number {
  return start + (end - start) * t;
}

/** Rises from 0 at `edge0` to 1 at `edge1`. `edge0` may be the larger edge. */
export function smoothstep(edge0: number, edge1: number, value: number): number {
  const t = clamp((value - edge0) / (edge1 - edge0));
  return t * t * (3 - 2 * t);
}

/** Gaussian falloff: 1 at the origin and 1/e at distance 1. */
export function sampleGaussian(u: number, v = 0): number {
  return Math.exp(-u * u - v * v);
}

/** A Weyl sequence passed through the MurmurHash3 finaliser. */
export function createRandom(seed: number): Random {
  let counter = Math.imul(seed + 1, 0x9e3779b1);
  return (min = 0, max = 1) => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return min + (((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32) * (max - min);
  };
}

/** Returns a stable value in [0, 1) for the integer grid cell that contains (x, y). */
export function hashCell(x: number, y: number): number {
  let hash = Math.imul(Math.floor(x) + 71, 0x27d4eb2d) ^ Math.imul(Math.floor(y) + 13, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns `items[index]` with `index` floored and clamped to the bounds of `items`. */
export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[clamp(Math.floor(index), 0, items.length - 1)];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index}; items.length is ${items.length}.`);
  }
  return item;
}

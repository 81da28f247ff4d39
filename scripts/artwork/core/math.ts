export const FULL_TURN = Math.PI * 2;
export const GOLDEN_ANGLE = 2.4;

const WEYL = { seedMultiplier: 0x9e3779b1, increment: 0x9e3779b9 };
const CELL_HASH = {
  offsetX: 71,
  multiplierX: 0x27d4eb2d,
  offsetY: 13,
  multiplierY: 0x165667b1,
  firstShift: 15,
};
const MURMUR = {
  firstMultiplier: 0x85ebca6b,
  innerShift: 13,
  secondMultiplier: 0xc2b2ae35,
  outerShift: 16,
};
const UINT32_VALUE_COUNT = 2 ** 32;
const DEFAULT_SEED_LIMIT = 999;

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

/** Returns the part of `value` above its floor, in [0, 1). */
export function getFraction(value: number): number {
  return value - Math.floor(value);
}

/** Shifts `value` from [0, 1] to [-0.5, 0.5]. */
export function centerOnZero(value: number): number {
  return value - 0.5;
}

/** The MurmurHash3 finaliser, scaled to [0, 1). */
function finalizeHash(value: number, firstShift: number): number {
  let hash = Math.imul(value ^ (value >>> firstShift), MURMUR.firstMultiplier);
  hash = Math.imul(hash ^ (hash >>> MURMUR.innerShift), MURMUR.secondMultiplier);
  return ((hash ^ (hash >>> MURMUR.outerShift)) >>> 0) / UINT32_VALUE_COUNT;
}

/** A Weyl sequence passed through the MurmurHash3 finaliser. */
export function createRandom(seed: number): Random {
  let counter = Math.imul(seed + 1, WEYL.seedMultiplier);
  return (min = 0, max = 1) => {
    counter = (counter + WEYL.increment) | 0;
    return min + finalizeHash(counter, MURMUR.outerShift) * (max - min);
  };
}

/** Returns an integer seed below `limit`, for a part of the object that owns `random`. */
export function generateSeed(random: Random, limit = DEFAULT_SEED_LIMIT): number {
  return Math.floor(random(0, limit));
}

/** Returns a stable value in [0, 1) for the integer grid cell that contains (x, y). */
export function hashCell(x: number, y: number): number {
  const hash =
    Math.imul(Math.floor(x) + CELL_HASH.offsetX, CELL_HASH.multiplierX) ^
    Math.imul(Math.floor(y) + CELL_HASH.offsetY, CELL_HASH.multiplierY);
  return finalizeHash(hash, CELL_HASH.firstShift);
}

/** Returns `items[index]` with `index` floored and clamped to the bounds of `items`. */
export function getClampedItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[clamp(Math.floor(index), 0, items.length - 1)];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index}; items.length is ${items.length}.`);
  }
  return item;
}

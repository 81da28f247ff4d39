import { createNoise2D } from 'simplex-noise';

import { Field } from './field';
import { createRandom, hashCell, type Sampler } from './math';

const NOISE_SEED = 365;
const GRAIN_SEED = 3;
const LACUNARITY = 2.07;
/** Shifts each octave, so that their lattices do not align at the origin. */
const OCTAVE_OFFSET = { x: 17.3, y: -9.1 };
/** Must be a power of two. */
export const GRAIN_TILE_SIZE = 512;
const FIRST_AMPLITUDE = 0.6;
const PERSISTENCE = 0.5;
const GRAIN = { blurRadius: 1, blurredGain: 2.2, whiteNoiseGain: 0.2 };

export const sampleNoise: Sampler = createNoise2D(createRandom(NOISE_SEED));

/** Fractal simplex noise in about [-1, 1]. */
export function sampleFbm(x: number, y: number, octaveCount: number): number {
  let sum = 0;
  let amplitude = FIRST_AMPLITUDE;
  let frequency = 1;
  for (let octave = 0; octave < octaveCount; octave++) {
    sum +=
      amplitude *
      sampleNoise(
        x * frequency + octave * OCTAVE_OFFSET.x,
        y * frequency + octave * OCTAVE_OFFSET.y,
      );
    amplitude *= PERSISTENCE;
    frequency *= LACUNARITY;
  }
  return sum;
}

interface NoiseOptions {
  /** Width and height of the largest features, in pixels. */
  width: number;
  height: number;
  octaveCount?: number;
  /** Horizontal offset in feature widths. It decorrelates samplers of equal size. */
  phase?: number;
}

export function createNoise({ width, height, octaveCount = 3, phase = 0 }: NoiseOptions): Sampler {
  return (x, y) => sampleFbm(x / width + phase, y / height, octaveCount);
}

function createGrainTile(): Field {
  const random = createRandom(GRAIN_SEED);
  const whiteNoise = Field.generate(GRAIN_TILE_SIZE, GRAIN_TILE_SIZE, () => random(-1, 1));
  const blurred = whiteNoise.blur(GRAIN.blurRadius);
  return Field.generate(
    GRAIN_TILE_SIZE,
    GRAIN_TILE_SIZE,
    (x, y) => blurred.get(x, y) * GRAIN.blurredGain + whiteNoise.get(x, y) * GRAIN.whiteNoiseGain,
  );
}

const grainTile = createGrainTile();

/** Tiling paper height in about [-1, 1]. Added to a threshold, it gives a dry-brush edge. */
export function sampleGrain(x: number, y: number): number {
  return grainTile.get(x & (GRAIN_TILE_SIZE - 1), y & (GRAIN_TILE_SIZE - 1));
}

interface VoronoiSample {
  /** Constant within a cell, in [0, 1). */
  cellValue: number;
  /** 0 on the border between two cells. */
  edgeDistance: number;
  /** Position relative to the site of the cell. */
  offsetX: number;
  offsetY: number;
}

/** Cellular noise with one site in each unit square. */
export function sampleVoronoi(x: number, y: number): VoronoiSample {
  const sample = { cellValue: 0, edgeDistance: 0, offsetX: 0, offsetY: 0 };
  let nearest = Infinity;
  let secondNearest = Infinity;
  for (let row = Math.floor(y) - 1; row <= y + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= x + 1; column++) {
      const offsetX = x - column - hashCell(column, row);
      const offsetY = y - row - hashCell(row, -column);
      const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      secondNearest = Math.min(secondNearest, Math.max(distance, nearest));
      if (distance >= nearest) continue;
      nearest = distance;
      sample.cellValue = hashCell(-column, column + row);
      sample.offsetX = offsetX;
      sample.offsetY = offsetY;
    }
  }
  sample.edgeDistance = secondNearest - nearest;
  return sample;
}

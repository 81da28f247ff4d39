import { centerOnZero, getFraction, hashCell, smoothstep } from '../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../core/noise';

/* Each sampler returns a tone offset for the surface position (u, v), with v upward. */

const MASONRY = {
  width: 17,
  height: 9,
  jointEdges: [0.16, 0.02],
  contrast: 0.17,
  jointDarkness: 0.1,
  weatheringGain: 0.08,
} as const;
const SHINGLE = {
  width: 11,
  height: 9,
  rowWarp: 0.35,
  overlapEdges: [0.6, 1],
  contrast: 0.17,
  overlapDarkness: 0.14,
  weatheringGain: 0.14,
} as const;
const PLASTER = { toneOffset: 0.08, weatheringGain: 0.09, grainGain: 0.02 };
const BOARD = {
  width: 9,
  gapEdges: [0.25, 0],
  contrast: 0.2,
  gapDarkness: 0.16,
  grainGain: 0.1,
  darkness: 0.06,
} as const;

export const sampleWeathering = createNoise({ width: 42, height: 58 });
const sampleWoodGrain = createNoise({ width: 4, height: 50, octaveCount: 2 });

export function sampleMasonry(u: number, v: number): number {
  const stone = sampleVoronoi(u / MASONRY.width, v / MASONRY.height);
  const joint = smoothstep(...MASONRY.jointEdges, stone.edgeDistance);
  return (
    centerOnZero(stone.cellValue) * MASONRY.contrast -
    joint * MASONRY.jointDarkness +
    sampleWeathering(u, v) * MASONRY.weatheringGain
  );
}

export function samplePlaster(u: number, v: number): number {
  return (
    PLASTER.toneOffset +
    sampleWeathering(u, v) * PLASTER.weatheringGain +
    sampleGrain(u, v) * PLASTER.grainGain
  );
}

export function sampleBoards(u: number, v: number): number {
  const position = u / BOARD.width;
  const gap = smoothstep(...BOARD.gapEdges, getFraction(position));
  return (
    centerOnZero(hashCell(position, 0)) * BOARD.contrast -
    gap * BOARD.gapDarkness +
    sampleWoodGrain(u, v) * BOARD.grainGain -
    BOARD.darkness
  );
}

export function sampleShingles(u: number, v: number): number {
  const row = v / SHINGLE.height + sampleWeathering(u, v) * SHINGLE.rowWarp;
  const column = u / SHINGLE.width + hashCell(0, row);
  const overlap = smoothstep(...SHINGLE.overlapEdges, getFraction(row));
  return (
    centerOnZero(hashCell(column, row)) * SHINGLE.contrast -
    overlap * SHINGLE.overlapDarkness +
    sampleWeathering(v, u) * SHINGLE.weatheringGain
  );
}

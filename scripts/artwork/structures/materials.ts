import { hashCell, smoothstep } from '../core/math';
import { createNoise, sampleGrain, sampleVoronoi } from '../core/noise';

/* Each sampler returns a tone offset for the surface position (u, v), with v upward. */

const MASONRY = { width: 17, height: 9 };
const SHINGLE = { width: 11, height: 9 };
const BOARD_WIDTH = 9;

export const sampleWeathering = createNoise({ width: 42, height: 58 });
const sampleWoodGrain = createNoise({ width: 4, height: 50, octaveCount: 2 });

export function sampleMasonry(u: number, v: number): number {
  const stone = sampleVoronoi(u / MASONRY.width, v / MASONRY.height);
  const joint = smoothstep(0.16, 0.02, stone.edgeDistance);
  return (stone.cellValue - 0.5) * 0.17 - joint * 0.1 + sampleWeathering(u, v) * 0.08;
}

export function samplePlaster(u: number, v: number): number {
  return 0.08 + sampleWeathering(u, v) * 0.09 + sampleGrain(u, v) * 0.02;
}

export function sampleBoards(u: number, v: number): number {
  const position = u / BOARD_WIDTH;
  const gap = smoothstep(0.25, 0, position - Math.floor(position));
  return (hashCell(position, 0) - 0.5) * 0.2 - gap * 0.16 + sampleWoodGrain(u, v) * 0.1 - 0.06;
}

export function sampleShingles(u: number, v: number): number {
  const row = v / SHINGLE.height + sampleWeathering(u, v) * 0.35;
  const column = u / SHINGLE.width + hashCell(0, row);
  const overlap = smoothstep(0.6, 1, row - Math.floor(row));
  return (hashCell(column, row) - 0.5) * 0.17 - overlap * 0.14 + sampleWeathering(v, u) * 0.14;
}

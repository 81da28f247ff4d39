import type { Random } from './random';

/** One channel of samples; full scale is -1 to 1. */
export type Signal = Float64Array;

export type StereoSignal = readonly [left: Signal, right: Signal];

export interface AudioClip {
  sampleRate: number;
  channels: readonly Signal[];
}

export interface RenderContext {
  sampleRate: number;
  /** Length of the output file, in samples per channel. */
  sampleCount: number;
  random: Random;
}

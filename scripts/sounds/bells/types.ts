import type { Range } from '../dsp/random';

/** A vibration mode, which the body's asymmetry splits into a doublet. */
export interface Mode {
  /** Frequency divided by the strike's `fundamentalHz`. */
  ratio: number;
  levelDb: number;
  /** Time to decay by 60 dB. */
  decaySec: number;
  /** Frequency difference within the doublet. */
  beatHz: number;
}

/** Dense upper modes that build up after the strike through nonlinear energy transfer. */
export interface Cascade {
  modeCount: number;
  ratioRange: Range;
  /** `levelDb`, `decaySec` and `attackSec` hold evenly spaced values from low to high modes. */
  levelDb: readonly number[];
  decaySec: readonly number[];
  attackSec: readonly number[];
}

export interface Mallet {
  /** Attack time of the modes; a softer mallet has a longer contact. */
  contactSec: number;
  noiseHz: number;
  noiseDb: number;
  noiseDecaySec: number;
}

interface Strike {
  startSec: number;
  fundamentalHz: number;
  levelDb: number;
}

export interface BellModel {
  strikes: readonly Strike[];
  mallet: Mallet;
  modes: readonly Mode[];
  cascade?: Cascade;
  /** Relative frequency offset at the strike, which relaxes to 0 as the amplitude decays. */
  pitchGlide?: number;
}

import type { BellModel } from './types';

/** A bronze bowl and a padded mallet. The ratios approximate the bending modes of a ring. */
export const SINGING_BOWL: BellModel = {
  strikes: [{ startSec: 0, fundamentalHz: 293, levelDb: 0 }],
  mallet: { contactSec: 0.005, noiseHz: 900, noiseDb: -4, noiseDecaySec: 0.06 },
  modes: [
    { ratio: 1, levelDb: -2, decaySec: 38, beatHz: 0.7 },
    { ratio: 2.77, levelDb: -2, decaySec: 32, beatHz: 1.7 },
    { ratio: 5.18, levelDb: -10, decaySec: 17, beatHz: 2.6 },
    { ratio: 8.16, levelDb: -18, decaySec: 9, beatHz: 3.9 },
    { ratio: 11.66, levelDb: -26, decaySec: 5, beatHz: 3.1 },
    { ratio: 15.64, levelDb: -34, decaySec: 2.8, beatHz: 5.3 },
    { ratio: 19.99, levelDb: -42, decaySec: 1.5, beatHz: 6.1 },
  ],
};

/** A thick hanging bell and a wooden beam. The middle modes carry it on a phone speaker. */
export const TEMPLE_BELL: BellModel = {
  strikes: [{ startSec: 0, fundamentalHz: 147, levelDb: 0 }],
  mallet: { contactSec: 0.006, noiseHz: 420, noiseDb: 8, noiseDecaySec: 0.16 },
  modes: [
    { ratio: 1, levelDb: -3, decaySec: 34, beatHz: 1.1 },
    { ratio: 2.21, levelDb: -4, decaySec: 22, beatHz: 0.6 },
    { ratio: 2.98, levelDb: 2, decaySec: 30, beatHz: 0.9 },
    { ratio: 3.74, levelDb: -6, decaySec: 14, beatHz: 1.9 },
    { ratio: 4.62, levelDb: -6, decaySec: 11, beatHz: 1.4 },
    { ratio: 5.57, levelDb: -10, decaySec: 7, beatHz: 2.7 },
    { ratio: 6.81, levelDb: -9, decaySec: 6, beatHz: 2.2 },
    { ratio: 8.13, levelDb: -12, decaySec: 4, beatHz: 3.6 },
    { ratio: 9.58, levelDb: -13, decaySec: 3, beatHz: 4.4 },
    { ratio: 11.32, levelDb: -16, decaySec: 2.2, beatHz: 3.2 },
    { ratio: 13.41, levelDb: -19, decaySec: 1.5, beatHz: 5.7 },
    { ratio: 15.86, levelDb: -23, decaySec: 1, beatHz: 4.9 },
    { ratio: 18.7, levelDb: -26, decaySec: 0.7, beatHz: 6.8 },
    { ratio: 22.3, levelDb: -30, decaySec: 0.5, beatHz: 7.5 },
  ],
};

/** A small thick cymbal struck on its rim. */
export const SMALL_CHIME: BellModel = {
  strikes: [{ startSec: 0, fundamentalHz: 1568, levelDb: 0 }],
  mallet: { contactSec: 0.001, noiseHz: 4200, noiseDb: -10, noiseDecaySec: 0.02 },
  modes: [
    { ratio: 1, levelDb: 0, decaySec: 11, beatHz: 2.3 },
    { ratio: 1.71, levelDb: -22, decaySec: 2.5, beatHz: 1.2 },
    { ratio: 2.36, levelDb: -12, decaySec: 6, beatHz: 3.7 },
    { ratio: 4.14, levelDb: -21, decaySec: 2.6, beatHz: 5.2 },
    { ratio: 6.31, levelDb: -30, decaySec: 1.1, beatHz: 7.4 },
  ],
};

/** A large gong and a felt beater. */
export const GONG: BellModel = {
  strikes: [{ startSec: 0, fundamentalHz: 87, levelDb: 0 }],
  mallet: { contactSec: 0.016, noiseHz: 180, noiseDb: 10, noiseDecaySec: 0.25 },
  pitchGlide: 0.014,
  modes: [
    { ratio: 1, levelDb: -3, decaySec: 32, beatHz: 0.4 },
    { ratio: 1.52, levelDb: -9, decaySec: 22, beatHz: 0.7 },
    { ratio: 2.03, levelDb: -1, decaySec: 30, beatHz: 0.9 },
    { ratio: 2.94, levelDb: -4, decaySec: 26, beatHz: 0.5 },
    { ratio: 3.88, levelDb: -6, decaySec: 24, beatHz: 1.3 },
    { ratio: 4.79, levelDb: -5, decaySec: 24, beatHz: 0.8 },
    { ratio: 6.11, levelDb: -7, decaySec: 21, beatHz: 1.6 },
    { ratio: 7.63, levelDb: -10, decaySec: 17, beatHz: 1.1 },
  ],
  cascade: {
    modeCount: 110,
    ratioRange: [4, 55],
    levelDb: [-18, -19, -26, -43],
    decaySec: [22, 16, 10, 5],
    attackSec: [0.1, 0.6, 1.1, 1.5],
  },
};

/** Two metal bars a fifth apart. The ratios are the bending modes of a free bar. */
export const HOURLY_CHIME: BellModel = {
  strikes: [
    { startSec: 0, fundamentalHz: 659, levelDb: 0 },
    { startSec: 0.42, fundamentalHz: 988, levelDb: -3 },
  ],
  mallet: { contactSec: 0.003, noiseHz: 1600, noiseDb: -12, noiseDecaySec: 0.03 },
  modes: [
    { ratio: 1, levelDb: 0, decaySec: 4.6, beatHz: 1.3 },
    { ratio: 2.756, levelDb: -14, decaySec: 2, beatHz: 2.9 },
    { ratio: 5.404, levelDb: -26, decaySec: 0.8, beatHz: 4.1 },
    { ratio: 8.933, levelDb: -38, decaySec: 0.3, beatHz: 5.6 },
  ],
};

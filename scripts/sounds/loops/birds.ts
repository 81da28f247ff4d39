import { filterLoop } from '../dsp/filter';
import { createPeriodicCurve } from '../dsp/modulation';
import type { Random, Range } from '../dsp/random';
import { applyReverb } from '../dsp/reverb';
import {
  createStereoSignal,
  mapChannels,
  mixLayers,
  mixPannedSource,
  type Layer,
} from '../dsp/stereo';
import type { RenderContext, StereoSignal } from '../dsp/types';

import { renderPhrase, type Syllable } from './birdPhrase';
import {
  composeBlackbirdPhrase,
  composeChaffinchPhrase,
  composeDovePhrase,
  composeGreatTitPhrase,
  composeWillowWarblerPhrase,
} from './birdSpecies';
import { renderNoise } from './noise';

/** Distance lowers the level and the cutoff frequency, and raises the share of reverb. */
const DISTANCES = {
  near: { levelDb: 0, lowpassHz: 6500, wetDb: -12 },
  middle: { levelDb: -7, lowpassHz: 5500, wetDb: -7 },
  far: { levelDb: -11, lowpassHz: 3800, wetDb: -1 },
};

interface Bird {
  composePhrase: (random: Random) => Syllable[];
  distance: keyof typeof DISTANCES;
  pan: number;
  firstPhraseSec: number;
  restSec: Range;
}

const BIRDS: readonly Bird[] = [
  {
    composePhrase: composeBlackbirdPhrase,
    distance: 'near',
    pan: -0.25,
    firstPhraseSec: 1,
    restSec: [5, 10],
  },
  {
    composePhrase: composeWillowWarblerPhrase,
    distance: 'middle',
    pan: 0.6,
    firstPhraseSec: 5,
    restSec: [11, 18],
  },
  {
    composePhrase: composeChaffinchPhrase,
    distance: 'middle',
    pan: 0.25,
    firstPhraseSec: 14,
    restSec: [14, 22],
  },
  {
    composePhrase: composeGreatTitPhrase,
    distance: 'far',
    pan: -0.75,
    firstPhraseSec: 9,
    restSec: [10, 20],
  },
  {
    composePhrase: composeBlackbirdPhrase,
    distance: 'far',
    pan: 0.7,
    firstPhraseSec: 3.5,
    restSec: [5, 11],
  },
  {
    composePhrase: composeDovePhrase,
    distance: 'far',
    pan: -0.4,
    firstPhraseSec: 20,
    restSec: [24, 32],
  },
];
const PHRASE_GAIN: Range = [0.6, 1];
const FOREST = { decaySec: 1.4, reflectionCount: 600, lowpassHz: 4500 };
const BREEZE = {
  filters: [
    { response: 'bandpass', frequencyHz: 450, qualityFactor: 0.4 },
    { response: 'lowpass', frequencyHz: 4500 },
  ],
  variation: { intervalSec: 5, range: [0.6, 1] },
  levelDb: -9,
} as const;

function renderSong(context: RenderContext, bird: Bird): StereoSignal {
  const { sampleRate, sampleCount, random } = context;
  const song = createStereoSignal(context);
  let startIndex = Math.round(bird.firstPhraseSec * sampleRate);
  let phrase = renderPhrase(context, bird.composePhrase(random));
  // No phrase crosses the seam, so playback never starts in the middle of one.
  while (startIndex + phrase.length <= sampleCount) {
    const gain = random.nextUniform(PHRASE_GAIN);
    mixPannedSource(song, { source: phrase, startIndex, gain, pan: bird.pan });
    startIndex += phrase.length + Math.round(random.nextUniform(bird.restSec) * sampleRate);
    phrase = renderPhrase(context, bird.composePhrase(random));
  }
  return song;
}

function renderBird(context: RenderContext, bird: Bird): Layer {
  const { sampleRate } = context;
  const { levelDb, lowpassHz, wetDb } = DISTANCES[bird.distance];
  const channels = mapChannels(renderSong(context, bird), (channel) => {
    const source = filterLoop(channel, { response: 'lowpass', frequencyHz: lowpassHz, sampleRate });
    return applyReverb(context, { source, wetDb, ...FOREST });
  });
  return { channels, levelDb };
}

function renderBreeze(context: RenderContext): Layer {
  const envelope = createPeriodicCurve(context, BREEZE.variation);
  const channels = renderNoise(context, { filters: BREEZE.filters, envelope });
  return { channels, levelDb: BREEZE.levelDb };
}

export function renderBirds(context: RenderContext): StereoSignal {
  const birdLayers = BIRDS.map((bird) => renderBird(context, bird));
  return mixLayers(context, [...birdLayers, renderBreeze(context)]);
}

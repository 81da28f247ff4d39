import { filterLoop } from './filter';
import { convertDbToGain, mixSignal } from './signal';
import type { RenderContext, Signal } from './types';

export interface Reverb {
  /** Time for the reflections to decay by 60 dB. */
  decaySec: number;
  reflectionCount: number;
  lowpassHz: number;
  /** Energy of the reflections relative to the direct sound. */
  wetDb: number;
}

const PRE_DELAY_SEC = 0.008;

/** Adds reflections to `source` by circular convolution with decaying velvet noise. */
export function applyReverb(
  { sampleRate, random }: RenderContext,
  { source, decaySec, reflectionCount, lowpassHz, wetDb }: Reverb & { source: Signal },
): Signal {
  const reflections = Array.from({ length: reflectionCount }, (_, index) => {
    const progress = (index + random.nextUniform([0, 1])) / reflectionCount;
    const delaySec = PRE_DELAY_SEC + progress * (decaySec - PRE_DELAY_SEC);
    const polarity = random.nextBoolean(0.5) ? 1 : -1;
    return {
      startIndex: Math.floor(delaySec * sampleRate),
      gain: polarity * convertDbToGain(-60 * progress),
    };
  });
  const wetGain = convertDbToGain(wetDb) / Math.hypot(...reflections.map(({ gain }) => gain));
  const damped = filterLoop(source, { response: 'lowpass', frequencyHz: lowpassHz, sampleRate });

  const output = source.slice();
  for (const { startIndex, gain } of reflections) {
    mixSignal(output, { source: damped, startIndex, gain: gain * wetGain });
  }
  return output;
}

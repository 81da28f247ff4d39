import { filterSignal } from '../dsp/filter';
import { getRampValue } from '../dsp/modulation';
import type { Range } from '../dsp/random';
import { convertDbToGain, generateSignal } from '../dsp/signal';
import type { RenderContext, Signal } from '../dsp/types';

export interface Surface {
  resonanceHz: Range;
  qualityFactor: Range;
  /** Time for the excitation to decay by 60 dB. */
  decaySec: Range;
}

const ATTACK_SEC = 0.0004;

/** Renders a light impact: a noise burst that excites one resonance of `surface`. */
export function renderImpact({ sampleRate, random }: RenderContext, surface: Surface): Signal {
  const decaySec = random.nextUniform(surface.decaySec);
  const burst = generateSignal({ sampleRate, durationSec: 2 * decaySec }, (timeSec) => {
    const gain = getRampValue(timeSec / ATTACK_SEC) * convertDbToGain((-60 * timeSec) / decaySec);
    return gain * random.nextUniform([-1, 1]);
  });
  return filterSignal(burst, {
    response: 'bandpass',
    frequencyHz: random.nextLogUniform(surface.resonanceHz),
    qualityFactor: random.nextUniform(surface.qualityFactor),
    sampleRate,
  });
}

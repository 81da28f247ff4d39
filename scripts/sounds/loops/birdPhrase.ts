import { getRampValue, interpolatePoints } from '../dsp/modulation';
import type { Range } from '../dsp/random';
import { convertDbToGain, generateSignal, mixSignal } from '../dsp/signal';
import type { RenderContext, Signal } from '../dsp/types';

export interface Syllable {
  /** Evenly spaced points of the pitch contour. */
  contourHz: readonly number[];
  durationSec: number;
  /** Silence after the syllable. */
  gapSec: number;
  levelDb: number;
  /** Frequency modulation; `depth` is relative to the pitch. */
  vibrato?: { rateHz: number; depth: number };
}

const ATTACK_FRACTION = 0.22;
const RELEASE_FRACTION = 0.4;
const JITTER_RATE_HZ = 70;
const PITCH_JITTER: Range = [0.992, 1.008];
const AMPLITUDE_JITTER: Range = [0.75, 1];
const SECOND_HARMONIC_GAIN = 0.08;
/** Above this fraction of the sample rate, a pitch's second harmonic could alias. */
const HARMONIC_PITCH_LIMIT = 0.22;

function renderSyllable({ sampleRate, random }: RenderContext, syllable: Syllable): Signal {
  const { contourHz, durationSec, vibrato = { rateHz: 0, depth: 0 } } = syllable;
  const length = Math.ceil(durationSec * JITTER_RATE_HZ) + 1;
  const pitchJitter = Array.from({ length }, () => random.nextUniform(PITCH_JITTER));
  const amplitudeJitter = Array.from({ length }, () => random.nextUniform(AMPLITUDE_JITTER));
  const hasHarmonic = Math.max(...contourHz) < HARMONIC_PITCH_LIMIT * sampleRate;
  const harmonicGain = hasHarmonic ? SECOND_HARMONIC_GAIN : 0;
  let phase = 0;

  return generateSignal({ sampleRate, durationSec }, (timeSec) => {
    const progress = timeSec / durationSec;
    const pitchHz =
      interpolatePoints(contourHz, progress) * interpolatePoints(pitchJitter, progress);
    const modulation = 1 + vibrato.depth * Math.sin(2 * Math.PI * vibrato.rateHz * timeSec);
    phase += (2 * Math.PI * pitchHz * modulation) / sampleRate;
    const gain =
      getRampValue(progress / ATTACK_FRACTION) *
      getRampValue((1 - progress) / RELEASE_FRACTION) *
      interpolatePoints(amplitudeJitter, progress);
    return gain * (Math.sin(phase) + harmonicGain * Math.sin(2 * phase));
  });
}

export function renderPhrase(context: RenderContext, syllables: readonly Syllable[]): Signal {
  const totalSec = syllables.reduce(
    (sum, { durationSec, gapSec }) => sum + durationSec + gapSec,
    0,
  );
  const phrase = new Float64Array(Math.ceil(totalSec * context.sampleRate));
  let startSec = 0;
  for (const syllable of syllables) {
    mixSignal(phrase, {
      source: renderSyllable(context, syllable),
      startIndex: Math.floor(startSec * context.sampleRate),
      gain: convertDbToGain(syllable.levelDb),
    });
    startSec += syllable.durationSec + syllable.gapSec;
  }
  return phrase;
}

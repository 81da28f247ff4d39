import { getRampValue } from '../dsp/modulation';
import { applyReverb, type Reverb } from '../dsp/reverb';
import { convertDbToGain, mixSignal } from '../dsp/signal';
import type { RenderContext, Signal } from '../dsp/types';

import { renderStrike } from './strike';
import type { BellModel } from './types';

const SMALL_ROOM: Reverb = { decaySec: 0.7, reflectionCount: 700, lowpassHz: 4500, wetDb: -13 };
const FADE_OUT_FRACTION = 0.35;
const TRAILING_SILENCE_SEC = 0.1;

function applyFadeOut(signal: Signal, sampleRate: number): Signal {
  const silenceIndex = signal.length - TRAILING_SILENCE_SEC * sampleRate;
  const fadeLength = FADE_OUT_FRACTION * signal.length;
  return signal.map((sample, index) => sample * getRampValue((silenceIndex - index) / fadeLength));
}

/** Renders the strikes of `model` in a small room, ending in digital silence. */
export function renderBell(context: RenderContext, model: BellModel): Signal {
  const { sampleRate, sampleCount } = context;
  // Mixing and reverb are circular; the padding keeps the tail from wrapping onto the attack.
  const padded = new Float64Array(2 * sampleCount);
  for (const { startSec, fundamentalHz, levelDb } of model.strikes) {
    mixSignal(padded, {
      source: renderStrike(context, { model, fundamentalHz }),
      startIndex: Math.round(startSec * sampleRate),
      gain: convertDbToGain(levelDb),
    });
  }
  const reverberant = applyReverb(context, { source: padded, ...SMALL_ROOM });
  return applyFadeOut(reverberant.subarray(0, sampleCount), sampleRate);
}

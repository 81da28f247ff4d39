import { getRampValue } from '../dsp/modulation';
import type { Range } from '../dsp/random';
import { generateSignal } from '../dsp/signal';
import type { RenderContext, Signal } from '../dsp/types';

/** Minnaert resonance: frequency times radius for an air bubble in water at 1 atm. */
const MINNAERT_HZ_MM = 3260;
/** Relative frequency increase per time constant as the bubble nears the surface. */
const PITCH_RISE: Range = [0.02, 0.14];
/** Seven time constants are a decay of 61 dB. */
const TIME_CONSTANT_COUNT = 7;
const RADIATIVE_DAMPING = 0.043;
const THERMAL_DAMPING = 0.0014;

/** Renders one bubble as a damped sinusoid with rising pitch and an attack of one cycle. */
export function renderBubble({ sampleRate, random }: RenderContext, radiusMm: number): Signal {
  const frequencyHz = MINNAERT_HZ_MM / radiusMm;
  const decayRate = RADIATIVE_DAMPING * frequencyHz + THERMAL_DAMPING * frequencyHz ** 1.5;
  const riseRate = random.nextLogUniform(PITCH_RISE) * decayRate;

  return generateSignal({ sampleRate, durationSec: TIME_CONSTANT_COUNT / decayRate }, (timeSec) => {
    const cycleCount = frequencyHz * timeSec * (1 + (riseRate * timeSec) / 2);
    const gain = getRampValue(cycleCount) * Math.exp(-decayRate * timeSec);
    return gain * Math.sin(2 * Math.PI * cycleCount);
  });
}

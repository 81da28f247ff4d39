import type { Signal } from './types';

export interface FilterDesign {
  response: 'lowpass' | 'bandpass' | 'highpass';
  /** A constant, or one value per sample. */
  frequencyHz: number | Signal;
  qualityFactor?: number;
}

interface FilterOptions extends FilterDesign {
  sampleRate: number;
}

type SampleProcessor = (sample: number, index: number) => number;

/** Second-order trapezoidal state-variable filter, stable while `frequencyHz` varies. */
function createFilter(options: FilterOptions): SampleProcessor {
  const { response, frequencyHz, qualityFactor = Math.SQRT1_2, sampleRate } = options;
  // A global lookup per sample is slow in Jest's vm context.
  const { PI, tan } = Math;
  const damping = 1 / qualityFactor;
  let bandpassState = 0;
  let lowpassState = 0;

  return (sample, index) => {
    const cutoffHz = typeof frequencyHz === 'number' ? frequencyHz : (frequencyHz[index] ?? 0);
    const gain = tan((PI * cutoffHz) / sampleRate);
    const highpass =
      (sample - (damping + gain) * bandpassState - lowpassState) / (1 + gain * (damping + gain));
    const bandpass = gain * highpass + bandpassState;
    const lowpass = gain * bandpass + lowpassState;
    bandpassState = gain * highpass + bandpass;
    lowpassState = gain * bandpass + lowpass;

    if (response === 'lowpass') return lowpass;
    return response === 'highpass' ? highpass : damping * bandpass;
  };
}

export function filterSignal(signal: Signal, options: FilterOptions): Signal {
  return signal.map(createFilter(options));
}

/** Filters a periodic signal. A first pass primes the filter state, so the seam is continuous. */
export function filterLoop(signal: Signal, options: FilterOptions): Signal {
  const processSample = createFilter(options);
  signal.forEach(processSample);
  return signal.map(processSample);
}

import type { RenderContext, Signal } from './types';

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function createWhiteNoise({ sampleCount, random }: RenderContext): Signal {
  return new Float64Array(sampleCount).map(() => random.nextUniform([-1, 1]));
}

/** Calls `getSample` once per sample, in chronological order. */
export function generateSignal(
  { sampleRate, durationSec }: { sampleRate: number; durationSec: number },
  getSample: (timeSec: number) => number,
): Signal {
  const sampleCount = Math.round(durationSec * sampleRate);
  return new Float64Array(sampleCount).map((_, index) => getSample(index / sampleRate));
}

export function applyGain(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

export function applyEnvelope(signal: Signal, envelope: Signal): Signal {
  return signal.map((sample, index) => sample * (envelope[index] ?? 0));
}

export function measureRms(signal: Signal): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
}

export function measurePeak(signal: Signal): number {
  // A global lookup per sample is slow in Jest's vm context.
  const { abs, max } = Math;
  return signal.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

interface MixOptions {
  source: Signal;
  startIndex?: number;
  gain?: number;
}

/** Adds `source` to `target` in place. Samples past the end of `target` wrap to index 0. */
export function mixSignal(target: Signal, { source, startIndex = 0, gain = 1 }: MixOptions): void {
  let targetIndex = startIndex % target.length;
  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex++) {
    target[targetIndex] = (target[targetIndex] ?? 0) + gain * (source[sourceIndex] ?? 0);
    targetIndex = targetIndex + 1 === target.length ? 0 : targetIndex + 1;
  }
}

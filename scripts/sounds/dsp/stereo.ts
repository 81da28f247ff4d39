import { convertDbToGain, measureRms, mixSignal } from './signal';
import type { RenderContext, Signal, StereoSignal } from './types';

export interface Layer {
  channels: StereoSignal;
  /** RMS level relative to the other layers. */
  levelDb: number;
}

interface PannedSource {
  source: Signal;
  startIndex: number;
  gain: number;
  /** -1 is left and 1 is right. */
  pan: number;
}

export function createStereoSignal({ sampleCount }: RenderContext): StereoSignal {
  return [new Float64Array(sampleCount), new Float64Array(sampleCount)];
}

export function mapChannels(
  [left, right]: StereoSignal,
  transformChannel: (channel: Signal) => Signal,
): StereoSignal {
  return [transformChannel(left), transformChannel(right)];
}

/** Constant-power panning with no interchannel delay, so a mono downmix cancels nothing. */
export function mixPannedSource(
  [left, right]: StereoSignal,
  { source, startIndex, gain, pan }: PannedSource,
): void {
  const angle = ((pan + 1) * Math.PI) / 4;
  mixSignal(left, { source, startIndex, gain: gain * Math.cos(angle) });
  mixSignal(right, { source, startIndex, gain: gain * Math.sin(angle) });
}

export function mixLayers(context: RenderContext, layers: readonly Layer[]): StereoSignal {
  const [left, right] = createStereoSignal(context);
  for (const { channels, levelDb } of layers) {
    const gain = convertDbToGain(levelDb) / Math.hypot(...channels.map(measureRms));
    mixSignal(left, { source: channels[0], gain });
    mixSignal(right, { source: channels[1], gain });
  }
  return [left, right];
}

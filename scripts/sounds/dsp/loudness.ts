import { filterSignal } from './filter';
import { applyGain, convertDbToGain, measureRms, mixSignal } from './signal';
import type { AudioClip, Signal } from './types';

// Constants of ITU-R BS.1770, with the K-weighting filters expressed for any sample rate.
const SHELF_FREQUENCY_HZ = 1682;
const SHELF_GAIN = convertDbToGain(4);
const HIGHPASS = { response: 'highpass', frequencyHz: 38.1, qualityFactor: 0.5 } as const;
const BLOCK_SEC = 0.4;
const HOP_SEC = 0.1;
const OFFSET_LU = -0.691;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function applyKWeighting(signal: Signal, sampleRate: number): Signal {
  const shelf = { frequencyHz: SHELF_FREQUENCY_HZ, sampleRate };
  const shelved = filterSignal(signal, { ...shelf, response: 'lowpass' });
  const middleBand = filterSignal(signal, { ...shelf, response: 'bandpass' });
  const highBand = filterSignal(signal, { ...shelf, response: 'highpass' });
  mixSignal(shelved, { source: middleBand, gain: Math.sqrt(SHELF_GAIN) });
  mixSignal(shelved, { source: highBand, gain: SHELF_GAIN });
  return filterSignal(shelved, { ...HIGHPASS, sampleRate });
}

function measureBlockPowers({ channels, sampleRate }: AudioClip): number[] {
  const weightedChannels = channels.map((channel) => applyKWeighting(channel, sampleRate));
  const sampleCount = channels[0]?.length ?? 0;
  const blockLength = Math.round(BLOCK_SEC * sampleRate);
  const hopLength = Math.round(HOP_SEC * sampleRate);
  const powers: number[] = [];
  for (let start = 0; start + blockLength <= sampleCount; start += hopLength) {
    const blocks = weightedChannels.map((channel) => channel.subarray(start, start + blockLength));
    powers.push(blocks.reduce((sum, block) => sum + measureRms(block) ** 2, 0));
  }
  return powers;
}

function getMeanLufs(powers: readonly number[]): number {
  const meanPower = powers.reduce((sum, power) => sum + power, 0) / powers.length;
  return OFFSET_LU + 10 * Math.log10(meanPower);
}

function gateBlocks(powers: readonly number[], thresholdLufs: number): number[] {
  return powers.filter((power) => getMeanLufs([power]) > thresholdLufs);
}

/** Returns the gated integrated loudness in LUFS. */
export function measureLoudness(clip: AudioClip): number {
  const powers = gateBlocks(measureBlockPowers(clip), ABSOLUTE_GATE_LUFS);
  return getMeanLufs(gateBlocks(powers, getMeanLufs(powers) + RELATIVE_GATE_LU));
}

export function normalizeLoudness(clip: AudioClip, targetLufs: number): AudioClip {
  const gain = convertDbToGain(targetLufs - measureLoudness(clip));
  return { ...clip, channels: clip.channels.map((channel) => applyGain(channel, gain)) };
}

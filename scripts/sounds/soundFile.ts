import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { applyGain, measurePeak } from './dsp/signal';
import type { AudioClip } from './dsp/types';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const BIT_DEPTH = '16';
const FULL_SCALE = 32767;

export function getSoundPath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${name}.wav`);
}

/** Writes `clip` as 16-bit PCM. Throws if a sample would clip or is NaN. */
export function writeSoundFile(name: string, clip: AudioClip): void {
  const peak = Math.max(...clip.channels.map(measurePeak));
  if (Number.isNaN(peak) || peak >= 1) {
    throw new RangeError(`Peak amplitude of ${name} is ${peak}; expected a value below 1.`);
  }
  const pcmChannels = clip.channels.map((channel) =>
    applyGain(channel, FULL_SCALE).map(Math.round),
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(pcmChannels.length, clip.sampleRate, BIT_DEPTH, pcmChannels);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(getSoundPath(name), waveFile.toBuffer());
}

export function readSoundFile(name: string): AudioClip & { bitDepth: string } {
  const waveFile = new WaveFile(readFileSync(getSoundPath(name)));
  const { sampleRate } = waveFile.fmt as { sampleRate: number };
  // getSamples returns an array of channels for a stereo file, which its declared type omits.
  const pcmChannels = [waveFile.getSamples()].flat();
  const channels = pcmChannels.map((channel) => applyGain(channel, 1 / FULL_SCALE));
  return { sampleRate, channels, bitDepth: waveFile.bitDepth };
}

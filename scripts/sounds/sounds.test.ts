import { statSync } from 'node:fs';

import { measureLoudness } from './dsp/loudness';
import { convertDbToGain, generateSignal, measurePeak, measureRms } from './dsp/signal';
import type { Signal } from './dsp/types';
import { getSoundPath, readSoundFile } from './soundFile';

const BELL_NAMES = ['singing_bowl', 'temple_bell', 'small_chime', 'gong', 'hourly_chime'];
const LOOP_NAMES = ['wind', 'stream', 'rain', 'birds'];
const SOUND_NAMES = [...BELL_NAMES, ...LOOP_NAMES, 'silence'];
const SEAM_WINDOW_SEC = 1;

function loadSound(name: string) {
  const clip = readSoundFile(name);
  return { name, ...clip, durationSec: (clip.channels[0]?.length ?? 0) / clip.sampleRate };
}

function getTotalBytes(names: string[]): number {
  return names.reduce((sum, name) => sum + statSync(getSoundPath(name)).size, 0);
}

function getDifferences(signal: Signal): Signal {
  return signal.subarray(1).map((sample, index) => sample - (signal[index] ?? 0));
}

const bells = BELL_NAMES.map(loadSound);
const loops = LOOP_NAMES.map(loadSound);
const silence = loadSound('silence');

describe.each([...bells, ...loops, silence])('file $name', (sound) => {
  it('has 16-bit samples', () => {
    expect(sound.bitDepth).toBe('16');
  });

  it('peaks below -1 dBFS', () => {
    expect(Math.max(...sound.channels.map(measurePeak))).toBeLessThan(convertDbToGain(-1));
  });
});

describe.each(bells)('bell $name', (bell) => {
  it('is mono', () => {
    expect(bell.channels.length).toBe(1);
  });

  it('is shorter than the 30 s limit of iOS notification sounds', () => {
    expect(bell.durationSec).toBeLessThan(30);
  });

  it('decays below -70 dBFS before its last 0.25 s', () => {
    const tails = bell.channels.map((channel) => channel.subarray(-0.25 * bell.sampleRate));
    expect(Math.max(...tails.map(measurePeak))).toBeLessThan(convertDbToGain(-70));
  });

  it('ends with 0.1 s of zero samples', () => {
    const tails = bell.channels.map((channel) => channel.subarray(-0.1 * bell.sampleRate));
    expect(tails.map(measurePeak)).toEqual([0]);
  });

  it('is within 0.5 LU of -22 LUFS', () => {
    expect(measureLoudness(bell)).toBeCloseTo(-22, 0);
  });
});

describe.each(loops)('loop $name', (loop) => {
  const windowLength = Math.round(SEAM_WINDOW_SEC * loop.sampleRate);

  it('lasts at least 30 s', () => {
    expect(loop.durationSec).toBeGreaterThanOrEqual(30);
  });

  it('has a sample difference at the seam below 3 times the RMS sample difference', () => {
    for (const channel of loop.channels) {
      const seamDifference = Math.abs((channel.at(0) ?? NaN) - (channel.at(-1) ?? NaN));
      const rmsDifference = measureRms(getDifferences(channel.subarray(-windowLength)));
      expect(seamDifference).toBeLessThan(3 * rmsDifference);
    }
  });

  it('changes level by less than 3 dB across the seam', () => {
    for (const channel of loop.channels) {
      const startRms = measureRms(channel.subarray(0, windowLength));
      const endRms = measureRms(channel.subarray(-windowLength));
      expect(Math.abs(20 * Math.log10(startRms / endRms))).toBeLessThan(3);
    }
  });

  it('is within 0.5 LU of -27 LUFS', () => {
    expect(measureLoudness(loop)).toBeCloseTo(-27, 0);
  });
});

describe('hourly_chime', () => {
  it('lasts 4 s', () => {
    expect(loadSound('hourly_chime').durationSec).toBe(4);
  });
});

describe('silence', () => {
  it('lasts 30 s', () => {
    expect(silence.durationSec).toBe(30);
  });

  it('contains only zero samples', () => {
    expect(silence.channels.map(measurePeak)).toEqual([0]);
  });
});

describe('total size', () => {
  it('is below 4.5 MB for the bells', () => {
    expect(getTotalBytes(BELL_NAMES)).toBeLessThan(4_500_000);
  });

  it('is below 18 MB for all sounds', () => {
    expect(getTotalBytes(SOUND_NAMES)).toBeLessThan(18_000_000);
  });
});

describe('measureLoudness', () => {
  it('returns -3.01 LUFS for a full-scale 997 Hz sine, within 0.1 LU', () => {
    const sampleRate = 48000;
    const sine = generateSignal({ sampleRate, durationSec: 1 }, (timeSec) =>
      Math.sin(2 * Math.PI * 997 * timeSec),
    );
    const loudnessLufs = measureLoudness({ sampleRate, channels: [sine] });
    expect(Math.abs(loudnessLufs + 3.01)).toBeLessThan(0.1);
  });
});

import { filterSignal } from '../dsp/filter';
import { getRampValue, interpolatePoints } from '../dsp/modulation';
import type { Range } from '../dsp/random';
import { convertDbToGain, generateSignal, mixSignal } from '../dsp/signal';
import type { RenderContext, Signal } from '../dsp/types';

import type { BellModel, Cascade, Mallet, Mode } from './types';

interface ExcitedMode extends Mode {
  attackSec: number;
}

/** Amplitude of a doublet's upper component; below 1, so that beats never reach silence. */
const DOUBLET_GAIN: Range = [0.25, 0.45];
const GLIDE_TIME_CONSTANT_SEC = 0.9;
const CASCADE_BEAT_HZ: Range = [0.4, 4];
const CASCADE_LEVEL_OFFSET_DB: Range = [-6, 2];

function createCascadeModes({ random }: RenderContext, cascade: Cascade): ExcitedMode[] {
  const [minimumRatio, maximumRatio] = cascade.ratioRange;
  return Array.from({ length: cascade.modeCount }, (_, index) => {
    const progress = (index + random.nextUniform([0, 1])) / cascade.modeCount;
    return {
      ratio: minimumRatio * (maximumRatio / minimumRatio) ** progress,
      levelDb:
        interpolatePoints(cascade.levelDb, progress) + random.nextUniform(CASCADE_LEVEL_OFFSET_DB),
      decaySec: interpolatePoints(cascade.decaySec, progress),
      attackSec: interpolatePoints(cascade.attackSec, progress),
      beatHz: random.nextLogUniform(CASCADE_BEAT_HZ),
    };
  });
}

function renderMode(
  { sampleRate, sampleCount, random }: RenderContext,
  {
    mode,
    fundamentalHz,
    pitchGlide,
  }: { mode: ExcitedMode; fundamentalHz: number; pitchGlide: number },
): Signal {
  const frequencyHz = fundamentalHz * mode.ratio;
  const doubletGain = random.nextUniform(DOUBLET_GAIN);
  const initialPhase = random.nextUniform([0, 2 * Math.PI]);

  return generateSignal({ sampleRate, durationSec: sampleCount / sampleRate }, (timeSec) => {
    // The integral of pitchGlide * exp(-t / GLIDE_TIME_CONSTANT_SEC) from 0 to timeSec.
    const glideSec =
      pitchGlide * GLIDE_TIME_CONSTANT_SEC * (1 - Math.exp(-timeSec / GLIDE_TIME_CONSTANT_SEC));
    const phase = initialPhase + 2 * Math.PI * frequencyHz * (timeSec + glideSec);
    const beatPhase = 2 * Math.PI * mode.beatHz * timeSec;
    const doublet = Math.sin(phase) + doubletGain * Math.sin(phase + beatPhase);
    const gain = convertDbToGain(mode.levelDb - (60 * timeSec) / mode.decaySec);
    return doublet * gain * getRampValue(timeSec / mode.attackSec);
  });
}

function renderMalletNoise({ sampleRate, random }: RenderContext, mallet: Mallet): Signal {
  const burst = generateSignal({ sampleRate, durationSec: 2 * mallet.noiseDecaySec }, (timeSec) => {
    const gain = convertDbToGain(mallet.noiseDb - (60 * timeSec) / mallet.noiseDecaySec);
    return random.nextUniform([-1, 1]) * gain * getRampValue(timeSec / mallet.contactSec);
  });
  return filterSignal(burst, { response: 'lowpass', frequencyHz: mallet.noiseHz, sampleRate });
}

/** Renders one strike without reverb: the mallet's transient plus every mode. */
export function renderStrike(
  context: RenderContext,
  { model, fundamentalHz }: { model: BellModel; fundamentalHz: number },
): Signal {
  const { mallet, cascade, pitchGlide = 0 } = model;
  const struckModes = model.modes.map((mode) => ({ ...mode, attackSec: mallet.contactSec }));
  const cascadeModes = cascade ? createCascadeModes(context, cascade) : [];

  const output = new Float64Array(context.sampleCount);
  mixSignal(output, { source: renderMalletNoise(context, mallet) });
  for (const mode of [...struckModes, ...cascadeModes]) {
    mixSignal(output, { source: renderMode(context, { mode, fundamentalHz, pitchGlide }) });
  }
  return output;
}

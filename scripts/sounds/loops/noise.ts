import { filterLoop, type FilterDesign } from '../dsp/filter';
import { applyEnvelope, createWhiteNoise, mixSignal } from '../dsp/signal';
import type { RenderContext, Signal, StereoSignal } from '../dsp/types';

/** Gain of the noise common to both channels; 0.7 gives a correlation of about 0.33. */
const COMMON_NOISE_GAIN = 0.7;

/** Renders periodic stereo noise through `filters` in series, multiplied by `envelope`. */
export function renderNoise(
  context: RenderContext,
  { filters, envelope }: { filters: readonly FilterDesign[]; envelope: Signal },
): StereoSignal {
  const commonNoise = createWhiteNoise(context);

  function renderChannel(): Signal {
    let channel = createWhiteNoise(context);
    mixSignal(channel, { source: commonNoise, gain: COMMON_NOISE_GAIN });
    for (const filter of filters) {
      channel = filterLoop(channel, { ...filter, sampleRate: context.sampleRate });
    }
    return applyEnvelope(channel, envelope);
  }

  return [renderChannel(), renderChannel()];
}

import { generateEventIndices } from '../dsp/modulation';
import type { Range } from '../dsp/random';
import { createStereoSignal, mixPannedSource } from '../dsp/stereo';
import type { RenderContext, Signal, StereoSignal } from '../dsp/types';

interface EventOptions {
  /** Events per second, one value per sample. */
  ratesHz: Signal;
  distanceM: Range;
  pan?: Range;
  renderEvent: (startIndex: number) => Signal;
}

/** Distributes events uniformly over an annulus around the listener, with gain 1 / distance. */
export function renderEvents(
  context: RenderContext,
  { ratesHz, distanceM: [minimumM, maximumM], pan = [-0.9, 0.9], renderEvent }: EventOptions,
): StereoSignal {
  const { random } = context;
  const output = createStereoSignal(context);
  for (const startIndex of generateEventIndices(context, ratesHz)) {
    const distanceM = Math.sqrt(random.nextUniform([minimumM ** 2, maximumM ** 2]));
    mixPannedSource(output, {
      source: renderEvent(startIndex),
      startIndex,
      gain: 1 / distanceM,
      pan: random.nextUniform(pan),
    });
  }
  return output;
}

import { createPeriodicCurve } from '../dsp/modulation';
import type { Range } from '../dsp/random';
import { applyReverb, type Reverb } from '../dsp/reverb';
import { applyEnvelope } from '../dsp/signal';
import { mapChannels, mixLayers, type Layer } from '../dsp/stereo';
import type { RenderContext, StereoSignal } from '../dsp/types';

import { renderBubble } from './bubble';
import { renderEvents } from './events';
import { renderNoise } from './noise';

/** An obstacle at which the water entrains air in bursts. */
interface BubbleSource {
  radiusMm: Range;
  peakRateHz: number;
  burstSec: number;
  pan: Range;
  levelDb: number;
}

const BUBBLE_SOURCES: readonly BubbleSource[] = [
  { radiusMm: [6, 12], peakRateHz: 45, burstSec: 0.21, pan: [-0.4, 0.2], levelDb: -7 },
  { radiusMm: [3, 7], peakRateHz: 170, burstSec: 0.13, pan: [-0.8, -0.1], levelDb: -1 },
  { radiusMm: [2.2, 5.5], peakRateHz: 220, burstSec: 0.09, pan: [0.1, 0.8], levelDb: 0 },
  { radiusMm: [1.2, 3], peakRateHz: 520, burstSec: 0.07, pan: [-0.6, 0.4], levelDb: -2 },
  { radiusMm: [0.7, 1.5], peakRateHz: 1300, burstSec: 0.05, pan: [-0.7, 0.8], levelDb: -7 },
  { radiusMm: [0.7, 6], peakRateHz: 3500, burstSec: 0.02, pan: [-1, 1], levelDb: -4 },
];
const DISTANCE_M: Range = [1, 4];
/** The bubbles of one burst share a radius factor in this range. */
const BURST_RADIUS_FACTOR: Range = [0.8, 1.25];
const BURST_EXPONENT = 3;
const FLOW_VARIATION = { intervalSec: 2.3, range: [0.6, 1] } as const;
const TURBULENCE = { frequencyHz: 700, qualityFactor: 0.4, levelDb: -9 };
const BANKS: Reverb = { decaySec: 0.35, reflectionCount: 300, lowpassHz: 4000, wetDb: -10 };

function renderBubbleSource(context: RenderContext, source: BubbleSource): Layer {
  const intervalSec = source.burstSec;
  const flow = createPeriodicCurve(context, FLOW_VARIATION);
  const bursts = createPeriodicCurve(context, { intervalSec, range: [0.1, 1] });
  const radiusFactors = createPeriodicCurve(context, { intervalSec, range: BURST_RADIUS_FACTOR });
  const burstRatesHz = bursts.map((burst) => source.peakRateHz * burst ** BURST_EXPONENT);
  const channels = renderEvents(context, {
    ratesHz: applyEnvelope(burstRatesHz, flow),
    distanceM: DISTANCE_M,
    pan: source.pan,
    renderEvent: (index) => {
      const radiusMm = context.random.nextLogUniform(source.radiusMm) * (radiusFactors[index] ?? 1);
      return renderBubble(context, radiusMm);
    },
  });
  return { channels, levelDb: source.levelDb };
}

function renderTurbulence(context: RenderContext): Layer {
  const { frequencyHz, qualityFactor, levelDb } = TURBULENCE;
  const channels = renderNoise(context, {
    filters: [{ response: 'bandpass', frequencyHz, qualityFactor }],
    envelope: createPeriodicCurve(context, FLOW_VARIATION),
  });
  return { channels, levelDb };
}

export function renderStream(context: RenderContext): StereoSignal {
  const mix = mixLayers(context, [
    ...BUBBLE_SOURCES.map((source) => renderBubbleSource(context, source)),
    renderTurbulence(context),
  ]);
  return mapChannels(mix, (source) => applyReverb(context, { source, ...BANKS }));
}

import { filterLoop } from '../dsp/filter';
import { createPeriodicCurve } from '../dsp/modulation';
import type { Range } from '../dsp/random';
import { applyReverb, type Reverb } from '../dsp/reverb';
import { applyGain, mixSignal } from '../dsp/signal';
import { mapChannels, mixLayers, type Layer } from '../dsp/stereo';
import type { RenderContext, Signal, StereoSignal } from '../dsp/types';

import { renderBubble } from './bubble';
import { renderEvents } from './events';
import { renderImpact, type Surface } from './impact';

interface DropZone {
  surface: Surface;
  rateHz: number;
  distanceM: Range;
  /** Models absorption by air and foliage, which increases with distance. */
  lowpassHz: number;
  levelDb: number;
}

const FOLIAGE: Surface = {
  resonanceHz: [500, 7000],
  qualityFactor: [1, 3],
  decaySec: [0.004, 0.012],
};
const LEAF: Surface = { resonanceHz: [900, 5000], qualityFactor: [2, 6], decaySec: [0.008, 0.03] };
const SOIL: Surface = { resonanceHz: [180, 700], qualityFactor: [1.5, 4], decaySec: [0.02, 0.04] };
const WATER: Surface = {
  resonanceHz: [2500, 6000],
  qualityFactor: [0.7, 1.5],
  decaySec: [0.004, 0.01],
};

const DROP_ZONES: readonly DropZone[] = [
  { surface: FOLIAGE, rateHz: 4000, distanceM: [10, 40], lowpassHz: 3500, levelDb: 0 },
  { surface: FOLIAGE, rateHz: 350, distanceM: [2.5, 10], lowpassHz: 8000, levelDb: -3 },
  { surface: LEAF, rateHz: 24, distanceM: [1, 3.5], lowpassHz: 8000, levelDb: -5 },
  { surface: SOIL, rateHz: 300, distanceM: [3, 15], lowpassHz: 1500, levelDb: -5 },
  { surface: SOIL, rateHz: 5, distanceM: [1, 3], lowpassHz: 4000, levelDb: -12 },
];
const PUDDLE = {
  rateHz: 2.5,
  distanceM: [1, 4],
  bubbleRadiusMm: [1, 3.5],
  bubbleDelaySec: [0.01, 0.03],
  dropDurationSec: 0.15,
  levelDb: -14,
} as const;
const INTENSITY_VARIATION = { intervalSec: 4, range: [0.7, 1.3] } as const;
const GARDEN: Reverb = { decaySec: 0.45, reflectionCount: 400, lowpassHz: 4000, wetDb: -9 };

function renderDropZone(
  context: RenderContext,
  { zone, intensity }: { zone: DropZone; intensity: Signal },
): Layer {
  const { sampleRate } = context;
  const drops = renderEvents(context, {
    ratesHz: applyGain(intensity, zone.rateHz),
    distanceM: zone.distanceM,
    renderEvent: () => renderImpact(context, zone.surface),
  });
  const channels = mapChannels(drops, (channel) =>
    filterLoop(channel, { response: 'lowpass', frequencyHz: zone.lowpassHz, sampleRate }),
  );
  return { channels, levelDb: zone.levelDb };
}

/** An impact, followed by the bubble that the collapsing crater entrains. */
function renderPuddleDrop(context: RenderContext): Signal {
  const { sampleRate, random } = context;
  const drop = new Float64Array(Math.round(PUDDLE.dropDurationSec * sampleRate));
  mixSignal(drop, { source: renderImpact(context, WATER) });
  mixSignal(drop, {
    source: renderBubble(context, random.nextLogUniform(PUDDLE.bubbleRadiusMm)),
    startIndex: Math.round(random.nextUniform(PUDDLE.bubbleDelaySec) * sampleRate),
  });
  return drop;
}

function renderPuddle(context: RenderContext, intensity: Signal): Layer {
  const channels = renderEvents(context, {
    ratesHz: applyGain(intensity, PUDDLE.rateHz),
    distanceM: PUDDLE.distanceM,
    renderEvent: () => renderPuddleDrop(context),
  });
  return { channels, levelDb: PUDDLE.levelDb };
}

/** Every layer consists of single drops; there is no continuous noise layer. */
export function renderRain(context: RenderContext): StereoSignal {
  const intensity = createPeriodicCurve(context, INTENSITY_VARIATION);
  const mix = mixLayers(context, [
    ...DROP_ZONES.map((zone) => renderDropZone(context, { zone, intensity })),
    renderPuddle(context, intensity),
  ]);
  return mapChannels(mix, (source) => applyReverb(context, { source, ...GARDEN }));
}

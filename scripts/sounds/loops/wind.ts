import { createPeriodicCurve, interpolatePoints } from '../dsp/modulation';
import { applyGain, mixSignal } from '../dsp/signal';
import { mixLayers, type Layer } from '../dsp/stereo';
import type { RenderContext, Signal, StereoSignal } from '../dsp/types';

import { renderEvents } from './events';
import { renderImpact, type Surface } from './impact';
import { renderNoise } from './noise';

const MEAN_SPEED_M_PER_SEC = 7;
const STROUHAL_NUMBER = 0.2;
/** Evenly spaced speeds relative to the mean. The first and last must be equal for the seam. */
const GUST_PROFILE = [
  0.8, 0.92, 1.18, 0.84, 1.04, 0.74, 0.86, 1.26, 1.08, 0.78, 1.1, 0.92, 0.72, 0.98, 1.2, 0.88, 1.02,
  0.8,
];
const TURBULENCE_SCALES = [
  { intervalSec: 0.9, range: [-0.06, 0.06] },
  { intervalSec: 0.19, range: [-0.02, 0.02] },
] as const;
const AIRFLOW = { highpassHz: 70, meanLowpassHz: 480, levelDb: 0 };
const CANOPY = { meanFrequencyHz: 1100, lowpassHz: 3000, levelDb: -6 };
const TWIG_QUALITY_FACTOR = 16;
const TWIGS = [
  { diameterM: 0.0037, levelDb: -8 },
  { diameterM: 0.0024, levelDb: -9 },
  { diameterM: 0.0015, levelDb: -15 },
];
const CAVITIES = [
  { frequencyHz: 170, qualityFactor: 7, levelDb: -13 },
  { frequencyHz: 295, qualityFactor: 9, levelDb: -15 },
];
const LEAVES = { meanRateHz: 350, distanceM: [3, 10], levelDb: -15 } as const;
const DRY_LEAF: Surface = {
  resonanceHz: [1600, 4200],
  qualityFactor: [1, 3],
  decaySec: [0.02, 0.06],
};

function raiseToPower(signal: Signal, exponent: number): Signal {
  return signal.map((value) => value ** exponent);
}

function renderAirflow(context: RenderContext, speed: Signal): Layer {
  const channels = renderNoise(context, {
    filters: [
      { response: 'highpass', frequencyHz: AIRFLOW.highpassHz },
      { response: 'lowpass', frequencyHz: applyGain(speed, AIRFLOW.meanLowpassHz) },
    ],
    envelope: speed,
  });
  return { channels, levelDb: AIRFLOW.levelDb };
}

function renderCanopy(context: RenderContext, speed: Signal): Layer {
  const channels = renderNoise(context, {
    filters: [
      { response: 'bandpass', frequencyHz: applyGain(speed, CANOPY.meanFrequencyHz) },
      { response: 'lowpass', frequencyHz: CANOPY.lowpassHz },
    ],
    envelope: raiseToPower(speed, 2),
  });
  return { channels, levelDb: CANOPY.levelDb };
}

/** Vortex shedding: frequency is proportional to speed / diameter, and amplitude to speed cubed. */
function renderAeolianTones(context: RenderContext, speed: Signal): Layer[] {
  return TWIGS.map(({ diameterM, levelDb }) => {
    const frequencyHz = applyGain(speed, (STROUHAL_NUMBER * MEAN_SPEED_M_PER_SEC) / diameterM);
    const channels = renderNoise(context, {
      filters: [{ response: 'bandpass', frequencyHz, qualityFactor: TWIG_QUALITY_FACTOR }],
      envelope: raiseToPower(speed, 3),
    });
    return { channels, levelDb };
  });
}

function renderCavities(context: RenderContext, speed: Signal): Layer[] {
  return CAVITIES.map(({ frequencyHz, qualityFactor, levelDb }) => {
    const channels = renderNoise(context, {
      filters: [{ response: 'bandpass', frequencyHz, qualityFactor }],
      envelope: raiseToPower(speed, 2),
    });
    return { channels, levelDb };
  });
}

function renderLeaves(context: RenderContext, speed: Signal): Layer {
  const channels = renderEvents(context, {
    ratesHz: applyGain(raiseToPower(speed, 6), LEAVES.meanRateHz),
    distanceM: LEAVES.distanceM,
    renderEvent: () => renderImpact(context, DRY_LEAF),
  });
  return { channels, levelDb: LEAVES.levelDb };
}

/** One wind speed curve drives every layer. */
export function renderWind(context: RenderContext): StereoSignal {
  const speed = new Float64Array(context.sampleCount).map((_, index) =>
    interpolatePoints(GUST_PROFILE, index / context.sampleCount),
  );
  for (const scale of TURBULENCE_SCALES) {
    mixSignal(speed, { source: createPeriodicCurve(context, scale) });
  }
  return mixLayers(context, [
    renderAirflow(context, speed),
    renderCanopy(context, speed),
    ...renderAeolianTones(context, speed),
    ...renderCavities(context, speed),
    renderLeaves(context, speed),
  ]);
}

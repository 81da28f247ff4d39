import { interpolatePoints } from '../dsp/modulation';
import type { Random } from '../dsp/random';

import type { Syllable } from './birdPhrase';

function scaleContour(pitchHz: number, ratios: readonly number[]): number[] {
  return ratios.map((ratio) => pitchHz * ratio);
}

/** Calls `createSyllable` `count` times, with `progress` from 0 to 1. Requires `count` >= 2. */
function createSeries(count: number, createSyllable: (progress: number) => Syllable): Syllable[] {
  return Array.from({ length: count }, (_, index) => createSyllable(index / (count - 1)));
}

/** Low slurred whistles, then a few quiet high notes. */
export function composeBlackbirdPhrase(random: Random): Syllable[] {
  const whistles = createSeries(random.nextInteger([4, 7]), () => {
    const length = random.nextInteger([2, 4]);
    const ratios = Array.from({ length }, () => random.nextUniform([0.87, 1.15]));
    return {
      contourHz: scaleContour(random.nextLogUniform([1600, 2700]), ratios),
      durationSec: random.nextUniform([0.12, 0.34]),
      gapSec: random.nextUniform([0.02, 0.09]),
      levelDb: random.nextUniform([-5, 0]),
      vibrato: { rateHz: random.nextUniform([28, 60]), depth: random.nextBoolean(0.3) ? 0.05 : 0 },
    };
  });
  const ending = createSeries(random.nextInteger([2, 6]), () => ({
    contourHz: Array.from({ length: 3 }, () => random.nextUniform([3600, 6200])),
    durationSec: random.nextUniform([0.04, 0.1]),
    gapSec: random.nextUniform([0.015, 0.05]),
    levelDb: random.nextUniform([-18, -11]),
  }));
  return [...whistles, ...ending];
}

/** A descending series that slows down. */
export function composeWillowWarblerPhrase(random: Random): Syllable[] {
  const pitchesHz = scaleContour(random.nextUniform([4800, 5400]), [1, 0.94, 0.76, 0.7, 0.56]);
  return createSeries(random.nextInteger([12, 19]), (progress) => ({
    contourHz: scaleContour(
      interpolatePoints(pitchesHz, progress) * random.nextUniform([0.97, 1.03]),
      progress < 0.5 ? [1.14, 0.9, 1] : [0.92, 1.18, 0.98, 0.86],
    ),
    durationSec: interpolatePoints([0.07, 0.16], progress) * random.nextUniform([0.9, 1.1]),
    gapSec: random.nextUniform([0.04, 0.06]),
    levelDb: interpolatePoints([-15, -3, -2, -8], progress),
  }));
}

/** A high note and a low note, repeated. */
export function composeGreatTitPhrase(random: Random): Syllable[] {
  const pitchHz = random.nextUniform([4400, 4900]);
  const lowPitchHz = pitchHz * random.nextUniform([0.7, 0.78]);
  return Array.from({ length: random.nextInteger([3, 6]) }, () => [
    {
      contourHz: scaleContour(pitchHz, [0.92, 1.03, 1, 0.98]),
      durationSec: 0.1,
      gapSec: 0.045,
      levelDb: random.nextUniform([-7, -4]),
    },
    {
      contourHz: scaleContour(lowPitchHz, [1.06, 1, 0.99]),
      durationSec: 0.14,
      gapSec: random.nextUniform([0.1, 0.13]),
      levelDb: random.nextUniform([-5, -2]),
    },
  ]).flat();
}

/** Three trills at descending pitches, then one long sweep. */
export function composeChaffinchPhrase(random: Random): Syllable[] {
  const pitchesHz = scaleContour(random.nextUniform([4500, 5000]), [1, 0.82, 0.66]);
  const trills = pitchesHz.flatMap((pitchHz) => {
    const durationSec = random.nextUniform([0.04, 0.075]);
    return createSeries(random.nextInteger([4, 8]), (progress) => ({
      contourHz: scaleContour(pitchHz, [1.25, 0.95, 0.8]),
      durationSec,
      gapSec: random.nextUniform([0.028, 0.034]),
      levelDb: interpolatePoints([-8, -2], progress),
    }));
  });
  const sweep = {
    contourHz: scaleContour(random.nextUniform([3000, 3400]), [1, 1.7, 1.1, 1.3, 0.75]),
    durationSec: random.nextUniform([0.24, 0.32]),
    gapSec: 0.02,
    levelDb: -2,
    vibrato: { rateHz: 90, depth: 0.04 },
  };
  return [...trills, sweep];
}

/** Three low notes with the second one longest, repeated. */
export function composeDovePhrase(random: Random): Syllable[] {
  const rhythm = [
    { durationSec: 0.22, gapSec: 0.08, levelDb: -4 },
    { durationSec: 0.5, gapSec: 0.2, levelDb: 0 },
    { durationSec: 0.2, gapSec: 0.55, levelDb: -6 },
  ];
  return Array.from({ length: random.nextInteger([2, 4]) }, () =>
    rhythm.map((note) => ({
      ...note,
      contourHz: scaleContour(random.nextUniform([505, 535]), [0.9, 1.04, 1, 0.93]),
    })),
  ).flat();
}

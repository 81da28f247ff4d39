import { getDistance, resamplePoints, type Point } from '../core/geometry';

import { getStageTop, PAINTING_HEIGHT, sampleRoute } from './route';
import { STAGE_HEIGHT, WIDTH, type Series } from './stage';
import { STAGES } from './stages';

/** 44 pt on a phone that is 320 pt wide. */
const MIN_DISTANCE = 162;
const SIDE_MARGIN = 110;
/** Rows without markers at each end of the scrollable map, which the controls cover. */
const END_MARGIN = 420;
const SPACING_PRECISION = 0.01;

interface Marker extends Point {
  series: Series;
  number: number;
}

/** Returns `count` equidistant samples, from the first of `samples` to about the last. */
function distributePoints(samples: readonly Point[], count: number): Point[] {
  let [low, high] = [0, STAGE_HEIGHT];
  while (high - low > SPACING_PRECISION) {
    const spacing = (low + high) / 2;
    if (resamplePoints(samples, spacing).length >= count) low = spacing;
    else high = spacing;
  }
  return resamplePoints(samples, low).slice(0, count);
}

function computeSeriesMarkers(series: Series): Marker[] {
  const route = sampleRoute(series).filter(({ y }) => y < PAINTING_HEIGHT - END_MARGIN);
  const stages = STAGES.filter((stage) => stage.series === series);
  const points = stages.flatMap((stage) => {
    const top = getStageTop(stage);
    const samples = route.filter(({ y }) => y >= top && y < top + STAGE_HEIGHT);
    // The extra point stands for the first marker of the next stage.
    const pointCount = stage === stages.at(-1) ? stage.stepCount : stage.stepCount + 1;
    return distributePoints(samples, pointCount).slice(0, stage.stepCount);
  });
  return points.map(({ x, y }, index) => ({
    series,
    number: index + 1,
    x: Math.round(x),
    y: Math.floor(y),
  }));
}

function findViolations(markers: readonly Marker[]): string[] {
  return markers.flatMap((marker, index) => {
    const label = `${marker.series} ${marker.number} at (${marker.x}, ${marker.y})`;
    const seriesTop = Math.min(
      ...STAGES.filter(({ series }) => series === marker.series).map(getStageTop),
    );
    const violations = markers
      .slice(index + 1)
      .filter((other) => getDistance(marker, other) < MIN_DISTANCE)
      .map(
        (other) =>
          `${label} is ${getDistance(marker, other).toFixed(1)} px from ${other.number}; MIN_DISTANCE is ${MIN_DISTANCE}.`,
      );
    if (Math.min(marker.x, WIDTH - marker.x) < SIDE_MARGIN)
      violations.push(`${label} is inside SIDE_MARGIN (${SIDE_MARGIN}).`);
    if (marker.y < seriesTop + END_MARGIN)
      violations.push(`${label} is inside END_MARGIN (${END_MARGIN}).`);
    return violations;
  });
}

/** Returns one marker per step. Throws if a route is too short or too tight for its steps. */
export function computeMarkers(): Marker[] {
  const markers = [...computeSeriesMarkers('main'), ...computeSeriesMarkers('continuation')];
  const violations = findViolations(markers);
  if (violations.length > 0) throw new Error(`Invalid marker layout:\n${violations.join('\n')}`);
  return markers;
}

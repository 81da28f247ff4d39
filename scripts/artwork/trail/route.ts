import { parsePoints, sampleSpline, type Point3 } from '../core/geometry';
import { createNoise } from '../core/noise';

import { STAGE_HEIGHT, type Series, type Stage } from './stage';
import { STAGES } from './stages';

export const PAINTING_HEIGHT = STAGES.length * STAGE_HEIGHT;
export const SAMPLES_PER_SEGMENT = 200;
const PATH_HALF_WIDTH = 36;
const WIDTH_VARIATION = 0.3;

const sampleWidth = createNoise({ width: 340, height: 340, octaveCount: 2 });

/** Returns the row of the whole painting at which `stage` starts. */
export function getStageTop(stage: Stage): number {
  return PAINTING_HEIGHT - (STAGES.indexOf(stage) + 1) * STAGE_HEIGHT;
}

/** Samples the path of `series` from the bottom up, in the coordinates of the whole painting. */
export function sampleRoute(series: Series): Point3[] {
  const points = STAGES.filter((stage) => stage.series === series).flatMap((stage) =>
    parsePoints(stage.route, PATH_HALF_WIDTH).map((point) => ({
      ...point,
      y: point.y + getStageTop(stage),
    })),
  );
  return sampleSpline(points, SAMPLES_PER_SEGMENT).map(({ x, y, z }) => ({
    x,
    y,
    z: z * (1 + WIDTH_VARIATION * sampleWidth(x, y)),
  }));
}

import { applyBrushStrokes, applyPaperTexture } from '../core/brush';
import { parsePoints, sampleSpline } from '../core/geometry';
import { smoothstep } from '../core/math';
import { mixPalettes, type Palette } from '../core/palette';
import { createContext, type Context } from '../core/raster';
import { applyCloudShadows } from '../sky/cloudShadows';
import { createPathMask } from '../terrain/path';

import { getStageTop, sampleRoute, SAMPLES_PER_SEGMENT } from './route';
import { LAYER_ROWS, STAGE_HEIGHT, WIDTH, type Stage } from './stage';
import { STAGES } from './stages';

const DETAIL_SCALE = 0.66;
const PATH = { foreshortening: 0.7, roughness: 0.45 };
/** Rows on each side of a stage boundary over which the two palettes blend. */
const PALETTE_BLEND_HEIGHT = 800;
const FINAL_BRUSH = {
  length: 26,
  thickness: 6,
  coverage: 0.8,
  tolerance: 24,
  jitter: 0.035,
  opacity: 0.6,
  getAngle: (): number => -0.1,
};

function getBlendedPalette(stage: Stage, y: number): Palette {
  const isUpperHalf = y < STAGE_HEIGHT / 2;
  const neighbor = STAGES[STAGES.indexOf(stage) + (isUpperHalf ? 1 : -1)] ?? stage;
  const boundaryDistance = isUpperHalf ? y : STAGE_HEIGHT - y;
  return mixPalettes(
    stage.palette,
    neighbor.palette,
    smoothstep(PALETTE_BLEND_HEIGHT, -PALETTE_BLEND_HEIGHT, boundaryDistance),
  );
}

/** Paints `stage` on a canvas of `LAYER_ROWS` that stays transparent above its first crest. */
export function paintStageLayer(stage: Stage): Context {
  const context = createContext(WIDTH, LAYER_ROWS);
  const stageTop = getStageTop(stage);
  const route = sampleRoute(stage.series)
    .map((sample) => ({ ...sample, y: sample.y - stageTop }))
    .filter(({ y }) => y >= LAYER_ROWS.top && y <= LAYER_ROWS.bottom);
  const branches = (stage.branches ?? []).flatMap((branch) =>
    sampleSpline(parsePoints(branch), SAMPLES_PER_SEGMENT),
  );
  stage.paint({
    context,
    route,
    getPalette: (y) => getBlendedPalette(stage, y),
    getScale: () => stage.detailScale ?? DETAIL_SCALE,
    getPath: createPathMask({
      canvasWidth: WIDTH,
      samples: [...route, ...branches],
      foreshortening: PATH.foreshortening,
      getRoughness: () => PATH.roughness,
    }),
  });
  applyCloudShadows(context, { strength: stage.cloudShadow, offsetY: stageTop });
  applyBrushStrokes(context, FINAL_BRUSH);
  applyPaperTexture(context);
  return context;
}

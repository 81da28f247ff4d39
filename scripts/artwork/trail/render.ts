import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { ASSET_DIRECTORY, CACHE_DIRECTORY, toSharp, writeAsset, writeOutput } from '../core/output';

import { paintStageLayer } from './layer';
import { computeMarkers } from './markers';
import { getStageTop, PAINTING_HEIGHT } from './route';
import { LAYER_ROWS, WIDTH, type Stage } from './stage';
import { STAGES } from './stages';

const TILE_HEIGHT = 1600;
const THUMBNAIL_SIZE = 240;
const WEBP_FORMAT = { quality: 80, smartSubsample: true };

function formatNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function getStageName(stage: Stage): string {
  return `stage-${formatNumber(STAGES.indexOf(stage) + 1)}`;
}

function getLayerPath(stage: Stage): string {
  return path.join(CACHE_DIRECTORY, `${getStageName(stage)}.png`);
}

/** Composites the cached layers from the top down, so that each overlaps the one behind it. */
async function compositeLayers(): Promise<() => Sharp> {
  const layers = [...STAGES].reverse().map((stage) => ({
    input: getLayerPath(stage),
    left: 0,
    top: getStageTop(stage) + LAYER_ROWS.top,
  }));
  const { data, info } = await sharp({
    create: { width: WIDTH, height: PAINTING_HEIGHT, channels: 3, background: 'black' },
  })
    .composite(layers)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return () => sharp(data, { raw: { width, height, channels } }).removeAlpha();
}

export async function renderMarkers(): Promise<void> {
  await writeOutput(
    path.join(ASSET_DIRECTORY, 'trail/markers.json'),
    `${JSON.stringify(computeMarkers(), null, 2)}\n`,
  );
}

/** Paints `stages` into the cache, from which `renderTiles` reads them. */
export async function renderLayers(stages: readonly Stage[]): Promise<void> {
  for (const stage of stages) {
    await writeOutput(
      getLayerPath(stage),
      await toSharp(paintStageLayer(stage)).png({ compressionLevel: 1 }).toBuffer(),
    );
  }
}

/** Writes the tiles and the thumbnails. Requires a cached layer for every stage. */
export async function renderTiles(): Promise<void> {
  const openPainting = await compositeLayers();
  for (let index = 0; index < PAINTING_HEIGHT / TILE_HEIGHT; index++) {
    const tile = openPainting().extract({
      left: 0,
      top: index * TILE_HEIGHT,
      width: WIDTH,
      height: TILE_HEIGHT,
    });
    await writeAsset(`trail/tile-${formatNumber(index + 1)}.webp`, tile.webp(WEBP_FORMAT));
  }
  for (const stage of STAGES) {
    const { x, y, size } = stage.landmark;
    const square = {
      left: x - size / 2,
      top: getStageTop(stage) + y - size / 2,
      width: size,
      height: size,
    };
    await writeAsset(
      `trail/${getStageName(stage)}.webp`,
      openPainting().extract(square).resize(THUMBNAIL_SIZE).webp(WEBP_FORMAT),
    );
  }
}

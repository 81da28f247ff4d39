import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { CHANNEL_COUNT, type Context } from './raster';

/** Both are relative to the project root, which is the working directory of an npm script. */
export const ASSET_DIRECTORY = 'assets';
export const CACHE_DIRECTORY = 'node_modules/.cache/artwork';

export function toSharp(context: Context): Sharp {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** Writes atomically, so that a running bundler never reads a partial file. */
export async function writeOutput(outputPath: string, content: Buffer | string): Promise<void> {
  const temporaryPath = `${outputPath}.tmp`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, outputPath);
  process.stdout.write(`${outputPath}: ${Math.round(content.length / 1000)} kB\n`);
}

export async function writeAsset(relativePath: string, image: Sharp): Promise<void> {
  await writeOutput(path.join(ASSET_DIRECTORY, relativePath), await image.toBuffer());
}

import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { readTextFile, REPOSITORY_DIRECTORY, runPackageBinary } from './project';

const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_EXPORT_MEGABYTES = 60;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|scripts|test)\/|^\/src\/.*\.test\./;

interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

function checkSources(sourceMapPath: string, platform: string): void {
  const { sources } = JSON.parse(readTextFile(sourceMapPath)) as { sources: string[] };
  // Also shows that the paths have the form that the pattern expects.
  const adapterPath = `/src/services/keyBackup.${platform}.ts`;
  assert.ok(sources.includes(adapterPath), `The ${platform} bundle lacks ${adapterPath}`);
  assert.deepEqual(
    sources.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path)),
    [],
  );
}

function getMegabytes(outputDirectory: string, { bundle, assets }: ExportedFiles): number {
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  const byteCounts = [...paths].map((path) => statSync(join(outputDirectory, path)).size);
  return byteCounts.reduce((sum, byteCount) => sum + byteCount) / BYTES_PER_MEGABYTE;
}

/** Exports the release bundles into `projectDirectory`, and checks their sources and size. */
export function checkBundles(projectDirectory: string): void {
  const outputDirectory = join(projectDirectory, 'export');
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runPackageBinary(
    'expo',
    ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    REPOSITORY_DIRECTORY,
  );
  const { fileMetadata } = JSON.parse(readTextFile(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const files: ExportedFiles = fileMetadata[platform];
    checkSources(join(outputDirectory, `${files.bundle}.map`), platform);
    const megabytes = getMegabytes(outputDirectory, files);
    console.log(`${platform} export: ${megabytes.toFixed(1)} MB`);
    assert.ok(megabytes < MAX_EXPORT_MEGABYTES, `The limit is ${MAX_EXPORT_MEGABYTES} MB`);
  }
}

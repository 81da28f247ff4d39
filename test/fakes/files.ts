import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { PickedFile } from '../../src/types/services/storage';

function prepareDestination(path: string) {
  fs.mkdirSync(dirname(path), { recursive: true });
  return path;
}

export function createPickedFile(path: string): PickedFile {
  return {
    name: basename(path),
    byteCount: fs.statSync(path).size,
    async readBytes(offset, byteCount) {
      const descriptor = fs.openSync(path, 'r');
      const bytes = new Uint8Array(byteCount);
      const readByteCount = fs.readSync(descriptor, bytes, 0, byteCount, offset);
      fs.closeSync(descriptor);
      return bytes.subarray(0, readByteCount);
    },
    copyTo: async (destinationPath) => fs.copyFileSync(path, prepareDestination(destinationPath)),
    release: async () => undefined,
  };
}

/** Real files under `rootDirectory`. */
export function createFakeFiles(rootDirectory: string) {
  const files = {
    documentDirectory: join(rootDirectory, 'documents'),
    cacheDirectory: join(rootDirectory, 'cache'),
    /** While set, `writeText` rejects with it. */
    writeError: null as Error | null,
    /** What the picker returns; `null` cancels it. */
    pathToPick: null as string | null,
    sharedFiles: [] as { path: string; mimeType: string; content: Buffer }[],
    getSize: async (path: string) => fs.statSync(path, { throwIfNoEntry: false })?.size ?? null,
    listNames: async (path: string) => (fs.existsSync(path) ? fs.readdirSync(path) : []),
    readText: async (path: string) => fs.readFileSync(path, 'utf8'),
    async writeText(path: string, text: string) {
      if (files.writeError) throw files.writeError;
      fs.writeFileSync(prepareDestination(path), text);
    },
    async moveFile(sourcePath: string, destinationPath: string) {
      if (fs.existsSync(destinationPath)) throw new Error(`${destinationPath} already exists`);
      fs.renameSync(sourcePath, prepareDestination(destinationPath));
    },
    deletePath: async (path: string) => fs.rmSync(path, { recursive: true, force: true }),
    pickFile: async (): Promise<PickedFile | null> =>
      files.pathToPick ? createPickedFile(files.pathToPick) : null,
    async shareFile(path: string, mimeType: string) {
      files.sharedFiles.push({ path, mimeType, content: fs.readFileSync(path) });
    },
  };
  return files;
}

import type { FileService, PickedFile } from '../../src/types/services/storage';

import { printHtml } from './printDialog';
import { callSqliteWorker } from './sqlite';

/** Databases are in the SQLite worker's pool; all other files are in this cache. */
export const FILE_CACHE_NAME = 'files';

const DATABASE_HEADER = 'SQLite format 3';

/** Replaces `DATABASE_HEADER` in a downloaded backup, as an encrypted file has no such header. */
const BACKUP_HEADER = 'Preview backup!';

async function replaceHeader(blob: Blob, oldHeader: string, newHeader: string): Promise<Blob> {
  const hasHeader = (await blob.slice(0, oldHeader.length).text()) === oldHeader;
  return hasHeader ? new Blob([newHeader, blob.slice(oldHeader.length)]) : blob;
}

const openCache = (): Promise<Cache> => caches.open(FILE_CACHE_NAME);

async function listPaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  const cachedPaths = requests.map(({ url }) => decodeURIComponent(new URL(url).pathname));
  return [...cachedPaths, ...(await callSqliteWorker<string[]>('listPaths'))];
}

async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(path);
  return response?.blob() ?? new Blob([await callSqliteWorker<BlobPart>('readFile', path)]);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  if ((await blob.slice(0, DATABASE_HEADER.length).text()) === DATABASE_HEADER) {
    await callSqliteWorker('writeFile', path, await blob.arrayBuffer());
  } else {
    await (await openCache()).put(path, new Response(blob));
  }
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
    copyTo: async (path) =>
      writeBlob(path, await replaceHeader(file, BACKUP_HEADER, DATABASE_HEADER)),
    release: async () => undefined,
  };
}

export const files: FileService = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  getSize: async (path) =>
    (await listPaths()).includes(path) ? (await readBlob(path)).size : null,
  async listNames(directoryPath) {
    const paths = (await listPaths()).filter((path) => path.startsWith(`${directoryPath}/`));
    const names = paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''));
    return [...new Set(names)];
  },
  readText: async (path) => (await readBlob(path)).text(),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async moveFile(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await files.deletePath(sourcePath);
  },
  async deletePath(deletedPath) {
    for (const path of await listPaths()) {
      if (path !== deletedPath && !path.startsWith(`${deletedPath}/`)) continue;
      await (await openCache()).delete(path);
      await callSqliteWorker('deleteFile', path);
    }
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.click();
    }),
  async shareFile(path, mimeType) {
    // The printing stand-in writes HTML in place of a PDF.
    if (mimeType === 'application/pdf') return printHtml(await files.readText(path));
    const content = await replaceHeader(await readBlob(path), DATABASE_HEADER, BACKUP_HEADER);
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
  },
};

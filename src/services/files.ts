import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PickedFile } from '../types/services/storage';

import { toFilePath, toFileUri } from './fileUri';

const CLOSED_DESCRIPTOR_PATTERN = /bad file descriptor|EBADF/i;

const getFile = (path: string): File => new File(toFileUri(path));
const getDirectory = (path: string): Directory => new Directory(toFileUri(path));

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function runWithHandle<Result>(file: File, task: (handle: FileHandle) => Result): Result {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return task(handle);
  } finally {
    handle.close();
  }
}

/**
 * The handle of an Android content URI does not retain its descriptor, so garbage collection can
 * close it at any time. Each read therefore opens its own handle, and is repeated if that happens.
 */
function readRange(file: File, offset: number, byteCount: number): Uint8Array {
  function readFromHandle(handle: FileHandle): Uint8Array {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  }

  try {
    return runWithHandle(file, readFromHandle);
  } catch (error) {
    if (!CLOSED_DESCRIPTOR_PATTERN.test(String(error))) throw error;
    return runWithHandle(file, readFromHandle);
  }
}

/** Android gives a document id, such as `primary:a.zip` or `msf:1042`, not the display name. */
function getPickedName(file: File): string {
  return Platform.OS === 'android' ? file.name.replace(/^.*:/, '') : file.name;
}

function toPickedFile(file: File): PickedFile {
  return {
    name: getPickedName(file),
    // An Android document provider may not report a size.
    byteCount: file.size || (runWithHandle(file, (handle) => handle.size) ?? 0),
    readBytes: async (offset, byteCount) => readRange(file, offset, byteCount),
    copyTo: (path) => file.copy(prepareDestination(path), { overwrite: true }),
    async release() {
      // iOS picks a temporary copy; Android's content URI is the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export function createFiles(): FileService {
  return {
    documentDirectory: toFilePath(Paths.document.uri),
    cacheDirectory: toFilePath(Paths.cache.uri),
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async listNames(directoryPath) {
      const directory = getDirectory(directoryPath);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    readText: (path) => getFile(path).text(),
    writeText: async (path, text) => prepareDestination(path).write(text),
    moveFile: (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareDestination(destinationPath)),
    async deletePath(path) {
      const { exists, isDirectory } = Paths.info(toFileUri(path));
      if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
    },
    async pickFile() {
      const { result } = await File.pickFileAsync({ multipleFiles: false });
      return result && toPickedFile(result);
    },
    shareFile: (path, mimeType) => shareAsync(toFileUri(path), { mimeType }),
  };
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { toFilePath, toFileUri } from './fileUri';
import type { FileService, PickedFile } from '../types/services/storage';

const getFile = (path: string): File => new File(toFileUri(path));
const getDirectory = (path: string): Directory => new Directory(toFileUri(path));

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    async readBytes(offset, byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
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

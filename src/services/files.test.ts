import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFiles } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  FileMode: { ReadOnly: 'r' },
  Paths: {
    document: { uri: 'file:///App%20Data/Documents/' },
    cache: { uri: 'file:///cache/' },
    info: jest.fn(),
  },
}));

async function pickMockFile(fields = {}) {
  const handle = {
    offset: 0,
    size: 6_000_000_000,
    readBytes: jest.fn((byteCount: number) => new Uint8Array(byteCount)),
    close: jest.fn(),
  };
  const nativeFile = {
    name: 'Export.zip',
    size: 6_000_000_000,
    exists: true,
    open: jest.fn(() => handle),
    delete: jest.fn(),
    ...fields,
  };
  jest.mocked(File.pickFileAsync).mockResolvedValueOnce({ result: nativeFile, canceled: false });
  return { pickedFile: await createFiles().pickFile(), nativeFile, handle };
}

afterEach(() => jest.restoreAllMocks());

describe('a picked file', () => {
  test('is null when the picker is cancelled', async () => {
    jest.mocked(File.pickFileAsync).mockResolvedValueOnce({ result: null, canceled: true });

    expect(await createFiles().pickFile()).toBeNull();
  });

  test('is read through a read-only handle at an offset past 4 GB', async () => {
    const { pickedFile, nativeFile, handle } = await pickMockFile();

    expect(await pickedFile.readBytes(5_000_000_000, 30)).toHaveLength(30);
    expect(nativeFile.open).toHaveBeenCalledWith('r');
    expect(handle.offset).toBe(5_000_000_000);
  });

  test('is read again when garbage collection has closed its descriptor', async () => {
    const { pickedFile, handle } = await pickMockFile();
    handle.readBytes.mockImplementationOnce(() => {
      throw new Error("Unable to read from a file handle: 'Bad file descriptor'");
    });

    expect(await pickedFile.readBytes(0, 30)).toHaveLength(30);
  });

  test('closes its handle when a read fails', async () => {
    const { pickedFile, handle } = await pickMockFile();
    handle.readBytes.mockImplementationOnce(() => {
      throw new Error('Illegal seek');
    });

    await expect(pickedFile.readBytes(0, 30)).rejects.toThrow('Illegal seek');
    expect(handle.close).toHaveBeenCalledTimes(1);
  });

  test('takes its size from the handle when the provider reports none', async () => {
    const { pickedFile } = await pickMockFile({ size: 0 });

    expect(pickedFile.byteCount).toBe(6_000_000_000);
  });

  test('has no storage volume in its name on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { pickedFile } = await pickMockFile({ name: 'primary:Export.zip' });

    expect(pickedFile.name).toBe('Export.zip');
  });

  test('is a copy on iOS, which release deletes', async () => {
    const { pickedFile, nativeFile } = await pickMockFile();
    await pickedFile.release();

    expect(nativeFile.delete).toHaveBeenCalledTimes(1);
  });

  test('is the original on Android, which release keeps', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { pickedFile, nativeFile } = await pickMockFile();
    await pickedFile.release();

    expect(nativeFile.delete).not.toHaveBeenCalled();
  });
});

test('a directory path is decoded and has no trailing slash', () => {
  expect(createFiles().documentDirectory).toBe('/App Data/Documents');
});

test('shareFile passes an encoded file URI', async () => {
  await createFiles().shareFile('/cache/100% #1.txt', 'text/plain');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/100%25%20%231.txt', {
    mimeType: 'text/plain',
  });
});

test('writeText creates the missing directories', async () => {
  const file = { parentDirectory: { create: jest.fn() }, write: jest.fn() };
  jest.mocked(File).mockReturnValueOnce(file);
  await createFiles().writeText('/cache/exports/a.txt', 'Rain');

  expect(file.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
  expect(file.write).toHaveBeenCalledWith('Rain');
});

test('deletePath deletes a directory as a Directory', async () => {
  const directory = { delete: jest.fn() };
  jest.mocked(Directory).mockReturnValueOnce(directory);
  jest.mocked(Paths.info).mockReturnValueOnce({ exists: true, isDirectory: true });
  await createFiles().deletePath('/cache/exports');

  expect(directory.delete).toHaveBeenCalledTimes(1);
});

test('deletePath accepts a missing path', async () => {
  jest.mocked(Paths.info).mockReturnValueOnce({ exists: false, isDirectory: null });

  await expect(createFiles().deletePath('/cache/exports')).resolves.toBeUndefined();
});

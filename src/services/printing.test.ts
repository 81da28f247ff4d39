import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPrinting } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

// As in an Android release build, where a bundled image is a resource that claims to be downloaded.
jest.mock('expo-asset', () => ({
  Asset: class Asset {
    constructor(descriptor) {
      Object.assign(this, { localUri: null }, descriptor);
    }
    static fromModule() {
      const uri = 'assets_paintings_bookcover';
      return Object.assign(new Asset({ type: 'jpg', hash: 'f00d', uri }), { localUri: uri });
    }
    async downloadAsync() {
      this.localUri ??= `file:///cache/ExponentAsset-${this.hash}.${this.type}`;
      return this;
    }
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: class {
    constructor(uri) {
      if (!uri.startsWith('file:')) throw new Error('URI is not absolute');
    }
    base64 = async () => 'QUJD';
  },
}));

const JOB = { html: '<p>Rain</p>', page: { widthPt: 420, heightPt: 595, marginPt: 51 } };

afterEach(() => jest.restoreAllMocks());

test('the cover loads as a data URI when it is an Android resource', async () => {
  expect(await createPrinting().loadAsset('cover')).toBe('data:image/jpeg;base64,QUJD');
});

test('iOS takes the margins as an option, not from CSS', async () => {
  const printing = createPrinting();
  await printing.openPrintDialog(JOB);

  expect(printing.supportsPageRule).toBe(false);
  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<p>Rain</p>',
    width: 420,
    height: 595,
    margins: { top: 51, right: 51, bottom: 51, left: 51 },
  });
});

test('Android takes the margins from CSS and ignores the system font size', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const printing = createPrinting();
  await printing.openPrintDialog(JOB);

  expect(printing.supportsPageRule).toBe(true);
  expect(printAsync).toHaveBeenLastCalledWith({
    html: '<p>Rain</p>',
    width: 420,
    height: 595,
    textZoom: 100,
  });
});

test('Android refuses more than 15 MB of HTML, counted in UTF-8', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const job = { ...JOB, html: '雨'.repeat(5_000_001) };

  await expect(createPrinting().createPdf(job)).rejects.toMatchObject({ code: 'exportTooLong' });
});

test('createPdf resolves a path in the output directory', async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValueOnce({ uri: 'file:///cache/Print/a.pdf', numberOfPages: 1 });
  const printing = createPrinting();

  expect(await printing.createPdf(JOB)).toBe('/cache/Print/a.pdf');
  expect(printing.outputDirectory).toBe('/cache/Print');
});

test('cancelling the iOS print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(createPrinting().openPrintDialog(JOB)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(createPrinting().openPrintDialog(JOB)).rejects.toEqual({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});

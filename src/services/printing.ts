import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { PrintAssetName, PrintJob, PrintService } from '../types/services/printing';
import { AppError } from '../utils/errors';

import { readAssetBase64 } from './assets';
import { toFilePath } from './fileUri';
import { PRINT_ASSETS } from './printAssets';

/** Android's WebView loads HTML as a base64 URL, and silently drops a URL of more than 20 MiB. */
const MAX_ANDROID_HTML_BYTE_COUNT = 15_000_000;

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function loadAsset(assetName: PrintAssetName): Promise<string> {
  const { moduleId, mimeType } = PRINT_ASSETS[assetName];
  // In an Android release build, `fromModule` marks an image as downloaded although its `localUri`
  // is a drawable resource name. Only a new `Asset` copies that resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  const base64 = await readAssetBase64(new Asset({ name, type, hash, uri }));
  return `data:${mimeType};base64,${base64}`;
}

function toPrintOptions({ html, page }: PrintJob): FilePrintOptions {
  const { widthPt: width, heightPt: height, marginPt } = page;
  if (Platform.OS === 'ios') {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    return { html, width, height, margins };
  }

  const byteCount = new TextEncoder().encode(html).length;
  if (byteCount > MAX_ANDROID_HTML_BYTE_COUNT) {
    const message = `HTML of ${byteCount} bytes exceeds ${MAX_ANDROID_HTML_BYTE_COUNT}`;
    throw new AppError('exportTooLong', message);
  }
  // The default `textZoom` follows the system font size.
  return { html, width, height, textZoom: 100 };
}

export function createPrinting(): PrintService {
  return {
    outputDirectory: `${toFilePath(Paths.cache.uri)}/Print`,
    supportsPageRule: Platform.OS === 'android',
    loadAsset,
    async createPdf(job) {
      const { uri } = await printToFileAsync(toPrintOptions(job));
      return toFilePath(uri);
    },
    async openPrintDialog(job) {
      try {
        await printAsync(toPrintOptions(job));
      } catch (error) {
        if ((error as { code?: string }).code !== IOS_CANCELLATION_CODE) throw error;
      }
    },
  };
}

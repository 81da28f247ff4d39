import { PRINT_ASSETS } from '../../src/services/printAssets';
import type { PrintJob, PrintService } from '../../src/types/services/printing';

import { readAssetBase64 } from './assets';
import { files } from './files';
import { printHtml } from './printDialog';

interface PreviewPrinting extends PrintService {
  /** For the end-to-end tests, which render it with Chromium. */
  lastJob: PrintJob | null;
}

/** A web page cannot write a PDF, so the file holds HTML, and sharing it opens the print dialog. */
export function createPreviewPrinting(): PreviewPrinting {
  const printing: PreviewPrinting = {
    lastJob: null,
    outputDirectory: `${files.cacheDirectory}/Print`,
    supportsPageRule: true,
    async loadAsset(name) {
      const { moduleId, mimeType } = PRINT_ASSETS[name];
      return `data:${mimeType};base64,${await readAssetBase64(moduleId)}`;
    },
    async createPdf(job) {
      printing.lastJob = job;
      const path = `${printing.outputDirectory}/${crypto.randomUUID()}.pdf`;
      await files.writeText(path, job.html);
      return path;
    },
    async openPrintDialog(job) {
      printing.lastJob = job;
      printHtml(job.html);
    },
  };
  return printing;
}

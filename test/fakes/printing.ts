import { join } from 'node:path';

import type { PrintAssetName, PrintJob } from '../../src/types/services/printing';

import type { FakeSystem } from './system';

/** Has no renderer, so the content of a PDF file is its HTML. */
export function createFakePrinting({ files, random }: FakeSystem) {
  const printing = {
    outputDirectory: join(files.cacheDirectory, 'Print'),
    supportsPageRule: true,
    /** The jobs that reached the print dialog. */
    printedJobs: [] as PrintJob[],
    /** Awaited after a PDF file is written. Delay or reject it to inject a fault. */
    waitForRenderer: async (): Promise<void> => undefined,
    loadAsset: async (name: PrintAssetName) => `data:,${name}`,
    async createPdf({ html }: PrintJob) {
      const path = join(printing.outputDirectory, `${random.createUuid()}.pdf`);
      await files.writeText(path, html);
      await printing.waitForRenderer();
      return path;
    },
    async openPrintDialog(job: PrintJob) {
      printing.printedJobs.push(job);
    },
  };
  return printing;
}

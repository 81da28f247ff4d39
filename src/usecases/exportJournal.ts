import { Mutex } from 'async-mutex';

import { buildBookJob, buildPdfJob, buildText, type ExportContext } from './exportDocuments';
import { APP_NAME } from '../constants/app';
import { MS_PER_MINUTE } from '../constants/time';
import type { ExportFormat } from '../types/export';
import type { PrintJob, PrintService } from '../types/services/printing';
import type { LocalDate } from '../types/time';
import { AppError } from '../utils/errors';

type ExportServices = ExportContext['services'];

export interface ShareOptions {
  format: ExportFormat;
  /** Leave unset where the receiving app may read the file after the share sheet has closed. */
  deletesAfterSharing?: boolean;
}

/** The renderer never settles when the system kills its process for lack of memory. */
const RENDER_TIMEOUT_MS = 5 * MS_PER_MINUTE;

const TEXT_FILE_TYPE = { extension: 'txt', mimeType: 'text/plain' };
const PDF_FILE_TYPE = { extension: 'pdf', mimeType: 'application/pdf' };

/** Concurrent renders hang on Android, and one export would purge the files of another. */
const exportMutex = new Mutex();

const getExportDirectory = ({ files }: ExportServices): string => `${files.cacheDirectory}/exports`;

/** Deletes every unencrypted file that an export has left in the cache. */
export async function purgeExports(services: ExportServices): Promise<void> {
  await services.files.deletePath(getExportDirectory(services));
  await services.files.deletePath(services.printing.outputDirectory);
}

function createPdfWithTimeout(printing: PrintService, job: PrintJob): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new AppError('exportTooLong', `createPdf exceeded ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    void printing
      .createPdf(job)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function writeExport(
  context: ExportContext,
  format: ExportFormat,
  path: string,
): Promise<void> {
  const { files, printing } = context.services;
  if (format === 'text') return files.writeText(path, await buildText(context));
  const job = await (format === 'book' ? buildBookJob(context) : buildPdfJob(context));
  return files.moveFile(await createPdfWithTimeout(printing, job), path);
}

/** Writes the selection to a temporary file named after `today`, and opens the share sheet. */
export function shareExport(
  context: ExportContext,
  { format, deletesAfterSharing }: ShareOptions,
  today: LocalDate,
): Promise<void> {
  const { services, reportProgress } = context;
  const { extension, mimeType } = format === 'text' ? TEXT_FILE_TYPE : PDF_FILE_TYPE;
  const path = `${getExportDirectory(services)}/${APP_NAME}-${today}.${extension}`;

  return exportMutex.runExclusive(async () => {
    await purgeExports(services);
    try {
      await writeExport(context, format, path);
      reportProgress(1);
      await services.files.shareFile(path, mimeType);
    } catch (error) {
      await purgeExports(services);
      throw error;
    }
    if (deletesAfterSharing) await purgeExports(services);
  });
}

/** Opens the print dialog on the book, without writing a file. */
export function printBook(context: ExportContext): Promise<void> {
  return exportMutex.runExclusive(async () => {
    await purgeExports(context.services);
    const job = await buildBookJob(context);
    context.reportProgress(1);
    await context.services.printing.openPrintDialog(job);
  });
}

import { Mutex } from 'async-mutex';

import { APP_NAME } from '../constants/app';
import { MS_PER_MINUTE } from '../constants/time';
import type { ExportFormat } from '../types/export';
import type { PrintJob, PrintService } from '../types/services/printing';
import type { LocalDate } from '../types/time';
import { AppError } from '../utils/errors';

import { buildBookJob, buildPdfJob, buildText, type ExportContext } from './exportDocuments';

type ExportServices = ExportContext['services'];

/** The renderer never settles when the system kills its process for lack of memory. */
const RENDER_TIMEOUT_MS = 5 * MS_PER_MINUTE;

const TEXT_FILE_TYPE = { extension: 'txt', mimeType: 'text/plain' };
const PDF_FILE_TYPE = { extension: 'pdf', mimeType: 'application/pdf' };

/** Concurrent renders hang on Android, and one export would purge the files of another. */
const exportMutex = new Mutex();

const getExportDirectory = ({ files }: ExportServices): string => `${files.cacheDirectory}/exports`;

async function deleteExportFiles(services: ExportServices): Promise<void> {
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
  format: ExportFormat,
  today: LocalDate,
): Promise<void> {
  const { services, reportProgress } = context;
  const { extension, mimeType } = format === 'text' ? TEXT_FILE_TYPE : PDF_FILE_TYPE;
  const path = `${getExportDirectory(services)}/${APP_NAME}-${today}.${extension}`;

  return exportMutex.runExclusive(async () => {
    await deleteExportFiles(services);
    try {
      await writeExport(context, format, path);
      reportProgress(1);
      await services.files.shareFile(path, mimeType);
    } catch (error) {
      await deleteExportFiles(services);
      throw error;
    }
  });
}

/** Opens the print dialog on the book, without writing a file. */
export async function printBook(context: ExportContext): Promise<void> {
  const job = await exportMutex.runExclusive(() => buildBookJob(context));
  context.reportProgress(1);
  // Outside the mutex, so that a dialog that never reports back blocks no later export.
  await context.services.printing.openPrintDialog(job);
}

/** Deletes every unencrypted file that an export has left in the cache. */
export function purgeExports(services: ExportServices): Promise<void> {
  return exportMutex.runExclusive(() => deleteExportFiles(services));
}

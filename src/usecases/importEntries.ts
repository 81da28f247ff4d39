import type { Database } from '../database/database';
import { insertImportedEntries, listImportSourceIds } from '../database/importedEntries';
import { getProgress } from '../database/progress';
import { findOrCreateTag } from '../database/tags';
import { planImport, type ImportPlan } from '../domain/importPlan';
import type { ImportedEntry } from '../types/import';
import type { ProgressReporter } from '../types/progressReporter';
import type { Services } from '../types/services';
import { splitIntoBatches } from '../utils/batches';

import { readDayOneExport } from './readDayOneExport';

const BATCH_SIZE = 200;

interface ImportContext {
  services: Pick<Services, 'clock' | 'files' | 'random'>;
  database: Database;
}

/** Asks for a Day One export and reads it, without writing. Resolves `null` if none is picked. */
export async function prepareImport(
  { services, database }: ImportContext,
  reportProgress: ProgressReporter,
): Promise<ImportPlan | null> {
  const file = await services.files.pickFile();
  if (!file) return null;
  try {
    const conversions = await readDayOneExport(file, reportProgress);
    return planImport(conversions, await database.read(listImportSourceIds));
  } finally {
    await file.release();
  }
}

/**
 * Adds `entries` in one transaction, and resolves how many were new. Each batch awaits the native
 * database, which lets the screen update; a timer would stall the transaction in the background.
 */
export function importEntries(
  { services: { clock, random }, database }: ImportContext,
  entries: ImportedEntry[],
  reportProgress: ProgressReporter,
): Promise<number> {
  return database.write(async (sql) => {
    const { cycleNumber } = await getProgress(sql);
    const tagIdsByName = new Map<string, string>();

    async function resolveTagIds(tagNames: string[]): Promise<string[]> {
      const tagIds: string[] = [];
      for (const name of tagNames) {
        let tagId = tagIdsByName.get(name);
        if (!tagId) {
          const candidate = { id: random.createUuid(), name, createdAt: clock.getNowMs() };
          tagId = (await findOrCreateTag(sql, candidate)).id;
          tagIdsByName.set(name, tagId);
        }
        tagIds.push(tagId);
      }
      return tagIds;
    }

    const batches = splitIntoBatches(entries, BATCH_SIZE);
    let insertedCount = 0;
    for (const [batchIndex, batch] of batches.entries()) {
      reportProgress(batchIndex / batches.length);
      const newEntries = [];
      for (const { tagNames, ...columns } of batch) {
        const tagIds = await resolveTagIds(tagNames);
        newEntries.push({ ...columns, id: random.createUuid(), cycleNumber, tagIds });
      }
      insertedCount += await insertImportedEntries(sql, newEntries);
    }
    reportProgress(1);
    return insertedCount;
  });
}

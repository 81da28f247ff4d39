import { isDeepStrictEqual } from 'node:util';

import { createDatabase, type Database } from '../../src/database/database';
import { SEARCH_KINDS } from '../../src/database/search';
import type { StoreDependencies } from '../../src/store/dependencies';
import type { SqlConnection } from '../../src/types/services/storage';
import { buildIndex } from '../../src/usecases/searchIndexing';

type OpenStorage = Pick<StoreDependencies, 'services' | 'journal' | 'searchIndex'>;

/** `integrity_check` also compares each FTS5 index with its stored text. */
async function listIntegrityErrors(sql: SqlConnection): Promise<string[]> {
  const rows = [
    ...(await sql.getAll("SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'")),
    ...(await sql.getAll('PRAGMA cipher_integrity_check')),
    ...(await sql.getAll('PRAGMA foreign_key_check')),
  ];
  return rows.map((row) => JSON.stringify(row));
}

function listIndexedTexts(sql: SqlConnection): Promise<unknown[]> {
  const selects = SEARCH_KINDS.map(
    (kind) =>
      `SELECT '${kind}' AS kind, indexedText.sourceId, text, timeKey FROM ${kind}Text AS indexedText
       LEFT JOIN document ON kind = '${kind}' AND textRowId = indexedText.rowid`,
  );
  return sql.getAll(`${selects.join(' UNION ALL ')} ORDER BY 1, 2`);
}

async function listExpectedTexts({ services }: OpenStorage, journal: Database): Promise<unknown[]> {
  const newIndex = createDatabase(await services.sqlite.open(':memory:'));
  try {
    await buildIndex(journal, newIndex, () => undefined);
    return await newIndex.read(listIndexedTexts);
  } finally {
    await newIndex.close();
  }
}

/** Checks both files, and that the index, once it has caught up, equals a newly built one. */
export async function listInconsistencies(storage: OpenStorage): Promise<string[]> {
  const { database } = storage.journal.getOpenJournal();
  const indexedTexts = await storage.searchIndex.read(listIndexedTexts);
  const isIndexCurrent = isDeepStrictEqual(
    indexedTexts,
    await listExpectedTexts(storage, database),
  );
  return [
    ...(await database.read(listIntegrityErrors)).map((error) => `Journal: ${error}`),
    ...(await storage.searchIndex.read(listIntegrityErrors)).map((error) => `Index: ${error}`),
    ...(isIndexCurrent ? [] : ['The index differs from a newly built one']),
  ];
}

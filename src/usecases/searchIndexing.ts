/** Copies text from the journal to the index. The two never share a transaction. */
import type { Database } from '../database/database';
import {
  createIndexTables,
  deleteDocuments,
  findIndexState,
  insertDocuments,
  saveIndexState,
  SEARCH_KINDS,
} from '../database/search';
import {
  getLatestRevision,
  listChangesSince,
  listSourceIds,
  listSources,
} from '../database/searchSources';
import { splitIntoBatches } from '../utils/batches';

/** Small enough that normalizing one batch does not stall the interface. */
const BATCH_SIZE = 100;

/** Fills an empty index. `onProgress` gets a ratio after each batch, and may throw to cancel. */
export async function buildIndex(
  journal: Database,
  index: Database,
  onProgress: (ratio: number) => void,
): Promise<void> {
  // Read first: whatever changes during the build is applied again afterwards.
  const revision = await journal.read(getLatestRevision);
  await index.write(async (indexSql) => {
    await createIndexTables(indexSql);
    for (const kind of SEARCH_KINDS) {
      const sourceIds = await journal.read((sql) => listSourceIds(sql, kind));
      const batches = splitIntoBatches(sourceIds, BATCH_SIZE);
      for (const [batchIndex, batchIds] of batches.entries()) {
        const sources = await journal.read((sql) => listSources(sql, kind, batchIds));
        await insertDocuments(indexSql, kind, sources);
        onProgress(kind === 'entry' ? (batchIndex + 1) / batches.length : 0);
      }
    }
    await saveIndexState(indexSql, { ...revision, hasErasedText: 0 });
  });
}

/** Replays the journal's change log. Rejects when the log does not continue from the index. */
export async function applyChanges(journal: Database, index: Database): Promise<void> {
  const state = await index.read(findIndexState);
  const changes = state && (await journal.read((sql) => listChangesSince(sql, state)));
  if (!changes) throw new Error(`The change log lacks the index's revision ${state?.sequence}`);
  const lastChange = changes.at(-1);
  if (!lastChange) return;

  await index.write(async (indexSql) => {
    for (const kind of SEARCH_KINDS) {
      const changesOfKind = changes.filter((change) => change.kind === kind);
      const sourceIds = [...new Set(changesOfKind.map(({ sourceId }) => sourceId))];
      for (const batchIds of splitIntoBatches(sourceIds, BATCH_SIZE)) {
        const sources = await journal.read((sql) => listSources(sql, kind, batchIds));
        await deleteDocuments(indexSql, kind, batchIds);
        await insertDocuments(indexSql, kind, sources);
      }
    }
    await saveIndexState(indexSql, {
      sequence: lastChange.sequence,
      token: lastChange.token,
      hasErasedText: changes.some(({ isErasure }) => isErasure) ? 1 : state.hasErasedText,
    });
  });
}

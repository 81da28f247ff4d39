import type { EntrySummary } from '../types/records';
import type { SqlConnection } from '../types/services/storage';

import { selectEntrySummaries } from './entrySummaries';

/** In the order of `entryIds`. */
export function listEntriesById(sql: SqlConnection, entryIds: string[]): Promise<EntrySummary[]> {
  return selectEntrySummaries(
    sql,
    'JOIN json_each(?) AS ids ON ids.value = entry.id WHERE +deletedAt IS NULL ORDER BY ids.key',
    [JSON.stringify(entryIds)],
  );
}

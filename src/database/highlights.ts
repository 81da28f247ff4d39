import { upsertRow } from './rows';
import type { Highlight } from '../types/records';
import type { SqlConnection } from '../types/services/storage';

export function saveHighlight(sql: SqlConnection, highlight: Highlight): Promise<void> {
  return upsertRow(sql, 'highlight', highlight);
}

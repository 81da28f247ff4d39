import { getExcerpt } from '../domain/entryHtml';
import type { EntrySummary } from '../types/records';
import type { SqlConnection, SqlValue } from '../types/services/storage';

/** Enough HTML for an excerpt, so that a list never transfers or parses a whole entry. */
const EXCERPT_HTML_LENGTH = 600;

interface EntrySummaryRow extends Omit<EntrySummary, 'excerpt' | 'tagNames'> {
  excerptHtml: string;
  tagNamesJson: string;
}

/** `clauses` is the SQL after `FROM journalEntry AS entry`; values go in `parameters`. */
export async function selectEntrySummaries(
  sql: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<EntrySummary[]> {
  const rows = await sql.getAll<EntrySummaryRow>(
    `SELECT entry.id, entry.createdAt, entry.deletedAt, entry.localDate, entry.cycleNumber,
       entry.series, entry.stepNumber,
       substr(entry.bodyHtml, 1, ${EXCERPT_HTML_LENGTH}) AS excerptHtml,
       (SELECT json_group_array(tag.name ORDER BY tag.normalizedName)
        FROM entryTag JOIN tag ON tag.id = entryTag.tagId
        WHERE entryTag.entryId = entry.id) AS tagNamesJson
     FROM journalEntry AS entry ${clauses}`,
    parameters,
  );
  return rows.map(({ excerptHtml, tagNamesJson, ...columns }) => ({
    ...columns,
    excerpt: getExcerpt(excerptHtml),
    tagNames: JSON.parse(tagNamesJson) as string[],
  }));
}

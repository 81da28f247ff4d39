import { findRow, insertRowIfAbsent } from './rows';
import { normalizeTagName, validateTagName } from '../domain/tagName';
import type { TagSummary } from '../types/journal';
import type { Tag } from '../types/records';
import type { SqlConnection } from '../types/services/storage';

export function findTagByName(sql: SqlConnection, name: string): Promise<Tag | null> {
  return findRow(sql, 'SELECT * FROM tag WHERE normalizedName = ?', [normalizeTagName(name)]);
}

/** Resolves the existing tag with the name of `candidate`, ignoring case, or else inserts it. */
export async function findOrCreateTag(
  sql: SqlConnection,
  candidate: Omit<Tag, 'normalizedName'>,
): Promise<Tag> {
  const name = validateTagName(candidate.name);
  const existingTag = await findTagByName(sql, name);
  if (existingTag) return existingTag;
  const tag = { ...candidate, name, normalizedName: normalizeTagName(name) };
  await insertRowIfAbsent(sql, 'tag', tag);
  return tag;
}

export async function attachTag(sql: SqlConnection, entryId: string, tagId: string): Promise<void> {
  await insertRowIfAbsent(sql, 'entryTag', { entryId, tagId });
}

/** Every tag, the most used first. */
export function listTags(sql: SqlConnection): Promise<TagSummary[]> {
  return sql.getAll(
    `SELECT id, name,
       (SELECT count(*) FROM entryTag WHERE tagId = tag.id AND entryDate IS NOT NULL) AS entryCount
     FROM tag ORDER BY entryCount DESC, normalizedName`,
  );
}

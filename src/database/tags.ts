import { normalizeTagName, validateTagName } from '../domain/tagName';
import type { TagSummary } from '../types/journal';
import type { Tag } from '../types/records';
import type { SqlConnection } from '../types/services/storage';

import { findRow, insertRowIfAbsent } from './rows';

function findTagByName(sql: SqlConnection, name: string): Promise<Tag | null> {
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

export async function detachTag(sql: SqlConnection, entryId: string, tagId: string): Promise<void> {
  await sql.run('DELETE FROM entryTag WHERE entryId = ? AND tagId = ?', [entryId, tagId]);
}

export function listEntryTags(sql: SqlConnection, entryId: string): Promise<Tag[]> {
  return sql.getAll(
    `SELECT tag.* FROM entryTag JOIN tag ON tag.id = entryTag.tagId
     WHERE entryTag.entryId = ? ORDER BY tag.normalizedName`,
    [entryId],
  );
}

/** Every tag, the most used first. */
export function listTags(sql: SqlConnection): Promise<TagSummary[]> {
  return sql.getAll(
    `SELECT id, name,
       (SELECT count(*) FROM entryTag WHERE tagId = tag.id AND entryDate IS NOT NULL) AS entryCount
     FROM tag ORDER BY entryCount DESC, normalizedName`,
  );
}

/** Rejects when another tag has the name, ignoring case. */
export async function renameTag(sql: SqlConnection, tagId: string, name: string): Promise<void> {
  await sql.run('UPDATE tag SET name = ?, normalizedName = ? WHERE id = ?', [
    validateTagName(name),
    normalizeTagName(name),
    tagId,
  ]);
}

/** Detaches the tag from its entries, which are kept. */
export async function deleteTag(sql: SqlConnection, tagId: string): Promise<void> {
  await sql.run('DELETE FROM tag WHERE id = ?', [tagId]);
}

/** Attaches `targetId` to every entry of `sourceId`, deleted ones included, and deletes `sourceId`. */
export async function mergeTags(
  sql: SqlConnection,
  sourceId: string,
  targetId: string,
): Promise<void> {
  if (sourceId === targetId) throw new Error(`sourceId and targetId are both ${sourceId}`);
  await sql.run(
    `INSERT INTO entryTag (entryId, tagId) SELECT entryId, ? FROM entryTag WHERE tagId = ?
     ON CONFLICT DO NOTHING`,
    [targetId, sourceId],
  );
  await deleteTag(sql, sourceId);
}

import { eraseEntry, saveEntry } from '../database/entries';
import { attachTag, detachTag, findOrCreateTag, listEntryTags } from '../database/tags';
import { getPlainText, sanitizeEntryHtml } from '../domain/entryHtml';
import { includesTagName } from '../domain/tagName';
import type { EntryDraft } from '../types/journal';
import type { Services } from '../types/services';
import type { SqlConnection } from '../types/services/storage';

type DraftServices = Pick<Services, 'clock' | 'random'>;

async function setEntryTags(
  sql: SqlConnection,
  { id: entryId, tagNames }: EntryDraft,
  { clock, random }: DraftServices,
): Promise<void> {
  const attachedTags = await listEntryTags(sql, entryId);
  const attachedNames = attachedTags.map(({ name }) => name);
  for (const tag of attachedTags) {
    if (!includesTagName(tagNames, tag.name)) await detachTag(sql, entryId, tag.id);
  }
  for (const name of tagNames) {
    if (includesTagName(attachedNames, name)) continue;
    const candidate = { id: random.createUuid(), name, createdAt: clock.getNowMs() };
    await attachTag(sql, entryId, (await findOrCreateTag(sql, candidate)).id);
  }
}

/**
 * Stores `draft`, and resolves whether the journal now lists it. A draft without text is never
 * stored: a new entry is erased, and an existing one is deleted with its `originalHtml`.
 */
export async function saveEntryDraft(
  sql: SqlConnection,
  draft: EntryDraft,
  services: DraftServices,
): Promise<boolean> {
  const { tagNames, originalHtml, isDeleted, ...columns } = draft;
  const sanitizedHtml = sanitizeEntryHtml(draft.bodyHtml);
  const hasText = getPlainText(sanitizedHtml) !== '';
  const bodyHtml = hasText ? sanitizedHtml : originalHtml;
  if (bodyHtml === null) {
    await eraseEntry(sql, draft.id);
    return false;
  }

  const isListed = hasText && !isDeleted;
  const nowMs = services.clock.getNowMs();
  const deletedAt = isListed ? null : nowMs;
  await saveEntry(sql, { ...columns, bodyHtml, updatedAt: nowMs, deletedAt });
  await setEntryTags(sql, draft, services);
  return isListed;
}

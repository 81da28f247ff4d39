/** How a restore combines two versions of one record. Merging a version again changes nothing. */
import type { Highlight, JournalEntry } from '../types/records';

interface MergedEntry {
  /** `local` itself when it needs no update. */
  current: JournalEntry;
  /** The other version, for "Recently deleted", unless it has the same text. */
  superseded: JournalEntry | null;
}

/** The later change wins, except that a deleted version never replaces the local one. */
export function mergeEntryVersions(
  local: JournalEntry,
  restored: JournalEntry,
  nowMs: number,
): MergedEntry {
  const localChangedAt = Math.max(local.updatedAt, local.deletedAt ?? 0);
  const isRestoredCurrent = restored.deletedAt === null && restored.updatedAt > localChangedAt;
  const current = isRestoredCurrent
    ? { ...restored, id: local.id, importSourceId: local.importSourceId }
    : local;
  if (local.bodyHtml === restored.bodyHtml) return { current, superseded: null };

  const other = isRestoredCurrent ? local : restored;
  // The id is derived, not random, so that a second restore finds the copy and adds no other.
  const id = `${local.id}-${other.updatedAt}`;
  return { current, superseded: { ...other, id, importSourceId: null, deletedAt: nowMs } };
}

function mergeNotes(localNote: string | null, restoredNote: string | null): string | null {
  if (localNote === null || restoredNote === null) return localNote ?? restoredNote;
  if (localNote.includes(restoredNote)) return localNote;
  return restoredNote.includes(localNote) ? restoredNote : `${localNote}\n\n${restoredNote}`;
}

/** Takes the later range and colour, with both notes. Returns `local` itself when it is unchanged. */
export function mergeHighlightVersions(local: Highlight, restored: Highlight): Highlight {
  const latest = restored.updatedAt > local.updatedAt ? restored : local;
  const note = mergeNotes(local.note, restored.note);
  return note === latest.note ? latest : { ...latest, note };
}

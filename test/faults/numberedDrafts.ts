/** An endless sequence of saves, in which the journal's content follows from the last number. */
import { toEntryDraft } from '../../src/domain/entryDraft';
import type { EntryDraft } from '../../src/types/journal';
import { buildEntry } from '../fixtures/records';

/** Later saves overwrite the entries of earlier ones. */
const ENTRY_COUNT = 30;

/** `saveNumber` starts at 1. The body takes from one line to several database pages. */
export function createNumberedDraft(saveNumber: number): EntryDraft {
  const sentence = `Save ${saveNumber}: тишина, मौन, سكينة, 安静. `;
  const entry = buildEntry({
    id: `entry-${saveNumber % ENTRY_COUNT}`,
    bodyHtml: `<p>${sentence.repeat(1 + ((saveNumber * 37) % 160))}</p>`,
  });
  return toEntryDraft({ ...entry, tagNames: [`a${saveNumber % 7}`, `b${saveNumber % 11}`] });
}

/** The drafts that the journal holds once the saves from 1 to `lastSaveNumber` are committed. */
export function listSurvivingDrafts(lastSaveNumber: number): EntryDraft[] {
  const length = Math.min(lastSaveNumber, ENTRY_COUNT);
  return Array.from({ length }, (_, index) => createNumberedDraft(lastSaveNumber - index));
}

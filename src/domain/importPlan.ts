import type { ImportedEntry, ImportSummary } from '../types/import';

import type { EntryConversion } from './dayOneEntry';
import { normalizeTagName } from './tagName';

export interface ImportPlan {
  entries: ImportedEntry[];
  summary: ImportSummary;
}

function getPeriod(entries: ImportedEntry[]): ImportSummary['period'] {
  if (entries.length === 0) return null;
  const dates = entries.map(({ localDate }) => localDate);
  return {
    firstDate: dates.reduce((first, date) => (date < first ? date : first)),
    lastDate: dates.reduce((last, date) => (date > last ? date : last)),
  };
}

/** Selects the entries to add: those not yet imported, and each `importSourceId` only once. */
export function planImport(
  conversions: EntryConversion[],
  importedSourceIds: string[],
): ImportPlan {
  const knownSourceIds = new Set(importedSourceIds);
  const entries: ImportedEntry[] = [];
  const skippedCounts = { duplicate: 0, attachment: 0, empty: 0, tooLong: 0, invalid: 0 };
  let hasShortenedTags = false;

  for (const conversion of conversions) {
    skippedCounts.attachment += conversion.attachmentCount;
    if (!conversion.entry) {
      skippedCounts[conversion.skipReason] += 1;
    } else if (knownSourceIds.has(conversion.entry.importSourceId)) {
      skippedCounts.duplicate += 1;
    } else {
      knownSourceIds.add(conversion.entry.importSourceId);
      entries.push(conversion.entry);
      hasShortenedTags ||= conversion.hasShortenedTags;
    }
  }

  const tagNames = new Set(entries.flatMap((entry) => entry.tagNames));
  const summary = {
    entryCount: entries.length,
    tagCount: new Set([...tagNames].map(normalizeTagName)).size,
    hasShortenedTags,
    period: getPeriod(entries),
    skippedCounts,
  };
  return { entries, summary };
}

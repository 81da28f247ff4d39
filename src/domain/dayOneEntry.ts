import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { MAX_ENTRY_LENGTH, MAX_TAG_LENGTH } from '../constants/limits';
import type { ImportedEntry, SkipReason } from '../types/import';

import { convertMarkdownToHtml } from './dayOneMarkdown';
import { getPlainText } from './entryHtml';
import { cleanTagName } from './tagName';
import { convertTextToHtml } from './textToHtml';
import { getDateInTimeZone } from './zonedDate';

/** Control characters other than tab and line feed, and the placeholder of an attachment. */
const UNPRINTABLE_PATTERN = /[\0-\x08\x0B-\x1F\x7F\uFFFC]/g;
const LINE_SEPARATOR_PATTERN = /\r\n?|[\v\f\u2028\u2029]/g;
/** ISO 8601. A time without an offset would be ambiguous. */
const TIME_WITH_OFFSET_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** The bounds keep the year at four digits in every time zone. */
const timeSchema = z
  .string()
  .regex(TIME_WITH_OFFSET_PATTERN)
  .transform((text) => parseISO(text))
  .pipe(z.date().min(new Date('1600-01-01')).max(new Date('9999-01-01')));

const optionalTextSchema = z.string().optional().catch(undefined);
const listSchema = z.array(z.unknown()).default([]).catch([]);

/** A malformed field is ignored, unless the entry's identity, date or text depends on it. */
const entrySchema = z.object({
  uuid: z.string().min(1),
  creationDate: timeSchema,
  text: z.string().nullish(),
  richText: optionalTextSchema,
  modifiedDate: timeSchema.optional().catch(undefined),
  timeZone: optionalTextSchema,
  location: z.object({ timeZoneName: optionalTextSchema }).optional().catch(undefined),
  tags: listSchema,
  photos: listSchema,
  videos: listSchema,
  audios: listSchema,
  pdfAttachments: listSchema,
});

const richTextSchema = z.object({ contents: z.array(z.object({ text: z.string().default('') })) });

export type EntryConversion = { attachmentCount: number } & (
  { entry: ImportedEntry; hasShortenedTags: boolean } | { entry: null; skipReason: SkipReason }
);

export const INVALID_ENTRY: EntryConversion = {
  entry: null,
  skipReason: 'invalid',
  attachmentCount: 0,
};

/** The text of Day One's `richText` JSON, or `null` when it is malformed. */
function parseRichText(richText: string): string | null {
  try {
    const { contents } = richTextSchema.parse(JSON.parse(richText));
    return contents.map(({ text }) => text).join('');
  } catch {
    return null;
  }
}

function cleanText(text: string): string {
  return text.replace(LINE_SEPARATOR_PATTERN, '\n').replace(UNPRINTABLE_PATTERN, '').trim();
}

function shortenTagName(name: string): string {
  return [...name].slice(0, MAX_TAG_LENGTH).join('').trimEnd();
}

/** Converts one element of a Day One export's `entries`, or gives the reason for skipping it. */
export function convertDayOneEntry(value: unknown): EntryConversion {
  const { data: source } = entrySchema.safeParse(value);
  if (!source) return INVALID_ENTRY;

  const { creationDate, photos, videos, audios, pdfAttachments } = source;
  const attachmentCount = photos.length + videos.length + audios.length + pdfAttachments.length;
  const skipEntry = (skipReason: SkipReason): EntryConversion => ({
    entry: null,
    skipReason,
    attachmentCount,
  });

  // Some entries have their text only in `richText`.
  const markdown = cleanText(source.text ?? '');
  const text = markdown || !source.richText ? markdown : parseRichText(source.richText);
  if (text === null) return skipEntry('invalid');
  if (text.length > MAX_ENTRY_LENGTH) return skipEntry('tooLong');
  const bodyHtml = markdown ? convertMarkdownToHtml(markdown) : convertTextToHtml(cleanText(text));
  if (getPlainText(bodyHtml) === '') return skipEntry('empty');

  const fullTagNames = source.tags
    .filter((tag) => typeof tag === 'string')
    .map((tag) => cleanTagName(cleanText(tag)))
    .filter(Boolean);
  const tagNames = fullTagNames.map(shortenTagName);
  return {
    attachmentCount,
    hasShortenedTags: tagNames.some((name, index) => name !== fullTagNames[index]),
    entry: {
      importSourceId: `dayone:${source.uuid}`,
      createdAt: creationDate.getTime(),
      updatedAt: (source.modifiedDate ?? creationDate).getTime(),
      localDate: getDateInTimeZone(creationDate, source.timeZone || source.location?.timeZoneName),
      bodyHtml,
      tagNames,
    },
  };
}

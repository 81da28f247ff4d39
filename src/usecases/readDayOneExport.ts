import { z } from 'zod';

import { convertDayOneEntry, INVALID_ENTRY, type EntryConversion } from '../domain/dayOneEntry';
import type { ProgressReporter } from '../types/progressReporter';
import type { PickedFile } from '../types/services/storage';
import { AppError } from '../utils/errors';
import { readFileChunks } from '../utils/fileChunks';
import { createJsonArrayParser } from '../utils/jsonArrayParser';
import { isZipArchive, listZipMembers, readZipMember } from '../utils/zipArchive';

const MAX_JSON_BYTE_COUNT = 200_000_000;
/** File reads are synchronous on a phone, so only a timer lets the screen update. */
const YIELD_INTERVAL_BYTE_COUNT = 128 * 1024;

const JSON_NAME_PATTERN = /\.json$/i;
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

const journalSchema = z.object({ entries: z.array(z.unknown()) });

interface JsonSource {
  byteCount: number;
  chunks: AsyncIterable<Uint8Array>;
}

const yieldToEventLoop = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Goes by content, since a file picked on Android may have no usable name. */
async function listJsonSources(file: PickedFile): Promise<JsonSource[]> {
  if (!(await isZipArchive(file))) {
    return [{ byteCount: file.byteCount, chunks: readFileChunks(file, 0, file.byteCount) }];
  }
  return (await listZipMembers(file))
    .filter(({ name }) => JSON_NAME_PATTERN.test(name) && !MACOS_METADATA_PATTERN.test(name))
    .map((member) => ({ byteCount: member.byteCount, chunks: readZipMember(file, member) }));
}

/** Resolves `null` for valid JSON that is not a journal. */
async function readJournal(
  { chunks }: JsonSource,
  onChunk: (byteCount: number) => Promise<void>,
): Promise<EntryConversion[] | null> {
  // The decoder also removes a byte-order mark.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = createJsonArrayParser('entries');
  const conversions: EntryConversion[] = [];
  for await (const chunk of chunks) {
    await onChunk(chunk.length);
    for (const value of parser.parseChunk(decoder.decode(chunk, { stream: true }))) {
      conversions.push(convertDayOneEntry(value));
    }
  }

  const { data: outline } = journalSchema.safeParse(parser.parseOutline());
  if (!outline) return null;
  // The elements that the parser did not return are not objects.
  while (conversions.length < outline.entries.length) conversions.push(INVALID_ENTRY);
  return conversions;
}

async function readJournals(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<EntryConversion[]> {
  const sources = await listJsonSources(file);
  const totalByteCount = sources.reduce((sum, { byteCount }) => sum + byteCount, 0);
  if (totalByteCount > MAX_JSON_BYTE_COUNT) {
    const message = `JSON of ${totalByteCount} bytes exceeds ${MAX_JSON_BYTE_COUNT}`;
    throw new AppError('importTooLarge', message);
  }

  let readByteCount = 0;
  let nextYieldByteCount = YIELD_INTERVAL_BYTE_COUNT;
  async function handleChunk(byteCount: number): Promise<void> {
    if (readByteCount >= nextYieldByteCount) {
      nextYieldByteCount = readByteCount + YIELD_INTERVAL_BYTE_COUNT;
      reportProgress(readByteCount / totalByteCount);
      await yieldToEventLoop();
    }
    readByteCount += byteCount;
  }

  const journals: EntryConversion[][] = [];
  for (const source of sources) {
    const journal = await readJournal(source, handleChunk);
    if (journal) journals.push(journal);
  }
  if (journals.length === 0) throw new Error('No JSON file has an "entries" array');
  return journals.flat();
}

/** Converts the entries of every journal in a Day One JSON export, zipped or not. */
export async function readDayOneExport(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<EntryConversion[]> {
  try {
    return await readJournals(file, reportProgress);
  } catch (error) {
    if (error instanceof AppError) throw error;
    // The message of a JSON syntax error quotes the user's writing.
    const message = error instanceof SyntaxError ? 'Invalid JSON syntax' : String(error);
    throw new AppError('importUnreadable', message);
  }
}

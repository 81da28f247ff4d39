import fs from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { createPickedFile } from '../../test/fakes/files';
import { buildDayOneEntry, buildDayOneJson, buildZip } from '../../test/fixtures/dayOne';
import { writeSparseZip } from '../../test/fixtures/sparseZip';
import { createTemporaryDirectory } from '../../test/testDevice';
import { sanitizeEntryHtml } from '../domain/entryHtml';
import { validateTagName } from '../domain/tagName';

import { readDayOneExport } from './readDayOneExport';

const FUZZ_OPTIONS = { seed: 20240229, numRuns: 500 };
const JOURNAL_JSON = buildDayOneJson([buildDayOneEntry({ uuid: 'A1', text: 'Rain' })]);

const path = join(createTemporaryDirectory(), 'export');
const ignoreProgress = () => undefined;

function readContent(
  content: string | Uint8Array,
  reportProgress: (ratio: number) => void = ignoreProgress,
) {
  fs.writeFileSync(path, content);
  return readDayOneExport(createPickedFile(path), reportProgress);
}

test('reads a journal at offset 5 GB of a ZIP64 archive, and under 100 kB besides', async () => {
  writeSparseZip(path, JOURNAL_JSON, { jsonOffset: 5_000_000_000 });
  const file = createPickedFile(path);
  const readBytes = jest.spyOn(file, 'readBytes');

  expect(await readDayOneExport(file, ignoreProgress)).toMatchObject([
    { entry: { bodyHtml: '<p>Rain</p>' } },
  ]);
  expect(readBytes.mock.calls.reduce((sum, [, byteCount]) => sum + byteCount, 0)).toBeLessThan(
    100_000,
  );
});

test.each([
  [200_000_001, 'importTooLarge'],
  [10, 'importUnreadable'],
])(
  'a member that falsely declares %d bytes is rejected with %s',
  async (declaredByteCount, code) => {
    writeSparseZip(path, JOURNAL_JSON, { declaredByteCount });

    await expect(readDayOneExport(createPickedFile(path), ignoreProgress)).rejects.toMatchObject({
      code,
    });
  },
);

test('ignores JSON in a zip that is not a journal', async () => {
  const zip = buildZip({ 'settings.json': '{"theme":"dark"}', 'Journal.json': JOURNAL_JSON }, 0);

  expect(await readContent(zip)).toMatchObject([{ entry: { importSourceId: 'dayone:A1' } }]);
});

test('keeps characters that span two chunks', async () => {
  const text = '雨🌧'.repeat(30_000);
  const [{ entry }] = await readContent(buildDayOneJson([buildDayOneEntry({ text })]));

  expect(entry.bodyHtml).toBe(`<p>${text}</p>`);
});

test('reports progress every 128 KiB of JSON, however well it compresses', async () => {
  const entries = Array(10).fill(buildDayOneEntry({ text: 'a'.repeat(100_000) }));
  const reportProgress = jest.fn();
  await readContent(buildZip({ 'Journal.json': buildDayOneJson(entries) }), reportProgress);

  expect(reportProgress).toHaveBeenCalledTimes(7);
});

test.each([
  ['an empty file', ''],
  ['truncated JSON', JOURNAL_JSON.slice(0, -3)],
  ['JSON without entries', '{"notes":[]}'],
  ['Latin-1 text', Buffer.from(JOURNAL_JSON.replace('Rain', 'Café'), 'latin1')],
  ['a zip without JSON', buildZip({ 'Journal.txt': 'Rain' })],
  ['a truncated zip', buildZip({ 'Journal.json': JOURNAL_JSON }).subarray(0, 120)],
  [
    'a zip with one damaged journal',
    buildZip({ 'A.json': JOURNAL_JSON, 'B.json': '{"entries":[' }),
  ],
])('rejects %s', async (_name, content) => {
  await expect(readContent(content)).rejects.toMatchObject({ code: 'importUnreadable' });
});

test('the error for invalid JSON quotes none of it', async () => {
  await expect(readContent('{"entries":[{"text":secret}]}')).rejects.toMatchObject({
    message: 'Invalid JSON syntax',
  });
});

describe('fuzzing', () => {
  test('a zip with one changed byte is either read correctly or rejected', async () => {
    const zip = buildZip({ 'Journal.json': JOURNAL_JSON });
    const expectedConversions = await readContent(zip);

    await fc.assert(
      fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (index, value) => {
        const outcome = await readContent(zip.with(index, value)).catch(({ code }) => code);
        expect([expectedConversions, 'importUnreadable', 'importTooLarge']).toContainEqual(outcome);
      }),
      FUZZ_OPTIONS,
    );
  });

  test('every element of entries is either skipped or becomes a valid entry', async () => {
    const text = fc.string({ unit: 'binary' });
    const orAnyJson = (arbitrary: fc.Arbitrary<unknown>) =>
      fc.oneof({ arbitrary, weight: 4 }, fc.jsonValue({ maxDepth: 2 }));
    const element = fc.record({
      uuid: orAnyJson(fc.uuid()),
      creationDate: orAnyJson(
        fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31') }),
      ),
      timeZone: orAnyJson(fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'GMT-0330')),
      text: orAnyJson(text),
      richText: orAnyJson(fc.json({ maxDepth: 2 })),
      tags: orAnyJson(fc.array(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }))),
      photos: fc.jsonValue({ maxDepth: 1 }),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(orAnyJson(element)), async (elements) => {
        const conversions = await readContent(buildDayOneJson(elements));

        expect(conversions).toHaveLength(elements.length);
        for (const { entry } of conversions.filter((conversion) => conversion.entry)) {
          expect(entry.localDate).toMatch(/^\d{4}-\d\d-\d\d$/);
          expect(sanitizeEntryHtml(entry.bodyHtml)).toBe(entry.bodyHtml);
          expect(entry.tagNames.map(validateTagName)).toEqual(entry.tagNames);
        }
      }),
      FUZZ_OPTIONS,
    );
  });
});

import { readAllRecords, seedPrivateJournal } from '../../test/fixtures/privateJournal';
import { buildHighlight, seedEntry } from '../../test/fixtures/records';
import { createTestDevice, openTestDatabase, readTable, runInJournal } from '../../test/testDevice';
import { saveHighlight } from '../database/highlights';
import { insertStepDone } from '../database/stepsDone';
import { findOrCreateTag } from '../database/tags';
import type { SqlConnection } from '../types/services/storage';

import { mergeJournal } from './mergeJournal';

type Seed = (sql: SqlConnection) => Promise<unknown>;

const NOW_MS = 9000;
const OLDER = { id: 'edited', updatedAt: 1000, bodyHtml: '<p>Older</p>' };
const NEWER = { id: 'edited', updatedAt: 2000, bodyHtml: '<p>Newer</p>' };

const createEntrySeed =
  (fields: object, tagNames?: string[]): Seed =>
  (sql) =>
    seedEntry(sql, fields, tagNames);
const createNoteSeed =
  (note: string | null, updatedAt: number): Seed =>
  (sql) =>
    saveHighlight(sql, buildHighlight({ id: 'highlight', note, updatedAt }));

async function prepareMerge(localSeeds: Seed[], restoredSeeds: Seed[]) {
  const device = createTestDevice();
  const [target, source] = [await openTestDatabase(device), await openTestDatabase()];
  for (const seed of localSeeds) await target.write(seed);
  for (const seed of restoredSeeds) await source.write(seed);
  const runMerge = (onProgress = (_ratio: number) => {}) =>
    mergeJournal(source, target, { nowMs: NOW_MS, onProgress });
  return { device, runMerge };
}

async function mergeAndSelect(localSeed: Seed, restoredSeed: Seed, query: string) {
  const { device, runMerge } = await prepareMerge([localSeed], [restoredSeed]);
  await runMerge();
  return runInJournal(device, (sql) => sql.getAll(query));
}

const mergeEntries = (local: object, restored: object) =>
  mergeAndSelect(
    createEntrySeed(local),
    createEntrySeed(restored),
    'SELECT bodyHtml, deletedAt FROM journalEntry ORDER BY id',
  );

describe('entries', () => {
  test.each([
    ['local', OLDER, NEWER],
    ['restored', NEWER, OLDER],
  ])('an older %s version goes to Recently deleted', async (_side, local, restored) => {
    expect(await mergeEntries(local, restored)).toEqual([
      { bodyHtml: '<p>Newer</p>', deletedAt: null },
      { bodyHtml: '<p>Older</p>', deletedAt: NOW_MS },
    ]);
  });

  test('a deletion in the backup does not delete the local entry', async () => {
    expect(await mergeEntries(OLDER, { ...OLDER, updatedAt: 3000, deletedAt: 3000 })).toEqual([
      { bodyHtml: '<p>Older</p>', deletedAt: null },
    ]);
  });

  test('an entry deleted after the backup stays in Recently deleted', async () => {
    expect(await mergeEntries({ ...OLDER, deletedAt: 3000 }, OLDER)).toEqual([
      { bodyHtml: '<p>Older</p>', deletedAt: 3000 },
    ]);
  });

  test('an entry that both journals imported is not duplicated', async () => {
    const imported = { ...OLDER, importSourceId: 'day-one' };
    const rows = await mergeAndSelect(
      createEntrySeed(imported),
      createEntrySeed({ ...imported, id: 'other' }, ['travel']),
      'SELECT id, entryId FROM journalEntry LEFT JOIN entryTag ON entryId = id',
    );

    expect(rows).toEqual([{ id: 'edited', entryId: 'edited' }]);
  });

  test('restored HTML is sanitized', async () => {
    const [entry] = await mergeEntries(OLDER, {
      ...NEWER,
      bodyHtml: '<p class="a">Hi<img src="b"></p>',
    });

    expect(entry.bodyHtml).toBe('<p>Hi</p>');
  });
});

describe('tags', () => {
  const COUNT_QUERY =
    'SELECT name, count(*) AS entryCount FROM tag JOIN entryTag ON tagId = id GROUP BY id';

  test('tags that differ only in case become one', async () => {
    const rows = await mergeAndSelect(
      createEntrySeed({}, ['Été']),
      createEntrySeed({}, ['ÉTÉ']),
      COUNT_QUERY,
    );

    expect(rows).toEqual([{ name: 'Été', entryCount: 2 }]);
  });

  test('a renamed tag keeps its local name and gains the restored entries', async () => {
    const createTagSeed =
      (name: string): Seed =>
      async (sql) => {
        await findOrCreateTag(sql, { id: 'tag', name, createdAt: 0 });
        await seedEntry(sql, {}, [name]);
      };

    expect(await mergeAndSelect(createTagSeed('job'), createTagSeed('work'), COUNT_QUERY)).toEqual([
      { name: 'job', entryCount: 2 },
    ]);
  });
});

test.each([
  ['Here', 'There', 'Here\n\nThere'],
  ['Here', 'Here and now', 'Here and now'],
  ['Here', null, 'Here'],
  [null, 'There', 'There'],
])('the notes %p and %p merge to %p', async (localNote, restoredNote, note) => {
  const rows = await mergeAndSelect(
    createNoteSeed(localNote, 1000),
    createNoteSeed(restoredNote, 2000),
    'SELECT note FROM highlight',
  );

  expect(rows).toEqual([{ note }]);
});

test('marks of one step on one date become one', async () => {
  const createMarkSeed =
    (id: string): Seed =>
    (sql) =>
      insertStepDone(sql, { id, series: 'main', number: 3, cycleNumber: 1, date: '2027-01-03' });

  expect(
    await mergeAndSelect(
      createMarkSeed('local'),
      createMarkSeed('restored'),
      'SELECT id FROM stepDone',
    ),
  ).toEqual([{ id: 'local' }]);
});

test.each([
  ['older', NEWER, OLDER],
  ['newer', OLDER, NEWER],
])('merging an %s journal a second time changes nothing', async (_age, local, restored) => {
  const { device, runMerge } = await prepareMerge(
    [createEntrySeed(local, ['calm']), createNoteSeed('Here', local.updatedAt)],
    [
      createEntrySeed(restored, ['Calm']),
      createNoteSeed('There', restored.updatedAt),
      seedPrivateJournal,
    ],
  );
  await runMerge();
  const expectedRecords = await readAllRecords(device);
  await runMerge();

  expect(await readAllRecords(device)).toEqual(expectedRecords);
});

describe('a journal of 500 entries', () => {
  async function seedEntries(sql: SqlConnection) {
    for (let index = 0; index < 500; index += 1) await seedEntry(sql);
  }

  test('reports progress after each page', async () => {
    const ratios: number[] = [];
    await (await prepareMerge([], [seedEntries])).runMerge((ratio) => ratios.push(ratio));

    expect(ratios).toEqual([0.4, 0.8, 1]);
  });

  test('adds nothing when the merge is interrupted', async () => {
    const { device, runMerge } = await prepareMerge([], [seedEntries]);
    const interruptMerge = () => {
      throw new Error('The process was killed');
    };
    await expect(runMerge(interruptMerge)).rejects.toThrow('killed');

    expect(await readTable(device, 'journalEntry')).toEqual([]);
  });
});

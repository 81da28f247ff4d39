import { seedEntry } from '../../test/fixtures/records';
import { createTestDevice, runInJournal } from '../../test/testDevice';
import type { EntryCursor, EntryPage } from '../types/journal';
import type { SqlConnection } from '../types/services/storage';

import { saveEntry } from './entries';
import {
  getDeletedEntryPage,
  getEntryPage,
  getEntryPageByTag,
  listEntriesOnThisDay,
} from './entrySummaries';
import { findOrCreateTag } from './tags';

type GetPage = (sql: SqlConnection, cursor: EntryCursor | null) => Promise<EntryPage>;

const getWorkPage: GetPage = (sql, cursor) => getEntryPageByTag(sql, 'work', cursor);

function runWithWorkTag(task: (sql: SqlConnection) => Promise<void>) {
  return runInJournal(createTestDevice(), async (sql) => {
    await findOrCreateTag(sql, { id: 'work', name: 'work', createdAt: 0 });
    await task(sql);
  });
}

async function listAllIds(sql: SqlConnection, getPage: GetPage) {
  const ids: string[] = [];
  let cursor: EntryCursor | null = null;
  do {
    const page = await getPage(sql, cursor);
    ids.push(...page.entries.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

/** The top-level steps of the query plan of the statement that `runQuery` runs. */
async function getQueryPlan(sql: SqlConnection, runQuery: (sql: SqlConnection) => unknown) {
  const getAll = jest.fn().mockResolvedValue([]);
  await runQuery({ ...sql, getAll });
  const [source, parameters] = getAll.mock.lastCall;
  const steps = await sql.getAll<{ parent: number; detail: string }>(
    `EXPLAIN QUERY PLAN ${source}`,
    parameters,
  );
  return steps.flatMap(({ parent, detail }) => (parent === 0 ? [detail] : [])).join('\n');
}

describe.each([
  { getPage: getEntryPage, indexName: 'journalEntryByDate', deletedAt: null },
  { getPage: getWorkPage, indexName: 'entryTagByTag', deletedAt: null },
  { getPage: getDeletedEntryPage, indexName: 'journalEntryByDeletion', deletedAt: 1 },
])('paging by $indexName', ({ getPage, indexName, deletedAt }) => {
  test('returns entries with equal times once each', () =>
    runWithWorkTag(async (sql) => {
      const expectedIds = Array.from({ length: 45 }, (_, index) => `entry-${99 - index}`);
      for (const id of expectedIds) await seedEntry(sql, { id, deletedAt }, ['work']);

      expect(await listAllIds(sql, getPage)).toEqual(expectedIds);
    }));

  test('drops an entry whose deletion state changes', () =>
    runWithWorkTag(async (sql) => {
      const entry = await seedEntry(sql, { deletedAt }, ['work']);
      await saveEntry(sql, { ...entry, deletedAt: deletedAt === null ? 1 : null });

      expect(await listAllIds(sql, getPage)).toEqual([]);
    }));

  test('seeks to the cursor without scanning or sorting', () =>
    runWithWorkTag(async (sql) => {
      const cursor = { id: 'entry', localDate: '2027-03-08', createdAt: 1, deletedAt };
      const plan = await getQueryPlan(sql, (connection) => getPage(connection, cursor));

      expect(plan).toMatch(new RegExp(`INDEX ${indexName} .*\\)<\\(`));
      expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
    }));
});

test('getEntryPageByTag follows a change of date', () =>
  runWithWorkTag(async (sql) => {
    await seedEntry(sql, { id: 'untagged' });
    await seedEntry(sql, { id: 'fixed', localDate: '2027-03-01' }, ['work']);
    const entry = await seedEntry(sql, { id: 'moved', localDate: '2027-03-02' }, ['work']);
    await saveEntry(sql, { ...entry, localDate: '2027-02-28' });

    expect(await listAllIds(sql, getWorkPage)).toEqual(['fixed', 'moved']);
  }));

test('listEntriesOnThisDay returns only listed entries of the date in earlier years', () =>
  runInJournal(createTestDevice(), async (sql) => {
    await seedEntry(sql, { id: 'today', localDate: '2027-03-08' });
    await seedEntry(sql, { id: 'last-year', localDate: '2026-03-08' });
    await seedEntry(sql, { id: 'other-day', localDate: '2026-03-09' });
    await seedEntry(sql, { id: 'deleted', localDate: '2026-03-08', deletedAt: 1 });

    expect(await listEntriesOnThisDay(sql, '2027-03-08')).toMatchObject([{ id: 'last-year' }]);
  }));

test('listEntriesOnThisDay uses its index', () =>
  runInJournal(createTestDevice(), async (sql) => {
    const plan = await getQueryPlan(sql, (connection) =>
      listEntriesOnThisDay(connection, '2027-03-08'),
    );

    expect(plan).toContain('journalEntryByMonthDay');
  }));

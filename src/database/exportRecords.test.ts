import { buildHighlight, seedEntry } from '../../test/fixtures/records';
import { createTestDevice, runInJournal } from '../../test/testDevice';
import type { ExportScope, ExportSelection } from '../types/export';

import { listExportRecords } from './exportRecords';
import { saveHighlight } from './highlights';

test('pages hold every record once when all share a date and time', () =>
  runInJournal(createTestDevice(), async (sql) => {
    for (let index = 0; index < 125; index += 1) {
      await seedEntry(sql);
      await saveHighlight(sql, buildHighlight({ note: 'Note' }));
    }
    const selection: ExportSelection = { scope: { kind: 'all' }, includesNotes: true };
    const firstPage = await listExportRecords(sql, selection);
    const secondPage = await listExportRecords(sql, selection, firstPage.at(-1));

    expect([firstPage.length, secondPage.length]).toEqual([200, 50]);
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(250);
  }));

test.each<[ExportScope, string]>([
  [{ kind: 'all' }, 'journalEntryByDate ((localDate,createdAt,id)>(?,?,?)'],
  [{ kind: 'tag', tagId: 'a' }, 'entryTagByTag (tagId=? AND (entryDate,entryCreatedAt,entryId)>'],
])('a page of scope %j seeks its cursor in an index', (scope, expectedSearch) =>
  runInJournal(createTestDevice(), async (sql) => {
    const getAll = jest.spyOn(sql, 'getAll');
    await listExportRecords(sql, { scope, includesNotes: true });
    const [source, parameters] = getAll.mock.lastCall;
    const plan = await sql.getAll(`EXPLAIN QUERY PLAN ${source}`, parameters);

    expect(JSON.stringify(plan)).toContain(expectedSearch);
  }),
);

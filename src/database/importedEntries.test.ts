import { buildEntry, seedEntry } from '../../test/fixtures/records';
import { createTestDevice, runInJournal } from '../../test/testDevice';

import { insertImportedEntries } from './importedEntries';
import { findOrCreateTag } from './tags';

test('an entry whose importSourceId is taken is skipped with its tag links', () =>
  runInJournal(createTestDevice(), async (sql) => {
    await seedEntry(sql, { importSourceId: 'dayone:A1' });
    await findOrCreateTag(sql, { id: 'tag', name: 'garden', createdAt: 0 });
    const entries = [
      { ...buildEntry(), id: 'duplicate', importSourceId: 'dayone:A1', tagIds: ['tag'] },
      { ...buildEntry(), id: 'new', importSourceId: 'dayone:B2', tagIds: ['tag'] },
    ];

    expect(await insertImportedEntries(sql, entries)).toBe(1);
    expect(await sql.getAll('SELECT entryId FROM entryTag')).toEqual([{ entryId: 'new' }]);
  }));

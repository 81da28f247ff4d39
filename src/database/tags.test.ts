import { listTags } from './tags';
import { seedEntry } from '../../test/fixtures/records';
import { createTestDevice, runInJournal } from '../../test/testDevice';

test('listTags counts no deleted entry', () =>
  runInJournal(createTestDevice(), async (sql) => {
    await seedEntry(sql, {}, ['work']);
    await seedEntry(sql, { deletedAt: 1 }, ['work']);

    expect(await listTags(sql)).toMatchObject([{ name: 'work', entryCount: 1 }]);
  }));

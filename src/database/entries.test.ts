import { seedEntry } from '../../test/fixtures/records';
import { createTestDevice, runInJournal } from '../../test/testDevice';

import { eraseDeletedEntries, eraseEntry, getTaggedEntry, hasWriting } from './entries';

test('getTaggedEntry sorts the tag names', () =>
  runInJournal(createTestDevice(), async (sql) => {
    const entry = await seedEntry(sql, {}, ['Work', 'family']);

    expect(await getTaggedEntry(sql, entry.id)).toEqual({ ...entry, tagNames: ['family', 'Work'] });
  }));

test('getTaggedEntry rejects an unknown id', () =>
  runInJournal(createTestDevice(), async (sql) => {
    await expect(getTaggedEntry(sql, 'unknown')).rejects.toMatchObject({ code: 'entryNotFound' });
  }));

test('hasWriting ignores deleted entries', () =>
  runInJournal(createTestDevice(), async (sql) => {
    await seedEntry(sql, { deletedAt: 1 });

    expect(await hasWriting(sql)).toBe(false);
  }));

test('eraseEntry removes the rows that attach its tags', () =>
  runInJournal(createTestDevice(), async (sql) => {
    const entry = await seedEntry(sql, {}, ['work']);
    await eraseEntry(sql, entry.id);

    expect(await sql.getAll('SELECT * FROM entryTag')).toEqual([]);
  }));

test('eraseDeletedEntries keeps listed entries and those deleted after the cutoff', () =>
  runInJournal(createTestDevice(), async (sql) => {
    await seedEntry(sql, { id: 'expired', deletedAt: 100 });
    await seedEntry(sql, { id: 'recent', deletedAt: 101 });
    await seedEntry(sql, { id: 'listed' });
    await eraseDeletedEntries(sql, 100);

    expect(await sql.getAll('SELECT id FROM journalEntry ORDER BY id')).toEqual([
      { id: 'listed' },
      { id: 'recent' },
    ]);
  }));

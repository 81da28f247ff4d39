import { seedEntry } from '../../test/fixtures/records';
import { createTestDevice, runInJournal } from '../../test/testDevice';
import type { SqlConnection } from '../types/services/storage';

import { restoreEntry } from './entries';
import { findOrCreateTag, listTags, mergeTags, renameTag } from './tags';

/** Runs `task` on a journal with the tags `job` and `work`, whose ids are their names. */
function runWithTags(task: (sql: SqlConnection) => Promise<void>) {
  return runInJournal(createTestDevice(), async (sql) => {
    for (const name of ['job', 'work'])
      await findOrCreateTag(sql, { id: name, name, createdAt: 0 });
    await task(sql);
  });
}

test('findOrCreateTag resolves the existing tag for a name in another case', () =>
  runWithTags(async (sql) => {
    const tag = await findOrCreateTag(sql, { id: 'new', name: 'WORK', createdAt: 0 });

    expect(tag.id).toBe('work');
  }));

test('listTags counts no deleted entry', () =>
  runWithTags(async (sql) => {
    await seedEntry(sql, { deletedAt: 1 }, ['job']);

    expect(await listTags(sql)).toContainEqual({ id: 'job', name: 'job', entryCount: 0 });
  }));

test('listTags orders by entry count', () =>
  runWithTags(async (sql) => {
    await seedEntry(sql, {}, ['work']);

    expect(await listTags(sql)).toEqual([
      { id: 'work', name: 'work', entryCount: 1 },
      { id: 'job', name: 'job', entryCount: 0 },
    ]);
  }));

test('renameTag rejects the name of another tag', () =>
  runWithTags(async (sql) => {
    await expect(renameTag(sql, 'job', 'Work')).rejects.toMatchObject({
      message: expect.stringContaining('UNIQUE'),
    });
  }));

test('mergeTags counts an entry with both tags once', () =>
  runWithTags(async (sql) => {
    await seedEntry(sql, {}, ['job', 'work']);
    await seedEntry(sql, {}, ['job']);
    await mergeTags(sql, 'job', 'work');

    expect(await listTags(sql)).toMatchObject([{ name: 'work', entryCount: 2 }]);
  }));

test('mergeTags also moves the tag of a deleted entry', () =>
  runWithTags(async (sql) => {
    const entry = await seedEntry(sql, { deletedAt: 1 }, ['job']);
    await mergeTags(sql, 'job', 'work');
    await restoreEntry(sql, entry.id, 2);

    expect(await listTags(sql)).toMatchObject([{ name: 'work', entryCount: 1 }]);
  }));

test('mergeTags rejects merging a tag into itself', () =>
  runWithTags(async (sql) => {
    await expect(mergeTags(sql, 'job', 'job')).rejects.toThrow('are both job');
  }));

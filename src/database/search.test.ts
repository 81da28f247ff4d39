import { randomBytes } from 'node:crypto';
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';

import { exitProcess } from '../../test/fakes/device';
import { buildHighlight, seedEntry } from '../../test/fixtures/records';
import searchCases from '../../test/fixtures/searchCases.json';
import { createTestDevice } from '../../test/testDevice';
import { sanitizeEntryHtml } from '../domain/entryHtml';
import { createJournalStorage } from '../usecases/journalStorage';
import { createSearchIndex } from '../usecases/searchIndex';
import { searchJournal } from '../usecases/searchJournal';

import { saveHighlight } from './highlights';

async function openSearch(device = createTestDevice()) {
  const journal = createJournalStorage(device);
  const { database } = await journal.open();
  const searchIndex = createSearchIndex(device, journal);
  const getPage = (query, kind = 'entry', cursor = null) =>
    searchJournal({ database, searchIndex }, { kind, query }, cursor);
  return {
    device,
    database,
    searchIndex,
    getPage,
    indexPath: `${device.files.cacheDirectory}/search/index.db`,
    findIds: async (query, kind?) => (await getPage(query, kind)).results.map(({ id }) => id),
    saveText: (id, text, fields = {}, tagNames = []) =>
      database.write((sql) =>
        seedEntry(sql, { id, bodyHtml: sanitizeEntryHtml(`<p>${text}</p>`), ...fields }, tagNames),
      ),
  };
}

describe('in every script', () => {
  let search;
  beforeAll(async () => (search = await openSearch()));

  test.each(searchCases)(
    '$language: $query in $text is $shouldMatch',
    async ({ text, query, shouldMatch }) => {
      await search.saveText('entry', text);
      const { results } = await search.getPage(query);

      const hasMarkedPart = results.map(({ snippet }) => snippet.some((part) => part.isMatch));
      expect(hasMarkedPart).toEqual(shouldMatch ? [true] : []);
    },
  );

  test('any query gives a page of results', async () => {
    const unit = fc.oneof(
      fc.constantFrom('"', '*', '(', '^', '\0', '\uD83D', ' ', 'NEAR', 'AND', 'text:', '\\'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 12 }), async (query) => {
        expect(await search.getPage(query)).toMatchObject({ nextCursor: null });
      }),
      { seed: 13, numRuns: 500 },
    );
  });
});

test('markup is not searchable', async () => {
  const { saveText, findIds } = await openSearch();
  await saveText('entry', '<strong>Rain</strong>');

  expect(await findIds('strong')).toEqual([]);
});

test('results are ordered by date, then by time', async () => {
  const { saveText, findIds } = await openSearch();
  await saveText('evening', 'rain', { createdAt: Date.parse('2027-03-08T21:00') });
  await saveText('old', 'rain', { localDate: '1965-05-01' });
  await saveText('morning', 'rain');

  expect(await findIds('rain')).toEqual(['evening', 'morning', 'old']);
});

test('the second page continues where the first ended', async () => {
  const { saveText, getPage } = await openSearch();
  for (let day = 11; day <= 20; day += 1) {
    await saveText(`day-${day}`, 'rain', { localDate: `2027-01-${day}` });
  }
  const { nextCursor } = await getPage('rain');

  expect(await getPage('rain', 'entry', nextCursor)).toMatchObject({
    results: [{ id: 'day-12' }, { id: 'day-11' }],
    nextCursor: null,
  });
});

test('a margin note is found with its language', async () => {
  const { database, getPage } = await openSearch();
  const highlight = buildHighlight({ note: 'Calma', language: 'es' });
  await database.write((sql) => saveHighlight(sql, highlight));

  expect((await getPage('calma', 'note')).results).toMatchObject([{ language: 'es' }]);
});

describe('with an indexed entry', () => {
  let search;
  beforeEach(async () => {
    search = await openSearch();
    await search.saveText('entry', 'A heron', {}, ['gratitude']);
    await search.searchIndex.synchronize();
  });

  const runSql = (source) => search.database.write((sql) => sql.run(source));

  test('a search for its tag finds it', async () => {
    expect(await search.findIds('gratitude')).toEqual(['entry']);
  });

  test('a search for its renamed tag finds it', async () => {
    await runSql("UPDATE tag SET name = 'thanks'");

    expect(await search.findIds('thanks')).toEqual(['entry']);
  });

  test('a search for its deleted tag finds nothing', async () => {
    await runSql('DELETE FROM tag');

    expect(await search.findIds('gratitude')).toEqual([]);
  });

  test('replaced words are not found', async () => {
    await search.saveText('entry', 'A swan');

    expect(await search.findIds('heron')).toEqual([]);
  });

  test('it is not found in "Recently deleted"', async () => {
    await runSql('UPDATE journalEntry SET deletedAt = 1');

    expect(await search.findIds('heron')).toEqual([]);
  });

  test('its trigrams leave the index after it is erased', async () => {
    await runSql('DELETE FROM journalEntry');
    await search.searchIndex.synchronize();

    const blocks = await search.searchIndex.read((sql) =>
      sql.getAll("SELECT id FROM entryText_data WHERE instr(block, CAST('her' AS BLOB))"),
    );
    expect(blocks).toEqual([]);
  });

  test.each([
    ['missing', (path) => rmSync(path)],
    ['not a database', (path) => writeFileSync(path, 'damaged'.repeat(1000))],
    [
      'damaged after its first page',
      (path) => writeFileSync(path, readFileSync(path).fill(7, 4096)),
    ],
  ])('it is found when the index file is %s', async (_description, damageFile) => {
    exitProcess(search.device);
    damageFile(search.indexPath);

    expect(await (await openSearch(search.device)).findIds('heron')).toEqual(['entry']);
  });

  test('a save just before a kill is found after the next launch', async () => {
    await search.saveText('later', 'A swan');
    exitProcess(search.device);

    expect(await (await openSearch(search.device)).findIds('swan')).toEqual(['later']);
  });

  test('a journal restored to an earlier state is indexed again', async () => {
    const journalPath = `${search.device.files.documentDirectory}/journal/journal.db`;
    copyFileSync(journalPath, `${journalPath}.copy`);
    await search.saveText('lost', 'A swan');
    await search.searchIndex.synchronize();
    exitProcess(search.device);
    copyFileSync(`${journalPath}.copy`, journalPath);
    const { saveText, findIds } = await openSearch(search.device);
    await saveText('new', 'A swan');

    expect(await findIds('swan')).toEqual(['new']);
  });

  test('a change that was pruned from the log is found', async () => {
    await search.saveText('pruned', 'A swan');
    await search.database.write(async (sql) => {
      for (let count = 0; count < 2200; count += 1) {
        await sql.run("UPDATE journalEntry SET updatedAt = 1 WHERE id = 'entry'");
      }
    });

    expect(await search.findIds('swan')).toEqual(['pruned']);
  });
});

describe('after an erasure from an index that takes several steps to purge', () => {
  let search;
  beforeEach(async () => {
    search = await openSearch();
    await search.saveText('erased', 'тишина');
    await search.saveText('kept', 'A heron');
    await search.database.write(async (sql) => {
      for (let count = 0; count < 300; count += 1) {
        await seedEntry(sql, { bodyHtml: randomBytes(3000).toString('hex') });
      }
    });
    await search.searchIndex.synchronize();
    await search.database.write((sql) => sql.run("DELETE FROM journalEntry WHERE id = 'erased'"));
  });

  test('the erased trigrams leave the index', async () => {
    await search.searchIndex.synchronize();

    const blocks = await search.searchIndex.read((sql) =>
      sql.getAll("SELECT id FROM entryText_data WHERE instr(block, CAST('иш' AS BLOB))"),
    );
    expect(blocks).toEqual([]);
  });

  test('a search runs between two steps', async () => {
    const commands = [];
    let pendingSearch;
    search.device.sqlite.beforeStatement = (source) => {
      if (source.includes('MATCH')) commands.push('search');
      if (!source.includes('entryText, rank')) return;
      commands.push('merge');
      pendingSearch ??= search.findIds('heron');
    };
    await search.searchIndex.synchronize();
    await pendingSearch;

    expect(commands.slice(0, 4)).toEqual(['merge', 'search', 'merge', 'merge']);
  });
});

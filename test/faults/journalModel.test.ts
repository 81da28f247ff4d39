import fc from 'fast-check';

import { entryQueries } from '../../src/store/api/entries';
import { highlightQueries } from '../../src/store/api/highlights';
import { searchApi } from '../../src/store/api/search';
import type { SearchKind } from '../../src/types/search';
import { launchHeadlessApp, UNCACHED, type HeadlessApp } from '../headlessApp';
import { createTestDevice } from '../testDevice';

import { listInconsistencies } from './consistency';
import { createJournalModel } from './journalModel';
import { listTags, operationArbitrary, WORDS } from './journalOperations';

const { listEntries, listDeletedEntries } = entryQueries.endpoints;
const { listAllHighlights } = highlightQueries.endpoints;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const listIds = (records: { id: string }[]) => records.map(({ id }) => id);

/** The counterpart of the model's `getView`. Every list fits on its first page. */
async function readView(app: HeadlessApp, query: string) {
  const { dispatch } = app;

  async function readEntries(tagId?: string) {
    return (await dispatch(listEntries.initiate({ tagId }, UNCACHED)).unwrap()).pages[0].entries;
  }

  async function findIds(kind: SearchKind) {
    const request = searchApi.endpoints.searchJournal.initiate({ kind, query }, UNCACHED);
    return listIds((await dispatch(request).unwrap()).pages[0].results);
  }

  const tags = new Map();
  for (const { id, name, entryCount } of await listTags(app)) {
    tags.set(name, { entryCount, entryIds: listIds(await readEntries(id)) });
  }
  const deleted = await dispatch(listDeletedEntries.initiate(undefined, UNCACHED)).unwrap();
  const highlights = await dispatch(listAllHighlights.initiate(undefined, UNCACHED)).unwrap();
  return {
    entries: (await readEntries()).map(({ id, excerpt, tagNames }) => ({ id, excerpt, tagNames })),
    deletedIds: new Set(listIds(deleted.pages[0].entries)),
    tags,
    notesById: new Map(highlights.map(({ id, note }) => [id, note])),
    foundEntryIds: await findIds('entry'),
    foundNoteIds: new Set(await findIds('note')),
    foundTagCount: (await findIds('tag')).length,
  };
}

test('random entry, tag and highlight operations agree with an in-memory model', async () => {
  // Several operations precede each comparison, so that the index replays more than one change.
  const roundArbitrary = fc.record({
    operations: fc.array(operationArbitrary, { minLength: 1, maxLength: 6 }),
    query: fc.constantFrom(...WORDS, 'ai', '静'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(roundArbitrary, { minLength: 5 }), async (rounds) => {
      const app = await launchHeadlessApp(createTestDevice());
      const model = createJournalModel();
      for (const { operations, query } of rounds) {
        for (const operation of operations) await operation.applyTo(app, model);
        expect(await readView(app, query)).toEqual(model.getView(query));
      }
      expect(await listInconsistencies(app)).toEqual([]);
    }),
    { seed: 12, numRuns: 20 },
  );
});

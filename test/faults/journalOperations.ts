/** Random operations, each of which is applied to the app and to the model. */
import fc from 'fast-check';

import { MS_PER_MINUTE } from '../../src/constants/time';
import { toEntryDraft } from '../../src/domain/entryDraft';
import { entryMutations } from '../../src/store/api/entries';
import { highlightApi } from '../../src/store/api/highlights';
import { tagMutations, tagQueries } from '../../src/store/api/tags';
import { buildEntry, buildHighlight } from '../fixtures/records';
import { UNCACHED, type HeadlessApp } from '../headlessApp';

import { toTagKey, type JournalModel } from './journalModel';

export const WORDS = ['rain', 'rainbow', 'тишина', 'मौन', 'سكون', '安静'];

const { saveEntryDraft, restoreEntry, eraseEntry, eraseDeletedEntries } = entryMutations.endpoints;
const { renameTag, mergeTags, deleteTag } = tagMutations.endpoints;
const { saveHighlight, deleteHighlight } = highlightApi.endpoints;

// Few ids and names, so that operations often meet the same record.
const id = fc.constantFrom('1', '2', '3', '4', '5');
const localDate = fc.constantFrom('1965-05-01', '2026-03-08', '2027-03-08');
const text = fc
  .shuffledSubarray(WORDS, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const tagName = fc.constantFrom('rain', 'Rain', 'тишина', 'ТИШИНА', '安静', 'work');
const tagIndex = fc.nat(2);

export function listTags({ dispatch }: HeadlessApp) {
  return dispatch(tagQueries.endpoints.listTags.initiate(undefined, UNCACHED)).unwrap();
}

function defineOperation<Values>(
  name: string,
  arbitraries: { [Key in keyof Values]: fc.Arbitrary<Values[Key]> },
  applyValues: (app: HeadlessApp, model: JournalModel, values: Values) => Promise<void>,
) {
  return fc.record(arbitraries).map((values) => ({
    applyTo: (app: HeadlessApp, model: JournalModel) => applyValues(app, model, values as Values),
    toString: () => `${name} ${JSON.stringify(values)}`,
  }));
}

const saveEntryOperation = defineOperation(
  'saveEntryDraft',
  {
    id,
    localDate,
    text,
    tagNames: fc.array(tagName, { maxLength: 3 }),
    isDeleted: fc.constantFrom(false, false, true),
  },
  async (app, model, { tagNames, ...fields }) => {
    const entry = buildEntry({ id: fields.id, localDate: fields.localDate });
    const draft = {
      ...toEntryDraft({ ...entry, tagNames }),
      // Within a date, a higher id is newer.
      createdAt: entry.createdAt + Number(entry.id) * MS_PER_MINUTE,
      bodyHtml: `<p>${fields.text}</p>`,
      isDeleted: fields.isDeleted,
    };
    await app.dispatch(saveEntryDraft.initiate(draft)).unwrap();
    model.saveEntry(fields, tagNames);
  },
);

export const operationArbitrary = fc.oneof(
  { arbitrary: saveEntryOperation, weight: 5 },
  defineOperation('restoreEntry', { id }, async (app, model, values) => {
    await app.dispatch(restoreEntry.initiate(values.id)).unwrap();
    if (model.entries.has(values.id)) model.entries.get(values.id).isDeleted = false;
  }),
  defineOperation('eraseEntry', { id }, async (app, model, values) => {
    await app.dispatch(eraseEntry.initiate(values.id)).unwrap();
    model.entries.delete(values.id);
  }),
  defineOperation('eraseDeletedEntries', {}, async (app, model) => {
    await app.dispatch(eraseDeletedEntries.initiate()).unwrap();
    for (const entry of model.entries.values()) {
      if (entry.isDeleted) model.entries.delete(entry.id);
    }
  }),
  defineOperation('renameTag', { tagIndex, tagName }, async (app, model, values) => {
    const tag = (await listTags(app))[values.tagIndex];
    if (!tag) return;
    const [oldKey, newKey] = [tag.name, values.tagName].map(toTagKey);
    const isNameTaken = newKey !== oldKey && model.tagNamesByKey.has(newKey);
    const result = await app.dispatch(renameTag.initiate({ id: tag.id, name: values.tagName }));
    expect('error' in result).toBe(isNameTaken);
    if (!isNameTaken) model.replaceTag(oldKey, values.tagName);
  }),
  defineOperation(
    'mergeTags',
    { sourceIndex: tagIndex, targetIndex: tagIndex },
    async (app, model, values) => {
      const tags = await listTags(app);
      const [source, target] = [tags[values.sourceIndex], tags[values.targetIndex]];
      if (!source || !target || source === target) return;
      await app.dispatch(mergeTags.initiate({ sourceId: source.id, targetId: target.id })).unwrap();
      model.replaceTag(toTagKey(source.name), target.name);
    },
  ),
  defineOperation('deleteTag', { tagIndex }, async (app, model, values) => {
    const tag = (await listTags(app))[values.tagIndex];
    if (!tag) return;
    await app.dispatch(deleteTag.initiate(tag.id)).unwrap();
    model.replaceTag(toTagKey(tag.name), null);
  }),
  defineOperation('saveHighlight', { id, note: fc.option(text) }, async (app, model, values) => {
    await app.dispatch(saveHighlight.initiate(buildHighlight(values))).unwrap();
    model.notesById.set(values.id, values.note);
  }),
  defineOperation('deleteHighlight', { id }, async (app, model, values) => {
    await app.dispatch(deleteHighlight.initiate(values.id)).unwrap();
    model.notesById.delete(values.id);
  }),
);

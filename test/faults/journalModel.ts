/** What the journal should hold, in plain maps. Tags are identified by their lower-case name. */
interface ModelEntry {
  id: string;
  localDate: string;
  text: string;
  tagKeys: string[];
  isDeleted: boolean;
}

export type JournalModel = ReturnType<typeof createJournalModel>;

export const toTagKey = (name: string) => name.toLowerCase();

export function createJournalModel() {
  const entries = new Map<string, ModelEntry>();
  const tagNamesByKey = new Map<string, string>();
  const notesById = new Map<string, string | null>();

  function saveEntry(fields: Omit<ModelEntry, 'tagKeys'>, tagNames: string[]) {
    for (const name of tagNames) {
      if (!tagNamesByKey.has(toTagKey(name))) tagNamesByKey.set(toTagKey(name), name);
    }
    entries.set(fields.id, { ...fields, tagKeys: [...new Set(tagNames.map(toTagKey))] });
  }

  /** Gives the entries of the tag `key` the tag `newName` instead, or no tag for `null`. */
  function replaceTag(key: string, newName: string | null) {
    tagNamesByKey.delete(key);
    if (newName !== null) tagNamesByKey.set(toTagKey(newName), newName);
    for (const entry of entries.values()) {
      const tagKeys = new Set(entry.tagKeys);
      if (tagKeys.delete(key) && newName !== null) tagKeys.add(toTagKey(newName));
      entry.tagKeys = [...tagKeys];
    }
  }

  /** Newest first. */
  function listEntries(isMatch: (entry: ModelEntry) => boolean) {
    const getSortKey = ({ localDate, id }: ModelEntry) => `${localDate} ${id}`;
    return [...entries.values()]
      .filter(isMatch)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  }

  const listLiveIds = (isMatch: (entry: ModelEntry) => boolean) =>
    listEntries((entry) => !entry.isDeleted && isMatch(entry)).map(({ id }) => id);

  /** What the screens should show, with the results of a search for `query`. */
  function getView(query: string) {
    const tagKeys = [...tagNamesByKey.keys()];
    return {
      entries: listEntries((entry) => !entry.isDeleted).map(({ id, text, tagKeys: keys }) => ({
        id,
        excerpt: text,
        tagNames: keys.toSorted().map((key) => tagNamesByKey.get(key)),
      })),
      deletedIds: new Set(listEntries((entry) => entry.isDeleted).map(({ id }) => id)),
      tags: new Map(
        tagKeys.map((key) => {
          const entryIds = listLiveIds((entry) => entry.tagKeys.includes(key));
          return [tagNamesByKey.get(key), { entryCount: entryIds.length, entryIds }];
        }),
      ),
      notesById,
      foundEntryIds: listLiveIds((entry) => [entry.text, ...entry.tagKeys].join().includes(query)),
      foundNoteIds: new Set(
        [...notesById.keys()].filter((id) => notesById.get(id)?.includes(query)),
      ),
      foundTagCount: tagKeys.filter((key) => key.includes(query)).length,
    };
  }

  return { entries, tagNamesByKey, notesById, saveEntry, replaceTag, getView };
}

import {
  eraseDeletedEntries,
  eraseEntry,
  getTaggedEntry,
  hasWriting,
  restoreEntry,
} from '../../database/entries';
import {
  getDeletedEntryPage,
  getEntryPage,
  getEntryPageByTag,
  listEntriesOnThisDay,
} from '../../database/entrySummaries';
import { getExpiryCutoffMs } from '../../domain/entryRetention';
import type { EntryCursor, EntryDraft, EntryPage } from '../../types/journal';
import type { LocalDate } from '../../types/time';
import { saveEntryDraft } from '../../usecases/saveEntryDraft';
import { dataChanged } from '../events';

import { api, privateApi } from './baseApis';
import { defineMutation, definePrivateQuery } from './defineEndpoint';

interface EntryFilter {
  tagId?: string;
}

interface PageRequest<Argument> {
  queryArg: Argument;
  pageParam: EntryCursor | null;
}

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: EntryPage) => lastPage.nextCursor,
};

export const entryQueries = privateApi.injectEndpoints({
  endpoints: (build) => ({
    listEntries: build.infiniteQuery<EntryPage, EntryFilter, EntryCursor | null>({
      ...definePrivateQuery(
        ['Entry', 'Tag'],
        ({ database }, { queryArg: { tagId }, pageParam }: PageRequest<EntryFilter>) =>
          database.read((sql) =>
            tagId ? getEntryPageByTag(sql, tagId, pageParam) : getEntryPage(sql, pageParam),
          ),
      ),
      infiniteQueryOptions,
    }),
    listDeletedEntries: build.infiniteQuery<EntryPage, void, EntryCursor | null>({
      ...definePrivateQuery(['Entry', 'Tag'], ({ database }, { pageParam }: PageRequest<void>) =>
        database.read((sql) => getDeletedEntryPage(sql, pageParam)),
      ),
      infiniteQueryOptions,
    }),
    listEntriesOnThisDay: build.query(
      definePrivateQuery(['Entry', 'Tag'], ({ database }, today: LocalDate) =>
        database.read((sql) => listEntriesOnThisDay(sql, today)),
      ),
    ),
    getHasWriting: build.query(
      definePrivateQuery(['Entry', 'Highlight'], ({ database }) => database.read(hasWriting)),
    ),
    getEntry: build.query({
      ...definePrivateQuery(['Entry', 'Tag'], ({ database }, entryId: string) =>
        database.read((sql) => getTaggedEntry(sql, entryId)),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const entryMutations = api.injectEndpoints({
  endpoints: (build) => ({
    /** Invalidates nothing, so that typing refetches no list. The editor does so when it closes. */
    saveEntryDraft: build.mutation(
      defineMutation([], ({ database, services }, draft: EntryDraft) =>
        database.write((sql) => saveEntryDraft(sql, draft, services)),
      ),
    ),
    restoreEntry: build.mutation(
      defineMutation(['Entry'], ({ database, services }, entryId: string) =>
        database.write((sql) => restoreEntry(sql, entryId, services.clock.getNowMs())),
      ),
    ),
    eraseEntry: build.mutation(
      defineMutation(['Entry'], ({ database }, entryId: string) =>
        database.write((sql) => eraseEntry(sql, entryId)),
      ),
    ),
    eraseDeletedEntries: build.mutation(
      defineMutation(['Entry'], ({ database }) =>
        database.write((sql) => eraseDeletedEntries(sql, Number.MAX_SAFE_INTEGER)),
      ),
    ),
    eraseExpiredEntries: build.mutation(
      defineMutation([], async ({ database, services, dispatch }) => {
        const cutoffMs = getExpiryCutoffMs(services.clock.getNowMs());
        const erasedCount = await database.write((sql) => eraseDeletedEntries(sql, cutoffMs));
        if (erasedCount > 0) dispatch(dataChanged(['Entry']));
      }),
    ),
  }),
});

export const {
  useListEntriesInfiniteQuery,
  useListDeletedEntriesInfiniteQuery,
  useListEntriesOnThisDayQuery,
  useGetHasWritingQuery,
  useGetEntryQuery,
} = entryQueries;

export const { useRestoreEntryMutation, useEraseEntryMutation, useEraseDeletedEntriesMutation } =
  entryMutations;

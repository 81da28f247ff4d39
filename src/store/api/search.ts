import { searchJournal, type SearchPage, type SearchRequest } from '../../usecases/searchJournal';

import { api, privateApi } from './baseApis';
import { definePrivateQuery, defineQuery } from './defineEndpoint';

interface PageRequest {
  queryArg: SearchRequest;
  pageParam: number | null;
}

export const searchApi = privateApi.injectEndpoints({
  endpoints: (build) => ({
    searchJournal: build.infiniteQuery<SearchPage, SearchRequest, number | null>({
      ...definePrivateQuery(['Entry', 'Tag', 'Highlight'], (context, request: PageRequest) =>
        searchJournal(context, request.queryArg, request.pageParam),
      ),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    }),
  }),
});

export const { useSearchJournalInfiniteQuery } = searchApi;

export const { useGetIndexRebuildRatioQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getIndexRebuildRatio: build.query(
      defineQuery([], async ({ searchIndex }) => searchIndex.getRebuildRatio()),
    ),
  }),
});

import type { SerializedError } from '@reduxjs/toolkit';

import { useSearchJournalInfiniteQuery } from '../store/api/search';
import type { ErrorDetails } from '../types/errors';
import type { SearchKind } from '../types/search';
import type { SearchResult } from '../usecases/searchJournal';

export interface SearchResultList {
  /** The previous query's results stay until the new ones arrive, so that typing never flickers. */
  results: SearchResult[];
  isFetching: boolean;
  error?: ErrorDetails | SerializedError;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => void;
}

export function useSearchResults(kind: SearchKind, query: string): SearchResultList {
  const { data, ...queryState } = useSearchJournalInfiniteQuery({ kind, query });
  return { ...queryState, results: data?.pages.flatMap((page) => page.results) ?? [] };
}

import type { Database } from '../database/database';
import { findHits } from '../database/search';
import { listSources } from '../database/searchSources';
import { buildSnippet, containsAnyTerm, type SnippetPart } from '../domain/searchSnippet';
import { parseSearchQuery } from '../domain/searchText';
import type { SearchKind, SearchSource } from '../types/search';

import type { SearchIndex } from './searchIndex';

/** The first page is built again on every pause in typing, so it holds only one screenful. */
export const FIRST_PAGE_SIZE = 8;
const LATER_PAGE_SIZE = 24;

export interface SearchRequest {
  kind: SearchKind;
  query: string;
}

export interface SearchResult extends Omit<SearchSource, 'text' | 'tagNames'> {
  snippet: SnippetPart[];
  matchedTagNames: string[];
}

export interface SearchPage {
  results: SearchResult[];
  nextCursor: number | null;
}

/** One page of results, newest first. `cursor` is `null` for the first page. */
export async function searchJournal(
  { database, searchIndex }: { database: Database; searchIndex: SearchIndex },
  { kind, query }: SearchRequest,
  cursor: number | null,
): Promise<SearchPage> {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return { results: [], nextCursor: null };

  const pageSize = cursor === null ? FIRST_PAGE_SIZE : LATER_PAGE_SIZE;
  const hits = await searchIndex.read((sql) =>
    findHits(sql, { kind, terms, cursor }, pageSize + 1),
  );
  if (hits.length === 0) return { results: [], nextCursor: null };

  const sourceIds = hits.slice(0, pageSize).map(({ sourceId }) => sourceId);
  const sources = await database.read((sql) => listSources(sql, kind, sourceIds));
  return {
    results: sources.map(({ text, tagNames, ...fields }) => ({
      ...fields,
      snippet: buildSnippet(text, terms),
      matchedTagNames: tagNames.filter((name) => containsAnyTerm(name, terms)),
    })),
    nextCursor: hits.length > pageSize ? (hits[pageSize - 1]?.cursor ?? null) : null,
  };
}

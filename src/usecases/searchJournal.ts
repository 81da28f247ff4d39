import type { Database } from '../database/database';
import { findHits } from '../database/search';
import { listSources } from '../database/searchSources';
import { buildSnippet, containsAnyTerm, type SnippetPart } from '../domain/searchSnippet';
import { parseSearchQuery } from '../domain/searchText';
import type { SearchKind, SearchSource } from '../types/search';

import type { SearchIndex } from './searchIndex';

const PAGE_SIZE = 15;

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

  const hits = await searchIndex.read((sql) =>
    findHits(sql, { kind, terms, cursor }, PAGE_SIZE + 1),
  );
  if (hits.length === 0) return { results: [], nextCursor: null };

  const sourceIds = hits.slice(0, PAGE_SIZE).map(({ sourceId }) => sourceId);
  const sources = await database.read((sql) => listSources(sql, kind, sourceIds));
  return {
    results: sources.map(({ text, tagNames, ...fields }) => ({
      ...fields,
      snippet: buildSnippet(text, terms),
      matchedTagNames: tagNames.filter((name) => containsAnyTerm(name, terms)),
    })),
    nextCursor: hits.length > PAGE_SIZE ? (hits[PAGE_SIZE - 1]?.cursor ?? null) : null,
  };
}

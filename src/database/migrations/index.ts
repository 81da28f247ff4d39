import { INITIAL_SCHEMA } from './001-initialSchema';
import { SEARCH_CHANGE_LOG } from './002-searchChangeLog';

/** Migration N is at index N - 1. A released migration never changes; add a new one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA, SEARCH_CHANGE_LOG];

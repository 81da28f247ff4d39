import { INITIAL_SCHEMA } from './001-initialSchema';

/** Migration N is at index N - 1. A released migration never changes; add a new one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

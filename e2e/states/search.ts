// SCAFFOLD
import type { ScreenState } from './screenState';

export const SEARCH_STATES: ScreenState[] = [];

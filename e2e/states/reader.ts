// SCAFFOLD
import type { ScreenState } from './screenState';

export const READER_STATES: ScreenState[] = [];

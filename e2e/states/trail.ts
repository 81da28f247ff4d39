// SCAFFOLD
import type { ScreenState } from './screenState';

export const TRAIL_STATES: ScreenState[] = [];

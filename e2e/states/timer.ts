// SCAFFOLD
import type { ScreenState } from './screenState';

export const TIMER_STATES: ScreenState[] = [];

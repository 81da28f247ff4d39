// SCAFFOLD
import type { ScreenState } from './screenState';

export const REMINDERS_STATES: ScreenState[] = [];

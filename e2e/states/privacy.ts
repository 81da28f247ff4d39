// SCAFFOLD
import type { ScreenState } from './screenState';

export const PRIVACY_STATES: ScreenState[] = [];

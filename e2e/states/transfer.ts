// SCAFFOLD
import type { ScreenState } from './screenState';

export const TRANSFER_STATES: ScreenState[] = [];

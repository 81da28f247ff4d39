import { CORE_STATES } from './core';
import { JOURNAL_STATES } from './journal';
import { PRIVACY_STATES } from './privacy';
import { READER_STATES } from './reader';
import { REMINDERS_STATES } from './reminders';
import { SEARCH_STATES } from './search';
import { TIMER_STATES } from './timer';
import { TRAIL_STATES } from './trail';
import { TRANSFER_STATES } from './transfer';

export const SCREEN_STATES = [
  ...CORE_STATES,
  ...JOURNAL_STATES,
  ...PRIVACY_STATES,
  ...READER_STATES,
  ...REMINDERS_STATES,
  ...SEARCH_STATES,
  ...TIMER_STATES,
  ...TRAIL_STATES,
  ...TRANSFER_STATES,
];

export function getScreenState(name: string) {
  const state = SCREEN_STATES.find((candidate) => candidate.name === name);
  if (!state) throw new Error(`No screen state has the name "${name}"`);
  return state;
}

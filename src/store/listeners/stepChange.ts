import type { UnknownAction } from '@reduxjs/toolkit';

import { dataChanged, journalOpened } from '../events';
import { selectStepLanguage, selectToday, selectUiLanguage } from '../selectors';
import { isAppActivation } from '../slices/device';
import type { RootState } from '../types';

const INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  selectToday,
  selectStepLanguage,
  selectUiLanguage,
  (state) => state.settings.dayStartHour,
  (state) => state.device.locale.timeZone,
];

/** Whether `action` can outdate the step texts and times that reminders and widgets hold. */
export function canChangeDisplayedStep(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    journalOpened.match(action) ||
    isAppActivation(action) ||
    (dataChanged.match(action) && action.payload.includes('Progress')) ||
    INPUT_SELECTORS.some((selectInput) => selectInput(state) !== selectInput(previousState))
  );
}

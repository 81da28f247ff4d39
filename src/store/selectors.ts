import { createSelector } from '@reduxjs/toolkit';

import {
  STEP_LANGUAGES,
  UI_LANGUAGES,
  type StepLanguage,
  type UiLanguage,
} from '../constants/languages';
import { matchLanguage } from '../domain/language';
import { getLocalDate } from '../domain/localDate';
import { getSkyPhase } from '../domain/sky';
import { createFormatters } from '../i18n/formatters';
import type { DeviceLocale } from '../types/services/system';
import type { Settings } from '../types/settings';
import type { LocalDate } from '../types/time';

import type { RootState, StoreContext } from './types';

export const selectSettings = (state: RootState): Settings => state.settings;

export const selectDeviceLocale = (state: RootState): DeviceLocale => state.device.locale;

const selectClockMs = (state: RootState): number => state.device.clockMs;

/** Today's date for rendering. It follows the clock minute by minute. */
export const selectToday = createSelector([selectClockMs, selectSettings], (clockMs, settings) =>
  getLocalDate(clockMs, settings.dayStartHour),
);

/** Today's date for writes and listeners. It reads the clock, so it also holds in the background. */
export function getToday({
  services,
  getState,
}: Pick<StoreContext, 'services' | 'getState'>): LocalDate {
  return getLocalDate(services.clock.getNowMs(), getState().settings.dayStartHour);
}

export const selectSkyPhase = createSelector([selectClockMs], getSkyPhase);

export const selectUiLanguage = createSelector(
  [selectSettings, selectDeviceLocale],
  (settings, locale): UiLanguage =>
    settings.uiLanguage ?? matchLanguage(locale.languageTags, UI_LANGUAGES),
);

export const selectStepLanguage = createSelector(
  [selectSettings, selectDeviceLocale],
  (settings, locale): StepLanguage =>
    settings.stepLanguage ?? matchLanguage(locale.languageTags, STEP_LANGUAGES),
);

export const selectFormatters = createSelector(
  [selectUiLanguage, selectDeviceLocale],
  createFormatters,
);

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { UiLanguage } from '../../src/constants/languages';
import { getTranslator } from '../../src/i18n';
import { openScenario } from '../support/phone';

/** Long enough for a debounced query or a sheet's transition. */
const TRANSITION_MS = 400;

/** One state of one screen. The screenshots and the accessibility and layout scans visit each. */
export interface ScreenState {
  name: string;
  scenario: string;
  time?: string;
  /** Leads from the app's first screen to the state, in the language of `t`. */
  open?: (page: Page, t: TFunction) => Promise<unknown>;
}

export async function openScreenState(page: Page, state: ScreenState, language: UiLanguage) {
  await openScenario(page, state.scenario, state.time);
  await state.open?.(page, getTranslator(language));
  await page.waitForTimeout(TRANSITION_MS);
}

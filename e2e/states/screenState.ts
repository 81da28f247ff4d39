import type { Page } from '@playwright/test';

import type { UiLanguage } from '../../src/constants/languages';
import { getTranslator } from '../../src/i18n';
import { chainActions, type Action } from '../support/actions';
import { openScenario, waitForIdle } from '../support/phone';

/** One state of one screen. The screenshots and the accessibility and layout scans visit each. */
export interface ScreenState {
  name: string;
  scenario: string;
  time?: string;
  /** Leads from the app's first screen to the state. */
  open: Action;
}

export function createState(name: string, scenario: string, ...actions: Action[]): ScreenState {
  return { name, scenario, open: chainActions(...actions) };
}

export async function openScreenState(page: Page, state: ScreenState, language: UiLanguage = 'en') {
  await openScenario(page, state.scenario, state.time);
  await state.open(page, getTranslator(language));
  await waitForIdle(page);
}

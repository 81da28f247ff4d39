import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { press } from '../support/phone';

function createSearchState(name: string, query: string): ScreenState {
  async function open(page: Page, t: TFunction) {
    await press(page, t('tabs.Journal'), 'tab');
    await press(page, t('search.placeholder'));
    await page.getByRole('textbox').fill(query);
  }

  return { name, scenario: 'step-40', open };
}

export const SEARCH_STATES: ScreenState[] = [
  createSearchState('search-start', ''),
  createSearchState('search-results', 'quiet'),
  createSearchState('search-empty', 'xylophone'),
  createSearchState('search-too-long', 'quiet '.repeat(40)),
];

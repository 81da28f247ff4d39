import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { press, pressRow } from '../support/phone';

const openMap = (page: Page, t: TFunction) => press(page, t('tabs.Trail'), 'tab');
const openYear = (page: Page, t: TFunction) => press(page, t('tabs.Year'), 'tab');

export async function findStep(page: Page, t: TFunction, query: string) {
  await openMap(page, t);
  await pressRow(page, t('trail.overview'));
  await page.getByRole('textbox').fill(query);
}

async function openMonth(page: Page, t: TFunction) {
  await openYear(page, t);
  await page.getByTestId('month-2027-09').click();
}

async function openDay(page: Page, t: TFunction) {
  await openMonth(page, t);
  await page.getByTestId('day-2027-09-15').click();
}

export const TRAIL_STATES: ScreenState[] = [
  { name: 'trail-map', scenario: 'step-40', open: openMap },
  { name: 'trail-map-start', scenario: 'empty-journal', open: openMap },
  { name: 'trail-map-summit', scenario: 'one-year-history', open: openMap },
  { name: 'trail-map-complete', scenario: 'course-complete', open: openMap },
  { name: 'trail-overview', scenario: 'step-40', open: (page, t) => findStep(page, t, '') },
  {
    name: 'trail-overview-steps',
    scenario: 'one-year-history',
    async open(page, t) {
      await findStep(page, t, '');
      await pressRow(page, t('trail.showSteps'));
      await page.mouse.wheel(0, 400);
    },
  },
  { name: 'trail-find', scenario: 'step-40', open: (page, t) => findStep(page, t, '190') },
  { name: 'trail-find-empty', scenario: 'step-40', open: (page, t) => findStep(page, t, 'zzzz') },
  { name: 'year-filled', scenario: 'one-year-history', open: openYear },
  { name: 'year-empty', scenario: 'empty-journal', open: openYear },
  {
    name: 'year-switcher',
    scenario: 'one-year-history',
    async open(page, t) {
      await openYear(page, t);
      await pressRow(page, t('year.chooseYear'));
    },
  },
  { name: 'year-month', scenario: 'step-40', open: openMonth },
  { name: 'year-day', scenario: 'step-40', open: openDay },
  { name: 'year-day-empty', scenario: 'empty-journal', open: openDay },
  {
    name: 'year-add-session',
    scenario: 'empty-journal',
    async open(page, t) {
      await openDay(page, t);
      await press(page, t('year.addSession'));
    },
  },
];

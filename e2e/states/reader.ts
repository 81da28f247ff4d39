import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { findStep } from './trail';
import { press, pressRow } from '../support/phone';

const LONG_PRESS_MS = 800;

async function openStep(page: Page, t: TFunction, number: number) {
  await findStep(page, t, String(number));
  await pressRow(page, t('step.label.main', { number }));
}

function scrollToPractice(page: Page, t: TFunction) {
  return page
    .getByRole('heading', { name: t('step.practice') })
    .last()
    .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));
}

export const READER_STATES: ScreenState[] = [
  { name: 'reader-step', scenario: 'step-40', open: (page, t) => openStep(page, t, 1) },
  {
    name: 'reader-set-position',
    scenario: 'step-40',
    async open(page, t) {
      await openStep(page, t, 75);
      await press(page, t('reader.setPosition'));
    },
  },
  {
    name: 'reader-margin-note',
    scenario: 'empty-journal',
    open: (page) => page.getByTestId('paragraph').last().click({ delay: LONG_PRESS_MS }),
  },
  { name: 'reader-review', scenario: 'review-step', open: scrollToPractice },
  { name: 'reader-review-locked', scenario: 'locked', open: scrollToPractice },
  {
    name: 'reader-stage-review',
    scenario: 'step-40',
    async open(page, t) {
      await openStep(page, t, 28);
      await scrollToPractice(page, t);
    },
  },
  {
    name: 'reader-earlier-cycle',
    scenario: 'second-cycle',
    open: (page) =>
      page.getByTestId('today-scroll').evaluate((view) => (view.scrollTop = view.scrollHeight)),
  },
];

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { press, pressRow } from '../support/phone';

async function enterStartingStep(page: Page, t: TFunction, numberText: string) {
  await press(page, t('onboarding.begin'));
  await press(page, t('onboarding.laterStep'), 'radio');
  await page.getByLabel(t('onboarding.stepNumber'), { exact: true }).fill(numberText);
}

function createSettingsState(name: string, getRowTitle: (t: TFunction) => string): ScreenState {
  return {
    name,
    scenario: 'empty-journal',
    async open(page, t) {
      await press(page, t('settings.title'));
      await pressRow(page, getRowTitle(t));
    },
  };
}

export const CORE_STATES: ScreenState[] = [
  { name: 'onboarding-welcome', scenario: 'first-launch', time: '2027-09-16T06:40' },
  {
    name: 'onboarding-language',
    scenario: 'first-launch',
    open: (page, t) => pressRow(page, t('onboarding.stepLanguage')),
  },
  {
    name: 'onboarding-step',
    scenario: 'first-launch',
    open: (page, t) => enterStartingStep(page, t, '40'),
  },
  {
    name: 'onboarding-step-invalid',
    scenario: 'first-launch',
    open: (page, t) => enterStartingStep(page, t, '400'),
  },
  {
    name: 'onboarding-optional',
    scenario: 'first-launch',
    async open(page, t) {
      await enterStartingStep(page, t, '40');
      await press(page, t('common.continue'));
    },
  },
  { name: 'today-day', scenario: 'step-40' },
  { name: 'today-dawn', scenario: 'empty-journal', time: '2027-09-16T06:40' },
  {
    name: 'today-scrolled',
    scenario: 'step-40',
    open: (page) => page.getByTestId('today-scroll').evaluate((view) => (view.scrollTop = 412)),
  },
  {
    name: 'today-done',
    scenario: 'step-40',
    time: '2027-09-16T21:40',
    open: (page, t) => press(page, t('today.markDone')),
  },
  { name: 'today-complete', scenario: 'course-complete', time: '2027-09-16T18:30' },
  {
    name: 'settings-list',
    scenario: 'empty-journal',
    open: (page, t) => press(page, t('settings.title')),
  },
  createSettingsState('settings-target', (t) => t('settings.target')),
  createSettingsState('settings-day-start', (t) => t('settings.dayStart')),
  createSettingsState('settings-reading-size', (t) => t('settings.readingSize')),
  createSettingsState('settings-language', (t) => t('settings.uiLanguage')),
  createSettingsState('settings-about', (t) => t('about.title')),
  {
    name: 'settings-licences',
    scenario: 'empty-journal',
    async open(page, t) {
      await press(page, t('settings.title'));
      await pressRow(page, t('about.title'));
      await pressRow(page, t('about.licences'));
    },
  },
  createSettingsState('settings-restart', (t) => t('settings.restart')),
];

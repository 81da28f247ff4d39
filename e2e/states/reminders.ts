import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { advanceClock, answerPrompt, press, pressRow, setAppStatus } from '../support/phone';

const DAY_MS = 86_400_000;

async function openReminders(page: Page, t: TFunction) {
  await press(page, t('settings.title'));
  await pressRow(page, t('reminders.title'));
}

async function switchMorningOn(page: Page, t: TFunction, isPermissionGranted = true) {
  await openReminders(page, t);
  await press(page, t('reminders.morning.title'), 'switch');
  await answerPrompt(page, isPermissionGranted);
}

async function switchAllOn(page: Page, t: TFunction) {
  await switchMorningOn(page, t);
  await press(page, t('reminders.evening.title'), 'switch');
  await press(page, t('reminders.hourly.title'), 'switch');
  await press(page, t('reminders.chime'), 'switch');
}

async function openWidgets(page: Page, t: TFunction) {
  await press(page, t('settings.title'));
  await pressRow(page, t('widgets.title'));
}

async function failDeviceUpdates(page: Page) {
  await page.evaluate(() => {
    window.previewDevice.reminderScheduler.scheduleError = new Error('Simulated failure');
    window.previewDevice.widgets.publishError = new Error('Simulated failure');
  });
  await setAppStatus(page, 'active');
}

export const REMINDERS_STATES: ScreenState[] = [
  { name: 'reminders-off', scenario: 'empty-journal', open: openReminders },
  { name: 'reminders-on', scenario: 'empty-journal', open: switchAllOn },
  {
    name: 'reminders-denied',
    scenario: 'empty-journal',
    open: (page, t) => switchMorningOn(page, t, false),
  },
  {
    name: 'reminders-error',
    scenario: 'empty-journal',
    async open(page, t) {
      await switchMorningOn(page, t);
      await page
        .getByRole('switch', { name: t('reminders.morning.title'), checked: true })
        .waitFor();
      await failDeviceUpdates(page);
      await press(page, t('reminders.evening.title'), 'switch');
    },
  },
  {
    name: 'reminders-exact-alarm',
    scenario: 'empty-journal',
    async open(page, t) {
      await page.evaluate(() => {
        window.previewDevice.reminderScheduler.hasExactAlarmSetting = true;
      });
      await switchMorningOn(page, t);
    },
  },
  {
    name: 'reminders-time-sheet',
    scenario: 'empty-journal',
    async open(page, t) {
      await switchMorningOn(page, t);
      await pressRow(page, t('reminders.time'));
    },
  },
  {
    name: 'reminders-hour-sheet',
    scenario: 'empty-journal',
    async open(page, t) {
      await switchAllOn(page, t);
      await pressRow(page, t('reminders.until'));
    },
  },
  {
    name: 'reminders-offer-denied',
    scenario: 'first-launch',
    async open(page, t) {
      await press(page, t('onboarding.begin'));
      await press(page, t('common.continue'));
      await press(page, t('reminders.morning.title'), 'switch');
      await answerPrompt(page, false);
    },
  },
  {
    name: 'reminders-widgets',
    scenario: 'step-40',
    async open(page, t) {
      // The scenario's latest practice is yesterday's.
      await advanceClock(page, -DAY_MS);
      await openWidgets(page, t);
    },
  },
  {
    name: 'reminders-widgets-complete',
    scenario: 'course-complete',
    time: '2027-09-16T21:40',
    open: openWidgets,
  },
  {
    name: 'reminders-widgets-error',
    scenario: 'empty-journal',
    time: '2027-09-16T06:40',
    async open(page, t) {
      await failDeviceUpdates(page);
      await openWidgets(page, t);
    },
  },
];

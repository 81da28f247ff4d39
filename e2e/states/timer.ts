import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ScreenState } from './screenState';
import { advanceClock, press, pressRow } from '../support/phone';

type Action = NonNullable<ScreenState['open']>;

async function openSetup(page: Page, t: TFunction) {
  await press(page, t('today.startPractice'));
  await press(page, t('units.minutes', { count: 10 }), 'radio');
}

async function beginPractice(page: Page, t: TFunction) {
  await press(page, t('timer.begin'));
  await press(page, t('timer.notificationOffer.decline'));
  await page.getByRole('button', { name: t('timer.pause'), exact: true }).waitFor();
}

async function selectIntervalBell(page: Page, t: TFunction) {
  await pressRow(page, t('timer.bellTitles.interval'));
  await press(page, t('timer.bells.small_chime'), 'radio');
}

async function selectStartDelay(page: Page, t: TFunction) {
  await pressRow(page, t('timer.bellTitles.start'));
  for (let pressCount = 0; pressCount < 6; pressCount += 1) await press(page, t('common.increase'));
}

/** Makes the next session fail to save: SQLite rejects its null id. */
function breakSessionSave(page: Page) {
  return page.evaluate(() => {
    Object.assign(window.previewDevice.random, { createUuid: () => null });
  });
}

const selectRain: Action = (page, t) => press(page, t('timer.sounds.rain'), 'radio');
const closeSheet: Action = (page, t) => press(page, t('common.done'));
const hideTimer: Action = (page, t) => press(page, t('timer.hide'));
const startCall: Action = (page) => page.evaluate(() => window.previewDevice.audio.startCall());
const advanceMidway: Action = (page) => advanceClock(page, 197_000);
const advanceToEnd: Action = (page) => advanceClock(page, 600_000);

/** A state that `actions` reach from the setup of a 10-minute practice. */
function createState(name: string, ...actions: Action[]): ScreenState {
  return {
    name: `timer-${name}`,
    scenario: 'step-40',
    async open(page, t) {
      for (const action of [openSetup, ...actions]) await action(page, t);
    },
  };
}

export const TIMER_STATES: ScreenState[] = [
  createState('setup', selectRain),
  createState('setup-silent'),
  createState('start-bell', selectStartDelay),
  createState('interval-bell', selectIntervalBell),
  createState('end-bell', (page, t) => pressRow(page, t('timer.bellTitles.end'))),
  createState('notification-offer', (page, t) => press(page, t('timer.begin'))),
  createState('preparing', selectStartDelay, closeSheet, beginPractice),
  createState('running', selectRain, beginPractice, advanceMidway),
  {
    ...createState('paused', beginPractice, advanceMidway, (page, t) =>
      press(page, t('timer.pause')),
    ),
    time: '2027-09-16T21:40',
  },
  createState('sound', selectRain, beginPractice, (page, t) => pressRow(page, t('timer.sound'))),
  createState('instructions', beginPractice, (page, t) => press(page, t('timer.instructions'))),
  createState('audio-error', startCall, beginPractice),
  createState('finished', beginPractice, advanceToEnd, (page, t) =>
    page.getByText(t('timer.prompt')).waitFor(),
  ),
  createState('overtime', beginPractice, advanceToEnd, (page, t) =>
    press(page, t('timer.keepSitting')),
  ),
  createState('too-short', beginPractice, (page, t) => press(page, t('timer.stop'))),
  createState('save-error', breakSessionSave, beginPractice, advanceToEnd),
  createState('bar-running', beginPractice, advanceMidway, hideTimer),
  createState('bar-finished', beginPractice, hideTimer, advanceToEnd),
  createState('bar-save-error', breakSessionSave, beginPractice, hideTimer, advanceToEnd),
];

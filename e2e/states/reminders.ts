import { MS_PER_DAY } from '../../src/constants/time';
import {
  acceptPrompt,
  chainActions,
  openRow,
  openSettingsRow,
  pressControl,
  refusePrompt,
  type Action,
} from '../support/actions';
import { advanceClock, setAppStatus, SKY_TIMES } from '../support/phone';

import { createState, type ScreenState } from './screenState';

const openReminders = openSettingsRow('reminders.title');
const openWidgets = openSettingsRow('widgets.title');
const toggleMorning = pressControl('reminders.morning.title', 'switch');
const toggleEvening = pressControl('reminders.evening.title', 'switch');

const enableMorning = chainActions(openReminders, toggleMorning, acceptPrompt, (page, t) =>
  page.getByRole('switch', { name: t('reminders.morning.title'), checked: true }).waitFor(),
);

const enableAll = chainActions(
  enableMorning,
  toggleEvening,
  pressControl('reminders.hourly.title', 'switch'),
  pressControl('reminders.chime', 'switch'),
);

const failDeviceUpdates: Action = async (page) => {
  await page.evaluate(() => {
    window.previewDevice.reminderScheduler.scheduleError = new Error('Simulated failure');
    window.previewDevice.widgets.publishError = new Error('Simulated failure');
  });
  await setAppStatus(page, 'active');
};

const addExactAlarmSetting: Action = (page) =>
  page.evaluate(() => {
    window.previewDevice.reminderScheduler.hasExactAlarmSetting = true;
  });

/** A scenario's latest practice is yesterday's. */
const rewindToLastPractice: Action = (page) => advanceClock(page, -MS_PER_DAY);

export const REMINDERS_STATES: ScreenState[] = [
  createState('reminders-off', 'empty-journal', openReminders),
  createState('reminders-on', 'empty-journal', enableAll),
  createState('reminders-denied', 'empty-journal', openReminders, toggleMorning, refusePrompt),
  createState('reminders-error', 'empty-journal', enableMorning, failDeviceUpdates, toggleEvening),
  createState('reminders-exact-alarm', 'empty-journal', addExactAlarmSetting, enableMorning),
  createState('reminders-time-sheet', 'empty-journal', enableMorning, openRow('reminders.time')),
  createState('reminders-hour-sheet', 'empty-journal', enableAll, openRow('reminders.until')),
  createState(
    'reminders-offer-denied',
    'first-launch',
    pressControl('onboarding.begin'),
    pressControl('common.continue'),
    toggleMorning,
    refusePrompt,
  ),

  createState('widgets-step', 'step-40', rewindToLastPractice, openWidgets),
  { ...createState('widgets-complete', 'course-complete', openWidgets), time: SKY_TIMES.night },
  {
    ...createState('widgets-error', 'empty-journal', failDeviceUpdates, openWidgets),
    time: SKY_TIMES.dawn,
  },
];

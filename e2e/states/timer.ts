import { chainActions, openRow, pressControl, waitForText, type Action } from '../support/actions';
import { advanceClock, press, SKY_TIMES } from '../support/phone';

import { createState, type ScreenState } from './screenState';

const openSetup = chainActions(pressControl('today.startPractice'), (page, t) =>
  press(page, t('units.minutes', { count: 10 }), 'radio'),
);

const beginPractice = chainActions(
  pressControl('timer.begin'),
  pressControl('timer.notificationOffer.decline'),
  waitForText('timer.pause'),
);

const selectIntervalBell = chainActions(
  openRow('timer.bellTitles.interval'),
  pressControl('timer.bells.small_chime', 'radio'),
);

const selectStartDelay = chainActions(
  openRow('timer.bellTitles.start'),
  ...Array<Action>(6).fill(pressControl('common.increase')),
);

/** SQLite rejects the null id of the next session. */
const failSessionSave: Action = (page) =>
  page.evaluate(() => {
    Object.assign(window.previewDevice.random, { createUuid: () => null });
  });

const selectRain = pressControl('timer.sounds.rain', 'radio');
const hideTimer = pressControl('timer.hide');
const startCall: Action = (page) => page.evaluate(() => window.previewDevice.audio.startCall());
const advanceMidway: Action = (page) => advanceClock(page, 197_000);
const advanceToEnd: Action = (page) => advanceClock(page, 600_000);

/** A state that `actions` reach from the setup of a 10-minute practice. */
function createTimerState(name: string, ...actions: Action[]): ScreenState {
  return createState(name, 'empty-journal', openSetup, ...actions);
}

export const TIMER_STATES: ScreenState[] = [
  createTimerState('timer-setup', selectRain),
  createTimerState('timer-start-bell', selectStartDelay),
  createTimerState('timer-interval-bell', selectIntervalBell),
  createTimerState('timer-end-bell', openRow('timer.bellTitles.end')),
  createTimerState('timer-notification-offer', pressControl('timer.begin')),
  createTimerState('timer-preparing', selectStartDelay, pressControl('common.done'), beginPractice),
  createTimerState('timer-running', selectRain, beginPractice, advanceMidway),
  {
    ...createTimerState('timer-paused', beginPractice, advanceMidway, pressControl('timer.pause')),
    time: SKY_TIMES.night,
  },
  createTimerState('timer-sound', selectRain, beginPractice, openRow('timer.sound')),
  createTimerState('timer-instructions', beginPractice, pressControl('timer.instructions')),
  createTimerState('timer-audio-error', startCall, beginPractice),
  createTimerState('timer-finished', beginPractice, advanceToEnd, waitForText('timer.prompt')),
  createTimerState(
    'timer-overtime',
    beginPractice,
    advanceToEnd,
    pressControl('timer.keepSitting'),
  ),
  createTimerState('timer-too-short', beginPractice, pressControl('timer.stop')),
  createTimerState(
    'timer-save-error',
    failSessionSave,
    beginPractice,
    advanceToEnd,
    waitForText('timer.notSaved'),
  ),
  createTimerState('timer-bar-running', beginPractice, advanceMidway, hideTimer),
  createTimerState(
    'timer-bar-finished',
    beginPractice,
    hideTimer,
    advanceToEnd,
    waitForText('timer.saved'),
  ),
  createTimerState(
    'timer-bar-save-error',
    failSessionSave,
    beginPractice,
    hideTimer,
    advanceToEnd,
    waitForText('timer.notSaved'),
  ),
];

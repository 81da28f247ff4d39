import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../fakes/device';
import { relaunchApp, renderApp } from '../../renderApp';
import { advancePlayback, lockPhoneFor, openTimer, startPractice } from '../../timerActions';
import { advanceTime, backgroundAppFor, flushUpdates, press } from '../../userActions';

import { MINUTE_MS, readSessions, renderRunningTimer } from './timerSetup';

const AUDIO_ERROR_TEXT = 'The sound couldn’t be played.';
const SAVE_ERROR_TEXT = 'Your practice isn’t saved yet';

/** Makes each save of a session fail, and returns the function that removes the fault. */
function injectSaveFault({ sqlite }: FakeDevice) {
  sqlite.beforeStatement = (source) => {
    if (source.includes('INSERT INTO practiceSession')) throw new Error('database or disk is full');
  };
  return () => {
    sqlite.beforeStatement = () => undefined;
  };
}

describe('an audio failure', () => {
  test('at the start is shown, and the practice is still timed and saved', async () => {
    const { device } = await renderApp();
    device.audio.playError = new Error('Session activation failed');
    await startPractice(5);
    expect(screen.getByText(AUDIO_ERROR_TEXT)).toBeOnTheScreen();

    await advanceTime(device, 5 * MINUTE_MS);
    expect(await readSessions(device)).toMatchObject([{ actualSec: 300, completed: 1 }]);
  });

  test('on a locked phone is shown, and the practised time is saved', async () => {
    const { device } = await renderRunningTimer();
    await flushUpdates(() => device.audio.failPlayers(new Error('Decoder failed')));
    await lockPhoneFor(device, 11 * MINUTE_MS);

    expect(screen.getByText(AUDIO_ERROR_TEXT)).toBeOnTheScreen();
    expect(await readSessions(device)).toMatchObject([{ actualSec: 600 }]);
  });

  test('of the end bell leaves it to its notification', async () => {
    const { device, getDeliveredNotificationTimes } = await renderRunningTimer();
    device.audio.playError = new Error('Session activation failed');
    await lockPhoneFor(device, 11 * MINUTE_MS);

    expect(getDeliveredNotificationTimes()).toEqual([610]);
  });

  test('is cleared by "Try again", after which the bell rings on time', async () => {
    const { device, getPlayedBellTimes } = await renderRunningTimer();
    await flushUpdates(() => device.audio.failPlayers(new Error('Decoder failed')));
    await press('Try again');
    await lockPhoneFor(device, 11 * MINUTE_MS);

    expect(screen.queryByText(AUDIO_ERROR_TEXT)).not.toBeOnTheScreen();
    expect(getPlayedBellTimes()).toEqual([600]);
  });

  test('from resuming during an iOS call is cleared on the next activation', async () => {
    const { device } = await renderRunningTimer();
    device.audio.canPlayDuringCall = false;
    await flushUpdates(device.audio.startCall);
    await press('Resume');
    expect(screen.getByText(AUDIO_ERROR_TEXT)).toBeOnTheScreen();

    await flushUpdates(device.audio.endCall);
    await lockPhoneFor(device, MINUTE_MS);
    expect(screen.queryByText(AUDIO_ERROR_TEXT)).not.toBeOnTheScreen();
  });

  test('of a preview is shown', async () => {
    const { device } = await renderApp();
    device.audio.playError = new Error('Session activation failed');
    await openTimer();
    await press('Rain', 'radio');

    expect(screen.getByText(AUDIO_ERROR_TEXT)).toBeOnTheScreen();
  });
});

test('a notification failure is shown, and the bell still rings', async () => {
  const { device } = await renderApp();
  device.reminderScheduler.permissionStatus = 'granted';
  device.reminderScheduler.scheduleError = new Error('Scheduling failed');
  await startPractice(5);
  expect(screen.getByText('The bell couldn’t be set as a notification.')).toBeOnTheScreen();

  await backgroundAppFor(device, 6 * MINUTE_MS);
  expect(device.audio.playedBells.at(-1)?.sound).toBe('temple_bell');
});

describe('a database failure', () => {
  async function renderFailedSave() {
    const { device } = await renderRunningTimer({ minutes: 5 });
    const removeFault = injectSaveFault(device);
    await lockPhoneFor(device, 5 * MINUTE_MS);
    return { device, removeFault };
  }

  test('is shown with its cause', async () => {
    await renderFailedSave();

    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.queryByText(/PRACTICE SAVED/)).not.toBeOnTheScreen();
  });

  test('stays visible above the tabs', async () => {
    await renderFailedSave();
    await press('Back to Today');

    expect(screen.getByText(SAVE_ERROR_TEXT)).toBeOnTheScreen();
  });

  test('keeps the session for "Try again"', async () => {
    const { device, removeFault } = await renderFailedSave();
    removeFault();
    await press('Try again');

    expect(await readSessions(device)).toMatchObject([{ actualSec: 300 }]);
    expect(screen.getByText('STEP 40 · PRACTICE SAVED')).toBeOnTheScreen();
  });

  test('keeps every unsaved session for the next launch', async () => {
    const { device, removeFault } = await renderFailedSave();
    await press('Back to Today');
    await startPractice(10);
    await advancePlayback(device, 10 * MINUTE_MS);
    removeFault();
    await relaunchApp(device);

    expect(await readSessions(device)).toMatchObject([{ actualSec: 300 }, { actualSec: 600 }]);
  });
});

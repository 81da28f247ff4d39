import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import type { FakeDevice } from '../../fakes/device';
import { relaunchApp, renderApp } from '../../renderApp';
import { injectSqlFault, removeSqlFault } from '../../sqlFaults';
import { advancePlayback, lockPhoneFor, openTimer, startPractice } from '../../timerActions';
import { advanceTime, backgroundAppFor, flushUpdates, press } from '../../userActions';

import { readSessions, renderRunningTimer } from './timerSetup';

const AUDIO_ERROR_TEXT = 'The sound couldn’t be played.';
const SAVE_ERROR_TEXT = 'Your practice isn’t saved yet';

describe('an audio failure', () => {
  describe('at the start', () => {
    let device: FakeDevice;

    beforeEach(async () => {
      ({ device } = await renderApp());
      device.audio.playError = new Error('Session activation failed');
      await startPractice(5);
    });

    test('is shown', () => {
      expect(screen.getByText(AUDIO_ERROR_TEXT)).toBeOnTheScreen();
    });

    test('still times and saves the practice', async () => {
      await advanceTime(device, 5 * MS_PER_MINUTE);

      expect(await readSessions(device)).toMatchObject([{ actualSec: 300, completed: 1 }]);
    });
  });

  describe('on a locked phone', () => {
    let device: FakeDevice;

    beforeEach(async () => {
      ({ device } = await renderRunningTimer());
      await flushUpdates(() => device.audio.failPlayers(new Error('Decoder failed')));
      await lockPhoneFor(device, 11 * MS_PER_MINUTE);
    });

    test('is shown', () => {
      expect(screen.getByText(AUDIO_ERROR_TEXT)).toBeOnTheScreen();
    });

    test('still saves the practised time', async () => {
      expect(await readSessions(device)).toMatchObject([{ actualSec: 600 }]);
    });
  });

  test('of the end bell leaves it to its notification', async () => {
    const { device, getDeliveredNotificationTimes } = await renderRunningTimer();
    device.audio.playError = new Error('Session activation failed');
    await lockPhoneFor(device, 11 * MS_PER_MINUTE);

    expect(getDeliveredNotificationTimes()).toEqual([610]);
  });

  test('is cleared by "Try again", after which the bell rings on time', async () => {
    const { device, getPlayedBellTimes } = await renderRunningTimer();
    await flushUpdates(() => device.audio.failPlayers(new Error('Decoder failed')));
    await press('Try again');
    await lockPhoneFor(device, 11 * MS_PER_MINUTE);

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
    await lockPhoneFor(device, MS_PER_MINUTE);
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

describe('a notification failure', () => {
  let device: FakeDevice;

  beforeEach(async () => {
    ({ device } = await renderApp());
    device.reminderScheduler.permissionStatus = 'granted';
    device.reminderScheduler.scheduleError = new Error('Scheduling failed');
    await startPractice(5);
  });

  test('is shown', () => {
    expect(screen.getByText('The bell couldn’t be set as a notification.')).toBeOnTheScreen();
  });

  test('still rings the bell', async () => {
    await backgroundAppFor(device, 6 * MS_PER_MINUTE);

    expect(device.audio.playedBells.at(-1)?.sound).toBe('temple_bell');
  });
});

describe('a database failure', () => {
  async function renderFailedSave() {
    const { device } = await renderRunningTimer({ minutes: 5 });
    injectSqlFault(device, { sqlFragment: 'INSERT INTO practiceSession' });
    await lockPhoneFor(device, 5 * MS_PER_MINUTE);
    return device;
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
    const device = await renderFailedSave();
    removeSqlFault(device);
    await press('Try again');

    expect(await readSessions(device)).toMatchObject([{ actualSec: 300 }]);
    expect(screen.getByText('STEP 40 · PRACTICE SAVED')).toBeOnTheScreen();
  });

  test('keeps every unsaved session for the next launch', async () => {
    const device = await renderFailedSave();
    await press('Back to Today');
    await startPractice(10);
    await advancePlayback(device, 10 * MS_PER_MINUTE);
    removeSqlFault(device);
    await relaunchApp(device);

    expect(await readSessions(device)).toMatchObject([{ actualSec: 300 }, { actualSec: 600 }]);
  });
});

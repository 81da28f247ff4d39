import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/constants/time';
import { selectPracticeEndMs } from '../../../src/store/slices/timer';
import { relaunchApp } from '../../renderApp';
import { advancePlayback, lockPhoneFor } from '../../timerActions';
import { backgroundAppFor, flushUpdates, press, setAppStatus } from '../../userActions';

import { readSessions, renderRunningTimer } from './timerSetup';

const EVERY_MINUTE = { intervalBell: 'small_chime', intervalMinutes: 1 } as const;

describe('bells', () => {
  test('20 minutes with no sound and notifications denied rings once, at 20:00', async () => {
    const { device, getPlayedBellTimes } = await renderRunningTimer({
      minutes: 20,
      permission: 'denied',
      preferences: { sound: 'none' },
    });
    // Status events are not aligned with the timer's seconds.
    device.clock.advance(240);
    await setAppStatus(device, 'background');
    await advancePlayback(device, 25 * MS_PER_MINUTE);

    expect(getPlayedBellTimes()).toEqual([1200.24]);
  });

  test('120 minutes with 1-minute intervals rings each bell once', async () => {
    const { device, getPlayedBellTimes, getDeliveredNotificationTimes } = await renderRunningTimer({
      minutes: 120,
      preferences: { startBell: 'gong', ...EVERY_MINUTE },
    });
    await lockPhoneFor(device, 121 * MS_PER_MINUTE);

    expect(getPlayedBellTimes()).toEqual(Array.from({ length: 121 }, (_, minute) => minute * 60));
    expect(device.audio.playedBells.map(({ sound }) => sound)).toEqual([
      'gong',
      ...Array(119).fill('small_chime'),
      'temple_bell',
    ]);
    expect(getDeliveredNotificationTimes()).toEqual([]);
  });

  test('a start delay postpones the start bell and the end bell', async () => {
    const { device, getPlayedBellTimes } = await renderRunningTimer({
      minutes: 5,
      preferences: { startBell: 'gong', startDelaySec: 15 },
    });
    await lockPhoneFor(device, 6 * MS_PER_MINUTE);

    expect(getPlayedBellTimes()).toEqual([15, 315]);
  });

  test('the end bell rings to its end after the background sound has faded out', async () => {
    const { device } = await renderRunningTimer({ minutes: 5, preferences: { sound: 'rain' } });
    await setAppStatus(device, 'background');

    await advancePlayback(device, 5 * MS_PER_MINUTE + 20 * MS_PER_SECOND);
    expect(device.audio.getAudibleSounds()).toEqual({ temple_bell: 1 });

    await advancePlayback(device, 5 * MS_PER_SECOND);
    expect(device.audio.getPlayerCount()).toBe(0);
  });
});

describe('pause and stop', () => {
  test('a pause of 3 minutes moves the end by 3 minutes', async () => {
    const { device, getPlayedBellTimes } = await renderRunningTimer();
    await lockPhoneFor(device, 4 * MS_PER_MINUTE);
    await press('Pause');
    await lockPhoneFor(device, 3 * MS_PER_MINUTE);
    await press('Resume');
    await lockPhoneFor(device, 7 * MS_PER_MINUTE);

    expect(getPlayedBellTimes()).toEqual([780]);
    expect(await readSessions(device)).toMatchObject([{ actualSec: 600, completed: 1 }]);
  });

  test('a paused timer has no pending notification', async () => {
    const { getPendingNotificationTimes } = await renderRunningTimer({ preferences: EVERY_MINUTE });
    await press('Pause');

    expect(getPendingNotificationTimes()).toEqual([]);
  });

  test('the end of reminder suppression moves on resuming, and not before', async () => {
    const { device, store } = await renderRunningTimer({ preferences: EVERY_MINUTE });
    await lockPhoneFor(device, 4 * MS_PER_MINUTE);
    await press('Pause');
    await lockPhoneFor(device, 3 * MS_PER_MINUTE);
    expect(selectPracticeEndMs(store.getState())).toBe(Date.parse('2027-03-08T09:10'));

    await press('Resume');
    expect(selectPracticeEndMs(store.getState())).toBe(Date.parse('2027-03-08T09:13'));
  });

  test('Stop leaves nothing playing or pending after its 2-second fade', async () => {
    const { device, getPendingNotificationTimes } = await renderRunningTimer({
      preferences: { sound: 'rain', ...EVERY_MINUTE },
    });
    await lockPhoneFor(device, 61 * MS_PER_SECOND);
    await press('Stop');
    await advancePlayback(device, 2 * MS_PER_SECOND);

    expect(device.audio.getPlayerCount()).toBe(0);
    expect(getPendingNotificationTimes()).toEqual([]);
  });

  test('Stop during a pause releases every player at once', async () => {
    const { device } = await renderRunningTimer({ preferences: { sound: 'rain' } });
    await press('Pause');
    await lockPhoneFor(device, MS_PER_MINUTE);
    await press('Stop');

    expect(device.audio.getPlayerCount()).toBe(0);
  });
});

describe('a phone call', () => {
  test('pauses the timer', async () => {
    const { device } = await renderRunningTimer();
    await lockPhoneFor(device, MS_PER_MINUTE);
    await flushUpdates(device.audio.startCall);
    await lockPhoneFor(device, 20 * MS_PER_MINUTE);

    expect(screen.getByLabelText('9:00, Paused')).toBeOnTheScreen();
  });

  test('resumes the timer and its sound when it ends', async () => {
    const { device } = await renderRunningTimer({ preferences: { sound: 'rain' } });
    await flushUpdates(device.audio.startCall);
    await lockPhoneFor(device, 2 * MS_PER_MINUTE);
    await flushUpdates(device.audio.endCall);
    await lockPhoneFor(device, MS_PER_MINUTE);

    expect(screen.getByLabelText('9:00, of 10 minutes')).toBeOnTheScreen();
    expect(device.audio.getAudibleSounds()).toEqual({ rain: 0.5 });
  });

  test('does not resume a timer that the user paused before it', async () => {
    const { device } = await renderRunningTimer();
    await press('Pause');
    await flushUpdates(device.audio.startCall);
    await flushUpdates(device.audio.endCall);
    await lockPhoneFor(device, MS_PER_MINUTE);

    expect(screen.getByLabelText('10:00, Paused')).toBeOnTheScreen();
  });

  test('does not resume a timer that the user paused during it', async () => {
    const { device } = await renderRunningTimer({ preferences: { sound: 'rain' } });
    await flushUpdates(device.audio.startCall);
    await press('Resume');
    await press('Pause');
    await flushUpdates(device.audio.endCall);
    await lockPhoneFor(device, MS_PER_MINUTE);

    expect(screen.getByLabelText('10:00, Paused')).toBeOnTheScreen();
    expect(device.audio.getAudibleSounds()).toEqual({});
  });

  test('pauses the timer on activation when its status event was lost', async () => {
    const { device } = await renderRunningTimer();
    device.audio.areEventsDropped = true;
    await flushUpdates(device.audio.startCall);
    await backgroundAppFor(device, MS_PER_MINUTE);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('a suspended app', () => {
  test('has notifications for six interval bells and the end bell, each 10 seconds late', async () => {
    const { device, getPendingNotificationTimes } = await renderRunningTimer({
      preferences: EVERY_MINUTE,
    });
    await lockPhoneFor(device, MS_PER_MINUTE);

    expect(getPendingNotificationTimes()).toEqual([130, 190, 250, 310, 370, 430, 610]);
  });

  test('rings the end bell as a notification, and does not play it again', async () => {
    const { device, getPlayedBellTimes } = await renderRunningTimer();
    await backgroundAppFor(device, 15 * MS_PER_MINUTE);

    expect(device.reminderScheduler.getDeliveredItems()).toMatchObject([
      { title: 'Practice complete', body: 'Step 40', channel: { sound: 'temple_bell.wav' } },
    ]);
    expect(getPlayedBellTimes()).toEqual([]);
  });

  test.each([
    { lateSec: 8, expectedPlayed: [608], expectedDelivered: [] },
    { lateSec: 9, expectedPlayed: [], expectedDelivered: [610] },
  ])('rings once when it resumes $lateSec seconds after the end', async (testCase) => {
    const { device, getPlayedBellTimes, getDeliveredNotificationTimes } =
      await renderRunningTimer();
    await backgroundAppFor(device, 10 * MS_PER_MINUTE + testCase.lateSec * MS_PER_SECOND);
    await advancePlayback(device, MS_PER_MINUTE);

    expect(getPlayedBellTimes()).toEqual(testCase.expectedPlayed);
    expect(getDeliveredNotificationTimes()).toEqual(testCase.expectedDelivered);
  });

  test('plays only the end bell late when notifications are denied', async () => {
    const { device } = await renderRunningTimer({
      permission: 'denied',
      preferences: EVERY_MINUTE,
    });
    await backgroundAppFor(device, 15 * MS_PER_MINUTE);

    expect(device.audio.playedBells).toMatchObject([{ sound: 'temple_bell' }]);
  });
});

describe('a killed app', () => {
  test('saves one session of the planned length for its start date three days later', async () => {
    const { device } = await renderRunningTimer();
    await lockPhoneFor(device, 2 * MS_PER_MINUTE);
    await relaunchApp(device, '2027-03-11T09:00');
    await relaunchApp(device);

    expect(await readSessions(device)).toMatchObject([{ localDate: '2027-03-08', actualSec: 600 }]);
    expect(device.audio.playedBells).toEqual([]);
  });

  test('does not count the time after a call paused it in the background', async () => {
    const { device } = await renderRunningTimer();
    await setAppStatus(device, 'background');
    await advancePlayback(device, 2 * MS_PER_MINUTE);
    await flushUpdates(device.audio.startCall);
    await relaunchApp(device, '2027-03-11T09:00');

    expect(await readSessions(device)).toMatchObject([{ actualSec: 120, completed: 0 }]);
  });

  test('discards a practice of under 30 seconds', async () => {
    const { device } = await renderRunningTimer();
    await relaunchApp(device, '2027-03-08T09:00:29');

    expect(await readSessions(device)).toEqual([]);
  });

  test('cancels its bell notifications on the next launch', async () => {
    const { device, getPendingNotificationTimes } = await renderRunningTimer();
    await relaunchApp(device, '2027-03-08T09:05');

    expect(getPendingNotificationTimes()).toEqual([]);
  });

  test('keeps the whole minutes of overtime before the kill', async () => {
    const { device } = await renderRunningTimer({ minutes: 5 });
    await lockPhoneFor(device, 5 * MS_PER_MINUTE);
    await press('Keep sitting');
    await lockPhoneFor(device, 2.5 * MS_PER_MINUTE);
    await relaunchApp(device, '2027-03-11T09:00');

    expect(await readSessions(device)).toMatchObject([{ actualSec: 420 }]);
  });
});

describe('Keep sitting', () => {
  test('extends the same session', async () => {
    const { device } = await renderRunningTimer({ minutes: 5 });
    await lockPhoneFor(device, 6 * MS_PER_MINUTE);
    await press('Keep sitting');
    await lockPhoneFor(device, 4 * MS_PER_MINUTE);
    expect(screen.getByLabelText('9:00, Still sitting')).toBeOnTheScreen();

    await press('Stop');
    expect(await readSessions(device)).toMatchObject([
      { plannedSec: 300, actualSec: 540, completed: 1 },
    ]);
  });

  test('ends with a bell at 120 minutes in all', async () => {
    const { device, getPlayedBellTimes } = await renderRunningTimer({ minutes: 5 });
    await lockPhoneFor(device, 5 * MS_PER_MINUTE);
    await press('Keep sitting');
    await lockPhoneFor(device, 120 * MS_PER_MINUTE);

    expect(getPlayedBellTimes()).toEqual([300, 7200]);
    expect(screen.getByText('120 quiet minutes')).toBeOnTheScreen();
    expect(screen.queryByText('Keep sitting')).not.toBeOnTheScreen();
  });
});

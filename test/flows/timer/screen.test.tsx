import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/constants/time';
import { getStep } from '../../../src/i18n/steps';
import { readEntries, typeEntryText } from '../../journalActions';
import { relaunchApp, renderApp } from '../../renderApp';
import { advancePlayback, lockPhoneFor, openTimer, setDuration } from '../../timerActions';
import { flushUpdates, press, setAppStatus } from '../../userActions';

import { readSessions, renderRunningTimer } from './timerSetup';

const STEP_40 = getStep({ series: 'main', number: 40 }, 'en');

async function renderSetup() {
  const app = await renderApp();
  await openTimer();
  return app;
}

function setVolume(percent: number) {
  return flushUpdates(() => fireEvent(screen.getByLabelText('Volume'), 'valueChange', percent));
}

describe('setup', () => {
  test('takes its duration from the step', async () => {
    await renderSetup();

    expect(screen.getByTestId('timer-minutes')).toHaveTextContent(`${STEP_40.suggestedMinutes}`);
  });

  test('allows no duration under 1 minute', async () => {
    await renderSetup();
    await setDuration(1);

    expect(screen.getByRole('button', { name: 'Decrease' })).toBeDisabled();
  });

  test('plays only the bell that was chosen last', async () => {
    const { device } = await renderSetup();
    await press(/^End bell/);
    await press('Gong', 'radio');
    await press('Small chime', 'radio');
    await advancePlayback(device, 2 * MS_PER_SECOND);

    expect(device.audio.getAudibleSounds()).toEqual({ small_chime: 1 });
  });

  test('plays a chosen background sound at its volume for a few seconds', async () => {
    const { device } = await renderSetup();
    await press('Birds', 'radio');
    await setVolume(80);
    await advancePlayback(device, 3 * MS_PER_SECOND);
    expect(device.audio.getAudibleSounds()).toEqual({ birds: 0.8 });

    await advancePlayback(device, 7 * MS_PER_SECOND);
    expect(device.audio.getPlayerCount()).toBe(0);
  });

  test('stops its preview when it is closed', async () => {
    const { device } = await renderSetup();
    await press('Wind', 'radio');
    await press('Close');
    await advancePlayback(device, 2 * MS_PER_SECOND);

    expect(device.audio.getPlayerCount()).toBe(0);
  });

  test('remembers the bells, the sound and the volume after a relaunch', async () => {
    const { device } = await renderSetup();
    await press(/^Interval bell/);
    await press('Gong', 'radio');
    await press('Increase');
    await press('Done');
    await press('Stream', 'radio');
    await setVolume(25);
    await setAppStatus(device, 'background');
    await relaunchApp(device);
    await openTimer();

    expect(screen.getByLabelText('Interval bell, Every 6 min')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Stream' })).toBeChecked();
    expect(screen.getByLabelText('Volume')).toHaveProp('value', 25);
  });
});

describe('the offer of bell notifications', () => {
  test('schedules the end bell when accepted', async () => {
    const { device } = await renderSetup();
    await press('Begin');
    await press('Allow');

    expect(device.reminderScheduler.getPendingItems()).toMatchObject([
      { title: 'Practice complete' },
    ]);
  });

  test('begins the practice when the system prompt is refused', async () => {
    const { device } = await renderSetup();
    device.reminderScheduler.answerPrompt = async () => 'denied';
    await press('Begin');
    await press('Allow');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('is made only once', async () => {
    await renderSetup();
    await press('Begin');
    await press('Not now');
    await press('Stop');
    await press('Begin');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a running timer', () => {
  test('counts down the start delay first', async () => {
    const { device } = await renderRunningTimer({ preferences: { startDelaySec: 30 } });
    await lockPhoneFor(device, 10 * MS_PER_SECOND);

    expect(screen.getByLabelText('0:20, Settle in')).toBeOnTheScreen();
  });

  test('shows the practice instructions', async () => {
    await renderRunningTimer();
    await press('Practice instructions');

    expect(screen.getByText(STEP_40.practice[0])).toBeOnTheScreen();
  });

  test('cross-fades to another background sound', async () => {
    const { device } = await renderRunningTimer({ preferences: { sound: 'rain', volume: 1 } });
    await advancePlayback(device, 5 * MS_PER_SECOND);
    await press('Sound, Rain');
    await press('Wind', 'radio');

    await advancePlayback(device, MS_PER_SECOND);
    expect(device.audio.getAudibleSounds()).toEqual({ rain: 0.5, wind: 0.625 });

    await advancePlayback(device, MS_PER_SECOND);
    expect(device.audio.getAudibleSounds()).toEqual({ wind: 1 });
  });

  test('counts for the date on which it began', async () => {
    const { device } = await renderRunningTimer({ time: '2027-03-08T23:55' });
    await lockPhoneFor(device, 10 * MS_PER_MINUTE);

    expect(await readSessions(device)).toMatchObject([{ localDate: '2027-03-08' }]);
  });

  test('ends with a summary and the total of the day', async () => {
    const { device } = await renderRunningTimer();
    await advancePlayback(device, 10 * MS_PER_MINUTE);

    expect(screen.getByText('10 quiet minutes')).toBeOnTheScreen();
    expect(screen.getByText('10 of 15 minutes today')).toBeOnTheScreen();
  });
});

test('"Write now" links the entry to the step and the practice', async () => {
  const { device } = await renderRunningTimer({ minutes: 5 });
  await advancePlayback(device, 5 * MS_PER_MINUTE);
  await press('Write now');
  await typeEntryText('The rain slowed.');
  await press('Back');

  const [session] = await readSessions(device);
  expect(await readEntries(device)).toMatchObject([{ stepNumber: 40, sessionId: session.id }]);
});

describe('a hidden timer', () => {
  test('keeps counting in a bar that leads back to it', async () => {
    const { device } = await renderRunningTimer();
    await press('Hide the timer');
    await lockPhoneFor(device, MS_PER_MINUTE);
    expect(screen.getByText('9:00')).toBeOnTheScreen();

    await press('Return to the timer');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('offers "Write now" above the tabs when it finishes', async () => {
    const { device } = await renderRunningTimer({ minutes: 5 });
    await press('Hide the timer');
    await advancePlayback(device, 5 * MS_PER_MINUTE);

    expect(screen.getByText('Practice saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write now' })).toBeOnTheScreen();
  });

  test('does not replace the next setup with its summary', async () => {
    const { device } = await renderRunningTimer({ minutes: 5 });
    await press('Hide the timer');
    await advancePlayback(device, 5 * MS_PER_MINUTE);
    await openTimer();

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { remindersRestored } from '../../../src/store/slices/reminders';
import {
  formatNotificationTime,
  openReminders,
  renderAppWithReminders,
} from '../../reminderActions';
import { relaunchApp, renderApp } from '../../renderApp';
import {
  backgroundAppFor,
  flushUpdates,
  pickDateTime,
  press,
  setAppStatus,
} from '../../userActions';

const SCHEDULING_ERROR_TEXT = 'Your reminders couldn’t be set.';
const PERMISSION_BANNER_TEXT = 'Notifications are turned off';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

describe('the Reminders screen', () => {
  test('nothing is scheduled or requested until the user asks', async () => {
    const { device } = await renderApp();
    await openReminders();

    expect(device.reminderScheduler.permissionStatus).toBe('undetermined');
    expect(await device.reminderScheduler.getPending()).toEqual([]);
  });

  test('a new morning time moves the reminder', async () => {
    const { device } = await renderAppWithReminders({ morningOn: true });
    await openReminders();
    await press('Time, 07:00');
    await pickDateTime('2027-03-08T06:45');

    expect(device.reminderScheduler.getPendingItems().map(formatNotificationTime)).toEqual([
      '2027-03-09 06:45',
    ]);
  });

  test('switching one reminder off leaves the other pending', async () => {
    const { device } = await renderAppWithReminders({ morningOn: true, hourlyOn: true });
    await openReminders();
    await press('Hourly', 'switch');

    expect(await device.reminderScheduler.getPending()).toEqual(['morning-daily']);
  });

  test('Settings counts the reminders that are on, also after a relaunch', async () => {
    const { device } = await renderApp();
    await openReminders();
    await press('Morning', 'switch');
    await press('Evening', 'switch');
    await setAppStatus(device, 'background');
    await relaunchApp(device);
    await press('Settings');

    expect(screen.getByRole('button', { name: 'Reminders, 2 on' })).toBeOnTheScreen();
  });

  test('rapid toggling during a slow call leaves exactly the final choice pending', async () => {
    const { device } = await renderAppWithReminders({});
    const scheduler = device.reminderScheduler;
    await openReminders();
    const { schedule } = scheduler;
    jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async (items) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await schedule(items);
    });
    for (const name of ['Hourly', 'Morning', 'Hourly', 'Morning', 'Morning']) {
      await flushUpdates(() => fireEvent.press(getSwitch(name)));
    }
    await flushUpdates(() => jest.advanceTimersByTimeAsync(1000));

    expect(await scheduler.getPending()).toEqual(['morning-daily']);
    expect(getSwitch('Morning')).toBeChecked();
    expect(getSwitch('Hourly')).not.toBeChecked();
  });

  test('resetting the settings cancels every reminder', async () => {
    const { device, store } = await renderAppWithReminders({ morningOn: true, hourlyOn: true });
    await flushUpdates(() => store.dispatch(remindersRestored(null)));

    expect(await device.reminderScheduler.getPending()).toEqual([]);
  });

  test('the exact-alarm setting is offered where the system has it', async () => {
    const { device } = await renderAppWithReminders({ morningOn: true });
    device.reminderScheduler.hasExactAlarmSetting = true;
    await openReminders();
    await press(/^Get reminders on time/);

    expect(device.reminderScheduler.openedSettingsPages).toEqual(['exactAlarm']);
  });
});

describe('a scheduling failure', () => {
  async function failEveningSwitch() {
    const { device } = await renderAppWithReminders({ morningOn: true });
    await openReminders();
    device.reminderScheduler.scheduleError = new Error('Simulated failure');
    await press('Evening', 'switch');
    return device;
  }

  test('shows an error and leaves the switch off', async () => {
    await failEveningSwitch();

    expect(screen.getByText(SCHEDULING_ERROR_TEXT)).toBeOnTheScreen();
    expect(getSwitch('Evening')).not.toBeChecked();
  });

  test('keeps the reminders that were already pending', async () => {
    const device = await failEveningSwitch();

    expect(await device.reminderScheduler.getPending()).toEqual(['morning-daily']);
  });

  test('removes the items that were scheduled before it', async () => {
    const { device } = await renderApp();
    const scheduler = device.reminderScheduler;
    const { schedule } = scheduler;
    jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async (items) => {
      await schedule(items.slice(0, 3));
      throw new Error('Simulated failure');
    });
    await openReminders();
    await press('Hourly', 'switch');

    expect(await scheduler.getPending()).toEqual([]);
  });

  test.each([
    ['Try again', 'button'],
    ['Evening', 'switch'],
  ])('on activation shows a banner until "%s" succeeds', async (name, role) => {
    const { device } = await renderAppWithReminders({ morningOn: true });
    device.reminderScheduler.scheduleError = new Error('Simulated failure');
    await backgroundAppFor(device, 1000);
    await openReminders();
    expect(screen.getByText(SCHEDULING_ERROR_TEXT)).toBeOnTheScreen();

    device.reminderScheduler.scheduleError = null;
    await press(name, role);
    expect(screen.queryByText(SCHEDULING_ERROR_TEXT)).toBeNull();
  });
});

describe('the notification permission', () => {
  async function revokePermission() {
    const { device } = await renderAppWithReminders({ morningOn: true });
    await openReminders();
    device.reminderScheduler.permissionStatus = 'denied';
    await backgroundAppFor(device, 1000);
    return device;
  }

  test('a switch stays off while the prompt is open', async () => {
    const { device } = await renderApp();
    device.reminderScheduler.answerPrompt = () => new Promise(() => undefined);
    await openReminders();
    await press('Morning', 'switch');

    expect(getSwitch('Morning')).not.toBeChecked();
  });

  test('a refusal shows the banner although the system could ask again', async () => {
    const { device } = await renderApp();
    device.reminderScheduler.requestPermission = async () => 'denied';
    await openReminders();
    await press('Morning', 'switch');

    expect(screen.getByText(PERMISSION_BANNER_TEXT)).toBeOnTheScreen();
  });

  test('revoking it shows the banner and turns the switches off', async () => {
    await revokePermission();

    expect(screen.getByText(PERMISSION_BANNER_TEXT)).toBeOnTheScreen();
    expect(getSwitch('Morning')).not.toBeChecked();
  });

  test('the banner opens the system settings', async () => {
    const device = await revokePermission();
    await press('Open settings');

    expect(device.reminderScheduler.openedSettingsPages).toEqual(['permission']);
  });

  test('granting it again removes the banner and resumes the chosen reminders', async () => {
    const device = await revokePermission();
    device.reminderScheduler.permissionStatus = 'granted';
    await backgroundAppFor(device, 1000);

    expect(screen.queryByText(PERMISSION_BANNER_TEXT)).toBeNull();
    expect(getSwitch('Morning')).toBeChecked();
    expect(await device.reminderScheduler.getPending()).toEqual(['morning-daily']);
  });
});

describe('the offer in onboarding', () => {
  async function openOffer() {
    const { device } = await renderApp({ progress: null });
    await press('Begin');
    await press('Continue');
    return device;
  }

  test('a chosen reminder is scheduled with the starting step', async () => {
    const device = await openOffer();
    await press('Morning', 'switch');
    await press('Go to step 1');

    expect(device.reminderScheduler.getPendingItems()).toMatchObject([
      { title: 'Step 1', body: 'Let the ground take your weight' },
    ]);
  });

  test('a refusal shows the banner and leaves the switch off', async () => {
    const device = await openOffer();
    device.reminderScheduler.answerPrompt = async () => 'denied';
    await press('Morning', 'switch');

    expect(screen.getByText(PERMISSION_BANNER_TEXT)).toBeOnTheScreen();
    expect(getSwitch('Morning')).not.toBeChecked();
  });
});

import { screen } from '@testing-library/react-native';

import { seedEntry } from '../../fixtures/records';
import { relaunchApp, renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { readTable } from '../../testDevice';
import { advanceTime, press, setAppStatus } from '../../userActions';

test('a new daily target survives a kill in the background', async () => {
  const { device } = await renderApp();
  await openSettingsRow(/^Daily target/);
  await press('20 minutes', 'radio');
  await setAppStatus(device, 'background');
  await relaunchApp(device);

  expect(screen.getByLabelText('0 of 20 minutes today')).toBeOnTheScreen();
});

test('the daily target cannot go under 5 minutes', async () => {
  await renderApp({ settings: { targetMinutes: 5 } });
  await openSettingsRow(/^Daily target/);

  expect(screen.getByRole('button', { name: 'Decrease' })).toBeDisabled();
});

test('a restart shows step 1 and keeps the journal', async () => {
  const { device } = await renderApp({ seed: seedEntry });
  await openSettingsRow(/^Restart from Step 1/);
  await press('Begin again');

  expect(screen.getByText('STEP 1 · VALLEY MEADOW')).toBeOnTheScreen();
  expect(await readTable(device, 'journalEntry')).toHaveLength(1);
});

test('a cancelled restart changes nothing', async () => {
  const { device } = await renderApp();
  await openSettingsRow(/^Restart from Step 1/);
  await press('Cancel');

  expect(await readTable(device, 'progress')).toMatchObject([{ currentNumber: 40 }]);
});

test('a restart skips the cycle numbers of restored records', async () => {
  const seed = (sql) => seedEntry(sql, { stepNumber: 1, cycleNumber: 2 });
  const { device } = await renderApp({ seed });
  await openSettingsRow(/^Restart from Step 1/);
  await press('Begin again');

  expect(await readTable(device, 'progress')).toMatchObject([{ cycleNumber: 3 }]);
});

describe('after a launch that could not read the settings', () => {
  async function relaunchWithReadError() {
    const { device } = await renderApp({ settings: { targetMinutes: 25 } });
    device.settingsStorage.error = new Error('database is locked');
    await relaunchApp(device);
    device.settingsStorage.error = null;
    await advanceTime(device, 1000);
    return device;
  }

  test('the next launch has the stored settings', async () => {
    const { store } = await relaunchApp(await relaunchWithReadError());

    expect(store.getState().settings.targetMinutes).toBe(25);
  });

  test('a changed setting is stored', async () => {
    const device = await relaunchWithReadError();
    await openSettingsRow(/^Daily target/);
    await press('20 minutes', 'radio');
    await advanceTime(device, 1000);
    const { store } = await relaunchApp(device);

    expect(store.getState().settings.targetMinutes).toBe(20);
  });
});

describe('after a setting could not be stored', () => {
  let device;
  beforeEach(async () => {
    ({ device } = await renderApp());
    await openSettingsRow(/^Daily target/);
    device.settingsStorage.error = new Error('database or disk is full');
    await press('20 minutes', 'radio');
    await advanceTime(device, 1000);
  });

  test('the failure is shown', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });

  test('the write is retried when the app is backgrounded', async () => {
    device.settingsStorage.error = null;
    await setAppStatus(device, 'background');
    const { store } = await relaunchApp(device);

    expect(store.getState().settings.targetMinutes).toBe(20);
  });
});

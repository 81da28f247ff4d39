import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { savePracticeSession } from '../../../src/database/practiceSessions';
import { practiceApi } from '../../../src/store/api/practice';
import { settingsChanged } from '../../../src/store/slices/settings';
import type { SqlConnection } from '../../../src/types/services/storage';
import { buildSession } from '../../fixtures/records';
import { closeAppUntil } from '../../reminderActions';
import { renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { flushUpdates, press } from '../../userActions';

const seedSixMinutes = (sql: SqlConnection) =>
  savePracticeSession(sql, buildSession({ plannedSec: 360, actualSec: 360 }));

afterEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

test('the widget shows a welcome without a ring before onboarding', async () => {
  const { device } = await renderApp({ progress: null });

  expect(device.widgets.getCurrentEntry()).toMatchObject({ title: 'One quiet step a day' });
  expect(device.widgets.getCurrentEntry()).not.toHaveProperty('ring');
});

test('step 40 marked done in the evening stays until midnight', async () => {
  const { device } = await renderApp({ time: '2027-03-08T20:00' });
  await press('Mark done');
  await closeAppUntil(device, '2027-03-08T23:59');

  expect(device.widgets.getCurrentEntry()).toMatchObject({ overline: 'STEP 40' });
});

test.each(['2027-03-09T00:00', '2027-03-09T07:00', '2027-04-20T12:00'])(
  'step 40 marked done in the evening gives step 41 and an empty ring at %s',
  async (time) => {
    const { device } = await renderApp({ time: '2027-03-08T20:00', seed: seedSixMinutes });
    await press('Mark done');
    await closeAppUntil(device, time);

    expect(device.widgets.getCurrentEntry()).toMatchObject({
      overline: 'STEP 41',
      title: 'Be a visitor on your own street',
      ring: { ratio: 0, minutesText: '0' },
    });
  },
);

test('a step that is not done stays after midnight, with an empty ring', async () => {
  const { device } = await renderApp({ seed: seedSixMinutes });
  await closeAppUntil(device, '2027-03-09T00:00');

  expect(device.widgets.getCurrentEntry()).toMatchObject({
    overline: 'STEP 40',
    ring: { ratio: 0 },
  });
});

test.each([
  ['2027-03-09T03:59', 'STEP 40', 0.4],
  ['2027-03-09T04:00', 'STEP 41', 0],
])('with the day starting at 04:00, %s shows %s and ratio %d', async (time, overline, ratio) => {
  const { device, store } = await renderApp({ seed: seedSixMinutes });
  await press('Mark done');
  await flushUpdates(() => store.dispatch(settingsChanged({ dayStartHour: 4 })));
  await closeAppUntil(device, time);

  expect(device.widgets.getCurrentEntry()).toMatchObject({ overline, ring: { ratio } });
});

test('a saved practice fills the ring', async () => {
  const { device, store } = await renderApp();
  const session = buildSession({ actualSec: 180 });
  await flushUpdates(() =>
    store.dispatch(practiceApi.endpoints.savePracticeSession.initiate(session)),
  );

  expect(device.widgets.getCurrentEntry()?.ring).toEqual({
    ratio: 0.2,
    minutesText: '3',
    targetText: 'of 15 min',
    label: '3 of 15 minutes today',
  });
});

test('a target below the practised time caps the ring and keeps the true minutes', async () => {
  const { device } = await renderApp({ seed: seedSixMinutes, settings: { targetMinutes: 5 } });

  expect(device.widgets.getCurrentEntry()?.ring).toMatchObject({ ratio: 1, minutesText: '6' });
});

test('the sky follows the time of day with the app closed', async () => {
  const { device } = await renderApp();
  await closeAppUntil(device, '2027-03-08T17:00');

  expect(device.widgets.getCurrentEntry()?.skyPhase).toBe('dusk');
});

test('the day after the last step shows "Course complete"', async () => {
  const { device } = await renderApp({ progress: { series: 'continuation', currentNumber: 84 } });
  await press('Mark done');
  await closeAppUntil(device, '2027-03-09T00:00');

  expect(device.widgets.getCurrentEntry()?.title).toBe('Course complete');
});

test('a tap opens Today from a screen above another tab', async () => {
  const { device } = await renderApp();
  await press('Journal', 'tab');
  await press('Write');
  await flushUpdates(() => device.widgets.tapWidget());

  expect(screen.getByRole('button', { name: 'Start practice' })).toBeOnTheScreen();
});

test('the help screen previews today’s step and ring', async () => {
  await renderApp({ seed: seedSixMinutes });
  await openSettingsRow('Widgets');

  expect(screen.getAllByText('Your mood is choosing the evidence')).toHaveLength(3);
  expect(screen.getByLabelText('6 of 15 minutes today')).toBeOnTheScreen();
});

test.each([
  ['ios', 'Tap Edit and Add Widget, or tap +.'],
  ['android', 'Tap Widgets.'],
])('the help screen gives the steps for %s', async (platform, expectedText) => {
  await renderApp();
  await press('Settings');
  jest.replaceProperty(Platform, 'OS', platform);
  await press('Widgets');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed update can be retried from the help screen', async () => {
  const { device, store } = await renderApp();
  device.widgets.publishError = new Error('Simulated failure');
  await flushUpdates(() => store.dispatch(settingsChanged({ targetMinutes: 20 })));
  device.widgets.publishError = null;
  await openSettingsRow('Widgets');
  await press('Try again');

  expect(device.widgets.getCurrentEntry()?.ring?.targetText).toBe('of 20 min');
});

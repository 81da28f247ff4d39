import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/constants/time';
import { savePracticeSession } from '../../../src/database/practiceSessions';
import { buildSession } from '../../fixtures/records';
import { relaunchApp, renderApp } from '../../renderApp';
import { injectSqlFault } from '../../sqlFaults';
import { moveToTimeZone, readTable } from '../../testDevice';
import { advanceTime, backgroundAppFor, press } from '../../userActions';

test('a step marked done stays visible until midnight', async () => {
  const { device } = await renderApp({ time: '2027-03-08T23:00' });
  await press('Mark done');
  await advanceTime(device, 59 * MS_PER_MINUTE);

  expect(screen.getByText('STEP 40 · FOREST')).toBeOnTheScreen();
  expect(screen.getByText('Step 41 will be here tomorrow.')).toBeOnTheScreen();
});

test('the next step appears at midnight while the app stays open', async () => {
  const { device } = await renderApp({ time: '2027-03-08T23:59' });
  await press('Mark done');
  await advanceTime(device, MS_PER_MINUTE);

  expect(screen.getByText('STEP 41 · FOREST')).toBeOnTheScreen();
});

test('a return after six weeks shows the same step', async () => {
  const { device } = await renderApp();
  await relaunchApp(device, '2027-04-19T09:00');

  expect(screen.getByText('STEP 40 · FOREST')).toBeOnTheScreen();
});

test('travelling west keeps the done step on screen', async () => {
  const { device } = await renderApp({ time: '2027-03-08T01:00' });
  await press('Mark done');
  moveToTimeZone(device, 'Pacific/Honolulu');
  await relaunchApp(device);

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
});

test('a time-zone change reloads the runtime', async () => {
  const { device } = await renderApp();
  moveToTimeZone(device, 'Asia/Tokyo');
  await backgroundAppFor(device, 12 * MS_PER_HOUR);
  await advanceTime(device, 1000);

  expect(device.lifecycle.reloadCount).toBe(1);
});

test('the reload after a time-zone change waits until the open screen is left', async () => {
  const { device } = await renderApp();
  await press('Settings');
  moveToTimeZone(device, 'Asia/Tokyo');
  await backgroundAppFor(device, 12 * MS_PER_HOUR);
  await advanceTime(device, 1000);
  expect(device.lifecycle.reloadCount).toBe(0);

  await press('Back');
  await advanceTime(device, 1000);
  expect(device.lifecycle.reloadCount).toBe(1);
});

test('a failed mark is shown and changes nothing', async () => {
  const { device } = await renderApp();
  injectSqlFault(device, { sqlFragment: 'INSERT INTO progress' });
  await press('Mark done');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  expect(await readTable(device, 'stepDone')).toEqual([]);
});

test('the ring is capped at 100% while its label shows the true minutes', async () => {
  await renderApp({ seed: (sql) => savePracticeSession(sql, buildSession({ actualSec: 1500 })) });

  expect(screen.getByLabelText('25 of 15 minutes today')).toHaveAccessibilityValue({ now: 100 });
});

test('the ring empties on the next day', async () => {
  const { device } = await renderApp({ seed: (sql) => savePracticeSession(sql, buildSession()) });
  await backgroundAppFor(device, 24 * MS_PER_HOUR);

  expect(screen.getByLabelText('0 of 15 minutes today')).toBeOnTheScreen();
});

test('the painting follows the clock', async () => {
  const { device } = await renderApp({ time: '2027-03-08T16:59' });
  await advanceTime(device, MS_PER_MINUTE);

  expect(screen.getByTestId('painting-dusk', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('continuation step 84 is followed by "Course complete"', async () => {
  const { device } = await renderApp({ progress: { series: 'continuation', currentNumber: 84 } });
  await press('Mark done');
  await relaunchApp(device, '2027-03-09T09:00');

  expect(screen.getByRole('heading', { name: 'Course complete' })).toBeOnTheScreen();
});

test.each([
  ['Repeat the main course', 'STEP 1 · VALLEY MEADOW'],
  ['Repeat the continuation', 'CONTINUATION 1 · FAR RIDGE'],
])('"%s" shows %s', async (buttonLabel, expectedOverline) => {
  await renderApp({
    progress: { series: 'continuation', currentNumber: 84, isCourseComplete: true },
  });
  await press(buttonLabel);
  await press('Begin again');

  expect(screen.getByText(expectedOverline)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../../renderApp';
import { moveToTimeZone, readTable } from '../../testDevice';
import { press } from '../../userActions';

const YESTERDAY_LABEL = 'I did this step yesterday';

test('undo restores progress and removes the mark', async () => {
  const { device } = await renderApp();
  const initialProgress = await readTable(device, 'progress');
  await press('Mark done');
  await relaunchApp(device, '2027-03-08T23:00');
  await press('Undo “Mark done”');

  expect(await readTable(device, 'progress')).toEqual(initialProgress);
  expect(await readTable(device, 'stepDone')).toEqual([]);
});

test.each([false, true])(
  'undoing step 365 returns continuationUnlocked to %s',
  async (continuationUnlocked) => {
    const { device } = await renderApp({ progress: { currentNumber: 365, continuationUnlocked } });
    await press('Mark done');
    await press('Undo “Mark done”');

    expect(await readTable(device, 'progress')).toMatchObject([
      { series: 'main', currentNumber: 365, continuationUnlocked: Number(continuationUnlocked) },
    ]);
  },
);

test('no second undo is offered for an earlier mark that travel west displays again', async () => {
  const { device } = await renderApp();
  await press('Mark done');
  await relaunchApp(device, '2027-03-09T00:30');
  await press('Mark done');
  moveToTimeZone(device, 'America/New_York');
  await relaunchApp(device);
  await press('Undo “Mark done”');

  expect(screen.queryByRole('button', { name: 'Undo “Mark done”' })).not.toBeOnTheScreen();
});

test('"I did this step yesterday" marks yesterday and shows the next step now', async () => {
  const { device } = await renderApp();
  await press(YESTERDAY_LABEL);
  await press('Mark for yesterday');

  expect(await readTable(device, 'stepDone')).toMatchObject([{ number: 40, date: '2027-03-07' }]);
  expect(screen.getByText('STEP 41 · FOREST')).toBeOnTheScreen();
});

test.each([
  ['2027-03-08T20:00', 0],
  ['2027-03-09T09:00', 0],
  ['2027-03-10T09:00', 1],
])('after a mark on 8 March, %s has %i "yesterday" buttons', async (time, expectedCount) => {
  const { device } = await renderApp();
  await press('Mark done');
  await relaunchApp(device, time);

  expect(screen.queryAllByRole('button', { name: YESTERDAY_LABEL })).toHaveLength(expectedCount);
});

describe('with the day starting at 04:00, after a mark on Tuesday at 00:30', () => {
  let device;
  beforeEach(async () => {
    ({ device } = await renderApp({ time: '2027-03-09T00:30', settings: { dayStartHour: 4 } }));
    await press('Mark done');
  });

  test('the mark counts for Monday', async () => {
    expect(await readTable(device, 'stepDone')).toMatchObject([{ number: 40, date: '2027-03-08' }]);
  });

  test.each([
    ['03:59', 40],
    ['07:00', 41],
  ])('Tuesday at %s shows step %i', async (time, expectedNumber) => {
    await relaunchApp(device, `2027-03-09T${time}`);

    expect(screen.getByText(`STEP ${expectedNumber} · FOREST`)).toBeOnTheScreen();
  });
});

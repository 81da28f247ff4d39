import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { relaunchApp, renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { readTable } from '../../testDevice';
import {
  findStep,
  listAllMarkerLabels,
  listMarkerLabels,
  openReader,
  scrollThroughMap,
} from '../../trailActions';
import { press } from '../../userActions';

/** Jest's window is 750 pt wide, so the 38,400 px of the main course are 24,615 pt high. */
function layOutMap() {
  const map = screen.getByTestId('trail-map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 1000 } } });
  fireEvent(map, 'contentSizeChange', 750, 24_615);
}

/** Sends the scroll event with which a phone answers the latest `scrollTo`. */
function completeScroll() {
  const [contentOffset] = ScrollView.prototype.scrollTo.mock.lastCall;
  fireEvent.scroll(screen.getByTestId('trail-map'), { nativeEvent: { contentOffset } });
}

test('the map has 365 markers until the continuation is unlocked', async () => {
  await renderApp();
  await press('Trail', 'tab');

  expect(listAllMarkerLabels()).toHaveLength(365);
});

test('at most 5 tiles are mounted at any scroll offset', async () => {
  await renderApp();
  await press('Trail', 'tab');
  const tileCounts = [];
  scrollThroughMap(() => tileCounts.push(screen.getAllByTestId('trail-tile').length));

  expect(Math.max(...tileCounts)).toBe(5);
});

test('the map opens on the stage of the current step', async () => {
  await renderApp({ progress: { currentNumber: 200 } });
  await press('Trail', 'tab');
  layOutMap();
  completeScroll();

  expect(screen.getByText('High Village · 183–217')).toBeOnTheScreen();
});

test('the overview jumps to a stage', async () => {
  await renderApp();
  await press('Trail', 'tab');
  layOutMap();
  await press(/^The whole trail/);
  await press(/^Glacier, Steps 274–301/);
  completeScroll();

  expect(screen.getByText('Glacier · 274–301')).toBeOnTheScreen();
});

test('the overview shows the position and the progress of its stage', async () => {
  await renderApp();
  await press('Trail', 'tab');
  await press(/^The whole trail/);

  expect(
    screen.getByLabelText('Forest, Steps 29–56, 11 of 28 behind you, You are here'),
  ).toBeOnTheScreen();
});

test('the overview lists the steps of a stage', async () => {
  await renderApp();
  await press('Trail', 'tab');
  await press(/^The whole trail/);
  await press('Show steps, Valley Meadow');

  expect(screen.getByLabelText(/^Step 7, .*, Passed · Review$/)).toBeOnTheScreen();
});

test.each(['190', '١٩٠', 'find what you MEAN', 'brother cancelled speech'])(
  'the query %j finds step 190 first',
  async (query) => {
    await renderApp();
    await findStep(query);

    expect(screen.getAllByLabelText(/^Step \d+,/)[0]).toHaveAccessibleName(/^Step 190,/);
  },
);

test('a marked step is done on the next day', async () => {
  const { device } = await renderApp();
  await press('Mark done');
  await relaunchApp(device, '2027-03-09T07:00');
  await press('Trail', 'tab');

  expect(listMarkerLabels()).toContain('Step 40, Done');
});

test('a second cycle starts with an empty map', async () => {
  await renderApp({ progress: { currentNumber: 3 } });
  await press('Mark done');
  await openSettingsRow(/^Restart from Step 1/);
  await press('Begin again');
  await press('Trail', 'tab');

  expect(listMarkerLabels()).toContain('Step 3, Ahead');
});

test('a marker opens the reader, where the position can be set', async () => {
  await renderApp();
  await press('Mark done');
  await press('Trail', 'tab');
  await press('Step 45, Ahead');
  await press('Set my position here');
  expect(screen.getByText('Move to step 45?')).toBeOnTheScreen();
  await press('Set my position here');

  expect(screen.getByText('STEP 45 · FOREST')).toBeOnTheScreen();
});

test('re-marking a step in the reader adds a mark and leaves progress alone', async () => {
  const { device } = await renderApp();
  const initialProgress = await readTable(device, 'progress');
  await openReader(12);
  await press('Mark done for today');

  expect(await readTable(device, 'stepDone')).toMatchObject([{ number: 12, date: '2027-03-08' }]);
  expect(await readTable(device, 'progress')).toEqual(initialProgress);
});

test('the reader does not lead into the locked continuation', async () => {
  await renderApp();
  await openReader(365);

  expect(screen.queryByLabelText('Continuation 1')).toBeNull();
});

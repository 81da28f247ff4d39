import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../../App';
import { Countdown } from '../../../src/components/timer/Countdown';
import { saveProgress } from '../../../src/database/progress';
import type { FakeDevice } from '../../fakes/device';
import { buildProgress } from '../../fixtures/records';
import { createTestDevice, runInJournal } from '../../testDevice';
import { beginPractice, openTimer, setDuration } from '../../timerActions';
import { flushUpdates, press } from '../../userActions';

/** Begins 10 minutes with rain, and stops 5 seconds before the interval bell at 5:00. */
async function renderProfiledTimer() {
  const device = createTestDevice();
  const onCommit = jest.fn();
  await runInJournal(device, (sql) => saveProgress(sql, buildProgress()));
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={device} />
    </Profiler>,
  );
  await flushUpdates();
  await openTimer();
  await setDuration(10);
  await press('Rain', 'radio');
  await press(/^Interval bell/);
  await press('Gong', 'radio');
  await press('Done');
  await beginPractice();
  await advancePlaybackAndTimers(device, 295_000);
  onCommit.mockClear();
  return { device, onCommit };
}

function advancePlaybackAndTimers(device: FakeDevice, durationMs: number) {
  return flushUpdates(async () => {
    await device.audio.advancePlayback(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Flushes after each status event and each timeout, so that React cannot batch their commits. */
async function advanceTenSeconds(device: FakeDevice) {
  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 250) {
    await flushUpdates(() => device.audio.advancePlayback(250));
    await flushUpdates(() => jest.advanceTimersByTimeAsync(250));
  }
}

beforeEach(() => jest.clearAllTimers());

test('a running timer commits once a second', async () => {
  const { device, onCommit } = await renderProfiledTimer();
  await advanceTenSeconds(device);

  expect(screen.getByText('4:55')).toBeOnTheScreen();
  expect(onCommit).toHaveBeenCalledTimes(10);
});

test('a running timer renders nothing outside the countdown', async () => {
  const { device } = await renderProfiledTimer();
  // A component that renders passes new props objects to its children.
  const allNodes = screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(allNodes.map((node) => [node, node.props]));
  const countdownNodes = screen.UNSAFE_getByType(Countdown).findAll(() => true);
  await advanceTenSeconds(device);

  const renderedNodes = allNodes.filter((node) => node.props !== previousProps.get(node));
  const outsideNodes = renderedNodes.filter((node) => !countdownNodes.includes(node));
  expect(renderedNodes.length).toBeGreaterThan(0);
  expect(outsideNodes.map((node) => node.type)).toEqual([]);
});

import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from './fakes/device';

/** Each round lets pending promises settle and React commit; a commit can start new queries. */
const FLUSH_ROUND_COUNT = 5;

/** Runs `action`, then waits for the work that it starts. JavaScript timers do not advance. */
export async function flushUpdates(action?: () => unknown) {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(async () => {
      if (round === 0) await action?.();
      await setImmediate();
    });
  }
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await flushUpdates();
}

/** Lets time pass with the app in the foreground: on the device's clock and on JavaScript timers. */
export function advanceTime(device: FakeDevice, durationMs: number) {
  return flushUpdates(() => {
    device.clock.advance(durationMs);
    return jest.advanceTimersByTimeAsync(durationMs);
  });
}

export function setAppStatus(device: FakeDevice, status: 'active' | 'inactive' | 'background') {
  return flushUpdates(() => device.lifecycle.setStatus(status));
}

/** Sends the app to the background, where JavaScript timers are frozen, and brings it back. */
export async function backgroundAppFor(device: FakeDevice, durationMs: number) {
  await setAppStatus(device, 'background');
  device.clock.advance(durationMs);
  await setAppStatus(device, 'active');
}

/** Answers the open date or time picker, on either platform. */
export async function pickDateTime(time: string) {
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', new Date(time));
  await flushUpdates();
  if (screen.queryByTestId('date-time-picker')) await press('Done');
}

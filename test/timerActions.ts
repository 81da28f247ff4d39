import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../src/constants/time';

import type { FakeDevice } from './fakes/device';
import { flushUpdates, press, setAppStatus } from './userActions';

const PRESET_MINUTES = [5, 10, 15, 20, 30, 60];

/** Opens the timer's setup from Today. */
export function openTimer() {
  return press(/^(Start practice|Practise again)$/);
}

export async function setDuration(minutes: number) {
  const preset = PRESET_MINUTES.findLast((presetMinutes) => presetMinutes <= minutes) ?? 5;
  await press(`${preset} minutes`, 'radio');
  for (let pressCount = 0; pressCount < Math.abs(minutes - preset); pressCount += 1) {
    await press(minutes > preset ? 'Increase' : 'Decrease');
  }
}

/** Presses Begin, and declines bell notifications if the app offers them. */
export async function beginPractice() {
  await press('Begin');
  if (screen.queryByText('Also ring as a notification?')) await press('Not now');
}

/** Leads from Today to a running timer. */
export async function startPractice(minutes: number) {
  await openTimer();
  await setDuration(minutes);
  await beginPractice();
}

/** Lets time pass with the players' status events arriving and JavaScript timers frozen. */
export function advancePlayback(device: FakeDevice, durationMs: number) {
  return flushUpdates(() => device.audio.advancePlayback(durationMs));
}

/** Locks the phone, lets `durationMs` pass as `advancePlayback` does, and unlocks it. */
export async function lockPhoneFor(device: FakeDevice, durationMs: number) {
  await setAppStatus(device, 'background');
  await advancePlayback(device, durationMs);
  await setAppStatus(device, 'active');
}

/** Leads from Today through a whole practice and back to Today. */
export async function completePractice(device: FakeDevice, minutes: number) {
  await startPractice(minutes);
  await advancePlayback(device, minutes * MS_PER_MINUTE);
  await press('Back to Today');
}

import { buildProgress } from '../../test/fixtures/records';

import {
  advanceProgress,
  createProgress,
  getDisplayedStep,
  getUndoState,
  setPosition,
  startCycle,
} from './progress';

const step40Done = advanceProgress(buildProgress(), '2027-03-08');

test.each([
  ['on the day of the mark', '2027-03-08', 40],
  ['on the next day', '2027-03-09', 41],
  ['after missed days', '2027-06-01', 41],
  ['two dates earlier, after travelling west', '2027-03-06', 40],
  ['three dates earlier, after a wrong clock', '2027-03-05', 41],
])('the displayed step %s (%s) is %i', (_description, date, expectedNumber) => {
  expect(getDisplayedStep(step40Done, date)).toEqual({ series: 'main', number: expectedNumber });
});

test('a second mark on the same date does not advance', () => {
  expect(advanceProgress(step40Done, '2027-03-08').currentNumber).toBe(41);
});

test('a mark from a wrong clock does not block the next mark', () => {
  expect(advanceProgress(step40Done, '2027-03-01').currentNumber).toBe(42);
});

test('step 365 unlocks the continuation', () => {
  expect(advanceProgress(buildProgress({ currentNumber: 365 }), '2027-03-08')).toMatchObject({
    series: 'continuation',
    currentNumber: 1,
    continuationUnlocked: true,
  });
});

test('step 365 stays displayed on the day of its mark', () => {
  const progress = advanceProgress(buildProgress({ currentNumber: 365 }), '2027-03-08');

  expect(getDisplayedStep(progress, '2027-03-08')).toEqual({ series: 'main', number: 365 });
});

test('starting in the continuation unlocks it', () => {
  expect(createProgress({ series: 'continuation', number: 5 }, 0).continuationUnlocked).toBe(true);
});

test('a new position is displayed at once', () => {
  const progress = setPosition(step40Done, { series: 'main', number: 75 });

  expect(getDisplayedStep(progress, '2027-03-08')).toEqual({ series: 'main', number: 75 });
});

test('a new cycle keeps the continuation unlocked', () => {
  expect(startCycle(buildProgress({ series: 'continuation' }), 'main', 2)).toMatchObject({
    series: 'main',
    currentNumber: 1,
    cycleNumber: 2,
    continuationUnlocked: true,
  });
});

test('a mark cannot be undone on the next day', () => {
  expect(getUndoState(step40Done, '2027-03-09')).toBeNull();
});

import { getRingRatio, toDisplayMinutes } from './practiceRing';

test('three minutes fill a fifth of a 15-minute ring', () => {
  expect(getRingRatio(180, 15)).toBe(0.2);
});

test('the ring is capped at 1', () => {
  expect(getRingRatio(1800, 15)).toBe(1);
});

test.each([
  [0, 0],
  [45, 1],
  [899, 14],
  [900, 15],
])('%i seconds are shown as %i minutes', (durationSec, expectedMinutes) => {
  expect(toDisplayMinutes(durationSec)).toBe(expectedMinutes);
});

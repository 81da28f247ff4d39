import { shouldRelock } from './relock';

test.each([
  ['59.999 s', 59_999, 59_999, false],
  ['60 s', 60_000, 60_000, true],
  ['an hour of device sleep', 3_600_000, 1000, true],
  ['2 min with the clock set back to 10 s', 10_000, 120_000, true],
  ['device sleep with the clock set back past the start', -1, 1000, true],
])('decides after %s in the background', (_description, wallMs, monotonicMs, expected) => {
  expect(shouldRelock({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(expected);
});

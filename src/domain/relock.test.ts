import { shouldRelock } from './relock';

const BACKGROUNDED_AT = { wallMs: 0, monotonicMs: 0 };

test('stays unlocked after 59.999 s in the background', () => {
  expect(shouldRelock(BACKGROUNDED_AT, { wallMs: 59_999, monotonicMs: 59_999 })).toBe(false);
});

test.each([
  ['60 s', 60_000, 60_000],
  ['an hour of device sleep', 3_600_000, 1000],
  ['2 min with the clock set back to 10 s', 10_000, 120_000],
  ['device sleep with the clock set back past the start', -1, 1000],
])('relocks after %s in the background', (_description, wallMs, monotonicMs) => {
  expect(shouldRelock(BACKGROUNDED_AT, { wallMs, monotonicMs })).toBe(true);
});
